package notification

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the notification operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	preferences, err := h.service.ListPreferences(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	propertyIDs, err := h.service.ListFollowedPropertyIDs(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetNotificationSettings200JSONResponse{
		Preferences:   lo.Map(preferences, toAPIPreference),
		PropertyIds:   propertyIDs,
		PushAvailable: h.service.IsPushAvailable(),
	}, nil
}

func (h *Handler) SetNotificationPreference(ctx context.Context, request api.SetNotificationPreferenceRequestObject) (api.SetNotificationPreferenceResponseObject, error) {
	preference := Preference{UserID: caller.GetUserID(ctx), Event: Event(request.Event), Email: request.Body.Email, Push: request.Body.Push}
	return api.SetNotificationPreference204Response{}, h.service.SetPreference(ctx, preference)
}

func (h *Handler) SetPropertyFollowed(ctx context.Context, request api.SetPropertyFollowedRequestObject) (api.SetPropertyFollowedResponseObject, error) {
	return api.SetPropertyFollowed204Response{}, h.service.SetPropertyFollowed(ctx, caller.GetUserID(ctx), request.PropertyID, request.Body.Followed)
}

func (h *Handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	device := Device{Token: request.Body.Token, Platform: string(request.Body.Platform), SessionID: caller.GetSessionID(ctx)}
	return api.RegisterDevice204Response{}, h.service.RegisterDevice(ctx, device)
}

func toAPIPreference(preference Preference, _ int) api.NotificationPreference {
	return api.NotificationPreference{
		Event:                api.NotificationEvent(preference.Event),
		NotificationChannels: api.NotificationChannels{Email: preference.Email, Push: preference.Push},
	}
}
