package contact

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/property"
	"kinstay/internal/text"
)

const (
	recentVisitCount = 10
	visitPageSize    = 50
	visitColumns     = "visits.*, (SELECT display_name FROM users WHERE users.id = user_id) AS display_name"
)

// ListVisits returns the page of a contact's visits after cursor, as database.FindDatedPage does.
func (s *Service) ListVisits(ctx context.Context, callerID, contactID uuid.UUID, cursor string) ([]Visit, string, error) {
	if _, err := requireContactProperty(ctx, s.db, callerID, contactID); err != nil {
		return nil, "", err
	}
	return database.FindDatedPage(ctx, queryVisits(s.db, contactID), cursor, visitPageSize)
}

// CreateVisit records a visit in the name of callerID.
func (s *Service) CreateVisit(ctx context.Context, callerID, contactID uuid.UUID, input api.VisitInput) (Visit, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (Visit, error) {
		target, err := requireContactProperty(ctx, tx, callerID, contactID, database.RowLock)
		if err != nil {
			return Visit{}, err
		}
		if err := s.checkVisitDate(target, input); err != nil {
			return Visit{}, err
		}
		visit := Visit{ID: uuid.New(), ContactID: contactID, UserID: callerID, Date: input.Date, Note: text.NormalizeMultiline(input.Note)}
		if err := gorm.G[Visit](tx).Create(ctx, &visit); err != nil {
			return Visit{}, err
		}
		if err := publishUpdate(ctx, tx, target); err != nil {
			return Visit{}, err
		}
		return queryVisits(tx, contactID).Where("id = ?", visit.ID).Take(ctx)
	})
}

// UpdateVisit replaces a visit's date and note.
func (s *Service) UpdateVisit(ctx context.Context, callerID, visitID uuid.UUID, input api.VisitInput) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := requireVisitEditor(ctx, tx, callerID, visitID)
		if err != nil {
			return err
		}
		if err := s.checkVisitDate(target, input); err != nil {
			return err
		}
		changes := Visit{Date: input.Date, Note: text.NormalizeMultiline(input.Note)}
		if _, err := gorm.G[Visit](tx).Where("id = ?", visitID).Select("date", "note").Updates(ctx, changes); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, target)
	})
}

// DeleteVisit deletes a visit.
func (s *Service) DeleteVisit(ctx context.Context, callerID, visitID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		target, err := requireVisitEditor(ctx, tx, callerID, visitID)
		if err != nil {
			return err
		}
		if _, err := gorm.G[Visit](tx).Where("id = ?", visitID).Delete(ctx); err != nil {
			return err
		}
		return publishUpdate(ctx, tx, target)
	})
}

func (s *Service) checkVisitDate(target property.Property, input api.VisitInput) error {
	if input.Date.After(target.GetLocalDate(s.clock.Now())) {
		return apperror.InvalidField("date", "Choose today or an earlier day.")
	}
	return nil
}

// requireVisitEditor returns a visit's property, provided that callerID recorded the visit or manages
// the property.
func requireVisitEditor(ctx context.Context, tx *gorm.DB, callerID, visitID uuid.UUID) (property.Property, error) {
	visit, err := database.RequireRow(ctx, gorm.G[Visit](tx).Where("id = ?", visitID))
	if err != nil {
		return property.Property{}, err
	}
	if visit.UserID == callerID {
		return requireContactProperty(ctx, tx, callerID, visit.ContactID)
	}
	_, target, err := lockManagedContact(ctx, tx, callerID, visit.ContactID)
	return target, err
}

// listRecentVisits returns the latest visits of each of a group's contacts, by contact ID.
func listRecentVisits(ctx context.Context, db *gorm.DB, groupID uuid.UUID) (map[uuid.UUID][]Visit, error) {
	visits, err := gorm.G[Visit](db).Raw(`
		SELECT `+visitColumns+` FROM contacts, LATERAL (
			SELECT * FROM visits WHERE contact_id = contacts.id ORDER BY date DESC, sort_order DESC LIMIT ?
		) AS visits
		WHERE `+inGroupCondition+` ORDER BY date DESC, sort_order DESC`, recentVisitCount, groupID).Find(ctx)
	return lo.GroupBy(visits, func(visit Visit) uuid.UUID { return visit.ContactID }), err
}

func queryVisits(db *gorm.DB, contactID uuid.UUID) gorm.ChainInterface[Visit] {
	return gorm.G[Visit](db).Select(visitColumns).Where("contact_id = ?", contactID)
}
