package corpus

import "dohray/server/internal/score"

// RemoveWords returns the melody of music alone, without its words, slurs and line ends.
func RemoveWords(music score.Score) score.Score {
	var notes []score.Note
	for _, note := range music.Parts[0].Notes {
		note.Syllable, note.LaterSyllables, note.Slur, note.LineEnd = "", nil, false, false
		notes = append(notes, note)
	}
	music.Parts = []score.Part{{Name: score.Melody, Notes: notes}}
	return music
}
