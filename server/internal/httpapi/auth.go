package httpapi

import (
	"context"

	"github.com/google/uuid"

	"dohray/server/internal/auth"
	"dohray/server/internal/user"
)

// RequestSignInCode implements POST /auth/code.
func (s *Server) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	email, err := user.NormaliseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	receipt := RequestSignInCode200JSONResponse{
		ExpiresInSec:   int(auth.CodeLifetime.Seconds()),
		ResendAfterSec: int(auth.ResendDelay.Seconds()),
	}
	return receipt, s.Codes.Send(ctx, email)
}

// VerifySignInCode implements POST /auth/verify.
func (s *Server) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	email, err := user.NormaliseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := s.Codes.Consume(ctx, email, request.Body.Code); err != nil {
		return nil, err
	}
	found, err := s.Users.FindOrCreate(ctx, email, user.Profile{TimeZone: request.Body.TimeZone})
	if err != nil {
		return nil, err
	}
	session, err := s.CreateSession(ctx, found.ID)
	return VerifySignInCode200JSONResponse(session), err
}

// RenewSession implements POST /auth/renew.
func (s *Server) RenewSession(ctx context.Context, _ RenewSessionRequestObject) (RenewSessionResponseObject, error) {
	token, err := s.Sessions.Renew(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	session, err := s.buildSession(ctx, getUserID(ctx), token)
	return RenewSession200JSONResponse(session), err
}

// SignOut implements POST /auth/sign-out.
func (s *Server) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, s.Sessions.Revoke(ctx, getCaller(ctx))
}

// CreateSession signs in a user whose identity has been proved.
func (s *Server) CreateSession(ctx context.Context, userID uuid.UUID) (Session, error) {
	token, err := s.Sessions.Create(ctx, userID)
	if err != nil {
		return Session{}, err
	}
	return s.buildSession(ctx, userID, token)
}

func (s *Server) buildSession(ctx context.Context, userID uuid.UUID, token auth.Token) (Session, error) {
	account, err := s.buildAccount(ctx, userID)
	return Session{Token: token.Value, ExpiresAt: token.ExpiresAt, Account: account}, err
}
