// Package sheet stores sheets, merges devices' edits and keeps each user's feed
// of changes. docs/api.md describes the protocol.
package sheet

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/media"
	"dohray/server/internal/score"
)

// FormatVersion is the version of the documents that the server writes.
const FormatVersion = 1

// Content is the part of a sheet that is the same for every reader.
type Content struct {
	score.Score
	FormatVersion      int      `json:"formatVersion"`
	Title              string   `json:"title"`
	Tune               string   `json:"tune,omitempty"`
	Metre              string   `json:"metre,omitempty"`
	Credits            []string `json:"credits,omitempty"`
	Source             string   `json:"source"`
	SourceURL          string   `json:"sourceUrl,omitempty"`
	ExcerptStartSec    float64  `json:"excerptStartSec"`
	ExcerptEndSec      float64  `json:"excerptEndSec"`
	TransposeSemitones int      `json:"transposeSemitones"`
}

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

// Heading is the part of Content that a library row shows, apart from the music.
type Heading struct {
	FormatVersion      int              `json:"formatVersion"`
	Title              string           `json:"title"`
	Source             string           `json:"source"`
	PartNames          []score.PartName `json:"partNames"`
	TransposeSemitones int              `json:"transposeSemitones"`
}

// Summary is a library row.
type Summary struct {
	Heading
	ID       uuid.UUID `json:"id"`
	Revision int64     `json:"revision"`
	OwnerID  uuid.UUID `json:"ownerId"`
	ChoirID  uuid.UUID `json:"choirId,omitzero"`
	// Opening is an encoded score.Score, which listing passes through undecoded.
	Opening       json.RawMessage `json:"opening"`
	ReadOnly      bool            `json:"readOnly"`
	CanDelete     bool            `json:"canDelete"`
	LostVersionID uuid.UUID       `json:"lostVersionId,omitzero"`
	UpdatedAt     time.Time       `json:"updatedAt"`
}

// Service manages sheets and who may read them.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Media  *media.Service
	Now    func() time.Time
}
