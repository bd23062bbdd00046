package main

import (
	"cmp"
	"context"
	"math"
	"slices"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/training/clip"
	"dohray/server/training/corpus"
)

const (
	// A clip stops at the first line end after this many notes.
	excerptNoteCount        = 48
	voiceNoteKilobitsPerSec = 12
)

// category is a kind of tune or of recording. Zero values mean any tune, sung to words.
type category struct {
	name        string
	acceptsTune func(corpus.Tune) bool
	vary        func(synth.Random, corpus.Tune, []score.Sound) []score.Sound
	diction     synth.Diction
	centrePitch float64
	noiseDB     float64
	codec       string
	typesWords  bool
}

var categories = []category{
	{name: "major", acceptsTune: func(tune corpus.Tune) bool { return tune.Mode == score.Major }},
	{name: "minor", acceptsTune: func(tune corpus.Tune) bool { return tune.Mode == score.Minor }},
	{name: "accidentals", acceptsTune: hasAccidental},
	{name: "pickup", acceptsTune: func(tune corpus.Tune) bool { return tune.GetOpeningOffsetTicks() > 0 }},
	{name: "three-four", acceptsTune: requireTimeSig("3/4")},
	{name: "six-eight", acceptsTune: requireTimeSig("6/8")},
	{name: "triplets", acceptsTune: requireTimeSig("4/4"), vary: addTriplets},
	{name: "syncopated", acceptsTune: requireTimeSig("4/4"), vary: addSyncopation},
	{name: "humming", diction: synth.Hum},
	{name: "whistling", diction: synth.Whistle, centrePitch: 88},
	{name: "low-voice", centrePitch: 46},
	{name: "room-noise", noiseDB: -10},
	{name: "voice-note", codec: "opus"},
	{name: "typed-words", acceptsTune: func(tune corpus.Tune) bool { return tune.Melody()[0].Syllable != "" }, typesWords: true},
}

func requireTimeSig(timeSig string) func(corpus.Tune) bool {
	return func(tune corpus.Tune) bool { return tune.TimeSig == timeSig }
}

func hasAccidental(tune corpus.Tune) bool {
	return slices.ContainsFunc(cutExcerpt(tune.Melody()), func(sound score.Sound) bool {
		return slices.Contains([]int{1, 3, 6, 8, 10}, (sound.MIDIPitch-tune.GetOpeningKey().DohPitchClass())%12)
	})
}

// selectTunes shuffles the tunes of the category whose key and metre are unambiguous.
func (category category) selectTunes(random synth.Random, tunes []corpus.Tune) []corpus.Tune {
	selected := slices.DeleteFunc(slices.Clone(tunes), func(tune corpus.Tune) bool {
		isUnambiguous := slices.Contains([]string{"4/4", "3/4", "6/8"}, tune.TimeSig) && tune.HasRegularBars() && tune.EndsOnTonic()
		return !isUnambiguous || category.acceptsTune != nil && !category.acceptsTune(tune)
	})
	random.Shuffle(len(selected), func(left, right int) { selected[left], selected[right] = selected[right], selected[left] })
	return selected
}

func cutExcerpt(melody []score.Sound) []score.Sound {
	for index := excerptNoteCount; index < len(melody); index++ {
		if melody[index].LineEnd {
			return melody[:index+1]
		}
	}
	return melody
}

func (category category) createClip(ctx context.Context, random synth.Random, tune corpus.Tune) ([]float32, clip.Labels, error) {
	melody := cutExcerpt(tune.Melody())
	style := singer.ChooseAmateurStyle(random, chooseTempo(melody))
	style.Voice.Diction = category.diction
	style.TuningSemitones += math.Round(cmp.Or(category.centrePitch, synth.Choose(random, 54.0, 65)) - computeMeanPitch(melody))
	if category.vary != nil {
		melody = category.vary(random, tune, melody)
	}

	samples, performed := singer.Sing(random, melody, style)
	if category.noiseDB != 0 {
		synth.AddNoise(random, samples, category.noiseDB)
	}
	singer.RecordOnPhone(random, samples)
	labels := clip.Labels{TuneName: tune.ID, Notes: performed, Score: clip.CreateWrittenMelody(tune, melody)}
	if category.typesWords {
		labels.TypedWords = formatWords(melody)
	}
	var err error
	if category.codec != "" {
		samples, err = synth.ApplyCodec(ctx, samples, category.codec, voiceNoteKilobitsPerSec)
	}
	return samples, labels, err
}

// chooseTempo slows tunes of short notes and quickens tunes of long ones, as singers do.
func chooseTempo(melody []score.Sound) float64 {
	const quarterNoteTuneBPM = 92
	meanBeats := score.ConvertTicksToBeats(melody[len(melody)-1].EndTick()) / float64(len(melody))
	return quarterNoteTuneBPM * math.Sqrt(meanBeats)
}

func computeMeanPitch(melody []score.Sound) float64 {
	sum := 0
	for _, sound := range melody {
		sum += sound.MIDIPitch
	}
	return float64(sum) / float64(len(melody))
}
