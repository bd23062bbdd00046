package main

import (
	"math"
	"slices"

	"dohray/server/internal/audio"
)

const (
	blockLength = 32
	blockSec    = float64(blockLength) / audio.SampleRate
)

// contour holds a change of pitch or of level for each block of samples.
type contour []float64

func newContour(samples []float32) contour {
	return make(contour, len(samples)/blockLength)
}

// add adds shape, whose argument runs from 0 to 1, between startSec and endSec.
func (contour contour) add(startSec, endSec float64, shape func(progress float64) float64) {
	for block := max(0, int(math.Ceil(startSec/blockSec))); block < len(contour) && float64(block)*blockSec < endSec; block++ {
		contour[block] += shape((float64(block)*blockSec - startSec) / (endSec - startSec))
	}
}

// addBump rises smoothly to height at peakSec and returns to 0.
func (contour contour) addBump(peakSec, riseSec, fallSec, height float64) {
	contour.add(peakSec-riseSec, peakSec, func(progress float64) float64 { return height * (1 - math.Cos(math.Pi*progress)) / 2 })
	contour.add(peakSec, peakSec+fallSec, func(progress float64) float64 { return height * (1 + math.Cos(math.Pi*progress)) / 2 })
}

// addCusp is addBump with a sharp peak.
func (contour contour) addCusp(peakSec, riseSec, fallSec, height float64) {
	const sharpness = 3
	contour.add(peakSec-riseSec, peakSec, func(progress float64) float64 { return height * math.Pow(progress, sharpness) })
	contour.add(peakSec, peakSec+fallSec, func(progress float64) float64 { return height * math.Pow(1-progress, sharpness) })
}

// amplify changes the level of the samples in place.
func (example example) amplify(levelsDB contour) {
	for block, levelDB := range levelsDB {
		gain := float32(math.Exp(levelDB * math.Ln10 / 20))
		for index := range blockLength {
			example.samples[block*blockLength+index] *= gain
		}
	}
}

// bend plays each block faster and higher by its semitones, as a tape would, and moves the labels with it.
func (example example) bend(semitones contour) example {
	samples := make([]float32, 0, len(example.samples))
	blockStartsSec := make([]float64, len(semitones))
	position := 1.0
	for block, change := range semitones {
		blockStartsSec[block] = float64(len(samples)) / audio.SampleRate
		speed, end := math.Exp2(change/12), float64(min((block+1)*blockLength, len(example.samples)-2))
		for ; position < end; position += speed {
			samples = append(samples, interpolateSample(example.samples, position))
		}
	}
	moveTime := func(timeSec float64) float64 {
		block := max(0, min(int(timeSec/blockSec), len(semitones)-1))
		return blockStartsSec[block] + timeSec - float64(block)*blockSec
	}
	example.samples, example.labellings = samples, slices.Clone(example.labellings)
	for lineIndex, line := range example.labellings {
		moved := slices.Clone(line)
		for index, note := range line {
			moved[index].OnsetSec, moved[index].OffsetSec = moveTime(note.OnsetSec), moveTime(note.OffsetSec)
		}
		example.labellings[lineIndex] = moved
	}
	return example
}

// interpolateSample evaluates the Catmull-Rom spline through the four samples around position.
func interpolateSample(samples []float32, position float64) float32 {
	whole := int(position)
	x, y := float32(position-float64(whole)), samples[whole-1:whole+3]
	return y[1] + 0.5*x*(y[2]-y[0]+x*(2*y[0]-5*y[1]+4*y[2]-y[3]+x*(3*(y[1]-y[2])+y[3]-y[0])))
}
