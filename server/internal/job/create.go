package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/audio"
	"dohray/server/internal/database"
	"dohray/server/internal/queue"
	"dohray/server/internal/quota"
)

const (
	// excerptToleranceSec absorbs rounding in the client's start plus length.
	excerptToleranceSec = 0.5
	// maxJobsPerHour bounds the work that refunded jobs can cause.
	maxJobsPerHour = 100
)

// Create charges for the job and queues it. If the user already has a job with
// the request's id, it returns that job and charges nothing.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, request Request) (Job, error) {
	if err := validateRequest(request); err != nil {
		return Job{}, err
	}
	var job Job
	err := s.DB.Transact(ctx, func(ctx context.Context) (err error) {
		if err := s.DB.LockUser(ctx, userID); err != nil {
			return err
		}
		if job, err = s.Get(ctx, userID, request.ID); apierror.HasCode(err, apierror.NotFound) {
			job, err = s.insertJob(ctx, userID, request)
		}
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Job{}, apierror.New(apierror.InvalidRequest, "id %s is already in use", request.ID)
	}
	return job, err
}

func validateRequest(request Request) error {
	lengthSec := request.ExcerptEndSec - request.ExcerptStartSec
	switch {
	case request.ID == uuid.Nil:
		return apierror.New(apierror.InvalidRequest, "id must not be the nil UUID")
	case lengthSec <= 0 || lengthSec > audio.MaxDurationSec+excerptToleranceSec:
		return apierror.New(apierror.InvalidRequest, "the excerpt lasts %g s, expected more than 0 and at most %v",
			lengthSec, audio.MaxDurationSec)
	case request.IsLink() != (request.SourceURL != ""), request.IsLink() != (request.MediaKey == uuid.Nil):
		return apierror.New(apierror.InvalidRequest, "a link job has only sourceUrl, and any other job only mediaKey")
	default:
		return nil
	}
}

func (s *Service) insertJob(ctx context.Context, userID uuid.UUID, request Request) (Job, error) {
	if err := s.checkJobRate(ctx, userID); err != nil {
		return Job{}, err
	}
	if err := s.Sheets.CheckTranscriptionStorage(ctx, userID, request.ForChoir); err != nil {
		return Job{}, err
	}
	kind := quota.JobKind{IsLink: request.IsLink(), ForChoir: request.ForChoir}
	chargedFrom, err := s.Quota.ChargeJob(ctx, userID, request.ID, kind)
	if err != nil {
		return Job{}, err
	}
	job := Job{
		ID:          request.ID,
		UserID:      userID,
		SheetID:     uuid.New(),
		Request:     request,
		State:       Queued,
		ChargedFrom: chargedFrom,
		Open:        true,
		CreatedAt:   s.Now(),
	}
	if !request.IsLink() {
		mediaID, err := s.Media.ClaimUpload(ctx, userID, request.MediaKey)
		if err != nil {
			return Job{}, err
		}
		job.MediaID = database.WrapID(mediaID)
	}
	if err := s.DB.Query(ctx).Create(&job).Error; err != nil {
		return Job{}, fmt.Errorf("create job: %w", err)
	}
	s.Queue.EnqueueAfterCommit(ctx, queue.Task{Type: TaskType, RowID: job.ID})
	s.publishJob(ctx, job)
	return job, nil
}

// checkJobRate counts in PostgreSQL, so that jobs can be created while Redis is down.
func (s *Service) checkJobRate(ctx context.Context, userID uuid.UUID) error {
	var count int64
	err := s.DB.Query(ctx).Model(&Job{}).Where("user_id = ? AND created_at > ?", userID, s.Now().Add(-time.Hour)).Count(&count).Error
	if err == nil && count >= maxJobsPerHour {
		return apierror.New(apierror.RateLimited, "a user may create %d jobs an hour", maxJobsPerHour)
	}
	return err
}
