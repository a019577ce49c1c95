package notification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Message is one text for some members of a group.
type Message struct {
	// GroupID is the group that the link selects. A user who is not its active member is skipped.
	GroupID uuid.UUID
	UserIDs []uuid.UUID
	// SubjectUserID, when set, is the person whom the text is about. A user who blocked them is skipped.
	SubjectUserID uuid.UUID

	// Title is the push title, and the email's subject and heading.
	Title string
	// Body is the email's first paragraph. A push shows its start.
	Body string
	// Details are further paragraphs, for the email only. Empty ones are omitted.
	Details []string
	// Path is the app route to open, such as "/bookings/{id}". It may have a query string.
	Path string
	// ButtonLabel is the text of the email's link to Path.
	ButtonLabel string
}

// Resolver returns the messages for a notification's payload, judged by the current state of db. It
// runs at dispatch and again before every send attempt, so it returns none once the subject is
// deleted or out of date. A user named in several messages receives the first.
type Resolver func(ctx context.Context, db *gorm.DB, payload json.RawMessage) ([]Message, error)

// NewResolver adapts resolve, which takes the type that was enqueued as Notification.Payload.
func NewResolver[Payload any](resolve func(ctx context.Context, db *gorm.DB, payload Payload) ([]Message, error)) Resolver {
	return func(ctx context.Context, db *gorm.DB, encoded json.RawMessage) ([]Message, error) {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return nil, fmt.Errorf("decode payload as %T: %w", payload, err)
		}
		return resolve(ctx, db, payload)
	}
}
