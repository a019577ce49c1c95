package cost

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
)

const ledgerPageSize = 50

// ListEntries returns the page of entries after cursor, latest date first, and the next page's
// cursor, which is empty after the last page. userID is as for authorizeLedgerRead.
func (s *Service) ListEntries(ctx context.Context, callerID, groupID, userID uuid.UUID, cursor string) ([]LedgerEntry, string, error) {
	scope, err := s.authorizeLedgerRead(ctx, callerID, groupID, userID)
	if err != nil {
		return nil, "", err
	}
	query := queryEntries(s.db).Where(scope)
	if cursor != "" {
		date, sortOrder, err := parseCursor(cursor)
		if err != nil {
			return nil, "", err
		}
		query = query.Where("(date, sort_order) < (?, ?)", date, sortOrder)
	}
	entries, err := query.Order("date DESC, sort_order DESC").Limit(ledgerPageSize + 1).Find(ctx)
	if err != nil || len(entries) <= ledgerPageSize {
		return entries, "", err
	}
	last := entries[ledgerPageSize-1]
	return entries[:ledgerPageSize], fmt.Sprintf("%s_%d", last.Date, last.SortOrder), nil
}

func parseCursor(cursor string) (civil.Date, int64, error) {
	dateText, sortOrderText, _ := strings.Cut(cursor, "_")
	date, dateErr := civil.ParseDate(dateText)
	sortOrder, sortOrderErr := strconv.ParseInt(sortOrderText, 10, 64)
	if dateErr != nil || sortOrderErr != nil || date.Year == 0 {
		return date, 0, apperror.InvalidField("cursor", "This list is out of date. Refresh it and try again.")
	}
	return date, sortOrder, nil
}

// queryEntries selects entries with the member's name and the details of a charged booking.
func queryEntries(db *gorm.DB) gorm.CreateInterface[LedgerEntry] {
	return gorm.G[LedgerEntry](db).Select(`*,
		(SELECT display_name FROM users WHERE users.id = user_id) AS user_display_name,
		(SELECT property_id FROM bookings WHERE bookings.id = booking_id),
		(SELECT check_out FROM bookings WHERE bookings.id = booking_id)`)
}
