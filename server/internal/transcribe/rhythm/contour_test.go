package rhythm

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLeapToARepeatedNoteSuggestsADownbeat(t *testing.T) {
	costs := computeStressCosts([]Onset{{MIDIPitch: 55}, {MIDIPitch: 60}, {MIDIPitch: 60}})

	assert.Less(t, costs[1][downbeatStress], costs[1][weakStress])
}
