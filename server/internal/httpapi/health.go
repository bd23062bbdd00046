package httpapi

import (
	"context"

	"dohray/server/internal/apierror"
)

// CheckLiveness implements GET /health/live.
func (s *Server) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness204Response{}, nil
}

// CheckReadiness implements GET /health/ready.
func (s *Server) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	if err := s.CheckDependencies(ctx); err != nil {
		return nil, apierror.Wrap(apierror.Unavailable, "a dependency is unreachable", err)
	}
	return CheckReadiness204Response{}, nil
}
