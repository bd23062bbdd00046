// Package ratelimit counts requests in Redis, so that limits hold across processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"dohray/server/internal/apierror"
)

// Rule allows a burst of Count requests, and refills evenly over Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter applies rules.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// NewLimiter returns a Limiter whose keys contain namespace.
func NewLimiter(client *redis.Client, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// CountRequest counts one request by subject, and fails when the rule is exceeded.
// It also fails when Redis is unreachable, because the rules guard against guessing.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	result, err := l.addCost(ctx, rule, subject, 1)
	if err != nil {
		return apierror.Wrap(apierror.Unavailable, "the rate limiter is unavailable", err)
	}
	if result.Allowed == 0 {
		return apierror.New(apierror.RateLimited, "rate limit %s exceeded; retry in %s",
			rule.Name, result.RetryAfter.Round(time.Second))
	}
	return nil
}

// RefundRequest gives back the cost of a request that the server failed to serve.
func (l *Limiter) RefundRequest(ctx context.Context, rule Rule, subject string) error {
	_, err := l.addCost(ctx, rule, subject, -1)
	return err
}

func (l *Limiter) addCost(ctx context.Context, rule Rule, subject string, cost int) (*redis_rate.Result, error) {
	key := fmt.Sprintf("%s:%s:%x", l.namespace, rule.Name, sha256.Sum256([]byte(subject)))
	return l.limiter.AllowN(ctx, key, redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}, cost)
}
