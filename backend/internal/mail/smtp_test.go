package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/mail"
)

func sendMessage(t *testing.T, settings mail.SMTPConfig, message mail.Message) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), message)
}

// deliverMessage returns message as an SMTP server received it.
func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	t.Helper()
	smtpServer := startSMTPServer(t)
	require.NoError(t, sendMessage(t, smtpServer.config, message))
	require.Equal(t, message.To, <-smtpServer.recipients)
	received, err := netmail.ReadMessage(bytes.NewReader(<-smtpServer.messages))
	require.NoError(t, err)
	return received
}

func TestSMTPMessageHasTextAndHTMLAlternatives(t *testing.T) {
	t.Parallel()

	received := deliverMessage(t, mail.Message{To: "maja@example.com", Text: "Sjøhytta", HTML: "<p>Sjøhytta</p>"})

	mediaType, parameters, err := mime.ParseMediaType(received.Header.Get("Content-Type"))
	require.NoError(t, err)
	assert.Equal(t, "multipart/alternative", mediaType)
	parts := multipart.NewReader(received.Body, parameters["boundary"])
	for _, expected := range []struct{ contentType, body string }{
		{"text/plain; charset=UTF-8", "Sjøhytta"},
		{"text/html; charset=UTF-8", "<p>Sjøhytta</p>"},
	} {
		actual, err := parts.NextPart()
		require.NoError(t, err)
		assert.Equal(t, expected.contentType, actual.Header.Get("Content-Type"))
		assert.Equal(t, expected.body, string(lo.Must(io.ReadAll(actual))))
	}
}

func TestSMTPSubjectArrivesAsExactlyItsText(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{"Sjøhytta <b>", strings.Repeat("ø", 100), "Cabin\r\nBcc: per@example.com", "=?utf-8?q?Cabin?="} {
		received := deliverMessage(t, mail.Message{To: "maja@example.com", Subject: expected})

		actual, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestSMTPRefusalIsReturned(t *testing.T) {
	t.Parallel()

	err := sendMessage(t, startSMTPServer(t).config, mail.Message{To: unknownRecipient})

	assert.ErrorContains(t, err, "no such mailbox")
}

func TestEncryptedModesNeverFallBackToPlainText(t *testing.T) {
	t.Parallel()
	for _, security := range []string{"starttls", "tls"} {
		smtpServer := startSMTPServer(t)
		smtpServer.config.Security = security

		err := sendMessage(t, smtpServer.config, mail.Message{To: "maja@example.com"})

		require.Error(t, err, security)
		assert.Empty(t, smtpServer.messages, security)
	}
}

func TestInvalidSMTPSettingIsNamed(t *testing.T) {
	t.Parallel()
	cases := map[string]mail.SMTPConfig{
		"SMTP_SECURITY": {Security: "ssl", From: "kinstay@example.com"},
		"SMTP_FROM":     {Security: "tls", From: "Kinstay"},
	}
	for expected, settings := range cases {
		_, err := mail.NewSMTPMailer(settings)
		assert.ErrorContains(t, err, expected)
	}
}
