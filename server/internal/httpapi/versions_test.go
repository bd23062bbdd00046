package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/httpapi"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

// startConflict has the tablet's title replace the phone's without having seen it.
func startConflict(t *testing.T) twoDevices {
	devices := startTwoDevices(t)
	devices.phone.RenameSheet(devices.original, "From the phone", time.Hour)
	devices.tablet.RenameSheet(devices.original, "From the tablet", 0)
	return devices
}

func (d twoDevices) listVersions() []sheet.Version {
	return apitest.Call[httpapi.SheetVersionList](d.phone, fmt.Sprintf("GET /sheets/%s/versions", d.sheetID), nil).Versions
}

func (d twoDevices) getVersion(versionID uuid.UUID) sheet.Sheet {
	return apitest.Call[sheet.Sheet](d.phone, fmt.Sprintf("GET /sheets/%s/versions/%s", d.sheetID, versionID), nil)
}

func TestSimultaneousEditsOfDifferentPartsAreAllKept(t *testing.T) {
	devices := startTwoDevices(t)
	edits := make([]sheet.Edit, len(devices.original.Sheet.Parts))
	for index := range edits {
		device := devices.signIn(devices.phone.UserID)
		document := device.GetSheet(devices.sheetID)
		document.Sheet.Parts[index].Notes[0].Syllable = "edited"
		edits[index] = device.BuildEdit(document, 0, sheet.Field(document.Sheet.Parts[index].Name))
	}

	sendSimultaneously(len(edits), func(index int) apitest.Response { return devices.phone.Send("PUT /sheets", edits[index]) })

	for _, part := range devices.phone.GetSheet(devices.sheetID).Sheet.Parts {
		assert.Equal(t, "edited", part.Notes[0].Syllable, part.Name)
	}
}

func TestReplacedEditIsKeptAndItsAuthorTold(t *testing.T) {
	devices := startConflict(t)

	summary := devices.phone.ListSheets(0).Sheets[0]

	assert.Equal(t, "From the tablet", summary.Title)
	assert.Equal(t, "From the phone", devices.getVersion(summary.LostVersionID).Title)
}

func TestOlderEditThatArrivesLastIsKeptAsAVersion(t *testing.T) {
	devices := startTwoDevices(t)
	devices.tablet.RenameSheet(devices.original, "From the tablet", 0)

	merged := devices.phone.RenameSheet(devices.original, "From the phone", time.Hour)

	assert.Equal(t, "From the tablet", merged.Sheet.Title)
	assert.Equal(t, "From the phone", devices.getVersion(merged.LostVersionID).Title)
}

func TestOnlyTheLosingAuthorIsTold(t *testing.T) {
	choir := startChoir(t)
	original := shareNewSheet(choir.member, "Anthem")
	choir.member.RenameSheet(original, "From the member", time.Hour)

	merged := choir.director.RenameSheet(original, "From the director", 0)

	assert.Zero(t, merged.LostVersionID)
	assert.NotZero(t, choir.member.GetSheet(original.Sheet.ID).LostVersionID)
}

func TestDismissingTheNoticeKeepsTheVersion(t *testing.T) {
	devices := startConflict(t)

	devices.phone.Require(fmt.Sprintf("DELETE /sheets/%s/lost-edit-notice", devices.sheetID), nil)

	assert.Zero(t, devices.phone.GetSheet(devices.sheetID).LostVersionID)
	assert.Len(t, devices.listVersions(), 1)
}

func TestVersionLastsThirtyDays(t *testing.T) {
	devices := startConflict(t)

	devices.advanceClock(29 * day)
	devices.runTask(devices.API.Sheets.PurgeExpired)
	require.Len(t, devices.listVersions(), 1)

	devices.advanceClock(day)
	assert.Empty(t, devices.listVersions())
}
