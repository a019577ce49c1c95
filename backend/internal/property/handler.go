package property

import (
	"context"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the property operations of api.StrictServerInterface.
type Handler struct {
	service *Service
	clock   clockwork.Clock
}

// NewHandler returns a Handler that reads each property's current date from clock.
func NewHandler(service *Service, clock clockwork.Clock) *Handler {
	return &Handler{service: service, clock: clock}
}

func (h *Handler) ListProperties(ctx context.Context, request api.ListPropertiesRequestObject) (api.ListPropertiesResponseObject, error) {
	properties, err := h.service.ListProperties(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(properties, func(property Property, _ int) api.Property { return h.toAPIProperty(property) })
	return api.ListProperties200JSONResponse{Items: items}, nil
}

func (h *Handler) CreateProperty(ctx context.Context, request api.CreatePropertyRequestObject) (api.CreatePropertyResponseObject, error) {
	property, err := h.service.CreateProperty(ctx, caller.GetUserID(ctx), request.GroupID, toInput(request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateProperty201JSONResponse(h.toAPIProperty(property)), nil
}

func (h *Handler) UpdateProperty(ctx context.Context, request api.UpdatePropertyRequestObject) (api.UpdatePropertyResponseObject, error) {
	property, err := h.service.UpdateProperty(ctx, caller.GetUserID(ctx), request.PropertyID, toInput(request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateProperty200JSONResponse(h.toAPIProperty(property)), nil
}

func (h *Handler) SetPropertyArchived(ctx context.Context, request api.SetPropertyArchivedRequestObject) (api.SetPropertyArchivedResponseObject, error) {
	err := h.service.SetArchived(ctx, caller.GetUserID(ctx), request.PropertyID, request.Body.Archived)
	return api.SetPropertyArchived204Response{}, err
}

func (h *Handler) DeleteProperty(ctx context.Context, request api.DeletePropertyRequestObject) (api.DeletePropertyResponseObject, error) {
	return api.DeleteProperty204Response{}, h.service.DeleteProperty(ctx, caller.GetUserID(ctx), request.PropertyID)
}

func toInput(body *api.PropertyInput) Input {
	return Input{Name: body.Name, Color: body.Color, Timezone: body.Timezone, Latitude: body.Latitude, Longitude: body.Longitude}
}

func (h *Handler) toAPIProperty(property Property) api.Property {
	now := h.clock.Now()
	return api.Property{
		ID:               property.ID,
		GroupID:          property.GroupID,
		Name:             property.Name,
		Color:            property.Color,
		Timezone:         property.Timezone.String(),
		Latitude:         property.Latitude,
		Longitude:        property.Longitude,
		CurrentDate:      property.GetLocalDate(now),
		UtcOffsetMinutes: property.Timezone.GetOffsetMinutes(now),
		Archived:         property.Archived,
		HasBookings:      property.HasBookings,
	}
}
