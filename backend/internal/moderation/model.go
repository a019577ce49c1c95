// Package moderation records reports and blocks, which package content applies, and lets admins keep
// or remove what was reported.
package moderation

import (
	"time"

	"github.com/google/uuid"

	"kinstay/internal/content"
	"kinstay/internal/database"
)

// statusOpen is the status of a Report until an admin gives it an api.ReportResolution.
const statusOpen = "open"

// Report is a user's complaint about an item. The item stays withheld from them whatever Status is.
type Report struct {
	ID uuid.UUID
	content.Target
	// GroupID is the author's group, whose admins handle the report.
	GroupID    uuid.UUID
	ReporterID uuid.UUID
	Reason     string
	Status     string
	CreatedAt  time.Time
}

// OpenReport is a report with the reported item, as an admin sees it.
type OpenReport struct {
	Report
	// ReporterName is nil for a reporter from another group, and for an admin who is the item's author.
	ReporterName *string
	Author       content.Author `gorm:"serializer:json"`
	Body         string
	PhotoKeys    database.UUIDArray `gorm:"type:uuid[]"`
}

// Block withholds everything by BlockedID from BlockerID, in every group.
type Block struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
}
