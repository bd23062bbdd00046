package quota

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/event"
)

type charge struct {
	JobID   uuid.UUID `gorm:"primaryKey"`
	UserID  uuid.UUID
	Source  Source
	WeekEnd time.Time
	// PurchaseID is the song that a charge from SourceCredit spent.
	PurchaseID uuid.NullUUID
}

// ChargeJob records the job's charge, or returns the refusal. The transaction
// must hold DB.LockUser.
func (s *Service) ChargeJob(ctx context.Context, userID, jobID uuid.UUID, kind JobKind) (Source, error) {
	status, err := s.GetStatus(ctx, userID)
	if err != nil {
		return "", err
	}
	allowance := status.DecideJob(kind)
	if err := allowance.Err(); err != nil {
		return "", err
	}
	err = s.DB.Query(ctx).Exec("UPDATE users SET week_start = ?, week_end = ? WHERE id = ?",
		status.Week.Start, status.Week.End, userID).Error
	if err != nil {
		return "", fmt.Errorf("store quota week: %w", err)
	}
	created := charge{JobID: jobID, UserID: userID, Source: allowance.ChargedFrom, WeekEnd: status.Week.End}
	if created.Source == SourceCredit {
		created.PurchaseID = status.nextSongID
	}
	if err := s.DB.Query(ctx).Create(&created).Error; err != nil {
		return "", fmt.Errorf("charge job %s: %w", jobID, err)
	}
	s.Events.Publish(ctx, event.Event{Type: event.Account}, userID)
	return allowance.ChargedFrom, nil
}

// RefundJob removes the job's charge, if it still has one.
func (s *Service) RefundJob(ctx context.Context, userID, jobID uuid.UUID) error {
	if err := s.DB.Query(ctx).Delete(&charge{}, "job_id = ? AND user_id = ?", jobID, userID).Error; err != nil {
		return fmt.Errorf("refund job %s: %w", jobID, err)
	}
	s.Events.Publish(ctx, event.Event{Type: event.Account}, userID)
	return nil
}

// HarmonyUse describes one Harmonise request.
type HarmonyUse struct {
	UserID       uuid.UUID
	IsChoirSheet bool
	// Digest identifies the music, so that a retry of the trial is not refused.
	Digest []byte
}

// CheckHarmony returns what the request would be charged from, or the refusal.
func (s *Service) CheckHarmony(ctx context.Context, use HarmonyUse) (Source, error) {
	status, err := s.GetStatus(ctx, use.UserID)
	if err != nil {
		return "", err
	}
	if bytes.Equal(status.HarmonyTrialDigest, use.Digest) {
		status.HarmonyTrialDigest = nil
	}
	allowance := status.DecideHarmony(use.IsChoirSheet)
	return allowance.ChargedFrom, allowance.Err()
}

// ChargeHarmony is like CheckHarmony, and consumes the trial if the request needs it.
func (s *Service) ChargeHarmony(ctx context.Context, use HarmonyUse) (Source, error) {
	var source Source
	err := s.DB.Transact(ctx, func(ctx context.Context) (err error) {
		if err := s.DB.LockUser(ctx, use.UserID); err != nil {
			return err
		}
		if source, err = s.CheckHarmony(ctx, use); err != nil || source != SourceTrial {
			return err
		}
		s.Events.Publish(ctx, event.Event{Type: event.Account}, use.UserID)
		return s.DB.Query(ctx).Exec("UPDATE users SET harmony_trial_digest = ? WHERE id = ?", use.Digest, use.UserID).Error
	})
	return source, err
}
