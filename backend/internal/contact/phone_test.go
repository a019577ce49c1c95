package contact

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildPhoneURIReadsUsualNotations(t *testing.T) {
	t.Parallel()
	for phone, expected := range map[string]string{
		"(603) 555-0142":                     "tel:6035550142",
		"603.555.0142":                       "tel:6035550142",
		"603–555–0142":                       "tel:6035550142",
		"+1 603 555 0142":                    "tel:+16035550142",
		"(+47) 912 34 567":                   "tel:+4791234567",
		"070-174 06 05":                      "tel:0701740605",
		"+46 (0)70-174 06 05":                "tel:+46701740605",
		"0046 (0)70-174 06 05":               "tel:0046701740605",
		"(0)70-174 06 05":                    "tel:0701740605",
		"+49 171/3920012":                    "tel:+491713920012",
		"112":                                "tel:112",
		"603-555-0142 ext. 12":               "tel:6035550142,12",
		"603-555-0142, Ext 12":               "tel:6035550142,12",
		"603-555-0142 (ext 12)":              "tel:6035550142,12",
		"6035550142x12":                      "tel:6035550142,12",
		"6035550142,12":                      "tel:6035550142,12",
		"Cell: +1 603-555-0142":              "tel:+16035550142",
		"Tel. 603-555-0142":                  "tel:6035550142",
		"603-555-0142 (after hours)":         "tel:6035550142",
		"\u202a+1 (603) 555\u20110142\u202c": "tel:+16035550142",
	} {
		actual, isDialable := buildPhoneURI(phone)

		assert.True(t, isDialable, phone)
		assert.Equal(t, expected, actual, phone)
	}
}

func TestBuildPhoneURIRefusesTextThatWouldDialAWrongNumber(t *testing.T) {
	t.Parallel()
	for _, phone := range []string{
		"ask Ray",
		"12",
		"1-800-PLUMBER",
		"555-0142 / 555-0143",
		"555-0142, 555-0143",
		"555-0142 or 555-0143",
		"603-555-0142 603-555-0143",
		"603-555-0142 (after 5)",
		"603+555",
	} {
		_, isDialable := buildPhoneURI(phone)

		assert.False(t, isDialable, phone)
	}
}
