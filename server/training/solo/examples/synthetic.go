package main

import (
	"slices"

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
	if random.Bernoulli(0.75) {
		result = singExample(random)
	} else {
		result = playExample(random, bank)
	}
	if random.Bernoulli(0.15) {
		result.samples = addDistantVoice(random, result.samples)
	}
	if random.Bernoulli(0.15) {
		synth.AddReverb(random, result.samples, random.Uniform(0.6, 1.8), random.Uniform(-12, 0))
	}
	if random.Bernoulli(0.15) {
		synth.AddNoise(random, result.samples, random.Uniform(-25, -8))
	}
	if random.Bernoulli(0.9) {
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
		synth.Words, synth.Words, synth.Solfa, synth.Solfa, synth.Solfa, synth.Solfa, synth.Solfa,
		synth.La, synth.Vowel, synth.Hum, synth.Whistle)
	centrePitch := random.Uniform(44, 72)
	if style.Diction == synth.Whistle {
		centrePitch = random.Uniform(82, 94)
	}
	samples, performed := synth.Sing(random, composeLine(random, centrePitch), style, exampleSec)
	return example{samples: samples, labellings: []synth.Line{performed}, hasMelismaLabels: true}
}

func playExample(random synth.Random, bank soundbank.Bank) example {
	instrument, articulation := chooseInstrument(random, bank)
	samples, performed := synth.Play(random, composeLine(random, random.Uniform(54, 80)), instrument, articulation, exampleSec)
	for index := range performed {
		// A note is heard to begin in the middle of its attack.
		performed[index].OnsetSec += articulation.AttackSec / 2
		performed[index].IsMelisma = false
	}
	return example{samples: samples, labellings: []synth.Line{performed}, hasMelismaLabels: true}
}

func chooseInstrument(random synth.Random, bank soundbank.Bank) (synth.Instrument, synth.Articulation) {
	choose := func(programs ...[]int) synth.Instrument {
		return bank.Instruments[synth.Choose(random, slices.Concat(programs...)...)]
	}
	switch kind := random.Float64(); {
	case kind < 0.3:
		return choose(soundbank.KeyboardPrograms, soundbank.PluckedPrograms), synth.StruckArticulation
	case kind < 0.75:
		return choose(soundbank.HighPrograms, soundbank.MiddlePrograms), synth.ChooseLegatoArticulation(random)
	case kind < 0.92:
		return synth.CreateWind(random), synth.ChooseLegatoArticulation(random)
	default:
		return synth.CreateOrgan(random), synth.OrganArticulation
	}
}

// addDistantVoice mixes in someone from the next room, who gets no labels.
func addDistantVoice(random synth.Random, samples []float32) []float32 {
	distant, mixed := singExample(random).samples, synth.CreateSilence(exampleSec)
	synth.AddReverb(random, distant, random.Uniform(0.3, 1), random.Uniform(-6, 6))
	synth.Mix(mixed, samples, 0)
	synth.Mix(mixed, distant, random.Uniform(-40, -22))
	return mixed
}
