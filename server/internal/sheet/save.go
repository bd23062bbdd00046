package sheet

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

// Save creates the sheet or merges the edit into it, and returns the result.
// Its last statements go with the commit, so only outside a transaction is the result complete.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, edit Edit) (Document, error) {
	if edit.Sheet.ID == uuid.Nil {
		return Document{}, apierror.New(apierror.InvalidRequest, "sheet.id must not be the nil UUID")
	}
	var saved sheetRow
	var caller access
	err := s.DB.Transact(ctx, func(ctx context.Context) error {
		request, err := s.beginRequest(ctx, userID, edit.Sheet.ID, edit.DeviceID, edit.Sequence)
		if err != nil {
			return err
		}
		if saved, err = s.applyEdit(ctx, request, edit); err != nil {
			return err
		}
		// An edit changes only the caller's entry, and the owner if it creates the sheet.
		caller = *request.caller
		caller.ownerID = saved.OwnerID.UUID
		s.DB.QueueQuery(ctx, database.ScanInto(caller.getEntryTargets()...),
			"SELECT "+entryColumns+" FROM library_entries WHERE user_id = $1 AND sheet_id = $2", userID, edit.Sheet.ID)
		return s.markDownloaded(ctx, saved)
	})
	return buildDocument(saved, &caller), err
}

// applyEdit returns the row that the caller reads afterwards.
func (s *Service) applyEdit(ctx context.Context, request deviceRequest, edit Edit) (sheetRow, error) {
	if !request.isNew {
		edit.Changes = nil
	}
	switch caller := request.caller; {
	case !caller.canRead():
		return s.addSheet(ctx, request, edit)
	case len(edit.Changes) == 0:
		return request.row, nil
	case caller.canEdit():
		return s.mergeIntoRow(ctx, request, edit)
	case slices.ContainsFunc(edit.Changes, func(change Change) bool { return change.Field != FieldTransposition }):
		return sheetRow{}, newReadOnlyError(caller.sheetID)
	default:
		return request.row, s.updateEntries(ctx, s.selectOwnEntry(ctx, caller), columns{"personal_transposition": edit.Sheet.TransposeSemitones})
	}
}

// addSheet saves a sheet that is not in the user's library: it is new, deleted,
// purged or someone else's.
func (s *Service) addSheet(ctx context.Context, request deviceRequest, edit Edit) (sheetRow, error) {
	userID, sheetID := request.caller.userID, edit.Sheet.ID
	errDeleted := apierror.New(apierror.SheetDeleted, "sheet %s was deleted after this edit", sheetID)
	row, err := s.loadRow(ctx, sheetID)
	isUnknown := errors.Is(err, gorm.ErrRecordNotFound)
	switch {
	case isUnknown && !request.isNew:
		return sheetRow{}, errDeleted
	case isUnknown && edit.BaseRevision > 0 && len(edit.Sheet.Parts) == 0:
		return sheetRow{}, newNotFoundError(sheetID)
	case isUnknown:
		return s.createSheet(ctx, sheetRow{ID: sheetID, OwnerID: database.WrapID(userID), Content: edit.Sheet.Content, Downloaded: true})
	case err != nil:
		return sheetRow{}, err
	case row.OwnerID.UUID != userID:
		return sheetRow{}, newNotFoundError(sheetID)
	case row.DeletedAt == nil:
		return sheetRow{}, apierror.New(apierror.Unavailable, "sheet %s was created concurrently; retry", sheetID)
	case !edit.getLatestTime(s.Now()).After(*row.DeletedAt):
		return sheetRow{}, errDeleted
	}
	request.row = row
	return s.restoreSheet(ctx, request, edit)
}

func (s *Service) restoreSheet(ctx context.Context, request deviceRequest, edit Edit) (sheetRow, error) {
	// As a live sheet of no size, the row cannot be purged, and the merge reserves all of it.
	request.row.StorageBytes = 0
	if err := s.selectSheet(ctx, request.row.ID).Updates(columns{"deleted_at": nil, "storage_bytes": 0}).Error; err != nil {
		return sheetRow{}, err
	}
	restored, err := s.mergeIntoRow(ctx, request, edit)
	if err != nil {
		return sheetRow{}, err
	}
	return restored, s.grantAccess(ctx, []uuid.UUID{request.caller.userID}, restored.ID)
}

func (s *Service) mergeIntoRow(ctx context.Context, request deviceRequest, edit Edit) (sheetRow, error) {
	if edit.changesMusic() {
		if err := ValidateScore(edit.Sheet.Score); err != nil {
			return sheetRow{}, err
		}
	}
	row := request.row
	merge := merger{
		edit:     edit,
		authorID: request.caller.userID,
		revision: request.revision,
		now:      s.getCurrentTime(),
		content:  row.Content,
		stamps:   row.Stamps,
	}
	merge.mergeEdit()
	versions, err := s.buildVersions(row, edit, merge.lostEdits)
	if err != nil {
		return sheetRow{}, err
	}
	row.Content, row.Stamps = merge.content, merge.stamps
	row.EditedAt = getLaterTime(row.EditedAt, edit.getLatestTime(merge.now))
	return row, s.storeMerge(ctx, row, versions)
}

// storeMerge expects the row's StorageBytes from before the merge.
func (s *Service) storeMerge(ctx context.Context, row sheetRow, versions []sheetVersion) error {
	encoded, err := row.encodeColumns()
	if err != nil {
		return err
	}
	addedBytes := countStorageBytes(encoded.content) - row.StorageBytes
	for _, version := range versions {
		addedBytes += version.StorageBytes
	}
	if err := s.reserveStorage(ctx, row.OwnerID, row.ChoirID, addedBytes); err != nil {
		return err
	}
	s.updateRow(ctx, row, encoded)
	s.notifyReaders(ctx, row.ID)
	for _, version := range versions {
		if err := s.keepVersion(ctx, version); err != nil {
			return err
		}
	}
	return nil
}
