// Package transcribe turns a recording into a score. docs/transcription.md describes the stages.
package transcribe

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"slices"
	"strings"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble"
	"dohray/server/internal/transcribe/lyrics"
	"dohray/server/internal/transcribe/notation"
	"dohray/server/internal/transcribe/notes"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/whisper"
)

// ErrNoNotes means that the recording has sound but no sung or played note.
var ErrNoNotes = errors.New("recording has no pitched sound")

const defaultLyricsLang = "en"

// The share of the work that is done after each stage.
const (
	decodedProgress  = 0.4
	detectedProgress = 0.8
	writtenProgress  = 0.95
)

// Options configures an analysis. Every field is optional.
type Options struct {
	Window audio.Window
	// SeparateParts asks for soprano, alto, tenor and bass instead of the melody.
	SeparateParts bool
	// Words is hyphenated text ("A-maz-ing grace") with "\n" between lines.
	Words string
	// LyricsLang is the BCP 47 tag of the words.
	LyricsLang string
	// MatchHymn receives the top line before the score is written. It returns the hyphenated
	// first verse of a recognised hymn, or "". Words takes precedence over that verse.
	MatchHymn func(melody []performance.NoteEvent) (firstVerse string)
	// OnProgress receives the completed share of the work, from 0 to 1.
	OnProgress func(fraction float64)
	// Recogniser finds the words when none are typed and no hymn is recognised.
	Recogniser *whisper.Recogniser
}

// Result is a transcription.
type Result struct {
	// Parts holds the notes as they were performed, and Score as they are written.
	Parts []performance.Part
	Score score.Score
	// DurationSec is the length of the analysed audio.
	DurationSec float64
}

// AnalyseFile transcribes a window of an audio or video file. Besides ErrNoNotes and the
// context's error, it returns the errors of audio.Decode.
func AnalyseFile(ctx context.Context, path string, options Options) (Result, error) {
	samples, err := audio.Decode(ctx, path, options.Window)
	if err != nil {
		return Result{}, err
	}
	return AnalyseSamples(ctx, samples, options)
}

// AnalyseSamples transcribes all of samples, which are at audio.SampleRate.
func AnalyseSamples(ctx context.Context, samples []float32, options Options) (Result, error) {
	if err := options.finishStage(ctx, decodedProgress); err != nil {
		return Result{}, err
	}
	parts, err := detectParts(ctx, samples, options.SeparateParts)
	if err != nil {
		return Result{}, err
	}
	parts = slices.DeleteFunc(parts, func(part performance.Part) bool { return len(part.Events) == 0 })
	if len(parts) == 0 {
		return Result{}, ErrNoNotes
	}
	if err := options.finishStage(ctx, detectedProgress); err != nil {
		return Result{}, err
	}

	words := strings.TrimSpace(options.Words)
	if options.MatchHymn != nil {
		words = cmp.Or(words, options.MatchHymn(parts[0].Events))
	}
	candidates := performance.ExpandHalves(parts)
	melody := lyrics.NewMelody(notation.CreateScore(candidates), candidates[0].Events)
	written := setWords(ctx, melody, words, samples, options)
	written.LyricsLang = cmp.Or(options.LyricsLang, defaultLyricsLang)
	if err := options.finishStage(ctx, writtenProgress); err != nil {
		return Result{}, err
	}
	return Result{Parts: parts, Score: written, DurationSec: float64(len(samples)) / audio.SampleRate}, nil
}

func detectParts(ctx context.Context, samples []float32, separateParts bool) ([]performance.Part, error) {
	switch {
	case separateParts:
		return ensemble.DetectParts(ctx, samples)
	case ensemble.IsPolyphonic(samples):
		melody, err := ensemble.DetectMelody(ctx, samples)
		return []performance.Part{melody}, err
	default:
		return []performance.Part{{Name: score.Melody, Events: notes.Detect(samples)}}, nil
	}
}

func (options Options) finishStage(ctx context.Context, progress float64) error {
	if options.OnProgress != nil {
		options.OnProgress(progress)
	}
	return ctx.Err()
}

func setWords(ctx context.Context, melody lyrics.Melody, words string, samples []float32, options Options) score.Score {
	if words != "" || options.Recogniser == nil {
		return melody.SetText(words)
	}
	recognised, err := options.Recogniser.RecogniseWords(ctx, samples, options.LyricsLang)
	if err != nil {
		slog.WarnContext(ctx, "word recognition failed; the score has no words", "error", err)
	}
	if len(recognised) == 0 {
		return melody.MarkSlurs()
	}
	return melody.SetTimedWords(recognised)
}
