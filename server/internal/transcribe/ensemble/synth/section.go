package synth

import (
	"slices"

	"gonum.org/v1/gonum/floats"
)

// Style is what the singers of one performance have in common. Pitches are in semitones.
type Style struct {
	// SingerCount is the number of singers on each line.
	SingerCount int
	// TimingSec and Intonation are the standard deviations of each singer's errors per note.
	TimingSec  float64
	Intonation float64
	// Vibrato is the typical amplitude, and Scoop the mean depth of a glide into a note.
	Vibrato  float64
	Scoop    float64
	TextSeed uint64
	Diction  Diction
}

// ChooseChoirStyle draws anything from a trained quartet to an amateur choir.
func ChooseChoirStyle(random Random) Style {
	return Style{
		SingerCount: Choose(random, 1, 1, 2, 3, 4, 4, 5),
		TimingSec:   random.Uniform(0.01, 0.045),
		Intonation:  random.Uniform(0.05, 0.22),
		Vibrato:     random.LogUniform(0.06, 0.7),
		Scoop:       random.LogUniform(0.2, 1.2),
		TextSeed:    random.Uint64(),
		Diction:     Choose(random, Words, Words, Words, Words, Words, Choose(random, Solfa, La, Vowel, Hum)),
	}
}

// ChooseSoloStyle draws the style of a lead singer.
func ChooseSoloStyle(random Random) Style {
	style := ChooseChoirStyle(random)
	style.SingerCount = 1
	style.Intonation = random.Uniform(0.08, 0.35)
	style.Scoop = random.Uniform(0.4, 1.8)
	return style
}

// Sing renders a section that sings line. It also returns the notes as performed: with the
// section's timing, and the median of its mean pitch contour.
func Sing(random Random, line Line, style Style, durationSec float64) ([]float32, Line) {
	output := CreateSilence(durationSec)
	if len(line) == 0 {
		return output, nil
	}
	syllables := make([]syllable, len(line))
	for index, note := range line {
		syllables[index] = style.Diction.pronounce(createSyllable(style.TextSeed, note.OnsetSec))
		if index > 0 && note.IsMelisma {
			syllables[index] = syllable{firstVowel: syllables[index-1].lastVowel, lastVowel: syllables[index-1].lastVowel}
		} else if index > 0 {
			syllables[index].consonantSec = min(syllables[index].consonantSec, 0.4*(note.OnsetSec-line[index-1].OnsetSec))
		}
	}
	line = addErrors(random, line, 0.7*style.TimingSec, 0.5*style.Intonation)
	meanPitch := make([]float64, len(output)/controlLength+2)
	for range style.SingerCount {
		singerLine := addErrors(random, line.Transpose(random.Normal(0.5*style.Intonation)), style.TimingSec, style.Intonation)
		controls := createVoiceControls(random, singerLine, syllables, style, len(meanPitch))
		Mix(output, style.Diction.render(random, controls, singerLine, syllables), random.Normal(2))
		floats.AddScaled(meanPitch, 1/float64(style.SingerCount), controls.pitch)
		if style.SingerCount == 1 {
			line = singerLine
		}
	}
	return output, labelSungNotes(line, syllables, meanPitch)
}

func labelSungNotes(line Line, syllables []syllable, pitchContour []float64) Line {
	labels := slices.Clone(line)
	for index := range labels {
		note := &labels[index]
		if index+1 < len(line) && syllables[index+1].consonantGain == 0 {
			note.OffsetSec = min(note.OffsetSec, line[index+1].OnsetSec-0.6*syllables[index+1].consonantSec)
		}
		if pitches := slices.Sorted(slices.Values(getControlSpan(pitchContour, note.OnsetSec, note.OffsetSec))); len(pitches) > 0 {
			note.MIDIPitch = pitches[len(pitches)/2]
		}
	}
	return labels
}

// addErrors moves onsets, phrase ends and pitches at random. Adjacent notes stay adjacent.
func addErrors(random Random, line Line, timingSec, intonation float64) Line {
	const minNoteSec = 0.06
	moved := slices.Clone(line)
	for index := range moved {
		note := &moved[index]
		note.MIDIPitch += random.Normal(intonation)
		note.OnsetSec += random.Normal(timingSec)
		if index > 0 {
			previous := &moved[index-1]
			note.OnsetSec = max(note.OnsetSec, previous.OnsetSec+minNoteSec)
			if !line.startsPhrase(index) || previous.OffsetSec > note.OnsetSec {
				previous.OffsetSec = note.OnsetSec
			}
		}
		note.OffsetSec = max(note.OffsetSec+random.Normal(1.5*timingSec), note.OnsetSec+minNoteSec)
	}
	return moved
}

// startsPhrase reports whether a rest precedes the note at index, which may be len(line).
func (line Line) startsPhrase(index int) bool {
	const minRestSec = 0.01
	return index == 0 || index == len(line) || line[index].OnsetSec-line[index-1].OffsetSec > minRestSec
}
