package job

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"dohray/server/internal/sheet"
)

// attempt is one worker's claim on a job. It changes the job only while the row
// still has its attempt number, so a worker that was presumed dead does no harm.
type attempt struct {
	worker *Worker
	job    Job
}

// run returns the job as the attempt left it.
func (a *attempt) run(ctx context.Context) (Job, error) {
	workCtx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	go a.sendHeartbeats(workCtx, cancel)

	transcription, err := a.transcribeAudio(workCtx)
	if err != nil {
		return a.recordFailure(ctx, err)
	}
	job, err := a.deliverSheet(ctx, transcription)
	if err != nil {
		return a.recordFailure(ctx, err)
	}
	return job, nil
}

// ReportProgress implements Reporter.
func (a *attempt) ReportProgress(ctx context.Context, fraction float64) {
	a.publishChange(ctx, func(job *Job) { job.State, job.Progress = Analysing, fraction })
}

// OfferHymn implements Reporter.
func (a *attempt) OfferHymn(ctx context.Context, offer HymnOffer) {
	a.publishChange(ctx, func(job *Job) { job.HymnOffer = &offer })
}

// publishChange applies a change that the job can finish without.
func (a *attempt) publishChange(ctx context.Context, change func(*Job)) {
	_, err := a.updateJob(ctx, func(_ context.Context, job *Job) error {
		change(job)
		return nil
	})
	if err != nil && !errors.Is(err, errSuperseded) {
		slog.WarnContext(ctx, "job progress was not stored", "jobId", a.job.ID, "error", err)
	}
}

func (a *attempt) deliverSheet(ctx context.Context, transcription sheet.Transcription) (Job, error) {
	jobs := a.worker.Jobs
	return a.updateJob(ctx, func(ctx context.Context, job *Job) error {
		job.State, job.Progress, job.Open = Done, 1, job.HymnOffer != nil
		if err := jobs.Sheets.AddTranscription(ctx, transcription); err != nil {
			return err
		}
		return jobs.deleteSource(ctx, job)
	})
}

func (a *attempt) recordFailure(ctx context.Context, cause error) (Job, error) {
	return a.updateJob(ctx, func(ctx context.Context, job *Job) error {
		if failure, ok := errors.AsType[Failure](cause); ok {
			slog.InfoContext(ctx, "job failed", "jobId", job.ID, "error", cause)
			return a.worker.Jobs.failJob(ctx, job, failure)
		}
		slog.ErrorContext(ctx, "job attempt failed", "jobId", job.ID, "attempt", job.Attempt, "error", cause)
		return a.worker.retryOrFail(ctx, job)
	})
}

func (a *attempt) updateJob(ctx context.Context, change func(context.Context, *Job) error) (Job, error) {
	return a.worker.Jobs.updateJob(ctx, a.job.ID, func(ctx context.Context, job *Job) error {
		if !job.isRunning() || job.Attempt != a.job.Attempt {
			return errSuperseded
		}
		return change(ctx, job)
	})
}

// sendHeartbeats runs until ctx ends, and calls stopWork if the attempt is superseded.
func (a *attempt) sendHeartbeats(ctx context.Context, stopWork func()) {
	jobs := a.worker.Jobs
	ticks := time.Tick(a.worker.HeartbeatTimeout / heartbeatsPerTimeout)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		update := jobs.DB.Query(ctx).Model(&Job{}).
			Where("id = ? AND attempt = ? AND state IN ('uploading', 'analysing')", a.job.ID, a.job.Attempt).
			Update("heartbeat_at", jobs.Now())
		if update.Error == nil && update.RowsAffected == 0 {
			stopWork()
		}
	}
}
