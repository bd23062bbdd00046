package sheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dohray/server/internal/database"
	"dohray/server/internal/membership"
)

// The methods in this file follow changes to a choir. Each requires a
// transaction that holds the choir's lock.

// GrantChoirSheets gives the users live access to all of the choir's sheets,
// replacing any frozen copies of them.
func (s *Service) GrantChoirSheets(ctx context.Context, choirID uuid.UUID, userIDs ...uuid.UUID) error {
	sheets, err := s.lockChoirSheets(ctx, choirID)
	if err != nil {
		return err
	}
	sheetIDs := make([]uuid.UUID, len(sheets))
	for index, shared := range sheets {
		sheetIDs[index] = shared.ID
	}
	return s.grantAccess(ctx, userIDs, sheetIDs...)
}

// RevokeChoirSheets ends a departing member's live access. Their own sheets go
// with them, and an active choir keeps a copy of each.
func (s *Service) RevokeChoirSheets(ctx context.Context, choirID, userID uuid.UUID, isChoirActive bool) error {
	sheets, err := s.lockChoirSheets(ctx, choirID)
	if err != nil {
		return err
	}
	var revokedIDs []uuid.UUID
	for _, shared := range sheets {
		if shared.OwnerID != userID {
			revokedIDs = append(revokedIDs, shared.ID)
			continue
		}
		if isChoirActive {
			copyID, err := s.giveCopyToChoir(ctx, choirID, shared.ID)
			if err != nil {
				return err
			}
			revokedIDs = append(revokedIDs, copyID)
		}
		if err := s.withdrawSheet(ctx, shared); err != nil {
			return err
		}
	}
	return s.revokeEntries(ctx, s.selectReaders(ctx, revokedIDs...).Where("user_id = ?", userID))
}

// FreezeChoirSheets moves every reader but the owner from each of the choir's
// sheets to a read-only copy of it.
func (s *Service) FreezeChoirSheets(ctx context.Context, choirID uuid.UUID) error {
	sheets, err := s.lockChoirSheets(ctx, choirID)
	if err != nil {
		return err
	}
	for _, shared := range sheets {
		copyID, err := s.copySheet(ctx, shared.ID, true)
		if err != nil {
			return err
		}
		readers := s.selectReaders(ctx, shared.ID).Where("user_id <> ?", shared.OwnerID)
		if err := s.updateEntries(ctx, readers, columns{"source_id": copyID, "lost_version_id": nil}); err != nil {
			return err
		}
	}
	return nil
}

// WithdrawChoirSheets returns the sheets of a closing choir to their owners.
func (s *Service) WithdrawChoirSheets(ctx context.Context, choirID uuid.UUID) error {
	sheets, err := s.lockChoirSheets(ctx, choirID)
	if err != nil {
		return err
	}
	for _, shared := range sheets {
		if err := s.withdrawSheet(ctx, shared); err != nil {
			return err
		}
	}
	return nil
}

// lockChoirSheets also locks all members' libraries at once, because locking
// them sheet by sheet could deadlock.
func (s *Service) lockChoirSheets(ctx context.Context, choirID uuid.UUID) ([]sharedSheet, error) {
	var sheets []sharedSheet
	err := s.DB.Query(ctx).Table("sheets").Select("id, owner_id").Where("choir_id = ? AND NOT frozen", choirID).
		Order("id").Clauses(database.RowLock).Find(&sheets).Error
	if err != nil {
		return nil, fmt.Errorf("lock the sheets of choir %s: %w", choirID, err)
	}
	userIDs, err := membership.ListUserIDs(ctx, s.DB, choirID)
	if err != nil {
		return nil, err
	}
	return sheets, s.lockLibraries(ctx, userIDs)
}

func (s *Service) giveCopyToChoir(ctx context.Context, choirID, sheetID uuid.UUID) (uuid.UUID, error) {
	copyID, err := s.copySheet(ctx, sheetID, false)
	if err != nil {
		return uuid.Nil, err
	}
	return copyID, s.grantToChoir(ctx, choirID, copyID)
}

// copySheet creates a row with the sheet's content and choir, but without its
// owner or recording.
func (s *Service) copySheet(ctx context.Context, sheetID uuid.UUID, isFrozen bool) (uuid.UUID, error) {
	copyID := uuid.New()
	err := s.DB.Query(ctx).Exec(`
		INSERT INTO sheets (id, frozen, stamps, downloaded, choir_id, content, heading, opening, storage_bytes, edited_at)
		SELECT ?, ?, '{}', true, choir_id, content, heading, opening, storage_bytes, edited_at FROM sheets WHERE id = ?`,
		copyID, isFrozen, sheetID).Error
	return copyID, err
}
