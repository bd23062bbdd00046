package rhythm

import (
	"fmt"
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/prior"
)

// rewriting converts a written time signature to one of the decoder's metres.
type rewriting struct {
	metre       metre
	lengthScale float64
}

var rewritingByTimeSig = map[string]rewriting{
	"4/4": {quadruple, 1}, "2/2": {quadruple, 1}, "4/2": {quadruple, 0.5}, "2/4": {quadruple, 1},
	"3/4": {triple, 1}, "3/2": {triple, 0.5}, "3/8": {triple, 2}, "9/8": {triple, 2.0 / 3},
	"6/8": {compound, 1}, "6/4": {compound, 0.5}, "12/8": {compound, 1},
}

// CountTune counts the lengths, phrase ends and contours of a tune's melody, for the embedded priors.
// It returns nil for a tune without one regular metre.
func CountTune(tune score.Score) prior.Counts {
	rewriting, isKnown := rewritingByTimeSig[tune.TimeSig]
	if !isKnown || !tune.HasRegularBars() {
		return nil
	}
	return rewriting.countMelody(score.ListSounds(tune.Parts[0].Notes), tune.GetOpeningOffsetTicks())
}

func (rewriting rewriting) countMelody(melody []score.Sound, offsetTicks int) prior.Counts {
	counts, path := prior.Counts{}, rewriting.createPath(melody, offsetTicks)
	countLengths(counts, rewriting.metre, path)
	countContours(counts, rewriting.metre, path, melody)
	return counts
}

// createPath returns the states of the correct reading of melody, which starts offsetTicks into a bar.
func (rewriting rewriting) createPath(melody []score.Sound, offsetTicks int) []state {
	path := make([]state, len(melody))
	var current state
	for index, sound := range melody {
		step := int(math.Round(float64(sound.StartTick+offsetTicks) * rewriting.lengthScale / ticksPerStep))
		current.step, current.length = step, step-current.step
		if index == 0 || melody[index-1].LineEnd || melody[index-1].Fermata {
			current.phraseStartStep = step
		}
		path[index] = current
	}
	return path
}

func countLengths(counts prior.Counts, metre metre, path []state) {
	counts.Add(formatOpeningContext(metre), path[0].step%metre.barSteps, 1)
	for index, next := range path[1:] {
		current := &path[index]
		position, role := current.step%metre.barSteps, next.getPreviousRole()
		if !metre.isWritable(position, next.length) {
			continue
		}
		counts.Add(formatRoleContext(metre, position), int(role), 1)
		counts.Add(formatPhraseRoleContext(metre, current.getPhrasePosition(metre)), int(role), 1)
		if role == cadenceNote {
			counts.Add(formatCadenceContext(metre, position), next.length, 1)
		} else {
			counts.Add(formatPositionContext(metre, position), next.length, 1)
			counts.Add(formatLengthContext(metre, position, current.getContextLength()), next.length, 1)
		}
	}
}

func countContours(counts prior.Counts, metre metre, path []state, melody []score.Sound) {
	pitches := make([]float64, len(melody))
	for index, sound := range melody {
		pitches[index] = float64(sound.MIDIPitch)
	}
	for start, contour := range listContours(pitches) {
		for offset := range contourNoteCount {
			counts.Add(formatContourContext(offset, metre.getStress(path[start+offset].step)), contour, 1)
		}
	}
}

func formatOpeningContext(metre metre) string {
	return metre.timeSig + " first"
}

func formatRoleContext(metre metre, position int) string {
	return fmt.Sprintf("%s role at %d", metre.timeSig, position)
}

func formatPhraseRoleContext(metre metre, phrasePosition int) string {
	return fmt.Sprintf("%s role in phrase at %d", metre.timeSig, phrasePosition)
}

func formatCadenceContext(metre metre, position int) string {
	return fmt.Sprintf("%s cadence at %d", metre.timeSig, position)
}

func formatPositionContext(metre metre, position int) string {
	return fmt.Sprintf("%s at %d", metre.timeSig, position)
}

func formatLengthContext(metre metre, position, previousLength int) string {
	return fmt.Sprintf("%s at %d after %d", metre.timeSig, position, previousLength)
}

func formatContourContext(offset int, stress stress) string {
	return fmt.Sprintf("contour with stress %d on note %d", stress, offset)
}
