package turnnotification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/bookingrule"
	"kinstay/internal/testutil"
)

const (
	turnTitle   = "It’s your turn to book Lake House"
	windowStart = "2027-03-02T09:00:00-05:00"
	windowEnd   = "2027-03-09T09:00:00-05:00"
)

// startWithTurn returns a group whose member has a window from windowStart to windowEnd.
func startWithTurn(t *testing.T) (*testutil.Group, api.BookingRule) {
	group := testutil.StartGroup(t)
	input := testutil.NewRuleInput(testutil.NewPickingGroupInput(group.Member, "2027-03-02T09:00", "2027-03-09T09:00"))
	input.MaxNightsPerPerson = new(7)
	return group, group.CreateRule(input)
}

func postponeWindow(group *testutil.Group, rule api.BookingRule, newStart string) {
	input := testutil.ToRuleInput(rule)
	input.PickingGroups[0].WindowStart = newStart
	group.UpdateRule(rule, input)
}

func TestNothingIsSentBeforeTheWindowOpens(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)

	group.Server.RunJobsAt("2027-03-02T08:59:59-05:00")

	require.Empty(t, group.Member.ListPushTitles())
}

func TestTwoInstancesNotifyOnlyThePickingGroupOnce(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)
	group.Server.SetTime(windowStart)

	group.Server.RunJobsOnTwoInstances()
	group.Server.RunJobsAfter(time.Minute)

	require.Equal(t, []string{turnTitle}, group.Member.ListPushTitles())
	require.Equal(t, []string{turnTitle}, group.Member.ListNotificationSubjects())
	require.Empty(t, group.Admin.ListPushTitles())
}

func TestNotifiedAtIsSet(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)

	group.Server.RunJobsAt(windowStart)

	stored, err := gorm.G[bookingrule.PickingGroup](group.Server.DB).Take(t.Context())
	require.NoError(t, err)
	require.WithinDuration(t, group.Server.Clock.Now(), *stored.NotifiedAt, 0)
}

func TestTurnOpenIsPublished(t *testing.T) {
	t.Parallel()
	group, rule := startWithTurn(t)
	socket := group.Member.OpenSocket()

	group.Server.RunJobsAt(windowStart)

	require.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeTurnOpen, GroupID: group.ID, RuleID: &rule.ID}, socket.ReadEvent())
}

func TestEmailHasTheLocalDeadlineTheCapAndALink(t *testing.T) {
	t.Parallel()
	group, rule := startWithTurn(t)

	group.Server.RunJobsAt(windowStart)

	actual := group.Server.GetLastEmail(group.Member.Email).Text
	require.Contains(t, actual, "Pick your dates for Summer. Your turn ends on Mar 9, 2027 at 9:00 AM, Lake House time.")
	require.Contains(t, actual, "Each person can book up to 7 nights.")
	require.Contains(t, actual, "/seasons/"+rule.ID.String()+"?groupId="+group.ID.String())
}

func TestMissedTurnIsSentWhileTheWindowIsOpen(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)

	group.Server.RunJobsAt("2027-03-09T08:59:00-05:00")

	require.Equal(t, []string{turnTitle}, group.Member.ListPushTitles())
}

func TestMissedTurnIsDroppedOnceTheWindowHasClosed(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)

	group.Server.RunJobsAt(windowEnd)

	require.Empty(t, group.Member.ListPushTitles())
}

func TestTurnIsNotRetriedOnceTheWindowHasClosed(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)
	group.Server.SetTime(windowStart)
	group.Server.RunJobsWithoutSMTP()

	group.Server.RunJobsAt(windowEnd)

	require.Empty(t, group.Member.ListNotificationSubjects())
}

func TestPostponedWindowIsAnnouncedAgain(t *testing.T) {
	t.Parallel()
	group, rule := startWithTurn(t)
	group.Server.RunJobsAt(windowStart)
	postponeWindow(group, rule, "2027-03-05T09:00")

	group.Server.RunJobsAt("2027-03-05T09:00:00-05:00")

	require.Equal(t, []string{turnTitle, turnTitle}, group.Member.ListPushTitles())
}

func TestPostponingVoidsAnUndeliveredAnnouncement(t *testing.T) {
	t.Parallel()
	group, rule := startWithTurn(t)
	group.Server.SetTime(windowStart)
	group.Server.RunJobsWithoutSMTP()
	postponeWindow(group, rule, "2027-03-05T09:00")

	group.Server.RunJobsAt("2027-03-05T09:00:00-05:00")

	require.Equal(t, []string{turnTitle}, group.Member.ListNotificationSubjects())
}

func TestSavingTheRuleAgainDoesNotRepeatTheAnnouncement(t *testing.T) {
	t.Parallel()
	group, rule := startWithTurn(t)
	group.Server.RunJobsAt(windowStart)
	group.UpdateRule(rule, testutil.ToRuleInput(rule))

	group.Server.RunJobsAfter(time.Minute)

	require.Equal(t, []string{turnTitle}, group.Member.ListPushTitles())
}

func TestArchivedPropertyAnnouncesNoTurn(t *testing.T) {
	t.Parallel()
	group, _ := startWithTurn(t)
	group.PutArchived(group.Admin, true).RequireStatus(http.StatusNoContent)

	group.Server.RunJobsAt(windowStart)

	require.Empty(t, group.Member.ListPushTitles())
}
