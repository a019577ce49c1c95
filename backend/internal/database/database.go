// Package database connects GORM to PostgreSQL, applies migrations and holds shared query helpers.
package database

import (
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// poolSize bounds both open and idle connections. A lower idle limit makes a busy server reconnect
// for most queries.
const poolSize = 20

// Open connects to databaseURL. GORM takes created_at and updated_at from clock.
func Open(databaseURL string, clock clockwork.Clock) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		NowFunc: func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
		// GORM's logger prints bound values, which include tokens. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
