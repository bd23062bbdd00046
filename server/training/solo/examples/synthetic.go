package main

import (
	"slices"

	"github.com/tphakala/simd/f32"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/singer"
	"dohray/server/training/soundbank"
)

const exampleSec = 14

func synthesiseExample(random synth.Random, bank soundbank.Bank) example {
	if random.Bernoulli(0.02) {
		noise := synth.CreateSilence(exampleSec)
		synth.AddNoise(random, noise, 40)
		return example{samples: noise, labellings: []synth.Line{nil}}
	}
	var result example
	if random.Bernoulli(0.7) {
		result = singExample(random)
	} else {
		result = playExample(random, bank)
	}
	if random.Bernoulli(0.15) {
		result.samples = addDistantVoice(random, result.samples)
	}
	if random.Bernoulli(0.2) {
		addKnocks(random, result.samples)
	}
	if random.Bernoulli(0.15) {
		synth.AddReverb(random, result.samples, random.Uniform(0.6, 1.8), random.Uniform(-12, 0))
	}
	if random.Bernoulli(0.15) {
		synth.AddNoise(random, result.samples, random.Uniform(-25, -8))
	}
	if random.Bernoulli(0.8) {
		singer.RecordOnPhone(random, result.samples)
	}
	return result
}

func composeLine(random synth.Random, centrePitch float64) synth.Line {
	return synth.ComposeMelody(random, random.Uniform(0, 12), centrePitch, random.LogUniform(0.45, 1.7), exampleSec)
}

func singExample(random synth.Random) example {
	style := synth.ChooseSoloStyle(random)
	style.Vibrato = random.LogUniform(0.04, 1.1)
	style.Scoop = random.LogUniform(0.15, 2)
	style.Diction = synth.Choose(random,
		synth.Words, synth.Words, synth.Words, synth.Words,
		synth.Solfa, synth.Solfa, synth.Solfa, synth.Solfa, synth.Solfa,
		synth.La, synth.Vowel, synth.Hum, synth.Whistle)
	centrePitch := random.Uniform(44, 72)
	if style.Diction == synth.Whistle {
		centrePitch = random.Uniform(82, 94)
	}
	line := composeLine(random, centrePitch)
	if style.Diction == synth.Words {
		line = addOrnaments(random, line)
	}
	samples, performed := synth.Sing(random, line, style, exampleSec)
	if style.Diction == synth.Words || style.Diction == synth.Solfa {
		addCodas(random, samples, performed)
	}
	sung := example{samples: samples, labellings: []synth.Line{performed}, hasMelismaLabels: true}
	if style.Diction == synth.Words || random.Bernoulli(0.5) {
		return sung
	}
	semitones := newContour(samples)
	addInflections(random, semitones, performed)
	return sung.bend(semitones)
}

func playExample(random synth.Random, bank soundbank.Bank) example {
	chooseSampled := func(programs ...[]int) synth.Instrument {
		return bank.Instruments[synth.Choose(random, slices.Concat(programs...)...)]
	}
	switch kind := random.Float64(); {
	case kind < 0.25:
		return playLine(random, chooseSampled(soundbank.KeyboardPrograms, soundbank.PluckedPrograms), synth.StruckArticulation)
	case kind < 0.3:
		return playLine(random, synth.CreateOrgan(random), synth.OrganArticulation)
	case kind < 0.5:
		return playLegato(random, synth.CreateWind(random))
	default:
		return playLegato(random, chooseSampled(soundbank.HighPrograms, soundbank.MiddlePrograms))
	}
}

func playLine(random synth.Random, instrument synth.Instrument, articulation synth.Articulation) example {
	samples, performed := synth.Play(random, composeLine(random, random.Uniform(54, 80)), instrument, articulation, exampleSec)
	for index := range performed {
		// A note is heard to begin, and the previous one to end, in the middle of its attack.
		performed[index].OnsetSec += articulation.AttackSec / 2
		performed[index].OffsetSec += articulation.AttackSec / 2
		performed[index].IsMelisma = false
	}
	return example{samples: samples, labellings: []synth.Line{performed}, hasMelismaLabels: true}
}

// addDistantVoice mixes in someone from the next room, who gets no labels.
func addDistantVoice(random synth.Random, samples []float32) []float32 {
	distant, mixed := singExample(random).samples, make([]float32, len(samples))
	synth.AddReverb(random, distant, random.Uniform(0.3, 1), random.Uniform(-6, 6))
	synth.Mix(mixed, samples, 0)
	synth.Mix(mixed, distant, random.Uniform(-40, -22))
	return mixed
}

// addKnocks adds the clicks and thuds of a phone that is held in the hand.
func addKnocks(random synth.Random, samples []float32) {
	const knockCount = 6
	peak := float64(f32.MaxAbs(samples))
	for range knockCount {
		knock := synth.CreateSilence(0.2)
		synth.AddNoise(random, knock, 0)
		synth.SetPeak(knock, 1)
		gain, decay := peak*random.LogUniform(0.03, 1), 1-random.LogUniform(0.002, 0.03)
		start := random.IntN(len(samples) - len(knock))
		for index, sample := range knock {
			samples[start+index] += float32(gain * float64(sample))
			gain *= decay
		}
	}
}
