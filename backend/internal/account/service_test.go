package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestDisplayNameIsStoredOnOneLine(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	user := instance.SignIn("maja@example.com")

	user.Patch("/me", testutil.JSON{"displayName": " Maja\n Berg "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Maja Berg", testutil.DecodeBody[api.User](user.Get("/me"), http.StatusOK).DisplayName)
}

func TestDisplayNameChangeIsPublishedToTheUsersGroups(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Admin.OpenSocket()

	group.Member.Patch("/me", testutil.JSON{"displayName": "Pelle"})

	assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeMemberUpdated, GroupID: group.ID}, socket.ReadEvent())
}
