package sheet

import (
	"context"

	"github.com/google/uuid"
	"gocloud.dev/blob"

	"dohray/server/internal/apierror"
)

// Download returns the sheet and records that it has been delivered.
func (s *Service) Download(ctx context.Context, userID, sheetID uuid.UUID) (Document, error) {
	caller, row, err := s.findSheet(ctx, userID, sheetID)
	if err != nil {
		return Document{}, err
	}
	if err := caller.checkReadable(); err != nil {
		return Document{}, err
	}
	return buildDocument(row, caller), s.markDownloaded(ctx, row)
}

// markDownloaded fails if DiscardUndelivered has deleted the row since it was read.
func (s *Service) markDownloaded(ctx context.Context, row sheetRow) error {
	if row.Downloaded {
		return nil
	}
	update := s.selectSheet(ctx, row.ID).Update("downloaded", true)
	if update.Error == nil && update.RowsAffected == 0 {
		return newNotFoundError(row.ID)
	}
	return update.Error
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
