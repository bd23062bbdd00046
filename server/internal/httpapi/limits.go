package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"dohray/server/internal/media"
	"dohray/server/internal/ratelimit"
)

const (
	maxScoreBodyBytes = 16 << 20
	maxOtherBodyBytes = 128 << 10
	// ipv6SubscriberBits is the prefix that one IPv6 subscriber controls.
	ipv6SubscriberBits = 64
)

// Requests per hour, by operationId. A whole choir can share one address.
var (
	hourlyLimitsPerAddress = map[string]int{
		"requestSignInCode": 200,
		"verifySignInCode":  600,
		"startSocialSignIn": 200,
		"joinChoir":         300,
	}
	hourlyLimitsPerUser = map[string]int{
		"joinChoir":      10,
		"previewLink":    60,
		"harmoniseScore": 200,
		"verifyPurchase": 200,
	}
)

func getMaxBodyBytes(operationID string) int64 {
	switch operationID {
	case "saveSheet", "harmoniseScore":
		return maxScoreBodyBytes
	case "uploadChunk":
		return media.ChunkSizeBytes
	default:
		return maxOtherBodyBytes
	}
}

func (s *Server) applyRateLimits(c *gin.Context, operationID string) error {
	countRequest := func(count int, subject string) error {
		return s.Limiter.CountRequest(c.Request.Context(), ratelimit.Rule{Name: operationID, Count: count, Period: time.Hour}, subject)
	}
	if count, isLimited := hourlyLimitsPerUser[operationID]; isLimited {
		if err := countRequest(count, getUserID(c).String()); err != nil {
			return err
		}
	}
	if count, isLimited := hourlyLimitsPerAddress[operationID]; isLimited {
		return countRequest(count, getClientNetwork(c))
	}
	return nil
}

func getClientNetwork(c *gin.Context) string {
	if address, err := netip.ParseAddr(c.ClientIP()); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return c.ClientIP()
}
