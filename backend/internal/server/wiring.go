package server

import (
	"net/http"

	"kinstay/internal/account"
	"kinstay/internal/album"
	"kinstay/internal/auth"
	"kinstay/internal/board"
	"kinstay/internal/booking"
	"kinstay/internal/bookingnotification"
	"kinstay/internal/bookingrule"
	"kinstay/internal/calendarfeed"
	"kinstay/internal/comment"
	"kinstay/internal/community"
	"kinstay/internal/config"
	"kinstay/internal/contact"
	"kinstay/internal/cost"
	"kinstay/internal/group"
	"kinstay/internal/guide"
	"kinstay/internal/invite"
	"kinstay/internal/media"
	"kinstay/internal/moderation"
	"kinstay/internal/notification"
	"kinstay/internal/property"
	"kinstay/internal/reaction"
	"kinstay/internal/realtime"
	"kinstay/internal/turnnotification"
	"kinstay/internal/weather"
)

// The aliases give each embedded Handler its own field name.
type (
	accountHandler      = account.Handler
	albumHandler        = album.Handler
	authHandler         = auth.Handler
	boardHandler        = board.Handler
	bookingHandler      = booking.Handler
	bookingRuleHandler  = bookingrule.Handler
	calendarFeedHandler = calendarfeed.Handler
	commentHandler      = comment.Handler
	communityHandler    = community.Handler
	contactHandler      = contact.Handler
	costHandler         = cost.Handler
	groupHandler        = group.Handler
	guideHandler        = guide.Handler
	inviteHandler       = invite.Handler
	moderationHandler   = moderation.Handler
	notificationHandler = notification.Handler
	propertyHandler     = property.Handler
	reactionHandler     = reaction.Handler
	weatherHandler      = weather.Handler
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	*accountHandler
	*albumHandler
	*authHandler
	*boardHandler
	*bookingHandler
	*bookingRuleHandler
	*calendarFeedHandler
	*commentHandler
	*communityHandler
	*contactHandler
	*costHandler
	*groupHandler
	*guideHandler
	*healthHandler
	*inviteHandler
	*moderationHandler
	*notificationHandler
	*propertyHandler
	*reactionHandler
	*weatherHandler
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
	bookingNotifications := bookingnotification.NewService(db, clock)
	bookings := booking.NewService(db, clock, cost.Pricer{}, bookingrule.Checker{}, bookingNotifications)
	guides := guide.NewService(db, settings.PublicURL)
	albums := album.NewService(db)
	accounts := account.NewService(db, clock, groups, bookings)
	posts := board.NewService(db)
	reports := moderation.NewService(db)
	uploads := media.NewService(db, clock, mediaFiles, albums, guides, accounts, posts, reports)
	guideRoutes := guide.NewHandler(guides, mediaFiles)
	mediaHandler := media.NewHandler(uploads)
	turnNotifications := turnnotification.NewService(db, clock)
	notifications := notification.NewService(db, clock, notification.Options{
		Logger:     deps.Logger,
		Mailer:     deps.Mailer,
		PushSender: deps.PushSender,
		AppURL:     settings.AppURL,
		Resolvers: map[notification.Event]notification.Resolver{
			notification.EventNewBooking: notification.NewResolver(bookingNotifications.ResolveChange),
			notification.EventTurnOpen:   notification.NewResolver(turnNotifications.ResolveTurn),
			notification.EventDayBefore:  notification.NewResolver(bookingNotifications.ResolveReminder),
			notification.EventBoardPost:  notification.NewResolver(board.ResolveNotification),
			notification.EventComment:    notification.NewResolver(comment.ResolveNotification),
		},
	})

	return features{
		sessions: sessions,
		handlers: handlers{
			accountHandler:      account.NewHandler(accounts),
			albumHandler:        album.NewHandler(albums),
			authHandler:         auth.NewHandler(sessions, invites),
			boardHandler:        board.NewHandler(posts),
			bookingHandler:      booking.NewHandler(bookings),
			bookingRuleHandler:  bookingrule.NewHandler(bookingrule.NewService(db), clock),
			calendarFeedHandler: calendarfeed.NewHandler(calendarfeed.NewService(db, clock, settings)),
			commentHandler:      comment.NewHandler(comment.NewService(db)),
			communityHandler:    community.NewHandler(community.NewService(db, clock, settings.AppURL)),
			contactHandler:      contact.NewHandler(contact.NewService(db, clock)),
			costHandler:         cost.NewHandler(cost.NewService(db)),
			groupHandler:        group.NewHandler(groups),
			guideHandler:        guideRoutes,
			healthHandler:       &healthHandler{db: db, hub: hub},
			inviteHandler:       invite.NewHandler(invites),
			moderationHandler:   moderation.NewHandler(reports),
			notificationHandler: notification.NewHandler(notifications),
			propertyHandler:     property.NewHandler(properties, clock),
			reactionHandler:     reaction.NewHandler(reaction.NewService(db)),
			weatherHandler:      weather.NewHandler(weather.NewService(db, clock, deps.Logger, deps.ForecastSource)),
		},
		plainRoutes: []plainRoute{
			{http.MethodGet, "/ws", realtime.NewHandler(hub, sessions, groups).OpenEventStream},
			{http.MethodPost, "/media", mediaHandler.UploadMedia},
			{http.MethodGet, "/media/:key", mediaHandler.GetMedia},
			{http.MethodGet, "/guest/:publicToken", guideRoutes.GetGuestPage},
			{http.MethodGet, "/guest/:publicToken/photos/:key", guideRoutes.GetGuestPhoto},
		},
		jobs: []job{
			{"delete expired sign-in rows", "@hourly", sessions.DeleteExpiredRows},
			{"delete unused uploads", "@every 1m", uploads.DeleteUnusedUploads},
			{"announce open windows", "* * * * *", turnNotifications.AnnounceOpenWindows},
			{"enqueue reminders", "* * * * *", bookingNotifications.EnqueueReminders},
			{"dispatch notifications", "@every 2s", notifications.DispatchNotifications},
			{"deliver pushes", "@every 2s", notifications.DeliverPushes},
			{"deliver emails", "@every 2s", notifications.DeliverEmails},
			{"delete expired notifications", "@hourly", notifications.DeleteExpiredRows},
		},
	}
}
