// Package harmonytest checks four-part writing, independently of the harmoniser's own rules.
package harmonytest

import (
	"slices"

	"dohray/server/internal/score"
)

// Faults counts the errors in a four-part setting.
type Faults struct {
	ParallelCount, CrossingCount, OutOfRangeCount int
}

// lowerVoiceRanges holds the inclusive MIDI pitches of alto, tenor and bass.
var lowerVoiceRanges = [][2]int{{55, 74}, {48, 67}, {41, 60}}

// ListChords returns the pitches, from soprano down, at each soprano onset where all parts sound.
func ListChords(parts []score.Part) [][]int {
	melody := score.ListSounds(parts[0].Notes)
	chords := make([][]int, len(melody))
	for _, part := range parts {
		for _, sound := range score.ListSounds(part.Notes) {
			for index, melodySound := range melody {
				if sound.StartTick <= melodySound.StartTick && melodySound.StartTick < sound.EndTick() {
					chords[index] = append(chords[index], sound.MIDIPitch)
				}
			}
		}
	}
	return slices.DeleteFunc(chords, func(pitches []int) bool { return len(pitches) < len(parts) })
}

// Add counts the faults of parts: soprano, alto, tenor and bass.
func (faults *Faults) Add(parts []score.Part) {
	chords := ListChords(parts)
	for index, pitches := range chords {
		for voice := 1; voice < len(pitches); voice++ {
			if limits := lowerVoiceRanges[voice-1]; pitches[voice] < limits[0] || pitches[voice] > limits[1] {
				faults.OutOfRangeCount++
			}
			if pitches[voice] > pitches[voice-1] {
				faults.CrossingCount++
			}
		}
		if index > 0 {
			faults.ParallelCount += countParallels(chords[index-1], pitches)
		}
	}
}

func countParallels(before, after []int) int {
	count := 0
	for lower := range after {
		for upper := range lower {
			first, second := (before[upper]-before[lower])%12, (after[upper]-after[lower])%12
			if first == second && (first == 0 || first == 7) && before[upper] != after[upper] && before[lower] != after[lower] {
				count++
			}
		}
	}
	return count
}
