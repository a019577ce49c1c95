// Package album manages a group's photo albums.
package album

import (
	"time"

	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/database"
)

// Album is a titled set of photos, filed under a year.
type Album struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	CreatorID uuid.UUID
	Year      int
	Title     string
}

// Summary is an album as one member sees it.
type Summary struct {
	Album
	PhotoCount int
	// CoverKey is the storage key of the first photo, or nil when there is none.
	CoverKey  *uuid.UUID
	CanEdit   bool
	CanDelete bool
}

// Photo is an upload in an album.
type Photo struct {
	ID         uuid.UUID
	AlbumID    uuid.UUID
	UploaderID uuid.UUID
	StorageKey uuid.UUID
	Width      int
	Height     int
	// TakenAt is the camera's wall-clock time, held as if it were UTC.
	TakenAt *time.Time
	// Hidden is set when an admin removes the photo after a report.
	Hidden    bool
	CreatedAt time.Time
	database.Ordered

	// The remaining fields are set by queryVisiblePhotos.
	UploaderDisplayName string              `gorm:"->"`
	Reactions           []api.ReactionCount `gorm:"->;serializer:json"`
	CommentCount        int                 `gorm:"->"`
}
