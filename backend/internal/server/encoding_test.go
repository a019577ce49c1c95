package server

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzEncodedTextIsStorableUnlessItContainsNUL(f *testing.F) {
	for _, value := range []string{"Sjøhytta", "a\x00b", `C:\u0000`, "\\\x00", `\\u0000`} {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		document, err := json.Marshal(value)
		require.NoError(t, err)

		require.Equal(t, !strings.Contains(value, "\x00"), isStorableJSON(string(document)))
	})
}
