package notification_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/mail"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

// rejectingMailer calls onReject and then fails for each notification to Group.Member.
type rejectingMailer struct {
	mail.Mailer
	onReject func()
}

func (m rejectingMailer) Send(ctx context.Context, message mail.Message) error {
	if message.To != "per.lindqvist@example.com" || message.Subject != bookedTitle {
		return m.Mailer.Send(ctx, message)
	}
	m.onReject()
	return errors.New("550 mailbox unavailable")
}

func rejectMemberEmail(onReject func()) testutil.Option {
	return func(_ *config.Config, deps *server.Dependencies) {
		deps.Mailer = rejectingMailer{Mailer: deps.Mailer, onReject: onReject}
	}
}

func TestEmailArrivesOnceAfterATenMinuteSMTPOutage(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Server.Mailer.SetSendError(errors.New("connection refused"))
	enqueueNotification(group)
	for range 10 {
		group.Server.RunJobsAfter(time.Minute)
	}

	group.Server.Mailer.SetSendError(nil)
	for range 10 {
		group.Server.RunJobsAfter(time.Minute)
	}

	require.Equal(t, []string{bookedTitle}, group.Member.ListNotificationSubjects())
	require.Equal(t, []string{bookedTitle}, group.Member.ListPushTitles())
}

func TestSlowAddressDoesNotDelayOtherRecipients(t *testing.T) {
	t.Parallel()
	var elin *testutil.Client
	group := testutil.StartGroup(t, rejectMemberEmail(func() {
		assert.Eventually(t, func() bool { return len(elin.ListNotificationSubjects()) > 0 }, testutil.WaitTimeout, time.Millisecond)
	}))
	elin = group.AddMember("Elin Lindqvist")
	enqueueNotification(group)

	group.Server.RunJobs()

	require.Equal(t, []string{bookedTitle}, elin.ListNotificationSubjects())
}

func TestRetryIsNotSentToOtherRecipients(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t, rejectMemberEmail(func() {}))
	elin := group.AddMember("Elin Lindqvist")
	enqueueNotification(group)
	group.Server.RunJobs()

	group.Server.RunJobsAfter(time.Hour)

	require.Equal(t, []string{bookedTitle}, elin.ListNotificationSubjects())
}

func TestRetryDelayDoubles(t *testing.T) {
	t.Parallel()
	var group *testutil.Group
	var actualSeconds []float64
	group = testutil.StartGroup(t, rejectMemberEmail(func() {
		actualSeconds = append(actualSeconds, group.Server.Clock.Since(testutil.StartTime).Seconds())
	}))
	enqueueNotification(group)
	group.Server.RunJobs()

	for range 8 {
		group.Server.RunJobsAfter(30 * time.Second)
	}

	require.Equal(t, []float64{0, 30, 90, 210}, actualSeconds)
}

func TestDeliveryIsAbandonedAfterAboutTwoDays(t *testing.T) {
	t.Parallel()
	var attemptCount atomic.Int32
	group := testutil.StartGroup(t, rejectMemberEmail(func() { attemptCount.Add(1) }))
	enqueueNotification(group)

	for range 60 {
		group.Server.RunJobsAfter(time.Hour)
	}

	require.EqualValues(t, 54, attemptCount.Load())
}

func TestRetrySkipsARemovedMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)
	group.Server.RunJobsWithoutSMTP()
	group.RemoveMember(group.Member)

	group.Server.RunJobsAfter(time.Hour)

	require.Empty(t, group.Member.ListNotificationSubjects())
}

func TestRetrySkipsAChannelDisabledMeanwhile(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	enqueueNotification(group)
	group.Server.RunJobsWithoutSMTP()
	group.Member.SetNotificationChannels(api.NotificationEventNewBooking, api.NotificationChannels{Push: true})

	group.Server.RunJobsAfter(time.Hour)

	require.Empty(t, group.Member.ListNotificationSubjects())
}
