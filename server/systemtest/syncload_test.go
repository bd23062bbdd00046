//go:build system

package systemtest

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/auth"
	"dohray/server/internal/database"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/sheet"
	"dohray/server/internal/testing/apitest"
)

const (
	userCount     = 10_000
	sheetsPerUser = 20
	clientCount   = 100
	hymnBarCount  = 16
)

// seededUser has a device, and one sheet that the device edits.
type seededUser struct {
	UserID   uuid.UUID
	SheetID  uuid.UUID
	Revision int64
	client   *apitest.Client
}

// createHymn returns an unsaved sheet in four parts, with words.
func createHymn(barCount int) sheet.Document {
	document := apitest.NewDocument("All people that on earth do dwell")
	music := &document.Sheet.Score
	for phrase := apitest.NewDocument("").Sheet; len(music.Bars) < barCount; {
		offset := len(music.Bars)
		for _, bar := range phrase.Bars {
			bar.Number += offset
			music.Bars = append(music.Bars, bar)
		}
		for index, part := range phrase.Parts {
			for _, note := range part.Notes {
				note.Bar, note.Syllable = note.Bar+offset, "la"
				music.Parts[index].Notes = append(music.Parts[index].Notes, note)
			}
		}
	}
	return document
}

// seedLibraries copies one saved hymn into the libraries of new users.
func seedLibraries(b *testing.B, api *apiProcess, libraryCount, librarySize int) []seededUser {
	template := api.signUp().SaveSheet(createHymn(hymnBarCount)).Sheet
	db, err := database.Open(api.deployment.postgres.url, 1)
	require.NoError(b, err)
	defer db.Close()

	var users []seededUser
	require.NoError(b, db.Query(b.Context()).Raw(`
		WITH new_users AS (
			INSERT INTO users (id, email, display_name, time_zone, created_at)
			SELECT gen_random_uuid(), gen_random_uuid(), 'Singer', 'UTC', now() FROM generate_series(1, ?) RETURNING id
		), new_sheets AS (
			INSERT INTO sheets (id, owner_id, frozen, content, heading, opening, stamps, storage_bytes, downloaded, edited_at)
			SELECT gen_random_uuid(), new_users.id, frozen, content, heading, opening, stamps, storage_bytes, downloaded, edited_at
			FROM generate_series(1, ?), new_users, sheets WHERE sheets.id = ? RETURNING id, owner_id
		), entries AS (
			INSERT INTO library_entries (user_id, sheet_id, source_id, revision)
			SELECT owner_id, id, id, nextval('revisions') FROM new_sheets RETURNING user_id, sheet_id, revision
		)
		SELECT DISTINCT ON (user_id) * FROM entries ORDER BY user_id, revision DESC`,
		libraryCount, librarySize, template.ID).Scan(&users).Error)

	sessions := auth.Sessions{DB: db, Secret: []byte(api.deployment.settings["SESSION_SECRET"]), Now: time.Now}
	require.NoError(b, db.Transact(b.Context(), func(ctx context.Context) error {
		for index := range users {
			token, err := sessions.Create(ctx, users[index].UserID)
			require.NoError(b, err)
			users[index].client = apitest.NewClient(b, api.url, httpapi.Session{Token: token.Value})
		}
		return nil
	}))
	require.NoError(b, db.Query(b.Context()).Exec("VACUUM ANALYZE").Error)
	require.NoError(b, db.Query(b.Context()).Exec("CHECKPOINT").Error)
	return users
}

type requestBuilder func(seededUser) *http.Request

func buildListRequest(user seededUser) *http.Request {
	return user.client.BuildRequest("GET /sheets", nil)
}

// buildPullRequest asks for the one sheet that changed.
func buildPullRequest(user seededUser) *http.Request {
	return user.client.BuildRequest(fmt.Sprintf("GET /sheets?cursor=%d", user.Revision-1), nil)
}

func buildDownloadRequest(user seededUser) *http.Request {
	return user.client.BuildRequest("GET /sheets/"+user.SheetID.String(), nil)
}

func buildSaveRequest(user seededUser) *http.Request {
	document := createHymn(hymnBarCount)
	document.Sheet.ID, document.Revision = user.SheetID, user.Revision
	return buildEditRequest(user.client, document)
}

func buildEditRequest(client *apitest.Client, document sheet.Document) *http.Request {
	document.Sheet.Parts[0].Notes[0].Syllable = fmt.Sprint(rand.Uint32())
	return client.BuildCompressedRequest("PUT /sheets", client.BuildEdit(document, 0, "S"))
}

var loadClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: clientCount}, Timeout: time.Minute}

// timeRequest leaves the response compressed, since a phone would decompress it.
func timeRequest(b *testing.B, request *http.Request) time.Duration {
	request.Header.Set("Accept-Encoding", "gzip")
	start := time.Now()
	response, err := loadClient.Do(request)
	if !assert.NoError(b, err) {
		return 0
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	assert.NoError(b, err)
	assert.Equal(b, http.StatusOK, response.StatusCode)
	return time.Since(start)
}

// getCPUTimes returns the CPU time so far of each party to a request.
func (a *apiProcess) getCPUTimes() map[string]time.Duration {
	return map[string]time.Duration{
		"api":      a.getCPUTime(),
		"postgres": a.deployment.postgres.getCPUTime(),
		"redis":    a.deployment.redis.getCPUTime(),
		"client":   getOwnCPUTime(a.t),
	}
}

// measureLoad has clientCount clients make one request for each user. A client
// waits meanPause on average before each request. The requests are built
// beforehand, because a phone does that on its own CPU.
func measureLoad(b *testing.B, api *apiProcess, users []seededUser, buildRequest requestBuilder, meanPause time.Duration) {
	requests := make([]*http.Request, len(users))
	for index, user := range users {
		requests[index] = buildRequest(user)
	}
	latencies := make([]time.Duration, len(users))
	initialCPUTimes := api.getCPUTimes()
	b.ResetTimer()

	var startedCount atomic.Int64
	var clients sync.WaitGroup
	for range clientCount {
		clients.Go(func() {
			for index := startedCount.Add(1) - 1; index < int64(len(users)); index = startedCount.Add(1) - 1 {
				time.Sleep(rand.N(2*meanPause + 1))
				latencies[index] = timeRequest(b, requests[index])
			}
		})
	}
	clients.Wait()
	b.StopTimer()

	slices.Sort(latencies)
	b.ReportMetric(0, "ns/op")
	b.ReportMetric(float64(len(users))/b.Elapsed().Seconds(), "requests/s")
	b.ReportMetric(latencies[len(users)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(latencies[len(users)*95/100].Seconds()*1000, "p95-ms")
	for name, cpuTime := range api.getCPUTimes() {
		b.ReportMetric((cpuTime-initialCPUTimes[name]).Seconds()*1000/float64(len(users)), name+"-cpu-ms/request")
	}
}

func BenchmarkSync(b *testing.B) {
	api := startDeployment(b).startAPI()
	users := seedLibraries(b, api, userCount, sheetsPerUser)
	for _, operation := range []struct {
		name         string
		buildRequest requestBuilder
	}{{"list", buildListRequest}, {"pull", buildPullRequest}, {"download", buildDownloadRequest}, {"save", buildSaveRequest}} {
		b.Run(operation.name+"/every-second", func(b *testing.B) { measureLoad(b, api, users[:1000], operation.buildRequest, time.Second) })
		b.Run(operation.name+"/without-pause", func(b *testing.B) { measureLoad(b, api, users, operation.buildRequest, 0) })
	}
}

// measureMedian reports the median of requests that are made one at a time.
func measureMedian(b *testing.B, buildRequest func() *http.Request) {
	latencies := make([]time.Duration, 31)
	for index := range latencies {
		latencies[index] = timeRequest(b, buildRequest())
	}
	slices.Sort(latencies)
	b.ReportMetric(0, "ns/op")
	b.ReportMetric(latencies[len(latencies)/2].Seconds()*1000, "p50-ms")
}

func BenchmarkSizes(b *testing.B) {
	api := startDeployment(b).startAPI()
	client := api.signUp()
	for _, factor := range []int{1, 10, 100} {
		user := seedLibraries(b, api, 1, factor*sheetsPerUser)[0]
		b.Run(fmt.Sprintf("list-first-page/%d-sheets", factor*sheetsPerUser), func(b *testing.B) {
			measureMedian(b, func() *http.Request { return buildListRequest(user) })
		})
		document := client.SaveSheet(createHymn(factor * hymnBarCount))
		b.Run(fmt.Sprintf("download/%d-bars", factor*hymnBarCount), func(b *testing.B) {
			measureMedian(b, func() *http.Request {
				return buildDownloadRequest(seededUser{SheetID: document.Sheet.ID, client: client})
			})
		})
		b.Run(fmt.Sprintf("save/%d-bars", factor*hymnBarCount), func(b *testing.B) {
			measureMedian(b, func() *http.Request { return buildEditRequest(client, document) })
		})
	}
}
