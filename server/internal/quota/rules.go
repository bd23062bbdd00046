// Package quota decides what each paid action is charged from, and keeps the
// ledger of charges.
package quota

import (
	"time"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/membership"
)

// Transcriptions per week.
const (
	FreeWeeklyLimit = 3
	FairUseLimit    = 60
)

// The products' identifiers in both stores.
const (
	ProductPro   = "dohray.pro"
	ProductChoir = "dohray.choir"
	ProductSong  = "dohray.song"
)

// Plan summarises a user's entitlements.
type Plan string

// The plans.
const (
	PlanFree     Plan = "free"
	PlanPro      Plan = "pro"
	PlanDirector Plan = "choir_director"
	PlanMember   Plan = "choir_member"
)

// Source is what an action is charged from.
type Source string

// The sources. SourceTrial applies to Harmonise only.
const (
	SourcePro    Source = "pro"
	SourceChoir  Source = "choir"
	SourceWeekly Source = "weekly"
	SourceCredit Source = "credit"
	SourceTrial  Source = "trial"
)

// Allowance has either the source of a charge or the reason for a refusal.
type Allowance struct {
	ChargedFrom Source        `json:"chargedFrom,omitempty"`
	Refusal     apierror.Code `json:"refusal,omitempty"`
}

// Err returns the refusal as an error, or nil.
func (a Allowance) Err() error {
	if a.Refusal == "" {
		return nil
	}
	return apierror.New(a.Refusal, "the caller's plan does not allow this action")
}

// JobKind holds what decides a job's charge.
type JobKind struct {
	IsLink   bool
	ForChoir bool
}

// Status is a user's entitlements and usage at one moment.
type Status struct {
	// SubscriptionExpiresAt is zero without a current Pro or choir subscription.
	SubscriptionExpiresAt time.Time
	HasChoirPlan          bool
	Membership            membership.Membership
	Week                  Week
	// FreeUsed counts the week's charges to the free allowance. FairUseUsed also
	// counts those to a subscription.
	FreeUsed    int
	FairUseUsed int
	SongCredits int
	// nextSongID is the oldest purchase among the SongCredits.
	nextSongID uuid.NullUUID
	// HarmonyTrialDigest is nil until the trial is used.
	HarmonyTrialDigest []byte
}

// GetPlan returns the highest plan that applies.
func (s Status) GetPlan() Plan {
	switch {
	case s.HasChoirPlan:
		return PlanDirector
	case s.hasSubscription():
		return PlanPro
	case s.Membership.Active:
		return PlanMember
	default:
		return PlanFree
	}
}

// GetWeeklyUsage returns the count and limit that apply to the user's own jobs.
func (s Status) GetWeeklyUsage() (used, limit int) {
	if s.hasSubscription() {
		return s.FairUseUsed, FairUseLimit
	}
	return s.FreeUsed, FreeWeeklyLimit
}

// CountRemainingJobs returns how many more of their own jobs the week allows the
// user. Their jobs for the choir count towards the fair-use cap.
func (s Status) CountRemainingJobs() int {
	used, limit := s.GetWeeklyUsage()
	return min(limit-used, FairUseLimit-s.FairUseUsed)
}

// DecideJob applies the order of charge: Pro, choir, weekly allowance, song credit.
func (s Status) DecideJob(kind JobKind) Allowance {
	isWithinFairUse := s.FairUseUsed < FairUseLimit
	switch {
	case kind.ForChoir && !s.Membership.Active:
		return Allowance{Refusal: s.Membership.GetRefusal()}
	case isWithinFairUse && s.hasSubscription():
		return Allowance{ChargedFrom: SourcePro}
	case isWithinFairUse && kind.ForChoir:
		return Allowance{ChargedFrom: SourceChoir}
	case isWithinFairUse && !kind.IsLink && s.FreeUsed < FreeWeeklyLimit:
		return Allowance{ChargedFrom: SourceWeekly}
	case s.SongCredits > 0:
		return Allowance{ChargedFrom: SourceCredit}
	case !isWithinFairUse:
		return Allowance{Refusal: apierror.FairUseReached}
	case kind.IsLink:
		return Allowance{Refusal: apierror.LinkRequiresPlan}
	default:
		return Allowance{Refusal: apierror.WeeklyQuotaExhausted}
	}
}

// DecideHarmony decides Harmonise on a personal sheet or on one of the choir's.
func (s Status) DecideHarmony(isChoirSheet bool) Allowance {
	switch {
	case s.hasSubscription():
		return Allowance{ChargedFrom: SourcePro}
	case isChoirSheet && s.Membership.Active:
		return Allowance{ChargedFrom: SourceChoir}
	case s.HarmonyTrialDigest == nil:
		return Allowance{ChargedFrom: SourceTrial}
	default:
		return Allowance{Refusal: apierror.HarmonyRequiresPlan}
	}
}

func (s Status) hasSubscription() bool {
	return !s.SubscriptionExpiresAt.IsZero()
}
