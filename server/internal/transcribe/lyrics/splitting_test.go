package lyrics

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dohray/server/internal/score"
)

func TestFindSplitTick(t *testing.T) {
	tests := map[string]struct {
		timeSig                                  string
		barBeats, startBeat, beats, expectedBeat float64
	}{
		"bar line before beat": {"4/4", 4, 3, 4, 4},
		"beat before eighth":   {"3/4", 3, 0, 3, 2},
		"dotted beat":          {"6/8", 3, 0, 3, 1.5},
		"eighth":               {"4/4", 4, 1, 1, 1.5},
		"too short":            {"4/4", 4, 1, 0.5, 0},
		"starts in a triplet":  {"4/4", 4, 2.0 / 3, 4.0 / 3, 0},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			written := score.Score{TimeSig: test.timeSig, Bars: []score.Bar{{DurationBeats: test.barBeats}}}
			sound := score.Sound{StartTick: score.ConvertBeatsToTicks(test.startBeat), DurationTicks: score.ConvertBeatsToTicks(test.beats)}

			tick, isFound := findSplitTick(written, sound)

			assert.Equal(t, test.expectedBeat > 0, isFound)
			assert.Equal(t, score.ConvertBeatsToTicks(test.expectedBeat), tick)
		})
	}
}
