package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

// testChoir has a director and one member.
type testChoir struct {
	*testServer
	director, member *apitest.Client
	details          httpapi.Choir
	path             string
}

func startChoir(t *testing.T) testChoir {
	return startServer(t).createChoir()
}

func (s *testServer) createChoir() testChoir {
	choir := testChoir{testServer: s, director: buyProduct(s.signUp(), quota.ProductChoir), member: s.signUp()}
	choir.details = apitest.Call[httpapi.Choir](choir.director, "POST /choirs", httpapi.ChoirDetails{Name: "Evening Choir"})
	choir.path = "/choirs/" + choir.details.ID.String()
	choir.member.Require("POST /choirs/join", choir.getInvite())
	return choir
}

func (c testChoir) getInvite() httpapi.ChoirInvite {
	return httpapi.ChoirInvite{InviteCode: c.details.InviteCode}
}

func (c testChoir) addMember() *apitest.Client {
	singer := c.signUp()
	singer.Require("POST /choirs/join", c.getInvite())
	return singer
}

func (c testChoir) buildRemovalRoute(member *apitest.Client) string {
	return "DELETE " + c.path + "/members/" + member.UserID.String()
}

func (c testChoir) endPlan() {
	c.advanceClock(31 * day)
	c.runTask(c.FollowSubscriptions)
}

func getCurrentChoir(client *apitest.Client) httpapi.Choir {
	return apitest.Call[httpapi.CurrentChoir](client, "GET /choirs/current", nil).Choir
}

func TestStartingAChoirNeedsTheChoirPlan(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductPro)

	assert.Equal(t, apierror.ChoirPlanRequired, client.Send("POST /choirs", httpapi.ChoirDetails{Name: "Choir"}).Code)
}

func TestRepeatedStartReturnsTheSameChoir(t *testing.T) {
	choir := startChoir(t)

	repeated := apitest.Call[httpapi.Choir](choir.director, "POST /choirs", httpapi.ChoirDetails{Name: "Evening Choir"})

	assert.Equal(t, choir.details.ID, repeated.ID)
}

func TestPlanFollowsTheRoleInTheChoir(t *testing.T) {
	choir := startChoir(t)

	assert.Equal(t, quota.PlanDirector, choir.director.GetAccount().Plan)
	assert.Equal(t, quota.PlanMember, choir.member.GetAccount().Plan)
}

func TestRepeatedJoinInLowerCaseAddsNobody(t *testing.T) {
	choir := startChoir(t)

	joined := apitest.Call[httpapi.Choir](choir.member, "POST /choirs/join", httpapi.ChoirInvite{InviteCode: strings.ToLower(choir.details.InviteCode)})

	assert.Equal(t, []uuid.UUID{choir.member.UserID}, joined.MemberIds)
}

func TestMembersDoNotReceiveTheInviteCode(t *testing.T) {
	choir := startChoir(t)

	assert.NotContains(t, string(choir.member.Require("GET /choirs/current", nil).Body), choir.details.InviteCode)
}

func TestThirtySimultaneousJoinsAdmitTwentyFive(t *testing.T) {
	choir := startChoir(t)
	choir.director.Require(choir.buildRemovalRoute(choir.member), nil)
	singers := make([]*apitest.Client, 30)
	for index := range singers {
		singers[index] = choir.signUp()
	}

	counts := sendSimultaneously(len(singers), func(index int) apitest.Response {
		return singers[index].Send("POST /choirs/join", choir.getInvite())
	})

	assert.Equal(t, codeCounts{success: 25, apierror.ChoirFull: 5}, counts)
	assert.Len(t, getCurrentChoir(choir.director).Members, 25)
}

func TestTwentySixthSingerIsToldThatTheChoirIsFull(t *testing.T) {
	choir := startChoir(t)
	for range 24 {
		choir.addMember()
	}

	response := choir.signUp().Send("POST /choirs/join", choir.getInvite())

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.JSONEq(t, `{"code": "choir_full", "message": "Choir is full"}`, string(response.Body))
}

func TestUserBelongsToOneChoir(t *testing.T) {
	first := startChoir(t)
	second := first.createChoir()

	assert.Equal(t, apierror.AlreadyInChoir, first.member.Send("POST /choirs/join", second.getInvite()).Code)
}

func TestGuessingInviteCodesIsRateLimited(t *testing.T) {
	client := startServer(t).signUp()

	counts := sendSimultaneously(15, func(int) apitest.Response {
		return client.Send("POST /choirs/join", httpapi.ChoirInvite{InviteCode: "AAAAAAAA"})
	})

	assert.Equal(t, codeCounts{apierror.InviteCodeInvalid: 10, apierror.RateLimited: 5}, counts)
}

func TestReplacedInviteCodeStopsWorking(t *testing.T) {
	choir := startChoir(t)

	choir.director.Require("POST "+choir.path+"/invite-code", nil)

	assert.Equal(t, apierror.InviteCodeInvalid, choir.signUp().Send("POST /choirs/join", choir.getInvite()).Code)
}

func TestRenamingReachesMembers(t *testing.T) {
	choir := startChoir(t)

	choir.director.Require("PATCH "+choir.path, httpapi.ChoirDetails{Name: "Morning Choir"})

	assert.Equal(t, "Morning Choir", getCurrentChoir(choir.member).Name)
}

func TestMemberCanLeave(t *testing.T) {
	choir := startChoir(t)

	choir.member.Require(choir.buildRemovalRoute(choir.member), nil)

	assert.Zero(t, getCurrentChoir(choir.member))
}

func TestDirectorCannotRemoveAnotherChoirsMember(t *testing.T) {
	first := startChoir(t)
	second := first.createChoir()

	first.director.Require(first.buildRemovalRoute(second.member), nil)

	assert.Equal(t, second.details.ID, getCurrentChoir(second.member).ID)
}

func TestChoirWithoutAPlanAdmitsNobody(t *testing.T) {
	choir := startChoir(t)

	choir.endPlan()

	assert.Equal(t, apierror.ChoirInactive, choir.signUp().Send("POST /choirs/join", choir.getInvite()).Code)
}

func TestInviteLinkOpensTheApp(t *testing.T) {
	choir := startChoir(t)

	page := choir.connectSignedOut().Require("GET "+strings.TrimPrefix(choir.details.InviteURL, "https://dohray.example"), nil)

	assert.Contains(t, string(page.Body), `href="dohray://join/`+choir.details.InviteCode+`"`)
}
