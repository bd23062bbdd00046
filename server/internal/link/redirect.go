package link

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
)

const maxRedirectCount = 5

// resolveLink follows a short link's redirects, each of which must stay on an
// allowed site, and returns the link that yt-dlp reads.
func (h Hosts) resolveLink(ctx context.Context, rawURL string, proxyURL *url.URL) (string, Host, error) {
	transport := &http.Transport{Proxy: http.ProxyURL(proxyURL), DisableKeepAlives: true}
	for range maxRedirectCount {
		host, err := h.FindHost(rawURL)
		if err != nil {
			return "", Host{}, err
		}
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, nil)
		if err != nil {
			return "", Host{}, err
		}
		if !host.isShortLink(request.URL) {
			return normaliseLink(*request.URL), host, nil
		}
		if rawURL, err = fetchRedirect(transport, request); err != nil {
			return "", Host{}, err
		}
	}
	return "", Host{}, fmt.Errorf("the link redirects more than %d times", maxRedirectCount)
}

func (h Host) isShortLink(link *url.URL) bool {
	hostAndPath := strings.TrimPrefix(strings.ToLower(link.Host), "www.") + link.Path
	return slices.ContainsFunc(h.RedirectPrefixes, func(prefix string) bool { return strings.HasPrefix(hostAndPath, prefix) })
}

func fetchRedirect(transport http.RoundTripper, request *http.Request) (string, error) {
	response, err := transport.RoundTrip(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	location, err := response.Location()
	if err != nil {
		return "", err
	}
	return location.String(), nil
}

// normaliseLink drops YouTube's list parameter, which selects another extractor,
// and the fragment, in which yt-dlp accepts instructions of its own.
func normaliseLink(link url.URL) string {
	query := link.Query()
	query.Del("list")
	link.RawQuery, link.Fragment = query.Encode(), ""
	return link.String()
}
