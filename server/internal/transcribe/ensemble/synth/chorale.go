package synth

import (
	"math"
	"slices"
)

var majorScale = []int{0, 2, 4, 5, 7, 9, 11}

// Chords are semitones above doh, with the root first.
var (
	diatonicChords = [][]int{
		{0, 4, 7}, {0, 4, 7}, {0, 4, 7}, {7, 11, 2}, {7, 11, 2}, {5, 9, 0}, {5, 9, 0},
		{9, 0, 4}, {9, 0, 4}, {2, 5, 9}, {2, 5, 9}, {4, 7, 11}, {7, 11, 2, 5},
	}
	colourChords = [][]int{
		{4, 8, 11}, {2, 6, 9}, {9, 1, 4}, {10, 2, 5}, {5, 8, 0}, {11, 2, 5}, {7, 0, 2}, {0, 2, 7},
		{2, 5, 9, 0}, {9, 0, 4, 7}, {0, 4, 7, 10}, {2, 6, 9, 0}, {4, 8, 11, 2}, {5, 9, 0, 4}, {8, 11, 2, 5},
	}
)

type voicing [VoiceCount]float64

// The centres of the voices' ranges.
var (
	mixedChoirCentres  = voicing{70, 64, 58, 50}
	mensChoirCentres   = voicing{63, 58, 54, 47}
	womensChoirCentres = voicing{73, 68, 63, 58}
)

const voicingAttemptCount = 60

// ComposeChorale generates at least durationSec of four-part harmony with passing notes,
// suspensions and phrase ends. doh is a fractional pitch class.
func ComposeChorale(random Random, doh, beatSec, durationSec float64) Piece {
	piece := ComposeProgression(random, doh, beatSec, durationSec, []float64{0.5, 1, 1, 1, 1, 1, 1.5, 2, 3})
	ornamentProbability := random.Uniform(0, 0.45)
	tieProbability := Choose(random, 0, 0, 0.3, 0.8)
	breathIndex := random.IntN(14)
	for ; breathIndex < len(piece.Lines[Soprano]); breathIndex += 6 + random.IntN(10) {
		fraction := random.Uniform(0.35, 0.8)
		for _, line := range piece.Lines {
			line[breathIndex].OffsetSec = interpolate(line[breathIndex].OnsetSec, line[breathIndex].OffsetSec, fraction)
		}
	}
	for voice, line := range piece.Lines {
		piece.Lines[voice] = tieRepeatedNotes(random, addOrnaments(random, line, doh, ornamentProbability), tieProbability)
	}
	return piece
}

// ComposeProgression generates block chords whose lengths in beats are drawn from chordBeats.
func ComposeProgression(random Random, doh, beatSec, durationSec float64, chordBeats []float64) Piece {
	centres := mixedChoirCentres
	if random.Bernoulli(0.1) {
		centres = Choose(random, mensChoirCentres, womensChoirCentres)
	}
	shift, spacing := random.Normal(2)-0.7, random.Normal(1)
	for voice := range centres {
		centres[voice] += shift + spacing*float64(Tenor-voice) + random.Normal(1.4)
	}
	piece := Piece{BeatSec: beatSec}
	pitches := centres
	chord := diatonicChords[0]
	for timeSec := 0.0; timeSec < durationSec; {
		if random.Bernoulli(0.85) {
			chord = Choose(random, Choose(random, diatonicChords, diatonicChords, diatonicChords, colourChords)...)
		}
		pitches = chooseVoicing(random, doh, chord, pitches, centres)
		endSec := timeSec + beatSec*Choose(random, chordBeats...)
		for voice, pitch := range pitches {
			piece.Lines[voice] = append(piece.Lines[voice], Note{OnsetSec: timeSec, OffsetSec: endSec, MIDIPitch: pitch})
		}
		timeSec = endSec
	}
	return piece
}

// chooseVoicing keeps the best of a few random voicings, so that unisons and crossings are rare
// but occur.
func chooseVoicing(random Random, doh float64, chord []int, previous, centres voicing) voicing {
	var targets, best voicing
	for voice := range targets {
		targets[voice] = interpolate(previous[voice], centres[voice], 0.3) + random.Normal(1.5)
	}
	bestCost := math.Inf(1)
	for range voicingAttemptCount {
		var candidate voicing
		var degrees [VoiceCount]int
		for voice := range candidate {
			degrees[voice] = Choose(random, chord...)
			if voice == Bass && random.Bernoulli(0.7) {
				degrees[voice] = chord[0]
			}
			candidate[voice] = moveToOctave(doh+float64(degrees[voice]), targets[voice]+random.Normal(2))
		}
		slices.Sort(degrees[:])
		missingCount := len(chord) - len(slices.Compact(degrees[:]))
		if cost := 6*float64(missingCount) + computeVoicingCost(candidate, targets); cost < bestCost {
			best, bestCost = candidate, cost
		}
	}
	return best
}

func computeVoicingCost(candidate, targets voicing) float64 {
	cost := 0.3 * math.Abs(candidate[Bass]-targets[Bass])
	for voice := range Bass {
		cost += math.Abs(candidate[voice] - targets[voice])
		switch interval := math.Round(candidate[voice] - candidate[voice+1]); {
		case interval < 0:
			cost += 8
		case interval == 0:
			cost += 1.5
		}
	}
	return cost
}

// addOrnaments splits notes into two with a passing or neighbour note, and delays others.
func addOrnaments(random Random, line Line, doh, probability float64) Line {
	const minDurationSec = 0.28
	var ornamented Line
	for index, note := range line {
		middleSec := interpolate(note.OnsetSec, note.OffsetSec, Choose(random, 0.5, 0.5, 0.5, 0.7))
		isInner := index > 0 && index+1 < len(line) && line[index-1].OffsetSec == note.OnsetSec
		switch {
		case !isInner || note.OffsetSec-note.OnsetSec < minDurationSec || !random.Bernoulli(probability):
			ornamented = append(ornamented, note)
		case random.Bernoulli(0.25):
			ornamented[len(ornamented)-1].OffsetSec = middleSec
			ornamented = append(ornamented, Note{middleSec, note.OffsetSec, note.MIDIPitch, true})
		default:
			direction := int(math.Copysign(1, line[index+1].MIDIPitch-note.MIDIPitch+random.Normal(1.5)))
			ornamented = append(ornamented, Note{note.OnsetSec, middleSec, note.MIDIPitch, false},
				Note{middleSec, note.OffsetSec, stepInScale(note.MIDIPitch, doh, direction), random.Bernoulli(0.7)})
		}
	}
	return ornamented
}

// tieRepeatedNotes joins repeated pitches: always within a melisma, and otherwise with probability.
func tieRepeatedNotes(random Random, line Line, probability float64) Line {
	const maxTiedSec = 5
	tied := Line{line[0]}
	for _, note := range line[1:] {
		previous := &tied[len(tied)-1]
		isRepeat := previous.OffsetSec == note.OnsetSec && math.Abs(previous.MIDIPitch-note.MIDIPitch) < 0.5
		if isRepeat && (note.IsMelisma || random.Bernoulli(probability) && note.OffsetSec-previous.OnsetSec < maxTiedSec) {
			previous.OffsetSec = note.OffsetSec
		} else {
			tied = append(tied, note)
		}
	}
	return tied
}

// stepInScale returns the next pitch of doh's major scale. direction is 1 or -1.
func stepInScale(pitch, doh float64, direction int) float64 {
	pitch += float64(direction)
	if !slices.Contains(majorScale, int(math.Round(pitch-doh))%12) {
		pitch += float64(direction)
	}
	return pitch
}
