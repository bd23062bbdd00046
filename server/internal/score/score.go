// Package score defines the score model that the server shares with the app.
// docs/sheet-format.md describes it as a stored document.
package score

// Mode is the mode of a key.
type Mode string

// The modes of a key. Minor is lah-based.
const (
	Major Mode = "major"
	Minor Mode = "minor"
)

// PartName identifies a part.
type PartName string

// A score has either one Melody part, or some of the four voices in this order.
const (
	Melody  PartName = "melody"
	Soprano PartName = "S"
	Alto    PartName = "A"
	Tenor   PartName = "T"
	Bass    PartName = "B"
)

// Key is a tonic pitch class (0 is C) and a mode.
type Key struct {
	Tonic int  `json:"tonic"`
	Mode  Mode `json:"mode"`
	// Fifths is the source's key signature: sharps positive, flats negative.
	Fifths *int `json:"fifths,omitempty"`
}

// DohPitchClass returns the pitch class of doh: the tonic of the relative major.
func (key Key) DohPitchClass() int {
	if key.Mode == Minor {
		return (key.Tonic + 3) % 12
	}
	return key.Tonic
}

// KeyCandidate is a likely key with its probability.
type KeyCandidate struct {
	Tonic      int     `json:"tonic"`
	Mode       Mode    `json:"mode"`
	Confidence float64 `json:"confidence"`
}

// Note is a note or rest. It never crosses a bar line: a longer sound is tied.
type Note struct {
	// Bar is the Number of the bar that contains the note.
	Bar int `json:"bar"`
	// Beat is the zero-based offset from the start of the bar, in quarter notes.
	Beat          float64 `json:"beat"`
	DurationBeats float64 `json:"durationBeats"`
	// MIDIPitch is the sounding pitch before transposition, or nil for a rest.
	MIDIPitch *int `json:"midiPitch"`
	// Tie joins this note to the next one, which has the same pitch.
	Tie bool `json:"tie"`
	// Syllable belongs to verse 1. A trailing hyphen means that the word continues.
	Syllable string `json:"syllable,omitempty"`
	// LaterSyllables holds verses 2 and later, with "" where a verse has no syllable.
	LaterSyllables []string `json:"laterSyllables,omitempty"`
	// Slur means that the next note is sung to the same syllable.
	Slur    bool `json:"slur,omitempty"`
	Fermata bool `json:"fermata,omitempty"`
	// LineEnd means that a line of text ends with this note.
	LineEnd bool `json:"lineEnd,omitempty"`
	// Spelling is the letter, A to G, that the source wrote.
	Spelling string `json:"spelling,omitempty"`
	// Confidence is the transcription confidence from 0 to 1.
	Confidence *float64 `json:"confidence,omitempty"`
	// RecordingSec is the onset in the stored recording of the excerpt.
	RecordingSec *float64 `json:"recordingSec,omitempty"`
}

// Part is one monophonic line. Its notes and rests fill every bar without gaps.
type Part struct {
	Name      PartName `json:"name"`
	Generated bool     `json:"generated"`
	Notes     []Note   `json:"notes"`
}

// Bar is shared by all parts.
type Bar struct {
	// Number is consecutive. The first bar is 0 when it is a pickup and 1 otherwise.
	Number int `json:"number"`
	// DurationBeats is the actual length, which may differ from the time signature's.
	DurationBeats float64 `json:"durationBeats"`
	// TimeSig and Key apply from this bar on, and are absent on the first bar.
	TimeSig     string `json:"timeSig,omitempty"`
	Key         *Key   `json:"key,omitempty"`
	RepeatStart bool   `json:"repeatStart,omitempty"`
	RepeatEnd   bool   `json:"repeatEnd,omitempty"`
	// Endings lists the passes through the repeat that include this bar, counted from 1.
	Endings []int `json:"endings,omitempty"`
	Segno   bool  `json:"segno,omitempty"`
	Fine    bool  `json:"fine,omitempty"`
	// Jump is "daCapo" or "dalSegno", taken once at the end of the bar.
	Jump string `json:"jump,omitempty"`
}

// Score is the music of a sheet or hymn.
type Score struct {
	KeyTonic  int  `json:"keyTonic"`
	Mode      Mode `json:"mode"`
	KeyFifths *int `json:"keyFifths,omitempty"`
	// KeyCandidates is sorted by descending confidence.
	KeyCandidates []KeyCandidate `json:"keyCandidates"`
	KeyConfirmed  bool           `json:"keyConfirmed,omitempty"`
	TimeSig       string         `json:"timeSig"`
	// TempoBPM counts quarter notes per minute, in every time signature.
	TempoBPM   int    `json:"tempoBpm"`
	Bars       []Bar  `json:"bars"`
	Parts      []Part `json:"parts"`
	LyricsLang string `json:"lyricsLang"`
	// ExtraVerses holds the stanzas that follow the verses set under the notes.
	ExtraVerses []string `json:"extraVerses,omitempty"`
}
