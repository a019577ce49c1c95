package testutil

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kinstay/dev/fakes"
	"kinstay/internal/api"
	"kinstay/internal/mail"
)

// ListPushTitles returns the titles of the pushes sent to the user, oldest first.
func (c *Client) ListPushTitles() []string {
	return lo.Map(c.server.PushSender.ListMessages(c.ID), func(push fakes.PushMessage, _ int) string { return push.Title })
}

// GetLastPush returns the newest push sent to the user.
func (c *Client) GetLastPush() fakes.PushMessage {
	c.server.t.Helper()
	push, ok := lo.Last(c.server.PushSender.ListMessages(c.ID))
	require.True(c.server.t, ok, "no push was sent to %s", c.DisplayName)
	return push
}

// ListNotificationSubjects returns the subjects of the user's notification emails, oldest first.
func (c *Client) ListNotificationSubjects() []string {
	return lo.FilterMap(c.server.Mailer.ListMessages(c.Email), func(message mail.Message, _ int) (string, bool) {
		return message.Subject, strings.Contains(message.Text, "/notifications")
	})
}

// SetNotificationChannels stores the user's preference for event.
func (c *Client) SetNotificationChannels(event api.NotificationEvent, channels api.NotificationChannels) {
	c.server.t.Helper()
	c.Put("/me/notification-preferences/"+string(event), channels).RequireStatus(http.StatusNoContent)
}

// SetPropertyFollowed makes the user follow or unfollow property.
func (c *Client) SetPropertyFollowed(property api.Property, followed bool) {
	c.server.t.Helper()
	c.Put("/properties/"+property.ID.String()+"/followed", JSON{"followed": followed}).RequireStatus(http.StatusNoContent)
}

// RunJobsAt moves the clock to instant, given in RFC 3339, and runs every job.
func (s *Server) RunJobsAt(instant string) {
	s.t.Helper()
	s.SetTime(instant)
	s.RunJobs()
}

// RunJobsAfter advances the clock by delay and runs every job.
func (s *Server) RunJobsAfter(delay time.Duration) {
	s.t.Helper()
	s.Clock.Advance(delay)
	s.RunJobs()
}

// RunJobsWithoutSMTP runs every job while the mailer fails, which leaves the due emails queued.
func (s *Server) RunJobsWithoutSMTP() {
	s.t.Helper()
	s.Mailer.SetSendError(errors.New("connection refused"))
	defer s.Mailer.SetSendError(nil)
	s.RunJobs()
}

// RunJobsOnTwoInstances starts a second instance and runs every job on both at once.
func (s *Server) RunJobsOnTwoInstances() {
	s.t.Helper()
	var runs sync.WaitGroup
	for _, instance := range []*Server{s, s.StartSecondInstance()} {
		runs.Go(instance.RunJobs)
	}
	runs.Wait()
}
