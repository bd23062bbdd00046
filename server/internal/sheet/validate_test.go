package sheet

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
)

func TestPickupOfTripletsIsValid(t *testing.T) {
	const third = 1.0 / 3
	notes := []score.Note{{DurationBeats: third}, {Beat: third, DurationBeats: third}, {Beat: 2 * third, DurationBeats: third}}

	assert.NoError(t, ValidateScore(score.Score{
		Bars:  []score.Bar{{Number: 0, DurationBeats: 1}},
		Parts: []score.Part{{Name: score.Melody, Notes: notes}},
	}))
}

func TestInconsistentScoreIsRefused(t *testing.T) {
	for expectedMessage, damage := range map[string]func(*score.Score){
		"at least one bar and one part":  func(s *score.Score) { s.Parts = nil },
		"bars[2] has number 7":           func(s *score.Score) { s.Bars[2].Number = 7 },
		"expected at most 100000":        func(s *score.Score) { s.Bars[2].DurationBeats = maxTotalBeats },
		"parts [S S]":                    func(s *score.Score) { s.Parts[1].Name = score.Soprano },
		"parts [melody A]":               func(s *score.Score) { s.Parts[0].Name = score.Melody },
		"part A does not fill bar 2":     func(s *score.Score) { s.Parts[1].Notes[5].DurationBeats = 0.5 },
		"shorter than one tick in bar 2": func(s *score.Score) { s.Parts[1].Notes[5].DurationBeats = 1e-9 },
		"4 notes after the last bar":     func(s *score.Score) { s.Bars = s.Bars[:5] },
	} {
		music := createContent(4).Score
		damage(&music)

		assert.ErrorContains(t, ValidateScore(music), expectedMessage)
	}
}
