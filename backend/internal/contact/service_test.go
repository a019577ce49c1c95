package contact_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func startWithContact(t *testing.T) (*testutil.Group, api.Contact) {
	t.Helper()
	group := testutil.StartGroup(t)
	return group, group.CreateContact(testutil.NewContactInput())
}

func TestAMemberReadsAContactWithNormalizedTextAndADialableNumber(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	created := group.CreateContact(api.ContactInput{Name: " Ray  Okafor", Trade: "Caretaker ", Phone: " (603)\u00a0555-0117", Notes: "Has a key.\r\nTexts only.\n"})

	expected := api.Contact{
		ID: created.ID, PropertyID: group.Property.ID, Name: "Ray Okafor", Trade: "Caretaker",
		Phone: "(603) 555-0117", PhoneURI: new("tel:6035550117"), Notes: "Has a key.\nTexts only.", RecentVisits: []api.Visit{},
	}
	assert.Equal(t, []api.Contact{expected}, group.ListContacts())
}

func TestContactsOfEveryPropertyAreListedByName(t *testing.T) {
	t.Parallel()
	group, _ := startWithContact(t)
	skiCabin := group.CreateProperty("Ski Cabin", "Europe/Oslo")
	group.Admin.PostContact(skiCabin, api.ContactInput{Name: "alpine Plowing"}).RequireStatus(http.StatusCreated)
	group.Server.CreateOtherGroup().CreateContact(testutil.NewContactInput())

	actual := lo.Map(group.ListContacts(), func(contact api.Contact, _ int) string { return contact.Name })

	assert.Equal(t, []string{"alpine Plowing", "Dana Whitfield"}, actual)
}

func TestClearedFieldsStayCleared(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)

	group.Admin.Put(testutil.BuildContactPath(contact), api.ContactInput{Name: "Dana"}).RequireStatus(http.StatusNoContent)

	expected := api.Contact{ID: contact.ID, PropertyID: contact.PropertyID, Name: "Dana", RecentVisits: []api.Visit{}}
	assert.Equal(t, []api.Contact{expected}, group.ListContacts())
}

func TestAnInvalidContactIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)

	for expectedField, input := range map[string]api.ContactInput{
		"name":  {Name: " "},
		"phone": {Name: "Dana", Phone: "555-0142 or 555-0143"},
	} {
		group.Admin.PostContact(group.Property, input).RequireFieldError(expectedField)
		group.Admin.Put(testutil.BuildContactPath(contact), input).RequireFieldError(expectedField)
	}

	assert.Equal(t, []api.Contact{contact}, group.ListContacts())
}

// sendManagerRequests tries to create, update and delete a contact of target, and returns the statuses.
func sendManagerRequests(group *testutil.Group, actor *testutil.Client, target api.Property) []int {
	input := testutil.NewContactInput()
	path := testutil.BuildContactPath(testutil.DecodeBody[api.Contact](group.Admin.PostContact(target, input), http.StatusCreated))
	return []int{actor.PostContact(target, input).Status, actor.Put(path, input).Status, actor.Delete(path).Status}
}

func TestOnlyAnAdminOfThePropertyManagesItsContacts(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	propertyAdmin := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)

	assert.Equal(t, []int{201, 204, 204}, sendManagerRequests(group, propertyAdmin, group.Property))
	assert.Equal(t, []int{403, 403, 403}, sendManagerRequests(group, propertyAdmin, group.CreateProperty("Ski Cabin", "Europe/Oslo")))
	assert.Equal(t, []int{403, 403, 403}, sendManagerRequests(group, group.Member, group.Property))
}

func TestDeletingAContactDeletesItsVisits(t *testing.T) {
	t.Parallel()
	group, contact := startWithContact(t)
	group.Member.CreateVisit(contact, "2027-02-14")

	group.Admin.Delete(testutil.BuildContactPath(contact)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, group.ListContacts())
	assert.Zero(t, group.Server.CountRows("visits"))
}

func TestDeletingAPropertyDeletesItsContacts(t *testing.T) {
	t.Parallel()
	group, _ := startWithContact(t)

	group.Admin.Delete("/properties/" + group.Property.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, group.Server.CountRows("contacts"))
}

func TestEveryChangeIsPublishedToMembers(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	contact := group.CreateContact(testutil.NewContactInput())
	visitPath := buildVisitPath(group.Admin.CreateVisit(contact, "2027-02-14"))
	group.Admin.Put(visitPath, testutil.NewVisitInput("2027-02-15")).RequireStatus(http.StatusNoContent)
	group.Admin.Delete(visitPath).RequireStatus(http.StatusNoContent)
	group.Admin.Put(testutil.BuildContactPath(contact), testutil.NewContactInput()).RequireStatus(http.StatusNoContent)
	group.Admin.Delete(testutil.BuildContactPath(contact)).RequireStatus(http.StatusNoContent)

	for range 6 {
		assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypeContactUpdated, GroupID: group.ID}, socket.ReadEvent())
	}
}
