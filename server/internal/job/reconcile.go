package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dohray/server/internal/queue"
)

// maxQueueTime is how long a job may wait for a worker before it is refunded.
const maxQueueTime = 6 * time.Hour

// Reconcile brings every unfinished job towards an end. It enqueues jobs whose
// task is missing, and retries or fails those whose worker has stopped.
func (w *Worker) Reconcile(ctx context.Context) error {
	var jobs []Job
	err := w.Jobs.DB.Query(ctx).Select("id, state, attempt, heartbeat_at, created_at").
		Where("state NOT IN ('done', 'failed')").Order("created_at").Find(&jobs).Error
	if err != nil {
		return fmt.Errorf("list unfinished jobs: %w", err)
	}
	for _, job := range jobs {
		if err := w.reconcileJob(ctx, job); err != nil && !errors.Is(err, errSuperseded) {
			return err
		}
	}
	return nil
}

func (w *Worker) reconcileJob(ctx context.Context, job Job) (err error) {
	if w.isStale(&job) {
		if job, err = w.Jobs.updateJob(ctx, job.ID, w.recoverStaleJob); err != nil {
			return err
		}
		w.notifyIfFinished(ctx, job)
	}
	if job.State != Queued {
		return nil
	}
	return w.Jobs.Queue.Enqueue(ctx, queue.Task{Type: TaskType, RowID: job.ID, Attempt: job.Attempt})
}

func (w *Worker) recoverStaleJob(ctx context.Context, job *Job) error {
	switch {
	case !w.isStale(job):
		return errSuperseded
	case job.isRunning():
		return w.retryOrFail(ctx, job)
	default:
		return w.Jobs.failJob(ctx, job, AnalysisFailed)
	}
}

func (w *Worker) isStale(job *Job) bool {
	now := w.Jobs.Now()
	if job.isRunning() {
		return now.Sub(job.HeartbeatAt) > w.HeartbeatTimeout
	}
	return job.State == Queued && now.Sub(job.CreatedAt) > maxQueueTime
}
