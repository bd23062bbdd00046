package main

import (
	"context"

	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/training/soundbank"
)

// scene accumulates the performers of one example.
type scene struct {
	sources
	random synth.Random
	mix    []float32
	// maxWetDB limits the reverberation: a choir is further from the phone than a lead singer.
	maxWetDB float64
	// isInChurch selects long, loud reverberation, which the general draw seldom gives.
	isInChurch bool
}

func newScene(random synth.Random, sources sources) *scene {
	return &scene{sources: sources, random: random, mix: synth.CreateSilence(durationSec), maxWetDB: 8}
}

func (scene *scene) chooseInstrument(families ...[]int) synth.Instrument {
	return scene.sounds.Instruments[synth.Choose(scene.random, synth.Choose(scene.random, families...)...)]
}

// record passes the mix through a room, a microphone and sometimes a codec.
func (scene *scene) record(ctx context.Context) ([]float32, error) {
	random := scene.random
	if scene.isInChurch {
		synth.AddReverb(random, scene.mix, random.Uniform(1, 3.5), random.Uniform(-6, 6))
	} else if random.Bernoulli(0.65) {
		synth.AddReverb(random, scene.mix, random.LogUniform(0.3, 3.5), random.Uniform(-14, scene.maxWetDB))
	}
	synth.AddNoise(random, scene.mix, random.Uniform(-65, -14))
	synth.ApplyMicrophone(random, scene.mix, random.LogUniform(25, 250))
	peak := 0.8
	if random.Bernoulli(0.1) {
		peak = random.Uniform(1.2, 4)
	}
	synth.SetPeak(scene.mix, peak)
	if random.Bernoulli(0.06) {
		return synth.ApplyCodec(ctx, scene.mix, synth.Choose(random, "opus", "m4a"), synth.Choose(random, 12, 16, 24))
	}
	return scene.mix, nil
}

// addBand accompanies harmony with anything from one guitar to a full band.
func (scene *scene) addBand(harmony synth.Piece, levelDB float64) {
	random := scene.random
	band := synth.CreateSilence(durationSec)
	addLayer := func(samples []float32, levelDB float64) {
		synth.Equalise(random, samples, 5)
		synth.Mix(band, samples, levelDB+random.Normal(3))
	}
	for range synth.Choose(random, 1, 1, 2, 2, 3) {
		play := synth.Choose(random, synth.PlayChords, synth.PlayArpeggio)
		addLayer(play(random, harmony, scene.chooseInstrument(soundbank.KeyboardPrograms, soundbank.PluckedPrograms), durationSec), 0)
	}
	if random.Bernoulli(0.5) {
		samples, _ := synth.PlayAllVoices(random, harmony.Detune(synth.Choose[float64](random, 0, 0, 0, 12), 0), scene.chooseInstrument(soundbank.PadPrograms), synth.OrganArticulation, durationSec)
		addLayer(samples, -3)
	}
	if random.Bernoulli(0.65) {
		addLayer(synth.PlayBass(random, harmony, scene.chooseInstrument(soundbank.BassPrograms), durationSec), 1)
	}
	if random.Bernoulli(0.55) {
		addLayer(scene.playDrums(harmony), 1)
	}
	if random.Bernoulli(0.7) {
		synth.AddReverb(random, band, random.Uniform(0.6, 2.5), random.Uniform(-14, 0))
	}
	synth.Mix(scene.mix, band, levelDB)
}

// playDrums plays some of kick drum, snare or claps, and cymbal or tambourine.
func (scene *scene) playDrums(piece synth.Piece) []float32 {
	random := scene.random
	drums := synth.CreateSilence(durationSec)
	for _, group := range []struct {
		keys             []int
		density, levelDB float64
	}{{soundbank.KickKeys, 0.25, 0}, {soundbank.SnareKeys, 0.2, -2}, {soundbank.CymbalKeys, 0.9, -14}} {
		if random.Bernoulli(0.8) {
			sound := scene.sounds.Drums[synth.Choose(random, group.keys...)]
			sound = synth.ChangeSpeed(sound, 0, random.LogNormal(0.15), 1.5)
			synth.Mix(drums, synth.PlayPercussion(random, piece, sound, group.density, durationSec), group.levelDB+random.Normal(4))
		}
	}
	return drums
}

// addUnpitchedSound adds drums, or nothing but the noise of the room.
func (scene *scene) addUnpitchedSound(piece synth.Piece) {
	if scene.random.Bernoulli(0.5) {
		synth.Mix(scene.mix, scene.playDrums(piece), 0)
	}
}
