// Package hymn recognises the opening of a bundled hymn in a performed melody.
package hymn

import (
	_ "embed"
	"errors"
	"fmt"
	"io/fs"
	"os"

	"github.com/goccy/go-json"
)

// DefaultPath is where `npm run hymns:build` writes the fingerprints, relative to the server directory.
const DefaultPath = "data/fingerprints.json"

//go:embed edition_fingerprints.json
var editionFingerprints []byte

// Entry is a hymn, or a tune without words.
type Entry struct {
	ID     string `json:"id"`
	Number int    `json:"number"`
	Title  string `json:"title"`
	Tune   string `json:"tune"`
	// MelodyPitches holds the melody's MIDI pitches, with ties merged.
	MelodyPitches []int `json:"melodyPitches"`
	// FirstVerse is hyphenated, with "\n" between lines. It is empty for a tune without words.
	FirstVerse string `json:"firstVerse"`
}

// Index is the collection that performances are matched against.
type Index struct {
	entries []Entry
}

// NewIndex returns an index of entries.
func NewIndex(entries []Entry) *Index {
	return &Index{entries: entries}
}

// LoadIndex reads the fingerprints at path. An empty path selects the embedded edition.
func LoadIndex(path string) (*Index, error) {
	entries, err := LoadEntries(path)
	return NewIndex(entries), err
}

// LoadAvailableIndex reads DefaultPath when it exists, and the embedded edition otherwise.
func LoadAvailableIndex() (*Index, error) {
	index, err := LoadIndex(DefaultPath)
	if errors.Is(err, fs.ErrNotExist) {
		return LoadIndex("")
	}
	return index, err
}

// LoadEntries reads the entries at path. An empty path selects the embedded edition.
func LoadEntries(path string) (entries []Entry, err error) {
	content := editionFingerprints
	if path != "" {
		if content, err = os.ReadFile(path); err != nil {
			return nil, fmt.Errorf("read hymn fingerprints: %w", err)
		}
	}
	if err := json.Unmarshal(content, &entries); err != nil {
		return nil, fmt.Errorf("decode hymn fingerprints %q: %w", path, err)
	}
	return entries, nil
}
