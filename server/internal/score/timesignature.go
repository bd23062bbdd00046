package score

import "fmt"

// ParseTimeSignature splits "6/8" into 6 and 8. Both are 0 when timeSig is not a fraction.
func ParseTimeSignature(timeSig string) (numerator, denominator int) {
	if _, err := fmt.Sscanf(timeSig, "%d/%d", &numerator, &denominator); err != nil {
		return 0, 0
	}
	return numerator, denominator
}
