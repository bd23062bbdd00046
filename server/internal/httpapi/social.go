package httpapi

import (
	"context"

	"dohray/server/internal/social"
)

// ListSocialProviders implements GET /auth/social/providers.
func (s *Server) ListSocialProviders(context.Context, ListSocialProvidersRequestObject) (ListSocialProvidersResponseObject, error) {
	return ListSocialProviders200JSONResponse{Providers: s.Social.ListProviders()}, nil
}

// StartSocialSignIn implements GET /auth/social/{provider}/authorize.
func (s *Server) StartSocialSignIn(ctx context.Context, request StartSocialSignInRequestObject) (StartSocialSignInResponseObject, error) {
	flow := social.Flow{State: request.Params.State, CodeChallenge: request.Params.CodeChallenge}
	location, err := s.Social.StartFlow(ctx, request.Provider, flow)
	return RedirectResponse{Headers: RedirectResponseHeaders{Location: location}}, err
}

// ReceiveSocialRedirect implements GET /auth/social/{provider}/callback.
func (s *Server) ReceiveSocialRedirect(ctx context.Context, request ReceiveSocialRedirectRequestObject) (ReceiveSocialRedirectResponseObject, error) {
	callback := social.Callback{State: request.Params.State, Code: request.Params.Code}
	location, err := s.Social.ReceiveCallback(ctx, request.Provider, callback)
	return RedirectResponse{Headers: RedirectResponseHeaders{Location: location}}, err
}

// ReceiveSocialCallback implements POST /auth/social/{provider}/callback.
func (s *Server) ReceiveSocialCallback(ctx context.Context, request ReceiveSocialCallbackRequestObject) (ReceiveSocialCallbackResponseObject, error) {
	callback := social.Callback{State: request.Body.State, Code: request.Body.Code, UserJSON: request.Body.User}
	location, err := s.Social.ReceiveCallback(ctx, request.Provider, callback)
	return RedirectResponse{Headers: RedirectResponseHeaders{Location: location}}, err
}

// CompleteSocialSignIn implements POST /auth/social.
func (s *Server) CompleteSocialSignIn(ctx context.Context, request CompleteSocialSignInRequestObject) (CompleteSocialSignInResponseObject, error) {
	userID, err := s.Social.RedeemCode(ctx, request.Body.Code, request.Body.CodeVerifier, request.Body.TimeZone)
	if err != nil {
		return nil, err
	}
	session, err := s.CreateSession(ctx, userID)
	return CompleteSocialSignIn200JSONResponse(session), err
}
