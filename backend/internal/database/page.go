package database

import (
	"context"
	"strconv"

	"gorm.io/gorm"

	"kinstay/internal/apperror"
)

// Ordered is embedded by a model whose table has the identity column sort_order.
type Ordered struct {
	SortOrder int64 `gorm:"->"`
}

func (o Ordered) formatCursor() string {
	return strconv.FormatInt(o.SortOrder, 10)
}

// PageOrder is a direction in which FindPage follows sort_order.
type PageOrder struct {
	orderBy     string
	afterCursor string
}

// The values of PageOrder.
var (
	NewestFirst = PageOrder{orderBy: "sort_order DESC", afterCursor: "sort_order < ?"}
	OldestFirst = PageOrder{orderBy: "sort_order", afterCursor: "sort_order > ?"}
)

// Page is part of a list. NextCursor is empty on the last page.
type Page[T any] struct {
	Rows       []T
	NextCursor string
}

// FindPage returns up to size rows of query that follow cursor, which is empty for the first page.
func FindPage[T interface{ formatCursor() string }](ctx context.Context, query gorm.ChainInterface[T], order PageOrder, cursor string, size int) (Page[T], error) {
	if cursor != "" {
		lastSortOrder, err := strconv.ParseInt(cursor, 10, 64)
		if err != nil {
			return Page[T]{}, newCursorError()
		}
		query = query.Where(order.afterCursor, lastSortOrder)
	}
	rows, err := query.Order(order.orderBy).Limit(size + 1).Find(ctx)
	if err != nil || len(rows) <= size {
		return Page[T]{Rows: rows}, err
	}
	return Page[T]{Rows: rows[:size], NextCursor: rows[size-1].formatCursor()}, nil
}

func newCursorError() error {
	return apperror.InvalidField("cursor", "This list is out of date. Refresh it and try again.")
}
