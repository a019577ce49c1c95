package notification_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/notification"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

// fakeRelay is the server at PUSH_WEBHOOK_URL. It answers with each of statuses once, then with 204.
type fakeRelay struct {
	mutex    sync.Mutex
	statuses []int
	bodies   []string
}

func (r *fakeRelay) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	status := lo.NthOr(r.statuses, len(r.bodies), http.StatusNoContent)
	r.bodies = append(r.bodies, string(lo.Must(io.ReadAll(request.Body))))
	response.Header().Set("Location", "/moved")
	response.WriteHeader(status)
}

func (r *fakeRelay) listBodies() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.bodies)
}

func startGroupWithRelay(t *testing.T, statuses ...int) (*testutil.Group, *fakeRelay) {
	relay := &fakeRelay{statuses: statuses}
	relayServer := httptest.NewServer(relay)
	t.Cleanup(relayServer.Close)
	return testutil.StartGroup(t, func(_ *config.Config, deps *server.Dependencies) {
		deps.PushSender = lo.Must(notification.NewWebhookSender(relayServer.URL, deps.DB, deps.Clock))
	}), relay
}

func registerDevice(client *testutil.Client, token string) {
	client.Post("/devices", api.Device{Token: token, Platform: api.DevicePlatformIos}).RequireStatus(http.StatusNoContent)
}

func TestWebhookReceivesDevicesTitleBodyAndData(t *testing.T) {
	t.Parallel()
	group, relay := startGroupWithRelay(t)
	registerDevice(group.Member, "phone")
	booking := enqueueNotification(group)

	group.Server.RunJobs()

	expected := fmt.Sprintf(`{
		"devices": [{"token": "phone", "platform": "ios"}],
		"title": "Maja Berg booked Lake House",
		"body": "Jul 3 – 7, 2027 · 4 nights",
		"data": {"path": "/bookings/%s?groupId=%s"}
	}`, booking.ID, group.ID)
	require.Len(t, relay.listBodies(), 1)
	require.JSONEq(t, expected, relay.listBodies()[0])
}

func TestWebhookIsRetriedUnlessItAnswers2xx(t *testing.T) {
	t.Parallel()
	for _, status := range []int{http.StatusFound, http.StatusServiceUnavailable} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			t.Parallel()
			group, relay := startGroupWithRelay(t, status)
			registerDevice(group.Member, "phone")
			enqueueNotification(group)

			for range 3 {
				group.Server.RunJobsAfter(time.Hour)
			}

			bodies := relay.listBodies()
			require.Len(t, bodies, 2)
			require.Equal(t, bodies[0], bodies[1])
		})
	}
}

func TestWebhookErrorOmitsTheURL(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	user := instance.CreateUser("Maja Berg")
	registerDevice(user, "phone")
	relayServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	defer relayServer.Close()
	sender := lo.Must(notification.NewWebhookSender(relayServer.URL+"/?key=relay-secret", instance.DB, instance.Clock))

	err := sender.Send(t.Context(), user.ID, "Title", "Body", notification.PushData{})

	require.ErrorContains(t, err, "PUSH_WEBHOOK_URL")
	require.NotContains(t, err.Error(), "relay-secret")
}

func TestUnsetWebhookURLGivesNoSender(t *testing.T) {
	t.Parallel()
	sender, err := notification.NewWebhookSender("", nil, nil)

	require.NoError(t, err)
	require.Nil(t, sender)
}

func TestWebhookURLWithoutASchemeIsRefused(t *testing.T) {
	t.Parallel()
	_, err := notification.NewWebhookSender("push.example.com", nil, nil)

	require.ErrorContains(t, err, "PUSH_WEBHOOK_URL")
}
