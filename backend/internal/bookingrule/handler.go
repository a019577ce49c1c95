package bookingrule

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the booking rule operations of api.StrictServerInterface.
type Handler struct {
	service *Service
	clock   clockwork.Clock
}

// NewHandler returns a Handler that reads each window's status from clock.
func NewHandler(service *Service, clock clockwork.Clock) *Handler {
	return &Handler{service: service, clock: clock}
}

func (h *Handler) ListBookingRules(ctx context.Context, request api.ListBookingRulesRequestObject) (api.ListBookingRulesResponseObject, error) {
	rules, err := h.service.ListRules(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	now := h.clock.Now()
	items := lo.Map(rules, func(rule BookingRule, _ int) api.BookingRule { return toAPIRule(rule, now) })
	return api.ListBookingRules200JSONResponse{Items: items}, nil
}

func (h *Handler) GetBookingRule(ctx context.Context, request api.GetBookingRuleRequestObject) (api.GetBookingRuleResponseObject, error) {
	rule, memberNights, err := h.service.GetRule(ctx, caller.GetUserID(ctx), request.RuleID)
	if err != nil {
		return nil, err
	}
	return api.GetBookingRule200JSONResponse{
		BookingRule: toAPIRule(rule, h.clock.Now()),
		MemberNights: lo.Map(memberNights, func(nights MemberNights, _ int) api.MemberNights {
			return api.MemberNights{UserID: nights.UserID, DisplayName: nights.DisplayName, NightCount: nights.NightCount}
		}),
	}, nil
}

func (h *Handler) CreateBookingRule(ctx context.Context, request api.CreateBookingRuleRequestObject) (api.CreateBookingRuleResponseObject, error) {
	rule, err := h.service.CreateRule(ctx, caller.GetUserID(ctx), request.PropertyID, toInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateBookingRule201JSONResponse(toAPIRule(rule, h.clock.Now())), nil
}

func (h *Handler) UpdateBookingRule(ctx context.Context, request api.UpdateBookingRuleRequestObject) (api.UpdateBookingRuleResponseObject, error) {
	rule, err := h.service.UpdateRule(ctx, caller.GetUserID(ctx), request.RuleID, request.Body.Version, toInput(request.Body.BookingRuleInput))
	if err != nil {
		return nil, err
	}
	return api.UpdateBookingRule200JSONResponse(toAPIRule(rule, h.clock.Now())), nil
}

func (h *Handler) DeleteBookingRule(ctx context.Context, request api.DeleteBookingRuleRequestObject) (api.DeleteBookingRuleResponseObject, error) {
	return api.DeleteBookingRule204Response{}, h.service.DeleteRule(ctx, caller.GetUserID(ctx), request.RuleID)
}

func toInput(body api.BookingRuleInput) Input {
	return Input{
		Name:               body.Name,
		SeasonStart:        body.SeasonStart,
		SeasonEnd:          body.SeasonEnd,
		MaxNightsPerPerson: body.MaxNightsPerPerson,
		OpenAllAt:          body.OpenAllAt,
		PickingGroups: lo.Map(body.PickingGroups, func(input api.PickingGroupInput, _ int) PickingGroupInput {
			return PickingGroupInput{
				ID:          lo.FromPtr(input.ID),
				Name:        input.Name,
				MemberIDs:   input.MemberIds,
				WindowStart: input.WindowStart,
				WindowEnd:   input.WindowEnd,
			}
		}),
	}
}

func toAPIRule(rule BookingRule, now time.Time) api.BookingRule {
	timezone := rule.Property.Timezone
	response := api.BookingRule{
		ID:                 rule.ID,
		PropertyID:         rule.PropertyID,
		Name:               rule.Name,
		SeasonStart:        rule.SeasonStart,
		SeasonEnd:          rule.SeasonEnd,
		MaxNightsPerPerson: rule.MaxNightsPerPerson,
		OpenToAll:          rule.IsOpenToAll(now),
		Version:            rule.Version,
		PickingGroups: lo.Map(rule.PickingGroups, func(pickingGroup PickingGroup, _ int) api.PickingGroup {
			return api.PickingGroup{
				ID:           pickingGroup.ID,
				Name:         pickingGroup.Name,
				Order:        pickingGroup.Order,
				MemberIds:    pickingGroup.MemberIDs,
				WindowStart:  timezone.FormatLocalDateTime(pickingGroup.WindowStart),
				WindowEnd:    timezone.FormatLocalDateTime(pickingGroup.WindowEnd),
				WindowStatus: api.PickingGroupWindowStatus(pickingGroup.GetWindowStatus(now)),
			}
		}),
	}
	if rule.OpenAllAt != nil {
		response.OpenAllAt = new(timezone.FormatLocalDateTime(*rule.OpenAllAt))
	}
	return response
}
