// Package analysis connects jobs to transcription and hymn recognition.
package analysis

import (
	"context"
	"errors"

	"dohray/server/internal/audio"
	"dohray/server/internal/config"
	"dohray/server/internal/hymn"
	"dohray/server/internal/job"
	"dohray/server/internal/transcribe"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/whisper"
)

// Analyser implements job.Analyser.
type Analyser struct {
	hymns      *hymn.Index
	recogniser *whisper.Recogniser
}

// NewAnalyser loads the hymn fingerprints.
func NewAnalyser(settings config.Config) (analyser *Analyser, err error) {
	analyser = &Analyser{}
	if words := settings.Whisper; words.ModelPath != "" {
		analyser.recogniser = &whisper.Recogniser{Executable: words.Executable, ModelPath: words.ModelPath, ModelSize: words.ModelSize}
	}
	if settings.HymnFingerprints == "" {
		analyser.hymns, err = hymn.LoadAvailableIndex()
	} else {
		analyser.hymns, err = hymn.LoadIndex(settings.HymnFingerprints)
	}
	return analyser, err
}

// Analyse implements job.Analyser.
func (a *Analyser) Analyse(ctx context.Context, running job.Job, audioPath string, reporter job.Reporter) (job.Analysis, error) {
	result, err := transcribe.AnalyseFile(ctx, audioPath, transcribe.Options{
		Window:        running.Request.GetWindow(),
		SeparateParts: running.Request.SeparateParts,
		Words:         running.Request.Words,
		LyricsLang:    running.Request.LyricsLang,
		Recogniser:    a.recogniser,
		OnProgress:    func(fraction float64) { reporter.ReportProgress(ctx, fraction) },
		MatchHymn: func(melody []performance.NoteEvent) string {
			match := a.hymns.FindMatch(melody)
			if match == nil {
				return ""
			}
			reporter.OfferHymn(ctx, convertMatchToOffer(match))
			return match.Hymn.FirstVerse
		},
	})
	return job.Analysis{Score: result.Score, DurationSec: result.DurationSec}, classifyError(err)
}

func convertMatchToOffer(match *hymn.Match) job.HymnOffer {
	offer := job.HymnOffer{
		HymnText:   job.HymnText{HymnID: match.Hymn.ID, Title: match.Hymn.Title},
		Similarity: match.Similarity,
		OtherTexts: []job.HymnText{},
	}
	for _, other := range match.OtherTexts {
		offer.OtherTexts = append(offer.OtherTexts, job.HymnText{HymnID: other.ID, Title: other.Title})
	}
	return offer
}

func classifyError(err error) error {
	switch {
	case errors.Is(err, audio.ErrSilent), errors.Is(err, transcribe.ErrNoNotes):
		return errors.Join(job.NoNotes, err)
	case errors.Is(err, audio.ErrNoSoundTrack):
		return errors.Join(job.NoAudioTrack, err)
	case errors.Is(err, audio.ErrCorrupt):
		return errors.Join(job.UnreadableMedia, err)
	default:
		return err
	}
}
