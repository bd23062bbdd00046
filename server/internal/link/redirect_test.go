package link

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
)

// resolveShortLink resolves a loopback link that redirects to target. Only short
// links are fetched, so the target is not.
func resolveShortLink(t *testing.T, target string) (string, error) {
	site := httptest.NewServer(http.RedirectHandler(target, http.StatusFound))
	defer site.Close()
	address := site.Listener.Addr().String()
	hosts := Hosts{{Domains: []string{address, "video.invalid"}, RedirectPrefixes: []string{address + "/short"}}}
	_, proxyURL := startProxy(t, allowOnly(site))

	resolved, _, err := hosts.resolveLink(t.Context(), site.URL+"/short", proxyURL)
	return resolved, err
}

func TestShortLinkResolvesWithoutPlaylistOrFragment(t *testing.T) {
	resolved, err := resolveShortLink(t, "https://video.invalid/watch?v=abc&list=xyz#top")

	require.NoError(t, err)
	assert.Equal(t, "https://video.invalid/watch?v=abc", resolved)
}

func TestShortLinkMayNotLeaveTheAllowedSites(t *testing.T) {
	_, err := resolveShortLink(t, "https://other.invalid/")

	assert.True(t, apierror.HasCode(err, apierror.LinkUnreadable))
}

func TestRedirectLoopEnds(t *testing.T) {
	_, err := resolveShortLink(t, "/short")

	assert.ErrorContains(t, err, "more than 5 times")
}
