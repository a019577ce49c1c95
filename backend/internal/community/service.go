package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/group"
	"kinstay/internal/realtime"
	"kinstay/internal/text"
)

// Service starts, joins and leaves communities.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	appURL string
}

// NewService returns a Service whose invite links start with appURL.
func NewService(db *gorm.DB, clock clockwork.Clock, appURL string) *Service {
	return &Service{db: db, clock: clock, appURL: appURL}
}

// CreateCommunity starts a community with groupID as its only group.
func (s *Service) CreateCommunity(ctx context.Context, callerID, groupID uuid.UUID, name string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		joined, err := findCommunityAsAdmin(ctx, tx, callerID, groupID)
		if err != nil {
			return err
		}
		if joined != nil {
			return newAlreadyJoinedError(*joined)
		}
		created := Community{ID: uuid.New(), Name: text.NormalizeLine(name)}
		if err := gorm.G[Community](tx).Create(ctx, &created); err != nil {
			return err
		}
		return addGroup(ctx, tx, created.ID, groupID)
	})
}

// RenameCommunity renames the community of groupID for all of its groups.
func (s *Service) RenameCommunity(ctx context.Context, callerID, groupID uuid.UUID, name string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		joined, err := requireCommunityAsAdmin(ctx, tx, callerID, groupID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[Community](tx).Where("id = ?", joined.ID).Update(ctx, "name", text.NormalizeLine(name)); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, joined.ID)
	})
}

// JoinCommunity adds groupID to the community of the invite with token. Repeating it changes nothing.
func (s *Service) JoinCommunity(ctx context.Context, callerID, groupID uuid.UUID, token string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		joined, err := findCommunityAsAdmin(ctx, tx, callerID, groupID)
		if err != nil {
			return err
		}
		invite, err := s.getInvitePreview(ctx, tx, callerID, token)
		if err != nil {
			return err
		}
		if joined != nil && joined.ID != invite.CommunityID {
			return newAlreadyJoinedError(*joined)
		}
		return addGroup(ctx, tx, invite.CommunityID, groupID)
	})
}

// LeaveCommunity takes groupID out of its community, if it is in one. Its community posts become
// family posts, so it keeps them and neither this community nor its next one can read them.
func (s *Service) LeaveCommunity(ctx context.Context, callerID, groupID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		joined, err := findCommunityAsAdmin(ctx, tx, callerID, groupID)
		if err != nil || joined == nil {
			return err
		}
		if err := publishUpdate(ctx, tx, joined.ID); err != nil {
			return err
		}
		if err := deleteInvite(ctx, tx, groupID); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE posts SET community_id = NULL WHERE group_id = ? AND community_id IS NOT NULL", groupID).Error; err != nil {
			return err
		}
		return setCommunityID(ctx, tx, groupID, nil)
	})
}

// findCommunityAsAdmin returns the community of groupID, or nil, for one of its admins. The group
// cannot join or leave until tx ends.
func findCommunityAsAdmin(ctx context.Context, tx *gorm.DB, callerID, groupID uuid.UUID) (*Community, error) {
	if err := group.LockGroup(ctx, tx, groupID); err != nil {
		return nil, err
	}
	if err := group.RequireAdmin(ctx, tx, callerID, groupID); err != nil {
		return nil, err
	}
	return FindCommunity(ctx, tx, groupID)
}

func requireCommunityAsAdmin(ctx context.Context, tx *gorm.DB, callerID, groupID uuid.UUID) (Community, error) {
	joined, err := findCommunityAsAdmin(ctx, tx, callerID, groupID)
	if err != nil {
		return Community{}, err
	}
	if joined == nil {
		return Community{}, apperror.RuleViolation("no_community", "", "Your family isn’t in a community.")
	}
	return *joined, nil
}

func addGroup(ctx context.Context, tx *gorm.DB, communityID, groupID uuid.UUID) error {
	if err := setCommunityID(ctx, tx, groupID, &communityID); err != nil {
		return err
	}
	return publishUpdate(ctx, tx, communityID)
}

func setCommunityID(ctx context.Context, tx *gorm.DB, groupID uuid.UUID, communityID *uuid.UUID) error {
	_, err := gorm.G[group.Group](tx).Where("id = ?", groupID).Update(ctx, "community_id", communityID)
	return err
}

// publishUpdate tells every group that is now in communityID.
func publishUpdate(ctx context.Context, tx *gorm.DB, communityID uuid.UUID) error {
	groups, err := queryGroups(tx, communityID).Find(ctx)
	if err != nil {
		return err
	}
	for _, linked := range groups {
		if err := realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeCommunityUpdated, GroupID: linked.ID}); err != nil {
			return err
		}
	}
	return nil
}

func newAlreadyJoinedError(joined Community) error {
	return apperror.RuleViolation("already_in_community", "", fmt.Sprintf("Your family is already in %s. Leave that community first.", joined.Name))
}
