package main

import (
	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/clip"
	"dohray/server/training/corpus"
)

type category struct {
	name      string
	clipCount int
	voices    []int
	hasOrgan  bool
	// hasOctaves adds men who sing the tune an octave lower. They are not a part.
	hasOctaves bool
	// isMelodyOnly transcribes with "Choir parts" off.
	isMelodyOnly bool
}

var allVoices = []int{synth.Soprano, synth.Alto, synth.Tenor, synth.Bass}

var categories = []category{
	{name: "four-parts-with-organ", clipCount: 24, voices: allVoices, hasOrgan: true},
	{name: "four-parts", clipCount: 12, voices: allVoices},
	{name: "three-parts", clipCount: 8, voices: []int{synth.Soprano, synth.Alto, synth.Bass}},
	{name: "two-parts", clipCount: 8, voices: []int{synth.Soprano, synth.Alto}},
	{name: "unison-in-octaves", clipCount: 8, voices: []int{synth.Soprano}, hasOctaves: true},
	{name: "top-line-with-organ", clipCount: 8, voices: allVoices, hasOrgan: true, isMelodyOnly: true},
}

func (category category) createClip(random synth.Random, tune corpus.Tune) ([]float32, clip.Labels) {
	samples, performed := category.perform(random, tune)
	synth.AddReverb(random, samples, random.Uniform(1.2, 2.8), random.Uniform(-4, 4))
	synth.AddNoise(random, samples, random.Uniform(-45, -25))
	synth.ApplyMicrophone(random, samples, random.Uniform(60, 150))
	synth.SetPeak(samples, 0.8)

	labels := clip.Labels{
		TuneName:      tune.ID,
		Parts:         map[score.PartName]synth.Line{},
		PartScores:    map[score.PartName]clip.WrittenMelody{},
		SeparateParts: !category.isMelodyOnly,
	}
	voices := category.voices
	if category.isMelodyOnly {
		voices = voices[:1]
	}
	for _, voice := range voices {
		name := synth.VoiceNames[voice]
		if len(voices) == 1 {
			name = score.Melody
		}
		labels.Parts[name] = performed[voice]
		labels.PartScores[name] = clip.CreateWrittenMelody(tune, score.ListSounds(tune.Parts[voice].Notes))
	}
	return samples, labels
}

func (category category) perform(random synth.Random, tune corpus.Tune) ([]float32, [synth.VoiceCount]synth.Line) {
	const marginSec, imbalanceDB = 1, 2.5
	piece := synth.ConvertHymn(random, tune.Score, random.Uniform(0.5, 0.8))
	durationSec := piece.DurationSec() + 2*marginSec
	driftPerSec := random.Uniform(-0.01, 0)
	if category.hasOrgan {
		driftPerSec = 0
	}
	piece = piece.Crop(-marginSec, durationSec).Detune(random.Uniform(-2, 1), driftPerSec)

	var sung synth.Piece
	for _, voice := range category.voices {
		sung.Lines[voice] = piece.Lines[voice]
	}
	if category.hasOctaves {
		sung.Lines[synth.Tenor] = piece.Lines[synth.Soprano].Transpose(-12)
	}
	samples, performed := synth.SingAllVoices(random, sung, synth.ChooseChoirStyle(random), imbalanceDB, durationSec)
	if category.hasOrgan {
		// The four sections together are at about 5 dB.
		organ, _ := synth.PlayOrgan(random, piece, durationSec)
		synth.Mix(samples, organ, random.Uniform(-3, 5))
	}
	return samples, performed
}
