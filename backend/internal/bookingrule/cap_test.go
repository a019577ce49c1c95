package bookingrule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func buildCapInput(maxNightCount int) api.BookingRuleInput {
	input := testutil.NewRuleInput()
	input.MaxNightsPerPerson = &maxNightCount
	return input
}

// startGroupWithCap has a summer with a cap of 7 nights and no picking groups.
func startGroupWithCap(t *testing.T) *testutil.Group {
	t.Helper()
	group := testutil.StartGroup(t)
	group.CreateRule(buildCapInput(7))
	return group
}

func requireCapRefusal(response *testutil.Response) api.Error {
	return response.RequireError(http.StatusUnprocessableEntity, "cap_exceeded")
}

func TestCapMessageGivesTheCapAndTheNightsHeldAndLeft(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	group.CreateBooking(group.Member, "2027-07-01", "2027-07-06")

	actual := requireCapRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-08-01", "2027-08-04")))

	assert.Equal(t, "Summer allows 7 nights per person. You have booked 5 and have 2 left.", actual.Message)
}

func TestOnlyNightsInsideTheSeasonCountTowardTheCap(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	group.CreateBooking(group.Member, "2027-05-29", "2027-06-04")

	requireCapRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-07-01", "2027-07-06")))
	group.PostBooking(group.Member, group.NewBookingInput("2027-07-01", "2027-07-05")).RequireStatus(http.StatusCreated)
}

func TestBookingAtTheCapCanBeMoved(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")

	group.Member.PutBooking(booking, group.NewBookingInput("2027-07-04", "2027-07-11")).RequireStatus(http.StatusOK)
}

func TestBookingAtTheCapCannotBeExtended(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")

	requireCapRefusal(group.Member.PutBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-11")))
}

func TestSimultaneousRequestsCannotExceedTheCap(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	inputs := []api.BookingInput{group.NewBookingInput("2027-07-03", "2027-07-07"), group.NewBookingInput("2027-07-10", "2027-07-14")}

	actual := testutil.SendConcurrently(len(inputs), func(index int) *testutil.Response {
		return group.PostBooking(group.Member, inputs[index])
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 1}, actual)
}

func TestCapStillAppliesAfterOpenAllAt(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := buildTurnsInput(group)
	input.MaxNightsPerPerson = new(7)
	group.CreateRule(input)
	group.Server.SetTime("2027-05-01T12:00:00Z")

	requireCapRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-07-01", "2027-07-09")))
}

func TestCapIsPerPerson(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-10")

	group.PostBooking(group.Member, group.NewBookingInput("2027-07-10", "2027-07-17")).RequireStatus(http.StatusCreated)
}

func TestCancelledNightsDoNotCountTowardTheCap(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	cancelled := group.CreateBooking(group.Member, "2027-07-03", "2027-07-10")
	group.Member.Delete(testutil.BuildBookingPath(cancelled)).RequireStatus(http.StatusOK)

	group.PostBooking(group.Member, group.NewBookingInput("2027-08-01", "2027-08-08")).RequireStatus(http.StatusCreated)
}

func TestReassignedBookingCountsTowardTheNewOwnersCap(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	group.CreateBooking(group.Member, "2027-07-01", "2027-07-06")
	booking := group.CreateBooking(group.Admin, "2027-08-01", "2027-08-04")
	input := group.NewBookingInput("2027-08-01", "2027-08-04")
	input.UserID = &group.Member.ID

	actual := requireCapRefusal(group.Admin.PutBooking(booking, input))

	assert.Equal(t, "Summer allows 7 nights per person. They have booked 5 and have 2 left.", actual.Message)
}

func TestBookingOverANewCapCanBeEditedWithoutGainingNights(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-01", "2027-07-15")
	group.CreateRule(buildCapInput(7))

	group.Member.PutBooking(booking, group.NewBookingInput("2027-07-02", "2027-07-16")).RequireStatus(http.StatusOK)
}

func TestMemberOverANewCapHasNoNightsLeft(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Member, "2027-07-01", "2027-07-15")
	group.CreateRule(buildCapInput(7))

	actual := requireCapRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-08-01", "2027-08-02")))

	assert.Equal(t, "Summer allows 7 nights per person. You have booked 14 and have 0 left.", actual.Message)
}

func TestBookingAcrossTwoSeasonsMeetsBothCaps(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	autumn := buildCapInput(2)
	autumn.Name, autumn.SeasonStart, autumn.SeasonEnd = "Autumn", testutil.ParseDate("2027-09-01"), testutil.ParseDate("2027-10-31")
	group.CreateRule(autumn)

	actual := requireCapRefusal(group.PostBooking(group.Member, group.NewBookingInput("2027-08-30", "2027-09-04")))

	assert.Contains(t, actual.Message, "Autumn allows 2 nights")
}

func TestQuoteGivesTheSeasonTotalAfterTheSave(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	rule := group.CreateRule(buildCapInput(14))
	group.CreateBooking(group.Member, "2027-06-10", "2027-06-14")

	actual := group.QuoteBooking(group.Member, group.NewBookingInput("2027-08-29", "2027-09-05"))

	assert.Equal(t, []api.SeasonUsage{{RuleID: rule.ID, Name: "Summer", NightCount: 7, MaxNightsPerPerson: new(14)}}, actual.Seasons)
}
