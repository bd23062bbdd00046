package notes_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/audio"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/notes"
	"dohray/server/internal/transcribe/singer"
)

const scale = "C4 D4 E4 F4 G4*2"

var scalePitches = []int{60, 62, 64, 65, 67}

// renderContour returns a tone with a few harmonics between two silences.
func renderContour(durationSec float64, getPitch func(timeSec float64) float64) []float32 {
	tone, phase := synth.CreateSilence(durationSec), 0.0
	for index := range tone {
		phase += 2 * math.Pi * audio.ConvertMIDIToHz(getPitch(float64(index)/audio.SampleRate)) / audio.SampleRate
		tone[index] = float32(0.2*math.Sin(phase) + 0.1*math.Sin(2*phase) + 0.05*math.Sin(3*phase))
	}
	return slices.Concat(synth.CreateSilence(0.3), tone, synth.CreateSilence(0.3))
}

func detectPitches(samples []float32) []int {
	var pitches []int
	for _, event := range notes.Detect(samples) {
		pitches = append(pitches, int(math.Round(event.MIDIPitch)))
	}
	return pitches
}

func TestWideVibratoIsOneNote(t *testing.T) {
	samples := renderContour(2, func(timeSec float64) float64 { return 69 + 0.8*math.Sin(2*math.Pi*6*timeSec) })

	assert.Equal(t, []int{69}, detectPitches(samples))
}

func TestRepeatedSyllablesAreSeparateNotes(t *testing.T) {
	assert.Equal(t, []int{69, 69, 69, 69}, detectPitches(singer.SingCarefully("A4 A4 A4 A4", 100)))
}

func TestPitchStepsWithoutArticulationAreSeparateNotes(t *testing.T) {
	samples := renderContour(2.5, func(timeSec float64) float64 { return float64(scalePitches[int(2*timeSec)]) })

	assert.Equal(t, scalePitches, detectPitches(samples))
}

func TestScoopBelongsToItsNote(t *testing.T) {
	samples := renderContour(1, func(timeSec float64) float64 { return 64 - 3*math.Exp(-timeSec/0.07) })

	assert.Equal(t, []int{64}, detectPitches(samples))
}

func TestPitchBetweenSemitonesStaysFractional(t *testing.T) {
	events := notes.Detect(renderContour(1, func(float64) float64 { return 57.4 }))

	require.Len(t, events, 1)
	assert.InDelta(t, 57.4, events[0].MIDIPitch, 0.03)
}

func TestSoloOnOneVowelHasNoExtraOrOverlappingNotes(t *testing.T) {
	random := synth.NewRandom(1, 1)
	style := singer.ChooseAmateurStyle(random, 80)
	style.Voice.Diction = synth.Vowel
	samples, performed := singer.Sing(random, singer.MustParseMelody(scale), style)
	singer.RecordOnPhone(random, samples)

	events := notes.Detect(samples)

	require.Len(t, events, len(performed))
	for index := 1; index < len(events); index++ {
		assert.LessOrEqual(t, events[index-1].OffsetSec, events[index].OnsetSec)
	}
}

func TestSpeechBeforeTheSongIsLeftOut(t *testing.T) {
	speech := renderContour(1.5, func(timeSec float64) float64 { return 60 - 2*timeSec - 20*math.Mod(timeSec, 0.21) })

	assert.Equal(t, scalePitches, detectPitches(slices.Concat(speech, singer.SingCarefully(scale, 90))))
}

func TestCoughIsLeftOut(t *testing.T) {
	cough := renderContour(0.2, func(timeSec float64) float64 { return 62 - 35*timeSec })
	synth.AddNoise(synth.NewRandom(1, 1), cough[audio.SampleRate/4:audio.SampleRate/2], 0)

	assert.Equal(t, scalePitches, detectPitches(slices.Concat(singer.SingCarefully(scale, 90), cough)))
}

func TestDistantVoiceIsLeftOut(t *testing.T) {
	distant := singer.SingCarefully("A3 B3", 90)
	synth.SetPeak(distant, 0.015)

	assert.Equal(t, scalePitches, detectPitches(slices.Concat(singer.SingCarefully(scale, 90), distant)))
}

func TestInputShorterThanAFrameHasNoNotes(t *testing.T) {
	assert.Empty(t, notes.Detect([]float32{0.5, -0.5}))
}

func TestBriefSoundBeforeTheSongIsLeftOut(t *testing.T) {
	squeak := renderContour(0.08, func(float64) float64 { return 66 })

	assert.Equal(t, scalePitches, detectPitches(slices.Concat(squeak, singer.SingCarefully(scale, 90))))
}

func TestStaccatoNotesAreKept(t *testing.T) {
	var samples []float32
	for _, midiPitch := range scalePitches {
		samples = append(samples, renderContour(0.1, func(float64) float64 { return float64(midiPitch) })...)
	}

	assert.Equal(t, scalePitches, detectPitches(samples))
}

func TestSixteenthAfterADottedEighthIsKept(t *testing.T) {
	assert.Equal(t, []int{60, 62, 64, 65, 67, 69}, detectPitches(singer.SingCarefully("C4 D4 E4*3/4 F4/4 G4 A4", 80)))
}
