package sheet

import (
	"context"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/membership"
)

// Share shares the user's own sheet with their choir.
func (s *Service) Share(ctx context.Context, userID, sheetID uuid.UUID) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		choir, err := membership.Lock(ctx, s.DB, userID)
		if err != nil {
			return err
		}
		return s.transactOnSheet(ctx, userID, sheetID, func(ctx context.Context, caller *access) error {
			if err := caller.checkEditable(); err != nil || caller.isSharedWithActiveChoir() {
				return err
			}
			if refusal := choir.GetRefusal(); refusal != "" {
				return apierror.New(refusal, "the caller has no active choir")
			}
			return s.addToChoir(ctx, choir.ChoirID, sheetID)
		})
	})
}

func (s *Service) addToChoir(ctx context.Context, choirID, sheetID uuid.UUID) error {
	var row sheetRow
	if err := s.selectSheet(ctx, sheetID).Select("storage_bytes").Take(&row).Error; err != nil {
		return err
	}
	if err := s.reserveForHolder(ctx, choirColumn, database.WrapID(choirID), row.StorageBytes); err != nil {
		return err
	}
	if err := s.selectSheet(ctx, sheetID).Update("choir_id", choirID).Error; err != nil {
		return err
	}
	return s.grantToChoir(ctx, choirID, sheetID)
}

// IsChoirSheet reports whether the sheet is shared with the user's active choir.
func (s *Service) IsChoirSheet(ctx context.Context, userID, sheetID uuid.UUID) (bool, error) {
	caller, err := s.findAccess(ctx, userID, sheetID)
	return err == nil && caller.isSharedWithActiveChoir(), err
}

// Unshare removes the sheet from its choir. The owner and the director may do so.
func (s *Service) Unshare(ctx context.Context, userID, sheetID uuid.UUID) error {
	return s.transactOnSheet(ctx, userID, sheetID, func(ctx context.Context, caller *access) error {
		if err := caller.checkEditable(); err != nil || caller.choirID == uuid.Nil {
			return err
		}
		return s.withdrawSheet(ctx, sharedSheet{ID: sheetID, OwnerID: caller.ownerID})
	})
}

// sharedSheet identifies a locked sheet of a choir. OwnerID is uuid.Nil if only
// the choir owns it.
type sharedSheet struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
}

// withdrawSheet leaves the sheet to its owner alone, or deletes it if it has none.
// Frozen copies are unaffected.
func (s *Service) withdrawSheet(ctx context.Context, shared sharedSheet) error {
	if shared.OwnerID == uuid.Nil {
		return s.markDeleted(ctx, shared.ID, s.Now())
	}
	if err := s.selectSheet(ctx, shared.ID).Update("choir_id", nil).Error; err != nil {
		return err
	}
	s.notifyReaders(ctx, shared.ID)
	return s.revokeEntries(ctx, s.selectReaders(ctx, shared.ID).Where("user_id <> ?", shared.OwnerID))
}

func (s *Service) grantToChoir(ctx context.Context, choirID uuid.UUID, sheetIDs ...uuid.UUID) error {
	userIDs, err := membership.ListUserIDs(ctx, s.DB, choirID)
	if err != nil {
		return err
	}
	return s.grantAccess(ctx, userIDs, sheetIDs...)
}
