package apns

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/config"
	"dohray/server/internal/push"
	"dohray/server/internal/testing/keytest"
)

// exchange is one notice sent to a loopback HTTP/2 server.
type exchange struct {
	key     config.AppleKey
	request *http.Request
	body    []byte
	err     error
}

func sendNotice(t *testing.T, responseStatus int) *exchange {
	sent := &exchange{key: keytest.GenerateAppleKey(t)}
	server := httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		sent.request = request
		sent.body, _ = io.ReadAll(request.Body)
		writer.WriteHeader(responseStatus)
	}))
	server.EnableHTTP2 = true
	server.StartTLS()
	defer server.Close()
	sender, err := New(config.APNs{Key: sent.key, URL: server.URL}, "com.dohray.app")
	require.NoError(t, err)
	sender.client.HTTPClient = server.Client()

	sent.err = sender.SendNotice(t.Context(), "abc123", push.Notice{Title: "Ready", Body: "Tap", Data: map[string]string{"jobId": "1"}})
	return sent
}

func TestNoticeIsAnAlertForTheDevice(t *testing.T) {
	sent := sendNotice(t, http.StatusOK)

	require.NoError(t, sent.err)
	assert.Equal(t, "/3/device/abc123", sent.request.URL.Path)
	assert.Equal(t, "alert", sent.request.Header.Get("apns-push-type"))
	assert.JSONEq(t, `{"aps": {"alert": {"title": "Ready", "body": "Tap"}, "sound": "default"}, "jobId": "1"}`, string(sent.body))
}

func TestRequestIdentifiesTheAppAndTeam(t *testing.T) {
	sent := sendNotice(t, http.StatusOK)

	assert.Equal(t, "com.dohray.app", sent.request.Header.Get("apns-topic"))
	keytest.VerifyAppleToken(t, sent.key, strings.TrimPrefix(sent.request.Header.Get("Authorization"), "bearer "))
}

func TestGoneMeansUnregistered(t *testing.T) {
	assert.ErrorIs(t, sendNotice(t, http.StatusGone).err, push.ErrUnregistered)
}

func TestOtherRefusalKeepsTheToken(t *testing.T) {
	assert.ErrorContains(t, sendNotice(t, http.StatusForbidden).err, "status 403")
}
