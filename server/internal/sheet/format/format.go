// Package format defines the stored content of a sheet. It imports no service, so
// a command can write sheets without linking the database and its start-up cost.
package format

import "dohray/server/internal/score"

// Version is the version of the documents that the server writes.
const Version = 1

// Content is the part of a sheet that is the same for every reader.
type Content struct {
	score.Score
	FormatVersion      int      `json:"formatVersion"`
	Title              string   `json:"title"`
	Tune               string   `json:"tune,omitempty"`
	Metre              string   `json:"metre,omitempty"`
	Credits            []string `json:"credits,omitempty"`
	Source             string   `json:"source"`
	SourceURL          string   `json:"sourceUrl,omitempty"`
	ExcerptStartSec    float64  `json:"excerptStartSec"`
	ExcerptEndSec      float64  `json:"excerptEndSec"`
	TransposeSemitones int      `json:"transposeSemitones"`
}
