package server

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	contract "kinstay/api"
	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/config"
)

// plainRoute is an operation of the contract whose handler needs the Gin context itself. It passes
// through the same authentication and parameter validation as the generated routes.
type plainRoute struct {
	method string
	path   string
	handle func(c *gin.Context) error
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func newRouter(settings config.Config, logger *slog.Logger, features features) (*gin.Engine, error) {
	document, err := contract.LoadDocument()
	if err != nil {
		return nil, err
	}
	corsConfig := cors.Config{
		AllowOrigins: settings.AllowedOrigins,
		AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders: []string{"Authorization", "Content-Type"},
		MaxAge:       2 * time.Hour,
	}
	if err := corsConfig.Validate(); err != nil {
		return nil, fmt.Errorf("parse ALLOWED_ORIGINS: %w", err)
	}
	router := gin.New()
	router.ContextWithFallback = true
	// Uploads wait for conversion in temporary files, so that their number does not decide memory use.
	router.MaxMultipartMemory = 0
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	router.Use(logRequests(logger), recoverPanics(), setSecurityHeaders, cors.New(corsConfig))
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NotFound()) })
	registerWebApp(router, settings.WebDirectory)

	operations := indexOperations(document)
	apiRoutes := router.Group("", identifyCaller(operations, features.sessions), validateRequest(operations))
	registerGeneratedRoutes(apiRoutes, features.handlers)
	for _, route := range features.plainRoutes {
		apiRoutes.Handle(route.method, route.path, func(c *gin.Context) {
			if err := route.handle(c); err != nil {
				abortWithError(c, err)
			}
		})
	}
	return router, nil
}

// registerGeneratedRoutes replaces each error hook, because the defaults send err.Error() to the client.
func registerGeneratedRoutes(router gin.IRouter, implementation api.StrictServerInterface) {
	handler := api.NewStrictHandlerWithOptions(implementation, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { abortWithError(c, newMalformedRequestError()) },
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{
		// After validation, the parameters that fail to bind are malformed IDs and impossible dates.
		ErrorHandler: func(c *gin.Context, _ error, _ int) { abortWithError(c, apperror.NotFound()) },
	})
}

// detachContext gives a handler a copy of the Gin context. Gin reuses the original for another
// request while the database driver may still be watching it.
func detachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
