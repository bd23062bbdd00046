package score

// GetFullBarTicks returns the length of a bar in the opening time signature,
// or 0 when that signature is not a fraction.
func (score Score) GetFullBarTicks() int {
	numerator, denominator := ParseTimeSignature(score.TimeSig)
	if denominator == 0 {
		return 0
	}
	return numerator * 4 * TicksPerQuarter / denominator
}

// GetOpeningOffsetTicks returns how much of a full bar is missing before the first bar.
func (score Score) GetOpeningOffsetTicks() int {
	return score.GetFullBarTicks() - ConvertBeatsToTicks(score.Bars[0].DurationBeats)
}

// HasRegularBars reports whether one time signature holds throughout. A bar may be
// written in two pieces, as at the end of a line.
func (score Score) HasRegularBars() bool {
	fullBarTicks, offsetTicks := score.GetFullBarTicks(), score.GetOpeningOffsetTicks()
	if offsetTicks < 0 {
		return false
	}
	for _, bar := range score.Bars {
		offsetTicks += ConvertBeatsToTicks(bar.DurationBeats)
		if bar.TimeSig != "" || offsetTicks > fullBarTicks {
			return false
		}
		offsetTicks %= fullBarTicks
	}
	return true
}
