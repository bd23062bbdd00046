package job

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/score"
)

const (
	maxAttemptCount      = 3
	attemptTimeout       = 15 * time.Minute
	heartbeatsPerTimeout = 6
)

// errSuperseded means that the job is no longer in the state that a worker expected:
// it was cancelled, or another worker has it.
var errSuperseded = errors.New("the job's state has changed")

// Analysis is the result of analysing a job's audio.
type Analysis struct {
	Score       score.Score
	DurationSec float64
}

// Reporter publishes what is known before an analysis ends.
type Reporter interface {
	ReportProgress(ctx context.Context, fraction float64)
	OfferHymn(ctx context.Context, offer HymnOffer)
}

// Analyser transcribes a job's audio. An error caused by the audio wraps a Failure.
type Analyser interface {
	Analyse(ctx context.Context, job Job, audioPath string, reporter Reporter) (Analysis, error)
}

// LinkDownloader fetches a link's audio. It reports an unreadable link with the
// code apierror.LinkUnreadable.
type LinkDownloader interface {
	DownloadAudio(ctx context.Context, url, outputPath string) error
}

// Notifier tells a user's devices that a job is done or has failed.
type Notifier interface {
	NotifyJobFinished(ctx context.Context, job Job) error
}

// Worker runs jobs.
type Worker struct {
	Jobs     *Service
	Analyser Analyser
	Links    LinkDownloader
	Notifier Notifier
	// HeartbeatTimeout is how long a running job may be silent before it is retried.
	HeartbeatTimeout time.Duration
}

// RunJob makes one attempt at a queued job. It never returns an error, because
// Reconcile retries from the job's row.
func (w *Worker) RunJob(ctx context.Context, jobID uuid.UUID) error {
	job, err := w.claimJob(ctx, jobID)
	if err == nil {
		job, err = (&attempt{worker: w, job: job}).run(ctx)
	}
	switch {
	case err == nil:
		w.notifyIfFinished(ctx, job)
	case !errors.Is(err, errSuperseded) && !apierror.HasCode(err, apierror.NotFound):
		slog.ErrorContext(ctx, "job is left to the reconciler", "jobId", jobID, "error", err)
	}
	return nil
}

func (w *Worker) claimJob(ctx context.Context, jobID uuid.UUID) (Job, error) {
	return w.Jobs.updateJob(ctx, jobID, func(_ context.Context, job *Job) error {
		if job.State != Queued {
			return errSuperseded
		}
		job.State = Analysing
		if job.Request.IsLink() {
			job.State = Uploading
		}
		job.Attempt++
		job.HeartbeatAt = w.Jobs.Now()
		return nil
	})
}

// retryOrFail follows an attempt that failed through no fault of the audio.
func (w *Worker) retryOrFail(ctx context.Context, job *Job) error {
	if job.Attempt >= maxAttemptCount {
		return w.Jobs.failJob(ctx, job, AnalysisFailed)
	}
	job.State, job.Progress = Queued, 0
	return nil
}

func (w *Worker) notifyIfFinished(ctx context.Context, job Job) {
	if !job.isFinished() {
		return
	}
	if err := w.Notifier.NotifyJobFinished(ctx, job); err != nil {
		slog.WarnContext(ctx, "job notice was not delivered", "jobId", job.ID, "error", err)
	}
}
