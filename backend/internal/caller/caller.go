// Package caller carries the authenticated user and session in a request's context.
package caller

import (
	"context"

	"github.com/google/uuid"
)

// Identity names an authenticated user and the session that they used.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type (
	identityKey struct{}
	clientIPKey struct{}
)

// WithIdentity returns a context that carries identity.
func WithIdentity(ctx context.Context, identity Identity) context.Context {
	return context.WithValue(ctx, identityKey{}, identity)
}

// GetUserID returns the caller's user ID, or uuid.Nil in a public operation.
func GetUserID(ctx context.Context) uuid.UUID {
	identity, _ := ctx.Value(identityKey{}).(Identity)
	return identity.UserID
}

// GetSessionID returns the caller's session ID, or uuid.Nil in a public operation.
func GetSessionID(ctx context.Context) uuid.UUID {
	identity, _ := ctx.Value(identityKey{}).(Identity)
	return identity.SessionID
}

// WithClientIP returns a context that carries clientIP.
func WithClientIP(ctx context.Context, clientIP string) context.Context {
	return context.WithValue(ctx, clientIPKey{}, clientIP)
}

// GetClientIP returns the IP address that the request came from.
func GetClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	return clientIP
}
