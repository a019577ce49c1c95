package board_test

import (
	"context"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
)

// queryCounter is a GORM logger that counts statements.
type queryCounter struct {
	logger.Interface
	queryCount atomic.Int64
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.queryCount.Add(1)
}

func TestMemberWhoBlockedNobodySeesEveryPostNewestFirst(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateFamilyPost(group.Admin, "First")
	group.CreateFamilyPost(group.Member, "Second")

	assert.Equal(t, []string{"Second", "First"}, group.ListPostBodies(group.Member, api.AudienceFamily))
}

func TestCommunityFeedIsEmptyWithoutACommunity(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateFamilyPost(group.Admin, "The dock is in")

	assert.Empty(t, group.ListPostBodies(group.Member, api.AudienceCommunity))
}

func TestNewPostDoesNotShiftTheNextPage(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	for index := range 21 {
		group.CreateFamilyPost(group.Admin, strconv.Itoa(index))
	}
	firstPage := testutil.DecodeBody[api.PostPage](group.Member.Get(group.BuildPath("posts")), http.StatusOK)
	group.CreateFamilyPost(group.Admin, "Newer")

	lastPage := testutil.DecodeBody[api.PostPage](group.Member.Get(group.BuildPath("posts?cursor="+*firstPage.NextCursor)), http.StatusOK)

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "0", lastPage.Items[0].Body)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.Get(group.BuildPath("posts?cursor=abc")).RequireFieldError("cursor")
}

func TestFeedPageTakesAFixedNumberOfQueries(t *testing.T) {
	t.Parallel()
	counter := &queryCounter{Interface: logger.Discard}
	group := testutil.StartGroup(t, func(_ *config.Config, deps *server.Dependencies) { deps.DB.Logger = counter })
	// The session, the membership and the page.
	const expected = 3

	for range 5 {
		post := group.CreateFamilyPost(group.Admin, "The dock is in", group.Admin.UploadPhoto())
		group.Member.CreateComment(post, "Thanks")
		group.Member.AddReaction(post, "👍")
		counter.queryCount.Store(0)

		group.ListPostBodies(group.Member, api.AudienceFamily)

		assert.EqualValues(t, expected, counter.queryCount.Load())
	}
}
