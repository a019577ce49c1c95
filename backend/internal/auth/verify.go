package auth

import (
	"context"
	"regexp"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/mail"
)

const (
	codeLength      = 8
	maxFailureCount = 5
)

var nonDigits = regexp.MustCompile(`\D`)

// VerifyLink exchanges the token of an emailed link for a session. The token cannot be guessed, so
// it works even while wrong codes have locked the address.
func (s *Service) VerifyLink(ctx context.Context, linkToken string) (SignIn, error) {
	return database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (SignIn, error) {
		request, err := s.consumeRequest(ctx, tx, signInRequest{TokenHash: s.hashCredential(linkToken)})
		if err != nil {
			return SignIn{}, err
		}
		if request == nil {
			return SignIn{}, apperror.RuleViolation("link_expired", "token", "This link has expired or was already used. Ask for a new one.")
		}
		return s.createSession(ctx, tx, request.Email)
	})
}

// VerifyCode exchanges an emailed code, typed with any separators, for a session.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (SignIn, error) {
	email, err := mail.NormalizeAddress(emailInput)
	if err != nil {
		return SignIn{}, err
	}
	code := nonDigits.ReplaceAllString(codeInput, "")
	if len(code) != codeLength {
		return SignIn{}, apperror.InvalidField("code", "Enter the 8-digit code from the email.")
	}

	// A wrong code returns nil and no error, so that the failure count is committed.
	signIn, err := database.RunTransaction(ctx, s.db, func(tx *gorm.DB) (*SignIn, error) {
		failureCount, err := s.lockFailureCount(ctx, tx, email)
		if err != nil {
			return nil, err
		}
		if failureCount >= maxFailureCount {
			return nil, apperror.RateLimited("Try again later. After 5 wrong codes, wait 15 minutes or use the link in the email.")
		}
		request, err := s.consumeRequest(ctx, tx, signInRequest{Email: email, CodeHash: s.hashCredential(code)})
		if err != nil {
			return nil, err
		}
		if request == nil {
			return nil, s.setFailureCount(ctx, tx, email, failureCount+1)
		}
		signIn, err := s.createSession(ctx, tx, email)
		if err != nil {
			return nil, err
		}
		return &signIn, s.setFailureCount(ctx, tx, email, 0)
	})
	if err != nil {
		return SignIn{}, err
	}
	if signIn == nil {
		return SignIn{}, apperror.RuleViolation("wrong_code", "code", "That code is wrong or has expired. Check it, or ask for a new one.")
	}
	return *signIn, nil
}

// consumeRequest marks as used the valid request that has the non-zero fields of filter. It returns
// nil when there is none.
func (s *Service) consumeRequest(ctx context.Context, tx *gorm.DB, filter signInRequest) (*signInRequest, error) {
	now := s.clock.Now()
	request, err := database.FindRow(ctx, gorm.G[signInRequest](tx, database.RowLock).
		Where(&filter).
		Where("used_at IS NULL AND created_at > ?", now.Add(-codeLifetime)))
	if request == nil {
		return nil, err
	}
	_, err = gorm.G[signInRequest](tx).Where("id = ?", request.ID).Update(ctx, "used_at", now)
	return request, err
}

// lockFailureCount locks the address and returns its count, which lapses rateLimitWindow after the
// last wrong code.
func (s *Service) lockFailureCount(ctx context.Context, tx *gorm.DB, email string) (int, error) {
	if err := lockAddress(ctx, tx, email); err != nil {
		return 0, err
	}
	failure, err := database.FindRow(ctx, gorm.G[signInFailure](tx).
		Where("email = ? AND last_failed_at > ?", email, s.clock.Now().Add(-rateLimitWindow)))
	return lo.FromPtr(failure).FailureCount, err
}

func (s *Service) setFailureCount(ctx context.Context, tx *gorm.DB, email string, failureCount int) error {
	failure := signInFailure{Email: email, FailureCount: failureCount, LastFailedAt: s.clock.Now()}
	return gorm.G[signInFailure](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &failure)
}
