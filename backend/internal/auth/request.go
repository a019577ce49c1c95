package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/url"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/apperror"
	"kinstay/internal/database"
	"kinstay/internal/mail"
)

const (
	maxEmailsPerAddress  = 5
	maxEmailsPerClientIP = 100
)

// RequestSignIn emails a code and a link. A non-empty inviteToken travels in the link.
func (s *Service) RequestSignIn(ctx context.Context, emailInput, clientIP, inviteToken string) error {
	email, err := mail.NormalizeAddress(emailInput)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	linkToken := rand.Text()
	request := signInRequest{
		ID:        uuid.New(),
		Email:     email,
		ClientIP:  clientIP,
		CodeHash:  s.hashCredential(code),
		TokenHash: s.hashCredential(linkToken),
	}
	if err := s.storeRequest(ctx, request); err != nil {
		return err
	}

	if sendErr := mail.SendContent(ctx, s.mailer, email, s.buildSignInEmail(code, linkToken, inviteToken)); sendErr != nil {
		// An email that was not sent does not count against the limits.
		_, deleteErr := gorm.G[signInRequest](s.db).Where("id = ?", request.ID).Delete(ctx)
		return apperror.Unavailable("We couldn’t send the email. Try again in a moment.", errors.Join(sendErr, deleteErr))
	}
	return nil
}

// storeRequest inserts request unless its address or client IP is over the limit.
func (s *Service) storeRequest(ctx context.Context, request signInRequest) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAddress(ctx, tx, request.Email); err != nil {
			return err
		}
		if err := database.LockKey(ctx, tx, "sign-in-ip:"+request.ClientIP); err != nil {
			return err
		}
		recent := gorm.G[signInRequest](tx).Where("created_at > ?", s.clock.Now().Add(-rateLimitWindow))
		if err := checkEmailLimit(ctx, recent.Where("email = ?", request.Email), maxEmailsPerAddress, "address"); err != nil {
			return err
		}
		if err := checkEmailLimit(ctx, recent.Where("client_ip = ?", request.ClientIP), maxEmailsPerClientIP, "network"); err != nil {
			return err
		}
		return gorm.G[signInRequest](tx).Create(ctx, &request)
	})
}

func checkEmailLimit(ctx context.Context, requests gorm.ChainInterface[signInRequest], limit int64, scopeLabel string) error {
	requestCount, err := requests.Count(ctx, "*")
	if err != nil {
		return err
	}
	if requestCount >= limit {
		return apperror.RateLimited(fmt.Sprintf("Try again later. We send at most %d codes per %s in 15 minutes.", limit, scopeLabel))
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%08d", number), nil
}

func (s *Service) buildSignInEmail(code, linkToken, inviteToken string) mail.Content {
	link := s.appURL + "/verify?token=" + linkToken
	if inviteToken != "" {
		link += "&invite=" + url.QueryEscape(inviteToken)
	}
	groupedCode := code[:4] + " " + code[4:]
	return mail.Content{
		Subject:    "Your Kinstay code is " + groupedCode,
		Heading:    "Sign in to Kinstay",
		Paragraphs: []string{"Enter this code in the app, or use the link below. Either works once, for the next 10 minutes."},
		Code:       groupedCode,
		Button:     mail.Link{Label: "Sign in", URL: link},
		Footer:     "If you didn’t ask for this email, you can ignore it. Nobody can sign in without it.",
	}
}
