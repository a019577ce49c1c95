package contact_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func buildVisitPath(visit api.Visit) string {
	return "/visits/" + visit.ID.String()
}

func getVisitPage(reader *testutil.Client, contact api.Contact, query string) api.VisitPage {
	return testutil.DecodeBody[api.VisitPage](reader.Get(testutil.BuildContactPath(contact)+"/visits?"+query), http.StatusOK)
}

// createVisits records visitCount visits on one day and returns them, latest first.
func createVisits(author *testutil.Client, contact api.Contact, visitCount int) []api.Visit {
	var visits []api.Visit
	for range visitCount {
		visits = slices.Insert(visits, 0, author.CreateVisit(contact, "2027-02-14"))
	}
	return visits
}

func TestAnyMemberRecordsAVisitInTheirName(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)

	actual := group.Member.CreateVisit(contact, "2027-02-14")

	expected := api.Visit{
		ID: actual.ID, ContactID: contact.ID, Date: testutil.ParseDate("2027-02-14"),
		UserID: group.Member.ID, DisplayName: "Per Lindqvist", Note: "Primed the pump.",
	}
	assert.Equal(t, expected, actual)
}

func TestVisitsAreListedByDateLatestFirst(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)

	expected := []api.Visit{group.Member.CreateVisit(contact, "2027-02-14"), group.Admin.CreateVisit(contact, "2026-10-03")}

	assert.Equal(t, expected, getVisitPage(group.Member, contact, "").Items)
	assert.Equal(t, expected, group.ListContacts()[0].RecentVisits)
}

func TestEachContactIncludesItsOwnTenLatestVisits(t *testing.T) {
	t.Parallel()
	group, plumber := startWithContact(t)
	caretakerVisits := createVisits(group.Member, group.CreateContact(api.ContactInput{Name: "Ray Okafor"}), 1)
	plumberVisits := createVisits(group.Member, plumber, 11)

	actual := group.ListContacts()

	assert.Equal(t, plumberVisits[:10], actual[0].RecentVisits)
	assert.Equal(t, caretakerVisits, actual[1].RecentVisits)
}

func TestPagesHoldEveryVisitOnce(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	expected := createVisits(group.Member, contact, 52)

	firstPage := getVisitPage(group.Member, contact, "")
	lastPage := getVisitPage(group.Member, contact, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected[:50], firstPage.Items)
	assert.Equal(t, api.VisitPage{Items: expected[50:]}, lastPage)
}

func TestAMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)

	group.Member.Get(testutil.BuildContactPath(contact) + "/visits?cursor=yesterday").RequireFieldError("cursor")
}

func TestAVisitIsNotLaterThanTodayAtTheProperty(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	group.Server.SetTime("2027-03-01T22:00:00-05:00")

	visit := group.Member.CreateVisit(contact, "2027-03-01")

	group.Member.PostVisit(contact, "2027-03-02").RequireFieldError("date")
	group.Member.Put(buildVisitPath(visit), testutil.NewVisitInput("2027-03-02")).RequireFieldError("date")
}

func TestAnEditCanClearTheNoteAndKeepsTheAuthor(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	expected := group.Member.CreateVisit(contact, "2027-02-14")
	expected.Date, expected.Note = testutil.ParseDate("2027-02-15"), ""

	group.Admin.Put(buildVisitPath(expected), api.VisitInput{Date: expected.Date}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.Visit{expected}, getVisitPage(group.Member, contact, "").Items)
}

func TestOnlyItsAuthorOrAnAdminOfThePropertyChangesAVisit(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	editAndDelete := func(actor *testutil.Client) []int {
		path := buildVisitPath(group.Member.CreateVisit(contact, "2027-02-14"))
		return []int{actor.Put(path, testutil.NewVisitInput("2027-02-15")).Status, actor.Delete(path).Status}
	}

	assert.Equal(t, []int{204, 204}, editAndDelete(group.Member))
	assert.Equal(t, []int{204, 204}, editAndDelete(group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)))
	assert.Equal(t, []int{403, 403}, editAndDelete(group.AddMember("Jonas Lindqvist")))
}

func TestARemovedMemberCannotDeleteTheirVisit(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	visit := group.Member.CreateVisit(contact, "2027-02-14")

	group.RemoveMember(group.Member)

	group.Member.Delete(buildVisitPath(visit)).RequireStatus(http.StatusNotFound)
}

func TestAVisitRemainsUnderFormerMemberAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	group.Member.CreateVisit(contact, "2027-02-14")

	group.Member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Former member", getVisitPage(group.Admin, contact, "").Items[0].DisplayName)
}
