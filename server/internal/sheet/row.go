package sheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/score"
)

// sheetRow is a row of the sheets table without the columns that derive from its
// content. The migrations describe the columns.
type sheetRow struct {
	ID           uuid.UUID
	OwnerID      uuid.NullUUID
	ChoirID      uuid.NullUUID
	RecordingID  uuid.NullUUID
	Content      Content         `gorm:"serializer:json"`
	Stamps       map[Field]stamp `gorm:"serializer:json"`
	StorageBytes int64
	Downloaded   bool
	EditedAt     time.Time
	DeletedAt    *time.Time
}

func (sheetRow) TableName() string {
	return "sheets"
}

// encodedRow holds the JSON columns of a row.
type encodedRow struct {
	content, heading, opening, stamps []byte
}

// encodeColumns requires valid content.
func (r *sheetRow) encodeColumns() (encodedRow, error) {
	content, contentErr := json.Marshal(&r.Content)
	heading, headingErr := json.Marshal(extractHeading(r.Content))
	opening, openingErr := json.Marshal(extractOpening(r.Content.Score))
	stamps, stampsErr := json.Marshal(r.Stamps)
	return encodedRow{content, heading, opening, stamps}, errors.Join(contentErr, headingErr, openingErr, stampsErr)
}

func (s *Service) insertRow(ctx context.Context, row sheetRow, encoded encodedRow) {
	s.DB.QueueExec(ctx, `
		INSERT INTO sheets (id, owner_id, choir_id, recording_id, content, heading, opening, stamps, storage_bytes, downloaded, edited_at, frozen)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, false)`,
		row.ID, row.OwnerID, row.ChoirID, row.RecordingID, encoded.content, encoded.heading, encoded.opening, encoded.stamps,
		countStorageBytes(encoded.content), row.Downloaded, row.EditedAt)
}

func (s *Service) updateRow(ctx context.Context, row sheetRow, encoded encodedRow) {
	s.DB.QueueExec(ctx, `
		UPDATE sheets SET content = $2, heading = $3, opening = $4, stamps = $5, storage_bytes = $6, edited_at = $7 WHERE id = $1`,
		row.ID, encoded.content, encoded.heading, encoded.opening, encoded.stamps, countStorageBytes(encoded.content), row.EditedAt)
}

func (s *Service) selectSheet(ctx context.Context, sheetID uuid.UUID) *gorm.DB {
	return s.DB.Query(ctx).Model(&sheetRow{}).Where("id = ?", sheetID)
}

// loadRow does not check who may read the row.
func (s *Service) loadRow(ctx context.Context, sheetID uuid.UUID) (sheetRow, error) {
	var row sheetRow
	if err := s.selectSheet(ctx, sheetID).Take(&row).Error; err != nil {
		return sheetRow{}, fmt.Errorf("load sheet %s: %w", sheetID, err)
	}
	return row, nil
}

// getCurrentTime has PostgreSQL's precision, so that a response equals the stored row.
func (s *Service) getCurrentTime() time.Time {
	return s.Now().Truncate(time.Microsecond)
}

func listPartNames(music score.Score) []score.PartName {
	names := make([]score.PartName, len(music.Parts))
	for index, part := range music.Parts {
		names[index] = part.Name
	}
	return names
}
