package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

// unreadAudio is uploaded for jobs that no worker runs.
var unreadAudio = []byte("audio")

func queueJobs(client *apitest.Client, count int) (last httpapi.Job) {
	for range count {
		last = client.CreateJob(client.UploadForJob(unreadAudio))
	}
	return last
}

func TestQuotaBlocksTheFourthFreeTranscription(t *testing.T) {
	client := startServer(t).signUp()
	queueJobs(client, 3)

	assert.Equal(t, apierror.WeeklyQuotaExhausted, client.Send("POST /jobs", client.UploadForJob(unreadAudio)).Code)
}

func TestTwentySimultaneousRequestsCreateThreeJobs(t *testing.T) {
	server := startServer(t)
	client := server.signUp()
	requests := make([]job.Request, 20)
	for index := range requests {
		requests[index] = client.UploadForJob(unreadAudio)
	}

	counts := sendSimultaneously(len(requests), func(index int) apitest.Response { return client.Send("POST /jobs", requests[index]) })

	assert.Equal(t, codeCounts{success: 3, apierror.WeeklyQuotaExhausted: 17}, counts)
	assert.Equal(t, 3, server.countRows("jobs"))
}

func TestRetriedRequestChargesOnce(t *testing.T) {
	client := startServer(t).signUp()
	request := client.UploadForJob(unreadAudio)

	counts := sendSimultaneously(10, func(int) apitest.Response { return client.Send("POST /jobs", request) })

	assert.Equal(t, codeCounts{success: 10}, counts)
	assert.Equal(t, 1, client.GetAccount().TranscriptionsUsed)
}

func TestQuotaResetsOnMonday(t *testing.T) {
	server := startServer(t)
	client := server.signUp()
	queueJobs(client, 3)

	server.advanceClock(time.Until(client.GetAccount().QuotaResetsAt))

	assert.Equal(t, 3, client.GetAccount().TranscriptionsLeft)
}

func TestChangedTimeZoneDoesNotMoveTheCurrentReset(t *testing.T) {
	client := startServer(t).signUp()
	queueJobs(client, 3)
	before := client.GetAccount()

	after := apitest.Call[httpapi.Account](client, "PATCH /account", httpapi.AccountUpdate{TimeZone: "Pacific/Kiritimati"})

	assert.WithinDuration(t, before.QuotaResetsAt, after.QuotaResetsAt, 0)
}

func TestRefundOfLastWeeksJobAddsNothingToThisWeek(t *testing.T) {
	server := startServer(t)
	client := server.signUp()
	lastWeeksJob := queueJobs(client, 1)
	server.advanceClock(7 * day)
	queueJobs(client, 3)

	client.Require("DELETE /jobs/"+lastWeeksJob.ID.String(), nil)

	assert.Zero(t, client.GetAccount().TranscriptionsLeft)
}

func TestSongCreditIsSpentAfterTheWeeklyAllowance(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductSong)

	fourth := queueJobs(client, 4)

	assert.Equal(t, quota.SourceCredit, fourth.ChargedFrom)
	assert.Zero(t, client.GetAccount().SongCredits)
}

func TestProStopsAtTheFairUseCap(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductPro)
	queueJobs(client, quota.FairUseLimit)

	assert.Equal(t, apierror.FairUseReached, client.Send("POST /jobs", client.UploadForJob(unreadAudio)).Code)
}
