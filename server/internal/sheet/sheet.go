// Package sheet stores sheets, merges devices' edits and keeps each user's feed
// of changes. docs/api.md describes the protocol.
package sheet

import (
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/media"
	"dohray/server/internal/sheet/format"
)

// Content is the part of a sheet that is the same for every reader.
type Content = format.Content

// Sheet is a sheet as one user sees it.
type Sheet struct {
	Content
	ID           uuid.UUID `json:"id"`
	OwnerID      uuid.UUID `json:"ownerId,omitzero"`
	ChoirID      uuid.UUID `json:"choirId,omitzero"`
	HasRecording bool      `json:"hasRecording,omitempty"`
	ReadOnly     bool      `json:"readOnly"`
	UpdatedAt    time.Time `json:"updatedAt"`
	Deleted      bool      `json:"deleted"`
}

// Document is a sheet with its synchronisation state.
type Document struct {
	Sheet         Sheet     `json:"sheet"`
	Revision      int64     `json:"revision"`
	CanDelete     bool      `json:"canDelete"`
	LostVersionID uuid.UUID `json:"lostVersionId,omitzero"`
}

// Service manages sheets and who may read them.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Media  *media.Service
	Now    func() time.Time
	// MaxStorageBytes limits the sheets that a user owns, and those of a choir.
	MaxStorageBytes int64
	// MaxHistoryRowCount limits a user's tombstones, and their edit sequences.
	MaxHistoryRowCount int
}
