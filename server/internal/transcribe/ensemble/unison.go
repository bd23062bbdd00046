package ensemble

import (
	"math"
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/transcribe/ensemble/features"
	"dohray/server/internal/transcribe/ensemble/network"
	"dohray/server/internal/transcribe/performance"
)

const (
	semitonesPerOctave = 12
	// An octave of a note sounds if it has this share of the strongest octave's probability.
	minOctaveSalience = 0.4
	// The tune is written in the upper octave if that is heard in this share of the frames.
	minOctaveShare = 0.15
)

// decodeUnison decodes a tune that everyone sings, perhaps in octaves. All lines together give
// each note's pitch class. The lower octave gives the contour, as the upper hides in its overtones.
func decodeUnison(lines []line, chords [][]int) []performance.NoteEvent {
	folded := lines[0]
	folded.estimates = make([]network.Estimate, len(folded.estimates))
	for frame := range folded.estimates {
		folded.estimates[frame] = foldOctaves(lines, frame)
	}
	events := folded.decodeEvents()
	hasUpperOctave := measureOctaveShare(chords) > minOctaveShare
	for index, event := range events {
		octave := findLowestOctave(lines, event)
		if hasUpperOctave {
			octave++
		}
		events[index].MIDIPitch += float64(octave * semitonesPerOctave)
	}
	return events
}

// foldOctaves combines the lines' estimates of a frame into one whose states are pitch classes.
func foldOctaves(lines []line, frame int) network.Estimate {
	weights := slices.Repeat([]float32{minProbability}, semitonesPerOctave)
	onset, deviation := make([]float32, semitonesPerOctave), make([]float32, semitonesPerOctave)
	restProbability := float32(1)
	for _, line := range lines {
		estimate := line.estimates[frame]
		restProbability *= estimate.Pitch[line.getRestState()]
		for state, probability := range estimate.Pitch[:line.getRestState()] {
			weights[getPitchClass(state)] += probability
			onset[getPitchClass(state)] += probability * estimate.Onset[state]
			deviation[getPitchClass(state)] += probability * estimate.Deviation[state]
		}
	}
	f32.Div(onset, onset, weights)
	f32.Div(deviation, deviation, weights)
	f32.Scale(weights, weights, (1-restProbability)/f32.Sum(weights))
	return network.Estimate{Pitch: append(weights, restProbability), Onset: onset, Deviation: deviation}
}

func measureOctaveShare(chords [][]int) float64 {
	var octaveCount float64
	for _, chord := range chords {
		if slices.Contains(chord, slices.Min(chord)+semitonesPerOctave) {
			octaveCount++
		}
	}
	return octaveCount / float64(len(chords))
}

// findLowestOctave returns the lowest octave in which a folded event sounds, counted from its own.
func findLowestOctave(lines []line, event performance.NoteEvent) int {
	start, end := int(math.Ceil(event.OnsetSec/features.FrameSec)), int(math.Ceil(event.OffsetSec/features.FrameSec))
	lowestState := max(0, int(math.Round(event.MIDIPitch-lines[0].tuning[start]))-lines[0].lowestPitch)
	var saliences []float32
	for state := lowestState; state < lines[0].getRestState(); state += semitonesPerOctave {
		var salience float32
		for _, line := range lines {
			for _, estimate := range line.estimates[start:end] {
				salience += estimate.Pitch[state]
			}
		}
		saliences = append(saliences, salience)
	}
	threshold := float32(minOctaveSalience) * slices.Max(saliences)
	return slices.IndexFunc(saliences, func(salience float32) bool { return salience >= threshold })
}
