package score_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
)

var (
	twoShortBars    = []score.Bar{{Number: 1, DurationBeats: 2}, {Number: 2, DurationBeats: 2}}
	soundAcrossBars = score.Sound{
		StartTick: score.TicksPerQuarter, DurationTicks: 2 * score.TicksPerQuarter, MIDIPitch: 60, Syllable: "Lord", Fermata: true,
	}
)

func TestFillBarsTiesASoundOverTheBarLineBetweenRests(t *testing.T) {
	assert.Equal(t, []score.Note{
		{Bar: 1, Beat: 0, DurationBeats: 1},
		{Bar: 1, Beat: 1, DurationBeats: 1, MIDIPitch: new(60), Tie: true, Syllable: "Lord"},
		{Bar: 2, Beat: 0, DurationBeats: 1, MIDIPitch: new(60), Fermata: true},
		{Bar: 2, Beat: 1, DurationBeats: 1},
	}, score.FillBars([]score.Sound{soundAcrossBars}, twoShortBars))
}

func TestListSoundsUndoesFillBars(t *testing.T) {
	sounds := []score.Sound{soundAcrossBars}

	assert.Equal(t, sounds, score.ListSounds(score.FillBars(sounds, twoShortBars)))
}

func TestHasRegularBars(t *testing.T) {
	tests := map[string]struct {
		barBeats []float64
		expected bool
	}{
		"pickup and short last bar": {[]float64{1, 4, 3}, true},
		"bar split at a line end":   {[]float64{4, 3, 1, 4}, true},
		"missing beat":              {[]float64{4, 3, 4}, false},
	}
	for name, test := range tests {
		written := score.Score{TimeSig: "4/4"}
		for _, beats := range test.barBeats {
			written.Bars = append(written.Bars, score.Bar{DurationBeats: beats})
		}

		assert.Equal(t, test.expected, written.HasRegularBars(), name)
	}
}
