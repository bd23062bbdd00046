package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"

	"dohray/server/internal/apierror"
	"dohray/server/internal/harmony"
	"dohray/server/internal/quota"
	"dohray/server/internal/sheet"
)

// HarmoniseScore implements POST /harmonise. It charges last, so that a failure
// does not consume the trial.
func (s *Server) HarmoniseScore(ctx context.Context, request HarmoniseScoreRequestObject) (HarmoniseScoreResponseObject, error) {
	if err := sheet.ValidateScore(request.Body.Score); err != nil {
		return nil, err
	}
	use, err := s.describeHarmonyUse(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	if _, err := s.Quota.CheckHarmony(ctx, use); err != nil {
		return nil, err
	}
	parts, err := harmony.Harmonise(request.Body.Score)
	if errors.Is(err, harmony.ErrNoMelody) || errors.Is(err, harmony.ErrTooLong) {
		return nil, apierror.New(apierror.HarmonyFailed, "%s", err)
	}
	if err != nil {
		return nil, err
	}
	chargedFrom, err := s.Quota.ChargeHarmony(ctx, use)
	return HarmoniseScore200JSONResponse{Parts: parts, ChargedFrom: chargedFrom}, err
}

func (s *Server) describeHarmonyUse(ctx context.Context, request *HarmonyRequest) (quota.HarmonyUse, error) {
	digest := sha256.New()
	if err := json.NewEncoder(digest).Encode(request.Score.Parts[0].Notes); err != nil {
		return quota.HarmonyUse{}, err
	}
	isChoirSheet, err := s.Sheets.IsChoirSheet(ctx, getUserID(ctx), request.SheetID)
	return quota.HarmonyUse{UserID: getUserID(ctx), IsChoirSheet: isChoirSheet, Digest: digest.Sum(nil)}, err
}
