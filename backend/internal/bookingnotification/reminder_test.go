package bookingnotification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

const (
	reminderTitle = "Your stay at Ski Cabin starts tomorrow"
	// newYorkDueTime is 09:00 on 14 March, the first day of daylight saving time.
	newYorkDueTime = "2027-03-14T13:00:00Z"
)

// startWithCheckIn returns a group whose member checks in on 15 March at a property in timezone.
func startWithCheckIn(t *testing.T, timezone string) (*testutil.Group, api.Booking) {
	group := testutil.StartGroup(t)
	group.Property = group.CreateProperty("Ski Cabin", timezone)
	return group, group.CreateBooking(group.Member, "2027-03-15", "2027-03-20")
}

func TestReminderIsDueAtNineInThePropertysTimezone(t *testing.T) {
	t.Parallel()
	minuteBeforeByTimezone := map[string]string{
		"America/New_York":   "2027-03-14T12:59:00Z",
		"Asia/Kathmandu":     "2027-03-14T03:14:00Z",
		"Pacific/Kiritimati": "2027-03-13T18:59:00Z",
		"Pacific/Pago_Pago":  "2027-03-14T19:59:00Z",
	}
	for timezone, minuteBefore := range minuteBeforeByTimezone {
		t.Run(timezone, func(t *testing.T) {
			t.Parallel()
			group, _ := startWithCheckIn(t, timezone)

			group.Server.RunJobsAt(minuteBefore)
			require.Empty(t, group.Member.ListPushTitles())

			group.Server.RunJobsAfter(time.Minute)
			require.Equal(t, []string{reminderTitle}, group.Member.ListPushTitles())
		})
	}
}

func TestTwoInstancesSendOneReminderPerChannel(t *testing.T) {
	t.Parallel()
	group, _ := startWithCheckIn(t, "America/New_York")
	group.Server.SetTime(newYorkDueTime)

	group.Server.RunJobsOnTwoInstances()

	require.Equal(t, []string{reminderTitle}, group.Member.ListPushTitles())
	require.Equal(t, []string{reminderTitle}, group.Member.ListNotificationSubjects())
}

func TestOnlyTheOwnerIsReminded(t *testing.T) {
	t.Parallel()
	group, _ := startWithCheckIn(t, "America/New_York")

	group.Server.RunJobsAt(newYorkDueTime)

	require.NotContains(t, group.Admin.ListPushTitles(), reminderTitle)
}

func TestCancelledBookingHasNoReminder(t *testing.T) {
	t.Parallel()
	group, booking := startWithCheckIn(t, "America/New_York")
	cancelBooking(group.Member, booking)

	group.Server.RunJobsAt(newYorkDueTime)

	require.Empty(t, group.Member.ListPushTitles())
}

func TestMissedReminderIsSentWhenTheServerReturns(t *testing.T) {
	t.Parallel()
	group, _ := startWithCheckIn(t, "America/New_York")

	group.Server.RunJobsAt("2027-03-14T23:59:00-04:00")

	require.Equal(t, []string{reminderTitle}, group.Member.ListPushTitles())
}

func TestMissedReminderIsDroppedOnceTheBookingHasBegun(t *testing.T) {
	t.Parallel()
	group, _ := startWithCheckIn(t, "America/New_York")

	group.Server.RunJobsAt("2027-03-15T00:00:00-04:00")

	require.Empty(t, group.Member.ListPushTitles())
}

func TestReminderIsNotRetriedOnceTheBookingHasBegun(t *testing.T) {
	t.Parallel()
	group, _ := startWithCheckIn(t, "America/New_York")
	group.Server.SetTime(newYorkDueTime)
	group.Server.RunJobsWithoutSMTP()

	group.Server.RunJobsAt("2027-03-15T00:00:00-04:00")

	require.Empty(t, group.Member.ListNotificationSubjects())
}

func TestReminderIsNotRetriedAfterTheCheckInMoves(t *testing.T) {
	t.Parallel()
	group, booking := startWithCheckIn(t, "America/New_York")
	group.Server.SetTime(newYorkDueTime)
	group.Server.RunJobsWithoutSMTP()
	group.Member.PutBooking(booking, group.NewBookingInput("2027-03-17", "2027-03-20")).RequireStatus(http.StatusOK)

	group.Server.RunJobsAfter(time.Hour)

	require.Empty(t, group.Member.ListNotificationSubjects())
}

func TestLaterCheckInGetsANewReminder(t *testing.T) {
	t.Parallel()
	group, booking := startWithCheckIn(t, "America/New_York")
	group.Server.RunJobsAt(newYorkDueTime)
	group.Member.PutBooking(booking, group.NewBookingInput("2027-03-17", "2027-03-20")).RequireStatus(http.StatusOK)

	group.Server.RunJobsAt("2027-03-16T13:00:00Z")

	require.Equal(t, []string{reminderTitle, reminderTitle}, group.Member.ListPushTitles())
}

func TestEditThatKeepsTheCheckInDoesNotRepeatTheReminder(t *testing.T) {
	t.Parallel()
	group, booking := startWithCheckIn(t, "America/New_York")
	group.Server.RunJobsAt(newYorkDueTime)
	group.Member.PutBooking(booking, group.NewBookingInput("2027-03-15", "2027-03-22")).RequireStatus(http.StatusOK)

	group.Server.RunJobsAfter(time.Minute)

	require.Equal(t, []string{reminderTitle}, group.Member.ListPushTitles())
}
