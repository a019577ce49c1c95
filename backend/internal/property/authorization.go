package property

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
)

// RequireMember returns a property and the membership of userID in its group. Passing
// database.RowLock in clauses serializes the transaction with the property's booking writes.
func RequireMember(ctx context.Context, db *gorm.DB, userID, propertyID uuid.UUID, clauses ...clause.Expression) (Property, group.Membership, error) {
	property, err := database.RequireRow(ctx, gorm.G[Property](db, clauses...).Where("id = ?", propertyID))
	if err != nil {
		return Property{}, group.Membership{}, err
	}
	membership, err := group.RequireMembership(ctx, db, userID, property.GroupID)
	if err != nil {
		return Property{}, group.Membership{}, err
	}
	return property, membership, nil
}

func requireGroupAdmin(ctx context.Context, db *gorm.DB, userID, propertyID uuid.UUID) (Property, error) {
	property, membership, err := RequireMember(ctx, db, userID, propertyID)
	if err != nil {
		return Property{}, err
	}
	return property, membership.RequireAdmin()
}

// RequireManager returns a property provided that userID is its property admin or a group admin.
func RequireManager(ctx context.Context, db *gorm.DB, userID, propertyID uuid.UUID, clauses ...clause.Expression) (Property, error) {
	property, membership, err := RequireMember(ctx, db, userID, propertyID, clauses...)
	if err != nil {
		return Property{}, err
	}
	if !membership.HasRole(group.RoleAdmin) && !slices.Contains(membership.PropertyAdminOf, propertyID) {
		return Property{}, apperror.Forbidden("Only an admin of " + property.Name + " can do that.")
	}
	return property, nil
}
