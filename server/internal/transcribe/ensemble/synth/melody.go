package synth

import "math"

// ComposeMelody generates the phrases of a song in doh's scale, around centrePitch.
func ComposeMelody(random Random, doh, centrePitch, beatSec, durationSec float64) Line {
	const minNoteSec = 0.13
	noteBeats := Choose(random,
		[]float64{0.25, 0.25, 0.5, 0.5, 0.5, 0.75, 1},
		[]float64{0.25, 0.5, 0.5, 0.5, 0.5, 1, 1.5},
		[]float64{0.5, 0.5, 1, 1, 1, 1.5, 2})
	pitch := moveToOctave(doh+float64(Choose(random, majorScale...)), centrePitch)
	var line Line
	for timeSec := -beatSec * float64(random.IntN(8)); timeSec < durationSec; {
		noteCount := 4 + random.IntN(10)
		for index := range noteCount {
			stepCount := Choose(random, 0, 0, 1, 1, 1, 1, 1, 2, 2, 3, 4, 5)
			direction := int(math.Copysign(1, centrePitch-pitch+random.Normal(4)))
			for range stepCount {
				pitch = stepInScale(pitch, doh, direction)
			}
			beats := Choose(random, noteBeats...)
			if index == noteCount-1 {
				beats = Choose(random, 0.5, 1, 1.5, 2, 3)
			}
			endSec := timeSec + max(beats*beatSec, minNoteSec)
			line = append(line, Note{timeSec, endSec, pitch, index > 0 && stepCount > 0 && random.Bernoulli(0.25)})
			timeSec = endSec
		}
		timeSec += beatSec * Choose(random, 0.5, 0.5, 1, 1, 2, 4)
	}
	return line.Crop(0, durationSec)
}

// FitDoh returns the fractional pitch class whose major scale lies nearest to the notes of line.
func FitDoh(line Line) float64 {
	const stepsPerSemitone = 10
	var bestDoh float64
	bestError := math.Inf(1)
	for step := range 12 * stepsPerSemitone {
		doh := float64(step) / stepsPerSemitone
		var errorSum float64
		for _, note := range line {
			distance := math.Inf(1)
			for _, degree := range majorScale {
				distance = min(distance, math.Abs(math.Remainder(note.MIDIPitch-doh-float64(degree), 12)))
			}
			errorSum += distance * (note.OffsetSec - note.OnsetSec)
		}
		if errorSum < bestError {
			bestDoh, bestError = doh, errorSum
		}
	}
	return bestDoh
}
