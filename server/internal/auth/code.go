package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm/clause"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/ratelimit"
)

const (
	// CodeLifetime is how long an emailed code can be used.
	CodeLifetime = 10 * time.Minute
	// ResendDelay is how long the app waits before it offers another code.
	ResendDelay = 30 * time.Second

	maxCodeAttempts   = 5
	possibleCodeCount = 1_000_000
)

var codesPerEmail = ratelimit.Rule{Name: "codes-per-email", Count: 8, Period: 4 * time.Hour}

// Mailer delivers sign-in codes.
type Mailer interface {
	SendCode(ctx context.Context, email, code string) error
}

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Codes sends and checks the codes that prove ownership of a normalised email.
type Codes struct {
	DB      *database.DB
	Limiter *ratelimit.Limiter
	Mailer  Mailer
	Secret  []byte
	Now     func() time.Time
}

// Send emails a new code. The previous code stays valid if sending fails.
func (c *Codes) Send(ctx context.Context, email string) error {
	if err := c.Limiter.CountRequest(ctx, codesPerEmail, email); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	// A code that was mailed must work even if the client has disconnected.
	ctx = context.WithoutCancel(ctx)
	if err := c.Mailer.SendCode(ctx, email, code); err != nil {
		refundErr := c.Limiter.RefundRequest(ctx, codesPerEmail, email)
		return apierror.Wrap(apierror.MailUnavailable, "the code could not be sent", errors.Join(err, refundErr))
	}
	stored := signInCode{Email: email, CodeHash: c.hashCode(email, code), ExpiresAt: c.Now().Add(CodeLifetime)}
	return c.DB.Query(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error
}

// Consume checks the code and, if it is correct, deletes it.
func (c *Codes) Consume(ctx context.Context, email, code string) error {
	errExpired := apierror.New(apierror.CodeExpired, "the code has expired or was already used")

	// Counting before comparing bounds the number of simultaneous guesses.
	var stored signInCode
	attempt := c.DB.Query(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND expires_at > ? RETURNING *`, email, c.Now()).Scan(&stored)
	switch {
	case attempt.Error != nil:
		return fmt.Errorf("count sign-in attempt: %w", attempt.Error)
	case attempt.RowsAffected == 0:
		return errExpired
	case stored.AttemptCount > maxCodeAttempts:
		return apierror.New(apierror.CodeAttemptsExceeded, "the code allows %d attempts", maxCodeAttempts)
	case !hmac.Equal(stored.CodeHash, c.hashCode(email, code)):
		return apierror.New(apierror.CodeIncorrect, "the code is incorrect")
	}

	deletion := c.DB.Query(ctx).Delete(&signInCode{}, "email = ? AND code_hash = ?", email, stored.CodeHash)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return errExpired
	}
	return deletion.Error
}

// PurgeExpired deletes expired codes.
func (c *Codes) PurgeExpired(ctx context.Context) error {
	return c.DB.Query(ctx).Delete(&signInCode{}, "expires_at <= ?", c.Now()).Error
}

// hashCode is keyed, because an unkeyed hash of six digits is trivial to reverse.
func (c *Codes) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, c.Secret)
	mac.Write([]byte("sign-in code\n" + email + "\n" + code))
	return mac.Sum(nil)
}
