package board

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/notification"
	"kinstay/internal/text"
)

func enqueueNotification(ctx context.Context, tx *gorm.DB, post Post) error {
	return notification.Enqueue(ctx, tx, notification.Notification{
		Event:            notification.EventBoardPost,
		DeduplicationKey: post.ID.String(),
		ActorID:          post.AuthorID,
		Payload:          post.ID,
	})
}

// ResolveNotification is the notification.Resolver of boardPost. It tells everyone who can see the post.
func ResolveNotification(ctx context.Context, db *gorm.DB, postID uuid.UUID) ([]notification.Message, error) {
	post, err := database.FindRow(ctx, queryPosts(db, uuid.Nil).Where("id = ?", postID))
	if err != nil || post == nil {
		return nil, err
	}
	viewers, err := content.ListViewers(ctx, db, newTarget(postID))
	if err != nil {
		return nil, err
	}
	return content.AddressMessage(notification.Message{
		Title:       fmt.Sprintf("%s posted on the %s board", post.Author.DisplayName, post.getAudience()),
		Body:        cmp.Or(post.Body, "Shared "+text.FormatCount(len(post.PhotoKeys), "photo")),
		Path:        "/posts/" + postID.String(),
		ButtonLabel: "Open the post",
	}, viewers), nil
}
