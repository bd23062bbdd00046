package quota

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getWeekAt(t *testing.T, stored Week, utcTime, zoneName string) Week {
	now, err := time.Parse(time.DateTime, utcTime)
	require.NoError(t, err)
	zone, err := time.LoadLocation(zoneName)
	require.NoError(t, err)
	return getCurrentWeek(stored, now, zone)
}

func TestWeekEndsAtLocalMidnightOnMonday(t *testing.T) {
	for name, test := range map[string]struct{ now, zone, expectedEnd string }{
		"the last second of Sunday":  {"2027-01-10 22:59:59", "Africa/Lagos", "2027-01-10 23:00:00"},
		"the first second of Monday": {"2027-01-10 23:00:00", "Africa/Lagos", "2027-01-17 23:00:00"},
		"already Monday in the east": {"2027-01-10 12:00:00", "Pacific/Kiritimati", "2027-01-17 10:00:00"},
		"still Sunday in the west":   {"2027-01-11 06:00:00", "Pacific/Pago_Pago", "2027-01-11 11:00:00"},
		"clocks go forward":          {"2027-03-24 12:00:00", "Europe/London", "2027-03-28 23:00:00"},
		"clocks go back":             {"2027-10-27 12:00:00", "Europe/London", "2027-11-01 00:00:00"},
	} {
		assert.Equal(t, test.expectedEnd, getWeekAt(t, Week{}, test.now, test.zone).End.Format(time.DateTime), name)
	}
}

func TestWeekStartsOnTheLocalMonday(t *testing.T) {
	week := getWeekAt(t, Week{}, "2027-01-01 12:00:00", "Africa/Lagos")

	assert.Equal(t, "2026-12-28", week.Start.Format(time.DateOnly))
}

func TestMovingEastDoesNotEndTheWeekEarly(t *testing.T) {
	stored := getWeekAt(t, Week{}, "2027-01-08 12:00:00", "Pacific/Pago_Pago")

	assert.Equal(t, stored, getWeekAt(t, stored, "2027-01-10 12:00:00", "Pacific/Kiritimati"))
}

func TestMovingWestDoesNotReachTheSameMondayTwice(t *testing.T) {
	stored := getWeekAt(t, Week{}, "2027-01-08 12:00:00", "Pacific/Kiritimati")

	next := getWeekAt(t, stored, "2027-01-10 12:00:00", "Pacific/Pago_Pago")

	assert.Equal(t, "2027-01-18 11:00:00", next.End.Format(time.DateTime))
}
