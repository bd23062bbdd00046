package main

import "dohray/server/internal/transcribe/ensemble/synth"

// A note is heard to begin this long after the lowest level of a change of bow.
const speakingDelaySec = 0.025

// playLegato slurs the notes of a bowed or blown instrument, and then separates some of them.
func playLegato(random synth.Random, instrument synth.Instrument) example {
	articulation := synth.ChooseLegatoArticulation(random)
	articulation.AttackSec, articulation.ReleaseSec = random.Uniform(0.005, 0.025), random.LogUniform(0.02, 0.12)
	articulation.SkipSec, articulation.Vibrato = random.Uniform(0, 0.4), random.Uniform(0, 0.3)
	return addBowing(random, playLine(random, instrument, articulation))
}

// addBowing gives a legato line the changes of bow or breath, and the slides, of a real player.
// At a change the tone dips, scratches and takes some time to speak again.
func addBowing(random synth.Random, played example) example {
	line := played.labellings[0]
	levelsDB, semitones := createSwells(random, played.samples), newContour(played.samples)
	changeProbability, slideProbability := random.Uniform(0.2, 0.9), random.Uniform(0, 0.5)
	for index, note := range line {
		if index > 0 && random.Bernoulli(slideProbability) {
			step := max(-3, min(3, note.MIDIPitch-line[index-1].MIDIPitch))
			semitones.addCusp(note.OnsetSec, random.Uniform(0.05, 0.25), 0, step*random.Uniform(-0.2, 0.6))
			semitones.addCusp(note.OnsetSec, 0, random.Uniform(0.03, 0.15), -step*random.Uniform(0, 0.4))
		}
		startsPhrase := index == 0 || line[index-1].OffsetSec < note.OnsetSec
		if !startsPhrase && !random.Bernoulli(changeProbability) {
			continue
		}
		attackSec := min(random.Uniform(0.1, 0.3), 0.7*(note.OffsetSec-note.OnsetSec))
		levelsDB.addCusp(note.OnsetSec, random.Uniform(0.05, 0.2), attackSec, -random.Uniform(6, 24))
		roughness := random.LogUniform(0.1, 1.5)
		semitones.add(note.OnsetSec-0.02, note.OnsetSec+attackSec*random.Uniform(0.1, 0.7), func(progress float64) float64 {
			return random.Normal(roughness * (1 - progress))
		})
		line[index].OnsetSec += speakingDelaySec
	}
	played.amplify(levelsDB)
	return played.bend(semitones)
}
