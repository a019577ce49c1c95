package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// UUIDArray is a uuid[] column. A nil value is stored as an empty array.
type UUIDArray []uuid.UUID

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	return pq.Array((*[]uuid.UUID)(a)).Scan(source)
}

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	if a == nil {
		return "{}", nil
	}
	return pq.Array([]uuid.UUID(a)).Value()
}
