package property

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/realtime"
)

// Service manages properties.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListProperties returns a group's properties, oldest first.
func (s *Service) ListProperties(ctx context.Context, callerID, groupID uuid.UUID) ([]Property, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	return queryDetails(s.db).Where("group_id = ?", groupID).Order("sort_order").Find(ctx)
}

// CreateProperty adds a property to a group.
func (s *Service) CreateProperty(ctx context.Context, callerID, groupID uuid.UUID, input Input) (Property, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Property, error) {
		if err := group.RequireAdmin(ctx, tx, callerID, groupID); err != nil {
			return Property{}, err
		}
		property := Property{ID: uuid.New(), GroupID: groupID}
		if err := input.applyTo(&property); err != nil {
			return Property{}, err
		}
		if err := gorm.G[Property](tx).Create(ctx, &property); err != nil {
			return Property{}, err
		}
		return property, publishUpdate(ctx, tx, property)
	})
}

// UpdateProperty replaces a property's details.
func (s *Service) UpdateProperty(ctx context.Context, callerID, propertyID uuid.UUID, input Input) (Property, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Property, error) {
		property, err := requireGroupAdmin(ctx, tx, callerID, propertyID)
		if err != nil {
			return Property{}, err
		}
		if err := input.applyTo(&property); err != nil {
			return Property{}, err
		}
		// Select makes GORM write a cleared location, which it would skip as a zero value.
		update := gorm.G[Property](tx).Select("name", "color", "timezone", "latitude", "longitude").Where("id = ?", propertyID)
		if _, err := update.Updates(ctx, property); err != nil {
			return Property{}, err
		}
		if err := publishUpdate(ctx, tx, property); err != nil {
			return Property{}, err
		}
		return getDetails(ctx, tx, propertyID)
	})
}

// SetArchived archives or restores a property.
func (s *Service) SetArchived(ctx context.Context, callerID, propertyID uuid.UUID, archived bool) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		property, err := requireGroupAdmin(ctx, tx, callerID, propertyID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[Property](tx).Where("id = ?", propertyID).Update(ctx, "archived", archived); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, property)
	})
}

// DeleteProperty deletes a property that has no confirmed bookings.
func (s *Service) DeleteProperty(ctx context.Context, callerID, propertyID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		property, err := requireGroupAdmin(ctx, tx, callerID, propertyID)
		if err != nil {
			return err
		}
		if err := LockGroupProperties(ctx, tx, property.GroupID); err != nil {
			return err
		}
		if property, err = getDetails(ctx, tx, propertyID); err != nil {
			return err
		}
		if property.HasBookings {
			return apperror.RuleViolation("property_has_bookings", "", property.Name+" has stays, so it can be archived but not deleted.")
		}
		if _, err := gorm.G[Property](tx).Where("id = ?", propertyID).Delete(ctx); err != nil {
			return err
		}
		if err := group.RevokePropertyAdmins(ctx, tx, property.GroupID, propertyID); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, property)
	})
}

// LockGroupProperties locks a group and then all of its properties, so that no membership or booking
// of the group changes until tx ends.
func LockGroupProperties(ctx context.Context, tx *gorm.DB, groupID uuid.UUID) error {
	if err := group.LockGroup(ctx, tx, groupID); err != nil {
		return err
	}
	_, err := gorm.G[Property](tx, database.RowLock).Select("id").Where("group_id = ?", groupID).Find(ctx)
	return err
}

func getDetails(ctx context.Context, db *gorm.DB, propertyID uuid.UUID) (Property, error) {
	return database.RequireRow(ctx, queryDetails(db).Where("id = ?", propertyID))
}

// queryDetails selects properties with HasBookings.
func queryDetails(db *gorm.DB) gorm.CreateInterface[Property] {
	return gorm.G[Property](db).Select(
		"*, EXISTS (SELECT FROM bookings WHERE property_id = properties.id AND status = 'confirmed') AS has_bookings")
}

func publishUpdate(ctx context.Context, tx *gorm.DB, property Property) error {
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypePropertyUpdated, GroupID: property.GroupID})
}
