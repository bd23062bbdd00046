package sheet

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
)

func TestOpeningEndsAfterFiveBarsOrSixteenNotes(t *testing.T) {
	for beatsPerBar, expectedBarCount := range map[int]int{2: 5, 4: 4, 12: 2, 24: 1} {
		opening := extractOpening(createContent(beatsPerBar).Score)

		assert.Len(t, opening.Bars, expectedBarCount)
		assert.NoError(t, ValidateScore(opening))
	}
}

func TestOpeningHasOnlyTheTopPartsMusic(t *testing.T) {
	opening := extractOpening(createWithSyllable(0, "word").Score)

	assert.Equal(t, []score.PartName{score.Soprano}, listPartNames(opening))
	assert.Empty(t, opening.Parts[0].Notes[0].Syllable)
}
