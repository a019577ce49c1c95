package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/realtime"
	"kinstay/internal/testutil"
)

func TestEventForMoreUsersThanOnePayloadHoldsArrivesOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := api.RealtimeEvent{Type: api.RealtimeEventTypePostCreated, GroupID: group.ID, TargetID: new(uuid.New())}
	userIDs := append(lo.Times(1000, func(int) uuid.UUID { return uuid.New() }), group.Member.ID)

	actual := group.Member.RecordEvents(func() {
		require.NoError(t, realtime.PublishToUsers(t.Context(), group.Server.DB, expected, userIDs))
	})

	assert.Equal(t, []api.RealtimeEvent{expected}, actual)
}

func TestEventForNoUsersReachesNobody(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	event := api.RealtimeEvent{Type: api.RealtimeEventTypePostCreated, GroupID: group.ID}

	actual := group.Member.RecordEvents(func() {
		require.NoError(t, realtime.PublishToUsers(t.Context(), group.Server.DB, event, nil))
	})

	assert.Empty(t, actual)
}
