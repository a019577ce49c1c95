// Package demo fills an empty development database with a believable family. It works through the
// API, so the data obeys every rule.
package demo

import (
	"context"
	"io"
	"net/http"
	"os"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/dev/fakes"
	"kinstay/internal/api"
	"kinstay/internal/auth"
	"kinstay/internal/config"
	"kinstay/internal/server"
)

// seeder holds what one seeding step leaves for the next. After a failed request, err is set and
// later requests are not sent.
type seeder struct {
	handler  http.Handler
	services *fakes.Services
	clock    *fakes.OffsetClock
	err      error

	// now is the present. A step moves clock back from it to write history.
	now      time.Time
	today    civil.Date
	sessions map[Login]api.SignInResult

	drawPicture PictureSource
	// pictureCount seeds the next generated picture.
	pictureCount int

	groupID   uuid.UUID
	lakeHouse api.Property
	skiCabin  api.Property
	// extraIDs holds each property's extras by property ID.
	extraIDs map[uuid.UUID][]uuid.UUID
}

// SeedEmptyDatabase writes demo data around now in one transaction, unless db already has a user.
func SeedEmptyDatabase(ctx context.Context, settings config.Config, db *gorm.DB, now time.Time, drawPicture PictureSource) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		userCount, err := gorm.G[auth.User](tx).Count(ctx, "*")
		if err != nil || userCount > 0 {
			return err
		}
		clock := fakes.NewOffsetClock()
		clock.SetNow(now)
		services := fakes.NewServices(clock, io.Discard)
		// GORM would otherwise take created_at from the clock that db was opened with.
		tx = tx.Session(&gorm.Session{NowFunc: clock.Now})
		app, err := server.New(settings, services.BuildDependencies(tx, clock, os.Stderr))
		if err != nil {
			return err
		}

		s := &seeder{
			handler:     app.Handler,
			services:    services,
			drawPicture: drawPicture,
			clock:       clock,
			now:         now,
			today:       civil.DateOf(now),
			sessions:    map[Login]api.SignInResult{},
			extraIDs:    map[uuid.UUID][]uuid.UUID{},
		}
		s.seedGroup()
		s.seedRates()
		s.seedBookings()
		s.seedLedger()
		s.seedBookingRules()
		s.seedAvatars()
		s.seedAlbums()
		s.seedPosts(s.seedCommunity())
		s.seedGuides()
		s.seedContacts()
		if s.err != nil {
			return s.err
		}
		// Whatever the demo history has made due goes to this server's silent fakes.
		clock.SetNow(s.now)
		return app.RunJobs(ctx)
	})
}
