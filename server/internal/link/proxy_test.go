package link

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"sync/atomic"
	"testing"

	"code.dny.dev/ssrf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testMaxBytes = 100_000

// allowOnly treats one loopback server as if it were public.
func allowOnly(site *httptest.Server) *ssrf.Guardian {
	address := netip.MustParseAddrPort(site.Listener.Addr().String())
	return ssrf.New(ssrf.WithAllowedV4Prefixes(netip.PrefixFrom(address.Addr(), 32)), ssrf.WithPorts(address.Port()))
}

func startProxy(t *testing.T, guardian *ssrf.Guardian) (context.Context, *url.URL) {
	ctx, abort := context.WithCancelCause(t.Context())
	proxyURL, err := startGuardProxy(ctx, guardian, testMaxBytes, abort)
	require.NoError(t, err)
	return ctx, proxyURL
}

// fetchThroughProxy returns as much of the body as arrives.
func fetchThroughProxy(site *httptest.Server, proxyURL *url.URL) []byte {
	site.Client().Transport.(*http.Transport).Proxy = http.ProxyURL(proxyURL)
	response, err := site.Client().Get(site.URL)
	if err != nil {
		return nil
	}
	defer response.Body.Close()
	body, _ := io.ReadAll(response.Body)
	return body
}

func serveBytes(byteCount int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(make([]byte, byteCount)) }
}

func TestProxyReachesAnAllowedAddress(t *testing.T) {
	site := httptest.NewTLSServer(serveBytes(1000))
	defer site.Close()
	_, proxyURL := startProxy(t, allowOnly(site))

	assert.Len(t, fetchThroughProxy(site, proxyURL), 1000)
}

func TestProxyRefusesAPrivateAddress(t *testing.T) {
	for _, startSite := range []func(http.Handler) *httptest.Server{httptest.NewServer, httptest.NewTLSServer} {
		var isReached atomic.Bool
		site := startSite(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { isReached.Store(true) }))
		t.Cleanup(site.Close)
		_, proxyURL := startProxy(t, ssrf.New(ssrf.WithAnyPort()))

		fetchThroughProxy(site, proxyURL)

		assert.False(t, isReached.Load(), site.URL)
	}
}

func TestProxyAbortsPastTheSizeLimit(t *testing.T) {
	site := httptest.NewTLSServer(serveBytes(2 * testMaxBytes))
	defer site.Close()
	ctx, proxyURL := startProxy(t, allowOnly(site))

	fetchThroughProxy(site, proxyURL)

	assert.ErrorIs(t, context.Cause(ctx), errTooLarge)
}
