package contact

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
)

// Handler implements the contact and visit operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListContacts(ctx context.Context, request api.ListContactsRequestObject) (api.ListContactsResponseObject, error) {
	contacts, err := h.service.ListContacts(ctx, caller.GetUserID(ctx), request.GroupID)
	items := lo.Map(contacts, func(contact Contact, _ int) api.Contact { return toAPIContact(contact) })
	return api.ListContacts200JSONResponse{Items: items}, err
}

func (h *Handler) CreateContact(ctx context.Context, request api.CreateContactRequestObject) (api.CreateContactResponseObject, error) {
	contact, err := h.service.CreateContact(ctx, caller.GetUserID(ctx), request.PropertyID, *request.Body)
	return api.CreateContact201JSONResponse(toAPIContact(contact)), err
}

func (h *Handler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	return api.UpdateContact204Response{}, h.service.UpdateContact(ctx, caller.GetUserID(ctx), request.ContactID, *request.Body)
}

func (h *Handler) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	return api.DeleteContact204Response{}, h.service.DeleteContact(ctx, caller.GetUserID(ctx), request.ContactID)
}

func (h *Handler) ListVisits(ctx context.Context, request api.ListVisitsRequestObject) (api.ListVisitsResponseObject, error) {
	visits, nextCursor, err := h.service.ListVisits(ctx, caller.GetUserID(ctx), request.ContactID, lo.FromPtr(request.Params.Cursor))
	return api.ListVisits200JSONResponse{Items: toAPIVisits(visits), NextCursor: lo.EmptyableToPtr(nextCursor)}, err
}

func (h *Handler) CreateVisit(ctx context.Context, request api.CreateVisitRequestObject) (api.CreateVisitResponseObject, error) {
	visit, err := h.service.CreateVisit(ctx, caller.GetUserID(ctx), request.ContactID, *request.Body)
	return api.CreateVisit201JSONResponse(toAPIVisit(visit)), err
}

func (h *Handler) UpdateVisit(ctx context.Context, request api.UpdateVisitRequestObject) (api.UpdateVisitResponseObject, error) {
	return api.UpdateVisit204Response{}, h.service.UpdateVisit(ctx, caller.GetUserID(ctx), request.VisitID, *request.Body)
}

func (h *Handler) DeleteVisit(ctx context.Context, request api.DeleteVisitRequestObject) (api.DeleteVisitResponseObject, error) {
	return api.DeleteVisit204Response{}, h.service.DeleteVisit(ctx, caller.GetUserID(ctx), request.VisitID)
}

func toAPIContact(contact Contact) api.Contact {
	return api.Contact{
		ID:           contact.ID,
		PropertyID:   contact.PropertyID,
		Name:         contact.Name,
		Trade:        contact.Trade,
		Phone:        contact.Phone,
		PhoneURI:     lo.EmptyableToPtr(contact.PhoneURI),
		Notes:        contact.Notes,
		RecentVisits: toAPIVisits(contact.RecentVisits),
	}
}

func toAPIVisits(visits []Visit) []api.Visit {
	return lo.Map(visits, func(visit Visit, _ int) api.Visit { return toAPIVisit(visit) })
}

func toAPIVisit(visit Visit) api.Visit {
	return api.Visit{
		ID:          visit.ID,
		ContactID:   visit.ContactID,
		Date:        visit.Date,
		UserID:      visit.UserID,
		DisplayName: visit.DisplayName,
		Note:        visit.Note,
	}
}
