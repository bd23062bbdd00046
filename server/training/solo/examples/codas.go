package main

import (
	"math"

	"dohray/server/internal/transcribe/ensemble/synth"
)

// addCodas closes some syllables early on a nasal, in place. The pitch continues, but muffled.
func addCodas(random synth.Random, samples []float32, line synth.Line) {
	closures := newContour(samples)
	for index, note := range line {
		endsSyllable := index+1 == len(line) || !line[index+1].IsMelisma
		if endsSyllable && random.Bernoulli(0.25) {
			codaSec := min(0.5, (note.OffsetSec-note.OnsetSec)*random.Uniform(0.3, 0.7))
			closingSec, depth := random.Uniform(0.02, 0.1), random.Uniform(1, 2.5)
			closures.add(note.OffsetSec-codaSec, note.OffsetSec, func(progress float64) float64 {
				return depth * min(1, progress*codaSec/closingSec)
			})
		}
	}
	// A one-pole low-pass filter, which passes everything where the closure is 0.
	var output float32
	for block, closure := range closures {
		inputWeight := float32(math.Exp(-closure))
		for index := block * blockLength; index < (block+1)*blockLength; index++ {
			output += inputWeight * (samples[index] - output)
			samples[index] = output
		}
	}
}
