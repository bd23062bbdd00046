package sheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

const (
	// entryColumns are what access.getEntryTargets receives.
	entryColumns = "user_id, sheet_id, source_id, revision, personal_transposition, lost_version_id"
	// accessColumns are what access.getScanTargets receives.
	accessColumns = entryColumns + ", owner_id, choir_id, recording_id, director_id"
	accessTables  = `library_entries AS entry
		LEFT JOIN sheets ON sheets.id = entry.source_id
		LEFT JOIN choirs ON choirs.id = sheets.choir_id AND choirs.active AND NOT sheets.frozen`
	// ownEntryClauses take a user's id and a sheet's id.
	ownEntryClauses = " FROM " + accessTables + " WHERE entry.user_id = $1 AND entry.sheet_id = $2"
	accessQuery     = "SELECT " + accessColumns + ownEntryClauses
	sheetQuery      = "SELECT " + accessColumns + ", content, stamps, storage_bytes, downloaded IS TRUE, edited_at" + ownEntryClauses
)

// access is one user's relation to one sheet. An absent id is uuid.Nil.
type access struct {
	userID  uuid.UUID
	sheetID uuid.UUID
	// sourceID is the row that the user reads: the sheet or its frozen copy.
	sourceID              uuid.UUID
	revision              int64
	personalTransposition *int
	lostVersionID         uuid.UUID
	ownerID               uuid.UUID
	choirID               uuid.UUID
	recordingID           uuid.UUID
	// directorID is present while the sheet is shared with an active choir.
	directorID uuid.UUID
}

func (a *access) getEntryTargets() []any {
	return []any{
		database.DecodeIDInto(&a.userID), database.DecodeIDInto(&a.sheetID), database.DecodeIDInto(&a.sourceID),
		&a.revision, &a.personalTransposition, database.DecodeIDInto(&a.lostVersionID),
	}
}

func (a *access) getScanTargets() []any {
	return append(a.getEntryTargets(), database.DecodeIDInto(&a.ownerID), database.DecodeIDInto(&a.choirID),
		database.DecodeIDInto(&a.recordingID), database.DecodeIDInto(&a.directorID))
}

func (a *access) canRead() bool {
	return a.sourceID != uuid.Nil
}

func (a *access) isOwner() bool {
	return a.ownerID == a.userID
}

func (a *access) isFrozenCopy() bool {
	return a.sourceID != a.sheetID
}

func (a *access) isSharedWithActiveChoir() bool {
	return a.directorID != uuid.Nil
}

func (a *access) canEdit() bool {
	return a.isOwner() || a.directorID == a.userID
}

func (a *access) canDelete() bool {
	return a.isOwner() || a.isFrozenCopy() || (a.canEdit() && a.ownerID == uuid.Nil)
}

// getPublicOwnerID returns the choir's id for a sheet that no user owns.
func (a *access) getPublicOwnerID() uuid.UUID {
	if a.ownerID == uuid.Nil {
		return a.choirID
	}
	return a.ownerID
}

func (a *access) getTransposition(sheetTransposition int) int {
	if a.personalTransposition == nil || a.canEdit() {
		return sheetTransposition
	}
	return *a.personalTransposition
}

func (a *access) checkReadable() error {
	if !a.canRead() {
		return newNotFoundError(a.sheetID)
	}
	return nil
}

func (a *access) checkEditable() error {
	if a.canRead() && !a.canEdit() {
		return newReadOnlyError(a.sheetID)
	}
	return a.checkReadable()
}

func newNotFoundError(sheetID uuid.UUID) error {
	return apierror.New(apierror.NotFound, "sheet %s is not in the caller's library", sheetID)
}

func newReadOnlyError(sheetID uuid.UUID) error {
	return apierror.New(apierror.SheetReadOnly, "the caller may not make this change to sheet %s", sheetID)
}

// findAccess returns the user's access, which allows nothing if they have no entry.
func (s *Service) findAccess(ctx context.Context, userID, sheetID uuid.UUID) (*access, error) {
	found := &access{userID: userID, sheetID: sheetID}
	if err := s.DB.RunQuery(ctx, database.ScanInto(found.getScanTargets()...), accessQuery, userID, sheetID); err != nil {
		return nil, fmt.Errorf("find access to sheet %s: %w", sheetID, err)
	}
	return found, nil
}

// findSheet is like findAccess, and also returns the row that the user can read, if any.
func (s *Service) findSheet(ctx context.Context, userID, sheetID uuid.UUID) (*access, sheetRow, error) {
	found := &access{userID: userID, sheetID: sheetID}
	var row sheetRow
	targets := append(found.getScanTargets(), database.DecodeJSONInto(&row.Content), database.DecodeJSONInto(&row.Stamps),
		(*zeronull.Int8)(&row.StorageBytes), &row.Downloaded, (*zeronull.Timestamptz)(&row.EditedAt))
	if err := s.DB.RunQuery(ctx, database.ScanInto(targets...), sheetQuery, userID, sheetID); err != nil {
		return nil, sheetRow{}, fmt.Errorf("find sheet %s: %w", sheetID, err)
	}
	row.ID, row.OwnerID = found.sourceID, database.WrapID(found.ownerID)
	row.ChoirID, row.RecordingID = database.WrapID(found.choirID), database.WrapID(found.recordingID)
	return found, row, nil
}

// lockSheet precedes every change to a sheet or to its entries, so an access that
// is read afterwards stays true until the transaction ends.
func (s *Service) lockSheet(ctx context.Context, sheetID uuid.UUID) {
	s.DB.QueueExec(ctx, "SELECT FROM sheets WHERE id = $1 FOR NO KEY UPDATE", sheetID)
}

// transactOnSheet calls run with the sheet locked.
func (s *Service) transactOnSheet(ctx context.Context, userID, sheetID uuid.UUID, run func(context.Context, *access) error) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		s.lockSheet(ctx, sheetID)
		found, err := s.findAccess(ctx, userID, sheetID)
		if err != nil {
			return err
		}
		return run(ctx, found)
	})
}
