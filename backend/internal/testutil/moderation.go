package testutil

import (
	"net/http"

	"kinstay/internal/api"
)

// BlockUser makes the client block other.
func (c *Client) BlockUser(other *Client) {
	c.server.t.Helper()
	c.Put("/blocks/"+other.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

// PostReport sends the request that reports target with the reason "Unkind".
func (c *Client) PostReport(target Item) *Response {
	c.server.t.Helper()
	return c.Post(target.BuildCollectionPath("reports"), api.ReportInput{Reason: "Unkind"})
}

// ReportItem sends PostReport and requires it to succeed.
func (c *Client) ReportItem(target Item) {
	c.server.t.Helper()
	c.PostReport(target).RequireStatus(http.StatusNoContent)
}

// ListReports returns the open reports as the group's admin sees them.
func (g *Group) ListReports() []api.Report {
	g.Server.t.Helper()
	return DecodeItems[api.Report](g.Admin.Get(g.BuildPath("reports")))
}

// PatchReport sends the request that resolves report.
func (c *Client) PatchReport(report api.Report, resolution api.ReportResolution) *Response {
	c.server.t.Helper()
	return c.Patch("/reports/"+report.ID.String(), JSON{"status": resolution})
}

// ResolveFirstReport resolves the oldest open report as the group's admin.
func (g *Group) ResolveFirstReport(resolution api.ReportResolution) {
	g.Server.t.Helper()
	g.Admin.PatchReport(g.ListReports()[0], resolution).RequireStatus(http.StatusNoContent)
}
