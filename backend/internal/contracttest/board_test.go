package contracttest

import (
	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var boardRequestBuilders = map[string]requestBuilder{
	"listPosts":      buildGroupRequest,
	"listReports":    buildGroupRequest,
	"getPost":        newItemRequestBuilder(createPost, nil),
	"deletePost":     newItemRequestBuilder(createPost, nil),
	"updateComment":  newItemRequestBuilder(createComment, api.CommentInput{Body: "Thank you"}),
	"deleteComment":  newItemRequestBuilder(createComment, nil),
	"listComments":   newTargetRequestBuilder(nil),
	"createReport":   newTargetRequestBuilder(api.ReportInput{Reason: "Unkind"}),
	"addReaction":    newTargetRequestBuilder(nil, api.EmojiHeart),
	"removeReaction": newTargetRequestBuilder(nil, api.EmojiHeart),
	"createPost": func(group *testutil.Group) request {
		body := api.PostCreation{ID: uuid.New(), Audience: api.AudienceFamily, PostInput: buildPostInput(group)}
		return request{pathValues: []any{group.ID}, body: body}
	},
	"updatePost": func(group *testutil.Group) request {
		return request{pathValues: []any{createPost(group).ID}, body: buildPostInput(group)}
	},
	"createComment": func(group *testutil.Group) request {
		return newTargetRequestBuilder(testutil.NewCommentCreation("Thanks", nil))(group)
	},
	"resolveReport": func(group *testutil.Group) request {
		group.Member.ReportItem(createPost(group))
		return request{pathValues: []any{group.ListReports()[0].ID}, body: testutil.JSON{"status": api.ReportResolutionKept}}
	},
	"blockUser": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Member.ID}}
	},
}

// newItemRequestBuilder serves the operations that take the ID of the admin's own post or comment.
func newItemRequestBuilder(createItem func(*testutil.Group) testutil.Item, body any) requestBuilder {
	return func(group *testutil.Group) request {
		return request{pathValues: []any{createItem(group).ID}, body: body}
	}
}

// newTargetRequestBuilder serves the operations whose path starts with a target.
func newTargetRequestBuilder(body any, otherPathValues ...any) requestBuilder {
	return func(group *testutil.Group) request {
		post := group.CreateFamilyPost(group.Member, "The dock is in")
		return request{pathValues: append([]any{post.Type, post.ID}, otherPathValues...), body: body}
	}
}

func buildPostInput(group *testutil.Group) api.PostInput {
	return api.PostInput{Body: "The dock is out", PhotoKeys: &[]api.StorageKey{group.Admin.UploadPhoto()}}
}

func createPost(group *testutil.Group) testutil.Item {
	return group.CreateFamilyPost(group.Admin, "The dock is in")
}

func createComment(group *testutil.Group) testutil.Item {
	return group.Admin.CreateComment(createPost(group), "Thanks")
}
