// Package lyrics sets words under the melody of a transcribed score and marks melismas as slurs.
package lyrics

import (
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/performance"
)

// A longer run of notes without a new syllable is humming or legato playing.
const maxMelismaNoteCount = 5

// Melody is the first part of a transcribed score, with the evidence for where syllables start.
type Melody struct {
	score  score.Score
	sounds []score.Sound
	cues   []cue
}

// NewMelody pairs a score with the events from which its first part was written.
func NewMelody(written score.Score, events []performance.NoteEvent) Melody {
	sounds := score.ListSounds(written.Parts[0].Notes)
	return Melody{score: written, sounds: sounds, cues: listCues(sounds, events)}
}

// MarkSlurs returns the score without words, with a slur over each audible melisma.
// A performance that is mostly unarticulated gets none.
func (melody Melody) MarkSlurs() score.Score {
	sounds := slices.Clone(melody.sounds)
	unarticulatedCount := 0
	for start, end := 0, 1; start < len(sounds); start, end = end, end+1 {
		for end < len(sounds) && melody.isMelisma(end) {
			end++
		}
		if end-start > maxMelismaNoteCount {
			unarticulatedCount += end - start
			continue
		}
		for index := start; index < end-1; index++ {
			sounds[index].Slur = true
		}
	}
	if unarticulatedCount > len(sounds)/4 {
		return melody.score
	}
	return melody.replaceSounds(sounds)
}

func (melody Melody) isMelisma(index int) bool {
	return melody.cues[index].melismaProbability > 0.5 && melody.sounds[index].MIDIPitch != melody.sounds[index-1].MIDIPitch
}

func (melody Melody) replaceSounds(sounds []score.Sound) score.Score {
	result := melody.score
	result.Parts = slices.Clone(result.Parts)
	result.Parts[0].Notes = score.FillBars(sounds, result.Bars)
	return result
}
