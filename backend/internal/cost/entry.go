package cost

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/money"
	"kinstay/internal/text"
)

// EntryInput holds the details of a payment or a manual charge.
type EntryInput struct {
	UserID   uuid.UUID
	Type     string
	Amount   string
	Currency string
	Date     civil.Date
	Note     string
}

// CreateEntry records an entry with the client's entryID. When the group already has that entry, it
// is returned as stored, so a save whose response was lost can be repeated.
func (s *Service) CreateEntry(ctx context.Context, callerID, groupID, entryID uuid.UUID, input EntryInput) (LedgerEntry, error) {
	err := s.changeLedger(ctx, callerID, groupID, func(tx *gorm.DB) error {
		entry, err := buildEntry(ctx, tx, groupID, entryID, input)
		if err != nil {
			return err
		}
		_, err = database.InsertIfAbsent(ctx, tx, &entry)
		return err
	})
	if err != nil {
		return LedgerEntry{}, err
	}
	return database.RequireRow(ctx, queryEntries(s.db).Where("id = ? AND group_id = ?", entryID, groupID))
}

// UpdateEntry replaces the details of a payment or a manual charge.
func (s *Service) UpdateEntry(ctx context.Context, callerID, entryID uuid.UUID, input EntryInput) (LedgerEntry, error) {
	err := s.changeManualEntry(ctx, callerID, entryID, func(tx *gorm.DB, groupID uuid.UUID) error {
		entry, err := buildEntry(ctx, tx, groupID, entryID, input)
		if err != nil {
			return err
		}
		// Select makes GORM write a cleared note, which it would skip as a zero value.
		_, err = gorm.G[LedgerEntry](tx).Select("*").Where("id = ?", entryID).Updates(ctx, entry)
		return err
	})
	if err != nil {
		return LedgerEntry{}, err
	}
	return getEntry(ctx, s.db, entryID)
}

// DeleteEntry deletes a payment or a manual charge.
func (s *Service) DeleteEntry(ctx context.Context, callerID, entryID uuid.UUID) error {
	return s.changeManualEntry(ctx, callerID, entryID, func(tx *gorm.DB, _ uuid.UUID) error {
		_, err := gorm.G[LedgerEntry](tx).Where("id = ?", entryID).Delete(ctx)
		return err
	})
}

// changeManualEntry is changeLedger for a stored entry that is not a booking's charge.
func (s *Service) changeManualEntry(ctx context.Context, callerID, entryID uuid.UUID, write func(tx *gorm.DB, groupID uuid.UUID) error) error {
	stored, err := getEntry(ctx, s.db, entryID)
	if err != nil {
		return err
	}
	return s.changeLedger(ctx, callerID, stored.GroupID, func(tx *gorm.DB) error {
		if stored.BookingID != nil {
			return apperror.RuleViolation("booking_charge", "", "This charge belongs to a stay. Edit or cancel the stay to change it.")
		}
		return write(tx, stored.GroupID)
	})
}

func buildEntry(ctx context.Context, db *gorm.DB, groupID, entryID uuid.UUID, input EntryInput) (LedgerEntry, error) {
	membership, err := group.FindMembership(ctx, db, input.UserID, groupID)
	if err != nil {
		return LedgerEntry{}, err
	}
	if membership == nil {
		return LedgerEntry{}, apperror.InvalidField("userId", "Choose someone who is or was in this family.")
	}
	amount, err := money.ParseAmount("amount", input.Amount, input.Currency)
	if err != nil {
		return LedgerEntry{}, err
	}
	if !amount.IsPositive() {
		return LedgerEntry{}, apperror.InvalidField("amount", "Enter an amount above 0.")
	}
	return LedgerEntry{
		ID:       entryID,
		GroupID:  groupID,
		UserID:   input.UserID,
		Type:     input.Type,
		Amount:   amount,
		Currency: input.Currency,
		Date:     input.Date,
		Note:     text.NormalizeLine(input.Note),
	}, nil
}

func getEntry(ctx context.Context, db *gorm.DB, entryID uuid.UUID) (LedgerEntry, error) {
	return database.RequireRow(ctx, queryEntries(db).Where("id = ?", entryID))
}
