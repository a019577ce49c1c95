package weather

import (
	"context"
	"time"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the weather operation of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetWeather(ctx context.Context, request api.GetWeatherRequestObject) (api.GetWeatherResponseObject, error) {
	forecast, err := h.service.GetForecast(ctx, caller.GetUserID(ctx), request.PropertyID)
	if err != nil {
		return nil, err
	}
	location := forecast.Location
	return api.GetWeather200JSONResponse{
		Latitude:   location.Latitude,
		Longitude:  location.Longitude,
		Timezone:   location.Timezone.String(),
		UtcOffsets: listUTCOffsets(forecast.FetchedAt.In(location.Timezone.Location)),
		FetchedAt:  forecast.FetchedAt.UTC(),
		IsStale:    forecast.IsStale,
		Forecast:   forecast.Payload,
	}, nil
}

// listUTCOffsets returns the offset of localTime and, in a zone with transitions, the next one.
func listUTCOffsets(localTime time.Time) []api.UtcOffset {
	offsets := []api.UtcOffset{toAPIOffset(localTime)}
	if _, nextTransition := localTime.ZoneBounds(); !nextTransition.IsZero() {
		offsets = append(offsets, toAPIOffset(nextTransition))
	}
	return offsets
}

func toAPIOffset(localTime time.Time) api.UtcOffset {
	_, offsetSeconds := localTime.Zone()
	return api.UtcOffset{StartsAt: localTime.UTC(), Minutes: offsetSeconds / 60}
}
