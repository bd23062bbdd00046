package httpapi_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/dev/standin"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/testing/apitest"
)

// steppedJob is a queued job whose attempts the test runs one by one.
type steppedJob struct {
	*testServer
	client *apitest.Client
	queued httpapi.Job
}

func queueSteppedJob(t *testing.T) steppedJob {
	server := startServer(t)
	client := server.signUp()
	return steppedJob{server, client, client.QueueSinging()}
}

// analyserFunc is a job.Analyser that returns the canned score unless it fails.
type analyserFunc func(ctx context.Context, reporter job.Reporter) error

func (f analyserFunc) Analyse(ctx context.Context, _ job.Job, _ string, reporter job.Reporter) (job.Analysis, error) {
	return job.Analysis{Score: standin.CreateScore(false)}, f(ctx, reporter)
}

func succeed(context.Context, job.Reporter) error {
	return nil
}

func failTemporarily(context.Context, job.Reporter) error {
	return errors.New("temporary failure")
}

func (j steppedJob) runAttempt(analyse analyserFunc) httpapi.Job {
	worker := *j.Worker
	worker.Analyser = analyse
	require.NoError(j.t, worker.RunJob(j.t.Context(), j.queued.ID))
	return j.client.GetJob(j.queued.ID)
}

func TestTaskDeliveredTwiceRunsOnce(t *testing.T) {
	stepped := queueSteppedJob(t)
	var runCount atomic.Int32
	countRun := func(context.Context, job.Reporter) error {
		runCount.Add(1)
		return nil
	}

	stepped.runAttempt(countRun)
	stepped.runAttempt(countRun)

	assert.EqualValues(t, 1, runCount.Load())
}

func TestTemporaryFailureIsRetried(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.runAttempt(failTemporarily)

	assert.Equal(t, job.Done, stepped.runAttempt(succeed).State)
}

func TestThirdTemporaryFailureIsFinal(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.runAttempt(failTemporarily)
	stepped.runAttempt(failTemporarily)

	assert.Equal(t, job.AnalysisFailed, stepped.runAttempt(failTemporarily).Error)
	assert.Zero(t, stepped.client.GetAccount().TranscriptionsUsed)
}

func TestPanicInTheAnalysisFailsOnlyItsJob(t *testing.T) {
	finished := queueSteppedJob(t).runAttempt(func(context.Context, job.Reporter) error { panic("bug") })

	assert.Equal(t, job.AnalysisFailed, finished.Error)
}

func TestJobCancelledDuringAnalysisDeliversNoSheet(t *testing.T) {
	stepped := queueSteppedJob(t)

	finished := stepped.runAttempt(func(context.Context, job.Reporter) error {
		stepped.client.Require("DELETE /jobs/"+stepped.queued.ID.String(), nil)
		return nil
	})

	assert.Equal(t, job.Cancelled, finished.Error)
	assert.Empty(t, stepped.client.ListTitles())
}

func TestCancellingStopsTheAnalysis(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.Worker.HeartbeatTimeout = 60 * time.Millisecond

	stepped.runAttempt(func(ctx context.Context, _ job.Reporter) error {
		stepped.client.Require("DELETE /jobs/"+stepped.queued.ID.String(), nil)
		apitest.WaitUntil(t, "the analysis is cancelled", func() bool { return ctx.Err() != nil })
		assert.ErrorIs(t, ctx.Err(), context.Canceled)
		return ctx.Err()
	})
}

func TestWorkerPresumedDeadCannotFailTheRetriedJob(t *testing.T) {
	stepped := queueSteppedJob(t)

	finished := stepped.runAttempt(func(context.Context, job.Reporter) error {
		stepped.advanceClock(time.Minute)
		stepped.runTask(stepped.Worker.Reconcile)
		stepped.runAttempt(succeed)
		return job.NoNotes
	})

	assert.Equal(t, job.Done, finished.State)
	assert.Equal(t, 1, stepped.client.GetAccount().TranscriptionsUsed)
}

func TestJobThatNoWorkerTakesIsRefunded(t *testing.T) {
	stepped := queueSteppedJob(t)

	stepped.advanceClock(7 * time.Hour)
	stepped.runTask(stepped.Worker.Reconcile)

	assert.True(t, stepped.client.GetJob(stepped.queued.ID).Refunded)
	assert.Zero(t, stepped.countRows("charges"))
}
