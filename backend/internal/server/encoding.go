package server

import (
	"errors"
	"net/url"
	"strings"
	"unicode/utf8"
)

var errUnstorableText = errors.New("request contains NUL or invalid UTF-8")

// isStorableText reports whether PostgreSQL accepts value as text.
func isStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.Contains(value, "\x00")
}

func isStorableURL(requestURL *url.URL) bool {
	query, err := url.QueryUnescape(requestURL.RawQuery)
	return err == nil && isStorableText(query) && isStorableText(requestURL.Path)
}

// isStorableJSON checks document before it is decoded, because decoding replaces invalid UTF-8.
func isStorableJSON(document string) bool {
	withoutEscapedBackslashes := strings.ReplaceAll(document, `\\`, "")
	return isStorableText(document) && !strings.Contains(withoutEscapedBackslashes, `\u0000`)
}
