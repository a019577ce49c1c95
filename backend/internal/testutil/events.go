package testutil

import (
	"net/http"

	"github.com/samber/lo"

	"kinstay/internal/api"
)

// RecordEvents returns every event that a socket of the user receives because of action.
func (c *Client) RecordEvents(action func()) []api.RealtimeEvent {
	c.server.t.Helper()
	session := c.server.SignIn(c.Email)
	socket := session.OpenSocket()
	action()
	session.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	return socket.ReadUntilClosed()
}

// RecordEventTypes returns the types of RecordEvents.
func (c *Client) RecordEventTypes(action func()) []string {
	c.server.t.Helper()
	return lo.Map(c.RecordEvents(action), func(event api.RealtimeEvent, _ int) string { return string(event.Type) })
}
