package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// ListReports returns the open reports that the admins of groupID handle, oldest first.
func (s *Service) ListReports(ctx context.Context, callerID, groupID uuid.UUID) ([]OpenReport, error) {
	if err := group.RequireAdmin(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryOpenReports(s.db).
		Select("reports.*, body, photo_keys, ? AS author, ? AS reporter_name", content.BuildAuthorColumn("item"), buildReporterNameColumn(callerID)).
		Where("reports.group_id = ?", groupID).
		Order("created_at, id").
		Find(ctx)
}

// CanReadUpload implements media.AccessChecker. An admin can judge a reported photo even after
// reporting it or blocking its author.
func (s *Service) CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error) {
	administeredGroupIDs := queryAdmins(s.db).Select("group_id").Where("user_id = ?", userID)
	report, err := database.FindRow(ctx, queryOpenReports(s.db).Select("reports.id").Where("reports.group_id IN (?) AND ? = ANY (photo_keys)", administeredGroupIDs, storageKey))
	return report != nil, err
}

func queryOpenReports(db *gorm.DB) gorm.ChainInterface[OpenReport] {
	return gorm.G[OpenReport](db).
		Table("reports JOIN content_items item USING (target_type, target_id)").
		Where("reports.status = ?", statusOpen)
}

// buildReporterNameColumn selects OpenReport.ReporterName as adminID may see it.
func buildReporterNameColumn(adminID uuid.UUID) clause.Expression {
	return gorm.Expr(`(
		SELECT display_name FROM users JOIN memberships ON user_id = users.id
		WHERE users.id = reporter_id AND memberships.group_id = reports.group_id AND memberships.status = ? AND item.author_id <> ?)`,
		group.StatusActive, adminID)
}

func queryAdmins(db *gorm.DB) gorm.ChainInterface[group.Membership] {
	return gorm.G[group.Membership](db).Where("status = ? AND ? = ANY (roles)", group.StatusActive, group.RoleAdmin)
}
