package cost_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestShortenedBookingHasOneSmallerCharge(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4, group.cleaning)

	group.editBooking(booking, group.buildInput(2, group.cleaning))

	assert.Equal(t, []string{"charge 250.00 USD"}, group.describeEntries(group.Member))
}

func TestChargeFollowsTheDatesOfItsBooking(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)

	input := group.NewBookingInput("2027-12-28", "2028-01-03")
	group.editBooking(booking, input)

	actual := group.ListLedgerEntries(group.Member)[0]
	assert.Equal(t, input.CheckIn, actual.Date)
	assert.Equal(t, &api.ChargedBooking{ID: booking.ID, PropertyID: group.Property.ID, CheckIn: input.CheckIn, CheckOut: input.CheckOut}, actual.Booking)
}

func TestEditWithoutExtrasFieldKeepsTheExtras(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4, group.cleaning)

	group.editBooking(booking, group.NewBookingInput("2027-07-03", "2027-07-05"))

	assert.Equal(t, []string{"charge 250.00 USD"}, group.describeEntries(group.Member))
}

func TestEditWithEmptyExtrasRemovesTheExtras(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4, group.cleaning)

	actual := testutil.DecodeBody[api.Booking](group.Member.PutBooking(booking, group.buildInput(4)), http.StatusOK)

	assert.Empty(t, actual.Estimate.Extras)
	assert.Equal(t, []string{"charge 400.00 USD"}, group.describeEntries(group.Member))
}

func TestCancellationRemovesTheCharge(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)

	actual := testutil.DecodeBody[api.Booking](group.Member.Delete(testutil.BuildBookingPath(booking)), http.StatusOK)

	assert.Nil(t, actual.Estimate)
	assert.Empty(t, group.describeEntries(group.Member))
}

func TestMemberRemovalRemovesOnlyTheChargesOfFutureBookings(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.CreateBooking(group.Member, "2027-03-05", "2027-03-07")
	group.bookNights(4)
	group.Server.SetTime("2027-04-01T12:00:00Z")

	group.RemoveMember(group.Member)

	assert.Equal(t, []string{"charge 200.00 USD"}, group.describeEntries(group.financialAdmin))
}

func TestOwnerChangeMovesTheChargeAtItsOriginalPrice(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)
	group.financialAdmin.SetRate(group.Property, "200", "USD")
	input := group.buildInput(4)
	input.UserID = &group.Admin.ID

	group.editBooking(booking, input)

	assert.Empty(t, group.describeEntries(group.Member))
	assert.Equal(t, []string{"charge 400.00 USD"}, group.describeEntries(group.Admin))
}

func TestMoveToAnotherPropertyUsesItsCurrentRate(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4, group.cleaning)
	cabin := group.CreateProperty("Ski Cabin", "Europe/Oslo")
	group.financialAdmin.SetRate(cabin, "900", "NOK")
	input := group.NewBookingInput("2027-07-03", "2027-07-07")
	input.PropertyID = cabin.ID

	group.editBooking(booking, input)

	assert.Equal(t, []string{"charge 3600.00 NOK"}, group.describeEntries(group.Member))
}

func TestMoveToPropertyWithoutRateRemovesTheCharge(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	booking := group.bookNights(4)
	input := group.buildInput(4)
	input.PropertyID = group.CreateProperty("Ski Cabin", "Europe/Oslo").ID

	group.editBooking(booking, input)

	assert.Empty(t, group.describeEntries(group.Member))
}

func TestRepeatedSaveChargesOnce(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	body := api.BookingCreation{ID: uuid.New(), BookingInput: group.buildInput(4)}

	testutil.SendConcurrently(5, func(int) *testutil.Response { return group.Member.Post(group.BuildPath("bookings"), body) })

	assert.Equal(t, []string{"charge 400.00 USD"}, group.describeEntries(group.Member))
}

func TestBookingChargeCannotBeChangedInTheLedger(t *testing.T) {
	t.Parallel()
	group := startPricedGroup(t)
	group.bookNights(4)
	path := buildEntryPath(group.ListLedgerEntries(group.Member)[0])
	correction := buildFirstCorrection(testutil.NewPaymentInput(group.Member, "1"))

	group.financialAdmin.Put(path, correction).RequireError(http.StatusUnprocessableEntity, "booking_charge")
	group.financialAdmin.Delete(path).RequireError(http.StatusUnprocessableEntity, "booking_charge")
}
