package testutil

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	contract "kinstay/api"
	"kinstay/internal/api"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// WasCompressed reports whether the HTTP client decoded Body from gzip.
	WasCompressed bool

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
}

// RequireError stops the test unless the response is an error with this status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	actual := DecodeBody[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, "response body: %s", r.Body)
	return actual
}

// RequireFieldError stops the test unless the response is a 422 that names expectedField.
func (r *Response) RequireFieldError(expectedField string) api.Error {
	r.t.Helper()
	actual := DecodeBody[api.Error](r, http.StatusUnprocessableEntity)
	require.Equal(r.t, &expectedField, actual.Field, "response body: %s", r.Body)
	return actual
}

// DecodeBody requires expectedStatus and decodes the JSON body.
func DecodeBody[T any](r *Response, expectedStatus int) T {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body T
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// DecodeItems requires a 200 list response and returns its items.
func DecodeItems[T any](r *Response) []T {
	r.t.Helper()
	return DecodeBody[struct{ Items []T }](r, http.StatusOK).Items
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := contract.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// assertMatchesContract skips paths outside the contract.
func (r *Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(r.Header.Get("Content-Type"), "application/json"),
		},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "the response to %s %s does not match openapi.yaml", request.Method, route.Path)
}
