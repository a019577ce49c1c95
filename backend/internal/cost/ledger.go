package cost

import (
	"context"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/database"
)

const ledgerPageSize = 50

// ListEntries returns the page of entries after cursor, latest date first, and the next page's
// cursor, which is empty after the last page. userID is as for authorizeLedgerRead.
func (s *Service) ListEntries(ctx context.Context, callerID, groupID, userID uuid.UUID, cursor string) ([]LedgerEntry, string, error) {
	scope, err := s.authorizeLedgerRead(ctx, callerID, groupID, userID)
	if err != nil {
		return nil, "", err
	}
	return database.FindDatedPage(ctx, queryEntries(s.db).Where(scope), cursor, ledgerPageSize)
}

// GetSortKey implements database.DatedRow.
func (e LedgerEntry) GetSortKey() (civil.Date, int64) {
	return e.Date, e.SortOrder
}

// queryEntries selects entries with the member's name and the details of a charged booking.
func queryEntries(db *gorm.DB) gorm.CreateInterface[LedgerEntry] {
	return gorm.G[LedgerEntry](db).Select(`*,
		(SELECT display_name FROM users WHERE users.id = user_id) AS user_display_name,
		(SELECT property_id FROM bookings WHERE bookings.id = booking_id),
		(SELECT check_out FROM bookings WHERE bookings.id = booking_id)`)
}
