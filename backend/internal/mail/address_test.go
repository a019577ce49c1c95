package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/mail"
)

func TestNormalizeAddressCleansTypedAndPastedInput(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		" Member@Example.com\n":          "member@example.com",
		"Maja Berg <maja@example.com>":   "maja@example.com",
		"mailto:maja@example.com":        "maja@example.com",
		"\u202amaja@example.com\u200b":   "maja@example.com",
		"o'brien+cabin@mail.example.com": "o'brien+cabin@mail.example.com",
		"o’brien@example.com":            "o'brien@example.com",
	}
	for input, expected := range cases {
		actual, err := mail.NormalizeAddress(input)
		require.NoError(t, err, "input %q", input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeAddressRefusesUndeliverableInput(t *testing.T) {
	t.Parallel()
	inputs := []string{
		"", "maja", "maja@", "maja@example", "maja@example,com", "maja@example..com", "maja berg@example.com",
		"maja@example.com, per@example.com", "maja@example.com\r\nBcc: per@example.com", `"maja berg"@example.com`, "maja@[127.0.0.1]",
	}
	for _, input := range inputs {
		_, err := mail.NormalizeAddress(input)
		assert.ErrorContains(t, err, "like name@example.com", "input %q", input)
	}
}
