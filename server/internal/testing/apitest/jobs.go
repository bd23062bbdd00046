package apitest

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dohray/server/dev/standin"
	"dohray/server/internal/audio"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/media"
)

const singingDurationSec = 11

var loadSinging = sync.OnceValues(func() ([]byte, error) {
	directory, err := os.MkdirTemp("", "dohray-test-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "singing.wav")
	if err := standin.WriteSinging(context.Background(), path, singingDurationSec); err != nil {
		return nil, err
	}
	return os.ReadFile(path)
})

// GetSinging returns a WAV file of the canned melody, which has two chunks.
func GetSinging(t testing.TB) []byte {
	data, err := loadSinging()
	require.NoError(t, err)
	return data
}

// GetAccount returns the user's account.
func (c *Client) GetAccount() httpapi.Account {
	c.t.Helper()
	return Call[httpapi.Account](c, "GET /account", nil)
}

// StartUpload starts or resumes an upload.
func (c *Client) StartUpload(mediaKey uuid.UUID, sizeBytes int) httpapi.Upload {
	c.t.Helper()
	return Call[httpapi.Upload](c, "POST /media", httpapi.NewUpload{MediaKey: mediaKey, SizeBytes: int64(sizeBytes)})
}

// SendChunk sends the chunk of file at index.
func (c *Client) SendChunk(mediaKey uuid.UUID, file []byte, index int) Response {
	c.t.Helper()
	start := index * media.ChunkSizeBytes
	return c.Send(fmt.Sprintf("PUT /media/%s/chunks/%d", mediaKey, index), file[start:min(start+media.ChunkSizeBytes, len(file))])
}

// FinishUpload sends the chunks of file that the server lacks.
func (c *Client) FinishUpload(mediaKey uuid.UUID, file []byte) {
	c.t.Helper()
	upload := c.StartUpload(mediaKey, len(file))
	for index := upload.ReceivedChunkCount; index < upload.ChunkCount; index++ {
		require.Empty(c.t, c.SendChunk(mediaKey, file, index).Code)
	}
}

// NewJobRequest returns a request to transcribe an upload.
func NewJobRequest(mediaKey uuid.UUID) job.Request {
	return job.Request{ID: uuid.New(), Source: "mic", Title: "Sunday chorus", MediaKey: mediaKey, ExcerptEndSec: audio.MaxDurationSec}
}

// UploadForJob uploads the file and returns a request to transcribe it.
func (c *Client) UploadForJob(file []byte) job.Request {
	c.t.Helper()
	mediaKey := uuid.New()
	c.FinishUpload(mediaKey, file)
	return NewJobRequest(mediaKey)
}

// CreateJob queues a job.
func (c *Client) CreateJob(request job.Request) httpapi.Job {
	c.t.Helper()
	return Call[httpapi.Job](c, "POST /jobs", request)
}

// QueueSinging uploads GetSinging and queues its job.
func (c *Client) QueueSinging() httpapi.Job {
	c.t.Helper()
	return c.CreateJob(c.UploadForJob(GetSinging(c.t)))
}

// GetJob returns a job.
func (c *Client) GetJob(jobID uuid.UUID) httpapi.Job {
	c.t.Helper()
	return Call[httpapi.Job](c, "GET /jobs/"+jobID.String(), nil)
}

// WaitForJob returns the job once it is done or has failed.
func (c *Client) WaitForJob(jobID uuid.UUID) (current httpapi.Job) {
	c.t.Helper()
	WaitUntil(c.t, "the job ends", func() bool {
		current = c.GetJob(jobID)
		return current.State == job.Done || current.State == job.Failed
	})
	return current
}

// RunJob queues a job and waits for its end.
func (c *Client) RunJob(request job.Request) httpapi.Job {
	c.t.Helper()
	return c.WaitForJob(c.CreateJob(request).ID)
}

// TranscribeSinging runs a job on GetSinging.
func (c *Client) TranscribeSinging() httpapi.Job {
	c.t.Helper()
	return c.WaitForJob(c.QueueSinging().ID)
}
