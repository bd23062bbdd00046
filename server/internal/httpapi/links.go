package httpapi

import (
	"context"

	"dohray/server/internal/quota"
)

// ListLinkHosts implements GET /links/hosts.
func (s *Server) ListLinkHosts(context.Context, ListLinkHostsRequestObject) (ListLinkHostsResponseObject, error) {
	response := ListLinkHosts200JSONResponse{Hosts: make([]LinkHost, len(s.LinkHosts))}
	for index, host := range s.LinkHosts {
		response.Hosts[index] = LinkHost{Name: host.Name, Domains: host.Domains}
	}
	return response, nil
}

// PreviewLink implements POST /links/preview.
func (s *Server) PreviewLink(ctx context.Context, request PreviewLinkRequestObject) (PreviewLinkResponseObject, error) {
	url := request.Body.URL
	host, err := s.LinkHosts.FindHost(url)
	if err != nil {
		return nil, err
	}
	status, err := s.Quota.GetStatus(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	if err := status.DecideJob(quota.JobKind{IsLink: true, ForChoir: request.Body.ForChoir}).Err(); err != nil {
		return nil, err
	}
	metadata, err := s.Links.FetchMetadata(ctx, url)
	return PreviewLink200JSONResponse{URL: url, HostName: host.Name, Title: metadata.Title, DurationSec: metadata.DurationSec}, err
}
