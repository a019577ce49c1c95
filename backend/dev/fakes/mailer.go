// Package fakes holds the stand-ins that the dev entry point and the tests hand to the server.
package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/samber/lo"

	"kinstay/internal/mail"
)

// FakeMailer records messages instead of sending them.
type FakeMailer struct {
	output io.Writer

	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// NewFakeMailer returns a FakeMailer that also prints the text of each message to output.
func NewFakeMailer(output io.Writer) *FakeMailer {
	return &FakeMailer{output: output}
}

// Send implements mail.Mailer.
func (m *FakeMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr != nil {
		return m.sendErr
	}
	m.messages = append(m.messages, message)
	_, err := fmt.Fprintf(m.output, "\n── Email to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}

// ListMessages returns the messages sent to the address to, oldest first.
func (m *FakeMailer) ListMessages(to string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return lo.Filter(m.messages, func(message mail.Message, _ int) bool { return message.To == to })
}

// SetSendError makes Send fail with err until it is set to nil.
func (m *FakeMailer) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}
