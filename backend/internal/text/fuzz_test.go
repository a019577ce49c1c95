package text_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kinstay/internal/text"
)

func FuzzNormalizationKeepsEveryWordAndIsIdempotent(f *testing.F) {
	for _, input := range []string{" Lake\u00a0 House ", "Milk\r\n\r\n  Eggs\n", "Milk\r\r\nEggs"} {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		for _, normalize := range []func(string) string{text.NormalizeLine, text.NormalizeMultiline} {
			normalized := normalize(input)

			require.Equal(t, strings.Fields(input), strings.Fields(normalized))
			require.Equal(t, normalized, normalize(normalized))
		}
	})
}
