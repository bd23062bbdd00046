package transcribe_test

import (
	"context"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/audio"
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/performance"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/internal/transcribe/whisper"
)

const (
	majorTune  = "G4 G4 A4 B4 D5 C5 B4*2, C5 B4 A4 G4 A4 F#4 G4*2,"
	majorSolfa = "d d r m s f m f m r d r t d"
	majorWords = "Sing a new song all the earth\nsing with glad-ness ev-er-more"
)

func analyse(t *testing.T, samples []float32, options transcribe.Options) score.Score {
	t.Helper()
	result, err := transcribe.AnalyseSamples(t.Context(), samples, options)
	require.NoError(t, err)
	return result.Score
}

func formatSolfa(written score.Score) string {
	names := strings.Fields("d de r ma m f fe s se l ta t")
	var syllables []string
	for _, sound := range score.ListSounds(written.Parts[0].Notes) {
		syllables = append(syllables, names[(sound.MIDIPitch-written.GetOpeningKey().DohPitchClass())%12])
	}
	return strings.Join(syllables, " ")
}

func TestRecordingIsWrittenInItsKey(t *testing.T) {
	path := filepath.Join(t.TempDir(), "voice-note.opus")
	require.NoError(t, audio.WriteFile(t.Context(), path, singer.SingCarefully(majorTune, 96)))

	result, err := transcribe.AnalyseFile(t.Context(), path, transcribe.Options{})

	require.NoError(t, err)
	assert.Equal(t, score.Key{Tonic: 7, Mode: score.Major}, result.Score.GetOpeningKey())
	assert.Equal(t, majorSolfa, formatSolfa(result.Score))
}

func TestSixteenthAmongLongNotesIsWritten(t *testing.T) {
	samples := singer.SingCarefully("C4 D4 E4*3/4~ F4/4 G4 A4 F4 G4*2, F4 E4 D4*3/4~ E4/4 D4 C4*4,", 85)

	assert.Equal(t, "d r m f s l f s f m r m r d", formatSolfa(analyse(t, samples, transcribe.Options{})))
}

func TestMinorMelodyHasLahAsTonicAndSeAsLeadingNote(t *testing.T) {
	samples := singer.SingCarefully("A3 B3 C4 D4 E4 F4 E4*2, D4 C4 B3 A3 B3 G#3 A3*2", 96)

	written := analyse(t, samples, transcribe.Options{})

	assert.Equal(t, score.Key{Tonic: 9, Mode: score.Minor}, written.GetOpeningKey())
	assert.Equal(t, "l t d r m f m r d t l t se l", formatSolfa(written))
}

func TestSolfaDoesNotDependOnTheVoice(t *testing.T) {
	tests := map[string]struct {
		diction   synth.Diction
		semitones float64
	}{
		"words":     {synth.Words, -5},
		"humming":   {synth.Hum, -7},
		"whistling": {synth.Whistle, 22},
		"low bass":  {synth.La, -26},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			random, style := synth.NewRandom(1, 1), singer.NewCarefulStyle(96)
			style.Voice.Diction, style.TuningSemitones = test.diction, test.semitones
			samples, _ := singer.Sing(random, singer.MustParseMelody(majorTune), style)
			singer.RecordOnPhone(random, samples)

			assert.Equal(t, majorSolfa, formatSolfa(analyse(t, samples, transcribe.Options{})))
		})
	}
}

func TestDriftOverThreeMinutesLeavesTheSolfaUnchanged(t *testing.T) {
	const verseCount = 17
	style := singer.NewCarefulStyle(92)
	style.TuningSemitones, style.DriftSemitones = -0.4, -1
	samples, _ := singer.Sing(synth.NewRandom(1, 1), singer.MustParseMelody(strings.Repeat(majorTune+" ", verseCount)), style)

	written := analyse(t, samples, transcribe.Options{})

	assert.Equal(t, strings.Repeat(majorSolfa+" ", verseCount), formatSolfa(written)+" ")
}

func TestSlowTripleTimeKeepsItsTempoAndPickup(t *testing.T) {
	samples := singer.SingCarefully("G3 C4*2 E4 G4*2 E4 F4 E4 D4 E4*2, G3 C4*2 D4 E4*2 F4 E4*2 D4 C4*2", 72)

	written := analyse(t, samples, transcribe.Options{})

	assert.Equal(t, "3/4", written.TimeSig)
	assert.InDelta(t, 72, written.TempoBPM, 1)
	assert.Equal(t, score.Bar{Number: 0, DurationBeats: 1}, written.Bars[0])
}

func TestOneVowelOverThreePitchesIsSlurred(t *testing.T) {
	written := analyse(t, singer.SingCarefully("C4~ D4~ C4*2", 96), transcribe.Options{})

	var slurs []bool
	for _, sound := range score.ListSounds(written.Parts[0].Notes) {
		slurs = append(slurs, sound.Slur)
	}
	assert.Equal(t, []bool{true, true, false}, slurs)
}

func TestLeadingSilenceIsNotWritten(t *testing.T) {
	samples := slices.Concat(synth.CreateSilence(8), singer.SingCarefully(majorTune, 96))

	first := analyse(t, samples, transcribe.Options{}).Parts[0].Notes[0]

	require.NotNil(t, first.MIDIPitch)
	assert.InDelta(t, 8.5, *first.RecordingSec, 0.05)
}

func TestUnpitchedSoundHasNoNotes(t *testing.T) {
	for seed := range uint64(10) {
		noise := synth.CreateSilence(5)
		synth.AddNoise(synth.NewRandom(seed, 1), noise, 40)

		_, err := transcribe.AnalyseSamples(t.Context(), noise, transcribe.Options{SeparateParts: seed%2 == 0})

		assert.ErrorIs(t, err, transcribe.ErrNoNotes, "seed %d", seed)
	}
}

func TestRecognisedHymnSuppliesTheWords(t *testing.T) {
	options := transcribe.Options{MatchHymn: func([]performance.NoteEvent) string { return majorWords }}

	written := analyse(t, singer.SingCarefully(majorTune, 96), options)

	assert.Equal(t, "Sing", written.Parts[0].Notes[0].Syllable)
}

func TestTypedWordsTakePrecedenceOverTheHymn(t *testing.T) {
	options := transcribe.Options{Words: "Glo-ry", MatchHymn: func([]performance.NoteEvent) string { return majorWords }}

	written := analyse(t, singer.SingCarefully(majorTune, 96), options)

	assert.Equal(t, "Glo-", written.Parts[0].Notes[0].Syllable)
}

func TestFailedWordRecognitionStillGivesTheScore(t *testing.T) {
	options := transcribe.Options{Recogniser: &whisper.Recogniser{Executable: filepath.Join(t.TempDir(), "missing")}}

	assert.Equal(t, majorSolfa, formatSolfa(analyse(t, singer.SingCarefully(majorTune, 96), options)))
}

func TestCancellationStopsTheAnalysis(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	options := transcribe.Options{OnProgress: func(float64) { cancel() }}

	_, err := transcribe.AnalyseSamples(ctx, singer.SingCarefully(majorTune, 96), options)

	assert.ErrorIs(t, err, context.Canceled)
}

func BenchmarkAnalyseThreeMinutes(b *testing.B) {
	random := synth.NewRandom(1, 1)
	samples, _ := singer.Sing(random, singer.MustParseMelody(strings.Repeat(majorTune+" ", 30)), singer.ChooseAmateurStyle(random, 120))
	singer.RecordOnPhone(random, samples)
	for b.Loop() {
		_, err := transcribe.AnalyseSamples(b.Context(), samples[:audio.MaxDurationSec*audio.SampleRate], transcribe.Options{})
		require.NoError(b, err)
	}
}
