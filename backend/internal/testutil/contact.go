package testutil

import (
	"net/http"

	"kinstay/internal/api"
)

// NewContactInput returns the plumber Dana Whitfield.
func NewContactInput() api.ContactInput {
	return api.ContactInput{Name: "Dana Whitfield", Trade: "Plumber", Phone: "(603) 555-0142", Notes: "Has a key."}
}

// PostContact sends the request that adds a contact to target.
func (c *Client) PostContact(target api.Property, input api.ContactInput) *Response {
	c.server.t.Helper()
	return c.Post("/properties/"+target.ID.String()+"/contacts", input)
}

// CreateContact adds a contact to g.Property.
func (g *Group) CreateContact(input api.ContactInput) api.Contact {
	g.Server.t.Helper()
	return DecodeBody[api.Contact](g.Admin.PostContact(g.Property, input), http.StatusCreated)
}

// ListContacts returns the group's contacts as g.Member reads them.
func (g *Group) ListContacts() []api.Contact {
	g.Server.t.Helper()
	return DecodeItems[api.Contact](g.Member.Get(g.BuildPath("contacts")))
}

// NewVisitInput returns a visit on date with a note.
func NewVisitInput(date string) api.VisitInput {
	return api.VisitInput{Date: ParseDate(date), Note: "Primed the pump."}
}

// PostVisit sends the request that records a visit of contact on date.
func (c *Client) PostVisit(contact api.Contact, date string) *Response {
	c.server.t.Helper()
	return c.Post(BuildContactPath(contact)+"/visits", NewVisitInput(date))
}

// CreateVisit records a visit of contact on date.
func (c *Client) CreateVisit(contact api.Contact, date string) api.Visit {
	c.server.t.Helper()
	return DecodeBody[api.Visit](c.PostVisit(contact, date), http.StatusCreated)
}

// BuildContactPath returns "/contacts/{id}".
func BuildContactPath(contact api.Contact) string {
	return "/contacts/" + contact.ID.String()
}
