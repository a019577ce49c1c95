package bookingrule

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/booking"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// MemberNights is how many nights of a season one person holds.
type MemberNights struct {
	UserID      uuid.UUID
	DisplayName string
	NightCount  int
}

// ListRules returns the rules of all of a group's properties, by season start.
func (s *Service) ListRules(ctx context.Context, callerID, groupID uuid.UUID) ([]BookingRule, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryDetails(s.db).
		Where("property_id IN (SELECT id FROM properties WHERE group_id = ?)", groupID).
		Order("season_start, property_id").
		Find(ctx)
}

// GetRule returns a rule and everyone who holds nights in its season, by name.
func (s *Service) GetRule(ctx context.Context, callerID, ruleID uuid.UUID) (BookingRule, []MemberNights, error) {
	rule, err := getDetails(ctx, s.db, ruleID)
	if err != nil {
		return BookingRule{}, nil, err
	}
	if _, err := group.RequireMembership(ctx, s.db, callerID, rule.Property.GroupID); err != nil {
		return BookingRule{}, nil, err
	}
	var memberNights []MemberNights
	err = queryMemberNights(s.db, rule).Order("display_name").Scan(ctx, &memberNights)
	return rule, memberNights, err
}

// countSeasonNights returns how many nights of rule's season userID holds.
func countSeasonNights(ctx context.Context, db *gorm.DB, rule BookingRule, userID uuid.UUID) (int, error) {
	var memberNights MemberNights
	err := queryMemberNights(db, rule).Where("user_id = ?", userID).Scan(ctx, &memberNights)
	return memberNights.NightCount, err
}

// queryMemberNights selects MemberNights rows. A booking that crosses an end of the season counts
// only the nights inside it.
func queryMemberNights(db *gorm.DB, rule BookingRule) gorm.ChainInterface[booking.Booking] {
	season := rule.GetNights()
	return booking.QueryOverlapping(db, season).
		Select(`user_id,
			(SELECT display_name FROM users WHERE users.id = user_id) AS display_name,
			sum(least(check_out, ?) - greatest(check_in, ?)) AS night_count`, season.End, season.Start).
		Where("property_id = ?", rule.PropertyID).
		Group("user_id")
}

func getDetails(ctx context.Context, db *gorm.DB, ruleID uuid.UUID) (BookingRule, error) {
	return database.RequireRow(ctx, queryDetails(db).Where("booking_rules.id = ?", ruleID))
}

// queryDetails selects rules with Property and PickingGroups.
func queryDetails(db *gorm.DB) gorm.ChainInterface[BookingRule] {
	return gorm.G[BookingRule](db).Preload("Property", nil).Preload("PickingGroups", sortPickingGroups)
}

// queryOverlapping selects a property's rules whose season has any of nights, earliest first.
func queryOverlapping(db *gorm.DB, propertyID uuid.UUID, nights booking.NightRange) gorm.ChainInterface[BookingRule] {
	return gorm.G[BookingRule](db).
		Where("property_id = ? AND season_start < ? AND season_end >= ?", propertyID, nights.End, nights.Start).
		Order("season_end")
}

func sortPickingGroups(query gorm.PreloadBuilder) error {
	query.Order("sort_order")
	return nil
}
