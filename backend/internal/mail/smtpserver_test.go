package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/mail"
)

// FakeSMTPServer speaks SMTP without TLS on a loopback port, and keeps the one message sent to it.
type FakeSMTPServer struct {
	config     mail.SMTPConfig
	recipients chan string
	messages   chan []byte
}

const unknownRecipient = "unknown@example.com"

func startSMTPServer(t *testing.T) *FakeSMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	fake := &FakeSMTPServer{
		config:     mail.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "Kinstay <kinstay@example.com>"},
		recipients: make(chan string, 1),
		messages:   make(chan []byte, 1),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return fake, nil }))
	serveErr := lo.Async(func() error { return smtpServer.Serve(listener) })
	t.Cleanup(func() {
		assert.NoError(t, smtpServer.Close())
		assert.NoError(t, <-serveErr)
	})
	return fake
}

func (s *FakeSMTPServer) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients <- to
	return nil
}

func (s *FakeSMTPServer) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- message
	return err
}

func (*FakeSMTPServer) Mail(string, *smtp.MailOptions) error { return nil }
func (*FakeSMTPServer) Logout() error                        { return nil }
func (*FakeSMTPServer) Reset()                               {}
