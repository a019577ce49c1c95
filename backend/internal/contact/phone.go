package contact

import (
	"regexp"
	"strings"
)

const (
	minPhoneDigitCount = 3
	// maxPhoneDigitCount is the 15 digits of E.164 after an international prefix such as 011.
	maxPhoneDigitCount = 18
	// maxAreaCodeDigitCount tells the slash in "+49 171/1234567" from one between two numbers.
	maxAreaCodeDigitCount = 6
)

var (
	phonePattern = regexp.MustCompile(`(?i)^` +
		`(?:\pL[\pL .]*:? ?)?` + // a label such as "Cell:"
		`(\(?\+?[\d ()./\p{Pd}]+)` + // the number
		`(?:,? ?\(?(?:ext\.?|extension|x|#|,):? ?(\d{1,6})\)?)?` + // its extension
		`(?: ?\([\pL .]+\))?$`) // a label such as "(cell)"
	// Address books put invisible direction marks around a copied number.
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	nonDigitPattern        = regexp.MustCompile(`\D`)
)

// buildPhoneURI returns the tel: URI that dials phone, or false unless phone holds exactly one number.
func buildPhoneURI(phone string) (string, bool) {
	match := phonePattern.FindStringSubmatch(formatCharacterPattern.ReplaceAllString(phone, ""))
	if match == nil {
		return "", false
	}
	prefix, number, extension := "tel:", match[1], match[2]
	if strings.Contains(number, "+") {
		prefix += "+"
	}
	// In "+46 (0)70…", the trunk prefix is not dialled after the country code.
	if strings.Index(number, "(0)") > 0 {
		number = strings.Replace(number, "(0)", "", 1)
	}
	if areaCode, _, hasSlash := strings.Cut(number, "/"); hasSlash && len(extractDigits(areaCode)) > maxAreaCodeDigitCount {
		return "", false
	}
	digits := extractDigits(number)
	if len(digits) < minPhoneDigitCount || len(digits) > maxPhoneDigitCount {
		return "", false
	}
	if extension != "" {
		// A comma makes both iOS and Android pause and then dial the rest.
		digits += "," + extension
	}
	return prefix + digits, true
}

func extractDigits(value string) string {
	return nonDigitPattern.ReplaceAllString(value, "")
}
