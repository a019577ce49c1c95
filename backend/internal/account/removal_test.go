package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestRemovalCancelsOnlyFutureBookings(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	member := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)
	pastBooking := group.CreateBooking(member, "2027-04-03", "2027-04-07")
	group.CreateBooking(member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-05-01T12:00:00Z")

	group.RemoveMember(member)

	assert.Equal(t, []api.Booking{pastBooking}, group.ListBookings("2027-01-01", "2027-12-31"))
}
