package reaction_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestReactionsAreCountedByEmojiInOrderOfFirstUse(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "The dock is in")

	group.Member.AddReaction(post, "😂")
	group.Member.AddReaction(post, "❤️")
	group.Admin.AddReaction(post, "❤️")

	expected := []api.ReactionCount{{Emoji: "😂", Count: 1}, {Emoji: "❤️", Count: 2, HasReacted: true}}
	assert.Equal(t, expected, group.Admin.GetPost(post).Reactions)
}

func TestRepeatedReactionCountsOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "The dock is in")
	group.Member.AddReaction(post, "👍")

	group.Member.AddReaction(post, "👍")

	assert.Equal(t, []api.ReactionCount{{Emoji: "👍", Count: 1}}, group.Admin.GetPost(post).Reactions)
}

func TestRemovalDeletesOnlyThatEmojiOfTheCaller(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "The dock is in")
	group.Admin.AddReaction(post, "👍")
	group.Member.AddReaction(post, "👍")
	group.Member.AddReaction(post, "🎉")

	group.Member.Delete(post.BuildCollectionPath("reactions/👍")).RequireStatus(http.StatusNoContent)

	expected := []api.ReactionCount{{Emoji: "👍", Count: 1}, {Emoji: "🎉", Count: 1, HasReacted: true}}
	assert.Equal(t, expected, group.Member.GetPost(post).Reactions)
}

func TestCommentHasItsOwnReactions(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "The dock is in")

	group.Admin.AddReaction(group.Member.CreateComment(post, "Thanks"), "❤️")

	assert.Equal(t, []api.ReactionCount{{Emoji: "❤️", Count: 1}}, group.Member.ListComments(post)[0].Reactions)
	assert.Empty(t, group.Member.GetPost(post).Reactions)
}

func TestUnknownEmojiIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "The dock is in")

	group.Member.Put(post.BuildCollectionPath("reactions/like"), nil).RequireFieldError("emoji")
}
