package ensemble

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
)

func TestChoirGivesFourParts(t *testing.T) {
	samples := singPiece(createPiece(cadence, 0.8), 4)

	assert.Equal(t, nameVoices(cadence), detectPartPitches(t, samples))
}

func TestHeldChordGivesOneNoteInEachPartInItsOwnOctave(t *testing.T) {
	chord := voicePitches{{71}, {62}, {55}, {43}}

	samples := singPiece(createPiece(chord, 3), 4)

	assert.Equal(t, nameVoices(chord), detectPartPitches(t, samples))
}

func TestRepeatedChordsStaySeparate(t *testing.T) {
	chords := voicePitches{{72, 72, 72, 72}, {64, 64, 64, 64}, {55, 55, 55, 55}, {48, 48, 48, 48}}

	samples := singPiece(createPiece(chords, 0.7), 4)

	assert.Equal(t, nameVoices(chords), detectPartPitches(t, samples))
}

func TestSixteenFootPedalDoesNotLowerTheBass(t *testing.T) {
	piece, random := createPiece(cadence, 0.8), synth.NewRandom(1, 3)
	samples := singPiece(piece, 4)
	pedal, _ := synth.Play(random, piece.Lines[synth.Bass].Transpose(-12), synth.CreateOrgan(random), synth.OrganArticulation, piece.DurationSec())
	synth.Mix(samples, playOrgan(piece), 0)
	synth.Mix(samples, pedal, 0)

	assert.Equal(t, nameVoices(cadence), detectPartPitches(t, samples))
}

func TestMissingVoicesAreNotInvented(t *testing.T) {
	for name, voices := range map[string]voicePitches{
		"two parts":   {synth.Soprano: cadence[synth.Soprano], synth.Alto: cadence[synth.Alto]},
		"three parts": {synth.Soprano: cadence[synth.Soprano], synth.Alto: cadence[synth.Alto], synth.Bass: cadence[synth.Bass]},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, nameVoices(voices), detectPartPitches(t, singPiece(createPiece(voices, 0.8), 4)))
		})
	}
}

func TestUnisonInOctavesGivesOnlyTheMelody(t *testing.T) {
	piece := createPiece(voicePitches{tune}, 0.8)
	piece.Lines[synth.Bass] = piece.Lines[synth.Soprano].Transpose(-12)

	assert.Equal(t, map[score.PartName][]int{score.Melody: tune}, detectPartPitches(t, singPiece(piece, 4)))
}

func TestEventsFollowASinkingChoir(t *testing.T) {
	var voices voicePitches
	for voice, pitches := range cadence {
		voices[voice] = slices.Repeat(pitches[1:], 8)
	}
	piece := createPiece(voices, 0.8)
	piece = piece.Detune(-0.4, -1/piece.DurationSec())

	parts, err := DetectParts(t.Context(), singPiece(piece, 3))

	require.NoError(t, err)
	require.Len(t, parts, synth.VoiceCount)
	for voice, part := range parts {
		assert.Empty(t, listMissedNotes(piece.Lines[voice], part.Events), "part %s", part.Name)
		assert.Len(t, part.Events, len(piece.Lines[voice]), "part %s", part.Name)
	}
}

func TestNoiseLowersConfidence(t *testing.T) {
	samples := singPiece(createPiece(cadence, 0.8), 4)
	clean, err := DetectParts(t.Context(), samples)
	require.NoError(t, err)
	synth.AddNoise(synth.NewRandom(1, 4), samples, 0)

	noisy, err := DetectParts(t.Context(), samples)

	require.NoError(t, err)
	assert.Less(t, sumConfidentSec(noisy[0].Events), sumConfidentSec(clean[0].Events))
}

func TestMostOfASungMelodyIsFoundBelowTheAccompanimentsTopLine(t *testing.T) {
	song := createPiece(voicePitches{tune}, 0.8)
	samples := singPiece(song, 1)
	synth.Mix(samples, playOrgan(createPiece(voicePitches{{76, 74}, {72, 71}, {55, 55}, {48, 43}}, 2.8)), -3)

	melody, err := DetectMelody(t.Context(), samples)

	require.NoError(t, err)
	assert.LessOrEqual(t, len(listMissedNotes(song.Lines[synth.Soprano], melody.Events)), 1)
	assert.Subset(t, tune, roundPitches(removeScoops(melody.Events)))
}

func TestInstrumentalIntroductionIsLeftOutOfASungMelody(t *testing.T) {
	const introductionSec = 6.6
	introduction := synth.CreateSilence(introductionSec)
	synth.Mix(introduction, playOrgan(createPiece(cadence, 0.8)), 0)

	melody, err := DetectMelody(t.Context(), slices.Concat(introduction, singPiece(createPiece(voicePitches{tune}, 0.8), 1)))

	require.NoError(t, err)
	require.Equal(t, tune, roundPitches(removeScoops(melody.Events)))
	assert.InDelta(t, introductionSec+marginSec, melody.Events[0].OnsetSec, 0.1)
}

func TestMelodyOfAChoirIsItsSoprano(t *testing.T) {
	assert.Equal(t, cadence[synth.Soprano], detectMelodyPitches(t, singPiece(createPiece(cadence, 0.8), 4)))
}

func TestMelodyOfKeyboardChordsIsTheirTopLine(t *testing.T) {
	chords := voicePitches{{67, 69, 71, 72}, {64, 65, 62, 64}, {60, 60, 55, 55}, {48, 53, 43, 48}}
	random := synth.NewRandom(1, 2)
	samples, _ := synth.PlayAllVoices(random, createPiece(chords, 0.8), synth.CreateWind(random), synth.StruckArticulation, 4)

	assert.Equal(t, chords[synth.Soprano], detectMelodyPitches(t, samples))
}

func TestUnpitchedAudioGivesNoNotes(t *testing.T) {
	noise := synth.CreateSilence(4)
	synth.AddNoise(synth.NewRandom(1, 5), noise, 40)
	for name, samples := range map[string][]float32{"one sample": {0.5}, "silence": synth.CreateSilence(2), "noise": noise} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, detectPartPitches(t, samples))
			assert.Empty(t, detectMelodyPitches(t, samples))
		})
	}
}

func createLongestRecording() []float32 {
	return singPiece(synth.ComposeChorale(synth.NewRandom(1, 6), 0, 0.6, audio.MaxDurationSec), 2)[:audio.MaxDurationSec*audio.SampleRate]
}

func BenchmarkDetectParts(b *testing.B) {
	samples := createLongestRecording()
	b.ReportAllocs()
	for b.Loop() {
		_, err := DetectParts(b.Context(), samples)
		require.NoError(b, err)
	}
}
