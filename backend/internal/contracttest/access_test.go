package contracttest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestEveryOperationRefusesASignedOutCaller(t *testing.T) {
	t.Parallel()
	client := testutil.StartServer(t).NewAnonymousClient()

	var actualPublicIDs []string
	for _, operation := range listOperations(t) {
		path := pathParameterPattern.ReplaceAllString(operation.path, uuid.NewString())
		if client.SendJSON(operation.method, path, nil).Status != http.StatusUnauthorized {
			actualPublicIDs = append(actualPublicIDs, operation.id)
		}
	}

	require.ElementsMatch(t, publicOperationIDs, actualPublicIDs)
}

func TestEveryOperationHidesAGroupFromNonMembers(t *testing.T) {
	t.Parallel()
	for _, operation := range listOperations(t) {
		if slices.Contains(publicOperationIDs, operation.id) || slices.Contains(accountOperationIDs, operation.id) {
			continue
		}
		t.Run(operation.id, func(t *testing.T) {
			t.Parallel()
			require.Contains(t, requestBuilders, operation.id, "add a requestBuilder for this operation")
			group := testutil.StartGroup(t)
			group.PutRoles(group.Admin, group.Admin, api.RoleAdmin, api.RoleFinancialAdmin).RequireStatus(http.StatusNoContent)
			removedMember := group.AddMember("Elin Lindqvist", api.RoleAdmin, api.RolePropertyAdmin, api.RoleFinancialAdmin)
			group.RemoveMember(removedMember)
			otherAdmin := group.Server.CreateOtherGroup().Admin
			request := requestBuilders[operation.id](group)

			operation.sendRequest(removedMember, request).RequireError(http.StatusNotFound, "not_found")
			operation.sendRequest(otherAdmin, request).RequireError(http.StatusNotFound, "not_found")

			// The request itself is valid, so only the caller explains the refusals.
			response := operation.sendRequest(group.Admin, request)
			require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
		})
	}
}
