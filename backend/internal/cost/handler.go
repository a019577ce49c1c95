package cost

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/money"
)

// Handler implements the rate and ledger operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListCurrencies(context.Context, api.ListCurrenciesRequestObject) (api.ListCurrenciesResponseObject, error) {
	return api.ListCurrencies200JSONResponse{Items: money.ListCurrencies()}, nil
}

func (h *Handler) ListRates(ctx context.Context, request api.ListRatesRequestObject) (api.ListRatesResponseObject, error) {
	rates, err := h.service.ListRates(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	return api.ListRates200JSONResponse{Items: lo.Map(rates, func(rate Rate, _ int) api.Rate { return toAPIRate(rate) })}, nil
}

func (h *Handler) SetRate(ctx context.Context, request api.SetRateRequestObject) (api.SetRateResponseObject, error) {
	return api.SetRate204Response{}, h.service.SetRate(ctx, caller.GetUserID(ctx), request.PropertyID, request.Body.Nightly, request.Body.Currency)
}

func (h *Handler) DeleteRate(ctx context.Context, request api.DeleteRateRequestObject) (api.DeleteRateResponseObject, error) {
	return api.DeleteRate204Response{}, h.service.DeleteRate(ctx, caller.GetUserID(ctx), request.PropertyID)
}

func (h *Handler) CreateExtra(ctx context.Context, request api.CreateExtraRequestObject) (api.CreateExtraResponseObject, error) {
	extra, currency, err := h.service.CreateExtra(ctx, caller.GetUserID(ctx), request.PropertyID, toExtraInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateExtra201JSONResponse(toAPIExtra(extra, currency)), nil
}

func (h *Handler) UpdateExtra(ctx context.Context, request api.UpdateExtraRequestObject) (api.UpdateExtraResponseObject, error) {
	extra, currency, err := h.service.UpdateExtra(ctx, caller.GetUserID(ctx), request.ExtraID, toExtraInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateExtra200JSONResponse(toAPIExtra(extra, currency)), nil
}

func (h *Handler) DeleteExtra(ctx context.Context, request api.DeleteExtraRequestObject) (api.DeleteExtraResponseObject, error) {
	return api.DeleteExtra204Response{}, h.service.DeleteExtra(ctx, caller.GetUserID(ctx), request.ExtraID)
}

func toExtraInput(body api.ExtraInput) ExtraInput {
	return ExtraInput{Name: body.Name, Price: body.Price, Unit: string(body.Unit)}
}

func toAPIRate(rate Rate) api.Rate {
	return api.Rate{
		PropertyID: rate.PropertyID,
		Nightly:    money.FormatAmount(rate.Nightly, rate.Currency),
		Currency:   rate.Currency,
		Extras:     lo.Map(rate.Extras, func(extra Extra, _ int) api.Extra { return toAPIExtra(extra, rate.Currency) }),
	}
}

func toAPIExtra(extra Extra, currency string) api.Extra {
	return api.Extra{ID: extra.ID, Name: extra.Name, Price: money.FormatAmount(extra.Price, currency), Unit: api.ExtraUnit(extra.Unit)}
}
