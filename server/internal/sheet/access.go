package sheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
)

// accessColumns and accessTables select what access.getScanTargets receives.
const (
	accessColumns = `entry.user_id, entry.sheet_id, entry.source_id, entry.revision,
		entry.personal_transposition, entry.lost_version_id,
		sheets.owner_id, sheets.choir_id, sheets.recording_id, choirs.director_id`
	accessTables = `library_entries AS entry
		LEFT JOIN sheets ON sheets.id = entry.source_id
		LEFT JOIN choirs ON choirs.id = sheets.choir_id AND choirs.active AND NOT sheets.frozen`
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

func (a *access) getScanTargets() []any {
	return []any{
		&a.userID, &a.sheetID, &a.sourceID, &a.revision, &a.personalTransposition, &a.lostVersionID,
		&a.ownerID, &a.choirID, &a.recordingID, &a.directorID,
	}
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
	rows, err := s.DB.Query(ctx).Raw("SELECT "+accessColumns+" FROM "+accessTables+
		" WHERE entry.user_id = ? AND entry.sheet_id = ?", userID, sheetID).Rows()
	if err != nil {
		return nil, fmt.Errorf("find access to sheet %s: %w", sheetID, err)
	}
	defer rows.Close()
	found := &access{userID: userID, sheetID: sheetID}
	if rows.Next() {
		return found, rows.Scan(found.getScanTargets()...)
	}
	return found, rows.Err()
}

// transactOnSheet calls run with the sheet locked. Every change to a sheet or to
// its entries holds that lock, so the access stays true until run returns.
func (s *Service) transactOnSheet(ctx context.Context, userID, sheetID uuid.UUID, run func(context.Context, *access) error) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		if err := s.DB.Query(ctx).Exec("SELECT FROM sheets WHERE id = ? FOR NO KEY UPDATE", sheetID).Error; err != nil {
			return fmt.Errorf("lock sheet %s: %w", sheetID, err)
		}
		found, err := s.findAccess(ctx, userID, sheetID)
		if err != nil {
			return err
		}
		return run(ctx, found)
	})
}
