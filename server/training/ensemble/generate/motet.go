package main

import "dohray/server/internal/transcribe/ensemble/synth"

// arrangeMotetScene labels the four parts of an unaccompanied choir whose sections enter, swell
// and fade separately. Its sopranos are often soft and have few overtones.
func arrangeMotetScene(scene *scene) []label {
	random := scene.random
	scene.maxWetDB = 0
	style := synth.ChooseChoirStyle(random)
	style.TimingSec *= random.Uniform(1, 1.6)
	piece := addRests(random, addRests(random, scene.choosePiece()))
	labels := make([]label, synth.VoiceCount)
	for voice, line := range piece.Lines {
		samples, notes := synth.Sing(random, line, style, durationSec)
		levelDB, darkProbability := random.Normal(3.5), 0.25
		if voice == synth.Soprano {
			levelDB, darkProbability = levelDB-random.Uniform(0, 6), 0.6
		}
		if random.Bernoulli(darkProbability) {
			synth.Darken(samples, random.LogUniform(300, 2000))
		}
		synth.ShapeDynamics(random, samples, line)
		synth.Mix(scene.mix, samples, levelDB)
		labels[voice].notes = notes
	}
	return labels
}
