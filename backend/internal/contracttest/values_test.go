package contracttest

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	contract "kinstay/api"
)

// listInvalidLiterals returns JSON literals that no input with schema may accept.
func listInvalidLiterals(schema *openapi3.Schema) []string {
	literals := []string{"null", "1e999", "99999999999999999999", "-99999999999999999999", "[[]]"}
	literals = append(literals, quoteAll(`a\u0000b`, "a\xffb", strings.Repeat("9", 20_000))...)
	switch {
	case schema.Format == "uuid":
		return append(literals, quoteAll("not-an-id", uuid.NewString()[:35], uuid.NewString()+"0", strings.Repeat("z", 36))...)
	case schema.Format == "date":
		return append(literals, quoteAll("0000-01-01", "9999-12-31", "10000-01-01", "2027-02-30", "2027-13-01")...)
	case isLocalDateTime(schema):
		return append(literals, quoteAll("0000-01-01T00:00", "9999-12-31T23:59", "2027-02-30T09:00", "2027-03-08T25:61")...)
	case isAmount(schema):
		return append(literals, quoteAll("1000000000", "1e999", "-1", "NaN", "0.000000001")...)
	case schema.MaxLength != nil:
		return append(literals, quoteAll(strings.Repeat("a", int(*schema.MaxLength)+1))...)
	case schema.Min != nil && schema.Max != nil:
		return append(literals, fmt.Sprint(*schema.Min-1), fmt.Sprint(*schema.Max+1), "9999")
	default:
		return literals
	}
}

// listInvalidCursors returns JSON literals that resemble the cursors of the server.
func listInvalidCursors() []string {
	return quoteAll("0000-01-01_1", "2027-02-30_1", "2027-03-01_99999999999999999999", "2027-03-01_", "_", "1.5")
}

// listBoundaryLiterals returns JSON literals at the limits of schema. A rule may still refuse them.
func listBoundaryLiterals(schema *openapi3.Schema) []string {
	switch {
	case schema.Format == "uuid":
		return quoteAll(uuid.Nil.String(), uuid.NewString())
	case schema.Format == "date":
		return quoteAll("1900-01-01", "2199-12-31")
	case isLocalDateTime(schema):
		return quoteAll("1900-01-01T00:00", "2199-12-31T23:59")
	case isAmount(schema):
		return quoteAll("0", "999999999.99")
	case schema.MaxLength != nil:
		return quoteAll("", " ", strings.Repeat("🛶", int(*schema.MaxLength)))
	case schema.Min != nil && schema.Max != nil:
		return []string{fmt.Sprint(*schema.Min), fmt.Sprint(*schema.Max)}
	case schema.Type.Is(openapi3.TypeInteger):
		return []string{"0", "-1", "2147483648", "9223372036854775807"}
	case schema.Type.Is(openapi3.TypeArray):
		return []string{"[]"}
	default:
		return lo.Map(schema.Enum, func(value any, _ int) string { return fmt.Sprintf(`"%v"`, value) })
	}
}

func isLocalDateTime(schema *openapi3.Schema) bool {
	return schema == getSchema("LocalDateTime")
}

func isAmount(schema *openapi3.Schema) bool {
	return schema == getSchema("AmountInput")
}

func getSchema(name string) *openapi3.Schema {
	return lo.Must(contract.LoadDocument()).Components.Schemas[name].Value
}

// quoteAll escapes nothing, so that invalid UTF-8 reaches the server unchanged.
func quoteAll(values ...string) []string {
	return lo.Map(values, func(value string, _ int) string { return `"` + value + `"` })
}
