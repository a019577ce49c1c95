package contracttest

import (
	"encoding/json"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

const (
	locationBody = "body"
	// firstItemKey selects the first item of an array in input.keys.
	firstItemKey = "0"
)

// input is one parameter or body field of an operation.
type input struct {
	// location is "path", "query" or "body".
	location string
	// keys is the parameter's name, or the path from the body to the field.
	keys   []string
	schema *openapi3.Schema
}

func (o operation) listInputs() []input {
	inputs := lo.Map(o.parameters, func(parameter *openapi3.ParameterRef, _ int) input {
		return input{location: parameter.Value.In, keys: []string{parameter.Value.Name}, schema: parameter.Value.Schema.Value}
	})
	if o.bodySchema != nil {
		inputs = append(inputs, listFields(o.bodySchema, nil)...)
	}
	return inputs
}

// listFields returns the fields at every depth of schema, which is at parentKeys in the body.
func listFields(schema *openapi3.Schema, parentKeys []string) []input {
	var fields []input
	for _, part := range schema.AllOf {
		fields = append(fields, listFields(part.Value, parentKeys)...)
	}
	children := schema.Properties
	if schema.Items != nil {
		children = openapi3.Schemas{firstItemKey: schema.Items}
	}
	for key, child := range children {
		keys := append(slices.Clone(parentKeys), key)
		fields = append(fields, input{location: locationBody, keys: keys, schema: child.Value})
		fields = append(fields, listFields(child.Value, keys)...)
	}
	return fields
}

// replaceInput returns a copy of r in which target has the value of the JSON literal.
func (o operation) replaceInput(r request, target input, literal string) request {
	parameterValue := strings.ReplaceAll(strings.Trim(literal, `"`), `\u0000`, "\x00")
	switch target.location {
	case openapi3.ParameterInPath:
		index := slices.Index(pathParameterPattern.FindAllString(o.path, -1), "{"+target.keys[0]+"}")
		r.pathValues = slices.Clone(r.pathValues)
		r.pathValues[index] = url.PathEscape(parameterValue)
	case openapi3.ParameterInQuery:
		query := lo.Must(url.ParseQuery(r.query))
		query.Set(target.keys[0], parameterValue)
		r.query = query.Encode()
	default:
		r = r.updateField(target, func(any) any { return json.RawMessage(literal) })
	}
	return r
}

// updateField returns a copy of r in which the body field target has the value that update returns.
func (r request) updateField(target input, update func(value any) any) request {
	var body any
	lo.Must0(json.Unmarshal(lo.Must(json.Marshal(r.body)), &body))
	r.body = updateValue(body, target.keys, update)
	return r
}

func updateValue(value any, keys []string, update func(value any) any) any {
	if len(keys) == 0 {
		return update(value)
	}
	if keys[0] == firstItemKey {
		items, _ := value.([]any)
		return []any{updateValue(lo.FirstOrEmpty(items), keys[1:], update)}
	}
	object := value.(map[string]any)
	object[keys[0]] = updateValue(object[keys[0]], keys[1:], update)
	return object
}
