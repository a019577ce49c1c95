package demo

import (
	"net/http"

	"github.com/google/uuid"

	"kinstay/internal/api"
)

type demoBooking struct {
	owner Login
	// dayOffset is the number of days from today to check-in.
	dayOffset  int
	nightCount int
	guests     int
	note       string
}

var lakeHouseBookings = []demoBooking{
	{per, -190, 7, 4, ""},
	{maja, -176, 6, 3, ""},
	{jonas, -150, 5, 2, ""},
	{elin, -96, 3, 6, "Work weekend: gutters and firewood"},
	{amara, -41, 4, 2, ""},
	{per, -17, 6, 8, "Everyone is welcome for dinner"},
	{elin, -4, 5, 2, ""},
	{maja, 1, 4, 4, "Arriving after dinner. We’ll bring coffee and propane."},
	{jonas, 5, 5, 3, "Bringing the dog"},
	{amara, 14, 7, 5, "My sister’s family is joining us"},
	{per, 25, 6, 2, ""},
	{elin, 58, 3, 2, ""},
	{jonas, 96, 4, 4, ""},
	{maja, 133, 3, 6, "Birthday weekend"},
	{per, 168, 7, 4, ""},
	{amara, 175, 7, 2, ""},
	{elin, 190, 10, 5, "Cousins’ week"},
	{maja, 212, 7, 4, ""},
	{jonas, 240, 3, 2, ""},
}

var skiCabinBookings = []demoBooking{
	{maja, -60, 5, 4, ""},
	{jonas, -24, 3, 2, ""},
	{per, -1, 4, 2, "Meeting the chimney sweep"},
	{elin, 11, 3, 4, ""},
	{maja, 20, 5, 4, ""},
	{amara, 36, 2, 2, ""},
	{jonas, 44, 5, 6, "College friends"},
	{per, 65, 4, 2, ""},
}

func (s *seeder) seedBookings() {
	s.createBookings(s.lakeHouse, lakeHouseBookings)
	s.createBookings(s.skiCabin, skiCabinBookings)
}

// createBookings books as the admin, who alone may add nights in the past.
func (s *seeder) createBookings(property api.Property, bookings []demoBooking) {
	for _, booking := range bookings {
		checkIn := s.today.AddDays(booking.dayOffset)
		s.sendJSON(maja, http.MethodPost, s.buildGroupPath("bookings"), api.BookingCreation{
			ID: uuid.New(),
			BookingInput: api.BookingInput{
				PropertyID: property.ID,
				UserID:     new(s.getUserID(booking.owner)),
				CheckIn:    checkIn,
				CheckOut:   checkIn.AddDays(booking.nightCount),
				Guests:     booking.guests,
				Note:       &booking.note,
				Extras:     s.selectExtras(property, booking.guests),
			},
		}, nil)
	}
}
