package booking

import "cloud.google.com/go/civil"

// NightRange holds the nights from Start up to, but not including, End. A night is named by the
// date on which it starts. The zero value is empty.
type NightRange struct {
	Start civil.Date
	End   civil.Date
}

// Count returns the number of nights in r.
func (r NightRange) Count() int {
	return max(0, r.End.DaysSince(r.Start))
}

// Intersect returns the nights that are in both r and other.
func (r NightRange) Intersect(other NightRange) NightRange {
	if other.Start.After(r.Start) {
		r.Start = other.Start
	}
	if other.End.Before(r.End) {
		r.End = other.End
	}
	if !r.Start.Before(r.End) {
		return NightRange{}
	}
	return r
}

// Contains reports whether every night of other is in r.
func (r NightRange) Contains(other NightRange) bool {
	return r.Intersect(other).Count() == other.Count()
}
