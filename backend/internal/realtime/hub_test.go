package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
)

func subscribeToGroup(t *testing.T, hub *Hub, groupID uuid.UUID) *subscription {
	t.Helper()
	sub, ok := hub.subscribe(uuid.New(), uuid.New())
	require.True(t, ok)
	hub.setGroups(sub, []uuid.UUID{groupID})
	return sub
}

func TestSlowSubscriptionIsClosedWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	hub, event := NewHub(), api.RealtimeEvent{GroupID: uuid.New()}
	hub.setListening(true)
	slow, fast := subscribeToGroup(t, hub, event.GroupID), subscribeToGroup(t, hub, event.GroupID)

	for range eventBufferSize + 1 {
		hub.dispatchEnvelope(envelope{Event: &event})
		require.Equal(t, event, <-fast.events)
	}

	require.NotContains(t, hub.subscriptions, slow)
	assert.Len(t, lo.ChannelToSlice(slow.events), eventBufferSize)
}

func TestHubRefusesSubscriptionsWhileNotListening(t *testing.T) {
	t.Parallel()

	_, ok := NewHub().subscribe(uuid.New(), uuid.New())

	assert.False(t, ok)
}
