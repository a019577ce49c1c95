package content_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/testutil"
)

func TestAccountDeletionKeepsOnlyWhatOthersWrote(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "Who can come?")
	group.CreateFamilyPost(group.Member, "The dock is in")
	reply := group.Admin.CreateReply(post, group.Member.CreateComment(post, "Count me in"), "Thanks")
	group.Member.AddReaction(post, "👍")
	group.Member.ReportItem(reply)
	group.Member.BlockUser(group.Admin)
	group.Admin.BlockUser(group.Member)

	group.Member.Delete("/me").RequireStatus(http.StatusNoContent)

	for table, expected := range map[string]int{"posts": 1, "comments": 1, "reactions": 0, "reports": 0, "blocks": 0} {
		assert.Equal(t, expected, group.Server.CountRows(table), table)
	}
}
