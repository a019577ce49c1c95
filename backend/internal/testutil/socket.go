package testutil

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
)

// Socket is a client's open WebSocket.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects to /ws. The socket receives the events committed after this call.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	// Events from the test's set-up may still be in transit. They arrive in commit order, so all have
	// passed once a later sign-out has closed its own socket.
	probe := c.server.SignIn(uuid.NewString() + "@example.com")
	probeSocket := probe.dialSocket()
	probe.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	probeSocket.ReadUntilClosed()

	return c.dialSocket()
}

func (c *Client) dialSocket() *Socket {
	t := c.server.t
	t.Helper()
	socketURL := strings.Replace(c.server.URL, "http", "ws", 1) + "/ws?token=" + c.Token
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	return &Socket{t: t, connection: connection}
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() api.RealtimeEvent {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var event api.RealtimeEvent
	require.NoError(s.t, s.connection.ReadJSON(&event))
	return event
}

// ReadUntilClosed waits for the server to close the socket and returns the events sent before that.
func (s *Socket) ReadUntilClosed() []api.RealtimeEvent {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var events []api.RealtimeEvent
	for {
		var event api.RealtimeEvent
		if err := s.connection.ReadJSON(&event); err != nil {
			require.ErrorAs(s.t, err, new(*websocket.CloseError))
			return events
		}
		events = append(events, event)
	}
}
