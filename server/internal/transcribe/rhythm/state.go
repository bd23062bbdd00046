package rhythm

// state is the reading of one onset.
type state struct {
	onsetIndex int
	clock      clock
	midiPitch  float64
	// These count steps from the bar line, the previous onset and the start of the phrase.
	position, length, phraseSteps int
	followsFreeNote               bool
}

// advance moves the state over the interval, which is written with length steps, and returns
// the cost of the interval's timing and phrasing.
func (state *state) advance(interval *interval, length int, metre metre) float64 {
	cost := state.advanceClock(interval, length)
	state.phraseSteps += length
	if interval.endsPhrase {
		cost += computeCadenceCost(state.position, length, state.phraseSteps, metre)
		state.phraseSteps = 0
	}
	state.onsetIndex, state.midiPitch = interval.endIndex, interval.end.MIDIPitch
	state.position, state.length = (state.position+length)%metre.barSteps, length
	if state.position%metre.beatSteps != 0 {
		cost += interval.end.Accent
	}
	return cost
}

// advanceClock reads the note as steady or as free, whichever costs less, and returns that cost.
func (state *state) advanceClock(interval *interval, length int) float64 {
	predicted := state.clock.predict(float64(length))
	steadyCost := interval.steadyCost + predicted.computeOnsetCost(&interval.end)
	freeCost := interval.freeCost + computeFreeCost(interval.end.TimeSec-predicted.timeSec, predicted.timeSec-state.clock.timeSec)
	if length < quarterSteps {
		freeCost += shortFreeNoteCost
	}
	state.followsFreeNote = freeCost < steadyCost
	if state.followsFreeNote {
		state.clock = predicted.restart(interval.end.TimeSec)
		return freeCost
	}
	state.clock = predicted.correct(&interval.end)
	return steadyCost
}
