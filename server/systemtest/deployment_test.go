//go:build system

// Package systemtest runs the production binary against servers of its own, which
// the tests kill, empty and fill. It needs Linux, PostgreSQL's server programs,
// redis-server, ffmpeg and yt-dlp.
package systemtest

import (
	"crypto/rand"
	"encoding/pem"
	"fmt"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/httpapi"
	"dohray/server/internal/testing/apitest"
	"dohray/server/internal/testing/mailtest"
)

var serverExecutable string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "dohray-system-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(directory)
	serverExecutable = filepath.Join(directory, "server")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", serverExecutable, "../cmd/server").CombinedOutput(); err != nil {
		log.Panicf("build the server: %v\n%s", err, output)
	}
	m.Run()
}

// deployment holds the servers and settings that its API and worker processes share.
type deployment struct {
	t         testing.TB
	directory string
	settings  map[string]string
	postgres  *postgresServer
	redis     *redisServer
	inbox     *mailtest.Inbox
}

type apiProcess struct {
	*process
	deployment *deployment
	address    string
	url        string
}

func startDeployment(t testing.TB) *deployment {
	d := &deployment{t: t, directory: t.TempDir(), postgres: startPostgres(t), redis: startRedis(t)}
	certificateFile := d.startInbox()
	d.installPausableFFmpeg()
	d.settings = map[string]string{
		"PATH":                  d.directory + ":" + os.Getenv("PATH"),
		"TMPDIR":                d.directory,
		"SSL_CERT_FILE":         certificateFile,
		"PUBLIC_URL":            "https://dohray.example",
		"SESSION_SECRET":        rand.Text() + rand.Text(),
		"LOG_LEVEL":             "warn",
		"DATABASE_URL":          d.postgres.url,
		"REDIS_URL":             "redis://127.0.0.1:" + d.redis.port,
		"MEDIA_DIRECTORY":       filepath.Join(d.directory, "media"),
		"JOB_HEARTBEAT_TIMEOUT": "5s",
		"MAINTENANCE_INTERVAL":  "500ms",
		"SMTP_HOST":             "127.0.0.1",
		"SMTP_PORT":             d.inbox.Port,
		"SMTP_FROM":             "hello@dohray.example",
	}
	return d
}

// startInbox returns the file of the inbox's certificate, since production requires TLS.
func (d *deployment) startInbox() string {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	d.inbox = mailtest.StartInbox(d.t, certificateSource.TLS)
	return d.writeFile("smtp.pem", pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw}))
}

func (d *deployment) installPausableFFmpeg() {
	ffmpeg, err := exec.LookPath("ffmpeg")
	require.NoError(d.t, err)
	d.writeFile("ffmpeg", fmt.Appendf(nil, "#!/bin/sh\nwhile [ -e \"$0.paused\" ]; do sleep 0.1; done\nexec %q \"$@\"\n", ffmpeg))
}

// pauseAnalysis holds every job in the analysing state until resume is called.
func (d *deployment) pauseAnalysis() (resume func()) {
	marker := d.writeFile("ffmpeg.paused", nil)
	return func() { require.NoError(d.t, os.Remove(marker)) }
}

func (d *deployment) writeFile(name string, data []byte) string {
	path := filepath.Join(d.directory, name)
	require.NoError(d.t, os.WriteFile(path, data, 0o700))
	return path
}

// useS3 applies to the processes that start afterwards.
func (d *deployment) useS3() *s3Server {
	server := startS3(d.t)
	d.settings["MEDIA_BUCKET_URL"] = server.bucketURL
	d.settings["AWS_ACCESS_KEY_ID"] = "test"
	d.settings["AWS_SECRET_ACCESS_KEY"] = "test"
	d.settings["AWS_EC2_METADATA_DISABLED"] = "true"
	return server
}

func (d *deployment) startRole(role string, environment ...string) *process {
	command := exec.Command(serverExecutable, "-role", role)
	command.Dir, command.Env = d.directory, environment
	for name, value := range d.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return startProcess(d.t, command, nil)
}

func (d *deployment) startWorker() *process {
	return d.startRole("worker")
}

func (d *deployment) startAPI() *apiProcess {
	address := "127.0.0.1:" + findFreePort()
	api := &apiProcess{deployment: d, address: address, url: "http://" + address}
	api.start()
	return api
}

func (a *apiProcess) start() {
	a.process = a.deployment.startRole("api", "LISTEN_ADDRESS="+a.address)
	a.waitUntilReady()
}

func (a *apiProcess) waitUntilReady() {
	apitest.WaitUntil(a.t, "the API is ready", func() bool {
		response, err := http.Get(a.url + "/health/ready")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusNoContent
	})
}

func (a *apiProcess) connectSignedOut() *apitest.Client {
	return apitest.NewClient(a.t, a.url, httpapi.Session{})
}

// signUp signs a new user in with a mailed code.
func (a *apiProcess) signUp() *apitest.Client {
	email := uuid.NewString() + "@example.com"
	a.connectSignedOut().Require("POST /auth/code", httpapi.SignInCodeRequest{Email: email})
	return a.verifyLastCode(email)
}

func (a *apiProcess) verifyLastCode(email string) *apitest.Client {
	verification := httpapi.SignInCodeVerification{Email: email, Code: a.deployment.inbox.GetCode(email)}
	return apitest.NewClient(a.t, a.url, apitest.Call[httpapi.Session](a.connectSignedOut(), "POST /auth/verify", verification))
}
