package synth

// SingAllVoices renders piece with one section on each line, and also returns the notes as
// performed. imbalanceDB is the standard deviation of the sections' levels.
func SingAllVoices(random Random, piece Piece, style Style, imbalanceDB, durationSec float64) ([]float32, [VoiceCount]Line) {
	const dbPerVoice = -0.5
	output := CreateSilence(durationSec)
	var lines [VoiceCount]Line
	for voice, line := range piece.Lines {
		var samples []float32
		samples, lines[voice] = Sing(random, line, style, durationSec)
		Mix(output, samples, random.Normal(imbalanceDB)+dbPerVoice*float64(voice))
	}
	return output, lines
}
