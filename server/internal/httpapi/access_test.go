package httpapi_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

var publicOperations = []string{
	"requestSignInCode", "verifySignInCode", "listSocialProviders", "startSocialSignIn", "receiveSocialRedirect",
	"receiveSocialCallback", "completeSocialSignIn", "getInvitePage", "listLinkHosts", "receiveAppleNotification",
	"streamEvents", "checkLiveness", "checkReadiness",
}

// ownDataRoutes name nothing that belongs to another user.
var ownDataRoutes = []string{
	"POST /auth/renew", "POST /auth/sign-out", "GET /account", "PATCH /account", "DELETE /account", "PUT /account/push-token",
	"POST /media", "GET /jobs", "GET /sheets", "POST /harmonise", "POST /choirs", "POST /choirs/join", "GET /choirs/current",
	"POST /purchases",
}

// guardedRequest concerns the director's data.
type guardedRequest struct {
	route string
	body  any
	// outsiderCode applies to a stranger and to a removed member.
	outsiderCode apierror.Code
	memberCode   apierror.Code
}

func (c testChoir) createGuardedRequests() []guardedRequest {
	finished := c.transcribeForChoir(c.director)
	shared := c.director.GetSheet(finished.SheetID)
	c.director.RenameSheet(shared, "Later", 0)
	versionID := c.signIn(c.director.UserID).RenameSheet(shared, "Earlier", time.Hour).LostVersionID
	private := c.director.CreateSheet("Private")
	upload := c.director.UploadForJob(unreadAudio)
	choirLink := newLinkRequest(sampleLink)
	choirLink.ForChoir = true
	sheetPath, jobPath, mediaPath := "/sheets/"+shared.Sheet.ID.String(), "/jobs/"+finished.ID.String(), "/media/"+upload.MediaKey.String()

	const notFound, readOnly, forbidden = apierror.NotFound, apierror.SheetReadOnly, apierror.Forbidden
	return []guardedRequest{
		{"GET " + sheetPath, nil, notFound, success},
		{"GET " + sheetPath + "/recording", nil, notFound, success},
		{"GET /sheets/" + private.Sheet.ID.String(), nil, notFound, notFound},
		{"PUT /sheets", c.director.BuildEdit(shared, 0, sheet.FieldTitle), notFound, readOnly},
		{"PUT /sheets", c.director.BuildEdit(private, 0, sheet.FieldTitle), notFound, notFound},
		{"PUT " + sheetPath + "/share", nil, notFound, readOnly},
		{"DELETE " + sheetPath + "/share", nil, notFound, readOnly},
		{"GET " + sheetPath + "/versions", nil, notFound, readOnly},
		{"GET " + sheetPath + "/versions/" + versionID.String(), nil, notFound, readOnly},
		{"DELETE " + sheetPath + "/lost-edit-notice", nil, notFound, success},

		{"GET " + jobPath, nil, notFound, notFound},
		{"DELETE " + jobPath, nil, notFound, notFound},
		{"POST " + jobPath + "/hymn-answer", httpapi.HymnAnswer{Accepted: true}, notFound, notFound},
		{"POST /jobs", upload, apierror.UploadIncomplete, apierror.UploadIncomplete},
		{"POST /jobs", choirLink, apierror.NotInChoir, success},
		{"POST /links/preview", httpapi.LinkPreviewRequest{URL: sampleLink, ForChoir: true}, apierror.NotInChoir, success},
		{"PUT " + mediaPath + "/chunks/0", unreadAudio, notFound, notFound},

		{"PATCH " + c.path, httpapi.ChoirDetails{Name: "Taken"}, notFound, forbidden},
		{"DELETE " + c.path, nil, notFound, forbidden},
		{"POST " + c.path + "/invite-code", nil, notFound, forbidden},
		{c.buildRemovalRoute(c.addMember()), nil, notFound, forbidden},

		// Deleting what the caller may not delete succeeds and changes nothing.
		{c.director.BuildDeletionRoute(shared.Sheet.ID, 0), nil, success, success},
		{"DELETE " + mediaPath, nil, success, success},
	}
}

func TestEveryOtherOperationRefusesASignedOutCaller(t *testing.T) {
	choir := startChoir(t)
	routes := slices.Clone(ownDataRoutes)
	for _, request := range choir.createGuardedRequests() {
		routes = append(routes, request.route)
	}
	refusedOperations := map[string]bool{}

	for _, route := range routes {
		response := choir.connectSignedOut().Send(route, nil)
		assert.Equal(t, apierror.Unauthenticated, response.Code, route)
		refusedOperations[response.OperationID] = true
	}

	assert.ElementsMatch(t, listOperationIDs(t), slices.Concat(publicOperations, slices.Collect(maps.Keys(refusedOperations))))
}

func TestOutsidersCanNeitherReadNorChangeTheDirectorsData(t *testing.T) {
	for name, createOutsider := range map[string]func(testChoir) *apitest.Client{
		"stranger": func(choir testChoir) *apitest.Client { return choir.signUp() },
		"removed member": func(choir testChoir) *apitest.Client {
			choir.director.Require(choir.buildRemovalRoute(choir.member), nil)
			return choir.member
		},
	} {
		t.Run(name, func(t *testing.T) {
			choir := startChoir(t)
			requests := choir.createGuardedRequests()
			outsider := createOutsider(choir)
			readDirectorsData := func() []any {
				return []any{choir.director.GetAccount(), choir.director.ListSheets(0), getCurrentChoir(choir.director)}
			}
			before := readDirectorsData()

			for _, request := range requests {
				assert.Equal(t, request.outsiderCode, outsider.Send(request.route, request.body).Code, request.route)
			}

			assert.Empty(t, outsider.ListTitles())
			assert.Equal(t, before, readDirectorsData())
		})
	}
}

func TestMemberCanReadButNotChangeTheDirectorsSharedData(t *testing.T) {
	choir := startChoir(t)
	for _, request := range choir.createGuardedRequests() {
		assert.Equal(t, request.memberCode, choir.member.Send(request.route, request.body).Code, request.route)
	}
}

func TestAnotherUsersJobIdRevealsNothing(t *testing.T) {
	server := startServer(t)
	stranger := server.signUp()
	request := apitest.NewJobRequest(uuid.New())
	request.ID = queueJobs(server.signUp(), 1).ID

	assert.Equal(t, apierror.InvalidRequest, stranger.Send("POST /jobs", request).Code)
	assert.Empty(t, listOpenJobs(stranger))
}

func listOperationIDs(t *testing.T) []string {
	document, err := apitest.LoadDocument()
	require.NoError(t, err)
	var operationIDs []string
	for _, item := range document.Paths.Map() {
		for _, operation := range item.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}
	return operationIDs
}
