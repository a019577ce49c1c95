// Package text cleans the text that users type and formats values for the messages that they read.
package text

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"cloud.google.com/go/civil"
)

var crlfPattern = regexp.MustCompile(`\r+\n`)

// NormalizeLine trims value and collapses each run of white space, line breaks included, to one space.
func NormalizeLine(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// NormalizeMultiline trims value and converts its CRLF line endings to LF.
func NormalizeMultiline(value string) string {
	return strings.TrimSpace(crlfPattern.ReplaceAllString(value, "\n"))
}

// FormatCount returns "1 night" or "3 nights" for a noun whose plural ends in s.
func FormatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// FormatDate returns a date such as "Jul 3, 2027".
func FormatDate(date civil.Date) string {
	return date.In(time.UTC).Format("Jan 2, 2006")
}

// FormatDateTime returns a wall-clock time such as "Jul 3, 2027 at 9:00 AM".
func FormatDateTime(wallTime civil.DateTime) string {
	return FormatDate(wallTime.Date) + wallTime.In(time.UTC).Format(" at 3:04 PM")
}

// FormatDateRange returns a range such as "Jul 3 – 7, 2027", without repeating its month or year.
func FormatDateRange(start, end civil.Date) string {
	startDay := start.In(time.UTC).Format("Jan 2")
	switch {
	case start.Year != end.Year:
		return FormatDate(start) + " – " + FormatDate(end)
	case start.Month != end.Month:
		return startDay + " – " + FormatDate(end)
	default:
		return fmt.Sprintf("%s – %d, %d", startDay, end.Day, end.Year)
	}
}
