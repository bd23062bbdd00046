package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"dohray/server/internal/account"
	"dohray/server/internal/job"
	"dohray/server/internal/queue"
)

const periodicTaskTimeout = 5 * time.Minute

// periodicTask is safe to run in several workers at once. Timers drive it rather
// than the queue, because some of these tasks repair the queue.
type periodicTask struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// RunWorker processes queued and periodic tasks until ctx is cancelled.
func (a *App) RunWorker(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, task := range a.listPeriodicTasks() {
		group.Go(func() error {
			task.runRepeatedly(ctx)
			return nil
		})
	}
	group.Go(func() error {
		slog.Info("running the worker")
		return a.queue.ProcessTasks(ctx, a.settings.WorkerConcurrency, map[string]queue.Handler{
			job.TaskType:          a.Worker.RunJob,
			account.PurgeTaskType: a.API.Accounts.Purge,
		})
	})
	return group.Wait()
}

func (a *App) listPeriodicTasks() []periodicTask {
	interval := a.settings.MaintenanceInterval
	return []periodicTask{
		{"reconcile jobs", interval, a.Worker.Reconcile},
		{"reconcile account deletions", interval, a.API.Accounts.ReconcileDeletions},
		{"purge media", interval, a.API.Media.PurgeExpired},
		{"follow subscriptions", interval, a.FollowSubscriptions},
		{"revoke refunded songs", time.Hour, a.API.Billing.RevokeRefundedSongs},
		{"revoke social identities", time.Hour, a.API.Social.RevokeOrphans},
		{"purge sheets", time.Hour, a.API.Sheets.PurgeExpired},
		{"purge failed jobs", time.Hour, a.API.Jobs.PurgeFailed},
		{"purge sessions", time.Hour, a.API.Sessions.PurgeExpired},
		{"purge sign-in codes", time.Hour, a.API.Codes.PurgeExpired},
		{"remove abandoned job files", time.Hour, job.RemoveAbandonedFiles},
	}
}

// FollowSubscriptions records renewals, and then suspends the choirs whose plan
// has ended nonetheless.
func (a *App) FollowSubscriptions(ctx context.Context) error {
	refreshErr := a.API.Billing.RefreshSubscriptions(ctx)
	return errors.Join(refreshErr, a.API.Choirs.SyncPlans(ctx))
}

func (t periodicTask) runRepeatedly(ctx context.Context) {
	for ctx.Err() == nil {
		runCtx, cancel := context.WithTimeout(ctx, periodicTaskTimeout)
		if err := t.run(runCtx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "periodic task failed", "task", t.name, "error", err)
		}
		cancel()
		select {
		case <-ctx.Done():
		case <-time.After(t.interval):
		}
	}
}
