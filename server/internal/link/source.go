package link

import "context"

// Metadata describes a link's media. DurationSec is 0 if the site does not state it.
type Metadata struct {
	Title       string
	DurationSec float64
}

// Source reads links. It reports an unsupported, private, live or protected link
// with the code apierror.LinkUnreadable.
type Source interface {
	FetchMetadata(ctx context.Context, url string) (Metadata, error)
	DownloadAudio(ctx context.Context, url, outputPath string) error
}
