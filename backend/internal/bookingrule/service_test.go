package bookingrule_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func listRules(group *testutil.Group) []api.BookingRule {
	return testutil.DecodeItems[api.BookingRule](group.Member.Get(group.BuildPath("booking-rules")))
}

func getRuleDetail(client *testutil.Client, rule api.BookingRule) api.BookingRuleDetail {
	return testutil.DecodeBody[api.BookingRuleDetail](client.Get(testutil.BuildRulePath(rule)), http.StatusOK)
}

func TestMemberListsTheGroupsRulesBySeasonStart(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Server.CreateOtherGroup().CreateRule(testutil.NewRuleInput())
	summer := group.CreateRule(buildTurnsInput(group))
	group.Property = group.CreateProperty("Ski Cabin", "Europe/Oslo")
	spring := group.CreateRule(buildSeasonInput("2027-03-20", "2027-04-10"))

	assert.Equal(t, []api.BookingRule{spring, summer}, listRules(group))
}

func TestWindowStatusFollowsTheClock(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)
	listStatuses := func() []string {
		return lo.Map(listRules(group)[0].PickingGroups, func(listed api.PickingGroup, _ int) string { return string(listed.WindowStatus) })
	}

	assert.Equal(t, []string{"open", "upcoming"}, listStatuses())
	group.Server.SetTime(duringMemberWindow)
	assert.Equal(t, []string{"closed", "open"}, listStatuses())
}

func TestRuleIsOpenToAllFromOpenAllAt(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)

	assert.False(t, listRules(group)[0].OpenToAll)
	group.Server.SetTime("2027-04-01T09:00:00-04:00")
	assert.True(t, listRules(group)[0].OpenToAll)
}

func TestDetailCountsEachMembersNightsInsideTheSeason(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	rule := group.CreateRule(testutil.NewRuleInput())
	group.CreateBooking(group.Member, "2027-05-29", "2027-06-04")
	group.CreateBooking(group.Member, "2027-08-30", "2027-09-05")
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")

	expected := []api.MemberNights{
		{UserID: group.Admin.ID, DisplayName: "Maja Berg", NightCount: 4},
		{UserID: group.Member.ID, DisplayName: "Per Lindqvist", NightCount: 5},
	}
	assert.Equal(t, expected, getRuleDetail(group.Member, rule).MemberNights)
}

func TestPropertyAdminManagesRules(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	manager := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)

	rule := testutil.DecodeBody[api.BookingRule](group.PostRule(manager, testutil.NewRuleInput()), http.StatusCreated)
	manager.PutRule(rule, buildCapInput(7)).RequireStatus(http.StatusOK)
	manager.Delete(testutil.BuildRulePath(rule)).RequireStatus(http.StatusNoContent)
}

func TestOtherRolesCannotManageRules(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherPropertyAdmin := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)
	group.Property = group.CreateProperty("Ski Cabin", "Europe/Oslo")
	rule := group.CreateRule(testutil.NewRuleInput())

	for _, actor := range []*testutil.Client{group.Member, otherPropertyAdmin} {
		group.PostRule(actor, buildSeasonInput("2027-09-01", "2027-10-31")).RequireStatus(http.StatusForbidden)
		actor.PutRule(rule, buildCapInput(7)).RequireStatus(http.StatusForbidden)
		actor.Delete(testutil.BuildRulePath(rule)).RequireStatus(http.StatusForbidden)
	}
}

func TestEveryChangeReachesAnotherMembersSocket(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	rule := group.CreateRule(testutil.NewRuleInput())
	group.UpdateRule(rule, buildCapInput(7))
	group.Admin.Delete(testutil.BuildRulePath(rule)).RequireStatus(http.StatusNoContent)

	expected := api.RealtimeEvent{Type: api.RealtimeEventTypeBookingRuleUpdated, GroupID: group.ID, RuleID: &rule.ID}
	for range 3 {
		assert.Equal(t, expected, socket.ReadEvent())
	}
}

func TestChangingARuleCancelsNoBooking(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := group.CreateBooking(group.Member, "2027-07-01", "2027-07-15")

	rule := group.CreateRule(buildTurnsInput(group))
	group.UpdateRule(rule, buildCapInput(1))
	group.Admin.Delete(testutil.BuildRulePath(rule)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-07-01", "2027-07-31"))
}

func TestDeletedRuleNoLongerApplies(t *testing.T) {
	t.Parallel()
	group := startGroupWithTurns(t)

	group.Admin.Delete(testutil.BuildRulePath(listRules(group)[0])).RequireStatus(http.StatusNoContent)

	group.PostBooking(group.Member, group.NewBookingInput("2027-07-03", "2027-07-07")).RequireStatus(http.StatusCreated)
}
