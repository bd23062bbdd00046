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

func TestOpeningCutsOneLongBarShort(t *testing.T) {
	chant := score.Score{Bars: []score.Bar{{Number: 1, DurationBeats: 1000}}, Parts: []score.Part{{Name: score.Melody}}}
	for beat := range 1000 {
		chant.Parts[0].Notes = append(chant.Parts[0].Notes, score.Note{Bar: 1, Beat: float64(beat), DurationBeats: 1})
	}

	opening := extractOpening(chant)

	assert.Len(t, opening.Parts[0].Notes, maxOpeningNoteCount)
	assert.NoError(t, ValidateScore(opening))
	assert.NoError(t, ValidateScore(chant))
}
