package melody

import "math"

const (
	// A wider previous interval, or a greater height, shares the weights of these.
	maxPreviousInterval = 5
	maxHeightTones      = 4
)

// Weights holds the tables whose product is proportional to the probability of the next note.
// The last index describes that note, and the others its Context.
type Weights struct {
	Interval              [intervalCount]float32
	IntervalAfterInterval [2*maxPreviousInterval + 1][intervalCount]float32
	IntervalAtHeight      [2*maxHeightTones + 1][intervalCount]float32
	IntervalByLengths     [lengthCount][lengthCount][intervalCount]float32
	IntervalFromDegree    [DegreeCount][intervalCount]float32
	IntervalInMode        [ModeCount][DegreeCount][intervalCount]float32
	DegreeInMode          [ModeCount][DegreeCount]float32
	DegreeAfterDegrees    [DegreeCount][DegreeCount][DegreeCount]float32
	FunctionByLength      [lengthCount][DegreeCount]float32
	// FunctionAfterFunction is first indexed by whether each of the two notes is long.
	FunctionAfterFunction [2][2][DegreeCount][DegreeCount]float32
	Usage                 [usageCount]float32
	Repetition            [repetitionCount]float32
}

// functionByDegree maps a degree to the one with the same function in the parallel major, such as
// lah to doh and se to te. This lets the few minor hymns share the cadences of the major ones.
var functionByDegree = [ModeCount][DegreeCount]uint8{
	Major: {0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11},
	Minor: {4, 3, 5, 6, 7, 9, 9, 11, 11, 0, 1, 2},
}

// columns holds, for each interval, the index of its weight in a row of Weights.
type columns [intervalCount]uint8

// factor is the row of one table of Weights that applies in a Context.
type factor struct {
	row     []float32
	columns columns
}

// factors has one element for each table of Weights.
type factors [12]factor

func (weights *Weights) selectFactors(context Context) factors {
	mode, latest, earlier := context.Mode, context.Latest, context.Latest
	if latest.Previous != nil {
		earlier = latest.Previous
	}
	degree := GetDegree(latest.Pitch)
	var intervals, degrees, functions columns
	for index := range intervals {
		nextDegree := (degree + index + DegreeCount - maxInterval) % DegreeCount
		intervals[index], degrees[index], functions[index] = uint8(index), uint8(nextDegree), functionByDegree[mode][nextDegree]
	}
	heightTones := int(math.Round(context.HeightSemitones / 2))
	return factors{
		{weights.Interval[:], intervals},
		{weights.IntervalAfterInterval[clampToIndex(latest.Pitch-earlier.Pitch, maxPreviousInterval)][:], intervals},
		{weights.IntervalAtHeight[clampToIndex(heightTones, maxHeightTones)][:], intervals},
		{weights.IntervalByLengths[latest.Length][context.NextLength][:], intervals},
		{weights.IntervalFromDegree[degree][:], intervals},
		{weights.IntervalInMode[mode][degree][:], intervals},
		{weights.DegreeInMode[mode][:], degrees},
		{weights.DegreeAfterDegrees[GetDegree(earlier.Pitch)][degree][:], degrees},
		{weights.FunctionByLength[context.NextLength][:], functions},
		{weights.FunctionAfterFunction[latest.Length/long][context.NextLength/long][functionByDegree[mode][degree]][:], functions},
		{weights.Usage[:], classifyUsages(latest, degrees)},
		{weights.Repetition[:], classifyRepetitions(latest, context.NextLength)},
	}
}

// clampToIndex maps the values from -limit to limit onto the indices from 0 to 2*limit.
func clampToIndex(value, limit int) int {
	return max(-limit, min(limit, value)) + limit
}

// multiply returns the normalised product of the factors.
func (factors *factors) multiply() Distribution {
	var distribution Distribution
	var total float32
	for index := range distribution {
		product := float32(1)
		for factorIndex := range factors {
			factor := &factors[factorIndex]
			product *= factor.row[factor.columns[index]]
		}
		distribution[index] = product
		total += product
	}
	for index := range distribution {
		distribution[index] /= total
	}
	return distribution
}
