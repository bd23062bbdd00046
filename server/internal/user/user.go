// Package user stores users' profiles.
package user

import (
	"context"
	"fmt"
	"net/mail"
	"strings"
	"time"
	_ "time/tzdata" // Quota weeks must not depend on the host's zone files.

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

const (
	maxDisplayNameLength = 80
	defaultTimeZone      = "UTC"
)

// User is a profile.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	TimeZone    string
	CreatedAt   time.Time
}

// Profile holds the fields that a user chooses. An empty field is unspecified.
type Profile struct {
	DisplayName string
	TimeZone    string
}

// Service reads and writes users.
type Service struct {
	DB  *database.DB
	Now func() time.Time
}

// NormaliseEmail validates a bare address and returns it in lower case.
func NormaliseEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", apierror.New(apierror.EmailInvalid, "email is not a valid address")
	}
	return email, nil
}

// FindOrCreate returns the user who has proved that they own the normalised email.
// The profile applies only to a new user. An unknown time zone becomes UTC,
// because it must not prevent signing in.
func (s *Service) FindOrCreate(ctx context.Context, email string, profile Profile) (User, error) {
	if profile.DisplayName == "" {
		profile.DisplayName, _, _ = strings.Cut(email, "@")
	}
	if !isTimeZone(profile.TimeZone) {
		profile.TimeZone = defaultTimeZone
	}
	var found User
	err := s.DB.Query(ctx).Raw(`
		INSERT INTO users (id, email, display_name, time_zone, created_at) VALUES (?, ?, left(?, ?), ?, ?)
		ON CONFLICT (email) WHERE deletion_requested_at IS NULL DO UPDATE SET email = excluded.email
		RETURNING *`,
		uuid.New(), email, profile.DisplayName, maxDisplayNameLength, profile.TimeZone, s.Now()).Scan(&found).Error
	if err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return found, nil
}

// Get returns the user.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (User, error) {
	var found User
	if err := s.DB.Query(ctx).Take(&found, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return found, nil
}

// UpdateProfile changes the specified fields.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile Profile) error {
	if profile.TimeZone != "" && !isTimeZone(profile.TimeZone) {
		return apierror.New(apierror.InvalidRequest, "timeZone %q is not an IANA time zone", profile.TimeZone)
	}
	// Updates skips the fields that are empty.
	changes := User{DisplayName: strings.TrimSpace(profile.DisplayName), TimeZone: profile.TimeZone}
	return s.DB.Query(ctx).Where("id = ?", userID).Updates(&changes).Error
}

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}
