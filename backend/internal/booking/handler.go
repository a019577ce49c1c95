package booking

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the booking operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	from, to := civil.DateOf(request.Params.From.Time), civil.DateOf(request.Params.To.Time)
	bookings, err := h.service.ListBookings(ctx, caller.GetUserID(ctx), request.GroupID, from, to)
	if err != nil {
		return nil, err
	}
	items := lo.Map(bookings, func(booking Booking, _ int) api.Booking { return toAPIBooking(booking) })
	return api.ListBookings200JSONResponse{Items: items}, nil
}

func (h *Handler) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	booking, err := h.service.GetBooking(ctx, caller.GetUserID(ctx), request.BookingID)
	if err != nil {
		return nil, err
	}
	return api.GetBooking200JSONResponse(toAPIBooking(booking)), nil
}

func (h *Handler) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	booking, err := h.service.CreateBooking(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.ID, toInput(request.Body.BookingInput))
	if err != nil {
		return nil, err
	}
	return api.CreateBooking201JSONResponse(toAPIBooking(booking)), nil
}

func (h *Handler) UpdateBooking(ctx context.Context, request api.UpdateBookingRequestObject) (api.UpdateBookingResponseObject, error) {
	booking, err := h.service.UpdateBooking(ctx, caller.GetUserID(ctx), request.BookingID, request.Body.Version, toInput(request.Body.BookingInput))
	if err != nil {
		return nil, err
	}
	return api.UpdateBooking200JSONResponse(toAPIBooking(booking)), nil
}

func (h *Handler) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	booking, err := h.service.CancelBooking(ctx, caller.GetUserID(ctx), request.BookingID)
	if err != nil {
		return nil, err
	}
	return api.CancelBooking200JSONResponse(toAPIBooking(booking)), nil
}

func (h *Handler) QuoteBooking(ctx context.Context, request api.QuoteBookingRequestObject) (api.QuoteBookingResponseObject, error) {
	bookingID := lo.FromPtr(request.Body.BookingID)
	quote, err := h.service.QuoteBooking(ctx, caller.GetUserID(ctx), request.GroupID, bookingID, toInput(request.Body.BookingInput))
	if err != nil {
		return nil, err
	}
	var response api.QuoteBooking200JSONResponse
	if quote.Violation != nil {
		response.Violation = quote.Violation.ToAPI()
	}
	for _, season := range quote.Seasons {
		response.Seasons = append(response.Seasons, toAPISeasonUsage(season))
	}
	if !quote.Price.IsZero() {
		response.Estimate = toAPIEstimate(quote.Price, request.Body.CheckOut.DaysSince(request.Body.CheckIn))
	}
	return response, nil
}

func toAPISeasonUsage(season SeasonUsage) api.SeasonUsage {
	return api.SeasonUsage{RuleID: season.RuleID, Name: season.Name, NightCount: season.NightCount, MaxNightsPerPerson: season.MaxNightsPerPerson}
}

func toInput(body api.BookingInput) Input {
	return Input{
		PropertyID: body.PropertyID,
		UserID:     lo.FromPtr(body.UserID),
		CheckIn:    body.CheckIn,
		CheckOut:   body.CheckOut,
		Guests:     body.Guests,
		Note:       lo.FromPtr(body.Note),
		Extras:     toExtraQuantities(body.Extras),
	}
}

func toAPIBooking(booking Booking) api.Booking {
	result := api.Booking{
		ID:              booking.ID,
		PropertyID:      booking.PropertyID,
		UserID:          booking.UserID,
		UserDisplayName: booking.UserDisplayName,
		CheckIn:         booking.CheckIn,
		CheckOut:        booking.CheckOut,
		Guests:          booking.Guests,
		Note:            booking.Note,
		Status:          api.BookingStatus(booking.Status),
		Version:         booking.Version,
	}
	if booking.HasCharge() {
		result.Estimate = toAPIEstimate(booking.Price, booking.GetNights().Count())
	}
	return result
}
