package mail

import (
	"context"
	"encoding/base64"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/samber/lo"
	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout = 10 * time.Second
	// runesPerEncodedWord keeps a word within the 75 characters of RFC 2047.
	runesPerEncodedWord = 11
)

// SMTPConfig holds the settings of SMTPMailer.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPMailer sends each message over its own SMTP connection.
type SMTPMailer struct {
	config  SMTPConfig
	options []gomail.Option
}

// NewSMTPMailer validates config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	security, ok := securityOptions[config.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", config.Security)
	}
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	options := []gomail.Option{security, gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	return &SMTPMailer{config: config, options: options}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(m.config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(escapeEncodedWords(message.Subject))
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	client, err := gomail.NewClient(m.config.Host, m.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email through %s: %w", m.config.Host, err)
	}
	return nil
}

// escapeEncodedWords encodes a subject in which a mail client would decode "=?…?=". go-mail encodes
// only a subject that is not plain ASCII.
func escapeEncodedWords(subject string) string {
	if !strings.Contains(subject, "=?") {
		return subject
	}
	words := lo.Map(lo.ChunkString(subject, runesPerEncodedWord), func(chunk string, _ int) string {
		return "=?UTF-8?b?" + base64.StdEncoding.EncodeToString([]byte(chunk)) + "?="
	})
	return strings.Join(words, " ")
}
