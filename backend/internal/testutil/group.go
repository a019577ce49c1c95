package testutil

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"kinstay/internal/api"
)

// Group is a group with an admin, a member without roles and one property.
type Group struct {
	ID       uuid.UUID
	Server   *Server
	Admin    *Client
	Member   *Client
	Property api.Property
}

// StartGroup starts a server and creates the Lindqvist family on it: the admin Maja Berg, the member
// Per Lindqvist and the Lake House in America/Toronto.
func StartGroup(t testing.TB, options ...Option) *Group {
	t.Helper()
	return StartServer(t, options...).createGroup("Lindqvist family", "Maja Berg", "Per Lindqvist")
}

// CreateOtherGroup creates the Okafor family, which shares no member with the group of StartGroup.
func (s *Server) CreateOtherGroup() *Group {
	s.t.Helper()
	return s.createGroup("Okafor family", "Ada Okafor", "Ben Okafor")
}

// CreateUniqueGroup creates a group whose admin and member are new users on every call.
func (s *Server) CreateUniqueGroup() *Group {
	s.t.Helper()
	return s.createGroup("Berg family", "Admin "+uuid.NewString(), "Member "+uuid.NewString())
}

func (s *Server) createGroup(name, adminName, memberName string) *Group {
	s.t.Helper()
	g := &Group{Server: s, Admin: s.CreateUser(adminName)}
	g.ID = DecodeBody[api.Group](g.Admin.Post("/groups", api.GroupInput{Name: name}), http.StatusCreated).ID
	g.Property = g.CreateProperty("Lake House", "America/Toronto")
	g.Member = g.AddMember(memberName)
	return g
}

// BuildPath returns the path of a collection in the group, such as "/groups/{id}/bookings".
func (g *Group) BuildPath(collection string) string {
	return fmt.Sprintf("/groups/%s/%s", g.ID, collection)
}

// ListGroups returns the user's groups, each with the user's roles in it.
func (c *Client) ListGroups() []api.Group {
	c.server.t.Helper()
	return DecodeItems[api.Group](c.Get("/groups"))
}

// CreateShareLink creates an invite that anyone can accept.
func (g *Group) CreateShareLink() api.Invite {
	g.Server.t.Helper()
	return DecodeBody[api.Invite](g.Admin.Post(g.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindLink}), http.StatusCreated)
}

// AddMember joins a new user to the group. A property admin gets g.Property.
func (g *Group) AddMember(displayName string, roles ...api.Role) *Client {
	g.Server.t.Helper()
	member := g.Server.CreateUser(displayName)
	member.AcceptInvite(g.CreateShareLink()).RequireStatus(http.StatusOK)
	if len(roles) > 0 {
		g.PutRoles(g.Admin, member, roles...).RequireStatus(http.StatusNoContent)
	}
	return member
}

// AcceptInvite sends the request that accepts invite.
func (c *Client) AcceptInvite(invite api.Invite) *Response {
	c.server.t.Helper()
	return c.Post("/invite-tokens/"+invite.Token+"/accept", nil)
}

// PutRoles sends actor's request to replace the roles of member. A property admin gets g.Property.
func (g *Group) PutRoles(actor, member *Client, roles ...api.Role) *Response {
	g.Server.t.Helper()
	body := api.MemberRoles{Roles: append([]api.Role{}, roles...), PropertyAdminOf: []uuid.UUID{g.Property.ID}}
	return actor.Put(g.BuildPath("members/"+member.ID.String()+"/roles"), body)
}

// RemoveMember removes member as the group's admin.
func (g *Group) RemoveMember(member *Client) api.MemberRemoval {
	g.Server.t.Helper()
	return DecodeBody[api.MemberRemoval](g.Admin.Delete(g.BuildPath("members/"+member.ID.String())), http.StatusOK)
}

// CreateProperty adds a property without a location.
func (g *Group) CreateProperty(name, timezone string) api.Property {
	g.Server.t.Helper()
	body := api.PropertyInput{Name: name, Color: "#2563eb", Timezone: timezone}
	return DecodeBody[api.Property](g.Admin.Post(g.BuildPath("properties"), body), http.StatusCreated)
}

// PutArchived sends actor's request to archive or restore g.Property.
func (g *Group) PutArchived(actor *Client, archived bool) *Response {
	g.Server.t.Helper()
	return actor.Put("/properties/"+g.Property.ID.String()+"/archived", JSON{"archived": archived})
}
