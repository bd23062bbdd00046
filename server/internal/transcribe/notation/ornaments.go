package notation

import "dohray/server/internal/transcribe/performance"

const (
	// A shorter note that touches a neighbour is a scoop, a fall or a grace note.
	maxOrnamentSec    = 0.1
	maxOrnamentGapSec = 0.03
)

// absorbOrnaments merges each ornament into the longer note that it touches.
func absorbOrnaments(events []performance.NoteEvent) []performance.NoteEvent {
	merged := events[:1:1]
	merged = append([]performance.NoteEvent{}, merged...)
	for _, event := range events[1:] {
		previous := &merged[len(merged)-1]
		if previous.DurationSec() < maxOrnamentSec && event.OnsetSec-previous.OffsetSec < maxOrnamentGapSec {
			previous.OffsetSec, previous.MIDIPitch = event.OffsetSec, event.MIDIPitch
		} else {
			merged = append(merged, event)
		}
	}
	return merged
}
