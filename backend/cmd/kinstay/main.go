// Command kinstay is the production server. It takes its settings from environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"kinstay/internal/config"
	"kinstay/internal/database"
	"kinstay/internal/mail"
	"kinstay/internal/media"
	"kinstay/internal/notification"
	"kinstay/internal/server"
	"kinstay/internal/weather"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, settingsErr := config.Parse(env.ToMap(os.Environ()))
	smtpSettings, smtpErr := env.ParseAs[mail.SMTPConfig]()
	if err := errors.Join(settingsErr, smtpErr); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(smtpSettings)
	if err != nil {
		return err
	}
	if err := media.NewFileStore(settings.MediaDirectory).CheckWritable(); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY is not writable: %w", err)
	}

	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	clock := clockwork.NewRealClock()
	db, err := database.Open(settings.DatabaseURL, clock)
	if err != nil {
		return err
	}
	defer database.Close(db)

	pushSender, err := notification.NewWebhookSender(os.Getenv("PUSH_WEBHOOK_URL"), db, clock)
	if err != nil {
		return err
	}
	forecastSource, err := weather.NewHTTPSource(os.Getenv("FORECAST_URL"), weather.SourceTimeout)
	if err != nil {
		return err
	}
	app, err := server.New(settings, server.Dependencies{
		DB:             db,
		Clock:          clock,
		Logger:         logger,
		Mailer:         mailer,
		PushSender:     pushSender,
		ForecastSource: forecastSource,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.GetListenAddress())
	if err != nil {
		return err
	}
	logger.Info("server listening", "address", listener.Addr().String())
	return app.Run(ctx, listener)
}
