//go:build system

package systemtest

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"code.dny.dev/ssrf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/link"
	"dohray/server/internal/testing/apitest"
)

const (
	videoPage = `<html><script type="application/ld+json">{"@context": "https://schema.org", "@type": "VideoObject",
		"name": "Ẹ́ ṣe anthem", "duration": "PT11S", "contentUrl": %q}</script></html>`
	livePlaylist = "#EXTM3U\n#EXT-X-TARGETDURATION:11\n#EXT-X-MEDIA-SEQUENCE:5\n#EXTINF:11,\n/song.wav\n"
)

// videoSite is a loopback site that the source treats as public, and reads with
// yt-dlp's generic extractor. A second loopback server stands for a private one.
type videoSite struct {
	url                    string
	source                 *link.YtDlp
	isPrivateServerReached atomic.Bool
}

func startVideoSite(t *testing.T) *videoSite {
	t.Parallel()
	site := &videoSite{}
	serveSong := func(writer http.ResponseWriter, request *http.Request) {
		http.ServeContent(writer, request, "song.wav", time.Time{}, bytes.NewReader(apitest.GetSinging(t)))
	}
	privateServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		site.isPrivateServerReached.Store(true)
		serveSong(writer, request)
	}))
	t.Cleanup(privateServer.Close)
	mux := http.NewServeMux()
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	mux.HandleFunc("/song.wav", serveSong)
	mux.Handle("/watch", serveText("text/html; charset=utf-8", fmt.Sprintf(videoPage, server.URL+"/song.wav")))
	mux.Handle("/embeds-private", serveText("text/html; charset=utf-8", fmt.Sprintf(videoPage, privateServer.URL+"/song.wav")))
	mux.Handle("/redirects-to-private", http.RedirectHandler(privateServer.URL+"/song.wav", http.StatusFound))
	mux.Handle("/live.m3u8", serveText("application/vnd.apple.mpegurl", livePlaylist))
	mux.HandleFunc("/members-only", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	address := netip.MustParseAddrPort(server.Listener.Addr().String())
	site.url = server.URL
	site.source = link.NewYtDlp("yt-dlp", link.Hosts{{Domains: []string{address.String()}, Extractors: []string{"generic"}}})
	site.source.Guardian = ssrf.New(ssrf.WithAllowedV4Prefixes(netip.PrefixFrom(address.Addr(), 32)), ssrf.WithPorts(address.Port()))
	return site
}

func serveText(contentType, text string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", contentType)
		fmt.Fprint(writer, text)
	}
}

func (s *videoSite) assertUnreadable(t *testing.T, path string) {
	t.Helper()
	err := s.source.DownloadAudio(t.Context(), s.url+path, filepath.Join(t.TempDir(), "source"))
	assert.True(t, apierror.HasCode(err, apierror.LinkUnreadable), "%s: %v", path, err)
}

func TestYtDlpReadsTitleAndLength(t *testing.T) {
	site := startVideoSite(t)

	metadata, err := site.source.FetchMetadata(t.Context(), site.url+"/watch")

	require.NoError(t, err)
	assert.Equal(t, link.Metadata{Title: "Ẹ́ ṣe anthem", DurationSec: 11}, metadata)
}

func TestYtDlpDownloadsTheAudio(t *testing.T) {
	site := startVideoSite(t)
	path := filepath.Join(t.TempDir(), "source")

	require.NoError(t, site.source.DownloadAudio(t.Context(), site.url+"/watch", path))

	downloaded, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.True(t, bytes.Equal(apitest.GetSinging(t), downloaded))
}

func TestPrivateMissingAndLiveLinksAreUnreadable(t *testing.T) {
	site := startVideoSite(t)
	for _, path := range []string{"/members-only", "/missing", "/live.m3u8"} {
		site.assertUnreadable(t, path)
	}
}

func TestYtDlpIsNotLedToAPrivateAddress(t *testing.T) {
	site := startVideoSite(t)

	site.assertUnreadable(t, "/redirects-to-private")
	site.assertUnreadable(t, "/embeds-private")

	assert.False(t, site.isPrivateServerReached.Load())
}

func TestDownloadPastTheSizeLimitIsUnreadable(t *testing.T) {
	site := startVideoSite(t)
	site.source.MaxBytes = 100_000

	site.assertUnreadable(t, "/watch")
}
