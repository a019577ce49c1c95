package testutil

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/api"
)

// Item identifies a post, a photo or a comment.
type Item struct {
	Type api.ContentType
	ID   uuid.UUID
}

// NewPhotoItem returns the Item of photo.
func NewPhotoItem(photo api.Photo) Item {
	return Item{Type: api.ContentTypePhoto, ID: photo.ID}
}

// BuildPath returns "/posts/{id}", "/photos/{id}" or "/comments/{id}".
func (i Item) BuildPath() string {
	return fmt.Sprintf("/%ss/%s", i.Type, i.ID)
}

// BuildCollectionPath returns the path of the item's comments, reactions or reports.
func (i Item) BuildCollectionPath(collection string) string {
	return fmt.Sprintf("/content/%s/%s/%s", i.Type, i.ID, collection)
}

// NewPostCreation returns a request body with a new ID.
func NewPostCreation(audience api.Audience, body string, photoKeys ...uuid.UUID) api.PostCreation {
	input := api.PostInput{Body: body, PhotoKeys: new(append([]uuid.UUID{}, photoKeys...))}
	return api.PostCreation{ID: uuid.New(), Audience: audience, PostInput: input}
}

// CreateFamilyPost posts to the group.
func (g *Group) CreateFamilyPost(author *Client, body string, photoKeys ...uuid.UUID) Item {
	g.Server.t.Helper()
	return g.CreatePost(author, NewPostCreation(api.AudienceFamily, body, photoKeys...))
}

// CreateCommunityPost posts to the group's community.
func (g *Group) CreateCommunityPost(author *Client, body string, photoKeys ...uuid.UUID) Item {
	g.Server.t.Helper()
	return g.CreatePost(author, NewPostCreation(api.AudienceCommunity, body, photoKeys...))
}

// CreatePost sends creation and requires it to succeed.
func (g *Group) CreatePost(author *Client, creation api.PostCreation) Item {
	g.Server.t.Helper()
	post := DecodeBody[api.Post](author.Post(g.BuildPath("posts"), creation), http.StatusCreated)
	return Item{Type: api.ContentTypePost, ID: post.ID}
}

// ListPostBodies returns the texts on the first page of the group's feed for audience.
func (g *Group) ListPostBodies(reader *Client, audience api.Audience) []string {
	g.Server.t.Helper()
	posts := DecodeItems[api.Post](reader.Get(g.BuildPath("posts?audience=" + string(audience))))
	return lo.Map(posts, func(post api.Post, _ int) string { return post.Body })
}

// GetPost returns post as the client now sees it.
func (c *Client) GetPost(post Item) api.Post {
	c.server.t.Helper()
	return DecodeBody[api.Post](c.Get(post.BuildPath()), http.StatusOK)
}

// NewCommentCreation returns a request body with a new ID. parentID may be nil.
func NewCommentCreation(body string, parentID *uuid.UUID) api.CommentCreation {
	return api.CommentCreation{ID: uuid.New(), ParentID: parentID, CommentInput: api.CommentInput{Body: body}}
}

// PostComment sends the request that comments on target.
func (c *Client) PostComment(target Item, creation api.CommentCreation) *Response {
	c.server.t.Helper()
	return c.Post(target.BuildCollectionPath("comments"), creation)
}

// CreateComment comments on target.
func (c *Client) CreateComment(target Item, body string) Item {
	c.server.t.Helper()
	return c.createComment(target, NewCommentCreation(body, nil))
}

// CreateReply replies to parent, a comment on target.
func (c *Client) CreateReply(target, parent Item, body string) Item {
	c.server.t.Helper()
	return c.createComment(target, NewCommentCreation(body, &parent.ID))
}

func (c *Client) createComment(target Item, creation api.CommentCreation) Item {
	c.server.t.Helper()
	return Item{Type: api.ContentTypeComment, ID: DecodeBody[api.Comment](c.PostComment(target, creation), http.StatusCreated).ID}
}

// ListComments returns the first page of comments on target.
func (c *Client) ListComments(target Item) []api.Comment {
	c.server.t.Helper()
	return DecodeItems[api.Comment](c.Get(target.BuildCollectionPath("comments")))
}

// AddReaction reacts to target with emoji.
func (c *Client) AddReaction(target Item, emoji string) {
	c.server.t.Helper()
	c.Put(target.BuildCollectionPath("reactions/"+emoji), nil).RequireStatus(http.StatusNoContent)
}
