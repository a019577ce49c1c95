package calendarfeed

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the calendar feed operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	feedURL, err := h.service.GetFeedURL(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.GetCalendarFeed200JSONResponse{URL: feedURL}, err
}

func (h *Handler) RegenerateCalendarFeed(ctx context.Context, request api.RegenerateCalendarFeedRequestObject) (api.RegenerateCalendarFeedResponseObject, error) {
	feedURL, err := h.service.RegenerateFeedURL(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.RegenerateCalendarFeed200JSONResponse{URL: feedURL}, err
}

func (h *Handler) ListCalendarEvents(ctx context.Context, request api.ListCalendarEventsRequestObject) (api.ListCalendarEventsResponseObject, error) {
	events, err := h.service.ListRecentEvents(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.ListCalendarEvents200JSONResponse{Items: lo.Map(events, toAPIEvent)}, err
}

func (h *Handler) DownloadCalendarFeed(ctx context.Context, request api.DownloadCalendarFeedRequestObject) (api.DownloadCalendarFeedResponseObject, error) {
	body, err := h.service.RenderFeed(ctx, request.Secret)
	if err != nil {
		return nil, err
	}
	return api.DownloadCalendarFeed200TextCalendarCharsetUTF8Response{Body: body, ContentLength: int64(body.Len())}, nil
}

func toAPIEvent(event Event, _ int) api.CalendarEvent {
	return api.CalendarEvent{Title: event.Title, Description: event.Description, StartDate: event.StartDate, EndDate: event.EndDate}
}
