package httpapi_test

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"dohray/server/dev/localdb"
	"dohray/server/dev/standin"
	"dohray/server/internal/apierror"
	"dohray/server/internal/app"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/config"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/link"
	"dohray/server/internal/testing/apitest"
	"dohray/server/internal/testing/mailtest"
	"dohray/server/internal/user"
)

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelError)
	os.Exit(m.Run())
}

// testServer is the whole server on real PostgreSQL and Redis, with a schema and
// a namespace of its own. Tests start the worker and run periodic tasks themselves.
type testServer struct {
	*app.App
	t              *testing.T
	url            string
	mediaDirectory string
	inbox          *mailtest.Inbox
	analyser       *standin.Analyser
	clockOffset    atomic.Int64
}

// startServer also marks the test as parallel.
func startServer(t *testing.T, overrides ...func(*app.Externals)) *testServer {
	t.Parallel()
	server := &testServer{t: t, mediaDirectory: t.TempDir(), inbox: mailtest.StartInbox(t, nil), analyser: &standin.Analyser{}}
	namespace := "test_" + strings.ToLower(rand.Text())
	settings, err := config.Parse(map[string]string{
		"PUBLIC_URL":           "https://dohray.example",
		"SESSION_SECRET":       rand.Text() + rand.Text(),
		"DATABASE_URL":         createSchema(t, namespace),
		"DATABASE_POOL_SIZE":   "6",
		"REDIS_URL":            cmp.Or(os.Getenv("REDIS_URL"), localdb.DefaultRedisURL),
		"REDIS_NAMESPACE":      namespace,
		"MEDIA_DIRECTORY":      server.mediaDirectory,
		"MAINTENANCE_INTERVAL": "1h",
		"WORKER_CONCURRENCY":   "4",
		"SMTP_HOST":            "127.0.0.1",
		"SMTP_PORT":            server.inbox.Port,
		"SMTP_FROM":            "hello@dohray.example",
	})
	require.NoError(t, err)
	externals := server.createExternals(settings)
	for _, override := range overrides {
		override(&externals)
	}
	server.App, err = app.Open(t.Context(), settings, externals)
	require.NoError(t, err)
	t.Cleanup(func() { server.closeNamespace(namespace) })

	handler, err := server.API.BuildHandler()
	require.NoError(t, err)
	listener := httptest.NewServer(handler)
	t.Cleanup(listener.Close)
	server.url = listener.URL
	server.runUntilTestEnds(server.API.Events.Run)
	return server
}

func (s *testServer) createExternals(settings config.Config) app.Externals {
	mailer, err := auth.NewSMTPMailer(settings.SMTP, mail.WithTLSPolicy(mail.NoTLS))
	require.NoError(s.t, err)
	hosts, err := link.ParseHosts("")
	require.NoError(s.t, err)
	return app.Externals{
		Now:       func() time.Time { return time.Now().Add(time.Duration(s.clockOffset.Load())) },
		Mailer:    mailer,
		Analyser:  s.analyser,
		LinkHosts: hosts,
		Links:     standin.Links{},
		Stores:    map[string]billing.Store{billing.Apple: standin.Store{}},
	}
}

var prepareDatabase = sync.OnceValues(func() (url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), localdb.DefaultDatabaseURL))
	if err != nil {
		return url.URL{}, err
	}
	databaseURL.Path = "/dohray_test"
	return *databaseURL, localdb.CreateIfMissing(context.Background(), databaseURL.String())
})

// schemaSlots keeps parallel tests within PostgreSQL's default of 100 connections.
var schemaSlots = make(chan struct{}, 6)

// createSchema returns a database URL that selects a new schema.
func createSchema(t *testing.T, name string) string {
	schemaSlots <- struct{}{}
	t.Cleanup(func() { <-schemaSlots })
	databaseURL, err := prepareDatabase()
	require.NoError(t, err)
	connection, err := pgx.Connect(t.Context(), databaseURL.String())
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "CREATE SCHEMA "+name)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer connection.Close(context.Background())
		_, err := connection.Exec(context.Background(), "DROP SCHEMA "+name+" CASCADE")
		assert.NoError(t, err)
	})
	query := databaseURL.Query()
	query.Set("search_path", name)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

func (s *testServer) closeNamespace(namespace string) {
	ctx := context.Background()
	for _, key := range s.Redis.Keys(ctx, "*"+namespace+"*").Val() {
		s.Redis.Del(ctx, key)
	}
	s.Redis.SRem(ctx, "asynq:queues", namespace)
	assert.NoError(s.t, s.Close())
}

func (s *testServer) runUntilTestEnds(run func(context.Context)) {
	var running sync.WaitGroup
	running.Go(func() { run(s.t.Context()) })
	s.t.Cleanup(running.Wait)
}

func (s *testServer) startWorker() *testServer {
	s.runUntilTestEnds(func(ctx context.Context) { assert.NoError(s.t, s.RunWorker(ctx)) })
	return s
}

func (s *testServer) runTask(task func(context.Context) error) {
	require.NoError(s.t, task(s.t.Context()))
}

const day = 24 * time.Hour

func (s *testServer) advanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

func (s *testServer) connectSignedOut() *apitest.Client {
	return apitest.NewClient(s.t, s.url, httpapi.Session{})
}

// signUp returns a device of a new free user.
func (s *testServer) signUp() *apitest.Client {
	created, err := s.API.Users.FindOrCreate(s.t.Context(), uuid.NewString()+"@example.com", user.Profile{})
	require.NoError(s.t, err)
	return s.signIn(created.ID)
}

// signIn returns another device of the user.
func (s *testServer) signIn(userID uuid.UUID) *apitest.Client {
	session, err := s.API.CreateSession(s.t.Context(), userID)
	require.NoError(s.t, err)
	return apitest.NewClient(s.t, s.url, session)
}

func (s *testServer) countMediaObjects() int {
	paths, err := filepath.Glob(filepath.Join(s.mediaDirectory, "*", "*"))
	require.NoError(s.t, err)
	return len(paths)
}

func (s *testServer) countRows(table string) int {
	var count int64
	require.NoError(s.t, s.DB.Query(s.t.Context()).Table(table).Count(&count).Error)
	return int(count)
}

func buyProduct(client *apitest.Client, productID string) *apitest.Client {
	client.Require("POST /purchases", billing.Receipt{Store: billing.Apple, ProductID: productID, StoreTxID: uuid.NewString()})
	return client
}

// success is the code of a response that is not an error.
const success apierror.Code = ""

type codeCounts = map[apierror.Code]int

// sendSimultaneously counts the outcomes of requests that start together.
func sendSimultaneously(requestCount int, send func(index int) apitest.Response) codeCounts {
	codes := make([]apierror.Code, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { codes[index] = send(index).Code })
	}
	requests.Wait()
	counts := codeCounts{}
	for _, code := range codes {
		counts[code]++
	}
	return counts
}
