package melody

import (
	"bytes"
	"encoding/binary"
	"math"
	"math/rand/v2"
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/prior"
)

const (
	// Stopping after a few epochs regularises the weights. Both were chosen by cross-validation.
	epochCount   = 4
	learningRate = 0.04
	// One hymn in twenty is minor, so each of them is an example this many times.
	minorRepeatCount = 2

	// Each counted distribution falls back on a less specific one, which counts as this many occurrences.
	fallbackWeight = 3
	// The share of recordings that start or stop elsewhere than the tune does.
	excerptProbability = 0.25
)

// line is one part of a tune.
type line struct {
	mode  Mode
	notes []Note
}

// example is a note to predict.
type example struct {
	context       Context
	intervalIndex int
}

// Train fits the models to those of tunes that end on their stated tonic. It is seeded.
func Train(tunes []score.Score) (*Models, error) {
	var linesByRole [roleCount][]line
	for _, tune := range tunes {
		for partIndex, part := range tune.Parts {
			if sounds := score.ListSounds(part.Notes); len(sounds) > 0 && tune.EndsOnTonic() {
				role := getRole(partIndex, part.Name)
				linesByRole[role] = append(linesByRole[role], createLine(tune.GetOpeningKey(), sounds))
			}
		}
	}

	var models Models
	one := binary.LittleEndian.AppendUint32(nil, math.Float32bits(1))
	if _, err := binary.Decode(bytes.Repeat(one, binary.Size(models)/len(one)), binary.LittleEndian, &models); err != nil {
		return nil, err
	}
	for role, lines := range linesByRole {
		models[role].Weights.fit(listExamples(lines))
		for mode := range ModeCount {
			models[role].estimateFrequencies(mode, countNotes(lines, mode))
		}
	}
	return &models, nil
}

func createLine(key score.Key, sounds []score.Sound) line {
	durations := make([]float64, len(sounds))
	for index, sound := range sounds {
		durations[index] = float64(sound.DurationTicks)
		if index+1 < len(sounds) {
			durations[index] = float64(sounds[index+1].StartTick - sound.StartTick)
		}
		if sound.Fermata {
			durations[index] *= 2
		}
	}
	line := line{mode: Major, notes: make([]Note, len(sounds))}
	if key.Mode == score.Minor {
		line.mode = Minor
	}
	var previous *Note
	for index, length := range ClassifyLengths(durations) {
		line.notes[index] = Note{Pitch: sounds[index].MIDIPitch - key.DohPitchClass(), Length: length, Previous: previous}
		previous = &line.notes[index]
	}
	return line
}

func listExamples(lines []line) []example {
	var examplesByMode [ModeCount][]example
	for _, line := range lines {
		meanPitch := 0.0
		for _, note := range line.notes {
			meanPitch += float64(note.Pitch) / float64(len(line.notes))
		}
		for _, note := range line.notes[1:] {
			latest := note.Previous
			context := Context{Mode: line.mode, Latest: latest, HeightSemitones: float64(latest.Pitch) - meanPitch, NextLength: note.Length}
			examplesByMode[line.mode] = append(examplesByMode[line.mode], example{context, getIntervalIndex(note.Pitch - latest.Pitch)})
		}
	}
	return append(examplesByMode[Major], slices.Repeat(examplesByMode[Minor], minorRepeatCount)...)
}

// fit maximises the likelihood of examples by stochastic gradient descent on the logarithms of the weights.
func (weights *Weights) fit(examples []example) {
	random := rand.New(rand.NewPCG(1, 1))
	for epoch := range epochCount {
		rate := learningRate * float64(epochCount-epoch) / epochCount
		for _, index := range random.Perm(len(examples)) {
			weights.update(examples[index], rate)
		}
	}
}

func (weights *Weights) update(example example, rate float64) {
	factors := weights.selectFactors(example.context)
	gradients := factors.multiply()
	gradients[example.intervalIndex]--
	for index, gradient := range gradients {
		change := float32(math.Exp(-rate * float64(gradient)))
		for factorIndex := range factors {
			factor := &factors[factorIndex]
			factor.row[factor.columns[index]] *= change
		}
	}
}

// countNotes counts the intervals of all lines, and the degrees of those in mode.
func countNotes(lines []line, mode Mode) prior.Counts {
	totals := prior.Counts{}
	for _, line := range lines {
		counts := prior.Counts{}
		for _, note := range line.notes[1:] {
			counts.Add("interval", getIntervalIndex(note.Pitch-note.Previous.Pitch), 1)
		}
		if line.mode == mode {
			for _, note := range line.notes {
				counts.Add("degree", GetDegree(note.Pitch), 1)
			}
			counts.Add("first", GetDegree(line.notes[0].Pitch), 1)
			counts.Add("last", GetDegree(line.notes[len(line.notes)-1].Pitch), 1)
		}
		totals.AddTune(counts)
	}
	return totals
}

func (model *Model) estimateFrequencies(mode Mode, counts prior.Counts) {
	intervals := counts.Estimate("interval", slices.Repeat([]float64{1}, intervalCount), fallbackWeight)
	degrees := counts.Estimate("degree", slices.Repeat([]float64{1}, DegreeCount), fallbackWeight)
	first := prior.Blend(counts.Estimate("first", degrees, fallbackWeight), degrees, excerptProbability)
	last := prior.Blend(counts.Estimate("last", degrees, fallbackWeight), degrees, excerptProbability)
	for degree := range DegreeCount {
		model.First[mode][degree], model.Last[mode][degree] = float32(first[degree]), float32(last[degree]/degrees[degree])
		generic := make([]float64, intervalCount)
		for index := range generic {
			generic[index] = intervals[index] * degrees[GetDegree(degree+index-maxInterval)]
		}
		for index, probability := range prior.Normalise(generic) {
			model.Generic[mode][degree][index] = float32(probability)
		}
	}
}
