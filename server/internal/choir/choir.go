// Package choir manages choirs and their members.
package choir

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/membership"
	"dohray/server/internal/quota"
	"dohray/server/internal/sheet"
)

const (
	inviteCodeLength = 8
	// inviteCodeAlphabet has 32 characters, without the confusable 0, 1, I and O.
	inviteCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// Choir is a row of the choirs table.
type Choir struct {
	ID         uuid.UUID
	Name       string
	DirectorID uuid.UUID
	InviteCode string
	// Active is false while the director's plan has ended.
	Active    bool
	CreatedAt time.Time
}

// Member is a singer or the director.
type Member struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
	JoinedAt    time.Time `json:"joinedAt"`
}

// Roster is a choir with its people.
type Roster struct {
	Choir
	Director Member
	Members  []Member
}

// Service manages choirs.
type Service struct {
	DB     *database.DB
	Events *event.Bus
	Quota  *quota.Service
	Sheets *sheet.Service
	Now    func() time.Time
}

// GetRoster returns the user's choir, or a NotInChoir error.
func (s *Service) GetRoster(ctx context.Context, userID uuid.UUID) (Roster, error) {
	roster := Roster{Members: []Member{}}
	err := s.DB.Query(ctx).Take(&roster.Choir, "id = (SELECT choir_id FROM choir_members WHERE user_id = ?)", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Roster{}, apierror.New(apierror.NotInChoir, "the caller has no choir")
	}
	if err != nil {
		return Roster{}, fmt.Errorf("find the choir of user %s: %w", userID, err)
	}
	var people []Member
	err = s.DB.Query(ctx).Raw(`
		SELECT id, display_name, joined_at FROM choir_members JOIN users ON users.id = user_id
		WHERE choir_id = ? ORDER BY joined_at`, roster.ID).Scan(&people).Error
	for _, person := range people {
		if person.ID == roster.DirectorID {
			roster.Director = person
		} else {
			roster.Members = append(roster.Members, person)
		}
	}
	return roster, err
}

// Create starts a choir, unless the user already directs one.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, name string) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		if err := s.DB.LockUser(ctx, userID); err != nil {
			return err
		}
		status, err := s.Quota.GetStatus(ctx, userID)
		switch {
		case err != nil || status.Membership.Role == membership.Director:
			return err
		case status.Membership.Exists():
			return errAlreadyInChoir
		case !status.HasChoirPlan:
			return apierror.New(apierror.ChoirPlanRequired, "starting a choir needs the choir plan")
		}
		choir := Choir{
			ID:         uuid.New(),
			Name:       strings.TrimSpace(name),
			DirectorID: userID,
			InviteCode: generateInviteCode(),
			Active:     true,
			CreatedAt:  s.Now(),
		}
		if err := s.DB.Query(ctx).Create(&choir).Error; err != nil {
			return fmt.Errorf("create choir: %w", err)
		}
		return s.addMember(ctx, choir.ID, userID)
	})
}

// Rename changes the name of the director's choir.
func (s *Service) Rename(ctx context.Context, directorID, choirID uuid.UUID, name string) error {
	return s.transactAsDirector(ctx, directorID, choirID, func(ctx context.Context, choir Choir) error {
		return s.DB.Query(ctx).Model(&choir).Update("name", strings.TrimSpace(name)).Error
	})
}

// ReplaceInviteCode invalidates the invite code of the director's choir.
func (s *Service) ReplaceInviteCode(ctx context.Context, directorID, choirID uuid.UUID) error {
	return s.transactAsDirector(ctx, directorID, choirID, func(ctx context.Context, choir Choir) error {
		return s.DB.Query(ctx).Model(&choir).Update("invite_code", generateInviteCode()).Error
	})
}

// Close deletes the director's choir. Its members keep read-only copies of its sheets.
func (s *Service) Close(ctx context.Context, directorID, choirID uuid.UUID) error {
	return s.transactAsDirector(ctx, directorID, choirID, func(ctx context.Context, choir Choir) error {
		if choir.Active {
			if err := s.Sheets.FreezeChoirSheets(ctx, choirID); err != nil {
				return err
			}
		}
		if err := s.Sheets.WithdrawChoirSheets(ctx, choirID); err != nil {
			return err
		}
		return s.DB.Query(ctx).Delete(&choir).Error
	})
}

// transactAsMember calls change with the choir locked, if the user belongs to it,
// and then notifies everyone who belonged to it.
func (s *Service) transactAsMember(ctx context.Context, userID, choirID uuid.UUID, change func(context.Context, Choir) error) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		current, err := membership.Lock(ctx, s.DB, userID)
		if err != nil {
			return err
		}
		if !current.Exists() || current.ChoirID != choirID {
			return apierror.New(apierror.NotFound, "the caller is not in choir %s", choirID)
		}
		var choir Choir
		if err := s.DB.Query(ctx).Take(&choir, "id = ?", choirID).Error; err != nil {
			return err
		}
		if err := s.notifyMembers(ctx, choirID); err != nil {
			return err
		}
		return change(ctx, choir)
	})
}

func (s *Service) transactAsDirector(ctx context.Context, userID, choirID uuid.UUID, change func(context.Context, Choir) error) error {
	return s.transactAsMember(ctx, userID, choirID, func(ctx context.Context, choir Choir) error {
		if choir.DirectorID != userID {
			return errNotDirector
		}
		return change(ctx, choir)
	})
}

func (s *Service) notifyMembers(ctx context.Context, choirID uuid.UUID) error {
	userIDs, err := membership.ListUserIDs(ctx, s.DB, choirID)
	if err != nil {
		return err
	}
	s.Events.Publish(ctx, event.Event{Type: event.Choir}, userIDs...)
	s.Events.Publish(ctx, event.Event{Type: event.Account}, userIDs...)
	return nil
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = inviteCodeAlphabet[int(randomByte)%len(inviteCodeAlphabet)]
	}
	return string(code)
}
