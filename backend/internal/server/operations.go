package server

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

// operationIndex finds the contract's operation for a Gin route, keyed as "GET /bookings/:bookingId".
type operationIndex map[string]*routers.Route

func indexOperations(document *openapi3.T) operationIndex {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			index[method+" "+toGinPath.Replace(path)] = route
		}
	}
	return index
}

// getRoute panics for a route that the contract lacks, so that none is served unchecked.
func (index operationIndex) getRoute(c *gin.Context) *routers.Route {
	key := c.Request.Method + " " + c.FullPath()
	route, ok := index[key]
	if !ok {
		panic("openapi.yaml has no operation for " + key)
	}
	return route
}
