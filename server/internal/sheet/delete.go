package sheet

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Deletion is a device's request to delete a sheet. Its fields mean the same as
// those of Edit and Change.
type Deletion struct {
	SheetID  uuid.UUID
	DeviceID uuid.UUID
	Sequence int64
	AgeMs    int64
}

// Delete removes the sheet from the user's library, unless they may not delete it
// or another device edited it later. The choir keeps a shared sheet that its owner
// deletes.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, deletion Deletion) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		request, err := s.beginRequest(ctx, userID, deletion.SheetID, deletion.DeviceID, deletion.Sequence)
		switch caller := request.caller; {
		case err != nil || !request.isNew || !caller.canRead():
			return err
		case !caller.canDelete():
			return s.overrideDeletion(ctx, caller)
		case caller.isFrozenCopy():
			return s.revokeEntries(ctx, s.selectOwnEntry(ctx, caller))
		default:
			return s.applyDeletion(ctx, caller, request.row, deletion)
		}
	})
}

func (s *Service) applyDeletion(ctx context.Context, caller *access, row sheetRow, deletion Deletion) error {
	deletedAt := convertAgeToTime(deletion.AgeMs, s.Now())
	for _, write := range row.Stamps {
		if write.DeviceID != deletion.DeviceID && write.EditedAt.After(deletedAt) {
			return s.overrideDeletion(ctx, caller)
		}
	}
	if !caller.isOwner() || !caller.isSharedWithActiveChoir() {
		return s.markDeleted(ctx, row.ID, deletedAt)
	}
	if err := s.deleteRecording(ctx, row.ID); err != nil {
		return err
	}
	if err := s.selectSheet(ctx, row.ID).Update("owner_id", nil).Error; err != nil {
		return err
	}
	s.notifyReaders(ctx, row.ID)
	return nil
}

// overrideDeletion reports the sheet again to the device that has dropped it.
func (s *Service) overrideDeletion(ctx context.Context, caller *access) error {
	return s.updateEntries(ctx, s.selectOwnEntry(ctx, caller), columns{})
}

// markDeleted keeps the row for retentionPeriod, so that a later edit can restore it.
func (s *Service) markDeleted(ctx context.Context, sheetID uuid.UUID, deletedAt time.Time) error {
	if err := s.deleteRecording(ctx, sheetID); err != nil {
		return err
	}
	err := s.selectSheet(ctx, sheetID).Updates(columns{"deleted_at": deletedAt, "edited_at": s.Now(), "choir_id": nil}).Error
	if err != nil {
		return err
	}
	return s.revokeEntries(ctx, s.selectReaders(ctx, sheetID))
}

func (s *Service) deleteRecording(ctx context.Context, sheetID uuid.UUID) error {
	var row sheetRow
	if err := s.selectSheet(ctx, sheetID).Select("recording_id").Take(&row).Error; err != nil || !row.RecordingID.Valid {
		return err
	}
	if err := s.Media.Delete(ctx, row.RecordingID.UUID); err != nil {
		return err
	}
	return s.selectSheet(ctx, sheetID).Update("recording_id", nil).Error
}
