// Package singer is a synthetic amateur who performs a written melody with rubato, breaths,
// fermatas and drift. Tests, training and measurements use it; the server does not link it.
package singer

import (
	"math"

	"dohray/server/internal/score"
	"dohray/server/internal/transcribe/ensemble/synth"
	"dohray/server/internal/transcribe/performance"
)

const (
	// edgeSec of silence precede and follow the melody.
	edgeSec = 0.5
	// Without a line end, the singer breathes after the next long note.
	maxPhraseSec = 5
	// Rubato returns to the main tempo with this time constant.
	rubatoMemorySec = 4
)

// Style describes one performance.
type Style struct {
	// Voice holds the diction, vibrato, scoops and the errors of single notes.
	Voice    synth.Style
	TempoBPM float64
	// Rubato is the standard deviation of the logarithm of the tempo.
	Rubato float64
	// BreathDelaySec is the mean time by which a breath delays the next phrase.
	BreathDelaySec float64
	// FermataProbability applies to each line end that has no written fermata.
	FermataProbability float64
	// TuningSemitones displaces the first note, and DriftSemitones more are added by the last.
	TuningSemitones, DriftSemitones float64
}

// NewCarefulStyle sings "la" in tune and in time.
func NewCarefulStyle(tempoBPM float64) Style {
	return Style{
		Voice:    synth.Style{SingerCount: 1, Diction: synth.La, TimingSec: 0.005, Intonation: 0.04, Vibrato: 0.2, Scoop: 0.2},
		TempoBPM: tempoBPM,
	}
}

// ChooseAmateurStyle draws an untrained singer who sings words near tempoBPM.
func ChooseAmateurStyle(random synth.Random, tempoBPM float64) Style {
	return Style{
		Voice: synth.Style{
			SingerCount: 1,
			TimingSec:   random.Uniform(0.01, 0.025),
			Intonation:  random.Uniform(0.07, 0.2),
			Vibrato:     random.LogUniform(0.05, 0.7),
			Scoop:       random.Uniform(0.2, 1.4),
			TextSeed:    random.Uint64(),
		},
		TempoBPM:           tempoBPM * random.LogNormal(0.12),
		Rubato:             random.Uniform(0.02, 0.07),
		BreathDelaySec:     random.Uniform(0, 0.3),
		FermataProbability: synth.Choose(random, 0, 0, 0.3),
		TuningSemitones:    random.Uniform(-0.5, 0.5),
		DriftSemitones:     random.Normal(0.5) - 0.2,
	}
}

// Sing returns the samples of a performance of melody, and the notes as they were performed.
func Sing(random synth.Random, melody []score.Sound, style Style) ([]float32, synth.Line) {
	line := Interpret(random, melody, style)
	samples, performed := synth.Sing(random, line, style.Voice, line[len(line)-1].OffsetSec+edgeSec)
	synth.SetPeak(samples, 0.5)
	return samples, performed
}

// SingCarefully returns the same samples for the same text, which MustParseMelody reads.
func SingCarefully(text string, tempoBPM float64) []float32 {
	samples, _ := Sing(synth.NewRandom(1, 1), MustParseMelody(text), NewCarefulStyle(tempoBPM))
	return samples
}

// PerformExactly returns the events that a perfect detector would find in a perfect performance of text.
func PerformExactly(text string, tempoBPM float64) []performance.NoteEvent {
	var events []performance.NoteEvent
	for _, note := range Interpret(synth.NewRandom(1, 1), MustParseMelody(text), Style{TempoBPM: tempoBPM}) {
		event := performance.NoteEvent{OnsetSec: note.OnsetSec, OffsetSec: note.OffsetSec, MIDIPitch: note.MIDIPitch, Confidence: 1}
		if note.IsMelisma {
			event.MelismaProbability = 1
		}
		events = append(events, event)
	}
	return events
}

// Interpret returns the times and pitches that the singer intends for melody.
func Interpret(random synth.Random, melody []score.Sound, style Style) synth.Line {
	line := make(synth.Line, len(melody))
	timeSec, phraseStartSec, logStretch := edgeSec, edgeSec, 0.0
	for index, sound := range melody {
		quarterSec := 60 / style.TempoBPM * math.Exp(logStretch)
		durationSec, restSec := score.ConvertTicksToBeats(sound.DurationTicks)*quarterSec, 0.0
		if index+1 < len(melody) {
			restSec = score.ConvertTicksToBeats(melody[index+1].StartTick-sound.EndTick()) * quarterSec
		}
		if sound.Fermata || sound.LineEnd && random.Bernoulli(style.FermataProbability) {
			durationSec += min(durationSec, 2*quarterSec) * random.Uniform(0.7, 1.3)
		}
		if sound.LineEnd || timeSec-phraseStartSec > maxPhraseSec && durationSec > 1.2*quarterSec && !sound.Slur {
			breathSec := min(random.Uniform(0.15, 0.4), 0.35*durationSec)
			durationSec, restSec = durationSec-breathSec, restSec+breathSec+style.BreathDelaySec*random.Uniform(0, 2)
		}

		isMelisma := index > 0 && melody[index-1].Slur && melody[index-1].MIDIPitch != sound.MIDIPitch && timeSec > phraseStartSec
		line[index] = synth.Note{OnsetSec: timeSec, OffsetSec: timeSec + durationSec, MIDIPitch: float64(sound.MIDIPitch), IsMelisma: isMelisma}
		timeSec += durationSec + restSec
		if restSec > 0 {
			phraseStartSec = timeSec
		}
		memory := math.Exp(-durationSec / rubatoMemorySec)
		logStretch = memory*logStretch + random.Normal(style.Rubato*math.Sqrt(1-memory*memory))
	}
	return line.Detune(style.TuningSemitones, style.DriftSemitones/timeSec)
}

// RecordOnPhone gives samples, in place, the echo and noise of an ordinary room and a phone's microphone.
func RecordOnPhone(random synth.Random, samples []float32) {
	synth.AddReverb(random, samples, random.LogUniform(0.15, 0.8), random.Uniform(-24, -6))
	synth.ApplyMicrophone(random, samples, random.LogUniform(60, 250))
	synth.AddNoise(random, samples, random.Uniform(-55, -25))
	synth.SetPeak(samples, random.LogUniform(0.1, 1.2))
}
