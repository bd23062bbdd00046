package httpapi_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/testing/apitest"
)

var oldHundredth = job.HymnOffer{
	HymnText:   job.HymnText{HymnID: "all-people", Title: "All people that on earth do dwell"},
	Similarity: 0.9,
	OtherTexts: []job.HymnText{{HymnID: "doxology", Title: "Praise God, from whom all blessings flow"}},
}

func offerHymn(ctx context.Context, reporter job.Reporter) error {
	reporter.OfferHymn(ctx, oldHundredth)
	return nil
}

func (j steppedJob) answerOffer(isAccepted bool) httpapi.Job {
	return apitest.Call[httpapi.Job](j.client, "POST /jobs/"+j.queued.ID.String()+"/hymn-answer", httpapi.HymnAnswer{Accepted: isAccepted})
}

func TestUnansweredOfferStaysOnTheFinishedJob(t *testing.T) {
	finished := queueSteppedJob(t).runAttempt(offerHymn)

	assert.Equal(t, job.Done, finished.State)
	assert.Equal(t, oldHundredth, finished.HymnOffer)
	assert.True(t, finished.Open)
}

func TestDecliningDuringAnalysisContinuesTheTranscription(t *testing.T) {
	stepped := queueSteppedJob(t)

	finished := stepped.runAttempt(func(ctx context.Context, reporter job.Reporter) error {
		reporter.OfferHymn(ctx, oldHundredth)
		stepped.answerOffer(false)
		return nil
	})

	assert.Equal(t, job.Done, finished.State)
	assert.Zero(t, finished.HymnOffer)
}

func TestAcceptingDuringAnalysisCancelsAndRefunds(t *testing.T) {
	stepped := queueSteppedJob(t)

	stepped.runAttempt(func(ctx context.Context, reporter job.Reporter) error {
		reporter.OfferHymn(ctx, oldHundredth)
		stepped.answerOffer(true)
		return nil
	})

	assert.Empty(t, stepped.client.ListTitles())
	assert.Zero(t, stepped.client.GetAccount().TranscriptionsUsed)
}

func TestAcceptingDiscardsAndRefundsAnUnopenedSheet(t *testing.T) {
	stepped := queueSteppedJob(t)
	sheetID := stepped.runAttempt(offerHymn).SheetID

	stepped.answerOffer(true)

	assert.Equal(t, []uuid.UUID{sheetID}, stepped.client.ListSheets(0).RemovedIDs)
	assert.Zero(t, stepped.client.GetAccount().TranscriptionsUsed)
}

func TestAcceptingKeepsAnOpenedSheetAndItsCharge(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.client.GetSheet(stepped.runAttempt(offerHymn).SheetID)

	stepped.answerOffer(true)

	assert.Len(t, stepped.client.ListTitles(), 1)
	assert.Equal(t, 1, stepped.client.GetAccount().TranscriptionsUsed)
}

func TestOnlyTheFirstAnswerCounts(t *testing.T) {
	stepped := queueSteppedJob(t)
	stepped.runAttempt(offerHymn)
	stepped.answerOffer(false)

	assert.Equal(t, job.Done, stepped.answerOffer(true).State)
}
