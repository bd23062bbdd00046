// Package job charges for transcriptions, runs them in workers and refunds those
// that fail. PostgreSQL is the record; the queue only wakes a worker.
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
	"dohray/server/internal/event"
	"dohray/server/internal/media"
	"dohray/server/internal/queue"
	"dohray/server/internal/quota"
	"dohray/server/internal/sheet"
)

// TaskType is the queue's name for running a job.
const TaskType = "job:run"

const sourceLink = "link"

// State is a job's stage.
type State string

// The states. Uploading means that the worker is fetching a link's audio.
const (
	Queued    State = "queued"
	Uploading State = "uploading"
	Analysing State = "analysing"
	Done      State = "done"
	Failed    State = "failed"
)

// Failure is why a job failed. An attempt whose error wraps one is not retried.
type Failure string

// The failures.
const (
	NoNotes         Failure = "no_notes"
	UnreadableMedia Failure = "unreadable_media"
	NoAudioTrack    Failure = "no_audio_track"
	LinkUnreadable  Failure = "link_unreadable"
	AnalysisFailed  Failure = "analysis_failed"
	Cancelled       Failure = "cancelled"
)

func (f Failure) Error() string {
	return string(f)
}

// Request is what the user asked for.
type Request struct {
	ID              uuid.UUID `json:"id"`
	Source          string    `json:"source"`
	Title           string    `json:"title"`
	MediaKey        uuid.UUID `json:"mediaKey,omitzero"`
	SourceURL       string    `json:"sourceUrl,omitempty"`
	ExcerptStartSec float64   `json:"excerptStartSec"`
	ExcerptEndSec   float64   `json:"excerptEndSec"`
	SeparateParts   bool      `json:"separateParts"`
	ForChoir        bool      `json:"forChoir"`
	Words           string    `json:"words,omitempty"`
	LyricsLang      string    `json:"lyricsLang,omitempty"`
}

// IsLink reports whether the audio comes from SourceURL rather than an upload.
func (r Request) IsLink() bool {
	return r.Source == sourceLink
}

// GetWindow returns the excerpt.
func (r Request) GetWindow() audio.Window {
	return audio.Window{StartSec: r.ExcerptStartSec, EndSec: r.ExcerptEndSec}
}

// HymnText identifies a bundled hymn.
type HymnText struct {
	HymnID string `json:"hymnId"`
	Title  string `json:"title"`
}

// HymnOffer is a bundled hymn that the recording matches.
type HymnOffer struct {
	HymnText
	Similarity float64    `json:"similarity"`
	OtherTexts []HymnText `json:"otherTexts"`
}

// Job is a row of the jobs table.
type Job struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	SheetID     uuid.UUID
	MediaID     uuid.NullUUID
	Request     Request `gorm:"serializer:json"`
	State       State
	Progress    float64
	Failure     Failure
	ChargedFrom quota.Source
	Refunded    bool
	// HymnOffer is nil once it has been answered.
	HymnOffer *HymnOffer `gorm:"serializer:json"`
	// Open means that the job needs the user's attention.
	Open bool
	// Attempt counts the times that a worker has claimed the job.
	Attempt     int
	Revision    int
	HeartbeatAt time.Time
	CreatedAt   time.Time
}

func (j *Job) isFinished() bool {
	return j.State == Done || j.State == Failed
}

func (j *Job) isRunning() bool {
	return j.State == Uploading || j.State == Analysing
}

// Service manages jobs.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Queue  *queue.Queue
	Media  *media.Service
	Quota  *quota.Service
	Sheets *sheet.Service
	Now    func() time.Time
}

func findJob(jobs *gorm.DB, jobID uuid.UUID) (Job, error) {
	var job Job
	err := jobs.Take(&job, "id = ?", jobID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Job{}, apierror.New(apierror.NotFound, "job %s does not exist", jobID)
	}
	return job, err
}

// updateJob calls change with the job locked, stores the result and notifies the user.
func (s *Service) updateJob(ctx context.Context, jobID uuid.UUID, change func(context.Context, *Job) error) (Job, error) {
	var job Job
	err := s.DB.Transact(ctx, func(ctx context.Context) (err error) {
		if job, err = findJob(s.DB.Query(ctx).Clauses(database.RowLock), jobID); err != nil {
			return err
		}
		if err := change(ctx, &job); err != nil {
			return err
		}
		job.Revision++
		if err := s.DB.Query(ctx).Select("*").Omit("id", "user_id", "request").Updates(&job).Error; err != nil {
			return fmt.Errorf("update job %s: %w", jobID, err)
		}
		s.publishJob(ctx, job)
		return nil
	})
	return job, err
}

func (s *Service) publishJob(ctx context.Context, job Job) {
	s.Events.Publish(ctx, event.Event{Type: event.Job, JobID: job.ID}, job.UserID)
}

// failJob ends an unfinished job inside updateJob.
func (s *Service) failJob(ctx context.Context, job *Job, failure Failure) error {
	job.State, job.Failure, job.Refunded, job.HymnOffer = Failed, failure, true, nil
	if err := s.Quota.RefundJob(ctx, job.UserID, job.ID); err != nil {
		return err
	}
	return s.deleteSource(ctx, job)
}

func (s *Service) deleteSource(ctx context.Context, job *Job) error {
	if !job.MediaID.Valid {
		return nil
	}
	return s.Media.Delete(ctx, job.MediaID.UUID)
}
