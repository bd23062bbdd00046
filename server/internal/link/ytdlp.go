package link

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"slices"
	"strings"
	"time"

	"code.dny.dev/ssrf"
	"golang.org/x/sync/semaphore"

	"dohray/server/internal/apierror"
)

const (
	metadataTimeout  = 45 * time.Second
	downloadTimeout  = 5 * time.Minute
	maxDownloadBytes = 200 << 20
	maxProcessCount  = 16
	processWaitDelay = time.Second
	// usageExitCode means that this version of yt-dlp lacks one of the arguments.
	usageExitCode = 2
	// botCheckMessage is in YouTube's refusal of a data centre's address.
	botCheckMessage = "not a bot"
)

// commonArguments choose a small audio format and refuse live streams.
var commonArguments = []string{
	"--ignore-config", "--no-plugin-dirs", "--no-cache-dir", "--no-update", "--no-remote-components",
	"--no-playlist", "--playlist-items", "1", "--socket-timeout", "10", "--retries", "2", "--quiet",
	"--format", "bestaudio/best", "--format-sort", "lang,+res,abr~96",
	"--break-match-filters", "!is_live",
}

// YtDlp is a Source that runs yt-dlp behind a guard proxy.
type YtDlp struct {
	Executable string
	Hosts      Hosts
	// Guardian decides which addresses may be reached.
	Guardian *ssrf.Guardian
	MaxBytes int64

	processSlots *semaphore.Weighted
}

// NewYtDlp returns a Source that reaches only ports 80 and 443 of public addresses.
func NewYtDlp(executable string, hosts Hosts) *YtDlp {
	return &YtDlp{
		Executable:   executable,
		Hosts:        hosts,
		Guardian:     ssrf.New(),
		MaxBytes:     maxDownloadBytes,
		processSlots: semaphore.NewWeighted(maxProcessCount),
	}
}

// FetchMetadata implements Source.
func (y *YtDlp) FetchMetadata(ctx context.Context, url string) (Metadata, error) {
	output, err := y.readLink(ctx, url, metadataTimeout, "--print", "%(.{title,duration})j")
	if err != nil {
		return Metadata{}, err
	}
	var info struct {
		Title    string  `json:"title"`
		Duration float64 `json:"duration"`
	}
	if err := json.Unmarshal(output, &info); err != nil {
		return Metadata{}, newUnreadableError(err)
	}
	return Metadata{Title: fmt.Sprintf("%.200s", info.Title), DurationSec: info.Duration}, nil
}

// DownloadAudio implements Source. It downloads the whole track, because yt-dlp's
// sections of a segmented stream can start seconds early.
func (y *YtDlp) DownloadAudio(ctx context.Context, url, outputPath string) error {
	_, err := y.readLink(ctx, url, downloadTimeout, "--downloader", "native", "--fixup", "never",
		"--abort-on-unavailable-fragments", "--output", strings.ReplaceAll(outputPath, "%", "%%"))
	if err != nil {
		return err
	}
	if _, err := os.Stat(outputPath); err != nil {
		return newUnreadableError(err)
	}
	return nil
}

func (y *YtDlp) readLink(ctx context.Context, url string, timeout time.Duration, arguments ...string) ([]byte, error) {
	if err := y.processSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer y.processSlots.Release(1)
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	ctx, abort := context.WithCancelCause(ctx)
	defer abort(nil)

	proxyURL, err := startGuardProxy(ctx, y.Guardian, y.MaxBytes, abort)
	if err != nil {
		return nil, err
	}
	url, host, err := y.Hosts.resolveLink(ctx, url, proxyURL)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	target := []string{"--proxy", proxyURL.String(), "--use-extractors", strings.Join(host.Extractors, ","), "--", url}
	return y.runProcess(ctx, slices.Concat(commonArguments, arguments, target))
}

func (y *YtDlp) runProcess(ctx context.Context, arguments []string) ([]byte, error) {
	command := exec.CommandContext(ctx, y.Executable, arguments...)
	// The process gets none of the server's secrets, and no NO_PROXY.
	command.Env = []string{"PATH=" + os.Getenv("PATH"), "HOME=" + os.Getenv("HOME")}
	command.WaitDelay = processWaitDelay
	output, err := command.Output()
	if err == nil {
		return output, nil
	}
	exit, hasRun := errors.AsType[*exec.ExitError](err)
	if !hasRun || exit.ExitCode() == usageExitCode {
		return nil, apierror.Wrap(apierror.Unavailable, "the link reader could not run", err)
	}
	if strings.Contains(string(exit.Stderr), botCheckMessage) {
		slog.ErrorContext(ctx, "a site blocks this server's address", "stderr", string(exit.Stderr))
	}
	return nil, newUnreadableError(errors.Join(context.Cause(ctx), fmt.Errorf("yt-dlp: %w: %s", err, exit.Stderr)))
}
