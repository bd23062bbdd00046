package choir

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/membership"
)

// MemberLimit does not count the director.
const MemberLimit = 25

var (
	errAlreadyInChoir = apierror.New(apierror.AlreadyInChoir, "the caller already belongs to another choir")
	errNotDirector    = apierror.New(apierror.Forbidden, "only the director may do this")
)

type choirMember struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	ChoirID  uuid.UUID
	JoinedAt time.Time
}

// Join adds the user to the choir with the invite code, unless they are in it already.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, inviteCode string) error {
	return s.DB.Transact(ctx, func(ctx context.Context) error {
		var choir Choir
		err := s.DB.Query(ctx).Clauses(database.RowLock).Take(&choir, "invite_code = ?", strings.ToUpper(inviteCode)).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apierror.New(apierror.InviteCodeInvalid, "no choir has this inviteCode")
		}
		if err != nil {
			return fmt.Errorf("find choir by invite code: %w", err)
		}
		userIDs, err := membership.ListUserIDs(ctx, s.DB, choir.ID)
		memberCount := len(userIDs) - 1
		switch {
		case err != nil || slices.Contains(userIDs, userID):
			return err
		case !choir.Active:
			return apierror.New(apierror.ChoirInactive, "the choir's plan has ended")
		case memberCount >= MemberLimit:
			return apierror.New(apierror.ChoirFull, "Choir is full")
		}
		return s.addMember(ctx, choir.ID, userID)
	})
}

// RemoveMember lets the director remove a member, and a member leave.
func (s *Service) RemoveMember(ctx context.Context, callerID, choirID, memberID uuid.UUID) error {
	return s.transactAsMember(ctx, callerID, choirID, func(ctx context.Context, choir Choir) error {
		if callerID != choir.DirectorID && callerID != memberID {
			return errNotDirector
		}
		if memberID == choir.DirectorID {
			return apierror.New(apierror.Forbidden, "the director closes the choir instead of leaving it")
		}
		member, err := membership.Find(ctx, s.DB, memberID)
		if err != nil || member.ChoirID != choirID {
			return err
		}
		if err := s.Sheets.RevokeChoirSheets(ctx, choirID, memberID, choir.Active); err != nil {
			return err
		}
		return s.DB.Query(ctx).Delete(&choirMember{}, "user_id = ?", memberID).Error
	})
}

// RemoveUser takes the user out of their choir, and closes it if they direct it.
func (s *Service) RemoveUser(ctx context.Context, userID uuid.UUID) error {
	current, err := membership.Find(ctx, s.DB, userID)
	switch {
	case err != nil || !current.Exists():
		return err
	case current.Role == membership.Director:
		return s.Close(ctx, userID, current.ChoirID)
	default:
		return s.RemoveMember(ctx, userID, current.ChoirID, userID)
	}
}

// NotifyChoirOfUser tells the user's choir, if they have one, that its roster changed.
func (s *Service) NotifyChoirOfUser(ctx context.Context, userID uuid.UUID) error {
	current, err := membership.Find(ctx, s.DB, userID)
	if err != nil || !current.Exists() {
		return err
	}
	return s.notifyMembers(ctx, current.ChoirID)
}

func (s *Service) addMember(ctx context.Context, choirID, userID uuid.UUID) error {
	err := s.DB.Query(ctx).Create(&choirMember{UserID: userID, ChoirID: choirID, JoinedAt: s.Now()}).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errAlreadyInChoir
	}
	if err != nil {
		return fmt.Errorf("add user %s to choir %s: %w", userID, choirID, err)
	}
	if err := s.Sheets.GrantChoirSheets(ctx, choirID, userID); err != nil {
		return err
	}
	return s.notifyMembers(ctx, choirID)
}
