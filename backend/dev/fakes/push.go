package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/notification"
)

// PushMessage is one recorded call of FakePushSender.Send.
type PushMessage struct {
	UserID uuid.UUID             `json:"userId"`
	Title  string                `json:"title"`
	Body   string                `json:"body"`
	Data   notification.PushData `json:"data"`
}

// FakePushSender records pushes instead of sending them, whether or not the user has a device.
type FakePushSender struct {
	output io.Writer

	mutex    sync.Mutex
	messages []PushMessage
}

// NewFakePushSender returns a FakePushSender that also prints each push to output.
func NewFakePushSender(output io.Writer) *FakePushSender {
	return &FakePushSender{output: output}
}

// Send implements notification.PushSender.
func (p *FakePushSender) Send(_ context.Context, userID uuid.UUID, title, body string, data notification.PushData) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.messages = append(p.messages, PushMessage{UserID: userID, Title: title, Body: body, Data: data})
	_, err := fmt.Fprintf(p.output, "\n── Push to user %s: %s\n%s\n", userID, title, body)
	return err
}

// ListMessages returns the pushes sent to userID, oldest first.
func (p *FakePushSender) ListMessages(userID uuid.UUID) []PushMessage {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return lo.Filter(p.messages, func(message PushMessage, _ int) bool { return message.UserID == userID })
}
