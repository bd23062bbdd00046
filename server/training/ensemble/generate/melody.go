package main

import (
	"slices"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/soundbank"
)

// arrangeMelodyScene labels the sung melody and the played one. Where someone sings, the played
// melody is unlabelled, because the decoder then ignores it.
func arrangeMelodyScene(scene *scene) []label {
	random := scene.random
	var sung, played synth.Line
	switch kind := random.Float64(); {
	case kind < 0.32:
		samples, notes := chooseExcerpt(random, synth.Choose(random, scene.vocals...))
		scene.addSong(samples, notes)
		sung = notes
	case kind < 0.58:
		samples, notes := synth.Sing(random, scene.composeMelody(random.Uniform(45, 71)), synth.ChooseSoloStyle(random), durationSec)
		scene.addSong(samples, notes)
		sung = notes
	case kind < 0.68:
		sung = findTopLine(scene.addChurchChoir(reduceVoices(random, scene.choosePiece())))
	case kind < 0.82:
		piece := scene.choosePiece()
		sung = findTopLine(scene.addChoir(reduceVoices(random, piece)))
		scene.addChoirAccompaniment(piece)
	case kind < 0.835:
		scene.addUnpitchedSound(scene.choosePiece())
		return []label{{}, {}}
	case kind < 0.95:
		played = findTopLine(scene.addInstruments(reduceVoices(random, scene.choosePiece())))
	default:
		samples, notes := scene.playLead(scene.composeMelody(random.Uniform(64, 77)))
		synth.Mix(scene.mix, samples, 0)
		scene.addBand(scene.composeHarmony(notes), random.Uniform(-10, 1))
		played = notes
	}
	return []label{{notes: sung}, {notes: played, isUnlabelled: played == nil}}
}

func findTopLine(lines performedLines) synth.Line {
	return lines[max(0, slices.IndexFunc(lines[:], func(line synth.Line) bool { return len(line) > 0 }))]
}

func (scene *scene) composeMelody(centrePitch float64) synth.Line {
	random := scene.random
	return synth.ComposeMelody(random, random.Uniform(0, 12), centrePitch, random.Uniform(0.45, 1), durationSec)
}

// composeHarmony returns chords in the key and tuning of melody, so that neither betrays the singer.
func (scene *scene) composeHarmony(melody synth.Line) synth.Piece {
	const maxStartSec = 2
	random := scene.random
	harmony := synth.ComposeProgression(random, synth.FitDoh(melody), random.Uniform(0.45, 1), durationSec+maxStartSec, []float64{2, 4})
	return harmony.Crop(random.Uniform(0, maxStartSec), durationSec).Detune(random.Normal(0.1), 0)
}

// addSong adds a lead singer, and nearly always a band.
func (scene *scene) addSong(voice []float32, melody synth.Line) {
	random := scene.random
	scene.maxWetDB = synth.Choose[float64](random, -12, -12, 3)
	synth.ApplyMicrophone(random, voice, random.LogUniform(40, 350))
	synth.Equalise(random, voice, 4)
	synth.Mix(scene.mix, voice, 0)
	if random.Bernoulli(0.04) {
		return
	}
	levelDB := synth.Choose(random, random.Uniform(-4, 5), random.Uniform(-4, 5), random.Uniform(-14, 0))
	scene.addBand(scene.composeHarmony(melody), levelDB)
	if random.Bernoulli(0.45) {
		counterMelody := synth.ComposeMelody(random, synth.FitDoh(melody), random.Uniform(58, 80), random.Uniform(0.6, 1.6), durationSec)
		samples, _ := scene.playLead(counterMelody)
		synth.AddReverb(random, samples, random.Uniform(0.6, 2.5), random.Uniform(-14, 0))
		synth.Mix(scene.mix, samples, levelDB+random.Uniform(-13, -2))
	}
}

func (scene *scene) playLead(line synth.Line) ([]float32, synth.Line) {
	if scene.random.Bernoulli(0.5) {
		return scene.playLegato(line, slices.Concat(soundbank.HighPrograms, soundbank.PadPrograms))
	}
	return synth.Play(scene.random, line, scene.chooseInstrument(soundbank.KeyboardPrograms, soundbank.PluckedPrograms), synth.StruckArticulation, durationSec)
}
