package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/auth"
	"kinstay/internal/group"
	"kinstay/internal/media"
)

// SetAvatar makes an upload of userID their avatar. Setting the current one again changes nothing.
func (s *Service) SetAvatar(ctx context.Context, userID, storageKey uuid.UUID) error {
	_, err := s.updateProfile(ctx, userID, func(tx *gorm.DB, user *auth.User) error {
		if user.AvatarKey != nil && *user.AvatarKey == storageKey {
			return nil
		}
		user.AvatarKey = &storageKey
		return media.AttachUploads(ctx, tx, userID, "storageKey", storageKey)
	})
	return err
}

// RemoveAvatar releases the avatar of userID.
func (s *Service) RemoveAvatar(ctx context.Context, userID uuid.UUID) error {
	_, err := s.updateProfile(ctx, userID, func(_ *gorm.DB, user *auth.User) error {
		user.AvatarKey = nil
		return nil
	})
	return err
}

// CanReadUpload implements media.AccessChecker for the avatars of people who share a group with userID.
func (s *Service) CanReadUpload(ctx context.Context, userID, storageKey uuid.UUID) (bool, error) {
	ownerCount, err := gorm.G[auth.User](s.db).
		Where("avatar_key = ?", storageKey).
		Where(`EXISTS (
			SELECT FROM memberships owner JOIN memberships viewer USING (group_id, status)
			WHERE owner.user_id = users.id AND viewer.user_id = ? AND status = ?)`, userID, group.StatusActive).
		Count(ctx, "*")
	return ownerCount > 0, err
}
