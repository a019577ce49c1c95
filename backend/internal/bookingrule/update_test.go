package bookingrule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/bookingrule"
	"kinstay/internal/testutil"
)

func TestEditOfAStaleCopyIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	staleRule := group.CreateRule(buildCapInput(7))
	group.UpdateRule(staleRule, buildCapInput(10))

	group.Admin.PutRule(staleRule, buildCapInput(14)).RequireError(http.StatusConflict, "conflict")
}

func TestClearedCapAndPickingGroupsStayCleared(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := buildTurnsInput(group)
	input.MaxNightsPerPerson = new(7)
	expected := testutil.NewRuleInput()

	group.UpdateRule(group.CreateRule(input), expected)

	assert.Equal(t, expected, testutil.ToRuleInput(listRules(group)[0]))
}

func TestReorderedPickingGroupsKeepTheirIDs(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	rule := group.CreateRule(buildTurnsInput(group))
	expected := testutil.ToRuleInput(rule)
	first, second := expected.PickingGroups[0], expected.PickingGroups[1]
	first.WindowStart, first.WindowEnd = "2027-03-15T09:00", "2027-03-22T09:00"
	expected.PickingGroups = []api.PickingGroupInput{second, first}

	group.UpdateRule(rule, expected)

	assert.Equal(t, expected, testutil.ToRuleInput(listRules(group)[0]))
}

func TestPickingGroupListedTwiceIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	rule := group.CreateRule(buildTurnsInput(group))
	input := testutil.ToRuleInput(rule)
	input.PickingGroups[1].ID = input.PickingGroups[0].ID

	group.Admin.PutRule(rule, input).RequireFieldError("pickingGroups.1.id")
}

func TestPickingGroupIDOfAnotherRuleLeavesThatRuleUnchanged(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	expected := otherGroup.CreateRule(buildTurnsInput(otherGroup))
	input := buildTurnsInput(group)
	input.PickingGroups[0].ID = &expected.PickingGroups[0].ID

	group.CreateRule(input)

	assert.Equal(t, []api.BookingRule{expected}, listRules(otherGroup))
}

func TestEditClearsNotifiedAtOnlyForALaterWindowStart(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		windowStart       string
		expectsNotifiedAt bool
	}{
		"same start":    {"2027-02-22T09:00", true},
		"earlier start": {"2027-02-20T09:00", true},
		"later start":   {"2027-03-03T09:00", false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := testutil.StartGroup(t)
			rule := group.CreateRule(buildTurnsInput(group))
			row := gorm.G[bookingrule.PickingGroup](group.Server.DB).Where("id = ?", rule.PickingGroups[0].ID)
			_, err := row.Update(t.Context(), "notified_at", testutil.StartTime)
			require.NoError(t, err)
			input := testutil.ToRuleInput(rule)
			input.PickingGroups[0].Name = "The Bergs"
			input.PickingGroups[0].WindowStart = testCase.windowStart

			group.UpdateRule(rule, input)

			actual, err := row.Take(t.Context())
			require.NoError(t, err)
			assert.Equal(t, testCase.expectsNotifiedAt, actual.NotifiedAt != nil)
		})
	}
}
