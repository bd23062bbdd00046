package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

const (
	sampleLink = "https://youtu.be/dohray-sample"
	// privateLink gives link_unreadable if it is fetched.
	privateLink = "https://youtu.be/dohray-private"
)

func newLinkRequest(url string) job.Request {
	return job.Request{ID: uuid.New(), Source: "link", Title: "Chorus", SourceURL: url, ExcerptStartSec: 60, ExcerptEndSec: 90}
}

func TestFreeUsersLinkCreatesNoJob(t *testing.T) {
	server := startServer(t)

	response := server.signUp().Send("POST /jobs", newLinkRequest(sampleLink))

	assert.Equal(t, apierror.LinkRequiresPlan, response.Code)
	assert.Zero(t, server.countRows("jobs"))
}

func TestFreeUsersPreviewIsRefusedBeforeFetching(t *testing.T) {
	response := startServer(t).signUp().Send("POST /links/preview", httpapi.LinkPreviewRequest{URL: privateLink})

	assert.Equal(t, apierror.LinkRequiresPlan, response.Code)
}

func TestPreviewGivesTitleAndLength(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductPro)

	preview := apitest.Call[httpapi.LinkPreview](client, "POST /links/preview", httpapi.LinkPreviewRequest{URL: sampleLink})

	assert.Equal(t, httpapi.LinkPreview{URL: sampleLink, HostName: "YouTube", Title: "Harvest thanksgiving chorus", DurationSec: 245}, preview)
}

func TestProtectedLinkCreatesNoJob(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductPro)

	response := client.Send("POST /jobs", newLinkRequest("https://open.spotify.com/track/dohray-sample"))

	assert.Equal(t, apierror.LinkProtected, response.Code)
}

func TestLinkSpendsACreditRatherThanTheWeeklyAllowance(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductSong)

	assert.Equal(t, quota.SourceCredit, client.CreateJob(newLinkRequest(sampleLink)).ChargedFrom)
}

func TestUnreadableLinkRefundsItsCredit(t *testing.T) {
	client := buyProduct(startServer(t).startWorker().signUp(), quota.ProductSong)

	finished := client.RunJob(newLinkRequest(privateLink))

	assert.Equal(t, job.LinkUnreadable, finished.Error)
	assert.Equal(t, 1, client.GetAccount().SongCredits)
}

func TestNothingIsKeptOfALinksAudio(t *testing.T) {
	server := startServer(t).startWorker()
	client := buyProduct(server.signUp(), quota.ProductPro)

	transcribed := client.GetSheet(client.RunJob(newLinkRequest(sampleLink)).SheetID).Sheet

	assert.False(t, transcribed.HasRecording)
	assert.Zero(t, server.countMediaObjects())
}

func TestSupportedHostsAreListed(t *testing.T) {
	hosts := apitest.Call[httpapi.LinkHostList](startServer(t).connectSignedOut(), "GET /links/hosts", nil).Hosts

	assert.Contains(t, hosts, httpapi.LinkHost{Name: "YouTube", Domains: []string{"youtube.com", "youtu.be"}})
}
