package job

import (
	"context"

	"github.com/google/uuid"
)

const maxListedJobCount = 100

// Get returns the user's job.
func (s *Service) Get(ctx context.Context, userID, jobID uuid.UUID) (Job, error) {
	return findJob(s.DB.Query(ctx).Where("user_id = ?", userID), jobID)
}

// ListOpen returns the jobs that need the user's attention, newest first.
func (s *Service) ListOpen(ctx context.Context, userID uuid.UUID) ([]Job, error) {
	var jobs []Job
	err := s.DB.Query(ctx).Where("user_id = ? AND open", userID).Order("created_at DESC").Limit(maxListedJobCount).Find(&jobs).Error
	return jobs, err
}

// Dismiss closes the job. An unfinished job is cancelled and refunded.
func (s *Service) Dismiss(ctx context.Context, userID, jobID uuid.UUID) (Job, error) {
	return s.updateOwnJob(ctx, userID, jobID, func(ctx context.Context, job *Job) error {
		job.Open, job.HymnOffer = false, nil
		if job.isFinished() {
			return nil
		}
		return s.failJob(ctx, job, Cancelled)
	})
}

// AnswerHymnOffer removes the job's offer. Accepting it cancels and refunds the
// job, unless its sheet has been delivered.
func (s *Service) AnswerHymnOffer(ctx context.Context, userID, jobID uuid.UUID, isAccepted bool) (Job, error) {
	return s.updateOwnJob(ctx, userID, jobID, func(ctx context.Context, job *Job) error {
		if job.HymnOffer == nil {
			return nil
		}
		job.HymnOffer = nil
		job.Open = !isAccepted && !job.isFinished()
		if !isAccepted {
			return nil
		}
		if job.State == Done {
			if isDiscarded, err := s.Sheets.DiscardUndelivered(ctx, userID, job.SheetID); err != nil || !isDiscarded {
				return err
			}
		}
		return s.failJob(ctx, job, Cancelled)
	})
}

func (s *Service) updateOwnJob(ctx context.Context, userID, jobID uuid.UUID, change func(context.Context, *Job) error) (Job, error) {
	if _, err := s.Get(ctx, userID, jobID); err != nil {
		return Job{}, err
	}
	return s.updateJob(ctx, jobID, change)
}
