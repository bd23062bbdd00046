package rhythm

import (
	"math"

	"dohray/server/internal/transcribe/beam"
)

const (
	// Hypotheses merge when their tempos agree within about this ratio.
	tempoMergeRatio = 0.1
	// A reading with cadences held longer than this does not merge with one without, because its
	// first fermata costs more than the later ones.
	minHeldCadenceSec = 0.35
	// Neither the written nor the performed length is under this share of the other,
	// except that a quarter note or more can be held indefinitely.
	minPerformedRatio = 0.42
	// A move is not timed when it would miss the beam even at this probability density per second.
	maxTimingDensity = 4.0

	// These apply to every note that is tied over a bar line or a beat from a weaker position, or
	// ends on a sixteenth. Without them, an awkward figure would be almost free to repeat.
	barTieCost    = 2.2
	beatTieCost   = 0.8
	sixteenthCost = 0.15
)

// expansion offers the beam the successors of one hypothesis over one interval.
type expansion struct {
	style       *style
	beam        *beam.Search[state]
	parent      *hypothesis
	interval    *interval
	expectation expectation
	tempoClass  int
	// baseCost is shared by all successors, and a move under minProbability cannot stay in the beam.
	baseCost, minProbability float64
}

func (search *search) startExpansion(parent *hypothesis, interval *interval) expansion {
	logRelativeTempo := math.Log(60 / (parent.State.clock.stepSec * quarterSteps) / search.expectedTempoBPM)
	baseCost := parent.Cost + search.computeCostPerNote(&parent.State, logRelativeTempo)
	return expansion{
		style:          search.style,
		beam:           search.beam,
		parent:         parent,
		interval:       interval,
		expectation:    createExpectation(parent, search.style),
		tempoClass:     int(math.Floor(logRelativeTempo / tempoMergeRatio)),
		baseCost:       baseCost,
		minProbability: math.Exp(baseCost - search.beam.GetCostLimit()),
	}
}

// offerMoves tries each length that the interval could have, in each role, on and ahead of the beat.
func (expansion *expansion) offerMoves() {
	current := &expansion.parent.State
	for _, length := range expansion.listPlausibleLengths() {
		if current.anticipation > 0 && length%eighthSteps != 0 {
			// A syncopated note is not tied into sixteenths or triplets.
			continue
		}
		anticipationProbability := expansion.style.getAnticipationProbability(current, length)
		for role := range roleCount {
			probability := expansion.expectation.getProbability(length, role) * expansion.interval.roleLikelihoods[role]
			expansion.offerMove(move{length, 0, role}, probability*(1-anticipationProbability))
			if anticipationProbability > 0 {
				expansion.offerMove(move{length, eighthSteps, role}, probability*anticipationProbability)
			}
		}
	}
}

// listPlausibleLengths trims both ends of the writable lengths. It keeps at least one, and a
// quarter note where that is writable, which an anticipated onset needs.
func (expansion *expansion) listPlausibleLengths() []int {
	current := &expansion.parent.State
	performedSteps := (expansion.interval.end.TimeSec-current.clock.timeSec)/current.clock.stepSec - float64(current.anticipation)
	lengths := expansion.style.lengths[current.step%expansion.style.metre.barSteps].writable
	for len(lengths) > 1 && float64(lengths[0]) < min(quarterSteps, minPerformedRatio*performedSteps) {
		lengths = lengths[1:]
	}
	count := 1
	for count < len(lengths) && float64(lengths[count]) <= max(quarterSteps, performedSteps/minPerformedRatio) {
		count++
	}
	return lengths[:count]
}

// offerMove takes the probability of move apart from its timing.
func (expansion *expansion) offerMove(move move, probability float64) {
	if probability*maxTimingDensity < expansion.minProbability {
		return
	}
	current := &expansion.parent.State
	density, timing := current.assessTiming(expansion.interval, current.getWrittenLength(move.length, move.anticipation), move.role)
	if probability*density < expansion.minProbability {
		return
	}
	child := hypothesis{State: *current, Parent: expansion.parent}
	child.State.advance(move, expansion.interval.endIndex, timing)
	child.Cost = expansion.baseCost - math.Log(probability*density) + expansion.computePositionCost(move.length)
	expansion.beam.Add(expansion.computeMergeKey(&child.State), child)
}

// computePositionCost returns the cost of ending a note length steps after the parent's onset.
func (expansion *expansion) computePositionCost(length int) float64 {
	metre := expansion.style.metre
	position := expansion.parent.State.step % metre.barSteps
	cost := expansion.interval.stressCosts[metre.getStress(position+length)]
	if isTiedOver(metre.barSteps, position, length) {
		cost += barTieCost
	}
	if isTiedOver(metre.beatSteps, position, length) {
		cost += beatTieCost
	}
	if metre.getLevel(position+length) == sixteenthLevel {
		cost += sixteenthCost
	}
	return cost
}

// isTiedOver reports whether a note starts inside a unit of unitSteps and outlasts it.
func isTiedOver(unitSteps, position, length int) bool {
	offset := position % unitSteps
	return offset > 0 && offset+length > unitSteps
}

// computeMergeKey packs the values that most affect later costs into 10 bits each.
func (expansion *expansion) computeMergeKey(state *state) int {
	const fieldBits, fieldMask = 10, 1<<10 - 1
	key := state.anticipation << 2
	if state.levelsLengths {
		key |= 1
	}
	if state.cadenceExcessSec > minHeldCadenceSec {
		key |= 2
	}
	position := state.step % expansion.style.metre.barSteps
	for _, field := range [...]int{expansion.tempoClass, state.previousPhraseSteps, state.getPhraseSteps(), position, state.length} {
		key = key<<fieldBits | field&fieldMask
	}
	return key
}
