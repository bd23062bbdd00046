package httpapi_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

// twoDevices is one user's phone and tablet, which both have the sheet "Anthem".
type twoDevices struct {
	*testServer
	phone, tablet *apitest.Client
	original      sheet.Document
	sheetID       uuid.UUID
}

func startTwoDevices(t *testing.T) twoDevices {
	server := startServer(t)
	phone := server.signUp()
	original := phone.CreateSheet("Anthem")
	return twoDevices{server, phone, server.signIn(phone.UserID), original, original.Sheet.ID}
}

func removeMusic(document sheet.Document) sheet.Document {
	document.Sheet.Bars, document.Sheet.Parts = document.Sheet.Bars[:0], document.Sheet.Parts[:0]
	return document
}

func TestSavedSheetComesBackUnchanged(t *testing.T) {
	client := startServer(t).signUp()
	document := apitest.NewDocument("Ẹ́ ọ̀ <b>'); DROP TABLE sheets; \x00")
	document.Sheet.KeyTonic = 0

	client.SaveSheet(document)

	assert.Equal(t, document.Sheet.Content, client.GetSheet(document.Sheet.ID).Sheet.Content)
	assert.Equal(t, []string{document.Sheet.Title}, client.ListTitles())
}

func TestSaveReturnsWhatADownloadReturns(t *testing.T) {
	devices := startTwoDevices(t)
	devices.original.Sheet.Parts[1].Notes[0].Syllable = "edited"

	saved := devices.phone.SaveSheet(devices.original, "A")

	assert.Equal(t, devices.tablet.GetSheet(devices.sheetID), saved)
}

func TestClientCannotChooseTheOwnerOrChoir(t *testing.T) {
	choir := startChoir(t)
	stranger := choir.signUp()
	document := apitest.NewDocument("Planted")
	document.Sheet.OwnerID, document.Sheet.ChoirID = choir.director.UserID, choir.details.ID

	saved := stranger.SaveSheet(document).Sheet

	assert.Equal(t, []uuid.UUID{stranger.UserID, uuid.Nil}, []uuid.UUID{saved.OwnerID, saved.ChoirID})
}

func TestSheetWithAnUnfilledBarIsRefused(t *testing.T) {
	devices := startTwoDevices(t)
	alto := &devices.original.Sheet.Parts[1]
	alto.Notes = alto.Notes[1:]

	response := devices.phone.Send("PUT /sheets", devices.phone.BuildEdit(devices.original, 0, "A"))

	assert.Equal(t, apierror.InvalidRequest, response.Code)
}

func TestEditOfAHeadingNeedNotCarryTheNotes(t *testing.T) {
	devices := startTwoDevices(t)

	saved := devices.phone.RenameSheet(removeMusic(devices.original), "Renamed", 0)

	assert.Equal(t, "Renamed", saved.Sheet.Title)
	assert.Equal(t, devices.original.Sheet.Parts, saved.Sheet.Parts)
}

func TestRepeatedCreationMakesOneSheet(t *testing.T) {
	client := startServer(t).signUp()
	edit := client.BuildEdit(apitest.NewDocument("Anthem"), 0)

	counts := sendSimultaneously(5, func(int) apitest.Response { return client.Send("PUT /sheets", edit) })

	assert.Equal(t, codeCounts{success: 5}, counts)
	assert.Len(t, client.ListTitles(), 1)
}

func TestOvertakenRequestChangesNothing(t *testing.T) {
	devices := startTwoDevices(t)
	delayed := devices.phone.BuildEdit(devices.original, 0, sheet.FieldTitle)
	devices.phone.RenameSheet(devices.original, "Second", 0)

	assert.Equal(t, "Second", devices.phone.SendEdit(delayed).Sheet.Title)
}

func TestCursorListsOnlyLaterChanges(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.CreateSheet("Unchanged")
	cursor := devices.tablet.ListSheets(0).Cursor

	saved := devices.phone.RenameSheet(devices.original, "Renamed", 0)
	changes := devices.tablet.ListSheets(cursor).Sheets

	require.Len(t, changes, 1)
	assert.Equal(t, saved.Revision, changes[0].Revision)
}

func TestLargeLibraryArrivesInPages(t *testing.T) {
	client := startServer(t).signUp()
	for index := range 201 {
		client.CreateSheet(fmt.Sprint(index))
	}

	first := client.ListSheets(0)
	second := client.ListSheets(first.Cursor)

	assert.Equal(t, []int{200, 1}, []int{len(first.Sheets), len(second.Sheets)})
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
}

func TestCursorDoesNotPassATransactionThatCommitsLate(t *testing.T) {
	devices := startTwoDevices(t)
	var laterSave sync.WaitGroup
	var cursor int64

	require.NoError(t, devices.DB.Transact(t.Context(), func(ctx context.Context) error {
		_, err := devices.API.Sheets.Save(ctx, devices.phone.UserID, devices.phone.BuildEdit(apitest.NewDocument("Slow"), 0))
		laterSave.Go(func() { devices.tablet.CreateSheet("Fast") })
		apitest.WaitUntil(t, "the later save has finished or waits for this one", func() bool {
			var waiterCount int
			devices.DB.Query(ctx).Raw("SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))").Scan(&waiterCount)
			page := devices.tablet.ListSheets(0)
			cursor = page.Cursor
			return waiterCount > 0 || len(page.Sheets) > 1
		})
		return err
	}))
	laterSave.Wait()

	changes := devices.tablet.ListSheets(cursor).Sheets
	require.NotEmpty(t, changes)
	assert.Equal(t, "Slow", changes[0].Title)
}

func TestDeletionLeavesATombstone(t *testing.T) {
	devices := startTwoDevices(t)

	devices.phone.DeleteSheet(devices.sheetID)

	assert.Equal(t, []uuid.UUID{devices.sheetID}, devices.tablet.ListSheets(devices.original.Revision).RemovedIDs)
}

func TestCreationOvertakenByItsDeletionCreatesNothing(t *testing.T) {
	client := startServer(t).signUp()
	delayed := client.BuildEdit(apitest.NewDocument("Draft"), 0)
	client.DeleteSheet(delayed.Sheet.ID)

	assert.Equal(t, apierror.SheetDeleted, client.Send("PUT /sheets", delayed).Code)
}

func TestEditMadeBeforeADeletionDoesNotRestoreTheSheet(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.DeleteSheet(devices.sheetID)

	response := devices.tablet.Send("PUT /sheets", devices.tablet.BuildEdit(devices.original, time.Hour, sheet.FieldTitle))

	assert.Equal(t, apierror.SheetDeleted, response.Code)
}

func TestEditMadeAfterADeletionRestoresTheSheet(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.DeleteSheet(devices.sheetID)

	devices.tablet.RenameSheet(devices.original, "Still needed", 0)
	devices.advanceClock(31 * day)
	devices.runTask(devices.API.Sheets.PurgeExpired)

	assert.Equal(t, []string{"Still needed"}, devices.phone.ListTitles())
}

func TestDeletionMadeBeforeAnEditReportsTheSheetAgain(t *testing.T) {
	devices := startTwoDevices(t)
	edited := devices.tablet.RenameSheet(devices.original, "Still needed", 0)

	devices.phone.Require(devices.phone.BuildDeletionRoute(devices.sheetID, time.Hour), nil)

	assert.Len(t, devices.phone.ListSheets(edited.Revision).Sheets, 1)
}

func TestDeletedSheetIsPurgedAfterThirtyDays(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.DeleteSheet(devices.sheetID)

	devices.advanceClock(31 * day)
	devices.runTask(devices.API.Sheets.PurgeExpired)

	assert.Zero(t, devices.countRows("sheets"))
}

func TestEditWithoutNotesOfAPurgedSheetIsNotFound(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.DeleteSheet(devices.sheetID)
	devices.advanceClock(31 * day)
	devices.runTask(devices.API.Sheets.PurgeExpired)

	response := devices.tablet.Send("PUT /sheets", devices.tablet.BuildEdit(removeMusic(devices.original), 0, sheet.FieldTitle))

	assert.Equal(t, apierror.NotFound, response.Code)
}
