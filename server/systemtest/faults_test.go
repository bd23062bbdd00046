//go:build system

package systemtest

import (
	"bytes"
	"net"
	"net/http"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"dohray/server/internal/apierror"
	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/media"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

const fullDiskFileBytes = 1000

// scenario is a deployment with one API, no worker yet, and one free user.
type scenario struct {
	*deployment
	api    *apiProcess
	client *apitest.Client
}

func startScenario(t *testing.T) scenario {
	t.Parallel()
	d := startDeployment(t)
	api := d.startAPI()
	return scenario{d, api, api.signUp()}
}

// startPausedJob returns a job that the worker is in the middle of.
func (s scenario) startPausedJob() (jobID uuid.UUID, worker *process, resume func()) {
	resume, worker = s.pauseAnalysis(), s.startWorker()
	jobID = s.client.QueueSinging().ID
	s.waitUntilAnalysing(jobID, 0)
	return jobID, worker, resume
}

func (s scenario) waitUntilAnalysing(jobID uuid.UUID, afterRevision int) {
	apitest.WaitUntil(s.t, "a worker has claimed the job", func() bool {
		current := s.client.GetJob(jobID)
		return current.State == job.Analysing && current.Revision > afterRevision
	})
}

// waitUntilAttemptsEnd watches the workers' temporary files, which needs no database.
func (s scenario) waitUntilAttemptsEnd() {
	apitest.WaitUntil(s.t, "the attempt has ended", func() bool {
		directories, err := filepath.Glob(filepath.Join(s.directory, "dohray-job-*"))
		return err == nil && len(directories) == 0
	})
}

func (s scenario) sendHalfOfRequest(request *http.Request) {
	var encoded bytes.Buffer
	require.NoError(s.t, request.Write(&encoded))
	connection, err := net.Dial("tcp", s.api.address)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { connection.Close() })
	_, err = connection.Write(encoded.Next(encoded.Len() / 2))
	require.NoError(s.t, err)
}

func assertDoneAndChargedOnce(t *testing.T, client *apitest.Client, jobID uuid.UUID) {
	t.Helper()
	assert.Equal(t, job.Done, client.WaitForJob(jobID).State)
	assert.Len(t, client.ListTitles(), 1)
	assert.Equal(t, 2, client.GetAccount().TranscriptionsLeft)
}

func assertFailedAndRefundedOnce(t *testing.T, client *apitest.Client, jobID uuid.UUID) {
	t.Helper()
	assert.Equal(t, job.AnalysisFailed, client.WaitForJob(jobID).Error)
	assert.Empty(t, client.ListTitles())
	assert.Equal(t, 3, client.GetAccount().TranscriptionsLeft)
}

func TestJobOfAKilledWorkerIsFinishedByAnother(t *testing.T) {
	s := startScenario(t)
	jobID, worker, resume := s.startPausedJob()

	worker.stop(syscall.SIGKILL)
	resume()
	s.startWorker()

	assertDoneAndChargedOnce(t, s.client, jobID)
}

func TestJobThatLosesThreeWorkersIsRefunded(t *testing.T) {
	s := startScenario(t)
	s.pauseAnalysis()
	jobID := s.client.QueueSinging().ID

	for range 3 {
		revision := s.client.GetJob(jobID).Revision
		worker := s.startWorker()
		s.waitUntilAnalysing(jobID, revision)
		worker.stop(syscall.SIGKILL)
	}
	s.startWorker()

	assertFailedAndRefundedOnce(t, s.client, jobID)
}

func TestTerminatedWorkerFinishesItsJobFirst(t *testing.T) {
	s := startScenario(t)
	jobID, worker, resume := s.startPausedJob()

	require.NoError(t, worker.command.Process.Signal(syscall.SIGTERM))
	resume()

	require.NoError(t, worker.command.Wait())
	assert.Equal(t, job.Done, s.client.GetJob(jobID).State)
}

func TestUploadResumesAfterTheAPIIsKilled(t *testing.T) {
	s := startScenario(t)
	mediaKey, file := uuid.New(), apitest.GetSinging(t)
	s.client.StartUpload(mediaKey, len(file))
	s.client.SendChunk(mediaKey, file, 0)
	s.sendHalfOfRequest(s.client.BuildRequest("PUT /media/"+mediaKey.String()+"/chunks/1", file[media.ChunkSizeBytes:]))

	s.api.stop(syscall.SIGKILL)
	s.api.start()
	s.startWorker()

	assert.Equal(t, 1, s.client.StartUpload(mediaKey, len(file)).ReceivedChunkCount)
	s.client.FinishUpload(mediaKey, file)
	assertDoneAndChargedOnce(t, s.client, s.client.CreateJob(apitest.NewJobRequest(mediaKey)).ID)
}

func TestQueuedJobSurvivesRedisBeingEmptied(t *testing.T) {
	s := startScenario(t)
	jobID := s.client.QueueSinging().ID

	require.NoError(t, s.redis.client.FlushAll(t.Context()).Err())
	s.startWorker()

	assertDoneAndChargedOnce(t, s.client, jobID)
}

func TestAccountDeletionSurvivesRedisBeingEmptied(t *testing.T) {
	s := startScenario(t)
	s.client.Require("DELETE /account", nil)
	connection, err := pgx.Connect(t.Context(), s.postgres.url)
	require.NoError(t, err)
	defer connection.Close(t.Context())

	require.NoError(t, s.redis.client.FlushAll(t.Context()).Err())
	s.startWorker()

	apitest.WaitUntil(t, "the user is gone", func() bool {
		users, err := connection.Exec(t.Context(), "SELECT FROM users")
		return err == nil && users.RowsAffected() == 0
	})
}

func TestRunningJobFinishesWithoutRedis(t *testing.T) {
	s := startScenario(t)
	jobID, _, resume := s.startPausedJob()

	s.redis.stop(syscall.SIGKILL)
	resume()

	assertDoneAndChargedOnce(t, s.client, jobID)
}

func TestJobCreatedWithoutRedisRunsAfterItsRestart(t *testing.T) {
	s := startScenario(t)
	s.startWorker()
	s.api.signUp().TranscribeSinging()
	s.redis.stop(syscall.SIGKILL)

	jobID := s.client.QueueSinging().ID
	s.redis.start(t)

	assertDoneAndChargedOnce(t, s.client, jobID)
}

func TestStreamAsksForARefreshAfterRedisRestarts(t *testing.T) {
	s := startScenario(t)
	stream := s.client.OpenStream()

	s.redis.stop(syscall.SIGKILL)
	s.client.CreateSheet("Saved without Redis")
	s.redis.start(t)

	stream.WaitForEvent(event.Ready)
	assert.Equal(t, []string{"Saved without Redis"}, s.client.ListTitles())
}

func TestRunningJobSurvivesAPostgresCrash(t *testing.T) {
	s := startScenario(t)
	jobID, _, resume := s.startPausedJob()

	s.postgres.crash()
	resume()
	s.waitUntilAttemptsEnd()
	s.postgres.restart(t)
	s.api.waitUntilReady()

	assertDoneAndChargedOnce(t, s.client, jobID)
}

func TestEditsSurviveAPostgresCrash(t *testing.T) {
	s := startScenario(t)
	document := s.client.RenameSheet(s.client.CreateSheet("Anthem"), "Acknowledged", 0)
	document.Sheet.TempoBPM = 60
	edit := s.client.BuildEdit(document, 0, sheet.FieldTempo)

	s.postgres.crash()
	require.Equal(t, apierror.Unavailable, s.client.Send("PUT /sheets", edit).Code)
	s.postgres.restart(t)
	s.api.waitUntilReady()
	saved := s.client.SendEdit(edit).Sheet

	assert.Equal(t, []any{"Acknowledged", 60}, []any{saved.Title, saved.TempoBPM})
}

func TestUploadResumesWhenAFullDiskHasSpaceAgain(t *testing.T) {
	s := startScenario(t)
	s.startWorker()
	mediaKey, file := uuid.New(), apitest.GetSinging(t)
	s.client.StartUpload(mediaKey, len(file))

	s.api.limitFileSize(fullDiskFileBytes)
	require.Equal(t, apierror.StorageUnavailable, s.client.SendChunk(mediaKey, file, 0).Code)
	s.api.limitFileSize(unix.RLIM_INFINITY)

	s.client.FinishUpload(mediaKey, file)
	assertDoneAndChargedOnce(t, s.client, s.client.CreateJob(apitest.NewJobRequest(mediaKey)).ID)
}

func TestJobOfAWorkerWithAFullDiskIsRefunded(t *testing.T) {
	s := startScenario(t)

	s.startWorker().limitFileSize(fullDiskFileBytes)

	assertFailedAndRefundedOnce(t, s.client, s.client.QueueSinging().ID)
}

func TestFullMediaStoreCostsOnlyTheRecording(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	store := d.useS3()
	client := d.startAPI().signUp()
	queued := client.QueueSinging()

	store.isFull.Store(true)
	d.startWorker()

	assertDoneAndChargedOnce(t, client, queued.ID)
	assert.False(t, client.GetSheet(queued.SheetID).Sheet.HasRecording)
}

func TestEarlierCodeStillWorksWhileSMTPIsStopped(t *testing.T) {
	s := startScenario(t)
	request := httpapi.SignInCodeRequest{Email: "ada@example.com"}
	s.client.Require("POST /auth/code", request)

	s.inbox.Stop()

	assert.Equal(t, apierror.MailUnavailable, s.client.Send("POST /auth/code", request).Code)
	assert.Equal(t, request.Email, s.api.verifyLastCode(request.Email).GetAccount().Email)
}

func TestRetriesDuringAnSMTPOutageDoNotLockTheUserOut(t *testing.T) {
	s := startScenario(t)
	request := httpapi.SignInCodeRequest{Email: "ada@example.com"}
	s.inbox.Stop()
	for range 20 {
		s.client.Send("POST /auth/code", request)
	}

	s.inbox.Start()

	assert.Empty(t, s.client.Send("POST /auth/code", request).Code)
}
