package link

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
)

func loadDefaultHosts(t *testing.T) Hosts {
	hosts, err := ParseHosts("")
	require.NoError(t, err)
	return hosts
}

func TestLinkMatchesItsSiteOrASubdomain(t *testing.T) {
	for url, expected := range map[string]string{
		"https://youtu.be/abc":                   "YouTube",
		"https://Music.YouTube.com/watch?v=abc":  "YouTube",
		"http://choir.bandcamp.com/track/anthem": "Bandcamp",
	} {
		host, err := loadDefaultHosts(t).FindHost(url)

		assert.NoError(t, err)
		assert.Equal(t, expected, host.Name)
	}
}

func TestOtherLinksAreUnreadable(t *testing.T) {
	for _, url := range []string{
		"https://notyoutube.com/watch", "https://youtube.com.example.com/", "https://youtube.com@example.com/",
		"https://example.com/?youtube.com", "https://youtube.com:8443/", "ftp://youtube.com/", "--version", "",
	} {
		_, err := loadDefaultHosts(t).FindHost(url)

		assert.True(t, apierror.HasCode(err, apierror.LinkUnreadable), url)
	}
}

func TestStreamingServicesAreReportedAsProtected(t *testing.T) {
	for _, url := range []string{"https://open.spotify.com/track/1", "https://music.apple.com/album/1", "https://www.deezer.com/track/1"} {
		_, err := loadDefaultHosts(t).FindHost(url)

		assert.True(t, apierror.HasCode(err, apierror.LinkProtected), url)
	}
}

func TestOperatorCannotEnableTheGenericExtractor(t *testing.T) {
	_, err := ParseHosts(`[{"name": "Any", "domains": ["example.com"], "extractors": ["Generic"]}]`)

	assert.ErrorContains(t, err, "generic")
}
