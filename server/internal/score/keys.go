package score

import "slices"

// GetOpeningKey returns the key of the first bar.
func (score Score) GetOpeningKey() Key {
	return Key{Tonic: score.KeyTonic, Mode: score.Mode, Fifths: score.KeyFifths}
}

// EndsOnTonic reports whether the score keeps its opening key and its lowest part ends on that tonic.
func (score Score) EndsOnTonic() bool {
	if slices.ContainsFunc(score.Bars, func(bar Bar) bool { return bar.Key != nil }) {
		return false
	}
	lowest := ListSounds(score.Parts[len(score.Parts)-1].Notes)
	return len(lowest) > 0 && lowest[len(lowest)-1].MIDIPitch%12 == score.KeyTonic
}
