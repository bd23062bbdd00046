// Package queue hands work to workers through asynq. A task carries only the id
// of a PostgreSQL row; the row is the record, and periodic reconcilers enqueue
// again whatever Redis loses.
package queue

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"dohray/server/internal/database"
)

const (
	pollInterval    = 50 * time.Millisecond
	enqueueTimeout  = time.Second
	shutdownTimeout = 20 * time.Second
)

// Task is a unit of work. Enqueueing an equal task while one exists has no effect.
type Task struct {
	Type    string
	RowID   uuid.UUID
	Attempt int
}

// Handler processes a task. asynq retries it with backoff while it fails.
type Handler func(ctx context.Context, rowID uuid.UUID) error

// Queue is one named asynq queue.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
}

// New returns the queue with the name.
func New(client *redis.Client, name string) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), name: name}
}

// Enqueue adds the task.
func (q *Queue) Enqueue(ctx context.Context, task Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	taskID := fmt.Sprintf("%s:%s:%d", task.Type, task.RowID, task.Attempt)
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(task.Type, task.RowID[:]), asynq.Queue(q.name), asynq.TaskID(taskID))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue %s: %w", taskID, err)
	}
	return nil
}

// EnqueueAfterCommit adds the task once the transaction of ctx commits.
func (q *Queue) EnqueueAfterCommit(ctx context.Context, task Task) {
	database.RunAfterCommit(ctx, task, func(ctx context.Context) {
		if err := q.Enqueue(ctx, task); err != nil {
			slog.WarnContext(ctx, "task is left to the reconciler", "error", err)
		}
	})
}

// ProcessTasks runs handlers, keyed by task type, until ctx is cancelled, and then
// waits for those in progress.
func (q *Queue) ProcessTasks(ctx context.Context, concurrency int, handlers map[string]Handler) error {
	mux := asynq.NewServeMux()
	for taskType, handle := range handlers {
		mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
			rowID, err := uuid.FromBytes(task.Payload())
			if err != nil {
				return errors.Join(err, asynq.SkipRetry)
			}
			return handle(ctx, rowID)
		})
	}
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{q.name: 1},
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            slogAdapter{},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start the worker: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// slogAdapter implements asynq.Logger.
type slogAdapter struct{}

func (slogAdapter) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }
func (slogAdapter) Info(values ...any)  { slog.Info(fmt.Sprint(values...)) }
func (slogAdapter) Warn(values ...any)  { slog.Warn(fmt.Sprint(values...)) }
func (slogAdapter) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }
func (slogAdapter) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
