package httpapi_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

func shareNewSheet(owner *apitest.Client, title string) sheet.Document {
	sheetID := owner.CreateSheet(title).Sheet.ID
	owner.Require(fmt.Sprintf("PUT /sheets/%s/share", sheetID), nil)
	return owner.GetSheet(sheetID)
}

func (c testChoir) transcribeForChoir(owner *apitest.Client) httpapi.Job {
	request := owner.UploadForJob(apitest.GetSinging(c.t))
	request.ForChoir = true
	owner.CreateJob(request)
	require.NoError(c.t, c.Worker.RunJob(c.t.Context(), request.ID))
	return owner.GetJob(request.ID)
}

func TestNewMemberReceivesEarlierSheetsReadOnly(t *testing.T) {
	choir := startChoir(t)
	shared := shareNewSheet(choir.director, "Anthem")

	assert.True(t, choir.addMember().GetSheet(shared.Sheet.ID).Sheet.ReadOnly)
}

func TestDirectorsCorrectionOfAMembersSheetReachesEveryone(t *testing.T) {
	choir := startChoir(t)
	other := choir.addMember()
	shared := shareNewSheet(choir.member, "Anthem")
	cursor := other.ListSheets(0).Cursor

	choir.director.RenameSheet(shared, "Corrected", 0)

	assert.Equal(t, "Corrected", other.ListSheets(cursor).Sheets[0].Title)
}

func TestMembersTranspositionIsPersonal(t *testing.T) {
	choir := startChoir(t)
	shared := shareNewSheet(choir.director, "Anthem")
	shared.Sheet.TransposeSemitones = 2

	choir.member.SaveSheet(shared, sheet.FieldTransposition)

	assert.Equal(t, 2, choir.member.ListSheets(0).Sheets[0].TransposeSemitones)
	assert.Zero(t, choir.director.GetSheet(shared.Sheet.ID).Sheet.TransposeSemitones)
}

func TestMembersJobForTheChoirIsChargedToItAndShared(t *testing.T) {
	choir := startChoir(t)

	finished := choir.transcribeForChoir(choir.member)

	assert.Equal(t, quota.SourceChoir, finished.ChargedFrom)
	assert.True(t, choir.director.GetSheet(finished.SheetID).Sheet.HasRecording)
}

func TestUnsharingLeavesMembersATombstone(t *testing.T) {
	choir := startChoir(t)
	sheetID := shareNewSheet(choir.director, "Anthem").Sheet.ID
	cursor := choir.member.ListSheets(0).Cursor

	choir.director.Require(fmt.Sprintf("DELETE /sheets/%s/share", sheetID), nil)

	assert.Equal(t, []uuid.UUID{sheetID}, choir.member.ListSheets(cursor).RemovedIDs)
	assert.Zero(t, choir.director.GetSheet(sheetID).Sheet.ChoirID)
}

func TestChoirKeepsASheetThatItsOwnerDeletes(t *testing.T) {
	choir := startChoir(t)
	sheetID := shareNewSheet(choir.member, "Anthem").Sheet.ID

	choir.member.DeleteSheet(sheetID)

	assert.Equal(t, choir.details.ID, choir.director.GetSheet(sheetID).Sheet.OwnerID)
}

func TestMembersDeletionOfAnothersSheetOnlyReportsItAgain(t *testing.T) {
	choir := startChoir(t)
	sheetID := shareNewSheet(choir.director, "Anthem").Sheet.ID
	cursor := choir.member.ListSheets(0).Cursor

	choir.member.DeleteSheet(sheetID)

	assert.Equal(t, choir.director.UserID, choir.member.ListSheets(cursor).Sheets[0].OwnerID)
}

func TestDirectorCanDeleteTheChoirsCopy(t *testing.T) {
	choir := startChoir(t)
	sheetID := shareNewSheet(choir.member, "Anthem").Sheet.ID
	choir.member.DeleteSheet(sheetID)

	choir.director.DeleteSheet(sheetID)

	assert.Empty(t, choir.member.ListTitles())
}

func TestRemovedMemberKeepsOnlyTheirOwnSheets(t *testing.T) {
	choir := startChoir(t)
	shareNewSheet(choir.director, "Director's")
	shareNewSheet(choir.member, "Member's")

	choir.director.Require(choir.buildRemovalRoute(choir.member), nil)

	assert.Equal(t, []string{"Member's"}, choir.member.ListTitles())
}

func TestRemovedMembersEditsDoNotReachTheChoirsCopy(t *testing.T) {
	choir := startChoir(t)
	shared := shareNewSheet(choir.member, "Anthem")
	choir.director.Require(choir.buildRemovalRoute(choir.member), nil)

	choir.member.RenameSheet(shared, "Changed later", 0)

	assert.Equal(t, []string{"Anthem"}, choir.director.ListTitles())
}

func TestChoirKeepsTheSheetOfAMemberWhoDeletesTheirAccount(t *testing.T) {
	choir := startChoir(t)
	shareNewSheet(choir.member, "Anthem")

	choir.deleteAccount(choir.member)

	assert.Equal(t, []string{"Anthem"}, choir.director.ListTitles())
}

func TestMembersKeepReadOnlyCopiesWithoutRecordingOrDirector(t *testing.T) {
	for name, endChoir := range map[string]func(testChoir){
		"the plan ends":                    testChoir.endPlan,
		"the director closes the choir":    func(choir testChoir) { choir.director.Require("DELETE "+choir.path, nil) },
		"the director deletes the account": func(choir testChoir) { choir.deleteAccount(choir.director) },
	} {
		t.Run(name, func(t *testing.T) {
			choir := startChoir(t)
			sheetID := choir.transcribeForChoir(choir.director).SheetID

			endChoir(choir)
			choir.runTask(choir.API.Sheets.PurgeExpired)

			kept := choir.member.GetSheet(sheetID).Sheet
			assert.True(t, kept.ReadOnly)
			assert.NotEqual(t, choir.director.UserID, kept.OwnerID)
			assert.Equal(t, apierror.NotFound, choir.member.Send(fmt.Sprintf("GET /sheets/%s/recording", sheetID), nil).Code)
			assert.Empty(t, getCurrentChoir(choir.member).DirectorName)
		})
	}
}

func TestCopiesDoNotFollowEditsAfterThePlanEnds(t *testing.T) {
	choir := startChoir(t)
	shared := shareNewSheet(choir.director, "Anthem")
	choir.endPlan()

	choir.director.RenameSheet(shared, "Changed later", 0)

	assert.Equal(t, []string{"Anthem"}, choir.member.ListTitles())
}

func TestRenewalMakesTheCopiesLiveAgain(t *testing.T) {
	choir := startChoir(t)
	shared := shareNewSheet(choir.director, "Anthem")
	choir.endPlan()
	choir.director.RenameSheet(shared, "Changed later", 0)
	cursor := choir.member.ListSheets(0).Cursor

	// The stand-in store dates a purchase by the real clock.
	choir.clockOffset.Store(0)
	buyProduct(choir.director, quota.ProductChoir)

	assert.Equal(t, "Changed later", choir.member.ListSheets(cursor).Sheets[0].Title)
}

func TestMemberDeletesOnlyTheirOwnReadOnlyCopy(t *testing.T) {
	choir := startChoir(t)
	other := choir.addMember()
	sheetID := shareNewSheet(choir.director, "Anthem").Sheet.ID
	choir.endPlan()

	choir.member.DeleteSheet(sheetID)

	assert.Empty(t, choir.member.ListTitles())
	assert.Len(t, other.ListTitles(), 1)
}

func TestSimultaneousChoirChangesAllSucceed(t *testing.T) {
	choir := startChoir(t)
	var requests []func() apitest.Response
	for range 6 {
		joiner, leaver := choir.signUp(), choir.addMember()
		shareNewSheet(leaver, "Leaver's")
		edit := choir.director.BuildEdit(shareNewSheet(choir.director, "Edited"), 0, sheet.FieldTitle)
		shareRoute := fmt.Sprintf("PUT /sheets/%s/share", choir.member.CreateSheet("Shared").Sheet.ID)
		requests = append(requests,
			func() apitest.Response { return joiner.Send("POST /choirs/join", choir.getInvite()) },
			func() apitest.Response { return leaver.Send(choir.buildRemovalRoute(leaver), nil) },
			func() apitest.Response { return choir.director.Send("PUT /sheets", edit) },
			func() apitest.Response { return choir.member.Send(shareRoute, nil) },
		)
	}

	counts := sendSimultaneously(len(requests), func(index int) apitest.Response { return requests[index]() })

	assert.Equal(t, codeCounts{success: len(requests)}, counts)
	for _, memberID := range getCurrentChoir(choir.director).MemberIds {
		assert.Len(t, choir.signIn(memberID).ListTitles(), 18)
	}
}
