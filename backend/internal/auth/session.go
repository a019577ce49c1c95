package auth

import (
	"context"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/caller"
	"kinstay/internal/database"
	"kinstay/internal/realtime"
)

// SignIn is a new session's bearer token and its user.
type SignIn struct {
	Token string
	User  User
}

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// createSession starts a one-year session for email, creating the user on a first sign-in.
func (s *Service) createSession(ctx context.Context, tx *gorm.DB, email string) (SignIn, error) {
	if err := gorm.G[User](tx, clause.OnConflict{DoNothing: true}).Create(ctx, &User{ID: uuid.New(), Email: email}); err != nil {
		return SignIn{}, err
	}
	user, err := gorm.G[User](tx).Where("email = ?", email).Take(ctx)
	if err != nil {
		return SignIn{}, err
	}
	session := Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.clock.Now().AddDate(1, 0, 0)}
	if err := gorm.G[Session](tx).Create(ctx, &session); err != nil {
		return SignIn{}, err
	}

	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)},
		SessionID:        session.ID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign session token: %w", err)
	}
	return SignIn{Token: token, User: user}, nil
}

// Authenticate returns the identity behind token, provided that its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (caller.Identity, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return caller.Identity{}, apperror.Unauthenticated()
	}
	session, err := database.FindRow(ctx, gorm.G[Session](s.db).Where("id = ?", claims.SessionID))
	if err != nil {
		return caller.Identity{}, err
	}
	if session == nil {
		return caller.Identity{}, apperror.Unauthenticated()
	}
	return caller.Identity{UserID: session.UserID, SessionID: session.ID}, nil
}

// RevokeSession ends a session and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := gorm.G[Session](tx).Where("id = ?", sessionID).Delete(ctx); err != nil {
			return err
		}
		return realtime.DisconnectSession(ctx, tx, sessionID)
	})
}
