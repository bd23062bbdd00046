package synth

import "iter"

// Patterns repeat after this many steps.
const patternLength = 8

// A chord is looked up slightly after a step, so that rounding cannot select the previous one.
const chordLookaheadSec = 0.02

// iterateSteps yields the index within the pattern and the time of each step of stepBeats.
func (piece Piece) iterateSteps(stepBeats, durationSec float64) iter.Seq2[int, float64] {
	return func(yield func(int, float64) bool) {
		for step := 0; ; step++ {
			timeSec := piece.FirstBeatSec + float64(step)*stepBeats*piece.BeatSec
			if timeSec >= durationSec || !yield(step%patternLength, timeSec) {
				return
			}
		}
	}
}

// chooseRhythm returns the length in steps of the note at each step, or 0 where none starts.
func chooseRhythm(random Random, density float64) [patternLength]int {
	var lengths [patternLength]int
	start := 0
	for step := range lengths {
		if random.Bernoulli(density * (1.5 - float64(step%2))) {
			start = step
		}
		lengths[start]++
	}
	return lengths
}

func addStruckNote(random Random, output []float32, instrument Instrument, pitch, onsetSec, durationSec float64) {
	if onsetSec+durationSec > 0 {
		samples := renderNote(random, Note{OffsetSec: durationSec, MIDIPitch: pitch}, instrument, StruckArticulation)
		addAt(output, samples, onsetSec+random.Normal(0.005), random.LogNormal(0.25))
	}
}

// PlayChords strikes or strums the harmony of piece in a random rhythm.
func PlayChords(random Random, piece Piece, instrument Instrument, durationSec float64) []float32 {
	output := CreateSilence(durationSec)
	stepBeats := Choose(random, 0.25, 0.5, 0.5)
	rhythm := chooseRhythm(random, random.Uniform(0, 0.8))
	centre, strumSec, sustain := random.Uniform(54, 70), Choose(random, 0, 0.012), Choose(random, 0.5, 1, 1)
	for step, timeSec := range piece.iterateSteps(stepBeats, durationSec) {
		if rhythm[step] == 0 {
			continue
		}
		for index, pitch := range piece.findChord(timeSec + chordLookaheadSec) {
			if index > 0 {
				pitch = moveToOctave(pitch, centre+2*float64(index-2))
			}
			addStruckNote(random, output, instrument, pitch, timeSec+strumSec*float64(index), sustain*float64(rhythm[step])*stepBeats*piece.BeatSec)
		}
	}
	return output
}

// PlayArpeggio plays the harmony of piece as broken chords that ring on.
func PlayArpeggio(random Random, piece Piece, instrument Instrument, durationSec float64) []float32 {
	output := CreateSilence(durationSec)
	centre, ringSec := random.Uniform(50, 76), piece.BeatSec*random.Uniform(0.5, 3)
	contour := [patternLength]float64{-10, -3, 2, 5, random.Normal(5), 3, random.Normal(5), 0}
	for step, timeSec := range piece.iterateSteps(Choose(random, 0.25, 0.5, 0.5, 0.5), durationSec) {
		if chord := piece.findChord(timeSec + chordLookaheadSec); len(chord) > 0 && random.Bernoulli(0.85) {
			addStruckNote(random, output, instrument, moveToOctave(Choose(random, chord...), centre+contour[step]), timeSec, ringSec)
		}
	}
	return output
}

// PlayBass plays the lowest voice of piece in the range of a bass guitar.
func PlayBass(random Random, piece Piece, instrument Instrument, durationSec float64) []float32 {
	const stepBeats = 0.5
	output := CreateSilence(durationSec)
	rhythm, centre := chooseRhythm(random, random.Uniform(0.1, 0.8)), random.Uniform(33, 42)
	for step, timeSec := range piece.iterateSteps(stepBeats, durationSec) {
		if chord := piece.findChord(timeSec + chordLookaheadSec); len(chord) > 0 && rhythm[step] > 0 {
			pitch := moveToOctave(chord[0], centre) + Choose[float64](random, 0, 0, 0, 0, 0, 7, 12)
			addStruckNote(random, output, instrument, pitch, timeSec, 0.9*float64(rhythm[step])*stepBeats*piece.BeatSec)
		}
	}
	return output
}

// PlayPercussion repeats an unpitched sound in a random rhythm.
func PlayPercussion(random Random, piece Piece, sound []float32, density, durationSec float64) []float32 {
	output := CreateSilence(durationSec)
	rhythm, rotation := chooseRhythm(random, density), Choose(random, 0, 2)
	for step, timeSec := range piece.iterateSteps(Choose(random, 0.25, 0.5, 0.5), durationSec) {
		if rhythm[(step+rotation)%patternLength] > 0 {
			addAt(output, sound, timeSec+random.Normal(0.006), random.LogNormal(0.25))
		}
	}
	return output
}
