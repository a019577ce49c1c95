package database

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"
)

// DatedRow is a row of a table with the columns date and sort_order.
type DatedRow interface {
	GetSortKey() (date civil.Date, sortOrder int64)
}

// FindDatedPage returns the pageSize rows of query after cursor, latest first, and the next page's
// cursor, which is empty after the last page.
func FindDatedPage[Row DatedRow](ctx context.Context, query gorm.ChainInterface[Row], cursor string, pageSize int) ([]Row, string, error) {
	if cursor != "" {
		date, sortOrder, err := parseDatedCursor(cursor)
		if err != nil {
			return nil, "", err
		}
		query = query.Where("(date, sort_order) < (?, ?)", date, sortOrder)
	}
	rows, err := query.Order("date DESC, sort_order DESC").Limit(pageSize + 1).Find(ctx)
	if err != nil || len(rows) <= pageSize {
		return rows, "", err
	}
	date, sortOrder := rows[pageSize-1].GetSortKey()
	return rows[:pageSize], fmt.Sprintf("%s_%d", date, sortOrder), nil
}

func parseDatedCursor(cursor string) (civil.Date, int64, error) {
	dateText, sortOrderText, _ := strings.Cut(cursor, "_")
	date, dateErr := civil.ParseDate(dateText)
	sortOrder, sortOrderErr := strconv.ParseInt(sortOrderText, 10, 64)
	if dateErr != nil || sortOrderErr != nil || date.Year < 1 {
		return date, 0, newCursorError()
	}
	return date, sortOrder, nil
}
