package server

import (
	"net/http"

	"kinstay/internal/account"
	"kinstay/internal/auth"
	"kinstay/internal/booking"
	"kinstay/internal/config"
	"kinstay/internal/group"
	"kinstay/internal/invite"
	"kinstay/internal/media"
	"kinstay/internal/property"
	"kinstay/internal/realtime"
)

// The aliases give each embedded Handler its own field name.
type (
	accountHandler  = account.Handler
	authHandler     = auth.Handler
	bookingHandler  = booking.Handler
	groupHandler    = group.Handler
	inviteHandler   = invite.Handler
	propertyHandler = property.Handler
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	*accountHandler
	*authHandler
	*bookingHandler
	*groupHandler
	*healthHandler
	*inviteHandler
	*propertyHandler
}

// features is everything that the feature packages contribute to the server.
type features struct {
	sessions *auth.Service
	handlers handlers
	// plainRoutes are the operations that api/oapi-codegen.yaml excludes from generation.
	plainRoutes []plainRoute
	jobs        []job
}

func wireFeatures(settings config.Config, deps Dependencies, hub *realtime.Hub) features {
	db, clock := deps.DB, deps.Clock
	mediaFiles := media.NewFileStore(settings.MediaDirectory)

	sessions := auth.NewService(db, clock, deps.Mailer, settings)
	groups := group.NewService(db)
	invites := invite.NewService(db, clock, deps.Mailer, settings.AppURL)
	properties := property.NewService(db)
	bookings := booking.NewService(db, clock)
	accounts := account.NewService(db, clock, groups, bookings)
	uploads := media.NewService(db, clock, mediaFiles)
	mediaHandler := media.NewHandler(uploads)

	return features{
		sessions: sessions,
		handlers: handlers{
			account.NewHandler(accounts),
			auth.NewHandler(sessions, invites),
			booking.NewHandler(bookings),
			group.NewHandler(groups),
			&healthHandler{db: db, hub: hub},
			invite.NewHandler(invites),
			property.NewHandler(properties, clock),
		},
		plainRoutes: []plainRoute{
			{http.MethodGet, "/ws", realtime.NewHandler(hub, groups).OpenEventStream},
			{http.MethodPost, "/media", mediaHandler.UploadMedia},
			{http.MethodGet, "/media/:key", mediaHandler.GetMedia},
		},
		jobs: []job{
			{"delete expired sign-in rows", "@hourly", sessions.DeleteExpiredRows},
			{"delete unused uploads", "@every 1m", uploads.DeleteUnusedUploads},
		},
	}
}
