package notes

import (
	"math"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/pitch"
)

// The bands of a performance.Vowel are centred on every third mel band from about 400 Hz.
// They are wider than the spacing of the harmonics, so the pitch barely changes their levels.
const (
	firstVowelBandIndex = 4
	vowelBandSpacing    = 3
)

// addVowels sets the Vowel of each event from the rows of features that it covers.
func addVowels(events []performance.NoteEvent, features []float32) {
	for index, event := range events {
		start, end := int(event.OnsetSec/pitch.FrameSec), int(math.Round(event.OffsetSec/pitch.FrameSec))
		var levelsDB [bandCount]float32
		for row := start; row < end; row++ {
			f32.AddScaled(levelsDB[:], levelUnitDB/float32(end-start), features[row*FeatureCount:][:bandCount])
		}
		events[index].Vowel = measureVowel(levelsDB)
	}
}

func measureVowel(levelsDB [bandCount]float32) performance.Vowel {
	var vowel performance.Vowel
	for index := range vowel {
		centre, power := firstVowelBandIndex+index*vowelBandSpacing, 0.0
		for offset := 1 - vowelBandSpacing; offset < vowelBandSpacing; offset++ {
			weight := vowelBandSpacing - math.Abs(float64(offset))
			power += weight * math.Exp(float64(levelsDB[centre+offset])*math.Ln10/10)
		}
		vowel[index] = float32(10 * math.Log10(power))
	}
	f32.AddScalar(vowel[:], vowel[:], -f32.Mean(vowel[:]))
	return vowel
}
