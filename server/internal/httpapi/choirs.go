package httpapi

import (
	"context"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/choir"
	"dohray/server/internal/membership"
)

// GetCurrentChoir implements GET /choirs/current.
func (s *Server) GetCurrentChoir(ctx context.Context, _ GetCurrentChoirRequestObject) (GetCurrentChoirResponseObject, error) {
	current, err := s.buildChoir(ctx)
	if apierror.HasCode(err, apierror.NotInChoir) {
		return GetCurrentChoir200JSONResponse{}, nil
	}
	return GetCurrentChoir200JSONResponse{Choir: current}, err
}

// CreateChoir implements POST /choirs.
func (s *Server) CreateChoir(ctx context.Context, request CreateChoirRequestObject) (CreateChoirResponseObject, error) {
	if err := s.Choirs.Create(ctx, getUserID(ctx), request.Body.Name); err != nil {
		return nil, err
	}
	created, err := s.buildChoir(ctx)
	return CreateChoir200JSONResponse(created), err
}

// JoinChoir implements POST /choirs/join.
func (s *Server) JoinChoir(ctx context.Context, request JoinChoirRequestObject) (JoinChoirResponseObject, error) {
	if err := s.Choirs.Join(ctx, getUserID(ctx), request.Body.InviteCode); err != nil {
		return nil, err
	}
	joined, err := s.buildChoir(ctx)
	return JoinChoir200JSONResponse(joined), err
}

// RenameChoir implements PATCH /choirs/{choirId}.
func (s *Server) RenameChoir(ctx context.Context, request RenameChoirRequestObject) (RenameChoirResponseObject, error) {
	if err := s.Choirs.Rename(ctx, getUserID(ctx), request.ChoirID, request.Body.Name); err != nil {
		return nil, err
	}
	renamed, err := s.buildChoir(ctx)
	return RenameChoir200JSONResponse(renamed), err
}

// ReplaceInviteCode implements POST /choirs/{choirId}/invite-code.
func (s *Server) ReplaceInviteCode(ctx context.Context, request ReplaceInviteCodeRequestObject) (ReplaceInviteCodeResponseObject, error) {
	if err := s.Choirs.ReplaceInviteCode(ctx, getUserID(ctx), request.ChoirID); err != nil {
		return nil, err
	}
	updated, err := s.buildChoir(ctx)
	return ReplaceInviteCode200JSONResponse(updated), err
}

// CloseChoir implements DELETE /choirs/{choirId}.
func (s *Server) CloseChoir(ctx context.Context, request CloseChoirRequestObject) (CloseChoirResponseObject, error) {
	return CloseChoir204Response{}, s.Choirs.Close(ctx, getUserID(ctx), request.ChoirID)
}

// RemoveChoirMember implements DELETE /choirs/{choirId}/members/{userId}.
func (s *Server) RemoveChoirMember(ctx context.Context, request RemoveChoirMemberRequestObject) (RemoveChoirMemberResponseObject, error) {
	return RemoveChoirMember204Response{}, s.Choirs.RemoveMember(ctx, getUserID(ctx), request.ChoirID, request.UserID)
}

// buildChoir returns the caller's choir as they may see it.
func (s *Server) buildChoir(ctx context.Context) (Choir, error) {
	roster, err := s.Choirs.GetRoster(ctx, getUserID(ctx))
	if err != nil {
		return Choir{}, err
	}
	built := Choir{
		ID:          roster.ID,
		Name:        roster.Name,
		Role:        membership.Member,
		Active:      roster.Active,
		Members:     roster.Members,
		MemberIds:   make([]uuid.UUID, len(roster.Members)),
		MemberLimit: choir.MemberLimit,
		CreatedAt:   roster.CreatedAt,
	}
	for index, member := range roster.Members {
		built.MemberIds[index] = member.ID
	}
	isDirector := roster.DirectorID == getUserID(ctx)
	if isDirector || roster.Active {
		built.DirectorID, built.DirectorName = roster.DirectorID, roster.Director.DisplayName
	}
	if isDirector {
		built.Role = membership.Director
		built.InviteCode, built.InviteURL = roster.InviteCode, s.PublicURL+"/join/"+roster.InviteCode
	}
	return built, nil
}
