package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/caller"
)

// Network deadlines use the system clock, because the operating system enforces them.
const (
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
)

const maxInboundMessageBytes = 512

// The token in the URL authenticates the socket, not a cookie, so any origin may connect.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// Authenticator checks a session token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (caller.Identity, error)
}

// GroupLister finds the groups whose events a user receives.
type GroupLister interface {
	ListGroupIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error)
}

// Handler serves the WebSocket route.
type Handler struct {
	hub      *Hub
	sessions Authenticator
	groups   GroupLister
}

// NewHandler returns a Handler that subscribes sockets to hub.
func NewHandler(hub *Hub, sessions Authenticator, groups GroupLister) *Handler {
	return &Handler{hub: hub, sessions: sessions, groups: groups}
}

// OpenEventStream upgrades the request and writes events until either side closes the socket.
func (h *Handler) OpenEventStream(c *gin.Context) error {
	ctx := c.Request.Context()
	sub, ok := h.hub.subscribe(caller.GetUserID(ctx), caller.GetSessionID(ctx))
	if !ok {
		return apperror.Unavailable("Live updates are unavailable right now.", ErrNotListening)
	}
	defer h.hub.unsubscribe(sub)
	// The session and groups are read after subscribing, so that a concurrent sign-out or membership
	// change is either seen here or closes the subscription.
	if _, err := h.sessions.Authenticate(ctx, c.Query("token")); err != nil {
		return err
	}
	groupIDs, err := h.groups.ListGroupIDs(ctx, sub.userID)
	if err != nil {
		return err
	}
	h.hub.setGroups(sub, groupIDs)

	if !websocket.IsWebSocketUpgrade(c.Request) {
		return apperror.InvalidField("", "This address needs a WebSocket connection.")
	}
	// Upgrade answers a failed handshake itself.
	if socket, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		defer socket.Close()
		writeEvents(socket, sub.events)
	}
	return nil
}

// writeEvents returns when events is closed, the peer disconnects or a write fails.
func writeEvents(socket *websocket.Conn, events <-chan api.RealtimeEvent) {
	readErr := make(chan error, 1)
	go func() { readErr <- discardMessages(socket) }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	var err error
	for err == nil {
		select {
		case event, isOpen := <-events:
			if !isOpen {
				return
			}
			err = errors.Join(socket.SetWriteDeadline(time.Now().Add(writeTimeout)), socket.WriteJSON(event))
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case err = <-readErr:
		}
	}
}

// discardMessages reads until the peer closes or stops answering pings. Control frames are only
// processed during a read.
func discardMessages(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxInboundMessageBytes)
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	return err
}
