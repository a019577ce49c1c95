package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
	"kinstay/internal/text"
)

func TestNormalizeLine(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"  Lake House ":    "Lake House",
		"Lake\r\n\tHouse":  "Lake House",
		"Lake\u00a0 House": "Lake House",
		"Sjøhytta <b>":     "Sjøhytta <b>",
		"👩\u200d👧 family":  "👩\u200d👧 family",
	}
	for input, expected := range cases {
		assert.Equal(t, expected, text.NormalizeLine(input))
	}
}

func TestNormalizeMultiline(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"\n Milk \n":         "Milk",
		"Milk\r\n\r\n  Eggs": "Milk\n\n  Eggs",
		" \n ":               "",
	}
	for input, expected := range cases {
		assert.Equal(t, expected, text.NormalizeMultiline(input))
	}
}

func TestFormatCount(t *testing.T) {
	t.Parallel()
	for count, expected := range map[int]string{0: "0 nights", 1: "1 night", 2: "2 nights"} {
		assert.Equal(t, expected, text.FormatCount(count, "night"))
	}
}

func TestFormatDateRange(t *testing.T) {
	t.Parallel()
	cases := []struct{ start, end, expected string }{
		{"2027-07-03", "2027-07-07", "Jul 3 – 7, 2027"},
		{"2027-10-30", "2027-11-01", "Oct 30 – Nov 1, 2027"},
		{"2027-12-28", "2028-01-03", "Dec 28, 2027 – Jan 3, 2028"},
		{"2027-07-03", "2028-07-01", "Jul 3, 2027 – Jul 1, 2028"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, text.FormatDateRange(testutil.ParseDate(testCase.start), testutil.ParseDate(testCase.end)))
	}
}
