package prior

const (
	// A performer's errors follow a Student-t distribution with these degrees of freedom.
	degreesOfFreedom = 5
	// The typical performer counts as this many observed errors in an ErrorScale.
	typicalErrorCount = 4
	minErrorScale     = 0.1
)

// ComputeInlierWeight is near 1 for a typical error and falls towards 0 for an outlier.
func ComputeInlierWeight(deviation, variance float64) float64 {
	return (degreesOfFreedom + 1) / (degreesOfFreedom + deviation*deviation/variance)
}

// ErrorScale estimates the variance of one performer's errors relative to a typical
// performer's. The zero value is a typical performer.
type ErrorScale struct {
	count, squareSum float32
}

// Value returns the factor by which to multiply typical variances.
func (scale ErrorScale) Value() float64 {
	return max(minErrorScale, float64((typicalErrorCount+scale.squareSum)/(typicalErrorCount+scale.count)))
}

// AddError returns the estimate after one more observed error.
func (scale ErrorScale) AddError(deviation, typicalVariance float64) ErrorScale {
	weight := ComputeInlierWeight(deviation, typicalVariance*scale.Value())
	return ErrorScale{scale.count + 1, scale.squareSum + float32(weight*deviation*deviation/typicalVariance)}
}
