package group

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
)

// RoleAssignment is the complete set of a member's roles.
type RoleAssignment struct {
	Roles []string
	// PropertyAdminOf is ignored unless Roles has RolePropertyAdmin.
	PropertyAdminOf []uuid.UUID
}

// SetMemberRoles replaces the roles of userID in groupID.
func (s *Service) SetMemberRoles(ctx context.Context, callerID, groupID, userID uuid.UUID, assignment RoleAssignment) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockGroup(ctx, tx, groupID); err != nil {
			return err
		}
		if err := RequireAdmin(ctx, tx, callerID, groupID); err != nil {
			return err
		}
		member, err := RequireMembership(ctx, tx, userID, groupID)
		if err != nil {
			return err
		}

		member.Roles = lo.Uniq(assignment.Roles)
		member.PropertyAdminOf = nil
		if member.HasRole(RolePropertyAdmin) {
			member.PropertyAdminOf = lo.Uniq(assignment.PropertyAdminOf)
			if err := checkPropertyIDs(ctx, tx, groupID, member.PropertyAdminOf); err != nil {
				return err
			}
		}
		if !member.HasRole(RoleAdmin) {
			if err := CheckOtherAdminExists(ctx, tx, member); err != nil {
				return err
			}
		}
		return saveMembership(ctx, tx, member)
	})
}

// RevokePropertyAdmins takes a deleted property out of its admins' roles. The caller holds LockGroup.
func RevokePropertyAdmins(ctx context.Context, tx *gorm.DB, groupID, propertyID uuid.UUID) error {
	members, err := queryActiveMemberships(tx).Where("group_id = ? AND ? = ANY (property_admin_of)", groupID, propertyID).Find(ctx)
	if err != nil {
		return err
	}
	for _, member := range members {
		member.PropertyAdminOf = lo.Without(member.PropertyAdminOf, propertyID)
		if len(member.PropertyAdminOf) == 0 {
			member.Roles = lo.Without(member.Roles, RolePropertyAdmin)
		}
		if err := saveMembership(ctx, tx, member); err != nil {
			return err
		}
	}
	return nil
}

func checkPropertyIDs(ctx context.Context, db *gorm.DB, groupID uuid.UUID, propertyIDs []uuid.UUID) error {
	var propertyCount int64
	err := db.WithContext(ctx).Table("properties").Where("group_id = ? AND id IN ?", groupID, propertyIDs).Count(&propertyCount).Error
	if err != nil {
		return err
	}
	if propertyCount == 0 || int(propertyCount) != len(propertyIDs) {
		return apperror.InvalidField("propertyAdminOf", "Choose which of this family’s properties they look after.")
	}
	return nil
}
