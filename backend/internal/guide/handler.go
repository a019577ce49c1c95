package guide

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/media"
)

// Handler implements the guide operations of api.StrictServerInterface, and the guest routes.
type Handler struct {
	service *Service
	files   media.FileStore
}

// NewHandler returns a Handler that serves guests' photos from files.
func NewHandler(service *Service, files media.FileStore) *Handler {
	return &Handler{service: service, files: files}
}

func (h *Handler) ListGuides(ctx context.Context, request api.ListGuidesRequestObject) (api.ListGuidesResponseObject, error) {
	guides, err := h.service.ListGuides(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.ListGuides200JSONResponse{Items: lo.Map(guides, func(guide Guide, _ int) api.Guide { return toAPIGuide(guide) })}, err
}

func (h *Handler) CreateGuide(ctx context.Context, request api.CreateGuideRequestObject) (api.CreateGuideResponseObject, error) {
	guide, err := h.service.CreateGuide(ctx, caller.GetUserID(ctx), request.PropertyID, *request.Body)
	return api.CreateGuide201JSONResponse(toAPIGuide(guide)), err
}

func (h *Handler) UpdateGuide(ctx context.Context, request api.UpdateGuideRequestObject) (api.UpdateGuideResponseObject, error) {
	guide, err := h.service.UpdateGuide(ctx, caller.GetUserID(ctx), request.GuideID, request.Body.Version, request.Body.GuideInput)
	return api.UpdateGuide200JSONResponse(toAPIGuide(guide)), err
}

func (h *Handler) DeleteGuide(ctx context.Context, request api.DeleteGuideRequestObject) (api.DeleteGuideResponseObject, error) {
	return api.DeleteGuide204Response{}, h.service.DeleteGuide(ctx, caller.GetUserID(ctx), request.GuideID)
}

func (h *Handler) GetGuestLink(ctx context.Context, request api.GetGuestLinkRequestObject) (api.GetGuestLinkResponseObject, error) {
	guestURL, err := h.service.GetGuestURL(ctx, caller.GetUserID(ctx), request.GuideID)
	return api.GetGuestLink200JSONResponse{URL: guestURL}, err
}

func (h *Handler) RegenerateGuestLink(ctx context.Context, request api.RegenerateGuestLinkRequestObject) (api.RegenerateGuestLinkResponseObject, error) {
	guestURL, err := h.service.RegenerateGuestURL(ctx, caller.GetUserID(ctx), request.GuideID)
	return api.RegenerateGuestLink200JSONResponse{URL: guestURL}, err
}

func toAPIGuide(guide Guide) api.Guide {
	return api.Guide{
		ID:         guide.ID,
		PropertyID: guide.PropertyID,
		Kind:       guide.Kind,
		Title:      guide.Title,
		Version:    guide.Version,
		Steps: lo.Map(guide.Steps, func(step Step, _ int) api.GuideStep {
			return api.GuideStep{ID: step.ID, Text: step.Text, PhotoKey: step.PhotoKey}
		}),
	}
}
