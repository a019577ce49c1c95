package turnnotification

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"kinstay/internal/bookingrule"
	"kinstay/internal/database"
	"kinstay/internal/notification"
	"kinstay/internal/text"
)

// ResolveTurn is the notification.Resolver of turnOpen.
func (s *Service) ResolveTurn(ctx context.Context, db *gorm.DB, payload turnPayload) ([]notification.Message, error) {
	pickingGroup, err := database.FindRow(ctx, gorm.G[bookingrule.PickingGroup](db).
		Where("id = ? AND notified_at = ?", payload.PickingGroupID, payload.NotifiedAt))
	if err != nil || pickingGroup == nil || pickingGroup.GetWindowStatus(s.clock.Now()) != bookingrule.WindowOpen {
		return nil, err
	}
	rule, err := getRule(ctx, db, pickingGroup.RuleID)
	if err != nil || rule.Property.Archived {
		return nil, err
	}
	windowEnd := text.FormatDateTime(rule.Property.Timezone.ToWallTime(pickingGroup.WindowEnd))
	return []notification.Message{{
		GroupID:     rule.Property.GroupID,
		UserIDs:     pickingGroup.MemberIDs,
		Title:       "It’s your turn to book " + rule.Property.Name,
		Body:        fmt.Sprintf("Pick your dates for %s. Your turn ends on %s, %s time.", rule.Name, windowEnd, rule.Property.Name),
		Details:     []string{describeSeason(rule)},
		Path:        "/seasons/" + rule.ID.String(),
		ButtonLabel: "Pick your dates",
	}}, nil
}

func describeSeason(rule bookingrule.BookingRule) string {
	description := "The season runs " + text.FormatDateRange(rule.SeasonStart, rule.SeasonEnd) + "."
	if rule.MaxNightsPerPerson == nil {
		return description
	}
	return description + " Each person can book up to " + text.FormatCount(*rule.MaxNightsPerPerson, "night") + "."
}
