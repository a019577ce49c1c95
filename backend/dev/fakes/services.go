package fakes

import (
	"io"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/server"
)

// Services holds a fake for each outside service that the server uses.
type Services struct {
	Mailer         *FakeMailer
	PushSender     *FakePushSender
	ForecastSource *FakeForecastSource
}

// NewServices returns fakes that print what they are asked to send to output.
func NewServices(clock clockwork.Clock, output io.Writer) *Services {
	return &Services{
		Mailer:         NewFakeMailer(output),
		PushSender:     NewFakePushSender(output),
		ForecastSource: NewFakeForecastSource(clock),
	}
}

// BuildDependencies returns server dependencies that use the fakes and log errors to logOutput.
func (s *Services) BuildDependencies(db *gorm.DB, clock clockwork.Clock, logOutput io.Writer) server.Dependencies {
	return server.Dependencies{
		DB:             db,
		Clock:          clock,
		Logger:         slog.New(slog.NewTextHandler(logOutput, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:         s.Mailer,
		PushSender:     s.PushSender,
		ForecastSource: s.ForecastSource,
	}
}
