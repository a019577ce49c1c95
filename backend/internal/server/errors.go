package server

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
)

// statusClientClosedRequest keeps abandoned requests out of the error log. No client reads it.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// abortWithError answers with err's status and user message, and records err for logRequests.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if isUnstorableText(err) {
		err = apperror.RuleViolation("invalid_text", "", "The text has a hidden character that can’t be saved. Try typing it again.")
	}
	appErr, isAppError := apperror.As(err)
	switch {
	case c.Writer.Written():
		c.Abort()
	case isAppError:
		c.AbortWithStatusJSON(statusByKind[appErr.Kind], appErr.ToAPI())
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	default:
		c.AbortWithStatusJSON(http.StatusInternalServerError, api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again."})
	}
}

// isUnstorableText reports whether PostgreSQL refused a NUL or invalid UTF-8 in text or jsonb.
func isUnstorableText(err error) bool {
	return database.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire) || database.HasErrorCode(err, pgerrcode.UntranslatableCharacter)
}
