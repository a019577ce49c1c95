package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/group"
	"kinstay/internal/property"
)

// ListFollowerIDs returns the active members who follow propertyID.
func ListFollowerIDs(ctx context.Context, db *gorm.DB, propertyID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := queryFollows(ctx, db).Where("properties.id = ?", propertyID).Pluck("memberships.user_id", &userIDs).Error
	return userIDs, err
}

// ListFollowedPropertyIDs returns the properties that userID follows, in all of their groups.
func (s *Service) ListFollowedPropertyIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	propertyIDs := []uuid.UUID{}
	err := queryFollows(ctx, s.db).Where("memberships.user_id = ?", userID).Order("sort_order").Pluck("properties.id", &propertyIDs).Error
	return propertyIDs, err
}

// SetPropertyFollowed makes callerID follow or unfollow propertyID.
func (s *Service) SetPropertyFollowed(ctx context.Context, callerID, propertyID uuid.UUID, followed bool) error {
	if _, _, err := property.RequireMember(ctx, s.db, callerID, propertyID); err != nil {
		return err
	}
	if followed {
		_, err := gorm.G[unfollowedProperty](s.db).Where("property_id = ? AND user_id = ?", propertyID, callerID).Delete(ctx)
		return err
	}
	return gorm.G[unfollowedProperty](s.db, clause.OnConflict{DoNothing: true}).Create(ctx, &unfollowedProperty{PropertyID: propertyID, UserID: callerID})
}

// queryFollows pairs each property with the memberships that follow it.
func queryFollows(ctx context.Context, db *gorm.DB) *gorm.DB {
	return db.WithContext(ctx).
		Table("properties").
		Joins("JOIN memberships ON memberships.group_id = properties.group_id AND memberships.status = ?", group.StatusActive).
		Where("NOT EXISTS (SELECT FROM unfollowed_properties WHERE property_id = properties.id AND user_id = memberships.user_id)")
}
