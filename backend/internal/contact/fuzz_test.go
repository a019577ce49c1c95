package contact

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzPhoneURIHoldsOnlyTheTypedDigits(f *testing.F) {
	for _, phone := range []string{"(603) 555-0142", "+46 (0)70-174 06 05", "Cell: +49 171/3920012 ext. 12 (home)"} {
		f.Add(phone)
	}
	f.Fuzz(func(t *testing.T, phone string) {
		uri, isDialable := buildPhoneURI(phone)
		if !isDialable {
			return
		}

		require.Regexp(t, `^tel:\+?\d{3,18}(,\d{1,6})?$`, uri)
		withoutTrunkPrefix := strings.Replace(formatCharacterPattern.ReplaceAllString(phone, ""), "(0)", "", 1)
		require.Contains(t, []string{extractDigits(phone), extractDigits(withoutTrunkPrefix)}, extractDigits(uri))
	})
}
