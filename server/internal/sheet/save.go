package sheet

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

// Save creates the sheet or merges the edit into it, and returns the result.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, edit Edit) (Document, error) {
	if edit.Sheet.ID == uuid.Nil {
		return Document{}, apierror.New(apierror.InvalidRequest, "sheet.id must not be the nil UUID")
	}
	var document Document
	err := s.DB.Transact(ctx, func(ctx context.Context) error {
		isNew, err := s.advanceSequence(ctx, userID, edit.Sheet.ID, edit.DeviceID, edit.Sequence)
		if err != nil {
			return err
		}
		if !isNew {
			edit.Changes = nil
		}
		err = s.transactOnSheet(ctx, userID, edit.Sheet.ID, func(ctx context.Context, caller *access) error {
			if caller.canRead() {
				return s.editSheet(ctx, caller, edit)
			}
			return s.addSheet(ctx, userID, edit, isNew)
		})
		if err != nil {
			return err
		}
		document, err = s.Download(ctx, userID, edit.Sheet.ID)
		return err
	})
	return document, err
}

// advanceSequence reports false for a request that is repeated or has been
// overtaken. It also serialises one device's requests about the sheet.
func (s *Service) advanceSequence(ctx context.Context, userID, sheetID, deviceID uuid.UUID, sequence int64) (bool, error) {
	result := s.DB.Query(ctx).Exec(`
		INSERT INTO edit_sequences (user_id, sheet_id, device_id, sequence) VALUES (?, ?, ?, ?)
		ON CONFLICT (user_id, sheet_id, device_id) DO UPDATE SET sequence = excluded.sequence
		WHERE edit_sequences.sequence < excluded.sequence`, userID, sheetID, deviceID, sequence)
	return result.RowsAffected > 0, result.Error
}

// addSheet saves a sheet that is not in the user's library: it is new, deleted
// or someone else's.
func (s *Service) addSheet(ctx context.Context, userID uuid.UUID, edit Edit, isNewRequest bool) error {
	errDeleted := apierror.New(apierror.SheetDeleted, "sheet %s was deleted after this edit", edit.Sheet.ID)
	row, err := s.loadRow(ctx, edit.Sheet.ID)
	isUnknown := errors.Is(err, gorm.ErrRecordNotFound)
	switch {
	case isUnknown && isNewRequest:
		return s.createSheet(ctx, sheetRow{ID: edit.Sheet.ID, OwnerID: database.WrapID(userID)}, edit.Sheet.Content)
	case isUnknown:
		return errDeleted
	case err != nil:
		return err
	case row.OwnerID.UUID != userID:
		return newNotFoundError(row.ID)
	case row.DeletedAt == nil:
		return apierror.New(apierror.Unavailable, "sheet %s was created concurrently; retry", row.ID)
	case !edit.getLatestTime(s.Now()).After(*row.DeletedAt):
		return errDeleted
	}

	row.DeletedAt = nil
	if err := s.grantAccess(ctx, []uuid.UUID{userID}, row.ID); err != nil {
		return err
	}
	return s.mergeIntoRow(ctx, userID, row, edit)
}

func (s *Service) createSheet(ctx context.Context, row sheetRow, content Content) error {
	if err := ValidateScore(content.Score); err != nil {
		return err
	}
	row.setContent(content)
	row.Stamps = map[Field]stamp{}
	row.EditedAt = s.Now()
	if err := s.DB.Query(ctx).Create(&row).Error; err != nil {
		return fmt.Errorf("create sheet %s: %w", row.ID, err)
	}
	if row.ChoirID.Valid {
		return s.grantToChoir(ctx, row.ChoirID.UUID, row.ID)
	}
	return s.grantAccess(ctx, []uuid.UUID{row.OwnerID.UUID}, row.ID)
}

func (s *Service) editSheet(ctx context.Context, caller *access, edit Edit) error {
	if len(edit.Changes) == 0 {
		return nil
	}
	if !caller.canEdit() {
		if slices.ContainsFunc(edit.Changes, func(change Change) bool { return change.Field != FieldTransposition }) {
			return newReadOnlyError(caller.sheetID)
		}
		return s.updateEntries(ctx, s.selectOwnEntry(ctx, caller), columns{"personal_transposition": edit.Sheet.TransposeSemitones})
	}
	row, err := s.loadRow(ctx, caller.sheetID)
	if err != nil {
		return err
	}
	return s.mergeIntoRow(ctx, caller.userID, row, edit)
}

func (s *Service) mergeIntoRow(ctx context.Context, userID uuid.UUID, row sheetRow, edit Edit) error {
	if edit.changesMusic() {
		if err := ValidateScore(edit.Sheet.Score); err != nil {
			return err
		}
	}
	merge := merger{edit: edit, authorID: userID, now: s.Now(), content: row.Content, stamps: row.Stamps}
	if err := s.DB.Query(ctx).Raw("SELECT nextval('revisions')").Scan(&merge.revision).Error; err != nil {
		return err
	}
	merge.mergeEdit()

	storedContent := row.Content
	row.setContent(merge.content)
	row.Stamps = merge.stamps
	row.EditedAt = getLaterTime(row.EditedAt, edit.getLatestTime(merge.now))
	if err := s.selectSheet(ctx, row.ID).Select("*").Omit("id").Updates(&row).Error; err != nil {
		return fmt.Errorf("update sheet %s: %w", row.ID, err)
	}
	if err := s.notifyReaders(ctx, row.ID); err != nil {
		return err
	}
	for _, loss := range merge.lostEdits {
		content := storedContent
		if loss.isIncoming {
			content = rebuildAuthorsContent(storedContent, edit)
		}
		if err := s.keepVersion(ctx, row.ID, loss, content); err != nil {
			return err
		}
	}
	return nil
}

// rebuildAuthorsContent returns the edit's sheet, with the stored music if the
// edit did not have to carry any.
func rebuildAuthorsContent(stored Content, edit Edit) Content {
	if edit.changesMusic() {
		return edit.Sheet.Content
	}
	return FieldBars.copyValue(edit.Sheet.Content, stored)
}
