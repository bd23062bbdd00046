package choir

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/membership"
)

// renewalGracePeriod keeps a choir active past its plan's expiry while the store
// has not yet said whether the plan was renewed.
const renewalGracePeriod = 6 * time.Hour

// SyncPlan makes the choir that the user directs, if any, follow their plan: its
// sheets are frozen when the plan has ended, and live again when it is renewed.
func (s *Service) SyncPlan(ctx context.Context, directorID uuid.UUID) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		current, err := membership.Lock(ctx, s.DB, directorID)
		if err != nil || current.Role != membership.Director {
			return err
		}
		hasPlan, err := s.Quota.HasChoirPlan(ctx, directorID)
		if err != nil || hasPlan == current.Active {
			return err
		}
		return s.setActive(ctx, current.ChoirID, hasPlan)
	})
}

// SyncPlans calls SyncPlan for every choir that no answer from a store has updated.
func (s *Service) SyncPlans(ctx context.Context) error {
	var directorIDs []uuid.UUID
	holderIDs := s.Quota.SelectChoirPlanHolders(ctx, s.Now().Add(-renewalGracePeriod))
	err := s.DB.Query(ctx).Model(&Choir{}).Where("active <> (director_id IN (?))", holderIDs).Pluck("director_id", &directorIDs).Error
	if err != nil {
		return fmt.Errorf("find choirs whose plan changed: %w", err)
	}
	for _, directorID := range directorIDs {
		err = errors.Join(err, s.SyncPlan(ctx, directorID))
	}
	return err
}

func (s *Service) setActive(ctx context.Context, choirID uuid.UUID, isActive bool) error {
	if err := s.DB.Query(ctx).Model(&Choir{ID: choirID}).Update("active", isActive).Error; err != nil {
		return fmt.Errorf("update choir %s: %w", choirID, err)
	}
	if err := s.notifyMembers(ctx, choirID); err != nil {
		return err
	}
	if !isActive {
		return s.Sheets.FreezeChoirSheets(ctx, choirID)
	}
	userIDs, err := membership.ListUserIDs(ctx, s.DB, choirID)
	if err != nil {
		return err
	}
	return s.Sheets.GrantChoirSheets(ctx, choirID, userIDs...)
}
