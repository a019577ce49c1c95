package server

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"kinstay/internal/apperror"
)

const maxJSONBodyBytes = 1 << 20

// validateRequest checks the parameters and any JSON body against the contract. A route with another
// kind of body limits and reads that body itself.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := checkRequest(c, operations.getRoute(c)); err != nil {
			abortWithError(c, describeValidationError(err))
		}
	}
}

// checkRequest does not call openapi3filter.ValidateRequest, whose security step buffers every body.
func checkRequest(c *gin.Context, route *routers.Route) error {
	if !isStorableURL(c.Request.URL) {
		return errUnstorableText
	}
	ctx := c.Request.Context()
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      route,
		PathParams: map[string]string{},
		// Without KeepValidatedValue the handler decodes the body again, ignoring case, and "GUESTS"
		// overrides the validated "guests".
		Options: &openapi3filter.Options{KeepValidatedValue: true},
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}
	for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
		for _, parameter := range parameters {
			if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
				return err
			}
		}
	}

	body := route.Operation.RequestBody
	if body == nil || body.Value.GetMediaType(gin.MIMEJSON) == nil {
		return nil
	}
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		return err
	}
	if !isStorableJSON(string(content)) {
		return errUnstorableText
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(content))
	return openapi3filter.ValidateRequestBody(ctx, input, body.Value)
}

// describeValidationError rewrites the validator's error for users.
func describeValidationError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge("That is too much to send at once. The limit is 1 MB.")
	}
	if errors.Is(err, errUnstorableText) {
		return apperror.RuleViolation("invalid_text", "", "The text has a hidden character that can’t be saved. Try typing it again.")
	}
	schemaErr := findInnermostSchemaError(err)
	if schemaErr == nil {
		return newMalformedRequestError()
	}
	field := strings.Join(schemaErr.JSONPointer(), ".")
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	return apperror.InvalidField(field, describeConstraint(schemaErr.Schema, schemaErr.SchemaField))
}

// findInnermostSchemaError looks through the errors that allOf wraps around the one with the field.
func findInnermostSchemaError(err error) *openapi3.SchemaError {
	outer, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return nil
	}
	if inner := findInnermostSchemaError(outer.Unwrap()); inner != nil && outer.SchemaField == "allOf" {
		return inner
	}
	return outer
}

func describeConstraint(schema *openapi3.Schema, keyword string) string {
	switch keyword {
	case "required", "nullable", "minLength":
		return "This can’t be empty."
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("This must be at least %v.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("This can be at most %v.", *schema.Max)
	case "minItems":
		return fmt.Sprintf("Add at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("You can have at most %d.", *schema.MaxItems)
	}
	if message, ok := schema.Extensions["x-format-message"].(string); ok {
		return message
	}
	return "This value isn’t valid."
}

func newMalformedRequestError() *apperror.Error {
	return apperror.RuleViolation("malformed_request", "", "Kinstay couldn’t read that request. Check that the app is up to date.")
}
