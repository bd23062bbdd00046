package ensemble

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/network"
	"dohray/server/internal/transcribe/performance"
)

const (
	rest           = 0
	lowestPitch    = 38
	pitchCount     = 48
	noteFrameCount = 12
)

func createEstimate(probabilityByPitch map[int]float32) network.Estimate {
	estimate := network.Estimate{
		Pitch:     make([]float32, pitchCount+1),
		Onset:     make([]float32, pitchCount),
		Deviation: make([]float32, pitchCount),
	}
	for pitch, probability := range probabilityByPitch {
		if pitch == rest {
			pitch = lowestPitch + pitchCount
		}
		estimate.Pitch[pitch-lowestPitch] = probability
	}
	return estimate
}

// createLine returns the estimates of a network that is certain of pitches and of their onsets.
func createLine(pitches ...int) line {
	result := line{lowestPitch: lowestPitch, tuning: make([]float64, len(pitches)*noteFrameCount)}
	for frame := range result.tuning {
		estimate := createEstimate(map[int]float32{pitches[frame/noteFrameCount]: 1})
		if frame%noteFrameCount < 2 {
			estimate.Onset = slices.Repeat([]float32{1}, pitchCount)
		}
		result.estimates = append(result.estimates, estimate)
	}
	return result
}

func createUncertainLine(probabilityByPitch map[int]float32) line {
	result := createLine(rest)
	for frame := range result.estimates {
		result.estimates[frame] = createEstimate(probabilityByPitch)
	}
	return result
}

func decodePitches(lines []line) [][]int {
	var pitches [][]int
	for _, line := range lines {
		pitches = append(pitches, roundPitches(line.decodeEvents()))
	}
	return pitches
}

func TestOneWrongFrameDoesNotBreakANote(t *testing.T) {
	held := createLine(60)
	held.estimates[6] = createEstimate(map[int]float32{60: 0.1, 72: 0.9})

	assert.Equal(t, []int{60}, roundPitches(held.decodeEvents()))
}

func TestFaintNoteIsPreferredToASlightlyLikelierRest(t *testing.T) {
	faint := createLine(62, 60, 64)
	for _, estimate := range faint.estimates[noteFrameCount:][:noteFrameCount] {
		estimate.Pitch[60-lowestPitch], estimate.Pitch[faint.getRestState()] = 0.45, 0.55
	}

	assert.Equal(t, []int{62, 60, 64}, roundPitches(faint.decodeEvents()))
}

func TestNoteBetweenSemitonesKeepsItsFractionalPitchAndConfidence(t *testing.T) {
	between := createUncertainLine(map[int]float32{60: 0.5, 61: 0.5})
	for _, estimate := range between.estimates {
		estimate.Deviation[60-lowestPitch], estimate.Deviation[61-lowestPitch] = 0.5, -0.5
	}

	events := between.decodeEvents()

	require.Len(t, events, 1)
	assert.InDelta(t, 60.5, events[0].MIDIPitch, 0.01)
	assert.InDelta(t, 1, events[0].Confidence, 0.01)
}

func TestPartsThatMoveBetweenLinesStayWhole(t *testing.T) {
	lines := []line{createLine(69, rest), createLine(65, 64), createLine(rest, 60), createLine(rest, rest)}

	assert.Equal(t, [][]int{{69, 64}, {65, 60}}, decodePitches(reduceLines(lines, 2)))
}

func TestNoteSharedBetweenTwoLinesIsKept(t *testing.T) {
	shared := map[int]float32{60: 0.45, rest: 0.55}
	lines := []line{createLine(69), createUncertainLine(shared), createUncertainLine(shared), createLine(rest)}

	assert.Equal(t, [][]int{{69}, {60}}, decodePitches(reduceLines(lines, 2)))
}

func TestMenWhoDoubleTheTuneUnderADuetAreNoThirdPart(t *testing.T) {
	lines := []line{createLine(69, 67), createLine(65, 64), createLine(57, 55)}

	assert.Equal(t, [][]int{{69, 67}, {65, 64}}, decodePitches(removeDoublings(lines)))
}

func TestBassThatMostlyHoldsTheAltosPitchClassIsItsOwnPart(t *testing.T) {
	lines := []line{createLine(60, 60, 60, 59, 60, 60), createLine(48, 48, 48, 43, 48, 48)}

	assert.Len(t, removeDoublings(lines), 2)
}

func TestUnisonStaysInTheUpperOctaveWhereOnlyTheLowerIsHeard(t *testing.T) {
	lines := []line{createLine(64, rest, 72), createLine(52, 55, 60)}

	assert.Equal(t, []int{64, 67, 72}, roundPitches(decodeUnison(lines, listChords(lines))))
}

func TestMensDuetIsNamedTenorAndBass(t *testing.T) {
	parts := nameParts([][]performance.NoteEvent{{{MIDIPitch: 58}}, {{MIDIPitch: 51}}})

	assert.Equal(t, []score.PartName{score.Tenor, score.Bass}, []score.PartName{parts[0].Name, parts[1].Name})
}
