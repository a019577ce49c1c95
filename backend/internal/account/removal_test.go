package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func buildMemberPath(group *testutil.Group, member *testutil.Client) string {
	return group.BuildPath("members/" + member.ID.String())
}

func TestRemovalCancelsOnlyTheMembersFutureBookings(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := []api.Booking{
		group.CreateBooking(group.Member, "2027-04-03", "2027-04-07"),
		group.CreateBooking(group.Member, "2027-04-30", "2027-05-03"),
		group.CreateBooking(group.Admin, "2027-06-03", "2027-06-07"),
	}
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-05-01T12:00:00Z")

	removal := group.RemoveMember(group.Member)

	assert.Equal(t, 1, removal.CancelledBookingCount)
	assert.Equal(t, expected, group.ListBookings("2027-01-01", "2027-12-31"))
}

func TestRemovalPreviewCountsBookingsWithoutCancellingThem(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.CreateBooking(group.Member, "2027-08-03", "2027-08-07")

	response := group.Admin.Get(buildMemberPath(group, group.Member) + "/removal-preview")

	assert.Equal(t, 2, testutil.DecodeBody[api.MemberRemoval](response, http.StatusOK).CancelledBookingCount)
	assert.Len(t, group.ListBookings("2027-01-01", "2027-12-31"), 2)
}

func TestRemovalDoesNotAffectTheMembersOtherGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	otherGroup := group.Server.CreateOtherGroup()
	group.Member.AcceptInvite(otherGroup.CreateShareLink()).RequireStatus(http.StatusOK)
	expected := otherGroup.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	group.RemoveMember(group.Member)

	assert.Equal(t, expected, testutil.DecodeBody[api.Booking](group.Member.Get(testutil.BuildBookingPath(expected)), http.StatusOK))
}

func TestLeavingEndsAccessAtOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.Delete(buildMemberPath(group, group.Member)).RequireStatus(http.StatusOK)

	assert.Empty(t, group.Member.ListGroups())
	group.Member.Get(group.BuildPath("properties")).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyAnAdminRemovesAnotherMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	actor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)

	actor.Get(buildMemberPath(group, group.Member)+"/removal-preview").RequireError(http.StatusForbidden, "forbidden")
	actor.Delete(buildMemberPath(group, group.Member)).RequireError(http.StatusForbidden, "forbidden")
}

func TestLastAdminCannotLeave(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Admin.Get(buildMemberPath(group, group.Admin)+"/removal-preview").RequireError(http.StatusUnprocessableEntity, "last_admin")
	group.Admin.Delete(buildMemberPath(group, group.Admin)).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

func TestTwoAdminsLeavingAtOnceLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	admins := []*testutil.Client{group.Admin, group.AddMember("Elin Lindqvist", api.RoleAdmin)}

	actual := testutil.SendConcurrently(2, func(index int) *testutil.Response {
		return admins[index].Delete(buildMemberPath(group, admins[index]))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, actual)
}
