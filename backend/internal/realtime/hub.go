package realtime

import (
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"kinstay/internal/api"
)

// eventBufferSize is how many undelivered events a socket may have before it is closed.
const eventBufferSize = 256

// ErrNotListening means that the hub has no LISTEN connection.
var ErrNotListening = errors.New("realtime listener is not connected")

// subscription is the hub's side of one socket. The hub closes events to end it.
type subscription struct {
	userID    uuid.UUID
	sessionID uuid.UUID
	groupIDs  []uuid.UUID
	events    chan api.RealtimeEvent
}

func (s *subscription) isRecipient(message envelope) bool {
	return slices.Contains(s.groupIDs, message.Event.GroupID) && (message.UserIDs == nil || slices.Contains(message.UserIDs, s.userID))
}

// Hub fans events out to this instance's sockets.
type Hub struct {
	mutex         sync.Mutex
	isListening   bool
	subscriptions map[*subscription]struct{}
}

// NewHub returns a Hub that accepts subscriptions once Listen has connected.
func NewHub() *Hub {
	return &Hub{subscriptions: map[*subscription]struct{}{}}
}

// IsListening reports whether the hub is receiving events from PostgreSQL.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

// setListening closes every subscription when listening stops, because events are then lost and
// clients refetch only on reconnecting.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if !isListening {
		for sub := range h.subscriptions {
			h.closeLocked(sub)
		}
	}
}

// subscribe returns false while the hub is not listening.
func (h *Hub) subscribe(userID, sessionID uuid.UUID) (*subscription, bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, false
	}
	sub := &subscription{userID: userID, sessionID: sessionID, events: make(chan api.RealtimeEvent, eventBufferSize)}
	h.subscriptions[sub] = struct{}{}
	return sub, true
}

func (h *Hub) setGroups(sub *subscription, groupIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sub.groupIDs = groupIDs
}

func (h *Hub) unsubscribe(sub *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions, sub)
}

func (h *Hub) dispatchEnvelope(message envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for sub := range h.subscriptions {
		switch {
		case sub.userID == message.DisconnectUserID, sub.sessionID == message.DisconnectSessionID:
			h.closeLocked(sub)
		case message.Event != nil && sub.isRecipient(message):
			h.sendLocked(sub, *message.Event)
		}
	}
}

// sendLocked closes a subscription whose buffer is full, so that a slow socket delays no other.
func (h *Hub) sendLocked(sub *subscription, event api.RealtimeEvent) {
	select {
	case sub.events <- event:
	default:
		h.closeLocked(sub)
	}
}

func (h *Hub) closeLocked(sub *subscription) {
	delete(h.subscriptions, sub)
	close(sub.events)
}
