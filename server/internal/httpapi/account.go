package httpapi

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"dohray/server/internal/quota"
	"dohray/server/internal/user"
)

// GetAccount implements GET /account.
func (s *Server) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	account, err := s.buildAccount(ctx, getUserID(ctx))
	return GetAccount200JSONResponse(account), err
}

// UpdateAccount implements PATCH /account.
func (s *Server) UpdateAccount(ctx context.Context, request UpdateAccountRequestObject) (UpdateAccountResponseObject, error) {
	if err := s.Accounts.UpdateProfile(ctx, getUserID(ctx), user.Profile(*request.Body)); err != nil {
		return nil, err
	}
	account, err := s.buildAccount(ctx, getUserID(ctx))
	return UpdateAccount200JSONResponse(account), err
}

// DeleteAccount implements DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, s.Accounts.RequestDeletion(ctx, getUserID(ctx))
}

// RegisterPushToken implements PUT /account/push-token.
func (s *Server) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, s.Push.RegisterToken(ctx, getCaller(ctx).SessionID, request.Body.Platform, request.Body.Token)
}

func (s *Server) buildAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	overview, err := s.Accounts.GetOverview(ctx, userID)
	if err != nil {
		return Account{}, err
	}
	status, choir := overview.Quota, overview.Quota.Membership
	used, limit := status.GetWeeklyUsage()
	return Account{
		ID:                 userID,
		Email:              overview.User.Email,
		DisplayName:        overview.User.DisplayName,
		TimeZone:           overview.User.TimeZone,
		CreatedAt:          overview.User.CreatedAt,
		Plan:               status.GetPlan(),
		PlanExpiresAt:      status.SubscriptionExpiresAt,
		Choir:              AccountChoir{ID: choir.ChoirID, Name: choir.ChoirName, Role: choir.Role, Active: choir.Active},
		WeekStart:          types.Date{Time: status.Week.Start},
		QuotaResetsAt:      status.Week.End,
		WeeklyLimit:        limit,
		TranscriptionsUsed: used,
		TranscriptionsLeft: status.CountRemainingJobs(),
		SongCredits:        status.SongCredits,
		HarmonyTrialUsed:   status.HarmonyTrialDigest != nil,
		StorageUsedBytes:   overview.StorageUsedBytes,
		Allowances: Allowances{
			Recording:      status.DecideJob(quota.JobKind{}),
			Link:           status.DecideJob(quota.JobKind{IsLink: true}),
			Harmonise:      status.DecideHarmony(false),
			ChoirRecording: status.DecideJob(quota.JobKind{ForChoir: true}),
			ChoirLink:      status.DecideJob(quota.JobKind{IsLink: true, ForChoir: true}),
			ChoirHarmonise: status.DecideHarmony(true),
		},
	}, nil
}
