package testutil

import (
	"net/http"

	"github.com/samber/lo"

	"kinstay/internal/api"
)

// NewRuleInput returns the season Summer, June 1 through August 31 of 2027, without a cap. With
// pickingGroups, it opens to everyone on April 1 at 09:00.
func NewRuleInput(pickingGroups ...api.PickingGroupInput) api.BookingRuleInput {
	input := api.BookingRuleInput{
		Name:          "Summer",
		SeasonStart:   ParseDate("2027-06-01"),
		SeasonEnd:     ParseDate("2027-08-31"),
		PickingGroups: append([]api.PickingGroupInput{}, pickingGroups...),
	}
	if len(pickingGroups) > 0 {
		input.OpenAllAt = new("2027-04-01T09:00")
	}
	return input
}

// NewPickingGroupInput returns a picking group of one member. Its times are property-local.
func NewPickingGroupInput(member *Client, windowStart, windowEnd string) api.PickingGroupInput {
	return api.PickingGroupInput{Name: member.DisplayName, MemberIds: []api.ID{member.ID}, WindowStart: windowStart, WindowEnd: windowEnd}
}

// ToRuleInput returns the input that would leave rule as it is.
func ToRuleInput(rule api.BookingRule) api.BookingRuleInput {
	return api.BookingRuleInput{
		Name:               rule.Name,
		SeasonStart:        rule.SeasonStart,
		SeasonEnd:          rule.SeasonEnd,
		MaxNightsPerPerson: rule.MaxNightsPerPerson,
		OpenAllAt:          rule.OpenAllAt,
		PickingGroups: lo.Map(rule.PickingGroups, func(stored api.PickingGroup, _ int) api.PickingGroupInput {
			return api.PickingGroupInput{
				ID:          &stored.ID,
				Name:        stored.Name,
				MemberIds:   stored.MemberIds,
				WindowStart: stored.WindowStart,
				WindowEnd:   stored.WindowEnd,
			}
		}),
	}
}

// PostRule sends actor's request to add a rule to g.Property.
func (g *Group) PostRule(actor *Client, input api.BookingRuleInput) *Response {
	g.Server.t.Helper()
	return actor.Post("/properties/"+g.Property.ID.String()+"/booking-rules", input)
}

// CreateRule adds a rule to g.Property.
func (g *Group) CreateRule(input api.BookingRuleInput) api.BookingRule {
	g.Server.t.Helper()
	return DecodeBody[api.BookingRule](g.PostRule(g.Admin, input), http.StatusCreated)
}

// UpdateRule replaces rule as the group's admin.
func (g *Group) UpdateRule(rule api.BookingRule, input api.BookingRuleInput) api.BookingRule {
	g.Server.t.Helper()
	return DecodeBody[api.BookingRule](g.Admin.PutRule(rule, input), http.StatusOK)
}

// PutRule sends the request that replaces rule, starting from its version.
func (c *Client) PutRule(rule api.BookingRule, input api.BookingRuleInput) *Response {
	c.server.t.Helper()
	return c.Put(BuildRulePath(rule), api.BookingRuleUpdate{Version: rule.Version, BookingRuleInput: input})
}

// BuildRulePath returns "/booking-rules/{id}".
func BuildRulePath(rule api.BookingRule) string {
	return "/booking-rules/" + rule.ID.String()
}
