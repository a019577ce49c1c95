package group

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/database"
	"kinstay/internal/realtime"
	"kinstay/internal/text"
)

// Service manages groups and the roles of their members.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListGroups returns the active memberships of userID, each with its Group, by group name.
func (s *Service) ListGroups(ctx context.Context, userID uuid.UUID) ([]Membership, error) {
	return queryActiveMemberships(s.db).
		Joins(clause.InnerJoin.Association("Group"), nil).
		Where("user_id = ?", userID).
		Order(`lower("Group".name), group_id`).
		Find(ctx)
}

// ListGroupIDs returns the groups in which userID is an active member.
func (s *Service) ListGroupIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var groupIDs []uuid.UUID
	err := queryActiveMemberships(s.db).Select("group_id").Where("user_id = ?", userID).Scan(ctx, &groupIDs)
	return groupIDs, err
}

// CreateGroup creates a group and returns the admin membership of callerID with its Group.
func (s *Service) CreateGroup(ctx context.Context, callerID uuid.UUID, name string) (Membership, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Membership, error) {
		created := Group{ID: uuid.New(), Name: text.NormalizeLine(name)}
		if err := gorm.G[Group](tx).Create(ctx, &created); err != nil {
			return Membership{}, err
		}
		membership := Membership{GroupID: created.ID, UserID: callerID, Roles: pq.StringArray{RoleAdmin}, Status: StatusActive, Group: &created}
		return membership, saveMembership(ctx, tx, membership)
	})
}

// RenameGroup renames a group and returns the membership of callerID with its Group.
func (s *Service) RenameGroup(ctx context.Context, callerID, groupID uuid.UUID, name string) (Membership, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Membership, error) {
		membership, err := RequireMembership(ctx, tx, callerID, groupID)
		if err != nil {
			return Membership{}, err
		}
		if err := membership.RequireAdmin(); err != nil {
			return Membership{}, err
		}
		membership.Group = &Group{ID: groupID}
		if err := tx.Model(membership.Group).Clauses(clause.Returning{}).Update("name", text.NormalizeLine(name)).Error; err != nil {
			return Membership{}, err
		}
		return membership, realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeGroupUpdated, GroupID: groupID})
	})
}

// ListMembers returns the active memberships of a group, each with its User, by display name.
func (s *Service) ListMembers(ctx context.Context, callerID, groupID uuid.UUID) ([]Membership, error) {
	if _, err := RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryMembers(s.db, groupID).Order(`lower("User".display_name), user_id`).Find(ctx)
}

// HasMemberWithEmail reports whether an active member of groupID has the normalized address email.
func HasMemberWithEmail(ctx context.Context, db *gorm.DB, groupID uuid.UUID, email string) (bool, error) {
	member, err := database.FindRow(ctx, queryMembers(db, groupID).Where(`"User".email = ?`, email))
	return member != nil, err
}

// LockGroup serializes changes to a group's memberships and invites until tx ends.
func LockGroup(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	_, err := database.RequireRow(ctx, gorm.G[Group](tx, database.RowLock).Where("id = ?", groupID))
	return err
}

func queryMembers(db *gorm.DB, groupID uuid.UUID) gorm.ChainInterface[Membership] {
	return queryActiveMemberships(db).Joins(clause.InnerJoin.Association("User"), nil).Where("group_id = ?", groupID)
}
