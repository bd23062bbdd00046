package sheet

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
)

const pageSize = 200

// Page is a run of one user's feed.
type Page struct {
	Sheets     []Summary   `json:"sheets"`
	RemovedIDs []uuid.UUID `json:"removedIds"`
	Cursor     int64       `json:"cursor"`
	HasMore    bool        `json:"hasMore"`
}

// ListChanges returns the entries of the user's library that changed after cursor.
func (s *Service) ListChanges(ctx context.Context, userID uuid.UUID, cursor int64) (Page, error) {
	rows, err := s.DB.Query(ctx).Raw("SELECT "+accessColumns+", heading, opening, edited_at FROM "+accessTables+
		" WHERE entry.user_id = ? AND entry.revision > ? ORDER BY entry.revision LIMIT ?", userID, cursor, pageSize).Rows()
	if err != nil {
		return Page{}, fmt.Errorf("list sheets: %w", err)
	}
	defer rows.Close()

	page := Page{Sheets: []Summary{}, RemovedIDs: []uuid.UUID{}, Cursor: cursor}
	for rows.Next() {
		if err := page.appendEntry(rows); err != nil {
			return Page{}, fmt.Errorf("read library entry: %w", err)
		}
	}
	page.HasMore = len(page.Sheets)+len(page.RemovedIDs) == pageSize
	return page, rows.Err()
}

func (p *Page) appendEntry(rows *sql.Rows) error {
	var (
		caller           access
		heading, opening []byte
		editedAt         sql.NullTime
	)
	if err := rows.Scan(append(caller.getScanTargets(), &heading, &opening, &editedAt)...); err != nil {
		return err
	}
	p.Cursor = caller.revision
	if !caller.canRead() {
		p.RemovedIDs = append(p.RemovedIDs, caller.sheetID)
		return nil
	}
	summary := Summary{
		ID:            caller.sheetID,
		Revision:      caller.revision,
		OwnerID:       caller.getPublicOwnerID(),
		ChoirID:       caller.choirID,
		Opening:       opening,
		ReadOnly:      !caller.canEdit(),
		CanDelete:     caller.canDelete(),
		LostVersionID: caller.lostVersionID,
		UpdatedAt:     editedAt.Time.UTC(),
	}
	if err := json.Unmarshal(heading, &summary.Heading); err != nil {
		return err
	}
	summary.TransposeSemitones = caller.getTransposition(summary.TransposeSemitones)
	p.Sheets = append(p.Sheets, summary)
	return nil
}

// Download returns the sheet and records that it has been delivered.
func (s *Service) Download(ctx context.Context, userID, sheetID uuid.UUID) (Document, error) {
	// The revision is read first, so it never claims more than the content holds.
	caller, err := s.findAccess(ctx, userID, sheetID)
	if err != nil {
		return Document{}, err
	}
	row, err := s.loadRow(ctx, caller.sourceID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Document{}, newNotFoundError(sheetID)
	}
	if err != nil || row.Downloaded {
		return buildDocument(row, caller), err
	}
	update := s.selectSheet(ctx, row.ID).Update("downloaded", true)
	if update.Error == nil && update.RowsAffected == 0 {
		return Document{}, newNotFoundError(sheetID)
	}
	return buildDocument(row, caller), update.Error
}

func buildDocument(row sheetRow, caller *access) Document {
	row.Content.TransposeSemitones = caller.getTransposition(row.Content.TransposeSemitones)
	return Document{
		Sheet: Sheet{
			Content:      row.Content,
			ID:           caller.sheetID,
			OwnerID:      caller.getPublicOwnerID(),
			ChoirID:      caller.choirID,
			HasRecording: caller.recordingID != uuid.Nil,
			ReadOnly:     !caller.canEdit(),
			UpdatedAt:    row.EditedAt.UTC(),
		},
		Revision:      caller.revision,
		CanDelete:     caller.canDelete(),
		LostVersionID: caller.lostVersionID,
	}
}

// OpenRecording returns the sheet's recording, which the caller closes.
func (s *Service) OpenRecording(ctx context.Context, userID, sheetID uuid.UUID) (*blob.Reader, error) {
	caller, err := s.findAccess(ctx, userID, sheetID)
	if err != nil {
		return nil, err
	}
	if caller.recordingID == uuid.Nil {
		return nil, apierror.New(apierror.NotFound, "the caller has no recording of sheet %s", sheetID)
	}
	return s.Media.OpenRecording(ctx, caller.recordingID)
}

// IsChoirSheet reports whether the sheet is shared with the user's active choir.
func (s *Service) IsChoirSheet(ctx context.Context, userID, sheetID uuid.UUID) (bool, error) {
	caller, err := s.findAccess(ctx, userID, sheetID)
	return err == nil && caller.isSharedWithActiveChoir(), err
}

// SumUserBytes returns the stored size of the user's own sheets.
func (s *Service) SumUserBytes(ctx context.Context, userID uuid.UUID) (int64, error) {
	var total int64
	err := s.DB.Query(ctx).Table("sheets").Select("coalesce(sum(pg_column_size(content)), 0)").
		Where("owner_id = ? AND deleted_at IS NULL", userID).Scan(&total).Error
	return total, err
}
