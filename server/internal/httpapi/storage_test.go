package httpapi_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/job"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

// limitStorage allows sheetCount sheets of the size that apitest.NewDocument has.
func (s *testServer) limitStorage(sheetCount int64) *testServer {
	s.API.Sheets.MaxStorageBytes = sheetCount * sheet.StorageBlockBytes
	return s
}

func startFullLibrary(t *testing.T) twoDevices {
	devices := startTwoDevices(t)
	devices.limitStorage(1)
	return devices
}

func sendNewSheet(client *apitest.Client) apitest.Response {
	return client.Send("PUT /sheets", client.BuildEdit(apitest.NewDocument("Another"), 0))
}

func TestSimultaneousNewSheetsStopAtTheStorageLimit(t *testing.T) {
	client := startServer(t).limitStorage(3).signUp()

	counts := sendSimultaneously(10, func(int) apitest.Response { return sendNewSheet(client) })

	assert.Equal(t, codeCounts{success: 3, apierror.StorageLimitReached: 7}, counts)
}

func TestEachUserHasTheirOwnStorageLimit(t *testing.T) {
	assert.Equal(t, success, sendNewSheet(startFullLibrary(t).signUp()).Code)
}

func TestRefusedRequestSucceedsAfterADeletion(t *testing.T) {
	devices := startFullLibrary(t)
	edit := devices.phone.BuildEdit(apitest.NewDocument("Waiting"), 0)
	require.Equal(t, apierror.StorageLimitReached, devices.phone.Send("PUT /sheets", edit).Code)

	devices.phone.DeleteSheet(devices.sheetID)

	assert.Equal(t, "Waiting", devices.phone.SendEdit(edit).Sheet.Title)
}

func TestLibraryOverItsLimitAcceptsAnEditThatNeedsNoStorage(t *testing.T) {
	devices := startTwoDevices(t)
	devices.limitStorage(0)

	assert.Equal(t, "A longer title", devices.phone.RenameSheet(devices.original, "A longer title", 0).Sheet.Title)
}

func TestFullLibraryRefusesAnEditThatNeedsStorage(t *testing.T) {
	devices := startFullLibrary(t)
	verse := strings.Repeat("la", 5000)
	devices.original.Sheet.ExtraVerses = []string{verse, verse}

	response := devices.phone.Send("PUT /sheets", devices.phone.BuildEdit(devices.original, 0, sheet.FieldExtraVerses))

	assert.Equal(t, apierror.StorageLimitReached, response.Code)
}

func TestVersionsCountAsStorage(t *testing.T) {
	assert.EqualValues(t, 2*sheet.StorageBlockBytes, startConflict(t).phone.GetAccount().StorageUsedBytes)
}

func TestFullLibraryRefusesAnEditWhoseLosingVersionItCannotKeep(t *testing.T) {
	devices := startFullLibrary(t)
	devices.phone.RenameSheet(devices.original, "From the phone", time.Hour)

	response := devices.tablet.Send("PUT /sheets", devices.tablet.BuildEdit(devices.original, 0, sheet.FieldTitle))

	assert.Equal(t, apierror.StorageLimitReached, response.Code)
}

func TestDeletedSheetsAreKeptOnlyWithinTheStorageLimit(t *testing.T) {
	server := startServer(t).limitStorage(2)
	client := server.signUp()
	var rowCounts []int

	for range 4 {
		client.DeleteSheet(client.CreateSheet("Draft").Sheet.ID)
		rowCounts = append(rowCounts, server.countRows("sheets"))
	}

	assert.Equal(t, []int{1, 2, 1, 2}, rowCounts)
}

func TestRestoringADeletedSheetNeedsStorage(t *testing.T) {
	devices := startTwoDevices(t)
	devices.phone.DeleteSheet(devices.sheetID)
	devices.limitStorage(0)

	response := devices.tablet.Send("PUT /sheets", devices.tablet.BuildEdit(devices.original, 0, sheet.FieldTitle))

	assert.Equal(t, apierror.StorageLimitReached, response.Code)
}

func TestSheetsThatOnlyTheChoirOwnsCountTowardsItsLimit(t *testing.T) {
	choir := startChoir(t)
	choir.limitStorage(1)
	choir.member.DeleteSheet(shareNewSheet(choir.member, "Anthem").Sheet.ID)

	response := choir.member.Send(fmt.Sprintf("PUT /sheets/%s/share", choir.member.CreateSheet("Another").Sheet.ID), nil)

	assert.Equal(t, apierror.StorageLimitReached, response.Code)
}

func TestFullLibraryStartsNoJobAndCostsNothing(t *testing.T) {
	client := startFullLibrary(t).phone

	response := client.Send("POST /jobs", client.UploadForJob(unreadAudio))

	assert.Equal(t, apierror.StorageLimitReached, response.Code)
	assert.Zero(t, client.GetAccount().TranscriptionsUsed)
}

func TestChargedJobDeliversItsSheetToAFullLibrary(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.limitStorage(0)

	assert.Equal(t, job.Done, stepped.runAttempt(succeed).State)
}

func TestOnlyTheLatestTombstonesAreKept(t *testing.T) {
	devices := startTwoDevices(t)
	devices.API.Sheets.MaxHistoryRowCount = 1
	latestID := devices.phone.CreateSheet("Deleted last").Sheet.ID
	devices.phone.CreateSheet("Kept")
	devices.phone.DeleteSheet(devices.sheetID)
	devices.phone.DeleteSheet(latestID)

	devices.runTask(devices.API.Sheets.PurgeExpired)

	assert.Equal(t, []uuid.UUID{latestID}, devices.phone.ListSheets(0).RemovedIDs)
	assert.Equal(t, []string{"Kept"}, devices.phone.ListTitles())
}

func TestDeletionsOfUnknownSheetsDoNotAccumulate(t *testing.T) {
	server := startServer(t)
	server.API.Sheets.MaxHistoryRowCount = 2
	client := server.signUp()
	for range 5 {
		client.DeleteSheet(uuid.New())
	}

	server.runTask(server.API.Sheets.PurgeExpired)

	assert.Equal(t, 2, server.countRows("edit_sequences"))
}

func TestDeletedSheetThatNobodyCanRestoreIsNotRetained(t *testing.T) {
	choir := startChoir(t)
	sheetID := shareNewSheet(choir.member, "Anthem").Sheet.ID
	choir.member.DeleteSheet(sheetID)
	choir.director.DeleteSheet(sheetID)

	choir.runTask(choir.API.Sheets.PurgeExpired)

	assert.Zero(t, choir.countRows("sheets"))
}
