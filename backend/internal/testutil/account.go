package testutil

import (
	"net/http"
	"regexp"
	"strings"

	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/mail"
)

var (
	codePattern      = regexp.MustCompile(`\d{4} \d{4}`)
	linkTokenPattern = regexp.MustCompile(`/verify\?token=(\w+)`)
)

// SignInCredentials holds the two secrets of a sign-in email.
type SignInCredentials struct {
	Code      string
	LinkToken string
}

// GetLastEmail returns the newest message sent to the address to.
func (s *Server) GetLastEmail(to string) mail.Message {
	s.t.Helper()
	messages := s.Mailer.ListMessages(to)
	require.NotEmpty(s.t, messages, "no email was sent to %s", to)
	return messages[len(messages)-1]
}

// RequestSignIn asks for a sign-in email to the normalized address email and reads it.
func (s *Server) RequestSignIn(email string) SignInCredentials {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/request", JSON{"email": email}).RequireStatus(http.StatusNoContent)
	text := s.GetLastEmail(email).Text
	return SignInCredentials{Code: codePattern.FindString(text), LinkToken: linkTokenPattern.FindStringSubmatch(text)[1]}
}

// SignIn returns a client with a new session for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	response := s.NewAnonymousClient().Post("/auth/verify", JSON{"token": s.RequestSignIn(email).LinkToken})
	result := DecodeBody[api.SignInResult](response, http.StatusOK)
	return &Client{User: result.User, Token: result.Token, server: s}
}

// CreateUser signs in a new user. "Maja Berg" gets the address maja.berg@example.com.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	client := s.SignIn(strings.ToLower(strings.ReplaceAll(displayName, " ", ".")) + "@example.com")
	client.User = DecodeBody[api.User](client.Patch("/me", JSON{"displayName": displayName}), http.StatusOK)
	return client
}

// WithServer returns a client that uses the same session on another instance.
func (c *Client) WithServer(instance *Server) *Client {
	return &Client{User: c.User, Token: c.Token, server: instance}
}
