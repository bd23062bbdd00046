package progression

import (
	"fmt"
	"slices"

	"dohray/server/internal/harmony/chord"
)

const (
	// A cadence shapes the chords of this many notes at the end of a phrase.
	cadenceNoteCount = 5
	// An accidental hints at a new key for this many notes on either side.
	accidentalReach = 4
	noDegree        = -1
)

// ListMelodyFeatures names the properties of the melody that predict the chord under notes[index].
func ListMelodyFeatures(notes []Note, index int) []string {
	note := notes[index]
	degree, mode := note.Degree, note.Key.Mode
	getDegreeAt := func(offset int) int {
		if index+offset < 0 || index+offset >= len(notes) {
			return noDegree
		}
		return notes[index+offset].Degree
	}
	startsPhrase := index == 0 || notes[index-1].EndsPhrase
	isSlurred := index > 0 && notes[index-1].Slur
	features := []string{
		formatFeature("degree", mode, degree),
		formatFeature("previous", getDegreeAt(-1), degree),
		formatFeature("next", mode, degree, getDegreeAt(1)),
		formatFeature("around", getDegreeAt(-1), degree, getDegreeAt(1)),
		formatFeature("ahead", degree, getDegreeAt(1), getDegreeAt(2)),
		formatFeature("accent", degree, note.Accent),
		formatFeature("rhythm", note.Accent, note.IsShort, note.IsLong, note.IsStepwise),
		formatFeature("slur", isSlurred, note.Slur),
		formatFeature("accidental", mode, findNearbyAccidental(notes, index), degree),
	}
	if startsPhrase {
		features = append(features, formatFeature("start", mode, index == 0, degree))
	}
	distance := slices.IndexFunc(notes[index:], func(later Note) bool { return later.EndsPhrase })
	if distance < cadenceNoteCount {
		isLastPhrase := index+distance == len(notes)-1
		features = append(features,
			formatFeature("cadence", distance, degree, getDegreeAt(distance)),
			formatFeature("close", mode, distance, isLastPhrase, note.Accent >= MediumBeat),
		)
	}
	return features
}

// ListTransitionFeatures names the properties that predict the chord under note from the chord before.
func ListTransitionFeatures(previous chord.Chord, note Note) []string {
	return []string{
		formatFeature("after", previous),
		formatFeature("afterDegree", previous, note.Degree),
	}
}

func findNearbyAccidental(notes []Note, index int) int {
	for _, note := range notes[max(0, index-accidentalReach):min(len(notes), index+accidentalReach+1)] {
		if !chord.IsDiatonic(note.Degree) {
			return note.Degree
		}
	}
	return noDegree
}

func formatFeature(name string, values ...any) string {
	return fmt.Sprint(name, values)
}
