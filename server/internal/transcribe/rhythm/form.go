package rhythm

// A tune tends to repeat the rhythm of a few bars earlier. These are the weights of copying the
// note 1, 2, 4 or 8 bars back, against a weight of 1 for following the style.
const (
	oneBarWeight    = 0.2
	twoBarsWeight   = 0.4
	fourBarsWeight  = 0.8
	eightBarsWeight = 0.5
	// otherPhraseFactor applies when that note is at another position in its phrase.
	otherPhraseFactor = 0.27
)

// A phrase tends to fill whole bars, so that the next one has the same pickup.
// A cadence that does so is this many times as likely as the counts say.
const wholeBarsFactor = 5.0

// precedent is an earlier note that the next may copy. Its weight is 0 when no note started there.
type precedent struct {
	length int
	role   role
	weight float64
}

// expectation is the probability distribution of the moves from one hypothesis. It sums to 1 in
// every style, which makes the costs of different metres comparable.
type expectation struct {
	// styleProbabilities is indexed by role and length.
	styleProbabilities    [roleCount][]float64
	styleWeights          [roleCount]float64
	precedents            [4]precedent
	totalWeight           float64
	phraseSteps, barSteps int
}

func createExpectation(latest *hypothesis, style *style) expectation {
	current, metre := &latest.State, style.metre
	lengths := &style.lengths[current.step%metre.barSteps]
	result := expectation{
		styleProbabilities: [...][]float64{innerNote: lengths.inner[current.getContextLength()], cadenceNote: lengths.cadence},
		precedents:         findPrecedents(latest, metre),
		totalWeight:        1,
		phraseSteps:        current.getPhraseSteps(),
		barSteps:           metre.barSteps,
	}
	for _, precedent := range result.precedents {
		result.totalWeight += precedent.weight
	}
	cadenceSum := 1.0
	for length := metre.barSteps - result.phraseSteps%metre.barSteps; length <= maxLengthSteps; length += metre.barSteps {
		cadenceSum += (wholeBarsFactor - 1) * lengths.cadence[length]
	}
	cadenceProbability := style.cadenceProbabilities[current.getPhrasePosition(metre)]
	result.styleWeights = [...]float64{innerNote: 1 - cadenceProbability, cadenceNote: cadenceProbability / cadenceSum}
	return result
}

func findPrecedents(latest *hypothesis, metre metre) (precedents [4]precedent) {
	// The state that ends a note holds its length and role.
	end := latest
	for index, weight := range [...]float64{oneBarWeight, twoBarsWeight, fourBarsWeight, eightBarsWeight} {
		startStep := latest.State.step - metre.barSteps<<index
		for end.Parent != nil && end.Parent.State.step > startStep {
			end = end.Parent
		}
		if end.Parent != nil && end.Parent.State.step == startStep {
			if end.Parent.State.getPhraseSteps() != latest.State.getPhraseSteps() {
				weight *= otherPhraseFactor
			}
			precedents[index] = precedent{end.State.length, end.State.getPreviousRole(), weight}
		}
	}
	return precedents
}

func (expectation *expectation) getProbability(length int, role role) float64 {
	weight := expectation.styleWeights[role] * expectation.styleProbabilities[role][length]
	if role == cadenceNote && (expectation.phraseSteps+length)%expectation.barSteps == 0 {
		weight *= wholeBarsFactor
	}
	for _, precedent := range &expectation.precedents {
		if precedent.length == length && precedent.role == role {
			weight += precedent.weight
		}
	}
	return weight / expectation.totalWeight
}
