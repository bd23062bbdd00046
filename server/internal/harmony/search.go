package harmony

import (
	"cmp"
	"math"
	"slices"

	"dohray/server/internal/harmony/chord"
	"dohray/server/internal/harmony/progression"
)

const (
	beamWidth = 32
	// voiceLeadingWeight scales the voicing and motion costs against the chord model's.
	voiceLeadingWeight = 0.6
	// offBeatRevoicingCost is charged for rearranging an unchanged chord off the beat.
	offBeatRevoicingCost = 2
	// staticBassCost is charged for a third bass note on one degree, unless it is off the beat.
	staticBassCost     = 1.3
	weakCadenceCost    = 2
	nonTonicEndingCost = 10
	// beamMargin is how far behind the best hypothesis another may be and still be extended.
	beamMargin = 6
)

// hypothesis is the best harmonisation so far that ends in one voicing.
type hypothesis struct {
	previous   *hypothesis
	chordIndex int
	voicing    voicing
	cost       float64
}

// searchVoicings runs a beam search over chords and voicings through the whole melody, and
// returns the harmonised notes with their voicings. It omits a note that is too low to
// have a voicing without crossing or parallels, so the lower parts rest there.
func searchVoicings(model *progression.Model, notes []progression.Note) (harmonised []progression.Note, voicings []voicing) {
	beam := []hypothesis{{chordIndex: progression.NoChord}}
	for index, note := range notes {
		if extended := extendBeam(model, beam, notes, index); len(extended) > 0 {
			beam, harmonised = extended, append(harmonised, note)
		}
	}
	for best := &beam[0]; best.previous != nil; best = best.previous {
		voicings = append(voicings, best.voicing)
	}
	slices.Reverse(voicings)
	return harmonised, voicings
}

func extendBeam(model *progression.Model, beam []hypothesis, notes []progression.Note, index int) []hypothesis {
	note := notes[index]
	var extended []hypothesis
	bestCost := math.Inf(1)
	for _, option := range listChordOptions(model, beam, notes, index) {
		if option.minCost > bestCost+beamMargin {
			break
		}
		for candidate := range iterateVoicings(note, model.Chords[option.chordIndex]) {
			next := hypothesis{chordIndex: option.chordIndex, voicing: candidate, cost: bestCost + beamMargin}
			if next.connect(model, beam, option.costs, note.Accent); next.previous != nil {
				extended, bestCost = append(extended, next), min(bestCost, next.cost)
			}
		}
	}
	slices.SortFunc(extended, func(left, right hypothesis) int { return cmp.Compare(left.cost, right.cost) })
	return slices.Clone(extended[:min(len(extended), beamWidth)])
}

// chordOption is a chord for the next note, before it is voiced.
type chordOption struct {
	chordIndex int
	// costs holds the total cost of reaching the chord from each hypothesis of the beam.
	costs   []float64
	minCost float64
}

// listChordOptions returns the chords that notes[index] permits, cheapest first.
func listChordOptions(model *progression.Model, beam []hypothesis, notes []progression.Note, index int) []chordOption {
	note := notes[index]
	melodyWeights := model.SumWeights(progression.ListMelodyFeatures(notes, index))
	costsAfterChord := map[int][]float64{}
	for _, from := range beam {
		if costsAfterChord[from.chordIndex] == nil {
			costsAfterChord[from.chordIndex] = model.ComputeCosts(note, melodyWeights, from.chordIndex)
		}
	}
	var options []chordOption
	for chordIndex, harmony := range model.Chords {
		if harmony.GetMember(note.Degree) == chord.NonMember && !note.CanBeDissonant() {
			continue
		}
		cadenceCost := computeCadenceCost(note, harmony, index == len(notes)-1)
		costs := make([]float64, len(beam))
		for beamIndex, from := range beam {
			costs[beamIndex] = from.cost + costsAfterChord[from.chordIndex][chordIndex] + cadenceCost
		}
		options = append(options, chordOption{chordIndex, costs, slices.Min(costs)})
	}
	slices.SortFunc(options, func(left, right chordOption) int { return cmp.Compare(left.minCost, right.minCost) })
	return options
}

// computeCadenceCost asks for a root-position triad at the end of a phrase, and the tonic at the last.
func computeCadenceCost(note progression.Note, harmony chord.Chord, isLastNote bool) float64 {
	isStable := harmony.IsConsonant() && harmony.Bass == chord.Root
	isTonic := harmony.RootDegree == chord.GetDegree(note.Key.Tonic, note.Key.DohPitchClass())
	cost := 0.0
	if note.EndsPhrase && !isStable {
		cost += weakCadenceCost
	}
	if isLastNote && (!isStable || !isTonic) {
		cost += nonTonicEndingCost
	}
	return cost
}

// connect links next to the hypothesis of beam that gives it the lowest cost, if that is below next.cost.
func (next *hypothesis) connect(model *progression.Model, beam []hypothesis, chordCosts []float64, accent progression.Accent) {
	for beamIndex, cost := range chordCosts {
		from := &beam[beamIndex]
		cost += voiceLeadingWeight * getVoicingCost(from, next, accent)
		if accent != progression.OffBeat && next.hasBassOf(from) && from.hasBassOf(from.previous) {
			cost += voiceLeadingWeight * staticBassCost
		}
		if cost < next.cost && from.chordIndex != progression.NoChord {
			changesRoot := model.Chords[from.chordIndex].RootDegree != model.Chords[next.chordIndex].RootDegree
			cost += voiceLeadingWeight * computeMotionCost(&from.voicing, &next.voicing, changesRoot)
		}
		if cost < next.cost {
			next.previous, next.cost = from, cost
		}
	}
}

func (next *hypothesis) hasBassOf(other *hypothesis) bool {
	return other.chordIndex != progression.NoChord && (next.voicing.tones[bass].pitch-other.voicing.tones[bass].pitch)%octave == 0
}

func getVoicingCost(from, to *hypothesis, accent progression.Accent) float64 {
	switch {
	case from.chordIndex != to.chordIndex || accent != progression.OffBeat:
		return to.voicing.cost
	case slices.Equal(from.voicing.tones[alto:], to.voicing.tones[alto:]):
		// Lower parts that hold through an off-beat note were rated when they began.
		return 0
	default:
		return to.voicing.cost + offBeatRevoicingCost
	}
}
