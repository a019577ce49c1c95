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

// UpdateEntry replaces the details of a payment or a manual charge that is still at expectedVersion.
func (s *Service) UpdateEntry(ctx context.Context, callerID, entryID uuid.UUID, expectedVersion int, input EntryInput) (LedgerEntry, error) {
	err := s.changeManualEntry(ctx, callerID, entryID, func(tx *gorm.DB, stored LedgerEntry) error {
		if stored.Version != expectedVersion {
			return apperror.Conflict("Someone changed this " + stored.Type + " while you were editing it.")
		}
		entry, err := buildEntry(ctx, tx, stored.GroupID, entryID, input)
		if err != nil {
			return err
		}
		entry.Version = expectedVersion + 1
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
	return s.changeManualEntry(ctx, callerID, entryID, func(tx *gorm.DB, _ LedgerEntry) error {
		_, err := gorm.G[LedgerEntry](tx).Where("id = ?", entryID).Delete(ctx)
		return err
	})
}

// changeManualEntry is changeLedger for an entry that is not a booking's charge. write receives the
// entry as it is once its row lock is held.
func (s *Service) changeManualEntry(ctx context.Context, callerID, entryID uuid.UUID, write func(tx *gorm.DB, stored LedgerEntry) error) error {
	entry, err := getEntry(ctx, s.db, entryID)
	if err != nil {
		return err
	}
	return s.changeLedger(ctx, callerID, entry.GroupID, func(tx *gorm.DB) error {
		if entry.BookingID != nil {
			return apperror.RuleViolation("booking_charge", "", "This charge belongs to a stay. Edit or cancel the stay to change it.")
		}
		stored, err := database.RequireRow(ctx, gorm.G[LedgerEntry](tx, database.RowLock).Where("id = ?", entryID))
		if err != nil {
			return err
		}
		return write(tx, stored)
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
		Version:  1,
	}, nil
}

func getEntry(ctx context.Context, db *gorm.DB, entryID uuid.UUID) (LedgerEntry, error) {
	return database.RequireRow(ctx, queryEntries(db).Where("id = ?", entryID))
}
