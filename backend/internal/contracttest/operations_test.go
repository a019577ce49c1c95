package contracttest

import (
	"fmt"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	contract "kinstay/api"
	"kinstay/internal/testutil"
)

// publicOperationIDs need no session.
var publicOperationIDs = []string{
	"downloadCalendarFeed",
	"getGuestPage",
	"getGuestPhoto",
	"getHealth",
	"previewInvite",
	"requestSignIn",
	"verifySignIn",
}

// accountOperationIDs need a session but no membership of a group.
var accountOperationIDs = []string{
	"acceptInvite",
	"createGroup",
	"deleteAccount",
	"getCurrentUser",
	"getNotificationSettings",
	"listBlockedUsers",
	"listCurrencies",
	"listGroups",
	"listReceivedInvites",
	"openEventStream",
	"previewAccountDeletion",
	"previewCommunityInvite",
	"registerDevice",
	"removeAvatar",
	"setAvatar",
	"setNotificationPreference",
	"signOut",
	"unblockUser",
	"updateCurrentUser",
	"uploadMedia",
}

// requestBuilders covers every other operation.
var requestBuilders = lo.Assign(
	albumRequestBuilders,
	boardRequestBuilders,
	bookingRequestBuilders,
	bookingRuleRequestBuilders,
	communityRequestBuilders,
	contactRequestBuilders,
	costRequestBuilders,
	calendarFeedRequestBuilders,
	groupRequestBuilders,
	guideRequestBuilders,
	notificationRequestBuilders,
	propertyRequestBuilders,
	weatherRequestBuilders,
)

// requestBuilder creates in group whatever an operation needs, and returns a request that succeeds
// for group.Admin, who is also the financial admin.
type requestBuilder func(group *testutil.Group) request

type request struct {
	// pathValues replace the path's parameters, in order.
	pathValues []any
	query      string
	body       any
}

type operation struct {
	id         string
	method     string
	path       string
	parameters openapi3.Parameters
	// bodySchema is nil unless the operation takes a JSON body.
	bodySchema *openapi3.Schema
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func listOperations(t *testing.T) []operation {
	t.Helper()
	document, err := contract.LoadDocument()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{
				id:         definition.OperationID,
				method:     method,
				path:       path,
				parameters: slices.Concat(pathItem.Parameters, definition.Parameters),
				bodySchema: findBodySchema(definition),
			})
		}
	}
	return operations
}

func findBodySchema(definition *openapi3.Operation) *openapi3.Schema {
	if definition.RequestBody == nil {
		return nil
	}
	mediaType := definition.RequestBody.Value.GetMediaType("application/json")
	if mediaType == nil {
		return nil
	}
	return mediaType.Schema.Value
}

func (o operation) sendRequest(client *testutil.Client, r request) *testutil.Response {
	path := fmt.Sprintf(pathParameterPattern.ReplaceAllString(o.path, "%v"), r.pathValues...)
	return client.SendJSON(o.method, path+"?"+r.query, r.body)
}

// buildGroupRequest serves the operations that take only a group ID.
func buildGroupRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.ID}}
}

// buildPropertyRequest serves the operations that take only a property ID.
func buildPropertyRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.Property.ID}}
}
