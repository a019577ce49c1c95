package testutil

import (
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/api"
)

// NewGuideInput returns the guide Check-in with a new step for each of stepTexts.
func NewGuideInput(stepTexts ...string) api.GuideInput {
	steps := lo.Map(stepTexts, func(stepText string, _ int) api.GuideStep { return api.GuideStep{ID: uuid.New(), Text: stepText} })
	return api.GuideInput{Kind: api.GuideKindCheckin, Title: "Check-in", Steps: steps}
}

// PostGuide sends the request that adds a guide to target.
func (c *Client) PostGuide(target api.Property, input api.GuideInput) *Response {
	c.server.t.Helper()
	return c.Post("/properties/"+target.ID.String()+"/guides", input)
}

// CreateGuide adds a guide to g.Property.
func (g *Group) CreateGuide(input api.GuideInput) api.Guide {
	g.Server.t.Helper()
	return DecodeBody[api.Guide](g.Admin.PostGuide(g.Property, input), http.StatusCreated)
}

// PutGuide sends the request that saves edited, starting from its version.
func (c *Client) PutGuide(edited api.Guide) *Response {
	c.server.t.Helper()
	input := api.GuideInput{Kind: edited.Kind, Title: edited.Title, Steps: edited.Steps}
	return c.Put(BuildGuidePath(edited), api.GuideUpdate{Version: edited.Version, GuideInput: input})
}

// ListGuides returns the group's guides as g.Member reads them.
func (g *Group) ListGuides() []api.Guide {
	g.Server.t.Helper()
	return DecodeItems[api.Guide](g.Member.Get(g.BuildPath("guides")))
}

// GetGuestPath returns the path of guide's guest page.
func (g *Group) GetGuestPath(guide api.Guide) string {
	g.Server.t.Helper()
	link := DecodeBody[api.GuestLink](g.Admin.Get(BuildGuidePath(guide)+"/guest-link"), http.StatusOK)
	return strings.TrimPrefix(link.URL, g.Server.Config.PublicURL)
}

// BuildGuidePath returns "/guides/{id}".
func BuildGuidePath(guide api.Guide) string {
	return "/guides/" + guide.ID.String()
}
