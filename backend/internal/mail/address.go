package mail

import (
	netmail "net/mail"
	"regexp"
	"strings"

	"kinstay/internal/apperror"
)

// deliverableAddressPattern excludes what RFC 5322 allows but is a typing mistake here: a quoted local
// part, a domain literal and a domain without a dot.
var deliverableAddressPattern = regexp.MustCompile(`^[^\s"(),:;<>@\[\\\]]+@[^\[\]]+\.[^\[\]]+$`)

// formatCharacterPattern matches the invisible characters in an address copied from a contact or a page.
var formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)

// NormalizeAddress returns the lower-case address in input, which may be padded or pasted as
// "Name <address>". Its error names the request field "email".
func NormalizeAddress(input string) (string, error) {
	// A phone's keyboard types an apostrophe as ’.
	input = strings.ReplaceAll(formatCharacterPattern.ReplaceAllString(input, ""), "’", "'")
	parsed, err := netmail.ParseAddress(strings.TrimPrefix(strings.TrimSpace(input), "mailto:"))
	if err != nil || !deliverableAddressPattern.MatchString(parsed.Address) {
		return "", apperror.InvalidField("email", "Enter an email address like name@example.com.")
	}
	return strings.ToLower(parsed.Address), nil
}
