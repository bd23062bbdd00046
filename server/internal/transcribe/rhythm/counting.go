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

// CountTune counts the lengths between the onsets of a tune's melody, for the embedded priors.
// It returns nil for a tune without one regular metre.
func CountTune(tune score.Score) prior.Counts {
	rewriting, isKnown := rewritingByTimeSig[tune.TimeSig]
	if !isKnown || !tune.HasRegularBars() {
		return nil
	}
	metre := rewriting.metre
	convertToSteps := func(tick int) int {
		return int(math.Round(float64(tick+tune.GetOpeningOffsetTicks()) * rewriting.lengthScale / ticksPerStep))
	}

	counts := prior.Counts{}
	melody := score.ListSounds(tune.Parts[0].Notes)
	position, previousLength := convertToSteps(melody[0].StartTick)%metre.barSteps, 0
	counts.Add(metre.timeSig+" first", position, 1)
	for index := 1; index < len(melody); index++ {
		length := convertToSteps(melody[index].StartTick) - convertToSteps(melody[index-1].StartTick)
		if metre.isWritable(position, length) {
			counts.Add(formatPositionContext(metre, position), length, 1)
			counts.Add(formatLengthContext(metre, position, previousLength), length, 1)
		}
		position, previousLength = (position+length)%metre.barSteps, length
	}
	counts.Add(metre.timeSig+" last", position, 1)
	return counts
}

func formatPositionContext(metre metre, position int) string {
	return fmt.Sprintf("%s at %d", metre.timeSig, position)
}

func formatLengthContext(metre metre, position, previousLength int) string {
	return fmt.Sprintf("%s at %d after %d", metre.timeSig, position, min(previousLength, maxContextLengthSteps))
}
