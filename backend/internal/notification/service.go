package notification

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/mail"
)

// Options holds the collaborators of a Service.
type Options struct {
	Logger *slog.Logger
	Mailer mail.Mailer
	// PushSender is nil when the server cannot send push.
	PushSender PushSender
	// AppURL is the base of the links in emails.
	AppURL    string
	Resolvers map[Event]Resolver
}

// Service stores notification settings and devices, and runs the outbox jobs.
type Service struct {
	db      *gorm.DB
	clock   clockwork.Clock
	options Options
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, options Options) *Service {
	return &Service{db: db, clock: clock, options: options}
}

// IsPushAvailable reports whether the server has a PushSender.
func (s *Service) IsPushAvailable() bool {
	return s.options.PushSender != nil
}
