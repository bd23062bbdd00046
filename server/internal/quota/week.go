package quota

import "time"

const (
	daysPerWeek = 7
	// minWeekLength exceeds the 26 hours that separate the furthest time zones, so
	// that moving west cannot reach the same Monday a second time.
	minWeekLength = 3 * 24 * time.Hour
)

// Week is a quota period.
type Week struct {
	// Start is the date of the week's Monday.
	Start time.Time
	// End is the next Monday 00:00 in the zone that the user had when the week began.
	End time.Time
}

// getCurrentWeek returns the stored week while it lasts, and otherwise the week
// of now in the user's current zone.
func getCurrentWeek(stored Week, now time.Time, zone *time.Location) Week {
	if now.Before(stored.End) {
		return stored
	}
	instant := now
	if earliest := stored.End.Add(minWeekLength); instant.Before(earliest) {
		instant = earliest
	}
	local := instant.In(zone)
	year, month, day := local.Date()
	monday := day - int(local.Weekday()-time.Monday+daysPerWeek)%daysPerWeek
	return Week{
		Start: time.Date(year, month, monday, 0, 0, 0, 0, time.UTC),
		End:   time.Date(year, month, monday+daysPerWeek, 0, 0, 0, 0, zone).UTC(),
	}
}
