package social

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dohray/server/internal/apierror"
	"dohray/server/internal/user"
)

// Identity is a person according to a provider.
type Identity struct {
	Subject string
	// Email is empty unless the provider proves that the person owns it.
	Email string
	Name  string
	// RefreshToken is present if it must be revoked when the account is deleted.
	RefreshToken string
}

type socialIdentity struct {
	Provider     string `gorm:"primaryKey"`
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken string
}

// RevokeOrphans revokes and forgets the identities of deleted accounts.
func (b *Broker) RevokeOrphans(ctx context.Context) error {
	var orphans []socialIdentity
	err := b.DB.Query(ctx).Find(&orphans, "user_id IS NULL").Error
	for _, orphan := range orphans {
		err = errors.Join(err, b.revokeIdentity(ctx, orphan))
	}
	return err
}

func (b *Broker) revokeIdentity(ctx context.Context, orphan socialIdentity) error {
	if provider, isConfigured := b.Providers[orphan.Provider]; isConfigured && orphan.RefreshToken != "" {
		if err := provider.RevokeToken(ctx, orphan.RefreshToken); err != nil {
			return err
		}
	}
	return b.DB.Query(ctx).Where("user_id IS NULL").Delete(&orphan).Error
}

// resolveUser returns the identity's user, and links the two.
func (b *Broker) resolveUser(ctx context.Context, provider string, identity Identity, timeZone string) (uuid.UUID, error) {
	var link socialIdentity
	err := b.DB.Query(ctx).Joins("JOIN users ON users.id = user_id AND deletion_requested_at IS NULL").
		Take(&link, "provider = ? AND subject = ?", provider, identity.Subject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		link.UserID, err = b.findUserByEmail(ctx, identity, timeZone)
	}
	if err != nil {
		return uuid.Nil, err
	}
	link.Provider, link.Subject, link.RefreshToken = provider, identity.Subject, identity.RefreshToken
	if err := b.DB.Query(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&link).Error; err != nil {
		return uuid.Nil, fmt.Errorf("link %s identity: %w", provider, err)
	}
	return link.UserID, nil
}

func (b *Broker) findUserByEmail(ctx context.Context, identity Identity, timeZone string) (uuid.UUID, error) {
	email, err := user.NormaliseEmail(identity.Email)
	if err != nil {
		return uuid.Nil, apierror.New(apierror.SocialSignInFailed, "the provider does not prove an email address; use an emailed code")
	}
	nameWords := strings.FieldsFunc(identity.Name, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	found, err := b.Users.FindOrCreate(ctx, email, user.Profile{DisplayName: strings.Join(nameWords, " "), TimeZone: timeZone})
	return found.ID, err
}

// parseAppleName returns "" if userJSON holds no name.
func parseAppleName(userJSON string) string {
	var person struct {
		Name struct{ FirstName, LastName string }
	}
	if json.Unmarshal([]byte(userJSON), &person) != nil {
		return ""
	}
	return strings.TrimSpace(person.Name.FirstName + " " + person.Name.LastName)
}
