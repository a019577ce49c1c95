package contact

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/property"
	"kinstay/internal/realtime"
	"kinstay/internal/text"
)

const inGroupCondition = "property_id IN (SELECT id FROM properties WHERE group_id = ?)"

// Service reads and writes contacts and their visits.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListContacts returns the contacts of all of a group's properties, by name.
func (s *Service) ListContacts(ctx context.Context, callerID, groupID uuid.UUID) ([]Contact, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	visitsByContactID, err := listRecentVisits(ctx, s.db, groupID)
	if err != nil {
		return nil, err
	}
	contacts, err := gorm.G[Contact](s.db).Where(inGroupCondition, groupID).Order("lower(name), id").Find(ctx)
	for index, contact := range contacts {
		contacts[index].RecentVisits = visitsByContactID[contact.ID]
	}
	return contacts, err
}

// CreateContact adds a contact to a property.
func (s *Service) CreateContact(ctx context.Context, callerID, propertyID uuid.UUID, input api.ContactInput) (Contact, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Contact, error) {
		target, err := property.RequireManager(ctx, tx, callerID, propertyID, database.RowLock)
		if err != nil {
			return Contact{}, err
		}
		contact := Contact{ID: uuid.New(), PropertyID: propertyID}
		if err := contact.applyInput(input); err != nil {
			return Contact{}, err
		}
		if err := gorm.G[Contact](tx).Create(ctx, &contact); err != nil {
			return Contact{}, err
		}
		return contact, publishUpdate(ctx, tx, target)
	})
}

// UpdateContact replaces a contact's details.
func (s *Service) UpdateContact(ctx context.Context, callerID, contactID uuid.UUID, input api.ContactInput) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		contact, target, err := lockManagedContact(ctx, tx, callerID, contactID)
		if err != nil {
			return err
		}
		if err := contact.applyInput(input); err != nil {
			return err
		}
		if _, err := gorm.G[Contact](tx).Where("id = ?", contactID).Select("*").Updates(ctx, contact); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, target)
	})
}

// DeleteContact deletes a contact and its visits.
func (s *Service) DeleteContact(ctx context.Context, callerID, contactID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, target, err := lockManagedContact(ctx, tx, callerID, contactID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[Contact](tx).Where("id = ?", contactID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, target)
	})
}

func (c *Contact) applyInput(input api.ContactInput) error {
	phone := text.NormalizeLine(input.Phone)
	phoneURI, isDialable := buildPhoneURI(phone)
	if phone != "" && !isDialable {
		return apperror.InvalidField("phone", "Enter one number in digits, such as (603) 555-0142 ext. 12. Other numbers can go in the notes.")
	}
	c.Name = text.NormalizeLine(input.Name)
	c.Trade = text.NormalizeLine(input.Trade)
	c.Phone, c.PhoneURI = phone, phoneURI
	c.Notes = text.NormalizeMultiline(input.Notes)
	return nil
}

// requireContactProperty returns a contact's property, provided that callerID is in its group.
func requireContactProperty(ctx context.Context, db *gorm.DB, callerID, contactID uuid.UUID, clauses ...clause.Expression) (property.Property, error) {
	contact, err := getContact(ctx, db, contactID, clauses...)
	if err != nil {
		return property.Property{}, err
	}
	target, _, err := property.RequireMember(ctx, db, callerID, contact.PropertyID)
	return target, err
}

// lockManagedContact returns a contact and its property, provided that callerID manages the property.
func lockManagedContact(ctx context.Context, tx *gorm.DB, callerID, contactID uuid.UUID) (Contact, property.Property, error) {
	contact, err := getContact(ctx, tx, contactID, database.RowLock)
	if err != nil {
		return Contact{}, property.Property{}, err
	}
	target, err := property.RequireManager(ctx, tx, callerID, contact.PropertyID)
	return contact, target, err
}

func getContact(ctx context.Context, db *gorm.DB, contactID uuid.UUID, clauses ...clause.Expression) (Contact, error) {
	return database.RequireRow(ctx, gorm.G[Contact](db, clauses...).Where("id = ?", contactID))
}

func publishUpdate(ctx context.Context, tx *gorm.DB, target property.Property) error {
	return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeContactUpdated, GroupID: target.GroupID})
}
