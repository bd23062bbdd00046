package main

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dohray/server/dev/standin"
	"dohray/server/internal/apierror"
	"dohray/server/internal/app"
	"dohray/server/internal/billing"
	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/quota"
	"dohray/server/internal/user"
)

var singerNames = []string{
	"Adaeze Okafor", "Kwame Mensah", "Grace Wanjiru", "Tolú Adéyẹmí", "Sipho Dlamini", "Mary Lalremruati", "Emeka Obi",
	"Abena Owusu", "Rhys Morgan", "Naledi Molefe", "Samuel Otieno", "Blessing Eze", "Tendai Moyo",
}

// devRoutes sets up states for tests and demonstrations. Each route affects only
// the user whose email it receives, and creates that user if necessary.
type devRoutes struct {
	server   *app.App
	analyser *standin.Analyser
}

// devRequest is the body of every route; each reads the fields that it needs.
type devRequest struct {
	standin.Script
	Email       string  `json:"email"`
	DisplayName string  `json:"displayName"`
	TimeZone    string  `json:"timeZone"`
	ProductID   string  `json:"productId"`
	Count       int     `json:"count"`
	Days        float64 `json:"days"`
}

type devAction func(ctx context.Context, userID uuid.UUID, request devRequest) error

func (d *devRoutes) buildHandler() http.Handler {
	router := gin.New()
	router.POST("/dev/login", d.handleActions())
	router.POST("/dev/grant", d.handleActions(d.grantProduct))
	router.POST("/dev/use-quota", d.handleActions(d.useQuota))
	router.POST("/dev/advance-clock", d.handleActions(d.advanceClock))
	router.POST("/dev/next-job", d.handleActions(d.scriptNextJob))
	router.POST("/dev/fill-choir", d.handleActions(d.fillChoir))
	router.POST("/dev/social-code", d.issueSocialCode)
	router.GET(standin.ConsentPath, gin.WrapF(standin.ServeConsentPage))
	return router
}

// handleActions runs the actions and responds with a new session of the user.
func (d *devRoutes) handleActions(actions ...devAction) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request devRequest
		if err := c.ShouldBindJSON(&request); err != nil {
			httpapi.WriteError(c, apierror.New(apierror.InvalidRequest, "%s", err))
			return
		}
		session, err := d.runActions(c.Request.Context(), request, actions)
		if err != nil {
			httpapi.WriteError(c, err)
			return
		}
		c.JSON(http.StatusOK, session)
	}
}

func (d *devRoutes) runActions(ctx context.Context, request devRequest, actions []devAction) (httpapi.Session, error) {
	email, err := user.NormaliseEmail(request.Email)
	if err != nil {
		return httpapi.Session{}, err
	}
	found, err := d.server.API.Users.FindOrCreate(ctx, email, user.Profile{DisplayName: request.DisplayName, TimeZone: request.TimeZone})
	if err != nil {
		return httpapi.Session{}, err
	}
	for _, action := range actions {
		if err := action(ctx, found.ID, request); err != nil {
			return httpapi.Session{}, err
		}
	}
	return d.server.API.CreateSession(ctx, found.ID)
}

func (d *devRoutes) grantProduct(ctx context.Context, userID uuid.UUID, request devRequest) error {
	receipt := billing.Receipt{Store: billing.Apple, ProductID: request.ProductID, StoreTxID: uuid.NewString()}
	return d.server.API.Billing.GrantPurchase(ctx, userID, receipt)
}

// useQuota charges for Count recordings without creating jobs.
func (d *devRoutes) useQuota(ctx context.Context, userID uuid.UUID, request devRequest) error {
	for range request.Count {
		if _, err := d.server.API.Quota.ChargeJob(ctx, userID, uuid.New(), quota.JobKind{}); err != nil {
			return err
		}
	}
	return nil
}

// advanceClock moves the user's quota week and subscriptions into the past, which
// to that user alone is the same as time passing.
func (d *devRoutes) advanceClock(ctx context.Context, userID uuid.UUID, request devRequest) error {
	seconds := request.Days * (24 * time.Hour).Seconds()
	return d.server.DB.Transact(ctx, func(ctx context.Context) error {
		shift := func(statement string) error {
			return d.server.DB.Query(ctx).Exec(statement, seconds, userID).Error
		}
		d.server.API.Events.Publish(ctx, event.Event{Type: event.Account}, userID)
		return errors.Join(
			shift("UPDATE users SET week_end = week_end - make_interval(secs => ?) WHERE id = ?"),
			shift("UPDATE charges SET week_end = week_end - make_interval(secs => ?) WHERE user_id = ?"),
			shift("UPDATE purchases SET expires_at = expires_at - make_interval(secs => ?), next_check_at = NULL WHERE user_id = ?"),
			d.server.API.Choirs.SyncPlan(ctx, userID),
		)
	})
}

func (d *devRoutes) scriptNextJob(_ context.Context, userID uuid.UUID, request devRequest) error {
	d.analyser.ScriptNextJob(userID, request.Script)
	return nil
}

// fillChoir adds Count new singers to the user's choir.
func (d *devRoutes) fillChoir(ctx context.Context, userID uuid.UUID, request devRequest) error {
	roster, err := d.server.API.Choirs.GetRoster(ctx, userID)
	if err != nil {
		return err
	}
	for index := range request.Count {
		profile := user.Profile{DisplayName: singerNames[index%len(singerNames)]}
		singer, err := d.server.API.Users.FindOrCreate(ctx, uuid.NewString()+"@example.com", profile)
		if err != nil {
			return err
		}
		if err := d.server.API.Choirs.Join(ctx, singer.ID, roster.InviteCode); err != nil {
			return err
		}
	}
	return nil
}
