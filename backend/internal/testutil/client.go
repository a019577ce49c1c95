package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
)

// JSON is a request body for the cases that a generated type cannot express briefly.
type JSON = map[string]any

// Client calls the API as one user. Every response is validated against openapi.yaml.
type Client struct {
	api.User
	Token string

	server *Server
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request with body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request with body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends a request with body as JSON, or with no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.SendRequest(method, path, http.Header{}, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// SendRequest sends a request with header, body and the client's bearer token.
func (c *Client) SendRequest(method, path string, header http.Header, body io.Reader) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, WasCompressed: httpResponse.Uncompressed, t: t}
	response.assertMatchesContract(request)
	return response
}
