package synth

import (
	"math"

	"dohray/server/internal/audio"
)

// Tone is a recording of one note, or one period of it.
type Tone struct {
	Samples   []float32
	MIDIPitch float64
	IsPeriod  bool
}

// Instrument returns the tone to resample for a pitch.
type Instrument func(midiPitch float64) Tone

// Articulation says how an instrument's notes start, vary and end.
type Articulation struct {
	// SkipSec is cut from the start of a recorded tone, which softens its attack.
	SkipSec    float64
	AttackSec  float64
	ReleaseSec float64
	// Vibrato and Intonation are in semitones. Swell is the deviation of the logarithm of the gain.
	Vibrato    float64
	Intonation float64
	Swell      float64
}

// The articulations of instruments whose player cannot shape a note.
var (
	StruckArticulation = Articulation{AttackSec: 0.001, ReleaseSec: 0.15, Intonation: 0.01}
	OrganArticulation  = Articulation{AttackSec: 0.04, ReleaseSec: 0.06, Intonation: 0.015}
)

// ChooseLegatoArticulation draws the articulation of a bowed or blown instrument.
func ChooseLegatoArticulation(random Random) Articulation {
	return Articulation{
		SkipSec:    Choose(random, 0, random.Uniform(0.03, 0.3)),
		AttackSec:  random.Uniform(0.015, 0.08),
		ReleaseSec: random.Uniform(0.03, 0.12),
		Vibrato:    Choose(random, 0, random.Uniform(0, 0.2)),
		Intonation: random.Uniform(0.02, 0.12),
		Swell:      random.Uniform(0.05, 0.3),
	}
}

// Play renders line on an instrument, and also returns the notes as performed.
func Play(random Random, line Line, instrument Instrument, articulation Articulation, durationSec float64) ([]float32, Line) {
	output := CreateSilence(durationSec)
	performed := addErrors(random, line, random.Uniform(0.004, 0.025), articulation.Intonation)
	for index, note := range performed {
		if index+1 < len(line) && math.Abs(line[index+1].MIDIPitch-line[index].MIDIPitch) < 0.5 {
			note.OffsetSec = max(note.OnsetSec+0.05, note.OffsetSec-random.Uniform(0.04, 0.1))
		}
		addAt(output, renderNote(random, note, instrument, articulation), note.OnsetSec, random.LogNormal(0.2))
	}
	return output, performed
}

func renderNote(random Random, note Note, instrument Instrument, articulation Articulation) []float32 {
	tone := instrument(note.MIDIPitch)
	durationSec := note.OffsetSec - note.OnsetSec + articulation.ReleaseSec
	blockCount := int(durationSec*controlRate) + 1
	gains := random.createSmoothNoise(blockCount+1, 40, articulation.Swell)
	speeds := random.createSmoothNoise(blockCount, 20, articulation.Intonation/3)
	vibratoHz := random.Uniform(5, 6.5)
	for block := range speeds {
		timeSec := float64(block) / controlRate
		release := min(1, (durationSec-timeSec)/articulation.ReleaseSec)
		gains[block] = math.Exp(gains[block]) * min(1, (timeSec+0.001)/articulation.AttackSec) * release * release
		pitch := note.MIDIPitch + speeds[block] + articulation.Vibrato*math.Sin(2*math.Pi*vibratoHz*timeSec)
		speeds[block] = math.Exp2((pitch - tone.MIDIPitch) / 12)
	}
	gains[blockCount] = 0
	samples := tone.resample(articulation.SkipSec, speeds)
	applyEnvelope(samples, gains)
	return samples
}

// resample reads the tone from startSec by cubic interpolation, at one speed per control block.
func (tone Tone) resample(startSec float64, speeds []float64) []float32 {
	output := make([]float32, len(speeds)*controlLength)
	end := float64(len(tone.Samples) - interpolationPadding)
	position := startSec * audio.SampleRate
	for index := range output {
		if position >= end {
			if !tone.IsPeriod {
				break
			}
			position = math.Mod(position, end)
		}
		whole := int(position)
		x, y := float32(position-float64(whole)), tone.Samples[whole:whole+4]
		output[index] = y[1] + 0.5*x*(y[2]-y[0]+x*(2*y[0]-5*y[1]+4*y[2]-y[3]+x*(3*(y[1]-y[2])+y[3]-y[0])))
		position += speeds[index/controlLength]
	}
	return output
}

// ChangeSpeed returns durationSec of samples from startSec on, played faster and higher by speed.
func ChangeSpeed(samples []float32, startSec, speed, durationSec float64) []float32 {
	sampleCount := convertSecToSamples(durationSec)
	speeds := make([]float64, sampleCount/controlLength+1)
	fillRamp(speeds, speed, speed)
	return Tone{Samples: samples}.resample(startSec, speeds)[:sampleCount]
}
