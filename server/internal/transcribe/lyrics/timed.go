package lyrics

import (
	"math"
	"slices"

	"dohray/server/internal/score"
)

// A recognised word further than this from every onset is speech or a hallucination.
const maxWordDistanceSec = 1.5

// TimedWord is a recognised word with the time at which it starts.
type TimedWord struct {
	Text     string
	StartSec float64
}

// SetTimedWords returns the score with each word under the nearest note that has none yet.
// A word stays whole, because only the app splits words into syllables.
func (melody Melody) SetTimedWords(words []TimedWord) score.Score {
	sounds := slices.Clone(melody.sounds)
	for index := range len(sounds) - 1 {
		sounds[index].Slur = melody.isMelisma(index + 1)
	}
	index := 0
	for _, word := range words {
		getDistanceSec := func(index int) float64 { return math.Abs(melody.cues[index].onsetSec - word.StartSec) }
		for index+1 < len(sounds) && getDistanceSec(index+1) < getDistanceSec(index) {
			index++
		}
		if sounds[index].Syllable != "" && index+1 < len(sounds) && getDistanceSec(index+1) <= maxWordDistanceSec {
			index++
		}
		if sounds[index].Syllable != "" || getDistanceSec(index) > maxWordDistanceSec {
			continue
		}
		sounds[index].Syllable = word.Text
		if index > 0 {
			sounds[index-1].Slur = false
		}
	}
	return melody.replaceSounds(sounds)
}
