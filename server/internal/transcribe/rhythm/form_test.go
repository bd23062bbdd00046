package rhythm

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func sumProbabilities(expectation expectation) float64 {
	sum := 0.0
	for role := range roleCount {
		for length := range maxLengthSteps + 1 {
			sum += expectation.getProbability(length, role)
		}
	}
	return sum
}

func TestMoveProbabilitiesSumToOneInEveryStyle(t *testing.T) {
	const noteCount = 60
	phrase := []move{{length: quarterSteps}, {length: eighthSteps}, {length: eighthSteps}, {length: 2 * quarterSteps, role: cadenceNote}}
	for _, style := range getStyles() {
		latest := &hypothesis{}
		for index := range noteCount {
			assert.InDelta(t, 1, sumProbabilities(createExpectation(latest, style)), 1e-9, "%s, note %d", style.metre.timeSig, index)

			latest = &hypothesis{State: latest.State, Parent: latest}
			latest.State.advance(phrase[index%len(phrase)], index+1, steadyTiming)
		}
	}
}
