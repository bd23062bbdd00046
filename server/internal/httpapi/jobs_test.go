package httpapi_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/dev/standin"
	"dohray/server/internal/analysis"
	"dohray/server/internal/apierror"
	"dohray/server/internal/audio"
	"dohray/server/internal/config"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/score"
	"dohray/server/internal/testing/apitest"
	"dohray/server/internal/transcribe/singer"
)

func startServerWithRealAnalysis(t *testing.T) *testServer {
	server := startServer(t)
	analyser, err := analysis.NewAnalyser(config.Config{})
	require.NoError(t, err)
	server.analyser.Real = analyser
	return server.startWorker()
}

func encodeWAV(t *testing.T, samples []float32) []byte {
	path := filepath.Join(t.TempDir(), "audio.wav")
	require.NoError(t, audio.WriteFile(t.Context(), path, samples))
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	return data
}

func listPitches(part score.Part) []int {
	var pitches []int
	for _, note := range part.Notes {
		if note.MIDIPitch != nil && !note.Tie {
			pitches = append(pitches, *note.MIDIPitch)
		}
	}
	return pitches
}

func listOpenJobs(client *apitest.Client) []httpapi.Job {
	return apitest.Call[httpapi.JobList](client, "GET /jobs", nil).Jobs
}

func TestSingingComesBackAsASheetWithItsNotes(t *testing.T) {
	client := startServerWithRealAnalysis(t).signUp()

	transcribed := client.GetSheet(client.TranscribeSinging().SheetID).Sheet

	assert.Equal(t, listPitches(standin.CreateScore(false).Parts[0]), listPitches(transcribed.Parts[0]))
}

func TestSingingABundledHymnBringsItsOffer(t *testing.T) {
	client := startServerWithRealAnalysis(t).signUp()
	amazingGrace := singer.SingCarefully("D4 G4*2 B4/2 G4/2 B4*2 A4 G4*2 E4 D4*2, D4 G4*2 B4/2 G4/2 B4*2 A4 D5*3", 100)

	finished := client.RunJob(client.UploadForJob(encodeWAV(t, amazingGrace)))

	assert.Equal(t, "amazing-grace", finished.HymnOffer.HymnID)
}

func TestUnusableMediaFailsWithItsOwnReason(t *testing.T) {
	client := startServerWithRealAnalysis(t).signUp()
	silentVideo, err := exec.Command("ffmpeg", "-f", "lavfi", "-i", "color=size=16x16:duration=1", "-c:v", "ffv1", "-f", "matroska", "-").Output()
	require.NoError(t, err)

	for expected, file := range map[job.Failure][]byte{
		job.NoNotes:         encodeWAV(t, make([]float32, audio.SampleRate)),
		job.UnreadableMedia: []byte("this is not audio"),
		job.NoAudioTrack:    silentVideo,
	} {
		assert.Equal(t, expected, client.RunJob(client.UploadForJob(file)).Error)
	}
}

func TestRecordingHoldsOnlyTheExcerpt(t *testing.T) {
	client := startServer(t).startWorker().signUp()
	request := client.UploadForJob(apitest.GetSinging(t))
	request.ExcerptStartSec, request.ExcerptEndSec = 2, 6
	sheetID := client.RunJob(request).SheetID

	path := filepath.Join(t.TempDir(), "recording.mp3")
	require.NoError(t, os.WriteFile(path, client.Require("GET /sheets/"+sheetID.String()+"/recording", nil).Body, 0o600))
	samples, err := audio.Decode(t.Context(), path, audio.Window{})

	require.NoError(t, err)
	assert.InDelta(t, 4, float64(len(samples))/audio.SampleRate, 0.1)
}

func TestOnlyTheRecordingOutlivesAJob(t *testing.T) {
	server := startServer(t).startWorker()
	server.signUp().TranscribeSinging()

	server.advanceClock(day)
	server.runTask(server.API.Media.PurgeExpired)

	assert.Equal(t, 1, server.countMediaObjects())
}

func TestFailedJobIsRefunded(t *testing.T) {
	server := startServer(t).startWorker()
	client := server.signUp()
	server.analyser.ScriptNextJob(client.UserID, standin.Script{Failure: job.AnalysisFailed})

	finished := client.TranscribeSinging()

	assert.Equal(t, job.Failed, finished.State)
	assert.Equal(t, 3, client.GetAccount().TranscriptionsLeft)
}

func TestFailedJobStaysOpenUntilDismissed(t *testing.T) {
	server := startServer(t).startWorker()
	client := server.signUp()
	server.analyser.ScriptNextJob(client.UserID, standin.Script{Failure: job.NoNotes})
	failed := client.TranscribeSinging()
	require.Len(t, listOpenJobs(client), 1)

	client.Require("DELETE /jobs/"+failed.ID.String(), nil)

	assert.Empty(t, listOpenJobs(client))
}

func TestOnlyFailedJobsArePurgedAfterThirtyDays(t *testing.T) {
	stepped := queueSteppedJob(t)
	done := stepped.runAttempt(succeed)
	stepped.client.Require("DELETE /jobs/"+queueJobs(stepped.client, 1).ID.String(), nil)

	stepped.advanceClock(31 * day)
	stepped.runTask(stepped.API.Jobs.PurgeFailed)

	assert.Equal(t, 1, stepped.countRows("jobs"))
	assert.Equal(t, done, stepped.client.GetJob(done.ID))
}

func TestCancellingRefundsOnce(t *testing.T) {
	client := startServer(t).signUp()
	cancelled := queueJobs(client, 3)

	sendSimultaneously(5, func(int) apitest.Response { return client.Send("DELETE /jobs/"+cancelled.ID.String(), nil) })

	assert.Equal(t, 1, client.GetAccount().TranscriptionsLeft)
}

func TestDismissingAFinishedJobKeepsItsSheetAndCharge(t *testing.T) {
	client := startServer(t).startWorker().signUp()

	client.Require("DELETE /jobs/"+client.TranscribeSinging().ID.String(), nil)

	assert.Len(t, client.ListTitles(), 1)
	assert.Equal(t, 1, client.GetAccount().TranscriptionsUsed)
}

func TestInconsistentJobIsRefused(t *testing.T) {
	client := startServer(t).signUp()
	for name, alter := range map[string]func(*job.Request){
		"excerpt over three minutes": func(request *job.Request) { request.ExcerptEndSec = 181 },
		"empty excerpt":              func(request *job.Request) { request.ExcerptStartSec = request.ExcerptEndSec },
		"recording without media":    func(request *job.Request) { request.MediaKey = uuid.Nil },
		"recording with a URL":       func(request *job.Request) { request.SourceURL = sampleLink },
	} {
		request := client.UploadForJob(unreadAudio)
		alter(&request)
		assert.Equal(t, apierror.InvalidRequest, client.Send("POST /jobs", request).Code, name)
	}
}
