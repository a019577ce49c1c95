package calendarfeed_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func downloadFeed(group *testutil.Group) *testutil.Response {
	response := requestFeed(group, getFeedURL(group, group.Member))
	response.RequireStatus(http.StatusOK)
	return response
}

// readContentLines returns the feed's lines, split at CRLF and unfolded.
func readContentLines(group *testutil.Group) []string {
	return strings.Split(strings.ReplaceAll(string(downloadFeed(group).Body), "\r\n ", ""), "\r\n")
}

func startWithNote(t *testing.T, note string) *testutil.Group {
	group := testutil.StartGroup(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.Note = &note
	group.PostBooking(group.Admin, input).RequireStatus(http.StatusCreated)
	return group
}

func TestFeedWithoutBookingsIsAValidCalendar(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	expected := []string{"BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Kinstay//Calendar feed//EN", "X-WR-CALNAME:Lindqvist family", "BEGIN:VTIMEZONE", "END:VCALENDAR"}
	require.Subset(t, readContentLines(group), expected)
	require.Equal(t, "text/calendar; charset=utf-8", downloadFeed(group).Header.Get("Content-Type"))
}

func TestEventIsAllDayThroughCheckOut(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	expected := []string{"SUMMARY:Maja Berg at Lake House", "DTSTART;VALUE=DATE:20270703", "DTEND;VALUE=DATE:20270708"}
	require.Subset(t, readContentLines(group), expected)
}

func TestNoteIsEscaped(t *testing.T) {
	t.Parallel()
	group := startWithNote(t, "Milk, eggs; key\nC:\\shed")

	require.Contains(t, readContentLines(group), `DESCRIPTION:Milk\, eggs\; key\nC:\\shed`)
}

func TestLongLinesAreFoldedBetweenCharacters(t *testing.T) {
	t.Parallel()
	group := startWithNote(t, "Milk, eggs; key\n"+strings.Repeat("ø", 80))

	for line := range strings.SplitSeq(string(downloadFeed(group).Body), "\r\n") {
		require.LessOrEqual(t, len(line), 75, line)
		require.True(t, utf8.ValidString(line), line)
		require.NotContains(t, line, "\n")
	}
}

func TestControlCharactersAreRemoved(t *testing.T) {
	t.Parallel()
	group := startWithNote(t, "Key\rEND:VEVENT\a\tshed")

	require.Contains(t, readContentLines(group), "DESCRIPTION:KeyEND:VEVENT\tshed")
}

func TestEditKeepsTheUIDAndRaisesTheSequence(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	require.Subset(t, readContentLines(group), []string{"UID:" + booking.ID.String(), "SEQUENCE:0"})

	group.Admin.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-08")).RequireStatus(http.StatusOK)

	require.Subset(t, readContentLines(group), []string{"UID:" + booking.ID.String(), "SEQUENCE:1", "DTSTART;VALUE=DATE:20270704"})
}

func TestFeedOmitsCancelledBookings(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	group.Admin.Delete(testutil.BuildBookingPath(booking)).RequireStatus(http.StatusOK)

	require.NotContains(t, readContentLines(group), "BEGIN:VEVENT")
}

func TestFeedOmitsTheMembersOtherGroups(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	group.Member.AcceptInvite(otherGroup.CreateShareLink()).RequireStatus(http.StatusOK)

	otherGroup.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	require.NotContains(t, readContentLines(group), "BEGIN:VEVENT")
}

func TestEventListStartsAYearAgo(t *testing.T) {
	t.Parallel()
	group := startWithNote(t, "Bringing the dog")
	group.CreateBooking(group.Admin, "2026-02-20", "2026-02-28")

	actual := testutil.DecodeItems[api.CalendarEvent](group.Member.Get(group.BuildPath("calendar-feed/events")))

	expected := api.CalendarEvent{
		Title:       "Maja Berg at Lake House",
		Description: "Bringing the dog",
		StartDate:   testutil.ParseDate("2027-07-03"),
		EndDate:     testutil.ParseDate("2027-07-08"),
	}
	require.Equal(t, []api.CalendarEvent{expected}, actual)
}
