package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
)

func TestStreamReportsAJobUntilItIsDone(t *testing.T) {
	client := startServer(t).startWorker().signUp()
	stream := client.OpenStream()

	queued := client.QueueSinging()

	assert.Equal(t, queued.ID, stream.WaitForJobState(job.Done).ID)
}

func TestSharedSheetIsReadableWhenItsEventArrives(t *testing.T) {
	choir := startChoir(t)
	stream := choir.member.OpenStream()

	shareNewSheet(choir.director, "Anthem")
	stream.WaitForEvent(event.Sheets)

	assert.Equal(t, []string{"Anthem"}, choir.member.ListTitles())
}

func TestRemovedMemberIsToldThatTheirChoirChanged(t *testing.T) {
	choir := startChoir(t)
	stream := choir.member.OpenStream()

	choir.director.Require(choir.buildRemovalRoute(choir.member), nil)

	assert.Equal(t, event.Choir, stream.WaitForEvent(event.Choir).Type)
}

func TestNewDisplayNameIsAnnouncedToTheChoir(t *testing.T) {
	choir := startChoir(t)
	stream := choir.director.OpenStream()

	choir.member.Require("PATCH /account", httpapi.AccountUpdate{DisplayName: "Ada"})
	stream.WaitForEvent(event.Choir)

	assert.Equal(t, "Ada", getCurrentChoir(choir.director).Members[0].DisplayName)
}

func TestChangeToManySheetsIsOneEvent(t *testing.T) {
	choir := startChoir(t)
	for range 3 {
		shareNewSheet(choir.director, "Anthem")
	}
	stream := choir.member.OpenStream()

	choir.endPlan()
	queueJobs(choir.member, 1)

	stream.WaitForEvent(event.Choir)
	stream.WaitForEvent(event.Sheets)
	assert.Equal(t, event.Account, stream.ReadEvent().Type)
}

func TestStreamCarriesNoOtherUsersJobs(t *testing.T) {
	server := startServer(t)
	client := server.signUp()
	stream := client.OpenStream()

	queueJobs(server.signUp(), 1)
	own := queueJobs(client, 1)

	assert.Equal(t, own.ID, stream.WaitForEvent(event.Job).Job.ID)
}

func TestStreamRefusesASignedOutCaller(t *testing.T) {
	stream := startServer(t).connectSignedOut().ConnectStream()

	assert.Equal(t, httpapi.CloseUnauthenticated, stream.WaitForClose())
}

func TestStreamEndsWithItsSession(t *testing.T) {
	for _, route := range []string{"POST /auth/sign-out", "DELETE /account"} {
		t.Run(route, func(t *testing.T) {
			client := startServer(t).signUp()
			stream := client.OpenStream()

			client.Require(route, nil)

			assert.Equal(t, httpapi.CloseUnauthenticated, stream.WaitForClose())
		})
	}
}
