package testutil

import (
	"net/http"
	"testing"

	"kinstay/internal/api"
)

// StartLinkedGroups returns the groups of StartGroup and CreateOtherGroup, both in Pine Lake.
func StartLinkedGroups(t testing.TB) (group, linkedGroup *Group) {
	t.Helper()
	group = StartGroup(t)
	linkedGroup = group.Server.CreateOtherGroup()
	group.CreateCommunity("Pine Lake")
	linkedGroup.PutCommunity(group.CreateCommunityInvite()).RequireStatus(http.StatusNoContent)
	return group, linkedGroup
}

// CreateThirdGroup creates the Tanaka family, which shares no member with the other two groups.
func (s *Server) CreateThirdGroup() *Group {
	s.t.Helper()
	return s.createGroup("Tanaka family", "Yui Tanaka", "Ken Tanaka")
}

// CreateCommunity starts a community as the group's admin.
func (g *Group) CreateCommunity(name string) {
	g.Server.t.Helper()
	g.Admin.Post(g.BuildPath("community"), api.CommunityInput{Name: name}).RequireStatus(http.StatusNoContent)
}

// CreateCommunityInvite creates a link to the group's community as its admin.
func (g *Group) CreateCommunityInvite() api.CommunityInvite {
	g.Server.t.Helper()
	return DecodeBody[api.CommunityInvite](g.Admin.Put(g.BuildPath("community/invite"), nil), http.StatusOK)
}

// PutCommunity sends the admin's request to join the community of invite.
func (g *Group) PutCommunity(invite api.CommunityInvite) *Response {
	g.Server.t.Helper()
	return g.Admin.Put(g.BuildPath("community"), JSON{"token": invite.Token})
}

// LeaveCommunity leaves the community as the group's admin.
func (g *Group) LeaveCommunity() {
	g.Server.t.Helper()
	g.Admin.Delete(g.BuildPath("community")).RequireStatus(http.StatusNoContent)
}

// GetCommunity returns the group's community as reader sees it, or nil.
func (g *Group) GetCommunity(reader *Client) *api.Community {
	g.Server.t.Helper()
	return DecodeBody[api.GetCommunity200JSONResponse](reader.Get(g.BuildPath("community")), http.StatusOK).Community
}
