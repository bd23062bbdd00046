package melody

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/singer"
)

// predictAfter takes pitches in semitones above doh, all of one length.
func predictAfter(model *Model, mode Mode, pitches ...int) *Distribution {
	var latest *Note
	for _, pitch := range pitches {
		latest = &Note{Pitch: pitch, Length: typical, Previous: latest}
	}
	return new(model.Predict(Context{Mode: mode, Latest: latest, NextLength: typical}))
}

func TestProbabilitiesSumToOne(t *testing.T) {
	var sum float32
	for _, probability := range predictAfter(GetModel(0, score.Melody), Major, 0, 19, -30) {
		sum += probability
	}

	assert.InDelta(t, 1, sum, 1e-5)
}

func TestSeRisesToLahInMinor(t *testing.T) {
	distribution := predictAfter(GetModel(0, score.Melody), Minor, 11, 9, 8)

	assert.InDelta(t, slices.Max(distribution[:]), distribution.GetProbability(1), 0)
}

func TestEarlierPassageMakesItsContinuationLikelier(t *testing.T) {
	model := GetModel(0, score.Melody)

	first := predictAfter(model, Major, 0, 4, 2).GetProbability(7)
	repeated := predictAfter(model, Major, 0, 4, 2, 9, 7, 0, 4, 2).GetProbability(7)

	assert.Greater(t, repeated, 2*first)
}

func TestBassLeapsFromSohToDohMoreOftenThanTheAlto(t *testing.T) {
	bass := predictAfter(GetModel(3, score.Bass), Major, 5, 7).GetProbability(-7)
	alto := predictAfter(GetModel(1, score.Alto), Major, 5, 7).GetProbability(-7)

	assert.Greater(t, bass, 2*alto)
}

func TestLengthsAreRelativeToTheMedian(t *testing.T) {
	lengths := ClassifyLengths([]float64{0.3, 0.58, 0.6, 0.62, 0.9, 1.2, 1.8})

	assert.Equal(t, []Length{short, typical, typical, typical, long, long, veryLong}, lengths)
}

func TestTrainLearnsTheIntervalsOfItsTunes(t *testing.T) {
	bars := []score.Bar{{Number: 1, DurationBeats: 4}}
	notes := score.FillBars(singer.MustParseMelody("E4 D4 G#4 C4"), bars)
	tune := score.Score{Mode: score.Major, TimeSig: "4/4", Bars: bars, Parts: []score.Part{{Name: score.Melody, Notes: notes}}}

	models, err := Train(slices.Repeat([]score.Score{tune}, 20))

	require.NoError(t, err)
	assert.Greater(t, predictAfter(&models[topRole], Major, 4, 2).GetProbability(6), 0.5)
}
