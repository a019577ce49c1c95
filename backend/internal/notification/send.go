package notification

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/mail"
	"kinstay/internal/text"
)

const (
	settingsPath = "/notifications"
	// maxPushBodyLength, in characters, keeps a push under the 4 KB limit of APNs and FCM.
	maxPushBodyLength = 240
)

// PushSender sends a push to every device of a user.
type PushSender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string, data PushData) error
}

// PushData is what the app receives with a push.
type PushData struct {
	// Path is the app route that a tap opens. Its groupId parameter selects the group.
	Path string `json:"path"`
}

func (s *Service) sendPush(ctx context.Context, to recipient) error {
	message := to.Message
	body := lo.Ellipsis(text.NormalizeLine(message.Body), maxPushBodyLength)
	return s.options.PushSender.Send(ctx, to.UserID, message.Title, body, PushData{Path: addGroupID(message.Path, message.GroupID)})
}

func (s *Service) sendEmail(ctx context.Context, to recipient) error {
	message := to.Message
	return mail.SendContent(ctx, s.options.Mailer, to.EmailAddress, mail.Content{
		Subject:    message.Title,
		Heading:    message.Title,
		Paragraphs: lo.Compact(append([]string{message.Body}, message.Details...)),
		Button:     mail.Link{Label: message.ButtonLabel, URL: s.options.AppURL + addGroupID(message.Path, message.GroupID)},
		Footer:     "You’re getting this as a member of " + to.GroupName + " on Kinstay.",
		FooterLink: mail.Link{Label: "Choose which emails you get", URL: s.options.AppURL + addGroupID(settingsPath, message.GroupID)},
	})
}

func addGroupID(path string, groupID uuid.UUID) string {
	separator := lo.Ternary(strings.Contains(path, "?"), "&", "?")
	return path + separator + "groupId=" + groupID.String()
}
