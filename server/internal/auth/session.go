// Package auth proves who a caller is: emailed codes and session tokens.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/event"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// MaxSessionCount also limits the devices that each of a user's notices is sent to.
	MaxSessionCount = 50
)

// Caller is an authenticated user on one device.
type Caller struct {
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
}

// Token is a signed session token.
type Token struct {
	Value     string
	ExpiresAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	Caller
}

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Sessions issues and checks tokens. A token is valid only while its session's
// row exists, so revocation is immediate.
type Sessions struct {
	DB     *database.DB
	Events *event.Bus
	Secret []byte
	Now    func() time.Time
}

// Create starts a session for the user. Past MaxSessionCount, it ends the one that
// was renewed longest ago.
func (s *Sessions) Create(ctx context.Context, userID uuid.UUID) (Token, error) {
	created := session{ID: uuid.New(), UserID: userID, ExpiresAt: s.Now().Add(sessionLifetime)}
	if err := s.DB.Query(ctx).Create(&created).Error; err != nil {
		return Token{}, fmt.Errorf("create session: %w", err)
	}
	excessIDs := s.DB.Query(ctx).Model(&session{}).Select("id").Where("user_id = ?", userID).Order("expires_at DESC").Offset(MaxSessionCount)
	if err := s.DB.Query(ctx).Delete(&session{}, "id IN (?)", excessIDs).Error; err != nil {
		return Token{}, fmt.Errorf("delete excess sessions: %w", err)
	}
	return s.signToken(Caller{UserID: userID, SessionID: created.ID}, created.ExpiresAt)
}

// Renew extends the caller's session.
func (s *Sessions) Renew(ctx context.Context, caller Caller) (Token, error) {
	expiresAt := s.Now().Add(sessionLifetime)
	err := s.DB.Query(ctx).Model(&session{}).Where("id = ?", caller.SessionID).Update("expires_at", expiresAt).Error
	if err != nil {
		return Token{}, fmt.Errorf("renew session: %w", err)
	}
	return s.signToken(caller, expiresAt)
}

// Authenticate returns the caller to whom the token was issued.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Caller{}, apierror.Wrap(apierror.Unauthenticated, "the token is missing, invalid or expired", err)
	}
	var isActive bool
	err = s.DB.RunQuery(ctx, database.ScanInto(&isActive), `
		SELECT EXISTS (
			SELECT FROM sessions JOIN users ON users.id = user_id
			WHERE sessions.id = $1 AND deletion_requested_at IS NULL
		)`, claims.SessionID)
	if err != nil {
		return Caller{}, apierror.Wrap(apierror.Unavailable, "the session could not be checked", err)
	}
	if !isActive {
		return Caller{}, apierror.New(apierror.Unauthenticated, "the session has ended")
	}
	return claims.Caller, nil
}

// Revoke ends the caller's session.
func (s *Sessions) Revoke(ctx context.Context, caller Caller) error {
	if err := s.DB.Query(ctx).Delete(&session{}, "id = ?", caller.SessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	// The event makes open streams check their tokens.
	s.Events.Publish(ctx, event.Event{Type: event.Account}, caller.UserID)
	return nil
}

// PurgeExpired deletes the sessions whose last token has expired.
func (s *Sessions) PurgeExpired(ctx context.Context) error {
	return s.DB.Query(ctx).Delete(&session{}, "expires_at <= ?", s.Now()).Error
}

func (s *Sessions) signToken(caller Caller, expiresAt time.Time) (Token, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)},
		Caller:           caller,
	}
	value, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	return Token{Value: value, ExpiresAt: expiresAt}, err
}
