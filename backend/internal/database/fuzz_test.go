package database

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAcceptedCursorHasADateThatPostgreSQLReads(f *testing.F) {
	for _, cursor := range []string{"2027-03-01_42", "0000-01-01_1", "2027-02-30_1"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		date, _, err := parseDatedCursor(cursor)
		if err != nil {
			require.Equal(t, newCursorError(), err)
			return
		}

		require.True(t, date.IsValid())
		require.Positive(t, date.Year)
		require.Regexp(t, "^"+date.String()+`_[-+]?\d+$`, cursor)
	})
}
