package notes

import (
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/transcribe/pitch"
)

// The columns of a row of features. The mel bands come first. Every value is of the order of 1.
const (
	loudnessFeature = bandCount + iota
	// shortLoudnessFeature covers one hop, so it shows brief dips between repeated notes.
	shortLoudnessFeature
	spectralChangeFeature
	bandRiseFeature
	bandFallFeature
	loudnessSlopeFeature
	voicingFeature
	periodicityFeature
	harmonicityFeature
	pitchHeightFeature
	// Each of pitchStepSpans has two columns: the step and its size.
	firstPitchStepFeature

	// FeatureCount is the length of a row.
	FeatureCount = firstPitchStepFeature + 2*len(pitchStepSpans)
)

// pitchStepSpans are the numbers of frames that are averaged before and after a frame.
// The longest is one cycle of vibrato.
var pitchStepSpans = [...]int{1, 2, 5, 9}

const (
	levelFeatureCount = shortLoudnessFeature + 1
	// Levels are relative to the mean power of the voiced frames, and have a floor at -60 dB.
	levelFloor = 1e-6
	// A level feature is 2 at that mean, and changes by 1 over levelUnitDB.
	levelUnitDB = 14.3
)

// ComputeFeatures returns the pitch of each frame, and the network's input: one row per frame.
func ComputeFeatures(samples []float32) ([]pitch.Frame, []float32) {
	features := make([]float32, pitch.CountFrames(samples)*FeatureCount)
	rows := slices.Collect(slices.Chunk(features, FeatureCount))
	meter := newTimbreMeter()
	frames := pitch.Track(samples, func(index int, magnitudes []float32) {
		meter.measure(rows[index], magnitudes)
		centre := index * pitch.HopLength
		hop := samples[max(0, centre-pitch.HopLength/2):min(len(samples), centre+pitch.HopLength/2)]
		rows[index][shortLoudnessFeature] = f32.SumOfSquares(hop) / pitch.HopLength
	})
	convertPowersToLevels(rows, frames)
	addLevelChanges(rows)
	addVoicing(rows, frames)
	addPitchSteps(rows, frames)
	return frames, features
}

func convertPowersToLevels(rows [][]float32, frames []pitch.Frame) {
	const minPowerSum = 1e-9
	powerSum, voicedCount := float32(minPowerSum), float32(1)
	for index, frame := range frames {
		if frame.IsVoiced() {
			powerSum += rows[index][loudnessFeature]
			voicedCount++
		}
	}
	for _, row := range rows {
		levels := row[:levelFeatureCount]
		f32.Affine(levels, levels, voicedCount/powerSum, levelFloor)
		f32.Log10(levels, levels)
		f32.Affine(levels, levels, 10/levelUnitDB, 2)
	}
}

func addLevelChanges(rows [][]float32) {
	changes := make([]float32, bandCount)
	for index := 1; index+1 < len(rows); index++ {
		before, row, after := rows[index-1], rows[index], rows[index+1]
		f32.Sub(changes, after[:bandCount], before[:bandCount])
		netChange := f32.Sum(changes)
		f32.ReLUInPlace(changes)
		rise := f32.Sum(changes)
		row[bandRiseFeature], row[bandFallFeature] = rise/6, (rise-netChange)/6
		row[loudnessSlopeFeature] = 3 * limitSoftly(4*(after[loudnessFeature]-before[loudnessFeature]))
	}
}

func addVoicing(rows [][]float32, frames []pitch.Frame) {
	const middleC = 60
	for index, frame := range frames {
		row := rows[index]
		row[periodicityFeature] = 2*frame.Periodicity - 1
		row[harmonicityFeature] = 0.1 / (1.05 - frame.Periodicity)
		if frame.IsVoiced() {
			row[voicingFeature], row[pitchHeightFeature] = 1, (frame.MIDIPitch-middleC)/24
		}
	}
}

// addPitchSteps compares the mean pitch after each frame with that before it.
// An unvoiced frame keeps the last pitch.
func addPitchSteps(rows [][]float32, frames []pitch.Frame) {
	firstVoiced := max(0, slices.IndexFunc(frames, pitch.Frame.IsVoiced))
	heldPitch, sums := frames[firstVoiced].MIDIPitch, make([]float64, len(frames)+1)
	for index, frame := range frames {
		if frame.IsVoiced() {
			heldPitch = frame.MIDIPitch
		}
		sums[index+1] = sums[index] + float64(heldPitch)
	}
	for index := 1; index < len(rows); index++ {
		for spanIndex, span := range pitchStepSpans {
			span = min(span, index, len(rows)-index)
			step := 3 * limitSoftly(float32(sums[index+span]-2*sums[index]+sums[index-span])/float32(span))
			column := firstPitchStepFeature + 2*spanIndex
			rows[index][column], rows[index][column+1] = step, max(step, -step)
		}
	}
}

// limitSoftly maps any value into (-1, 1), and halves small ones.
func limitSoftly(value float32) float32 {
	return value / (2 + max(value, -value))
}
