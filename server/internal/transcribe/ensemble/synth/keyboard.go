package synth

// PlayAllVoices renders piece on one instrument, and also returns the notes as performed.
func PlayAllVoices(random Random, piece Piece, instrument Instrument, articulation Articulation, durationSec float64) ([]float32, [VoiceCount]Line) {
	output := CreateSilence(durationSec)
	var lines [VoiceCount]Line
	for voice, line := range piece.Lines {
		var samples []float32
		samples, lines[voice] = Play(random, line, instrument, articulation, durationSec)
		Mix(output, samples, random.Normal(2))
	}
	return output, lines
}

// PlayOrgan is PlayAllVoices on a pipe organ, whose 16-foot pedal usually doubles the bass an
// octave lower.
func PlayOrgan(random Random, piece Piece, durationSec float64) ([]float32, [VoiceCount]Line) {
	output, lines := PlayAllVoices(random, piece, CreateOrgan(random), OrganArticulation, durationSec)
	if random.Bernoulli(0.75) {
		pedal, _ := Play(random, piece.Lines[Bass].Transpose(-12), CreateOrgan(random), OrganArticulation, durationSec)
		Mix(output, pedal, random.Uniform(-5, 5))
	}
	return output, lines
}
