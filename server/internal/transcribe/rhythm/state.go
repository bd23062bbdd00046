package rhythm

// role says whether a note ends its phrase.
type role int

const (
	innerNote role = iota
	cadenceNote
	roleCount
)

const (
	// Previous lengths from this one up share one context.
	maxContextLengthSteps = 3 * quarterSteps
	// Later bars of a phrase share the contexts of the last two of these.
	phraseContextBarCount = 6
)

// state is the reading of one onset.
type state struct {
	onsetIndex int
	// step and phraseStartStep count from the bar line at or before the first onset.
	step, phraseStartStep int
	// length counts from the previous onset's step.
	length int
	// anticipation is how far ahead of step a syncopated onset is written.
	anticipation        int
	previousPhraseSteps int
	// timing says how the previous note was performed.
	timing timing
	performer
}

// move is the reading of the note between two onsets.
type move struct {
	length, anticipation int
	role                 role
}

// advance applies move to the written position. The performer follows in a separate step.
func (state *state) advance(move move, onsetIndex int, timing timing) {
	state.step += move.length
	state.length, state.anticipation = move.length, move.anticipation
	state.onsetIndex, state.timing = onsetIndex, timing
	if move.role == cadenceNote {
		state.previousPhraseSteps, state.phraseStartStep = state.getPhraseSteps(), state.step
	}
}

// getWrittenLength returns the steps from this onset as written to the next.
func (state *state) getWrittenLength(length, nextAnticipation int) int {
	return length + state.anticipation - nextAnticipation
}

func (state *state) getPhraseSteps() int {
	return state.step - state.phraseStartStep
}

// getPreviousRole returns the role of the note that ends at this onset.
func (state *state) getPreviousRole() role {
	if state.getPhraseSteps() == 0 {
		return cadenceNote
	}
	return innerNote
}

// getContextLength returns the previous length within the phrase, or 0 at its start.
func (state *state) getContextLength() int {
	return min(state.length, state.getPhraseSteps(), maxContextLengthSteps)
}

// getPhrasePosition counts steps from the bar line at or before the start of the phrase.
// Phrases with a pickup have a second range of positions, after those without.
func (state *state) getPhrasePosition(metre metre) int {
	rangeSteps, startPosition := phraseContextBarCount*metre.barSteps, state.phraseStartStep%metre.barSteps
	position := startPosition + state.getPhraseSteps()
	for position >= rangeSteps {
		position -= 2 * metre.barSteps
	}
	if startPosition > 0 {
		position += rangeSteps
	}
	return position
}
