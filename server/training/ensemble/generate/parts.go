package main

import (
	"slices"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/soundbank"
)

type performedLines = [synth.VoiceCount]synth.Line

// arrangePartsScene labels soprano, alto, tenor and bass.
func arrangePartsScene(scene *scene) []label {
	piece := scene.choosePiece()
	reduced := addRests(scene.random, reduceVoices(scene.random, piece))
	var lines performedLines
	switch kind := scene.random.Float64(); {
	case kind < 0.3:
		lines = scene.addChurchChoir(reduced)
	case kind < 0.75:
		lines = scene.addChoir(reduced)
		scene.addChoirAccompaniment(synth.Choose(scene.random, piece, reduced))
	case kind < 0.985:
		lines = scene.addInstruments(reduced)
	default:
		scene.addUnpitchedSound(piece)
	}
	labels := make([]label, len(lines))
	for voice, line := range lines {
		labels[voice].notes = line
	}
	return labels
}

// choosePiece returns an excerpt of a hymn or of a generated chorale, in a drifting tuning.
func (scene *scene) choosePiece() synth.Piece {
	random := scene.random
	var piece synth.Piece
	if len(scene.hymns) > 0 && random.Bernoulli(0.6) {
		piece = synth.ConvertHymn(random, synth.Choose(random, scene.hymns...).Score, random.LogUniform(0.35, 1.2))
		piece = piece.Detune(random.Uniform(-5, 3.5), 0)
	} else {
		piece = synth.ComposeChorale(random, random.Uniform(0, 12), random.LogUniform(0.35, 1.4), 3*durationSec)
	}
	const maxSilenceSec = 2.5
	startSec := random.Uniform(-maxSilenceSec, piece.DurationSec()-durationSec+maxSilenceSec)
	return piece.Crop(startSec, durationSec).Detune(0, random.Normal(0.012))
}

// reduceVoices leaves some pieces with one, two or three parts, or with the tune in octaves.
func reduceVoices(random synth.Random, piece synth.Piece) synth.Piece {
	if random.Bernoulli(0.77) {
		return piece
	}
	const soprano, alto, tenor, bass = synth.Soprano, synth.Alto, synth.Tenor, synth.Bass
	lines := piece.Lines
	piece.Lines = performedLines{}
	for _, voice := range synth.Choose(random, [][]int{
		{soprano}, {soprano}, {soprano}, {tenor}, {bass},
		{soprano, alto}, {soprano, alto}, {soprano, tenor}, {soprano, bass}, {tenor, bass},
		{soprano, alto, tenor}, {soprano, alto, tenor}, {soprano, alto, tenor}, {soprano, alto, bass}, {soprano, alto, bass},
	}...) {
		piece.Lines[voice] = lines[voice]
	}
	isUnison := len(slices.Concat(piece.Lines[alto:]...)) == 0
	if isUnison && random.Bernoulli(0.6) {
		piece.Lines[tenor] = lines[soprano].Transpose(-12)
		if random.Bernoulli(0.3) {
			piece.Lines[soprano] = nil
		}
	}
	return piece
}

// addRests silences single voices for a few seconds, as in music with separate entries.
func addRests(random synth.Random, piece synth.Piece) synth.Piece {
	probability := synth.Choose(random, 0, 0, 0, 0.3, 0.7)
	centreSec := random.Uniform(0, durationSec)
	for voice, line := range piece.Lines {
		if random.Bernoulli(probability) {
			startSec, endSec := centreSec-random.Uniform(0, 3), centreSec+random.Uniform(0, 3)
			piece.Lines[voice] = slices.DeleteFunc(slices.Clone(line), func(note synth.Note) bool {
				return startSec < note.OnsetSec && note.OnsetSec < endSec
			})
		}
	}
	return piece
}

// addChoir adds unbalanced sections of synthetic singers, or sometimes of the SoundFont's.
func (scene *scene) addChoir(piece synth.Piece) (lines performedLines) {
	const levelDB = 5
	random := scene.random
	var samples []float32
	if random.Bernoulli(0.08) {
		samples, lines = synth.PlayAllVoices(random, piece, scene.chooseInstrument(soundbank.ChoirPrograms), synth.ChooseLegatoArticulation(random), durationSec)
	} else {
		samples, lines = synth.SingAllVoices(random, piece, synth.ChooseChoirStyle(random), random.Uniform(1.5, 5.5), durationSec)
	}
	synth.Mix(scene.mix, samples, levelDB)
	return lines
}

// addChurchChoir adds a choir in a reverberant room, usually doubled by an organ.
func (scene *scene) addChurchChoir(piece synth.Piece) performedLines {
	scene.isInChurch = true
	lines := scene.addChoir(piece)
	if scene.random.Bernoulli(0.65) {
		scene.addOrgan(piece, scene.random.Uniform(-5, 7))
	}
	return lines
}

func (scene *scene) addChoirAccompaniment(piece synth.Piece) {
	random := scene.random
	levelDB := random.Uniform(-10, 4)
	switch kind := random.Float64(); {
	case kind < 0.18:
		scene.addOrgan(piece, levelDB)
	case kind < 0.26:
		samples, _ := synth.PlayAllVoices(random, piece, scene.chooseInstrument(soundbank.KeyboardPrograms, soundbank.KeyboardPrograms, soundbank.PadPrograms), synth.StruckArticulation, durationSec)
		synth.Mix(scene.mix, samples, levelDB)
	case kind < 0.35:
		scene.addBand(piece, levelDB-2)
	case kind < 0.43:
		synth.Mix(scene.mix, scene.playDrums(piece), levelDB+5)
	}
}

func (scene *scene) addOrgan(piece synth.Piece, levelDB float64) {
	samples, _ := synth.PlayOrgan(scene.random, piece, durationSec)
	synth.Mix(scene.mix, samples, levelDB)
}

// addInstruments plays piece on an organ, a keyboard or a quartet of winds and strings.
func (scene *scene) addInstruments(piece synth.Piece) (lines performedLines) {
	random := scene.random
	var samples []float32
	switch kind := random.Float64(); {
	case kind < 0.13:
		samples, lines = synth.PlayOrgan(random, piece, durationSec)
	case kind < 0.35:
		samples, lines = synth.PlayAllVoices(random, piece, scene.chooseInstrument(soundbank.KeyboardPrograms), synth.StruckArticulation, durationSec)
	default:
		samples, lines = scene.playQuartet(piece)
	}
	synth.Mix(scene.mix, samples, 0)
	return lines
}

func (scene *scene) playQuartet(piece synth.Piece) (quartet []float32, lines performedLines) {
	quartet = synth.CreateSilence(durationSec)
	for voice, programs := range [][]int{soundbank.HighPrograms, soundbank.HighPrograms, soundbank.MiddlePrograms, soundbank.LowPrograms} {
		var samples []float32
		samples, lines[voice] = scene.playLegato(piece.Lines[voice], programs)
		synth.Mix(quartet, samples, scene.random.Normal(3.5))
	}
	return quartet, lines
}

func (scene *scene) playLegato(line synth.Line, programs []int) ([]float32, synth.Line) {
	random := scene.random
	instrument := scene.chooseInstrument(programs)
	if random.Bernoulli(0.35) {
		instrument = synth.CreateWind(random)
	}
	samples, performed := synth.Play(random, line, instrument, synth.ChooseLegatoArticulation(random), durationSec)
	synth.Equalise(random, samples, 4)
	return samples, performed
}
