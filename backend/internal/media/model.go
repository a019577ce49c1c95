// Package media stores uploaded photos on the server's disk, for every feature that shows one.
//
// A feature that attaches photos does three things: it keeps each storage key in a column that
// references uploads and has the count_upload_references trigger, it calls AttachUploads for new
// keys, and it implements AccessChecker. An upload is released when its last reference is deleted or
// overwritten: nobody can read it any more, and DeleteUnusedUploads removes its files.
package media

import (
	"time"

	"github.com/google/uuid"
)

// Upload is a stored photo with its thumbnail.
type Upload struct {
	StorageKey uuid.UUID `gorm:"primaryKey"`
	UploaderID uuid.UUID
	Width      int
	Height     int
	// WasAttached stays true after the upload is released.
	WasAttached bool
	// ReferenceCount is maintained by the count_upload_references triggers.
	ReferenceCount int
	CreatedAt      time.Time
}

func (u Upload) isReleased() bool {
	return u.WasAttached && u.ReferenceCount == 0
}

// BuildAvatarURL returns the path of the thumbnail of avatarKey, or nil when avatarKey is nil.
func BuildAvatarURL(avatarKey *uuid.UUID) *string {
	if avatarKey == nil {
		return nil
	}
	return new("/media/" + avatarKey.String() + "?size=thumbnail")
}
