package sheet

import (
	"context"

	"github.com/google/uuid"

	"dohray/server/internal/database"
	"dohray/server/internal/membership"
)

// Transcription is the sheet that a job produced.
type Transcription struct {
	SheetID     uuid.UUID
	OwnerID     uuid.UUID
	RecordingID uuid.NullUUID
	ForChoir    bool
	Content     Content
}

// CheckTranscriptionStorage fails if the owner, or the choir that the transcription
// is for, cannot store another sheet. It requires a transaction.
func (s *Service) CheckTranscriptionStorage(ctx context.Context, ownerID uuid.UUID, isForChoir bool) (err error) {
	var choir membership.Membership
	if isForChoir {
		if choir, err = membership.Find(ctx, s.DB, ownerID); err != nil {
			return err
		}
	}
	return s.reserveStorage(ctx, database.WrapID(ownerID), database.WrapID(choir.ChoirID), StorageBlockBytes)
}

// AddTranscription adds the sheet to its owner's library. It is shared if it was
// made for the choir and the owner still has an active one. It requires a transaction.
// The storage limits applied when the job was created, so a paid sheet is never refused.
func (s *Service) AddTranscription(ctx context.Context, transcription Transcription) error {
	row := sheetRow{
		ID:          transcription.SheetID,
		OwnerID:     database.WrapID(transcription.OwnerID),
		RecordingID: transcription.RecordingID,
		Content:     transcription.Content,
	}
	if transcription.ForChoir {
		choir, err := membership.Lock(ctx, s.DB, transcription.OwnerID)
		if err != nil {
			return err
		}
		row.ChoirID = uuid.NullUUID{UUID: choir.ChoirID, Valid: choir.Active}
	}
	if row.RecordingID.Valid {
		if err := s.Media.KeepRecording(ctx, row.RecordingID.UUID); err != nil {
			return err
		}
	}
	encoded, err := s.prepareNewRow(&row)
	if err != nil {
		return err
	}
	return s.insertSheet(ctx, row, encoded)
}

// DiscardUndelivered deletes the owner's sheet if nobody has downloaded it, and
// reports whether it did.
func (s *Service) DiscardUndelivered(ctx context.Context, ownerID, sheetID uuid.UUID) (bool, error) {
	isDiscarded := false
	err := s.transactOnSheet(ctx, ownerID, sheetID, func(ctx context.Context, caller *access) error {
		if !caller.isOwner() {
			return nil
		}
		row, err := s.loadRow(ctx, sheetID)
		if err != nil || row.Downloaded {
			return err
		}
		if err := s.markDeleted(ctx, sheetID, s.Now()); err != nil {
			return err
		}
		// The charge is refunded, so no edit may restore the row.
		isDiscarded = true
		return s.DB.Query(ctx).Delete(&row).Error
	})
	return isDiscarded, err
}
