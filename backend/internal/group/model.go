// Package group manages groups and their memberships, and holds the authorization checks that every
// feature uses.
package group

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"kinstay/internal/auth"
	"kinstay/internal/database"
)

// The roles of a Membership. None implies RoleFinancialAdmin.
const (
	RoleAdmin          = "admin"
	RolePropertyAdmin  = "propertyAdmin"
	RoleFinancialAdmin = "financialAdmin"
)

// The statuses of a Membership.
const (
	StatusActive  = "active"
	StatusRemoved = "removed"
)

// Group is what users call a family.
type Group struct {
	ID        uuid.UUID
	Name      string
	CreatedAt time.Time
}

// Membership is a user's roles in a group. The row remains after removal.
type Membership struct {
	GroupID         uuid.UUID          `gorm:"primaryKey"`
	UserID          uuid.UUID          `gorm:"primaryKey"`
	Roles           pq.StringArray     `gorm:"type:text[]"`
	PropertyAdminOf database.UUIDArray `gorm:"type:uuid[]"`
	Status          string
	RemovedAt       *time.Time

	// Group and User are set only by a query that joins them.
	Group *Group
	User  *auth.User
}
