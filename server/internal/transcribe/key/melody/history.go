package melody

// A tune keeps to the degrees that it has used, and tends to continue as it did after the same
// notes before. Modelling both also keeps a repeated phrase from counting twice as evidence for a key.
const (
	// Only this many of the latest notes are searched.
	historyNoteCount = 48

	// A usage is a degree with the number of times that it has occurred, up to maxOccurrenceCount.
	maxOccurrenceCount = 2
	usageCount         = DegreeCount * (maxOccurrenceCount + 1)

	// A repetition is the number of pitches that match an earlier passage, up to maxMatchCount,
	// and whether the last two lengths match too.
	maxMatchCount   = 7
	repetitionCount = 2 * (maxMatchCount + 1)
)

// classifyUsages returns the usage of each of degrees.
func classifyUsages(latest *Note, degrees columns) columns {
	var countByDegree [DegreeCount]uint8
	for note, count := latest, 0; note != nil && count < historyNoteCount; note, count = note.Previous, count+1 {
		countByDegree[GetDegree(note.Pitch)]++
	}
	var usages columns
	for index, degree := range degrees {
		usages[index] = degree*(maxOccurrenceCount+1) + min(maxOccurrenceCount, countByDegree[degree])
	}
	return usages
}

// classifyRepetitions returns the longest repetition that each interval from latest would complete.
func classifyRepetitions(latest *Note, nextLength Length) columns {
	var repetitions columns
	for note, count := latest, 0; note != nil && count < historyNoteCount; note, count = note.Previous, count+1 {
		repetition := 2 * (1 + countMatchingPitches(latest, note.Previous, maxMatchCount-1))
		if note.Length == nextLength && (note.Previous == nil || note.Previous.Length == latest.Length) {
			repetition++
		}
		index := getIntervalIndex(note.Pitch - latest.Pitch)
		repetitions[index] = max(repetitions[index], repetition)
	}
	return repetitions
}

// countMatchingPitches compares two passages backwards from their last notes.
func countMatchingPitches(later, earlier *Note, maxCount uint8) uint8 {
	var count uint8
	for count < maxCount && earlier != nil && later.Pitch == earlier.Pitch {
		later, earlier, count = later.Previous, earlier.Previous, count+1
	}
	return count
}
