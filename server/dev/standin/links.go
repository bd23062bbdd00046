package standin

import (
	"context"
	"strings"

	"dohray/server/internal/apierror"
	"dohray/server/internal/link"
)

// A link that contains sampleMarker is never fetched.
const (
	sampleMarker = "dohray-"
	// privateMarker makes a link unreadable, and removedMarker only its download.
	privateMarker = sampleMarker + "private"
	removedMarker = sampleMarker + "removed"

	sampleDurationSec = 245
)

var errUnreadable = apierror.New(apierror.LinkUnreadable, "This link can't be read")

// Links is a link.Source with sample links that need no network.
type Links struct {
	// Real reads every other link.
	Real link.Source
}

// FetchMetadata implements link.Source.
func (l Links) FetchMetadata(ctx context.Context, url string) (link.Metadata, error) {
	switch {
	case !strings.Contains(url, sampleMarker):
		return l.Real.FetchMetadata(ctx, url)
	case strings.Contains(url, privateMarker):
		return link.Metadata{}, errUnreadable
	default:
		return link.Metadata{Title: "Harvest thanksgiving chorus", DurationSec: sampleDurationSec}, nil
	}
}

// DownloadAudio implements link.Source.
func (l Links) DownloadAudio(ctx context.Context, url, outputPath string) error {
	switch {
	case !strings.Contains(url, sampleMarker):
		return l.Real.DownloadAudio(ctx, url, outputPath)
	case strings.Contains(url, privateMarker), strings.Contains(url, removedMarker):
		return errUnreadable
	default:
		return WriteSinging(ctx, outputPath, sampleDurationSec)
	}
}
