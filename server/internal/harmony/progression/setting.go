package progression

import (
	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/score"
)

// IdentifyChords returns the chord that lowerParts set under each note, or nil where
// fewer than two of them sound. Parts that hold under a passing note keep their chord.
func IdentifyChords(notes []Note, lowerParts []score.Part) []*chord.Chord {
	var lowerSounds []score.Sound
	for _, part := range lowerParts {
		lowerSounds = append(lowerSounds, score.ListSounds(part.Notes)...)
	}
	chords := make([]*chord.Chord, len(notes))
	var previousCounts [12]float64
	for index, note := range notes {
		voiceCounts, bassDegree, soundingCount := countVoices(note, lowerSounds)
		isHeld := index > 0 && voiceCounts == previousCounts && note.CanBeDissonant()
		previousCounts = voiceCounts
		voiceCounts[note.Degree]++
		switch {
		case soundingCount < 2:
		case isHeld:
			chords[index] = chords[index-1]
		default:
			chords[index] = new(chord.Identify(voiceCounts, bassDegree))
		}
	}
	return chords
}

// countVoices returns the mean number of sounds on each degree during note, with the
// lowest degree and the number of sounds at its onset.
func countVoices(note Note, sounds []score.Sound) (voiceCounts [12]float64, bassDegree, soundingCount int) {
	bassPitch := note.MIDIPitch
	for _, sound := range sounds {
		overlapTicks := min(note.EndTick(), sound.EndTick()) - max(note.StartTick, sound.StartTick)
		if overlapTicks <= 0 {
			continue
		}
		degree := chord.GetDegree(sound.MIDIPitch, note.Key.DohPitchClass())
		voiceCounts[degree] += float64(overlapTicks) / float64(note.DurationTicks)
		if sound.StartTick <= note.StartTick {
			bassPitch = min(bassPitch, sound.MIDIPitch)
			soundingCount++
		}
	}
	return voiceCounts, chord.GetDegree(bassPitch, note.Key.DohPitchClass()), soundingCount
}
