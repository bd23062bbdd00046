package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/dev/standin"
	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/testing/apitest"
)

// newHarmonyRequest returns a different melody for each variant.
func newHarmonyRequest(variant int) httpapi.HarmonyRequest {
	melody := standin.CreateScore(false)
	*melody.Parts[0].Notes[0].MIDIPitch += variant
	return httpapi.HarmonyRequest{Score: melody}
}

func TestHarmoniseAddsThreeGeneratedParts(t *testing.T) {
	harmony := apitest.Call[httpapi.Harmony](startServer(t).signUp(), "POST /harmonise", newHarmonyRequest(0))

	var generated []bool
	for _, part := range harmony.Parts {
		generated = append(generated, part.Generated)
	}
	assert.Equal(t, []bool{false, true, true, true}, generated)
}

func TestFreeUserHarmonisesOneTune(t *testing.T) {
	client := startServer(t).signUp()

	counts := sendSimultaneously(5, func(index int) apitest.Response { return client.Send("POST /harmonise", newHarmonyRequest(index)) })

	assert.Equal(t, codeCounts{success: 1, apierror.HarmonyRequiresPlan: 4}, counts)
}

func TestTrialRequestCanBeRetried(t *testing.T) {
	client := startServer(t).signUp()
	client.Require("POST /harmonise", newHarmonyRequest(0))

	assert.Equal(t, success, client.Send("POST /harmonise", newHarmonyRequest(0)).Code)
}

func TestFailureDoesNotConsumeTheTrial(t *testing.T) {
	client := startServer(t).signUp()
	onlyRests := newHarmonyRequest(0)
	for index := range onlyRests.Score.Parts[0].Notes {
		onlyRests.Score.Parts[0].Notes[index].MIDIPitch = nil
	}

	require.Equal(t, apierror.HarmonyFailed, client.Send("POST /harmonise", onlyRests).Code)

	assert.False(t, client.GetAccount().HarmonyTrialUsed)
}

func TestProDoesNotConsumeTheTrial(t *testing.T) {
	client := buyProduct(startServer(t).signUp(), quota.ProductPro)

	client.Require("POST /harmonise", newHarmonyRequest(0))

	assert.False(t, client.GetAccount().HarmonyTrialUsed)
}

func TestMembersHarmoniseEntitlementCoversOnlyTheChoirsSheets(t *testing.T) {
	choir := startChoir(t)
	shared, personal := newHarmonyRequest(0), newHarmonyRequest(0)
	shared.SheetID = shareNewSheet(choir.member, "Shared").Sheet.ID
	personal.SheetID = choir.member.CreateSheet("Personal").Sheet.ID

	assert.Equal(t, quota.SourceChoir, apitest.Call[httpapi.Harmony](choir.member, "POST /harmonise", shared).ChargedFrom)
	assert.Equal(t, quota.SourceTrial, apitest.Call[httpapi.Harmony](choir.member, "POST /harmonise", personal).ChargedFrom)
}
