package billing

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSubscriptionIsCheckedMostOftenAroundItsExpiry(t *testing.T) {
	now := time.Now()
	for untilExpiry, expectedDelay := range map[time.Duration]time.Duration{
		500 * time.Hour:  24 * time.Hour,
		3 * time.Hour:    3 * time.Hour,
		0:                time.Minute,
		-2 * time.Hour:   2 * time.Hour,
		-500 * time.Hour: 24 * time.Hour,
	} {
		assert.Equal(t, expectedDelay, getNextCheckTime(now.Add(untilExpiry), now).Sub(now), untilExpiry)
	}
}
