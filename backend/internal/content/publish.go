package content

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/notification"
	"kinstay/internal/realtime"
)

// Publish sends an event about target, when tx commits, to those who can see it now.
func Publish(ctx context.Context, tx *gorm.DB, eventType api.RealtimeEventType, target Target) error {
	viewers, err := ListViewers(ctx, tx, target)
	if err != nil {
		return err
	}
	for _, members := range partitionByGroup(viewers) {
		event := api.RealtimeEvent{Type: eventType, GroupID: members[0].GroupID, TargetID: &target.TargetID}
		if err := realtime.PublishToUsers(ctx, tx, event, listUserIDs(members)); err != nil {
			return err
		}
	}
	return nil
}

// PublishUpdate publishes the update event of target.
func PublishUpdate(ctx context.Context, tx *gorm.DB, target Target) error {
	return Publish(ctx, tx, tables[target.TargetType].updateEvent, target)
}

// AddressMessage returns a copy of message for each group of viewers, addressed to its viewers.
func AddressMessage(message notification.Message, viewers []Viewer) []notification.Message {
	return lo.Map(partitionByGroup(viewers), func(members []Viewer, _ int) notification.Message {
		message.GroupID, message.UserIDs = members[0].GroupID, listUserIDs(members)
		return message
	})
}

func partitionByGroup(viewers []Viewer) [][]Viewer {
	return lo.PartitionBy(viewers, func(viewer Viewer) uuid.UUID { return viewer.GroupID })
}

func listUserIDs(viewers []Viewer) []uuid.UUID {
	return lo.Map(viewers, func(viewer Viewer, _ int) uuid.UUID { return viewer.UserID })
}
