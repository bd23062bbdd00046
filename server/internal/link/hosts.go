// Package link reads audio from video and music sites through yt-dlp.
package link

import (
	"cmp"
	_ "embed" // for go:embed
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
	"strings"

	"dohray/server/internal/apierror"
)

//go:embed hosts.json
var defaultHostsJSON string

// protectedDomains stream only with DRM, which the server does not circumvent.
var protectedDomains = []string{
	"spotify.com", "spotify.link", "music.apple.com", "deezer.com", "deezer.page.link", "tidal.com",
}

// Host is a site whose links may be read.
type Host struct {
	Name string `json:"name"`
	// Domains also match their subdomains.
	Domains []string `json:"domains"`
	// Extractors are yt-dlp's names for the site's extractors.
	Extractors []string `json:"extractors"`
	// RedirectPrefixes start the site's short links, which no extractor reads.
	// Each is a host and path without "www.".
	RedirectPrefixes []string `json:"redirectPrefixes"`
}

// Hosts is the list of allowed sites.
type Hosts []Host

// ParseHosts reads a list shaped like hosts.json. Empty text selects that file.
func ParseHosts(hostsJSON string) (Hosts, error) {
	var hosts Hosts
	if err := json.Unmarshal([]byte(cmp.Or(hostsJSON, defaultHostsJSON)), &hosts); err != nil {
		return nil, fmt.Errorf("parse LINK_HOSTS_FILE: %w", err)
	}
	for _, host := range hosts {
		if len(host.Domains) == 0 || len(host.Extractors) == 0 || slices.ContainsFunc(host.Extractors, isUnrestrictedExtractor) {
			return nil, fmt.Errorf("link host %q needs domains, and extractors other than generic, default and all", host.Name)
		}
	}
	return hosts, nil
}

// isUnrestrictedExtractor reports whether the name makes yt-dlp read any page.
func isUnrestrictedExtractor(name string) bool {
	return slices.Contains([]string{"generic", "default", "all"}, strings.ToLower(name))
}

// FindHost returns the allowed site of a link, without fetching anything.
func (h Hosts) FindHost(rawURL string) (Host, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || parsed.User != nil {
		return Host{}, newUnreadableError(nil)
	}
	if matchesDomain(parsed.Host, protectedDomains) {
		return Host{}, apierror.New(apierror.LinkProtected, unreadableMessage)
	}
	index := slices.IndexFunc(h, func(host Host) bool { return matchesDomain(parsed.Host, host.Domains) })
	if index < 0 {
		return Host{}, newUnreadableError(nil)
	}
	return h[index], nil
}

// matchesDomain compares the port too, so a link with an unlisted port matches nothing.
func matchesDomain(hostAndPort string, domains []string) bool {
	name := "." + strings.ToLower(hostAndPort)
	return slices.ContainsFunc(domains, func(domain string) bool { return strings.HasSuffix(name, "."+domain) })
}

const unreadableMessage = "This link can't be read"

func newUnreadableError(cause error) error {
	return apierror.Wrap(apierror.LinkUnreadable, unreadableMessage, cause)
}
