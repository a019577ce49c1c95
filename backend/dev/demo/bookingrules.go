package demo

import (
	"fmt"
	"net/http"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kinstay/internal/api"
)

// minDaysUntilWinter keeps skiCabinBookings out of a season whose picking has only begun.
const minDaysUntilWinter = 75

func (s *seeder) seedBookingRules() {
	s.seedSummerRule()
	s.seedWinterRule()
}

// seedSummerRule caps the Lake House's current or next summer.
func (s *seeder) seedSummerRule() {
	year := s.today.Year
	if s.today.Month > time.August {
		year++
	}
	s.createRule(s.lakeHouse, api.BookingRuleInput{
		Name:               fmt.Sprintf("Summer %d", year),
		SeasonStart:        civil.Date{Year: year, Month: time.June, Day: 1},
		SeasonEnd:          civil.Date{Year: year, Month: time.August, Day: 31},
		MaxNightsPerPerson: new(14),
		PickingGroups:      []api.PickingGroupInput{},
	})
}

// seedWinterRule gives the Ski Cabin a winter in which Per and Elin have picked and Maja's window is open.
func (s *seeder) seedWinterRule() {
	start := civil.Date{Year: s.today.Year, Month: time.December, Day: 15}
	if start.DaysSince(s.today) < minDaysUntilWinter {
		start.Year++
	}
	startOffset := start.DaysSince(s.today)
	s.createBookings(s.skiCabin, []demoBooking{
		{per, startOffset + 7, 7, 6, "Christmas at the cabin"},
		{elin, startOffset + 31, 4, 3, ""},
		{maja, startOffset + 59, 5, 4, "School break"},
	})
	s.createRule(s.skiCabin, api.BookingRuleInput{
		Name:               fmt.Sprintf("Winter %d–%02d", start.Year, (start.Year+1)%100),
		SeasonStart:        start,
		SeasonEnd:          civil.Date{Year: start.Year + 1, Month: time.March, Day: 15},
		MaxNightsPerPerson: new(7),
		OpenAllAt:          new(s.today.AddDays(12).String() + "T09:00"),
		PickingGroups: []api.PickingGroupInput{
			s.buildPickingGroup("Per and Elin", -9, per, elin),
			s.buildPickingGroup("The Bergs", -2, maja),
			s.buildPickingGroup("Jonas and Amara", 5, jonas, amara),
		},
	})
}

// buildPickingGroup returns a group whose week starts dayOffset days from today.
func (s *seeder) buildPickingGroup(name string, dayOffset int, members ...Login) api.PickingGroupInput {
	return api.PickingGroupInput{
		Name:        name,
		MemberIds:   lo.Map(members, func(member Login, _ int) api.ID { return s.getUserID(member) }),
		WindowStart: s.today.AddDays(dayOffset).String() + "T09:00",
		WindowEnd:   s.today.AddDays(dayOffset+6).String() + "T21:00",
	}
}

func (s *seeder) createRule(property api.Property, input api.BookingRuleInput) {
	s.sendJSON(maja, http.MethodPost, "/properties/"+property.ID.String()+"/booking-rules", input, nil)
}
