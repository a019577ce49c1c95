package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/config"
	"kinstay/internal/database"
	"kinstay/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	rateLimitWindow = 15 * time.Minute
)

// Service issues and checks sign-in codes and sessions.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	mailer mail.Mailer
	appURL string
	secret []byte
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, mailer mail.Mailer, settings config.Config) *Service {
	return &Service{db: db, clock: clock, mailer: mailer, appURL: settings.AppURL, secret: []byte(settings.SessionSecret)}
}

// DeleteExpiredRows removes the sessions, codes and failure counts that no longer have any effect.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.clock.Now()
	windowStart := now.Add(-rateLimitWindow)
	_, sessionErr := gorm.G[Session](s.db).Where("expires_at < ?", now).Delete(ctx)
	_, requestErr := gorm.G[signInRequest](s.db).Where("created_at < ?", windowStart).Delete(ctx)
	_, failureErr := gorm.G[signInFailure](s.db).Where("last_failed_at < ?", windowStart).Delete(ctx)
	return errors.Join(sessionErr, requestErr, failureErr)
}

// hashCredential is keyed, because an unkeyed hash of eight digits is reversed by enumeration.
func (s *Service) hashCredential(credential string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("sign-in:" + credential))
	return hex.EncodeToString(mac.Sum(nil))
}

// lockAddress makes the limits on one email address exact under concurrent requests.
func lockAddress(ctx context.Context, tx *gorm.DB, email string) error {
	return database.LockKey(ctx, tx, "sign-in-email:"+email)
}
