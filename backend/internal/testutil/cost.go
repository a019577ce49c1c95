package testutil

import (
	"net/http"

	"github.com/google/uuid"

	"kinstay/internal/api"
)

// PutRate sends the request that sets the rate of property.
func (c *Client) PutRate(property api.Property, nightly, currency string) *Response {
	c.server.t.Helper()
	return c.Put("/properties/"+property.ID.String()+"/rate", api.RateInput{Nightly: nightly, Currency: currency})
}

// SetRate sets the rate of property. The client is a financial admin.
func (c *Client) SetRate(property api.Property, nightly, currency string) {
	c.server.t.Helper()
	c.PutRate(property, nightly, currency).RequireStatus(http.StatusNoContent)
}

// PostExtra sends the request that adds an extra to property.
func (c *Client) PostExtra(property api.Property, name, price string, unit api.ExtraUnit) *Response {
	c.server.t.Helper()
	return c.Post("/properties/"+property.ID.String()+"/extras", api.ExtraInput{Name: name, Price: price, Unit: unit})
}

// CreateExtra adds an extra to a property that has a rate. The client is a financial admin.
func (c *Client) CreateExtra(property api.Property, name, price string, unit api.ExtraUnit) api.Extra {
	c.server.t.Helper()
	return DecodeBody[api.Extra](c.PostExtra(property, name, price, unit), http.StatusCreated)
}

// NewPaymentInput returns a payment by payer in USD on 1 March 2027.
func NewPaymentInput(payer *Client, amount string) api.LedgerEntryInput {
	return api.LedgerEntryInput{UserID: payer.ID, Type: api.LedgerEntryTypePayment, Amount: amount, Currency: "USD", Date: ParseDate("2027-03-01")}
}

// PostLedgerEntry sends actor's request to record an entry with a new ID.
func (g *Group) PostLedgerEntry(actor *Client, input api.LedgerEntryInput) *Response {
	g.Server.t.Helper()
	return actor.Post(g.BuildPath("ledger-entries"), api.LedgerEntryCreation{ID: uuid.New(), LedgerEntryInput: input})
}

// CreateLedgerEntry records an entry as actor, who is a financial admin.
func (g *Group) CreateLedgerEntry(actor *Client, input api.LedgerEntryInput) api.LedgerEntry {
	g.Server.t.Helper()
	return DecodeBody[api.LedgerEntry](g.PostLedgerEntry(actor, input), http.StatusCreated)
}

// ListLedgerEntries returns every page of the entries that reader may see.
func (g *Group) ListLedgerEntries(reader *Client) []api.LedgerEntry {
	g.Server.t.Helper()
	page := DecodeBody[api.LedgerPage](reader.Get(g.BuildPath("ledger-entries")), http.StatusOK)
	entries := page.Items
	for page.NextCursor != nil {
		page = DecodeBody[api.LedgerPage](reader.Get(g.BuildPath("ledger-entries?cursor="+*page.NextCursor)), http.StatusOK)
		entries = append(entries, page.Items...)
	}
	return entries
}

// ListBalances returns the balances that reader may see.
func (g *Group) ListBalances(reader *Client) api.BalanceList {
	g.Server.t.Helper()
	return DecodeBody[api.BalanceList](reader.Get(g.BuildPath("balances")), http.StatusOK)
}
