// Package server wires the feature packages into one HTTP server with its background work.
package server

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/klauspost/compress/gzhttp"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kinstay/internal/config"
	"kinstay/internal/mail"
	"kinstay/internal/notification"
	"kinstay/internal/realtime"
	"kinstay/internal/weather"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows for a photo upload over a slow connection.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Dependencies holds what an entry point hands to the server.
type Dependencies struct {
	DB             *gorm.DB
	Clock          clockwork.Clock
	Logger         *slog.Logger
	Mailer         mail.Mailer
	ForecastSource weather.ForecastSource
	// PushSender is nil when push is not set up.
	PushSender notification.PushSender
}

// Server is the API, the WebSocket, the web app and the scheduled jobs.
type Server struct {
	// Handler answers every route. An entry point may wrap it before calling Serve.
	Handler http.Handler

	databaseURL string
	logger      *slog.Logger
	hub         *realtime.Hub
	jobs        []job
}

// New builds a Server without starting anything.
func New(settings config.Config, deps Dependencies) (*Server, error) {
	hub := realtime.NewHub()
	features := wireFeatures(settings, deps, hub)
	router, err := newRouter(settings, deps.Logger, features)
	if err != nil {
		return nil, err
	}
	// gzhttp skips JPEG files and responses under 1 KiB.
	compressResponses, err := gzhttp.NewWrapper(gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return &Server{Handler: compressResponses(router), databaseURL: settings.DatabaseURL, logger: deps.Logger, hub: hub, jobs: features.jobs}, nil
}

// Serve answers requests on listener until ctx ends, then closes the sockets and lets the requests
// in progress finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	httpServer := &http.Server{
		Handler:           s.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}

	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error {
		s.hub.Listen(ctx, s.databaseURL, realtime.DefaultListenTimeouts, s.logger)
		return nil
	})
	tasks.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	tasks.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownCtx)
	})
	return tasks.Wait()
}

// Run is Serve together with the job scheduler.
func (s *Server) Run(ctx context.Context, listener net.Listener) error {
	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error { return s.Serve(ctx, listener) })
	tasks.Go(func() error { return s.scheduleJobs(ctx) })
	return tasks.Wait()
}

// IsReady reports whether the server can deliver live updates.
func (s *Server) IsReady() bool {
	return s.hub.IsListening()
}
