package hymn

import (
	"cmp"
	"slices"

	"dohray/server/internal/transcribe/performance"
)

// MinSimilarity is the similarity from which a hymn is offered.
const MinSimilarity = 0.85

// sameTuneMargin allows for the passing notes in which two settings of one tune differ.
const sameTuneMargin = 0.06

// Match is a recognised hymn.
type Match struct {
	Hymn       Entry
	Similarity float64
	// OtherTexts holds the other hymns that are sung to the same tune.
	OtherTexts []Entry
}

// RankEntries returns the entries whose similarity to melody reaches minSimilarity, most similar first.
func (index *Index) RankEntries(melody []performance.NoteEvent, minSimilarity float64) []Match {
	if len(melody) == 0 {
		return nil
	}
	aligner := newAligner(melody)
	var matches []Match
	for _, entry := range index.entries {
		if similarity := aligner.computeSimilarity(entry.MelodyPitches, minSimilarity); similarity >= minSimilarity {
			matches = append(matches, Match{Hymn: entry, Similarity: similarity})
		}
	}
	slices.SortStableFunc(matches, func(left, right Match) int {
		return cmp.Compare(right.Similarity, left.Similarity)
	})
	return matches
}

// FindMatch returns the hymn that melody opens with, or nil when none reaches MinSimilarity.
// Among the settings of the best tune, one with words takes precedence.
func (index *Index) FindMatch(melody []performance.NoteEvent) *Match {
	matches := index.RankEntries(melody, MinSimilarity)
	if len(matches) == 0 {
		return nil
	}
	best := matches[0]
	for _, match := range matches[1:] {
		switch {
		case match.Hymn.FirstVerse == "" || match.Similarity < matches[0].Similarity-sameTuneMargin:
		case best.Hymn.FirstVerse == "":
			best = match
		default:
			best.OtherTexts = append(best.OtherTexts, match.Hymn)
		}
	}
	return &best
}
