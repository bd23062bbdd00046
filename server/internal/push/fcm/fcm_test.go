package fcm

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/option"

	"dohray/server/internal/push"
	"dohray/server/internal/testing/keytest"
)

func sendNotice(t *testing.T, respond http.HandlerFunc) error {
	server := httptest.NewServer(respond)
	defer server.Close()
	sender, err := New(t.Context(), keytest.GenerateServiceAccount(t), option.WithEndpoint(server.URL))
	require.NoError(t, err)
	return sender.SendNotice(t.Context(), "abc123", push.Notice{Title: "Ready", Body: "Tap", Data: map[string]string{"jobId": "1"}})
}

func refuseWith(status int, errorCode string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprintf(writer, `{"error": {"code": %d, "details": [
			{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}]}}`, status, errorCode)
	}
}

func TestNoticeIsAnAuthorisedDataMessageOfHighPriority(t *testing.T) {
	err := sendNotice(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.Equal(t, "/v1/projects/dohray-test/messages:send", request.URL.Path)
		assert.Equal(t, "Bearer access", request.Header.Get("Authorization"))
		assert.JSONEq(t, `{"message": {"token": "abc123", "android": {"priority": "HIGH"},
			"data": {"title": "Ready", "body": "Tap", "jobId": "1"}}}`, string(body))
		fmt.Fprint(writer, `{"name": "projects/dohray-test/messages/1"}`)
	})

	assert.NoError(t, err)
}

func TestUnregisteredTokenIsReported(t *testing.T) {
	assert.ErrorIs(t, sendNotice(t, refuseWith(http.StatusNotFound, "UNREGISTERED")), push.ErrUnregistered)
}

func TestInvalidArgumentKeepsTheToken(t *testing.T) {
	assert.ErrorContains(t, sendNotice(t, refuseWith(http.StatusBadRequest, "INVALID_ARGUMENT")), "INVALID_ARGUMENT")
}
