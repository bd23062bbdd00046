package httpapi_test

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/media"
	"dohray/server/internal/testing/apitest"
)

const maxUploadBytes = 200 << 20

// partialUpload has sent the first of its file's three chunks.
type partialUpload struct {
	*testServer
	client   *apitest.Client
	mediaKey uuid.UUID
	file     []byte
}

func startPartialUpload(t *testing.T) partialUpload {
	server := startServer(t)
	upload := partialUpload{server, server.signUp(), uuid.New(), make([]byte, 2*media.ChunkSizeBytes+100)}
	rand.Read(upload.file)
	upload.client.StartUpload(upload.mediaKey, len(upload.file))
	require.Equal(t, success, upload.sendChunk(0))
	return upload
}

func (u partialUpload) sendChunk(index int) apierror.Code {
	return u.client.SendChunk(u.mediaKey, u.file, index).Code
}

func (u partialUpload) countReceivedChunks() int {
	return u.client.StartUpload(u.mediaKey, len(u.file)).ReceivedChunkCount
}

func TestUploadResumesAfterItsLastChunk(t *testing.T) {
	assert.Equal(t, 1, startPartialUpload(t).countReceivedChunks())
}

func TestRepeatedChunksLeaveTheFileIntact(t *testing.T) {
	upload := startPartialUpload(t)
	for _, index := range []int{0, 1, 1, 0, 2, 2} {
		require.Equal(t, success, upload.sendChunk(index))
	}

	mediaID, err := upload.API.Media.ClaimUpload(t.Context(), upload.client.UserID, upload.mediaKey)
	require.NoError(t, err)
	var stored bytes.Buffer
	require.NoError(t, upload.API.Media.CopyFile(t.Context(), mediaID, &stored))

	assert.True(t, bytes.Equal(upload.file, stored.Bytes()))
}

func TestChunkAfterAGapIsRefused(t *testing.T) {
	assert.Equal(t, apierror.ChunkOutOfOrder, startPartialUpload(t).sendChunk(2))
}

func TestTruncatedChunkIsRefused(t *testing.T) {
	upload := startPartialUpload(t)

	response := upload.client.Send(fmt.Sprintf("PUT /media/%s/chunks/1", upload.mediaKey), []byte("short"))

	assert.Equal(t, apierror.InvalidRequest, response.Code)
}

func TestIncompleteUploadStartsNoJobAndCostsNothing(t *testing.T) {
	upload := startPartialUpload(t)

	response := upload.client.Send("POST /jobs", apitest.NewJobRequest(upload.mediaKey))

	assert.Equal(t, apierror.UploadIncomplete, response.Code)
	assert.Zero(t, upload.client.GetAccount().TranscriptionsUsed)
}

func TestAbandonedUploadExpires(t *testing.T) {
	upload := startPartialUpload(t)

	upload.advanceClock(8 * day)
	upload.runTask(upload.API.Media.PurgeExpired)

	assert.Zero(t, upload.countMediaObjects())
	assert.Zero(t, upload.countReceivedChunks())
}

func TestEachChunkPostponesTheUploadsExpiry(t *testing.T) {
	upload := startPartialUpload(t)
	upload.advanceClock(6 * day)
	upload.sendChunk(1)

	upload.advanceClock(6 * day)
	upload.runTask(upload.API.Media.PurgeExpired)

	assert.Equal(t, 2, upload.countReceivedChunks())
}

func TestDeletedUploadLeavesNoObjects(t *testing.T) {
	upload := startPartialUpload(t)

	upload.client.Require("DELETE /media/"+upload.mediaKey.String(), nil)
	upload.runTask(upload.API.Media.PurgeExpired)

	assert.Zero(t, upload.countMediaObjects())
}

func TestFileOverTheSizeLimitIsRefused(t *testing.T) {
	client := startServer(t).signUp()

	response := client.Send("POST /media", httpapi.NewUpload{MediaKey: uuid.New(), SizeBytes: maxUploadBytes + 1})

	assert.Equal(t, apierror.InvalidRequest, response.Code)
}

func TestUploadWithAKeyThatNoJobCanNameIsRefused(t *testing.T) {
	response := startServer(t).signUp().Send("POST /media", httpapi.NewUpload{MediaKey: uuid.Nil, SizeBytes: 1})

	assert.Equal(t, apierror.InvalidRequest, response.Code)
}

func TestPendingUploadsAreLimitedInTotalSize(t *testing.T) {
	client := startServer(t).signUp()

	counts := sendSimultaneously(12, func(int) apitest.Response {
		return client.Send("POST /media", httpapi.NewUpload{MediaKey: uuid.New(), SizeBytes: maxUploadBytes})
	})

	assert.Equal(t, codeCounts{success: 5, apierror.UploadLimitReached: 7}, counts)
}
