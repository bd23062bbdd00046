//go:build system

package systemtest

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dohray/server/dev/standin"
	"dohray/server/internal/job"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

const (
	queuedJobCount   = 200
	largeUploadBytes = 200 << 20
)

func recordSinging(b *testing.B, durationSec int) []byte {
	path := filepath.Join(b.TempDir(), "singing.wav")
	require.NoError(b, standin.WriteSinging(b.Context(), path, durationSec))
	data, err := os.ReadFile(path)
	require.NoError(b, err)
	return data
}

func BenchmarkQueueDrain(b *testing.B) {
	d := startDeployment(b)
	api, singing := d.startAPI(), recordSinging(b, 60)
	var client *apitest.Client
	clients, jobIDs := make([]*apitest.Client, queuedJobCount), make([]uuid.UUID, queuedJobCount)
	for index := range queuedJobCount {
		if index%quota.FreeWeeklyLimit == 0 {
			client = api.signUp()
		}
		clients[index], jobIDs[index] = client, client.CreateJob(client.UploadForJob(singing)).ID
	}

	b.ResetTimer()
	worker := d.startWorker()
	for index, jobID := range jobIDs {
		require.Equal(b, job.Done, clients[index].WaitForJob(jobID).State)
		if doneCount := index + 1; doneCount%50 == 0 {
			b.ReportMetric(worker.getPeakMemoryMB(), fmt.Sprintf("peak-MB-after-%03d", doneCount))
		}
	}
}

func BenchmarkLargeUpload(b *testing.B) {
	d := startDeployment(b)
	api, worker := d.startAPI(), d.startWorker()
	client := api.signUp()
	file := make([]byte, largeUploadBytes)
	copy(file, apitest.GetSinging(b))
	memoryBefore := api.getPeakMemoryMB()

	b.ResetTimer()
	request := client.UploadForJob(file)
	b.StopTimer()

	require.Equal(b, job.Done, client.RunJob(request).State)
	b.ReportMetric(memoryBefore, "API-MB-before")
	b.ReportMetric(api.getPeakMemoryMB(), "API-peak-MB")
	b.ReportMetric(worker.getPeakMemoryMB(), "worker-peak-MB")
}

// BenchmarkJobLatency times an idle server from the last uploaded chunk.
func BenchmarkJobLatency(b *testing.B) {
	d := startDeployment(b)
	api := d.startAPI()
	d.startWorker()
	api.signUp().TranscribeSinging()
	for _, durationSec := range []int{18, 180} {
		b.Run(fmt.Sprintf("%d-seconds", durationSec), func(b *testing.B) {
			const runCount = 5
			singing := recordSinging(b, durationSec)
			var untilClaimed, untilDownloaded time.Duration
			for range runCount {
				client := api.signUp()
				stream, request := client.OpenStream(), client.UploadForJob(singing)

				start := time.Now()
				client.CreateJob(request)
				stream.WaitForJobState(job.Analysing)
				untilClaimed += time.Since(start)
				client.GetSheet(stream.WaitForJobState(job.Done).SheetID)
				untilDownloaded += time.Since(start)
			}
			b.ReportMetric(0, "ns/op")
			b.ReportMetric(untilClaimed.Seconds()*1000/runCount, "queued-ms")
			b.ReportMetric(untilDownloaded.Seconds()*1000/runCount, "sheet-ms")
		})
	}
}
