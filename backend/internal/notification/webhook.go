package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kinstay/internal/config"
)

const webhookTimeout = 10 * time.Second

// webhookSender posts each push to the operator's relay, which forwards it to APNs or FCM.
type webhookSender struct {
	url    string
	db     *gorm.DB
	clock  clockwork.Clock
	client *http.Client
}

type webhookPayload struct {
	Devices []Device `json:"devices"`
	Title   string   `json:"title"`
	Body    string   `json:"body"`
	Data    PushData `json:"data"`
}

// NewWebhookSender returns the PushSender for webhookURL, or nil when webhookURL is empty.
func NewWebhookSender(webhookURL string, db *gorm.DB, clock clockwork.Clock) (PushSender, error) {
	if webhookURL == "" {
		return nil, nil
	}
	if _, err := config.ParseHTTPURL("PUSH_WEBHOOK_URL", webhookURL); err != nil {
		return nil, err
	}
	client := &http.Client{
		Timeout: webhookTimeout,
		// Following a 301 or 302 would turn the POST into a GET, whose success would lose the push.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &webhookSender{url: webhookURL, db: db, clock: clock, client: client}, nil
}

// Send implements PushSender. It posts nothing for a user without a device.
func (w *webhookSender) Send(ctx context.Context, userID uuid.UUID, title, body string, data PushData) error {
	devices, err := listDevices(ctx, w.db, userID, w.clock.Now())
	if err != nil || len(devices) == 0 {
		return err
	}
	if err := w.postPayload(ctx, webhookPayload{Devices: devices, Title: title, Body: body, Data: data}); err != nil {
		return fmt.Errorf("post to PUSH_WEBHOOK_URL: %w", err)
	}
	return nil
}

func (w *webhookSender) postPayload(ctx context.Context, payload webhookPayload) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, w.url, bytes.NewReader(encoded))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := w.client.Do(request)
	if err != nil {
		// The enclosing *url.Error quotes the URL, which may hold a secret.
		return errors.Unwrap(err)
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("response status is %d; expected 2xx", response.StatusCode)
	}
	return nil
}
