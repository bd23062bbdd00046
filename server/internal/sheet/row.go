package sheet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/score"
)

const (
	maxOpeningBarCount = 5
	// The opening ends with the bar in which it reaches this many notes.
	openingNoteCount = 16
)

// sheetRow is a row of the sheets table; its migration describes the columns.
type sheetRow struct {
	ID          uuid.UUID
	OwnerID     uuid.NullUUID
	ChoirID     uuid.NullUUID
	Frozen      bool
	RecordingID uuid.NullUUID
	Content     Content         `gorm:"serializer:json"`
	Heading     Heading         `gorm:"serializer:json"`
	Opening     score.Score     `gorm:"serializer:json"`
	Stamps      map[Field]stamp `gorm:"serializer:json"`
	Downloaded  bool
	EditedAt    time.Time
	DeletedAt   *time.Time
}

func (sheetRow) TableName() string {
	return "sheets"
}

// setContent also sets the columns that derive from the content, which must be valid.
func (r *sheetRow) setContent(content Content) {
	r.Content = content
	r.Opening = extractOpening(content.Score)
	r.Heading = Heading{
		FormatVersion:      content.FormatVersion,
		Title:              content.Title,
		Source:             content.Source,
		PartNames:          listPartNames(content.Score),
		TransposeSemitones: content.TransposeSemitones,
	}
}

func (s *Service) selectSheet(ctx context.Context, sheetID uuid.UUID) *gorm.DB {
	return s.DB.Query(ctx).Model(&sheetRow{}).Where("id = ?", sheetID)
}

// loadRow leaves out the columns that setContent derives.
func (s *Service) loadRow(ctx context.Context, sheetID uuid.UUID) (sheetRow, error) {
	var row sheetRow
	if err := s.selectSheet(ctx, sheetID).Omit("heading", "opening").Take(&row).Error; err != nil {
		return sheetRow{}, fmt.Errorf("load sheet %s: %w", sheetID, err)
	}
	return row, nil
}

func listPartNames(music score.Score) []score.PartName {
	names := make([]score.PartName, len(music.Parts))
	for index, part := range music.Parts {
		names[index] = part.Name
	}
	return names
}

// extractOpening returns the first bars of the top part, with only pitch and rhythm.
func extractOpening(music score.Score) score.Score {
	topPart := music.Parts[0]
	var notes []score.Note
	barCount := 0
	for _, note := range topPart.Notes {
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
	notes[len(notes)-1].Tie = false
	topPart.Notes = notes

	music.Bars = music.Bars[:barCount]
	music.Parts = []score.Part{topPart}
	music.KeyCandidates = []score.KeyCandidate{}
	music.ExtraVerses = nil
	return music
}
