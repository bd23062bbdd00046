package httpapi_test

import (
	"context"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/push"
)

var devicePushToken = httpapi.PushToken{Platform: push.Android, Token: "device-token"}

type fakeSender struct {
	notices []push.Notice
	err     error
}

func (s *fakeSender) SendNotice(_ context.Context, _ string, notice push.Notice) error {
	s.notices = append(s.notices, notice)
	return s.err
}

func queueJobWithPush(t *testing.T) (steppedJob, *fakeSender) {
	stepped, sender := queueSteppedJob(t), &fakeSender{}
	stepped.API.Push.Senders = map[string]push.Sender{push.Android: sender}
	stepped.client.Require("PUT /account/push-token", devicePushToken)
	return stepped, sender
}

func TestNoticeOfAFinishedJobNamesItsSheet(t *testing.T) {
	stepped, sender := queueJobWithPush(t)

	finished := stepped.runAttempt(succeed)

	require.Len(t, sender.notices, 1)
	assert.Equal(t, finished.SheetID.String(), sender.notices[0].Data["sheetId"])
}

func TestNoticeOfAFailedJobNamesOnlyTheJob(t *testing.T) {
	stepped, sender := queueJobWithPush(t)

	finished := stepped.runAttempt(func(context.Context, job.Reporter) error { return job.NoNotes })

	require.Len(t, sender.notices, 1)
	assert.Equal(t, map[string]string{"jobId": finished.ID.String()}, sender.notices[0].Data)
}

func TestNoticeOfAJobWithAHymnOfferNamesOnlyTheJob(t *testing.T) {
	stepped, sender := queueJobWithPush(t)

	finished := stepped.runAttempt(offerHymn)

	require.Len(t, sender.notices, 1)
	assert.Equal(t, map[string]string{"jobId": finished.ID.String()}, sender.notices[0].Data)
}

func TestNoticeDoesNotContainTheTitle(t *testing.T) {
	stepped, sender := queueJobWithPush(t)

	finished := stepped.runAttempt(succeed)

	require.Len(t, sender.notices, 1)
	assert.NotContains(t, fmt.Sprint(sender.notices), finished.Title)
}

func TestDeviceReceivesOnlyItsLatestUsersNotices(t *testing.T) {
	stepped, sender := queueJobWithPush(t)
	stepped.signUp().Require("PUT /account/push-token", devicePushToken)

	stepped.runAttempt(succeed)

	assert.Empty(t, sender.notices)
}

func TestSignOutRemovesThePushToken(t *testing.T) {
	stepped, _ := queueJobWithPush(t)

	stepped.client.Require("POST /auth/sign-out", nil)

	assert.Zero(t, stepped.countRows("push_tokens"))
}

func TestUnregisteredPushTokenIsRemoved(t *testing.T) {
	stepped, sender := queueJobWithPush(t)
	sender.err = push.ErrUnregistered

	stepped.runAttempt(succeed)

	assert.Zero(t, stepped.countRows("push_tokens"))
}
