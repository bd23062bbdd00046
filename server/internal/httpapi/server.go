// Package httpapi serves api/openapi.yaml. Handlers convert between the generated
// types and the services, which hold the rules.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"dohray/server/internal/account"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/choir"
	"dohray/server/internal/event"
	"dohray/server/internal/job"
	"dohray/server/internal/link"
	"dohray/server/internal/media"
	"dohray/server/internal/push"
	"dohray/server/internal/quota"
	"dohray/server/internal/ratelimit"
	"dohray/server/internal/sheet"
	"dohray/server/internal/social"
	"dohray/server/internal/user"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Requests are validated against the OpenAPI document instead.
	binding.Validator = nil
}

// Server implements StrictServerInterface.
type Server struct {
	Accounts *account.Service
	Billing  *billing.Service
	Choirs   *choir.Service
	Codes    *auth.Codes
	Events   *event.Bus
	Jobs     *job.Service
	Limiter  *ratelimit.Limiter
	Links    link.Source
	Media    *media.Service
	Push     *push.Service
	Quota    *quota.Service
	Sessions *auth.Sessions
	Sheets   *sheet.Service
	Social   *social.Broker
	Users    *user.Service

	LinkHosts link.Hosts
	// PublicURL is the server's address as users see it.
	PublicURL string
	// TrustedProxies may state a client's address in X-Forwarded-For.
	TrustedProxies []string
	// CheckDependencies fails while a store that the server needs is unreachable.
	CheckDependencies func(ctx context.Context) error
}

// BuildHandler returns the HTTP handler of every operation.
func (s *Server) BuildHandler() (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(s.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic), s.checkRequests(routes))
	router.GET("/events", s.streamEvents)

	handlers := NewStrictHandlerWithOptions(s, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	RegisterHandlersWithOptions(router, handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})

	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false), gzhttp.AllowCompressedRequests(true))
	if err != nil {
		return nil, err
	}
	return compress(router), nil
}
