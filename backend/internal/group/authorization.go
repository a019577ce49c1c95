package group

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
)

// RequireMembership returns the active membership of userID in groupID. Anyone else gets
// apperror.NotFound, which does not reveal that the group exists.
func RequireMembership(ctx context.Context, db *gorm.DB, userID, groupID uuid.UUID) (Membership, error) {
	return database.RequireRow(ctx, queryActiveMemberships(db).Where("group_id = ? AND user_id = ?", groupID, userID))
}

// RequireAdmin fails unless userID is an admin of groupID.
func RequireAdmin(ctx context.Context, db *gorm.DB, userID, groupID uuid.UUID) error {
	membership, err := RequireMembership(ctx, db, userID, groupID)
	if err != nil {
		return err
	}
	return membership.RequireAdmin()
}

// CheckMemberIDs fails on the request field unless each of userIDs is an active member of groupID.
func CheckMemberIDs(ctx context.Context, db *gorm.DB, groupID uuid.UUID, field string, userIDs ...uuid.UUID) error {
	memberCount, err := queryActiveMemberships(db).Where("group_id = ? AND user_id IN ?", groupID, userIDs).Count(ctx, "*")
	if err != nil {
		return err
	}
	if int(memberCount) != len(lo.Uniq(userIDs)) {
		return apperror.InvalidField(field, "Choose someone who is in this family.")
	}
	return nil
}

// HasRole reports whether the member holds role.
func (m Membership) HasRole(role string) bool {
	return slices.Contains(m.Roles, role)
}

// RequireAdmin fails unless the member is an admin.
func (m Membership) RequireAdmin() error {
	if !m.HasRole(RoleAdmin) {
		return apperror.Forbidden("Only an admin of this family can do that.")
	}
	return nil
}

// RequireFinancialAdmin fails unless the member is a financial admin.
func (m Membership) RequireFinancialAdmin() error {
	if !m.HasRole(RoleFinancialAdmin) {
		return apperror.Forbidden("Only a financial admin of this family can do that.")
	}
	return nil
}

func queryActiveMemberships(db *gorm.DB) gorm.ChainInterface[Membership] {
	return gorm.G[Membership](db).Where("memberships.status = ?", StatusActive)
}
