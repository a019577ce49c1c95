package contracttest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestEveryInputRefusesInvalidValues(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	for _, operation := range listOperationsWithInputs(t) {
		client, validRequest := buildValidRequest(t, instance, operation)

		for _, target := range operation.listInputs() {
			literals := listInvalidLiterals(target.schema)
			if target.keys[0] == "cursor" {
				literals = append(literals, listInvalidCursors()...)
			}
			for _, literal := range literals {
				response := operation.sendRequest(client, operation.replaceInput(validRequest, target, literal))
				assert.True(t, isClientError(response), describeResult(operation, target, literal, response))
			}
		}

		// The request itself is valid, so only the replaced values explain the refusals.
		response := operation.sendRequest(client, validRequest)
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", operation.id, response.Body)
	}
}

func TestNoBoundaryValueCausesAServerError(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	for _, operation := range listOperationsWithInputs(t) {
		client, validRequest := buildValidRequest(t, instance, operation)

		for _, target := range operation.listInputs() {
			for _, literal := range listBoundaryLiterals(target.schema) {
				response := operation.sendRequest(client, operation.replaceInput(validRequest, target, literal))
				assert.Less(t, response.Status, http.StatusInternalServerError, describeResult(operation, target, literal, response))

				// An accepted write may have used up an ID or a version that validRequest holds.
				if !isClientError(response) && operation.method != http.MethodGet {
					client, validRequest = buildValidRequest(t, instance, operation)
				}
			}
		}
	}
}

func TestNoRepeatedArrayItemCausesAServerError(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	repeatItems := func(value any) any {
		items, _ := value.([]any)
		require.NotEmpty(t, items, "each array in a valid request needs an item")
		return slices.Repeat(items, 2)
	}
	for _, operation := range listOperationsWithInputs(t) {
		arrays := lo.Filter(operation.listInputs(), func(target input, _ int) bool { return target.schema.Items != nil })
		for _, target := range arrays {
			client, validRequest := buildValidRequest(t, instance, operation)

			response := operation.sendRequest(client, validRequest.updateField(target, repeatItems))

			assert.Less(t, response.Status, http.StatusInternalServerError, describeResult(operation, target, "repeated items", response))
		}
	}
}

func listOperationsWithInputs(t *testing.T) []operation {
	t.Helper()
	return lo.Filter(listOperations(t), func(o operation, _ int) bool { return len(o.listInputs()) > 0 })
}

// buildValidRequest creates a group on instance, and returns its admin and a request that succeeds for them.
func buildValidRequest(t *testing.T, instance *testutil.Server, o operation) (*testutil.Client, request) {
	t.Helper()
	buildRequest, ok := lo.Assign(requestBuilders, nonMemberRequestBuilders)[o.id]
	require.True(t, ok, "add a requestBuilder for %s", o.id)
	// The sign-ins of so many groups would otherwise reach the rate limits.
	instance.Clock.Advance(15 * time.Minute)
	group := instance.CreateUniqueGroup()
	group.PutRoles(group.Admin, group.Admin, api.RoleAdmin, api.RoleFinancialAdmin).RequireStatus(http.StatusNoContent)
	return group.Admin, buildRequest(group)
}

func isClientError(response *testutil.Response) bool {
	return response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError
}

func describeResult(o operation, target input, value string, response *testutil.Response) string {
	return fmt.Sprintf("%s with %s %s = %.40q answered %d %.200q", o.id, target.location, strings.Join(target.keys, "."), value, response.Status, response.Body)
}
