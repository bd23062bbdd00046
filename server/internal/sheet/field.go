package sheet

import (
	"bytes"
	"slices"

	"github.com/goccy/go-json"

	"dohray/server/internal/score"
)

// Field is a unit of merging. Each score.PartName is also a Field.
type Field string

// The fields other than parts.
const (
	FieldTitle         Field = "title"
	FieldTune          Field = "tune"
	FieldMetre         Field = "metre"
	FieldCredits       Field = "credits"
	FieldKey           Field = "key"
	FieldTempo         Field = "tempoBpm"
	FieldTransposition Field = "transposeSemitones"
	FieldLyricsLang    Field = "lyricsLang"
	FieldExtraVerses   Field = "extraVerses"
	// FieldBars is the whole music: the time signature, the bars and every part.
	FieldBars Field = "bars"
)

// musicFields are the fields that a write of FieldBars replaces.
var musicFields = []Field{
	FieldBars, Field(score.Melody), Field(score.Soprano), Field(score.Alto), Field(score.Tenor), Field(score.Bass),
}

func (f Field) isMusic() bool {
	return slices.Contains(musicFields, f)
}

func (f Field) listCoveredFields() []Field {
	if f == FieldBars {
		return musicFields
	}
	return []Field{f}
}

// copyValue returns target with the field's value from source. To copy a part,
// both must have the same part names.
func (f Field) copyValue(target, source Content) Content {
	switch f {
	case FieldTitle:
		target.Title = source.Title
	case FieldTune:
		target.Tune = source.Tune
	case FieldMetre:
		target.Metre = source.Metre
	case FieldCredits:
		target.Credits = source.Credits
	case FieldKey:
		target.KeyTonic, target.Mode, target.KeyFifths = source.KeyTonic, source.Mode, source.KeyFifths
		target.KeyCandidates, target.KeyConfirmed = source.KeyCandidates, source.KeyConfirmed
	case FieldTempo:
		target.TempoBPM = source.TempoBPM
	case FieldTransposition:
		target.TransposeSemitones = source.TransposeSemitones
	case FieldLyricsLang:
		target.LyricsLang = source.LyricsLang
	case FieldExtraVerses:
		target.ExtraVerses = source.ExtraVerses
	case FieldBars:
		target.TimeSig, target.Bars, target.Parts = source.TimeSig, source.Bars, source.Parts
	default:
		if index := slices.Index(listPartNames(source.Score), score.PartName(f)); index >= 0 {
			target.Parts = slices.Clone(target.Parts)
			target.Parts[index] = source.Parts[index]
		}
	}
	return target
}

// haveSameStructure reports whether parts can be exchanged between the scores.
func haveSameStructure(first, second score.Score) bool {
	return first.TimeSig == second.TimeSig &&
		slices.Equal(listPartNames(first), listPartNames(second)) &&
		haveSameJSON(first.Bars, second.Bars)
}

// haveSameJSON compares values as they are stored, where an empty optional list
// equals an absent one.
func haveSameJSON(first, second any) bool {
	firstJSON, firstErr := json.Marshal(first)
	secondJSON, secondErr := json.Marshal(second)
	return firstErr == nil && secondErr == nil && bytes.Equal(firstJSON, secondJSON)
}
