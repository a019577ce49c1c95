// Package auth signs users in by email and manages their sessions.
package auth

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. DisplayName is empty until the user chooses one.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	AvatarKey   *uuid.UUID
	CreatedAt   time.Time
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// signInRequest is one emailed code and link. Using either consumes both.
type signInRequest struct {
	ID        uuid.UUID
	Email     string
	ClientIP  string
	CodeHash  string
	TokenHash string
	CreatedAt time.Time
	UsedAt    *time.Time
}

// signInFailure counts the recent wrong codes for an address.
type signInFailure struct {
	Email        string `gorm:"primaryKey"`
	FailureCount int
	LastFailedAt time.Time
}
