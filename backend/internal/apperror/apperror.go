// Package apperror defines the errors whose message is written for users.
// Any other error is logged and answered with a generic 500.
package apperror

import (
	"errors"
	"fmt"

	"github.com/samber/lo"

	"kinstay/internal/api"
)

// Kind selects the HTTP status of an Error.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that the caller may see.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Field   string
	// Cause is logged and never sent to the caller.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error { return e.Cause }

// ToAPI returns the response body for e.
func (e *Error) ToAPI() *api.Error {
	return &api.Error{Code: e.Code, Message: e.Message, Field: lo.EmptyableToPtr(e.Field)}
}

// As returns the first *Error in err's chain.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// InvalidField reports an unacceptable value in a request field.
func InvalidField(field, message string) *Error {
	return RuleViolation("invalid_field", field, message)
}

// RuleViolation reports that a well-formed request breaks the rule named by code. field may be empty.
func RuleViolation(code, field, message string) *Error {
	return &Error{Kind: KindInvalid, Code: code, Field: field, Message: message}
}

// Unauthenticated reports a missing, expired or revoked session.
func Unauthenticated() *Error {
	return &Error{Kind: KindUnauthenticated, Code: "unauthenticated", Message: "Please sign in again."}
}

// Forbidden reports that a member lacks a role.
func Forbidden(message string) *Error {
	return &Error{Kind: KindForbidden, Code: "forbidden", Message: message}
}

// NotFound reports a resource that is absent or in another group. It takes no message, so that the
// two cases cannot be told apart.
func NotFound() *Error {
	return &Error{Kind: KindNotFound, Code: "not_found", Message: "We couldn’t find that. It may have been removed."}
}

// Conflict reports an edit made on a stale copy.
func Conflict(message string) *Error {
	return &Error{Kind: KindConflict, Code: "conflict", Message: message}
}

// TooLarge reports a request body over its size limit.
func TooLarge(message string) *Error {
	return &Error{Kind: KindTooLarge, Code: "too_large", Message: message}
}

// RateLimited reports an exhausted rate limit.
func RateLimited(message string) *Error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message}
}

// Unavailable reports the failure of a service that the server depends on.
func Unavailable(message string, cause error) *Error {
	return &Error{Kind: KindUnavailable, Code: "unavailable", Message: message, Cause: cause}
}
