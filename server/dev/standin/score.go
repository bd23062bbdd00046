package standin

import (
	"context"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/singer"
)

// The canned tune is in G major: d r m d | m f s - | l s f m | r r d -.
const (
	cannedSoprano = "G4 A4 B4 G4 B4 C5 D5*2 E5 D5 C5 B4 A4 A4 G4*2"
	cannedAlto    = "D4 F#4 G4 E4 G4 G4 F#4*2 G4 G4 F#4 G4 G4 F#4 D4*2"
	cannedTenor   = "B3 D4 D4 B3 D4 C4 A3*2 C4 D4 D4 D4 D4 C4 B3*2"
	cannedBass    = "G3 D3 G3 E3 G3 E3 D3*2 C3 B2 A2 G2 D3 D3 G2*2"

	cannedTonic    = 7
	cannedBarCount = 4
	cannedTempoBPM = 96
)

// CreateScore returns the canned tune, as a melody or in four parts.
func CreateScore(hasFourParts bool) score.Score {
	bars := make([]score.Bar, cannedBarCount)
	for index := range bars {
		bars[index] = score.Bar{Number: index + 1, DurationBeats: 4}
	}
	createPart := func(name score.PartName, notes string) score.Part {
		return score.Part{Name: name, Notes: score.FillBars(singer.MustParseMelody(notes), bars)}
	}
	parts := []score.Part{createPart(score.Melody, cannedSoprano)}
	if hasFourParts {
		parts = []score.Part{
			createPart(score.Soprano, cannedSoprano),
			createPart(score.Alto, cannedAlto),
			createPart(score.Tenor, cannedTenor),
			createPart(score.Bass, cannedBass),
		}
	}
	return score.Score{
		KeyTonic:      cannedTonic,
		Mode:          score.Major,
		KeyCandidates: []score.KeyCandidate{{Tonic: cannedTonic, Mode: score.Major, Confidence: 1}},
		TimeSig:       "4/4",
		TempoBPM:      cannedTempoBPM,
		Bars:          bars,
		Parts:         parts,
		LyricsLang:    "en",
	}
}

// WriteSinging writes a WAV file in which the canned melody, which lasts about
// eleven seconds, is sung again and again.
func WriteSinging(ctx context.Context, path string, durationSec int) error {
	verse := singer.SingCarefully(cannedSoprano, cannedTempoBPM)
	samples := make([]float32, durationSec*audio.SampleRate)
	for offset := 0; offset < len(samples); offset += len(verse) + audio.SampleRate {
		copy(samples[offset:], verse)
	}
	return audio.WriteFile(ctx, path, samples, "-f", "wav")
}
