package rhythm

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/transcribe/singer"
)

func TestLastNoteOfALineIsCountedApartFromInnerNotes(t *testing.T) {
	counts := rewritingByTimeSig["4/4"].countMelody(singer.MustParseMelody("C4*2 D4*2 E4*3, D4 C4*4,"), 0)

	assert.Equal(t, map[int]float64{2 * quarterSteps: 1}, counts[formatPositionContext(quadruple, 0)])
	assert.Equal(t, map[int]float64{3 * quarterSteps: 1}, counts[formatCadenceContext(quadruple, 0)])
}
