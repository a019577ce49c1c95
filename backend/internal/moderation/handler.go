package moderation

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/auth"
	"kinstay/internal/caller"
	"kinstay/internal/content"
)

// Handler implements the report and block operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	target := content.NewTarget(request.TargetType, request.TargetID)
	return api.CreateReport204Response{}, h.service.CreateReport(ctx, caller.GetUserID(ctx), target, request.Body.Reason)
}

func (h *Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	reports, err := h.service.ListReports(ctx, caller.GetUserID(ctx), request.GroupID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(reports, func(report OpenReport, _ int) api.Report { return toAPIReport(report) })
	return api.ListReports200JSONResponse{Items: items}, nil
}

func (h *Handler) ResolveReport(ctx context.Context, request api.ResolveReportRequestObject) (api.ResolveReportResponseObject, error) {
	return api.ResolveReport204Response{}, h.service.ResolveReport(ctx, caller.GetUserID(ctx), request.ReportID, request.Body.Status)
}

func (h *Handler) ListBlockedUsers(ctx context.Context, _ api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	users, err := h.service.ListBlockedUsers(ctx, caller.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items := lo.Map(users, func(user auth.User, _ int) api.BlockedUser {
		return api.BlockedUser{ID: user.ID, DisplayName: user.DisplayName}
	})
	return api.ListBlockedUsers200JSONResponse{Items: items}, nil
}

func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.service.BlockUser(ctx, caller.GetUserID(ctx), request.UserID)
}

func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.service.UnblockUser(ctx, caller.GetUserID(ctx), request.UserID)
}

func toAPIReport(report OpenReport) api.Report {
	return api.Report{
		ID:           report.ID,
		TargetType:   report.TargetType,
		Author:       report.Author.ToAPI(),
		Body:         report.Body,
		PhotoKeys:    report.PhotoKeys,
		Reason:       report.Reason,
		ReporterName: report.ReporterName,
		CreatedAt:    report.CreatedAt.UTC(),
	}
}
