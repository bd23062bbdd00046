// Command transcribe runs the worker's analysis on one file and prints the result as JSON.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime/debug"
	"strings"

	"dohray/server/internal/hymn"
	"dohray/server/internal/score"
	"dohray/server/internal/sheet/format"
	"dohray/server/internal/transcribe"
	"dohray/server/internal/transcribe/performance"
)

type report struct {
	NoteEvents map[score.PartName][]performance.NoteEvent `json:"noteEvents"`
	Sheet      format.Content                             `json:"sheet"`
	HymnMatch  *hymnMatch                                 `json:"hymnMatch"`
}

type hymnMatch struct {
	HymnID     string  `json:"hymnId"`
	Title      string  `json:"title"`
	Similarity float64 `json:"similarity"`
}

// The command collects garbage only near this limit, which a solo does not reach.
const memoryLimitBytes = 80 << 20

func main() {
	debug.SetGCPercent(-1)
	debug.SetMemoryLimit(memoryLimitBytes)

	var options transcribe.Options
	flag.BoolVar(&options.SeparateParts, "separate-parts", false, "write soprano, alto, tenor and bass instead of the melody")
	flag.StringVar(&options.Words, "words", "", "hyphenated words to set under the melody")
	flag.Parse()
	if flag.NArg() != 1 {
		fmt.Fprintln(os.Stderr, "usage: transcribe [-separate-parts] [-words TEXT] FILE")
		os.Exit(1)
	}
	if err := writeReport(context.Background(), os.Stdout, flag.Arg(0), options); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func writeReport(ctx context.Context, output io.Writer, path string, options transcribe.Options) error {
	index, err := hymn.LoadAvailableIndex()
	if err != nil {
		return err
	}
	report := report{NoteEvents: map[score.PartName][]performance.NoteEvent{}}
	options.MatchHymn = func(melody []performance.NoteEvent) string {
		match := index.FindMatch(melody)
		if match == nil {
			return ""
		}
		report.HymnMatch = &hymnMatch{match.Hymn.ID, match.Hymn.Title, match.Similarity}
		return match.Hymn.FirstVerse
	}

	result, err := transcribe.AnalyseFile(ctx, path, options)
	if err != nil {
		return err
	}
	report.Sheet = format.Content{
		Score:         result.Score,
		FormatVersion: format.Version,
		Title:         strings.TrimSuffix(filepath.Base(path), filepath.Ext(path)),
		Source:        "upload",
		ExcerptEndSec: result.DurationSec,
	}
	for _, part := range result.Parts {
		report.NoteEvents[part.Name] = part.Events
	}
	return json.NewEncoder(output).Encode(report)
}
