package quota

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dohray/server/internal/apierror"
	"dohray/server/internal/membership"
)

var (
	nextMonth     = time.Now().AddDate(0, 1, 0)
	activeChoir   = membership.Membership{ChoirID: uuid.New(), Active: true}
	inactiveChoir = membership.Membership{ChoirID: uuid.New()}

	recording = JobKind{}
	link      = JobKind{IsLink: true}
	forChoir  = JobKind{ForChoir: true}
)

func TestOrderOfCharge(t *testing.T) {
	for name, test := range map[string]struct {
		status   Status
		kind     JobKind
		expected Source
	}{
		"Pro before the choir":       {Status{SubscriptionExpiresAt: nextMonth, Membership: activeChoir, SongCredits: 1}, forChoir, SourcePro},
		"the choir before the week":  {Status{Membership: activeChoir, SongCredits: 1}, forChoir, SourceChoir},
		"a member's personal job":    {Status{Membership: activeChoir}, recording, SourceWeekly},
		"the week before a credit":   {Status{FreeUsed: 2, SongCredits: 1}, recording, SourceWeekly},
		"a credit last":              {Status{FreeUsed: 3, SongCredits: 1}, recording, SourceCredit},
		"a link skips the week":      {Status{SongCredits: 1}, link, SourceCredit},
		"a credit past the fair use": {Status{SubscriptionExpiresAt: nextMonth, FairUseUsed: 60, SongCredits: 1}, recording, SourceCredit},
	} {
		assert.Equal(t, Allowance{ChargedFrom: test.expected}, test.status.DecideJob(test.kind), name)
	}
}

func TestReasonForRefusal(t *testing.T) {
	for name, test := range map[string]struct {
		status   Status
		kind     JobKind
		expected apierror.Code
	}{
		"three used":               {Status{FreeUsed: 3}, recording, apierror.WeeklyQuotaExhausted},
		"a member's personal link": {Status{Membership: activeChoir}, link, apierror.LinkRequiresPlan},
		"Pro at the cap":           {Status{SubscriptionExpiresAt: nextMonth, FairUseUsed: 60}, recording, apierror.FairUseReached},
		"a member at the cap":      {Status{Membership: activeChoir, FairUseUsed: 60}, forChoir, apierror.FairUseReached},
		"no choir":                 {Status{SubscriptionExpiresAt: nextMonth}, forChoir, apierror.NotInChoir},
		"the choir's plan ended":   {Status{Membership: inactiveChoir}, forChoir, apierror.ChoirInactive},
	} {
		assert.Equal(t, Allowance{Refusal: test.expected}, test.status.DecideJob(test.kind), name)
	}
}

func TestJobsForTheChoirCanUseUpTheFreeAllowance(t *testing.T) {
	assert.Equal(t, 1, Status{Membership: activeChoir, FairUseUsed: 59}.CountRemainingJobs())
}

func TestPlanIsTheHighestThatApplies(t *testing.T) {
	for expected, status := range map[Plan]Status{
		PlanDirector: {HasChoirPlan: true, SubscriptionExpiresAt: nextMonth},
		PlanPro:      {SubscriptionExpiresAt: nextMonth, Membership: activeChoir},
		PlanMember:   {Membership: activeChoir},
		PlanFree:     {Membership: inactiveChoir},
	} {
		assert.Equal(t, expected, status.GetPlan())
	}
}
