package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// Listen feeds the hub from its own connection to databaseURL, reconnecting until ctx ends.
func (h *Hub) Listen(ctx context.Context, databaseURL string, logger *slog.Logger) {
	for {
		err := h.receiveEnvelopes(ctx, databaseURL)
		if ctx.Err() != nil {
			return
		}
		logger.Error("realtime listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) receiveEnvelopes(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}
	h.setListening(true)
	defer h.setListening(false)

	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var message envelope
		if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
			return fmt.Errorf("decode realtime envelope: %w", err)
		}
		h.dispatchEnvelope(message)
	}
}
