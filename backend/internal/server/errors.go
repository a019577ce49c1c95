package server

import (
	"net/http"

	"github.com/gin-gonic/gin"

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
	appErr, isAppError := apperror.As(err)
	switch {
	case c.Writer.Written():
		c.Abort()
	case isAppError:
		c.AbortWithStatusJSON(statusByKind[appErr.Kind], appErr.ToAPI())
	case c.Request.Context().Err() != nil:
		c.AbortWithStatus(statusClientClosedRequest)
	case database.IsConnectionError(err):
		c.AbortWithStatusJSON(http.StatusServiceUnavailable, newDatabaseUnavailableError(err).ToAPI())
	default:
		c.AbortWithStatusJSON(http.StatusInternalServerError, api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again."})
	}
}

func newDatabaseUnavailableError(cause error) *apperror.Error {
	return apperror.Unavailable("Kinstay is unavailable right now. Please try again in a moment.", cause)
}
