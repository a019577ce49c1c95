// Package realtime carries events from a transaction to the WebSockets of every server instance,
// through PostgreSQL's NOTIFY and LISTEN.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
)

const (
	channelName = "kinstay_realtime"
	// maxUserIDsPerEnvelope, at 39 bytes each, keeps a payload under NOTIFY's limit of 8000 bytes.
	maxUserIDsPerEnvelope = 150
)

// envelope is the NOTIFY payload. It holds an event or a request to close sockets.
type envelope struct {
	Event *api.RealtimeEvent `json:"event,omitempty"`
	// UserIDs limits Event to some members of its group. It is nil for all of them.
	UserIDs             []uuid.UUID `json:"userIds,omitempty"`
	DisconnectUserID    uuid.UUID   `json:"disconnectUserId,omitzero"`
	DisconnectSessionID uuid.UUID   `json:"disconnectSessionId,omitzero"`
}

// Publish sends event to the members of its group when tx commits.
func Publish(ctx context.Context, tx *gorm.DB, event api.RealtimeEvent) error {
	return sendEnvelope(ctx, tx, envelope{Event: &event})
}

// PublishToUsers sends event to those of userIDs who are members of its group when tx commits.
func PublishToUsers(ctx context.Context, tx *gorm.DB, event api.RealtimeEvent, userIDs []uuid.UUID) error {
	for batch := range slices.Chunk(userIDs, maxUserIDsPerEnvelope) {
		if err := sendEnvelope(ctx, tx, envelope{Event: &event, UserIDs: batch}); err != nil {
			return err
		}
	}
	return nil
}

// DisconnectUser closes the sockets of userID when tx commits. A socket's groups are fixed when it
// opens, so every change to a user's memberships calls this.
func DisconnectUser(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	return sendEnvelope(ctx, tx, envelope{DisconnectUserID: userID})
}

// DisconnectSession closes the sockets of sessionID when tx commits.
func DisconnectSession(ctx context.Context, tx *gorm.DB, sessionID uuid.UUID) error {
	return sendEnvelope(ctx, tx, envelope{DisconnectSessionID: sessionID})
}

func sendEnvelope(ctx context.Context, tx *gorm.DB, message envelope) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode realtime envelope: %w", err)
	}
	return gorm.G[any](tx).Exec(ctx, "SELECT pg_notify(?, ?)", channelName, string(payload))
}
