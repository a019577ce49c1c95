package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/realtime"
	"kinstay/internal/text"
)

// Service manages reports and blocks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// CreateReport reports target to the admins of its author's group. Repeating it changes nothing.
func (s *Service) CreateReport(ctx context.Context, callerID uuid.UUID, target content.Target, reason string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previous, err := database.FindRow(ctx, gorm.G[Report](tx).Where("reporter_id = ? AND ?", callerID, target.BuildTargetCondition()))
		if err != nil || previous != nil {
			return err
		}
		access, err := content.RequireAccess(ctx, tx, callerID, target)
		if err != nil {
			return err
		}
		if access.AuthorID == callerID {
			return apperror.RuleViolation("own_content", "", "This is yours, so you can delete it instead.")
		}
		report := Report{
			ID:         uuid.New(),
			Target:     target,
			GroupID:    access.AuthorGroupID,
			ReporterID: callerID,
			Reason:     text.NormalizeMultiline(reason),
			Status:     statusOpen,
		}
		if _, err := database.InsertIfAbsent(ctx, tx, &report); err != nil {
			return err
		}
		return publishReportUpdate(ctx, tx, report.GroupID)
	})
}

// ResolveReport closes every open report on the target of reportID, and hides that target from
// everyone if resolution is removed.
func (s *Service) ResolveReport(ctx context.Context, callerID, reportID uuid.UUID, resolution api.ReportResolution) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		report, err := database.RequireRow(ctx, gorm.G[Report](tx).Where("id = ?", reportID))
		if err != nil {
			return err
		}
		if err := group.RequireAdmin(ctx, tx, callerID, report.GroupID); err != nil {
			return err
		}
		if report.Status == string(resolution) {
			return nil
		}
		if err := closeReports(ctx, tx, report, resolution); err != nil {
			return err
		}
		if resolution == api.ReportResolutionKept {
			return nil
		}
		return content.Hide(ctx, tx, report.Target)
	})
}

func closeReports(ctx context.Context, tx *gorm.DB, report Report, resolution api.ReportResolution) error {
	closedCount, err := gorm.G[Report](tx).
		Where("group_id = ? AND status = ? AND ?", report.GroupID, statusOpen, report.BuildTargetCondition()).
		Update(ctx, "status", string(resolution))
	if err != nil {
		return err
	}
	if closedCount == 0 {
		return apperror.Conflict("Another admin has already decided on this report.")
	}
	return publishReportUpdate(ctx, tx, report.GroupID)
}

func publishReportUpdate(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	var adminIDs []uuid.UUID
	if err := queryAdmins(tx).Select("user_id").Where("group_id = ?", groupID).Scan(ctx, &adminIDs); err != nil {
		return err
	}
	return realtime.PublishToUsers(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeReportUpdated, GroupID: groupID}, adminIDs)
}
