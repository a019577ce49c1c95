package comment

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/content"
	"kinstay/internal/database"
	"kinstay/internal/notification"
)

func enqueueNotification(ctx context.Context, tx *gorm.DB, comment Comment) error {
	return notification.Enqueue(ctx, tx, notification.Notification{
		Event:            notification.EventComment,
		DeduplicationKey: comment.ID.String(),
		ActorID:          comment.AuthorID,
		Payload:          comment.ID,
	})
}

// ResolveNotification is the notification.Resolver of comment. It tells the author of the post or
// photo, and those who wrote earlier in the same conversation.
func ResolveNotification(ctx context.Context, db *gorm.DB, commentID uuid.UUID) ([]notification.Message, error) {
	comment, err := database.FindRow(ctx, queryComments(db, uuid.Nil).Where("id = ?", commentID))
	if err != nil || comment == nil {
		return nil, err
	}
	viewers, err := content.ListViewers(ctx, db, newTarget(commentID))
	if err != nil {
		return nil, err
	}
	targetAuthorIDs, err := listAuthorIDs(db.WithContext(ctx).Table("content_items").Where(comment.BuildTargetCondition()))
	if err != nil {
		return nil, err
	}
	participantIDs, err := listAuthorIDs(queryConversation(db.WithContext(ctx), *comment))
	if err != nil {
		return nil, err
	}

	toAuthor := buildMessages(*comment, fmt.Sprintf("commented on your %s", comment.TargetType), viewers, targetAuthorIDs)
	// Someone in both lists receives the first message that names them.
	if comment.ParentID != nil {
		return append(buildMessages(*comment, "replied to you", viewers, participantIDs), toAuthor...), nil
	}
	return append(toAuthor, buildMessages(*comment, fmt.Sprintf("also commented on a %s", comment.TargetType), viewers, participantIDs)...), nil
}

// queryConversation selects the comments before comment: in its thread for a reply, and otherwise
// all on the same target.
func queryConversation(db *gorm.DB, comment Comment) *gorm.DB {
	earlier := db.Model(&Comment{}).Where(comment.BuildTargetCondition()).Where("sort_order < ? AND NOT hidden", comment.SortOrder)
	if comment.ParentID != nil {
		return earlier.Where("? IN (id, parent_id)", *comment.ParentID)
	}
	return earlier
}

func listAuthorIDs(query *gorm.DB) ([]uuid.UUID, error) {
	var authorIDs []uuid.UUID
	err := query.Distinct().Pluck("author_id", &authorIDs).Error
	return authorIDs, err
}

// buildMessages addresses comment to those of userIDs who are among viewers.
func buildMessages(comment Comment, action string, viewers []content.Viewer, userIDs []uuid.UUID) []notification.Message {
	recipients := lo.Filter(viewers, func(viewer content.Viewer, _ int) bool { return slices.Contains(userIDs, viewer.UserID) })
	return content.AddressMessage(notification.Message{
		Title:       comment.Author.DisplayName + " " + action,
		Body:        comment.Body,
		Path:        buildAppPath(comment.Target),
		ButtonLabel: "Reply in Kinstay",
	}, recipients)
}

// buildAppPath returns the app route that shows the comments on target.
func buildAppPath(target content.Target) string {
	if target.TargetType == content.TypePhoto {
		return fmt.Sprintf("/photos/%s/comments", target.TargetID)
	}
	return fmt.Sprintf("/posts/%s", target.TargetID)
}
