package bookingrule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/text"
)

const maxSeasonNightCount = 366

// checkRule refuses a rule that cannot be stored. tx holds the lock on its property.
func checkRule(ctx context.Context, tx *gorm.DB, rule BookingRule) error {
	if err := rule.checkSeasonDates(); err != nil {
		return err
	}
	if err := checkSeasonOverlap(ctx, tx, rule); err != nil {
		return err
	}
	for index, pickingGroup := range rule.PickingGroups {
		if err := rule.checkPickingGroup(index); err != nil {
			return err
		}
		field := buildGroupField(index, "memberIds")
		if err := group.CheckMemberIDs(ctx, tx, rule.Property.GroupID, field, pickingGroup.MemberIDs...); err != nil {
			return err
		}
	}
	return rule.checkOpenAllAt()
}

func (r BookingRule) checkSeasonDates() error {
	switch {
	case r.SeasonEnd.Before(r.SeasonStart):
		return apperror.InvalidField("seasonEnd", "The last night can’t be before the first night.")
	case r.GetNights().Count() > maxSeasonNightCount:
		return apperror.InvalidField("seasonEnd", fmt.Sprintf("A season can be at most %d nights.", maxSeasonNightCount))
	default:
		return nil
	}
}

func checkSeasonOverlap(ctx context.Context, db *gorm.DB, rule BookingRule) error {
	other, err := database.FindRow(ctx, queryOverlapping(db, rule.PropertyID, rule.GetNights()).Where("id <> ?", rule.ID))
	if other == nil {
		return err
	}
	field := "seasonStart"
	if rule.SeasonStart.Before(other.SeasonStart) {
		field = "seasonEnd"
	}
	message := fmt.Sprintf("These dates overlap %s, %s.", other.Name, text.FormatDateRange(other.SeasonStart, other.SeasonEnd))
	return apperror.RuleViolation("season_overlap", field, message)
}

func (r BookingRule) checkPickingGroup(index int) error {
	current, earlierGroups := r.PickingGroups[index], r.PickingGroups[:index]
	switch {
	case slices.ContainsFunc(earlierGroups, func(earlier PickingGroup) bool { return earlier.ID == current.ID }):
		return apperror.InvalidField(buildGroupField(index, "id"), "This group is in the list twice.")
	case len(current.MemberIDs) == 0:
		return apperror.InvalidField(buildGroupField(index, "memberIds"), "Choose at least one person.")
	case index > 0 && current.WindowStart.Before(earlierGroups[index-1].WindowStart):
		message := fmt.Sprintf("This turn can’t open before the one above it, on %s.", r.formatTime(earlierGroups[index-1].WindowStart))
		return apperror.InvalidField(buildGroupField(index, "windowStart"), message)
	case !current.WindowEnd.After(current.WindowStart):
		return apperror.InvalidField(buildGroupField(index, "windowEnd"), "A turn must close after it opens.")
	default:
		return nil
	}
}

func (r BookingRule) checkOpenAllAt() error {
	if len(r.PickingGroups) == 0 {
		return nil
	}
	// Windows may overlap, so the last one to start need not be the last one to end.
	lastEnd := slices.MaxFunc(r.PickingGroups, func(a, b PickingGroup) int { return a.WindowEnd.Compare(b.WindowEnd) }).WindowEnd
	if r.OpenAllAt == nil || r.OpenAllAt.Before(lastEnd) {
		return apperror.InvalidField("openAllAt", fmt.Sprintf("Choose %s, when the last turn closes, or later.", r.formatTime(lastEnd)))
	}
	return nil
}

// formatTime returns instant in the time zone of r.Property, for a message.
func (r BookingRule) formatTime(instant time.Time) string {
	return text.FormatDateTime(r.Property.Timezone.ToWallTime(instant))
}

func buildGroupField(index int, name string) string {
	return fmt.Sprintf("pickingGroups.%d.%s", index, name)
}
