// Package notification delivers email and push through a transactional outbox.
//
// A feature calls Enqueue inside its own transaction and supplies a Resolver for the event. The
// dispatch job turns each notification into one delivery per recipient and channel, and each
// channel's job sends its deliveries, retrying failures with backoff.
package notification

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// Event is a type of notification for which a user chooses channels.
type Event string

// The values of Event.
const (
	EventNewBooking Event = "newBooking"
	EventTurnOpen   Event = "turnOpen"
	EventDayBefore  Event = "dayBefore"
	EventBoardPost  Event = "boardPost"
	EventComment    Event = "comment"
)

var events = []Event{EventNewBooking, EventTurnOpen, EventDayBefore, EventBoardPost, EventComment}

type channel string

const (
	channelEmail channel = "email"
	channelPush  channel = "push"
)

// Preference holds the channels on which a user receives an event.
type Preference struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Event  Event     `gorm:"primaryKey"`
	Email  bool
	Push   bool
}

// TableName implements schema.Tabler.
func (Preference) TableName() string { return "notification_preferences" }

type unfollowedProperty struct {
	PropertyID uuid.UUID
	UserID     uuid.UUID
}

// Device is the push token of a session.
type Device struct {
	Token     string    `gorm:"primaryKey" json:"token"`
	Platform  string    `json:"platform"`
	SessionID uuid.UUID `json:"-"`
}

// outboxRow is a stored Notification. It outlives its deliveries to keep its DeduplicationKey taken.
type outboxRow struct {
	ID      int64
	Event   Event
	ActorID *uuid.UUID
	Payload json.RawMessage `gorm:"serializer:json"`
	// DueAt is nil once the row has been dispatched.
	DueAt *time.Time
}

func (outboxRow) TableName() string { return "notifications" }

// delivery is a message that has yet to be sent to one user on one channel.
type delivery struct {
	ID             int64
	NotificationID int64
	UserID         uuid.UUID
	Channel        channel
	// DueAt is the zero time until an attempt has failed.
	DueAt        time.Time
	FailureCount int
}

func (delivery) TableName() string { return "notification_deliveries" }
