// Package database connects GORM to PostgreSQL, applies migrations and holds shared query helpers.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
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
	dialector := postgres.New(postgres.Config{DSN: databaseURL, OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(sendUUIDsAsText)}})
	db, err := gorm.Open(dialector, &gorm.Config{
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

// sendUUIDsAsText avoids a failed binary encoding and a parse in pgx for every uuid.UUID parameter,
// whose Value method returns a string.
func sendUUIDsAsText(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
