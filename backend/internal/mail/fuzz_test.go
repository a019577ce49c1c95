package mail_test

import (
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/mail"
)

func FuzzNormalizedAddressIsOneStableBareAddress(f *testing.F) {
	for _, input := range []string{" Member@Example.com\n", "Maja Berg <maja@example.com>", "mailto:o’brien@sjø.no", `"maja"@example.com (home)`} {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := mail.NormalizeAddress(input)
		if err != nil {
			return
		}

		parsed, err := netmail.ParseAddress(expected)
		require.NoError(t, err)
		require.Equal(t, &netmail.Address{Address: expected}, parsed)

		actual, err := mail.NormalizeAddress(expected)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
