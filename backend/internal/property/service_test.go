package property_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func newPropertyInput() api.PropertyInput {
	return api.PropertyInput{Name: "Ski Cabin", Color: "#047857", Timezone: "Europe/Oslo"}
}

func buildPropertyPath(group *testutil.Group) string {
	return "/properties/" + group.Property.ID.String()
}

func listProperties(group *testutil.Group) []api.Property {
	return testutil.DecodeItems[api.Property](group.Member.Get(group.BuildPath("properties")))
}

func TestPropertiesAreListedInCreationOrder(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Server.CreateOtherGroup()

	second := group.CreateProperty("Beach Cottage", "Europe/Oslo")

	assert.Equal(t, []api.Property{group.Property, second}, listProperties(group))
}

func TestCurrentDateFollowsEachPropertysTimezone(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateProperty("Bach", "Pacific/Auckland")
	group.Server.SetTime("2027-08-01T03:00:00Z")

	actual := lo.Map(listProperties(group), func(item api.Property, _ int) string { return item.CurrentDate.String() })

	assert.Equal(t, []string{"2027-07-31", "2027-08-01"}, actual)
}

func TestUTCOffsetFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateProperty("Hytta", "Europe/Oslo")
	group.Server.SetTime("2027-08-01T03:00:00Z")

	actual := listProperties(group)[1].UtcOffsetMinutes

	assert.Equal(t, 120, actual)
}

func TestUpdateStoresNormalizedDetails(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := api.PropertyInput{Name: " Ski  Cabin ", Color: "#04785A", Timezone: "Europe/Oslo", Latitude: new(0.0), Longitude: new(-79.312345)}

	group.Admin.Put(buildPropertyPath(group), input).RequireStatus(http.StatusOK)

	expected := group.Property
	expected.Name, expected.Color, expected.Timezone = "Ski Cabin", "#04785a", "Europe/Oslo"
	expected.Latitude, expected.Longitude = input.Latitude, input.Longitude
	expected.UtcOffsetMinutes = 60
	assert.Equal(t, []api.Property{expected}, listProperties(group))
}

func TestClearedLocationStaysCleared(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := newPropertyInput()
	input.Latitude, input.Longitude = new(44.97), new(-79.31)
	group.Admin.Put(buildPropertyPath(group), input).RequireStatus(http.StatusOK)

	group.Admin.Put(buildPropertyPath(group), newPropertyInput()).RequireStatus(http.StatusOK)

	assert.Nil(t, listProperties(group)[0].Latitude)
}

func TestInvalidPropertyDetailIsNamed(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name          string
		changeInput   func(input *api.PropertyInput)
		expectedField string
	}{
		{"blank name", func(input *api.PropertyInput) { input.Name = " " }, "name"},
		{"color keyword", func(input *api.PropertyInput) { input.Color = "blue" }, "color"},
		{"unknown time zone", func(input *api.PropertyInput) { input.Timezone = "Europe/Bergen" }, "timezone"},
		{"longitude alone", func(input *api.PropertyInput) { input.Longitude = new(10.0) }, "latitude"},
		{"latitude out of range", func(input *api.PropertyInput) { input.Latitude, input.Longitude = new(90.1), new(10.0) }, "latitude"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			group := testutil.StartGroup(t)
			input := newPropertyInput()
			testCase.changeInput(&input)

			group.Admin.Post(group.BuildPath("properties"), input).RequireFieldError(testCase.expectedField)
		})
	}
}

func TestOnlyAGroupAdminChangesProperties(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	actor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin, api.RoleFinancialAdmin)

	actor.Post(group.BuildPath("properties"), newPropertyInput()).RequireError(http.StatusForbidden, "forbidden")
	actor.Put(buildPropertyPath(group), newPropertyInput()).RequireError(http.StatusForbidden, "forbidden")
	group.PutArchived(actor, true).RequireError(http.StatusForbidden, "forbidden")
	actor.Delete(buildPropertyPath(group)).RequireError(http.StatusForbidden, "forbidden")
}

func TestEveryPropertyChangeIsPublished(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	socket := group.Member.OpenSocket()

	group.CreateProperty("Beach Cottage", "Europe/Oslo")
	group.Admin.Put(buildPropertyPath(group), newPropertyInput())
	group.PutArchived(group.Admin, true)
	group.Admin.Delete(buildPropertyPath(group))

	for range 4 {
		assert.Equal(t, api.RealtimeEvent{Type: api.RealtimeEventTypePropertyUpdated, GroupID: group.ID}, socket.ReadEvent())
	}
}

func TestArchivedPropertyCanBeRestored(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.PutArchived(group.Admin, true).RequireStatus(http.StatusNoContent)
	require.True(t, listProperties(group)[0].Archived)

	group.PutArchived(group.Admin, false).RequireStatus(http.StatusNoContent)

	assert.False(t, listProperties(group)[0].Archived)
}

func TestPropertyWithBookingsCannotBeDeleted(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	group.Admin.Delete(buildPropertyPath(group)).RequireError(http.StatusUnprocessableEntity, "property_has_bookings")

	assert.True(t, listProperties(group)[0].HasBookings)
}

func TestPropertyWithOnlyCancelledBookingsIsDeleted(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	booking := group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Member.Delete(testutil.BuildBookingPath(booking)).RequireStatus(http.StatusOK)

	group.Admin.Delete(buildPropertyPath(group)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listProperties(group))
}

func TestDeletingAPropertyRevokesItsAdmins(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	member := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)

	group.Admin.Delete(buildPropertyPath(group)).RequireStatus(http.StatusNoContent)

	actual := member.ListGroups()[0]
	assert.Empty(t, actual.Roles)
	assert.Empty(t, actual.PropertyAdminOf)
}
