package bookingrule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// The member's window, in Toronto. The clock starts on March 1, inside the admin's window.
const (
	duringMemberWindow = "2027-03-10T12:00:00-05:00"
	afterMemberWindow  = "2027-03-20T12:00:00-04:00"
)

// startGroupWithTurns gives the admin February 22 to March 8 and the member March 8 to 13.
func startGroupWithTurns(t *testing.T) *testutil.Group {
	t.Helper()
	group := testutil.StartGroup(t)
	group.CreateRule(buildTurnsInput(group))
	return group
}

func buildTurnsInput(group *testutil.Group) api.BookingRuleInput {
	return testutil.NewRuleInput(
		testutil.NewPickingGroupInput(group.Admin, "2027-02-22T09:00", "2027-03-08T09:00"),
		testutil.NewPickingGroupInput(group.Member, "2027-03-08T09:00", "2027-03-13T21:00"),
	)
}

// bookDuringMemberWindow books July 3 to 10 for the member, and then closes their window.
func bookDuringMemberWindow(group *testutil.Group) api.Booking {
	group.Server.SetTime(duringMemberWindow)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")
	group.Server.SetTime(afterMemberWindow)
	return booking
}

func requireWindowRefusal(response *testutil.Response) api.Error {
	return response.RequireError(http.StatusUnprocessableEntity, "window_not_open")
}

func TestBookingBeforeTheWindowIsToldWhenItOpens(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)

	actual := requireWindowRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-07-03", "2027-07-07")))

	assert.Equal(t, "Your turn opens on Mar 8, 2027 at 9:00 AM.", actual.Message)
}

func TestWindowAndOpenAllAtBoundaries(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		now            string
		expectedStatus int
	}{
		"just before the window": {"2027-03-08T08:59:59-05:00", http.StatusUnprocessableEntity},
		"at the window's start":  {"2027-03-08T09:00:00-05:00", http.StatusCreated},
		"just before its end":    {"2027-03-13T20:59:59-05:00", http.StatusCreated},
		"at its end":             {"2027-03-13T21:00:00-05:00", http.StatusUnprocessableEntity},
		"just before openAllAt":  {"2027-04-01T08:59:59-04:00", http.StatusUnprocessableEntity},
		"at openAllAt":           {"2027-04-01T09:00:00-04:00", http.StatusCreated},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := startGroupWithTurns(t)
			group.Server.SetTime(testCase.now)

			response := group.PostBooking(group.Member, group.NewBookingInput("2027-07-03", "2027-07-07"))

			response.RequireStatus(testCase.expectedStatus)
		})
	}
}

func TestSeasonIncludesItsFirstAndLastNight(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	cases := map[string]struct {
		checkIn, checkOut string
		expectsViolation  bool
	}{
		"check-out on the first day": {"2027-05-29", "2027-06-01", false},
		"the first night":            {"2027-05-29", "2027-06-02", true},
		"the last night":             {"2027-08-31", "2027-09-03", true},
		"check-in on the day after":  {"2027-09-01", "2027-09-03", false},
		"around the whole season":    {"2027-05-29", "2027-09-03", true},
	}
	for name, testCase := range cases {
		actual := group.QuoteBooking(group.Member, group.NewBookingInput(testCase.checkIn, testCase.checkOut))

		assert.Equal(t, testCase.expectsViolation, actual.Violation != nil, name)
	}
}

func TestMemberWithNoWindowLeftIsToldWhenEveryoneCanBook(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	group.Server.SetTime(afterMemberWindow)

	actual := requireWindowRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-07-03", "2027-07-07")))

	assert.Equal(t, "Your turn opens on Apr 1, 2027 at 9:00 AM, when booking opens to everyone.", actual.Message)
}

func TestMemberInNoPickingGroupIsToldWhenEveryoneCanBook(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	newMember := group.AddMember("Elin Lindqvist")

	actual := requireWindowRefusal(group.PostBooking(newMember, group.NewBookingInput("2027-07-03", "2027-07-07")))

	assert.Equal(t, "Your turn opens on Apr 1, 2027 at 9:00 AM, when booking opens to everyone.", actual.Message)
}

func TestSecondPickingGroupGivesASecondRound(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := buildTurnsInput(group)
	input.PickingGroups = append(input.PickingGroups, testutil.NewPickingGroupInput(group.Member, "2027-03-22T09:00", "2027-03-29T09:00"))
	group.CreateRule(input)
	booking := group.NewBookingInput("2027-07-03", "2027-07-07")

	group.Server.SetTime(afterMemberWindow)
	assert.Equal(t, "Your turn opens on Mar 22, 2027 at 9:00 AM.", requireWindowRefusal(group.PostBooking(group.Member, booking)).Message)

	group.Server.SetTime("2027-03-22T09:00:00-04:00")
	group.PostBooking(group.Member, booking).RequireStatus(http.StatusCreated)
}

func TestOpenAllAtWithoutPickingGroupsHoldsEveryoneBack(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := testutil.NewRuleInput()
	input.OpenAllAt = new("2027-04-01T09:00")
	group.CreateRule(input)

	requireWindowRefusal(group.PostBooking(group.Admin, group.NewBookingInput("2027-07-03", "2027-07-07")))
}

func TestWindowsBindAdmins(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	group.Server.SetTime(duringMemberWindow)

	requireWindowRefusal(group.PostBooking(group.Admin, group.NewBookingInput("2027-07-03", "2027-07-07")))
}

func TestBookingForAnotherMemberUsesThatMembersWindow(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.UserID = &group.Member.ID

	actual := requireWindowRefusal(group.PostBooking(group.Admin, input))

	assert.Equal(t, "Their turn opens on Mar 8, 2027 at 9:00 AM.", actual.Message)
}

func TestRuleDoesNotApplyToAnotherProperty(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.PropertyID = group.CreateProperty("Ski Cabin", "Europe/Oslo").ID

	group.PostBooking(group.Member, input).RequireStatus(http.StatusCreated)
}

func TestMovingABookingFromAnotherPropertyNeedsAnOpenWindow(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.PropertyID = group.CreateProperty("Ski Cabin", "Europe/Oslo").ID
	booking := testutil.DecodeBody[api.Booking](group.PostBooking(group.Member, input), http.StatusCreated)

	requireWindowRefusal(group.Member.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-07")))
}

func TestNoteIsEditableAfterTheWindowClosed(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	booking := bookDuringMemberWindow(group)
	input := group.NewBookingInput("2027-07-03", "2027-07-10")
	input.Note = new("Bringing the kayaks")

	group.Member.PutBooking(booking, input).RequireStatus(http.StatusOK)
}

func TestBookingCanBeShortenedAfterTheWindowClosed(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	booking := bookDuringMemberWindow(group)

	group.Member.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-08")).RequireStatus(http.StatusOK)
}

func TestBookingCanBeCancelledAfterTheWindowClosed(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	booking := bookDuringMemberWindow(group)

	group.Member.Delete(testutil.BuildBookingPath(booking)).RequireStatus(http.StatusOK)
}

func TestBookingCannotBeMovedAfterTheWindowClosed(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	booking := bookDuringMemberWindow(group)

	requireWindowRefusal(group.Member.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-11")))
}

func TestNightsOutsideTheSeasonCanBeAddedAfterTheWindowClosed(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	booking := group.CreateBooking(group.Admin, "2027-08-28", "2027-09-01")
	group.Server.SetTime(afterMemberWindow)

	group.Admin.PutBooking(booking, group.NewBookingInput("2027-08-28", "2027-09-05")).RequireStatus(http.StatusOK)
}

func TestQuoteReportsTheRefusalOfTheSave(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	expected := requireWindowRefusal(group.PostBooking(group.Member, input))

	assert.Equal(t, &expected, group.QuoteBooking(group.Member, input).Violation)
}
