package guide_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func createGuide(group *testutil.Group) api.Guide {
	return group.CreateGuide(testutil.NewGuideInput("Unlock the door.", "Turn on the water."))
}

func TestAMemberReadsTheStepsInOrder(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := testutil.NewGuideInput("Unlock the door.", "Turn on the water.", "Air the beds.")

	group.CreateGuide(input)

	assert.Equal(t, input.Steps, group.ListGuides()[0].Steps)
}

func TestGuidesOfEveryPropertyAreListedByKindAndTitle(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	skiCabin := group.CreateProperty("Ski Cabin", "Europe/Oslo")
	steps := createGuide(group).Steps
	for title, kind := range map[string]api.GuideKind{"Sauna": api.GuideKindCustom, "boat": api.GuideKindCustom, "Storm": api.GuideKindStorm} {
		group.Admin.PostGuide(skiCabin, api.GuideInput{Kind: kind, Title: title, Steps: steps}).RequireStatus(http.StatusCreated)
	}
	createGuide(group.Server.CreateOtherGroup())

	actual := lo.Map(group.ListGuides(), func(guide api.Guide, _ int) string { return guide.Title })

	assert.Equal(t, []string{"Check-in", "Storm", "boat", "Sauna"}, actual)
}

func TestTextIsNormalizedAndKeepsItsLineBreaks(t *testing.T) {
	t.Parallel()
	input := testutil.NewGuideInput(" Wi-Fi: Lake\r\nPassword: loon \n")
	input.Title = "  Getting   online "

	actual := testutil.StartGroup(t).CreateGuide(input)

	assert.Equal(t, "Getting online", actual.Title)
	assert.Equal(t, "Wi-Fi: Lake\nPassword: loon", actual.Steps[0].Text)
}

func TestAGuideHolds100StepsOf1000Characters(t *testing.T) {
	t.Parallel()
	input := testutil.NewGuideInput(slices.Repeat([]string{strings.Repeat("ø", 1000)}, 100)...)
	input.Title = strings.Repeat("ø", 100)

	assert.Equal(t, input.Steps, testutil.StartGroup(t).CreateGuide(input).Steps)
}

func TestAnInvalidGuideIsRefusedAndNotStored(t *testing.T) {
	t.Parallel()
	step := testutil.NewGuideInput("Sweep.").Steps[0]
	cases := map[string]struct {
		input                          api.GuideInput
		expectedField, expectedMessage string
	}{
		"no steps":    {testutil.NewGuideInput(), "steps", "Add at least 1."},
		"101 steps":   {testutil.NewGuideInput(slices.Repeat([]string{"Sweep."}, 101)...), "steps", "You can have at most 100."},
		"blank step":  {testutil.NewGuideInput("Sweep.", " \n"), "steps.1.text", "Write what to do in this step."},
		"long step":   {testutil.NewGuideInput(strings.Repeat("a", 1001)), "steps.0.text", "Use at most 1000 characters."},
		"long title":  {api.GuideInput{Kind: "storm", Title: strings.Repeat("a", 101), Steps: []api.GuideStep{step}}, "title", "Use at most 100 characters."},
		"repeated ID": {api.GuideInput{Kind: "storm", Title: "Storm", Steps: []api.GuideStep{step, step}}, "steps", "A step is listed twice."},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			group := testutil.StartGroup(t)

			actual := group.Admin.PostGuide(group.Property, testCase.input).RequireFieldError(testCase.expectedField)

			assert.Equal(t, testCase.expectedMessage, actual.Message)
			assert.Empty(t, group.ListGuides())
		})
	}
}

func TestAStepKeepsItsIDWhenEditedAndMoved(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide := createGuide(group)
	guide.Steps[0].Text = "Unlock the side door."
	slices.Reverse(guide.Steps)

	group.Admin.PutGuide(guide).RequireStatus(http.StatusOK)

	assert.Equal(t, guide.Steps, group.ListGuides()[0].Steps)
}

func TestAStaleEditIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide := createGuide(group)
	expected := testutil.DecodeBody[api.Guide](group.Admin.PutGuide(guide), http.StatusOK)
	guide.Steps = guide.Steps[:1]

	group.Admin.PutGuide(guide).RequireError(http.StatusConflict, "conflict")

	assert.Equal(t, expected, group.ListGuides()[0])
}

func TestOneOfSeveralSimultaneousEditsIsSaved(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide := createGuide(group)

	actual := testutil.SendConcurrently(5, func(int) *testutil.Response { return group.Admin.PutGuide(guide) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, actual)
}

// sendManagerRequests tries every operation that needs an admin of target, and returns the statuses.
func sendManagerRequests(group *testutil.Group, actor *testutil.Client, target api.Property) []int {
	input := testutil.NewGuideInput("Sweep.")
	guide := testutil.DecodeBody[api.Guide](group.Admin.PostGuide(target, input), http.StatusCreated)
	path := testutil.BuildGuidePath(guide)
	return []int{
		actor.PostGuide(target, input).Status,
		actor.PutGuide(guide).Status,
		actor.Get(path + "/guest-link").Status,
		actor.Post(path+"/guest-link", nil).Status,
		actor.Delete(path).Status,
	}
}

func TestOnlyAnAdminOfThePropertyManagesItsGuides(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	propertyAdmin := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)
	otherProperty := group.CreateProperty("Ski Cabin", "Europe/Oslo")
	expectedRefusals := slices.Repeat([]int{http.StatusForbidden}, 5)

	assert.Equal(t, []int{201, 200, 200, 200, 204}, sendManagerRequests(group, propertyAdmin, group.Property))
	assert.Equal(t, expectedRefusals, sendManagerRequests(group, propertyAdmin, otherProperty))
	assert.Equal(t, expectedRefusals, sendManagerRequests(group, group.Member, group.Property))
}

func TestEveryChangeIsPublishedToMembers(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	guide := createGuide(group)
	group.Admin.PutGuide(guide).RequireStatus(http.StatusOK)
	regenerateLink(group, guide)
	group.Admin.Delete(testutil.BuildGuidePath(guide)).RequireStatus(http.StatusNoContent)

	for range 4 {
		assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeGuideUpdated, GroupID: group.ID}, socket.ReadEvent())
	}
}

func TestDeletingAPropertyDeletesItsGuides(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guestPath := group.GetGuestPath(createGuide(group))

	group.Admin.Delete("/properties/" + group.Property.ID.String()).RequireStatus(http.StatusNoContent)

	getAsGuest(group, guestPath).RequireStatus(http.StatusNotFound)
}
