package ensemble

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/performance"
)

type voicePitches = [synth.VoiceCount][]int

// cadence is I IV V vi ii V I in C major.
var cadence = voicePitches{
	{72, 72, 71, 72, 74, 71, 72},
	{64, 65, 62, 64, 65, 62, 64},
	{55, 57, 55, 60, 57, 55, 55},
	{48, 53, 43, 45, 50, 43, 48},
}

var tune = []int{64, 62, 60, 62, 67, 65, 64}

const marginSec = 0.5

func createPiece(voices voicePitches, noteSec float64) synth.Piece {
	piece := synth.Piece{BeatSec: noteSec, FirstBeatSec: marginSec}
	for voice, pitches := range voices {
		onsetSec := marginSec
		for _, pitch := range pitches {
			piece.Lines[voice] = append(piece.Lines[voice], synth.Note{OnsetSec: onsetSec, OffsetSec: onsetSec + noteSec, MIDIPitch: float64(pitch)})
			onsetSec += noteSec
		}
	}
	return piece
}

func createStyle(singerCount int) synth.Style {
	return synth.Style{SingerCount: singerCount, TimingSec: 0.015, Intonation: 0.08, Vibrato: 0.2, Scoop: 0.25, Diction: synth.Solfa}
}

func singPiece(piece synth.Piece, singerCount int) []float32 {
	samples, _ := synth.SingAllVoices(synth.NewRandom(1, 1), piece, createStyle(singerCount), 0, piece.DurationSec()+marginSec)
	return samples
}

func playOrgan(piece synth.Piece) []float32 {
	samples, _ := synth.PlayOrgan(synth.NewRandom(1, 2), piece, piece.DurationSec()+marginSec)
	return samples
}

func roundPitches(events []performance.NoteEvent) []int {
	var pitches []int
	for _, event := range events {
		pitches = append(pitches, int(math.Round(event.MIDIPitch)))
	}
	return pitches
}

// removeScoops drops the brief events that a soloist's glide into a note can give.
func removeScoops(events []performance.NoteEvent) []performance.NoteEvent {
	const maxScoopSec = 0.15
	return slices.DeleteFunc(slices.Clone(events), func(event performance.NoteEvent) bool { return event.DurationSec() < maxScoopSec })
}

func detectPartPitches(t *testing.T, samples []float32) map[score.PartName][]int {
	parts, err := DetectParts(t.Context(), samples)
	require.NoError(t, err)
	pitches := map[score.PartName][]int{}
	for _, part := range parts {
		pitches[part.Name] = roundPitches(part.Events)
	}
	return pitches
}

func detectMelodyPitches(t *testing.T, samples []float32) []int {
	melody, err := DetectMelody(t.Context(), samples)
	require.NoError(t, err)
	return roundPitches(melody.Events)
}

func nameVoices(voices voicePitches) map[score.PartName][]int {
	pitches := map[score.PartName][]int{}
	for voice, name := range voiceNames {
		if voices[voice] != nil {
			pitches[name] = voices[voice]
		}
	}
	return pitches
}

// listMissedNotes returns the notes in whose middle no event has their pitch, within 35 cents.
func listMissedNotes(expected synth.Line, events []performance.NoteEvent) synth.Line {
	return slices.DeleteFunc(slices.Clone(expected), func(note synth.Note) bool {
		middleSec := (note.OnsetSec + note.OffsetSec) / 2
		return slices.ContainsFunc(events, func(event performance.NoteEvent) bool {
			return event.OnsetSec <= middleSec && middleSec < event.OffsetSec && math.Abs(event.MIDIPitch-note.MIDIPitch) < 0.35
		})
	})
}
