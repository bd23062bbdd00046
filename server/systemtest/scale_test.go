//go:build system

package systemtest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/testing/apitest"
)

// startTwoAPIs returns one user's devices, each connected to its own API process.
func startTwoAPIs(t *testing.T) (d *deployment, phone, tablet *apitest.Client) {
	t.Parallel()
	d = startDeployment(t)
	d.useS3()
	phone = d.startAPI().signUp()
	return d, phone, apitest.NewClient(t, d.startAPI().url, httpapi.Session{Token: phone.Token})
}

func TestUploadContinuesOnAnotherAPI(t *testing.T) {
	d, phone, tablet := startTwoAPIs(t)
	d.startWorker()
	mediaKey, file := uuid.New(), apitest.GetSinging(t)
	phone.StartUpload(mediaKey, len(file))
	phone.SendChunk(mediaKey, file, 0)

	tablet.FinishUpload(mediaKey, file)
	finished := tablet.RunJob(apitest.NewJobRequest(mediaKey))

	assert.NotEmpty(t, phone.Require(fmt.Sprintf("GET /sheets/%s/recording", finished.SheetID), nil).Body)
}

func TestEditOnOneAPIReachesAStreamOnTheOther(t *testing.T) {
	_, phone, tablet := startTwoAPIs(t)
	stream := tablet.OpenStream()

	phone.CreateSheet("Anthem")

	stream.WaitForEvent(event.Sheets)
	assert.Equal(t, []string{"Anthem"}, tablet.ListTitles())
}

func TestTwoWorkersShareJobsAndReportToBothAPIs(t *testing.T) {
	d, phone, tablet := startTwoAPIs(t)
	d.settings["WORKER_CONCURRENCY"] = "1"
	d.startWorker()
	d.startWorker()
	streams := []*apitest.Stream{phone.OpenStream(), tablet.OpenStream()}

	resume := d.pauseAnalysis()
	first, second := phone.QueueSinging().ID, tablet.QueueSinging().ID
	apitest.WaitUntil(t, "each worker has one job", func() bool {
		return phone.GetJob(first).State == job.Analysing && phone.GetJob(second).State == job.Analysing
	})
	resume()

	for _, stream := range streams {
		for isDone := (map[uuid.UUID]bool{}); !isDone[first] || !isDone[second]; {
			isDone[stream.WaitForJobState(job.Done).ID] = true
		}
	}
	assert.Len(t, phone.ListTitles(), 2)
}

func TestDeletedAccountLeavesNothingInTheBucket(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	store := d.useS3()
	client := d.startAPI().signUp()
	d.startWorker()
	client.TranscribeSinging()
	assert.NotZero(t, store.countObjects(t))

	client.Require("DELETE /account", nil)

	apitest.WaitUntil(t, "the bucket is empty", func() bool { return store.countObjects(t) == 0 })
}
