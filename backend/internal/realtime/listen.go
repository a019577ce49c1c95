package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const reconnectDelay = time.Second

// ListenTimeouts decide how soon Listen detects a database that has stopped answering without
// closing the connection.
type ListenTimeouts struct {
	// Idle is how long the connection may be silent before it is pinged.
	Idle time.Duration
	// Response bounds connecting and each ping.
	Response time.Duration
}

// DefaultListenTimeouts detect an unresponsive database within 20 seconds.
var DefaultListenTimeouts = ListenTimeouts{Idle: 10 * time.Second, Response: 10 * time.Second}

// Listen feeds the hub from its own connection to databaseURL, reconnecting until ctx ends.
func (h *Hub) Listen(ctx context.Context, databaseURL string, timeouts ListenTimeouts, logger *slog.Logger) {
	for {
		err := h.receiveEnvelopes(ctx, databaseURL, timeouts)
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

func (h *Hub) receiveEnvelopes(ctx context.Context, databaseURL string, timeouts ListenTimeouts) error {
	connectCtx, cancel := context.WithTimeout(ctx, timeouts.Response)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(connectCtx, "LISTEN "+channelName); err != nil {
		return err
	}
	h.setListening(true)
	defer h.setListening(false)

	for err == nil {
		err = runWithTimeout(ctx, timeouts.Idle, func(ctx context.Context) error { return h.receiveEnvelope(ctx, connection) })
		if pgconn.Timeout(err) {
			err = runWithTimeout(ctx, timeouts.Response, connection.Ping)
		}
	}
	return err
}

func (h *Hub) receiveEnvelope(ctx context.Context, connection *pgx.Conn) error {
	notification, err := connection.WaitForNotification(ctx)
	if err != nil {
		return err
	}
	var message envelope
	if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
		return fmt.Errorf("decode realtime envelope: %w", err)
	}
	h.dispatchEnvelope(message)
	return nil
}

func runWithTimeout(ctx context.Context, timeout time.Duration, work func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	return work(ctx)
}
