package bookingrule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/database"
	"kinstay/internal/realtime"
)

// replacePickingGroup decides notified_at in SQL, because the notification job can set it between
// this transaction's read and its write.
var replacePickingGroup = clause.OnConflict{
	Columns: []clause.Column{{Name: "id"}},
	DoUpdates: append(
		clause.AssignmentColumns([]string{"name", "sort_order", "member_ids", "window_start", "window_end"}),
		clause.Assignment{
			Column: clause.Column{Name: "notified_at"},
			Value:  gorm.Expr("CASE WHEN excluded.window_start <= picking_groups.window_start THEN picking_groups.notified_at END"),
		},
	),
}

// saveRule applies input to previous, checks the result and stores it. tx holds the property's lock.
func saveRule(ctx context.Context, tx *gorm.DB, previous BookingRule, input Input) (BookingRule, error) {
	rule, err := input.applyTo(previous)
	if err != nil {
		return BookingRule{}, err
	}
	if err := checkRule(ctx, tx, rule); err != nil {
		return BookingRule{}, err
	}
	upsert := gorm.G[BookingRule](tx, clause.OnConflict{UpdateAll: true}).Omit(clause.Associations)
	if err := upsert.Create(ctx, &rule); err != nil {
		return BookingRule{}, err
	}
	if err := writePickingGroups(ctx, tx, rule); err != nil {
		return BookingRule{}, err
	}
	return rule, publishUpdate(ctx, tx, rule)
}

func writePickingGroups(ctx context.Context, tx *gorm.DB, rule BookingRule) error {
	keptIDs := lo.Map(rule.PickingGroups, func(pickingGroup PickingGroup, _ int) uuid.UUID { return pickingGroup.ID })
	_, err := gorm.G[PickingGroup](tx).Where("rule_id = ? AND id <> ALL (?)", rule.ID, database.UUIDArray(keptIDs)).Delete(ctx)
	if err != nil || len(rule.PickingGroups) == 0 {
		return err
	}
	return gorm.G[PickingGroup](tx, replacePickingGroup).CreateInBatches(ctx, &rule.PickingGroups, len(rule.PickingGroups))
}

func publishUpdate(ctx context.Context, tx *gorm.DB, rule BookingRule) error {
	event := api.RealtimeEvent{Type: api.RealtimeEventTypeBookingRuleUpdated, GroupID: rule.Property.GroupID, RuleID: &rule.ID}
	return realtime.Publish(ctx, tx, event)
}
