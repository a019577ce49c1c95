package calendarfeed

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/config"
	"kinstay/internal/group"
)

// Service manages feed secrets and renders feeds.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	publicURL string
	appURL    string
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, settings config.Config) *Service {
	return &Service{db: db, clock: clock, publicURL: settings.PublicURL, appURL: settings.AppURL}
}

// GetFeedURL returns the address of callerID's feed of groupID, creating the feed on first use.
func (s *Service) GetFeedURL(ctx context.Context, callerID, groupID uuid.UUID) (string, error) {
	return s.storeNewSecret(ctx, callerID, groupID, clause.OnConflict{DoNothing: true})
}

// RegenerateFeedURL replaces the secret of callerID's feed of groupID and returns the new address.
func (s *Service) RegenerateFeedURL(ctx context.Context, callerID, groupID uuid.UUID) (string, error) {
	return s.storeNewSecret(ctx, callerID, groupID, clause.OnConflict{UpdateAll: true})
}

// DeleteFeed deletes the feed of member, so that its address stays invalid if they rejoin.
func DeleteFeed(ctx context.Context, tx *gorm.DB, member group.Membership) error {
	_, err := gorm.G[CalendarFeed](tx).Where("group_id = ? AND user_id = ?", member.GroupID, member.UserID).Delete(ctx)
	return err
}

// storeNewSecret returns the feed's address. onConflict decides whether an existing secret is kept.
func (s *Service) storeNewSecret(ctx context.Context, callerID, groupID uuid.UUID, onConflict clause.OnConflict) (string, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return "", err
	}
	if err := gorm.G[CalendarFeed](s.db, onConflict).Create(ctx, &CalendarFeed{GroupID: groupID, UserID: callerID, Secret: rand.Text()}); err != nil {
		return "", err
	}
	feed, err := gorm.G[CalendarFeed](s.db).Where("group_id = ? AND user_id = ?", groupID, callerID).Take(ctx)
	if err != nil {
		return "", err
	}
	return s.publicURL + "/calendar-feeds/" + feed.Secret + "/kinstay.ics", nil
}
