package bookingrule_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestMistakeIsNamedBesideItsField(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	outsiderID := group.Server.CreateOtherGroup().Member.ID
	cases := map[string]struct {
		change          func(input *api.BookingRuleInput)
		expectedField   string
		expectedMessage string
	}{
		"blank name": {
			func(input *api.BookingRuleInput) { input.Name = "  " },
			"name", "This can’t be empty.",
		},
		"season runs backward": {
			func(input *api.BookingRuleInput) { input.SeasonEnd = testutil.ParseDate("2027-05-31") },
			"seasonEnd", "The last night can’t be before the first night.",
		},
		"season of 367 nights": {
			func(input *api.BookingRuleInput) { input.SeasonEnd = input.SeasonStart.AddDays(366) },
			"seasonEnd", "A season can be at most 366 nights.",
		},
		"cap of zero": {
			func(input *api.BookingRuleInput) { input.MaxNightsPerPerson = new(0) },
			"maxNightsPerPerson", "This must be at least 1.",
		},
		"52 picking groups": {
			func(input *api.BookingRuleInput) { input.PickingGroups = slices.Repeat(input.PickingGroups, 26) },
			"pickingGroups", "You can have at most 50.",
		},
		"no members": {
			func(input *api.BookingRuleInput) { input.PickingGroups[1].MemberIds = []api.ID{} },
			"pickingGroups.1.memberIds", "Choose at least one person.",
		},
		"member of another group": {
			func(input *api.BookingRuleInput) { input.PickingGroups[1].MemberIds = []api.ID{outsiderID} },
			"pickingGroups.1.memberIds", "Choose someone who is in this family.",
		},
		"February 30": {
			func(input *api.BookingRuleInput) { input.PickingGroups[0].WindowStart = "2027-02-30T09:00" },
			"pickingGroups.0.windowStart", "That date or time doesn’t exist.",
		},
		"window ends at its start": {
			func(input *api.BookingRuleInput) { input.PickingGroups[0].WindowEnd = "2027-02-22T09:00" },
			"pickingGroups.0.windowEnd", "A turn must close after it opens.",
		},
		"windows out of order": {
			func(input *api.BookingRuleInput) { slices.Reverse(input.PickingGroups) },
			"pickingGroups.1.windowStart", "This turn can’t open before the one above it, on Mar 8, 2027 at 9:00 AM.",
		},
		"openAllAt before the last window ends": {
			func(input *api.BookingRuleInput) { input.OpenAllAt = new("2027-03-13T20:59") },
			"openAllAt", "Choose Mar 13, 2027 at 9:00 PM, when the last turn closes, or later.",
		},
		"openAllAt before a longer, earlier window ends": {
			func(input *api.BookingRuleInput) { input.PickingGroups[0].WindowEnd = "2027-04-02T09:00" },
			"openAllAt", "Choose Apr 2, 2027 at 9:00 AM, when the last turn closes, or later.",
		},
		"picking groups without openAllAt": {
			func(input *api.BookingRuleInput) { input.OpenAllAt = nil },
			"openAllAt", "Choose Mar 13, 2027 at 9:00 PM, when the last turn closes, or later.",
		},
	}
	for name, testCase := range cases {
		input := buildTurnsInput(group)
		testCase.change(&input)

		actual := group.PostRule(group.Admin, input).RequireFieldError(testCase.expectedField)

		assert.Equal(t, testCase.expectedMessage, actual.Message, name)
	}
	assert.Empty(t, listRules(group))
}

func TestOpenAllAtCanEqualTheEndOfTheLastWindow(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := buildTurnsInput(group)
	input.OpenAllAt = &input.PickingGroups[1].WindowEnd

	group.PostRule(group.Admin, input).RequireStatus(http.StatusCreated)
}

func buildSeasonInput(seasonStart, seasonEnd string) api.BookingRuleInput {
	input := testutil.NewRuleInput()
	input.SeasonStart, input.SeasonEnd = testutil.ParseDate(seasonStart), testutil.ParseDate(seasonEnd)
	return input
}

func TestSeasonThatStartsInsideAnotherIsRefused(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)

	actual := group.PostRule(group.Admin, buildSeasonInput("2027-08-31", "2027-10-31")).RequireFieldError("seasonStart")

	assert.Equal(t, "These dates overlap Summer, Jun 1 – Aug 31, 2027.", actual.Message)
}

func TestSeasonThatRunsIntoAnotherIsRefused(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)

	group.PostRule(group.Admin, buildSeasonInput("2027-04-01", "2027-06-01")).RequireFieldError("seasonEnd")
}

func TestSeasonCanStartOnTheDayAfterAnother(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)

	group.PostRule(group.Admin, buildSeasonInput("2027-09-01", "2027-10-31")).RequireStatus(http.StatusCreated)
}

func TestSeasonsOfDifferentPropertiesCanOverlap(t *testing.T) {
	t.Parallel()
	group := startGroupWithCap(t)
	group.Property = group.CreateProperty("Ski Cabin", "Europe/Oslo")

	group.PostRule(group.Admin, testutil.NewRuleInput()).RequireStatus(http.StatusCreated)
}

func TestSimultaneousRequestsStoreOneSeason(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	actual := testutil.SendConcurrently(5, func(int) *testutil.Response { return group.PostRule(group.Admin, testutil.NewRuleInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 4}, actual)
}
