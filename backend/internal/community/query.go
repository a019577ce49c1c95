package community

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/database"
	"kinstay/internal/group"
)

// FindCommunity returns the community that groupID is in, or nil.
func FindCommunity(ctx context.Context, db *gorm.DB, groupID uuid.UUID) (*Community, error) {
	return database.FindRow(ctx, gorm.G[Community](db).Where("id = (SELECT community_id FROM groups WHERE id = ?)", groupID))
}

// FindSummary returns the community that groupID is in as callerID sees it, or nil.
func (s *Service) FindSummary(ctx context.Context, callerID, groupID uuid.UUID) (*Summary, error) {
	membership, err := group.RequireMembership(ctx, s.db, callerID, groupID)
	if err != nil {
		return nil, err
	}
	joined, err := FindCommunity(ctx, s.db, groupID)
	if err != nil || joined == nil {
		return nil, err
	}
	otherGroups, err := queryGroups(s.db, joined.ID).Where("id <> ?", groupID).Order("lower(name)").Find(ctx)
	if err != nil {
		return nil, err
	}
	summary := &Summary{Community: *joined, OtherGroupNames: lo.Map(otherGroups, func(other group.Group, _ int) string { return other.Name })}
	if membership.HasRole(group.RoleAdmin) {
		summary.Invite, err = database.FindRow(ctx, gorm.G[Invite](s.db).Where("group_id = ? AND expires_at > ?", groupID, s.clock.Now()))
	}
	return summary, err
}

func queryGroups(db *gorm.DB, communityID uuid.UUID) gorm.ChainInterface[group.Group] {
	return gorm.G[group.Group](db).Where("community_id = ?", communityID)
}
