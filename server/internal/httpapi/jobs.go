package httpapi

import (
	"context"

	"dohray/server/internal/job"
)

// CreateJob implements POST /jobs.
func (s *Server) CreateJob(ctx context.Context, request CreateJobRequestObject) (CreateJobResponseObject, error) {
	if request.Body.IsLink() {
		if _, err := s.LinkHosts.FindHost(request.Body.SourceURL); err != nil {
			return nil, err
		}
	}
	created, err := s.Jobs.Create(ctx, getUserID(ctx), *request.Body)
	return CreateJob200JSONResponse(convertJob(created)), err
}

// GetJob implements GET /jobs/{jobId}.
func (s *Server) GetJob(ctx context.Context, request GetJobRequestObject) (GetJobResponseObject, error) {
	found, err := s.Jobs.Get(ctx, getUserID(ctx), request.JobID)
	return GetJob200JSONResponse(convertJob(found)), err
}

// ListJobs implements GET /jobs.
func (s *Server) ListJobs(ctx context.Context, _ ListJobsRequestObject) (ListJobsResponseObject, error) {
	openJobs, err := s.Jobs.ListOpen(ctx, getUserID(ctx))
	response := ListJobs200JSONResponse{Jobs: make([]Job, len(openJobs))}
	for index, openJob := range openJobs {
		response.Jobs[index] = convertJob(openJob)
	}
	return response, err
}

// DismissJob implements DELETE /jobs/{jobId}.
func (s *Server) DismissJob(ctx context.Context, request DismissJobRequestObject) (DismissJobResponseObject, error) {
	dismissed, err := s.Jobs.Dismiss(ctx, getUserID(ctx), request.JobID)
	return DismissJob200JSONResponse(convertJob(dismissed)), err
}

// AnswerHymnOffer implements POST /jobs/{jobId}/hymn-answer.
func (s *Server) AnswerHymnOffer(ctx context.Context, request AnswerHymnOfferRequestObject) (AnswerHymnOfferResponseObject, error) {
	answered, err := s.Jobs.AnswerHymnOffer(ctx, getUserID(ctx), request.JobID, request.Body.Accepted)
	return AnswerHymnOffer200JSONResponse(convertJob(answered)), err
}

func convertJob(stored job.Job) Job {
	converted := Job{
		ID:            stored.ID,
		SheetID:       stored.SheetID,
		State:         stored.State,
		Progress:      stored.Progress,
		Open:          stored.Open,
		Source:        stored.Request.Source,
		Title:         stored.Request.Title,
		MediaKey:      stored.Request.MediaKey,
		SeparateParts: stored.Request.SeparateParts,
		ForChoir:      stored.Request.ForChoir,
		Error:         stored.Failure,
		ChargedFrom:   stored.ChargedFrom,
		Refunded:      stored.Refunded,
		Revision:      stored.Revision,
		CreatedAt:     stored.CreatedAt.UTC(),
	}
	if stored.HymnOffer != nil {
		converted.HymnOffer = *stored.HymnOffer
	}
	return converted
}
