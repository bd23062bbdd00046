// Package membership answers which choir a user belongs to, for the packages
// that the choir package itself depends on.
package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
)

// Role is a user's role in a choir.
type Role string

// The roles.
const (
	Director Role = "director"
	Member   Role = "member"
)

// Membership is a user's choir. The zero value means that they have none.
type Membership struct {
	ChoirID   uuid.UUID
	ChoirName string
	Role      Role
	// Active is false while the director's plan has ended.
	Active bool
}

// Exists reports whether the user has a choir.
func (m Membership) Exists() bool {
	return m.ChoirID != uuid.Nil
}

// GetRefusal returns why the user cannot act for a choir, or "" if they can.
func (m Membership) GetRefusal() apierror.Code {
	switch {
	case !m.Exists():
		return apierror.NotInChoir
	case !m.Active:
		return apierror.ChoirInactive
	default:
		return ""
	}
}

// Find returns the user's membership.
func Find(ctx context.Context, db *database.DB, userID uuid.UUID) (Membership, error) {
	var found Membership
	err := db.Query(ctx).Raw(`
		SELECT choir_id, name AS choir_name, active,
			CASE WHEN director_id = user_id THEN 'director' ELSE 'member' END AS role
		FROM choir_members JOIN choirs ON choirs.id = choir_id
		WHERE user_id = ?`, userID).Scan(&found).Error
	if err != nil {
		return Membership{}, fmt.Errorf("find the choir of user %s: %w", userID, err)
	}
	return found, nil
}

// Lock is like Find, and keeps the choir's members and state unchanged until
// the transaction ends.
func Lock(ctx context.Context, db *database.DB, userID uuid.UUID) (Membership, error) {
	result := db.Query(ctx).Exec(`
		SELECT FROM choirs WHERE id = (SELECT choir_id FROM choir_members WHERE user_id = ?)
		FOR NO KEY UPDATE`, userID)
	if result.Error != nil || result.RowsAffected == 0 {
		return Membership{}, result.Error
	}
	return Find(ctx, db, userID)
}

// ListUserIDs returns the choir's members and its director.
func ListUserIDs(ctx context.Context, db *database.DB, choirID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Query(ctx).Table("choir_members").Where("choir_id = ?", choirID).Pluck("user_id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list the members of choir %s: %w", choirID, err)
	}
	return userIDs, nil
}
