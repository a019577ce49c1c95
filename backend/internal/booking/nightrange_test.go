package booking

import (
	"fmt"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func parseNights(start, end string) NightRange {
	return NightRange{Start: lo.Must(civil.ParseDate(start)), End: lo.Must(civil.ParseDate(end))}
}

func newJulyNights(startDay, endDay int) NightRange {
	return parseNights(fmt.Sprintf("2027-07-%02d", startDay), fmt.Sprintf("2027-07-%02d", endDay))
}

func TestNightRangeCount(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name     string
		nights   NightRange
		expected int
	}{
		{"start of summer time in Oslo", parseNights("2027-03-27", "2027-03-29"), 2},
		{"end of summer time in Oslo", parseNights("2027-10-30", "2027-11-01"), 2},
		{"new year", parseNights("2027-12-28", "2028-01-03"), 6},
		{"leap day", parseNights("2028-02-28", "2028-03-01"), 2},
		{"reversed", newJulyNights(7, 3), 0},
		{"zero value", NightRange{}, 0},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, testCase.nights.Count(), testCase.name)
	}
}

func TestNightRangeIntersect(t *testing.T) {
	t.Parallel()
	nights := newJulyNights(3, 7)
	cases := []struct {
		name            string
		other, expected NightRange
	}{
		{"partial overlap", newJulyNights(6, 8), newJulyNights(6, 7)},
		{"subset", newJulyNights(4, 5), newJulyNights(4, 5)},
		{"adjacent", newJulyNights(7, 9), NightRange{}},
		{"disjoint", newJulyNights(10, 12), NightRange{}},
		{"zero value", NightRange{}, NightRange{}},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, nights.Intersect(testCase.other), testCase.name)
		assert.Equal(t, testCase.expected, testCase.other.Intersect(nights), testCase.name)
	}
}

func TestNightRangeContains(t *testing.T) {
	t.Parallel()
	cases := map[NightRange]bool{
		newJulyNights(3, 7): true,
		newJulyNights(4, 5): true,
		{}:                  true,
		newJulyNights(2, 7): false,
		newJulyNights(3, 8): false,
	}
	for other, expected := range cases {
		assert.Equal(t, expected, newJulyNights(3, 7).Contains(other), "other %v", other)
	}
}
