package synth

import (
	"math"
	"slices"

	"dohray/server/internal/score"
)

// VoiceNames is indexed like Piece.Lines.
var VoiceNames = [VoiceCount]score.PartName{score.Soprano, score.Alto, score.Tenor, score.Bass}

// ConvertHymn times the parts of a four-part hymn, with a slightly varying tempo and a breath
// at the end of each line of text. beatSec is the length of a quarter note.
func ConvertHymn(random Random, hymn score.Score, beatSec float64) Piece {
	const rubatoDepth = 0.04
	rubatoRate, breathSec := 2*math.Pi/random.Uniform(10, 30), random.Uniform(0.15, 0.4)
	convertTickToSec := func(tick int) float64 {
		beats := score.ConvertTicksToBeats(tick)
		return beatSec * (beats + rubatoDepth/rubatoRate*math.Sin(beats*rubatoRate))
	}
	piece := Piece{BeatSec: beatSec}
	for _, part := range hymn.Parts {
		var line Line
		sounds := score.ListSounds(part.Notes)
		for index, sound := range sounds {
			note := Note{OnsetSec: convertTickToSec(sound.StartTick), OffsetSec: convertTickToSec(sound.EndTick()), MIDIPitch: float64(sound.MIDIPitch)}
			note.IsMelisma = index > 0 && sounds[index-1].Slur && sounds[index-1].MIDIPitch != sound.MIDIPitch
			if sound.LineEnd || sound.Fermata {
				note.OffsetSec -= min(breathSec, (note.OffsetSec-note.OnsetSec)/3)
			}
			line = append(line, note)
		}
		piece.Lines[slices.Index(VoiceNames[:], part.Name)] = line
	}
	return piece
}
