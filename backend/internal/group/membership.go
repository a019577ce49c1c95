package group

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/realtime"
)

// FindMembership returns the active or removed membership of userID in groupID, or nil.
func FindMembership(ctx context.Context, db *gorm.DB, userID, groupID uuid.UUID) (*Membership, error) {
	return database.FindRow(ctx, gorm.G[Membership](db).Where("group_id = ? AND user_id = ?", groupID, userID))
}

// AddMember makes userID an active member of groupID with no roles.
func AddMember(ctx context.Context, tx *gorm.DB, userID, groupID uuid.UUID) error {
	return saveMembership(ctx, tx, Membership{GroupID: groupID, UserID: userID, Roles: pq.StringArray{}, Status: StatusActive})
}

// EndMembership marks member as removed and clears their roles.
func EndMembership(ctx context.Context, tx *gorm.DB, member Membership, now time.Time) error {
	return saveMembership(ctx, tx, Membership{
		GroupID:   member.GroupID,
		UserID:    member.UserID,
		Roles:     pq.StringArray{},
		Status:    StatusRemoved,
		RemovedAt: &now,
	})
}

// CheckOtherAdminExists fails when member is the group's only admin. The answer stays true only
// while the caller holds LockGroup.
func CheckOtherAdminExists(ctx context.Context, db *gorm.DB, member Membership) error {
	otherAdminCount, err := queryActiveMemberships(db).
		Where("group_id = ? AND user_id <> ? AND ? = ANY (roles)", member.GroupID, member.UserID, RoleAdmin).
		Count(ctx, "*")
	if err != nil {
		return err
	}
	if otherAdminCount == 0 {
		return apperror.RuleViolation("last_admin", "", "A family needs at least one admin. Make someone else an admin first.")
	}
	return nil
}

// PublishMemberUpdate tells a group's sockets that its member list changed.
func PublishMemberUpdate(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeMemberUpdated, GroupID: groupID})
}

func saveMembership(ctx context.Context, tx *gorm.DB, membership Membership) error {
	upsert := gorm.G[Membership](tx, clause.OnConflict{UpdateAll: true}).Omit(clause.Associations)
	if err := upsert.Create(ctx, &membership); err != nil {
		return err
	}
	if err := realtime.DisconnectUser(ctx, tx, membership.UserID); err != nil {
		return err
	}
	return PublishMemberUpdate(ctx, tx, membership.GroupID)
}
