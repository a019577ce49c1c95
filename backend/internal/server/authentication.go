package server

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"kinstay/internal/auth"
	"kinstay/internal/caller"
)

// identifyCaller puts the client IP and the session's identity into the request context. Only an
// operation that the contract marks `security: []` is reached without a session.
func identifyCaller(operations operationIndex, sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx := caller.WithClientIP(c.Request.Context(), c.ClientIP())
		security := operations.getRoute(c).Operation.Security
		if isPublic := security != nil && len(*security) == 0; !isPublic {
			identity, err := sessions.Authenticate(ctx, readSessionToken(c, security))
			if err != nil {
				abortWithError(c, err)
				return
			}
			ctx = caller.WithIdentity(ctx, identity)
		}
		c.Request = c.Request.WithContext(ctx)
	}
}

func readSessionToken(c *gin.Context, security *openapi3.SecurityRequirements) string {
	if security != nil {
		if _, usesQuery := (*security)[0]["queryToken"]; usesQuery {
			return c.Query("token")
		}
	}
	return strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
}
