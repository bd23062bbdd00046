package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dohray/server/internal/auth"
)

const callerKey = "caller"

// getCaller may be used only by operations that require a token.
func getCaller(ctx context.Context) auth.Caller {
	return ctx.Value(callerKey).(auth.Caller)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).UserID
}

// copyContext gives handlers a context that outlives the request, as the database
// driver and HTTP clients require. Gin reuses the original.
func copyContext(handle StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handle(c.Copy(), request)
	}
}

// logRequest logs the route's pattern rather than its URL, which can hold an invite code.
func logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()

	status := c.Writer.Status()
	attributes := []any{"method", c.Request.Method, "route", c.FullPath(), "status", status, "duration", time.Since(start)}
	if len(c.Errors) > 0 {
		attributes = append(attributes, "error", c.Errors.Last().Err)
	}
	level := slog.LevelInfo
	if status >= http.StatusInternalServerError && c.Err() == nil {
		level = slog.LevelError
	}
	slog.Log(c.Request.Context(), level, "request", attributes...)
}
