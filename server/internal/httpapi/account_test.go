package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

// deleteAccount also does the worker's part.
func (s *testServer) deleteAccount(client *apitest.Client) {
	client.Require("DELETE /account", nil)
	require.NoError(s.t, s.API.Accounts.Purge(s.t.Context(), client.UserID))
}

func TestFreeAccountStatesWhatEachActionWouldCost(t *testing.T) {
	account := startServer(t).signUp().GetAccount()

	assert.Equal(t, httpapi.Allowances{
		Recording:      quota.Allowance{ChargedFrom: quota.SourceWeekly},
		Link:           quota.Allowance{Refusal: apierror.LinkRequiresPlan},
		Harmonise:      quota.Allowance{ChargedFrom: quota.SourceTrial},
		ChoirRecording: quota.Allowance{Refusal: apierror.NotInChoir},
		ChoirLink:      quota.Allowance{Refusal: apierror.NotInChoir},
		ChoirHarmonise: quota.Allowance{ChargedFrom: quota.SourceTrial},
	}, account.Allowances)
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	client := startServer(t).signUp()

	client.Require("PATCH /account", httpapi.AccountUpdate{DisplayName: "Tolú Adéyẹmí"})
	client.Require("PATCH /account", httpapi.AccountUpdate{TimeZone: "Africa/Lagos"})
	account := apitest.Call[httpapi.Account](client, "PATCH /account", httpapi.AccountUpdate{})

	assert.Equal(t, []string{"Tolú Adéyẹmí", "Africa/Lagos"}, []string{account.DisplayName, account.TimeZone})
}

func TestInvalidProfileIsRefused(t *testing.T) {
	client := startServer(t).signUp()
	for _, update := range []httpapi.AccountUpdate{{TimeZone: "Mars/Olympus"}, {DisplayName: "  "}, {DisplayName: "\u00a0"}, {DisplayName: "a\x00b"}} {
		assert.Equal(t, apierror.InvalidRequest, client.Send("PATCH /account", update).Code, update)
	}
}

func TestDeletingASheetFreesItsStorage(t *testing.T) {
	client := startServer(t).startWorker().signUp()
	sheetID := client.TranscribeSinging().SheetID
	require.Greater(t, client.GetAccount().StorageUsedBytes, int64(10_000))

	client.DeleteSheet(sheetID)

	assert.Zero(t, client.GetAccount().StorageUsedBytes)
}

func TestDeletionEndsEverySessionAtOnce(t *testing.T) {
	server := startServer(t)
	phone := server.signUp()
	tablet := server.signIn(phone.UserID)

	phone.Require("DELETE /account", nil)

	assert.Equal(t, apierror.Unauthenticated, tablet.Send("GET /sheets", nil).Code)
}

func TestDeletionRemovesSheetsMediaAndProfile(t *testing.T) {
	server := startServer(t).startWorker()
	client := server.signUp()
	client.CreateSheet("Anthem")
	client.TranscribeSinging()
	client.FinishUpload(uuid.New(), []byte("unused upload"))

	client.Require("DELETE /account", nil)
	apitest.WaitUntil(t, "the user is gone", func() bool { return server.countRows("users") == 0 })
	server.runTask(server.API.Media.PurgeExpired)

	for _, table := range []string{"sheets", "library_entries", "edit_sequences", "jobs", "charges", "sessions", "media_files"} {
		assert.Zero(t, server.countRows(table), table)
	}
	assert.Zero(t, server.countMediaObjects())
}

func TestDeletedUsersEmailStartsAnEmptyAccount(t *testing.T) {
	server := startServer(t)
	deleted := server.verifyCode(server.requestCode())
	deleted.CreateSheet("Anthem")
	deleted.Require("DELETE /account", nil)

	assert.Empty(t, server.verifyCode(server.requestCode()).ListTitles())
}
