package sheet

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/score"
)

// Each id is both a device and its author.
var phone, tablet = uuid.New(), uuid.New()

// createContent returns 24 crotchets in each of two parts.
func createContent(beatsPerBar int) Content {
	content := Content{Title: "Anthem", Score: score.Score{Parts: []score.Part{{Name: score.Soprano}, {Name: score.Alto}}}}
	for index := range 24 {
		note := score.Note{Bar: 1 + index/beatsPerBar, Beat: float64(index % beatsPerBar), DurationBeats: 1, MIDIPitch: new(60)}
		if note.Beat == 0 {
			content.Bars = append(content.Bars, score.Bar{Number: note.Bar, DurationBeats: float64(beatsPerBar)})
		}
		for partIndex := range content.Parts {
			content.Parts[partIndex].Notes = append(content.Parts[partIndex].Notes, note)
		}
	}
	return content
}

func createTitled(title string) Content {
	content := createContent(4)
	content.Title = title
	return content
}

func createWithSyllable(partIndex int, syllable string) Content {
	content := createContent(4)
	content.Parts[partIndex].Notes[0].Syllable = syllable
	return content
}

func newMerger() *merger {
	return &merger{now: time.Now(), content: createContent(4), stamps: map[Field]stamp{}}
}

// mergeUnaware merges an edit by a device that has seen no other edit.
func (m *merger) mergeUnaware(device uuid.UUID, age time.Duration, content Content, field Field) {
	m.mergeFromBase(0, device, age, content, field)
}

func (m *merger) mergeFromBase(baseRevision int64, device uuid.UUID, age time.Duration, content Content, field Field) {
	m.revision++
	m.now = m.now.Add(time.Second)
	m.authorID = device
	m.edit = Edit{DeviceID: device, BaseRevision: baseRevision, Changes: []Change{{field, age.Milliseconds()}}, Sheet: Sheet{Content: content}}
	m.mergeEdit()
}

func (m *merger) listLosers() []uuid.UUID {
	var authorIDs []uuid.UUID
	for _, loss := range m.lostEdits {
		authorIDs = append(authorIDs, loss.authorID)
	}
	return authorIDs
}

func TestEachFieldIsWrittenAlone(t *testing.T) {
	for field, change := range map[Field]func(*Content){
		FieldTune:          func(c *Content) { c.Tune = "Eventide" },
		FieldMetre:         func(c *Content) { c.Metre = "C.M." },
		FieldCredits:       func(c *Content) { c.Credits = []string{"Monk"} },
		FieldKey:           func(c *Content) { c.KeyTonic, c.Mode, c.KeyFifths, c.KeyConfirmed = 4, score.Minor, new(1), true },
		FieldTempo:         func(c *Content) { c.TempoBPM = 72 },
		FieldTransposition: func(c *Content) { c.TransposeSemitones = -2 },
		FieldLyricsLang:    func(c *Content) { c.LyricsLang = "yo" },
		FieldExtraVerses:   func(c *Content) { c.ExtraVerses = []string{"Verse"} },
	} {
		merge, expected, edited := newMerger(), createContent(4), createTitled("Not listed as changed")
		change(&expected)
		change(&edited)

		merge.mergeUnaware(phone, 0, edited, field)

		assert.Equal(t, expected, merge.content, field)
	}
}

func TestEditsOfDifferentPartsDoNotConflict(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, 0, createWithSyllable(0, "high"), "S")
	merge.mergeUnaware(tablet, time.Hour, createWithSyllable(1, "low"), "A")

	assert.Equal(t, "high", merge.content.Parts[0].Notes[0].Syllable)
	assert.Equal(t, "low", merge.content.Parts[1].Notes[0].Syllable)
	assert.Empty(t, merge.lostEdits)
}

func TestLaterEditWinsInEitherOrderOfArrival(t *testing.T) {
	sendEarlier := func(m *merger) { m.mergeUnaware(phone, time.Hour, createWithSyllable(0, "earlier"), "S") }
	sendLater := func(m *merger) { m.mergeUnaware(tablet, time.Minute, createWithSyllable(0, "later"), "S") }
	for _, order := range [][]func(*merger){{sendEarlier, sendLater}, {sendLater, sendEarlier}} {
		merge := newMerger()

		order[0](merge)
		order[1](merge)

		assert.Equal(t, "later", merge.content.Parts[0].Notes[0].Syllable)
		assert.Equal(t, []uuid.UUID{phone}, merge.listLosers())
	}
}

func TestEditDatedInTheFutureDoesNotDefeatTheNextOne(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, -1000*time.Hour, createTitled("Future"), FieldTitle)
	merge.mergeUnaware(tablet, 0, createTitled("Present"), FieldTitle)

	assert.Equal(t, "Present", merge.content.Title)
}

func TestEditOfTheLatestRevisionWinsWhateverItsAge(t *testing.T) {
	merge := newMerger()
	merge.mergeUnaware(phone, 0, createTitled("Seen"), FieldTitle)

	merge.mergeFromBase(merge.revision, tablet, time.Hour, createTitled("Next"), FieldTitle)

	assert.Equal(t, "Next", merge.content.Title)
	assert.Empty(t, merge.lostEdits)
}

func TestDeviceDoesNotConflictWithItself(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, 0, createTitled("First"), FieldTitle)
	merge.mergeUnaware(phone, 0, createTitled("Second"), FieldTitle)

	assert.Empty(t, merge.lostEdits)
}

func TestEqualEditsDoNotConflict(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, 0, createTitled("Same"), FieldTitle)
	merge.mergeUnaware(tablet, 0, createTitled("Same"), FieldTitle)

	assert.Empty(t, merge.lostEdits)
}

func TestLaterRebarringReplacesEveryPart(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, time.Hour, createWithSyllable(1, "low"), "A")
	merge.mergeUnaware(tablet, 0, createContent(3), FieldBars)

	assert.Equal(t, createContent(3), merge.content)
	assert.Equal(t, []uuid.UUID{phone}, merge.listLosers())
}

func TestLaterEditOfAPartBringsItsOwnBarring(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(tablet, time.Hour, createContent(3), FieldBars)
	merge.mergeUnaware(phone, 0, createWithSyllable(1, "low"), "A")

	assert.Equal(t, createWithSyllable(1, "low"), merge.content)
	require.Equal(t, []uuid.UUID{tablet}, merge.listLosers())
	assert.Equal(t, []Field{FieldBars}, merge.lostEdits[0].fields)
}

func TestRebarringKeepsAnotherDevicesTitle(t *testing.T) {
	merge := newMerger()

	merge.mergeUnaware(phone, time.Hour, createTitled("Renamed"), FieldTitle)
	merge.mergeUnaware(tablet, 0, createContent(3), FieldBars)

	assert.Equal(t, "Renamed", merge.content.Title)
}
