package sheet

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/score"
)

const (
	maxOpeningBarCount = 5
	// The opening ends with the bar in which it reaches this many notes.
	openingNoteCount = 16
	// maxOpeningNoteCount cuts that bar short, since a chant can be one long bar.
	maxOpeningNoteCount = 64
)

// Heading is the part of Content that a library row shows, apart from the music.
type Heading struct {
	FormatVersion      int              `json:"formatVersion"`
	Title              string           `json:"title"`
	Source             string           `json:"source"`
	PartNames          []score.PartName `json:"partNames"`
	TransposeSemitones int              `json:"transposeSemitones"`
}

// Summary is a library row.
type Summary struct {
	Heading
	ID       uuid.UUID `json:"id"`
	Revision int64     `json:"revision"`
	OwnerID  uuid.UUID `json:"ownerId"`
	ChoirID  uuid.UUID `json:"choirId,omitzero"`
	// Opening is an encoded score.Score, which listing passes through undecoded.
	Opening       json.RawMessage `json:"opening"`
	ReadOnly      bool            `json:"readOnly"`
	CanDelete     bool            `json:"canDelete"`
	LostVersionID uuid.UUID       `json:"lostVersionId,omitzero"`
	UpdatedAt     time.Time       `json:"updatedAt"`
}

func extractHeading(content Content) Heading {
	return Heading{
		FormatVersion:      content.FormatVersion,
		Title:              content.Title,
		Source:             content.Source,
		PartNames:          listPartNames(content.Score),
		TransposeSemitones: content.TransposeSemitones,
	}
}

// extractOpening returns the first bars of the top part, with only pitch and rhythm.
func extractOpening(music score.Score) score.Score {
	topPart := music.Parts[0]
	notes := make([]score.Note, 0, openingNoteCount)
	barCount := 0
	for _, note := range topPart.Notes[:min(len(topPart.Notes), maxOpeningNoteCount)] {
		if startsBar := note.Bar == music.Bars[0].Number+barCount; startsBar {
			if barCount == maxOpeningBarCount || len(notes) >= openingNoteCount {
				break
			}
			barCount++
		}
		notes = append(notes, score.Note{
			Bar:           note.Bar,
			Beat:          note.Beat,
			DurationBeats: note.DurationBeats,
			MIDIPitch:     note.MIDIPitch,
			Tie:           note.Tie,
			Spelling:      note.Spelling,
		})
	}
	last := &notes[len(notes)-1]
	last.Tie = false
	topPart.Notes = notes

	music.Bars = slices.Clone(music.Bars[:barCount])
	music.Bars[barCount-1].DurationBeats = score.ConvertTicksToBeats(score.ConvertBeatsToTicks(last.Beat + last.DurationBeats))
	music.Parts = []score.Part{topPart}
	music.KeyCandidates = []score.KeyCandidate{}
	music.ExtraVerses = nil
	return music
}
