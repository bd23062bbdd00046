package sheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dohray/server/internal/apierror"
)

const maxListedVersionCount = 200

// Version describes a copy of a sheet that lost a merge.
type Version struct {
	ID        uuid.UUID `json:"id"`
	Fields    []Field   `json:"fields" gorm:"serializer:json"`
	IsMine    bool      `json:"isMine"`
	EditedAt  time.Time `json:"editedAt"`
	ExpiresAt time.Time `json:"expiresAt"`
}

type sheetVersion struct {
	ID       uuid.UUID
	SheetID  uuid.UUID
	AuthorID uuid.UUID
	Fields   []Field `gorm:"serializer:json"`
	// Content is an encoded Content.
	Content      []byte
	StorageBytes int64
	EditedAt     time.Time
	ExpiresAt    time.Time
}

// ListVersions returns the sheet's unexpired versions, newest first.
func (s *Service) ListVersions(ctx context.Context, userID, sheetID uuid.UUID) ([]Version, error) {
	caller, err := s.findEditor(ctx, userID, sheetID)
	if err != nil {
		return nil, err
	}
	versions := []Version{}
	err = s.selectVersions(ctx, caller).Select("id, fields, author_id = ? AS is_mine, edited_at, expires_at", userID).
		Order("expires_at DESC").Limit(maxListedVersionCount).Find(&versions).Error
	return versions, err
}

// GetVersion returns the sheet as the version's author had it.
func (s *Service) GetVersion(ctx context.Context, userID, sheetID, versionID uuid.UUID) (Sheet, error) {
	caller, err := s.findEditor(ctx, userID, sheetID)
	if err != nil {
		return Sheet{}, err
	}
	var version sheetVersion
	err = s.selectVersions(ctx, caller).Take(&version, "id = ?", versionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Sheet{}, apierror.New(apierror.NotFound, "sheet %s has no version %s", sheetID, versionID)
	}
	if err != nil {
		return Sheet{}, err
	}
	row := sheetRow{EditedAt: version.EditedAt}
	err = json.Unmarshal(version.Content, &row.Content)
	return buildDocument(row, caller).Sheet, err
}

// DismissLostEditNotice records that the user has been told of their lost edit.
func (s *Service) DismissLostEditNotice(ctx context.Context, userID, sheetID uuid.UUID) error {
	return s.transactOnSheet(ctx, userID, sheetID, func(ctx context.Context, caller *access) error {
		if err := caller.checkReadable(); err != nil || caller.lostVersionID == uuid.Nil {
			return err
		}
		return s.updateEntries(ctx, s.selectOwnEntry(ctx, caller), columns{"lost_version_id": nil})
	})
}

// buildVersions returns what the losers of merging the edit into the stored row had.
func (s *Service) buildVersions(stored sheetRow, edit Edit, losses []lostEdit) ([]sheetVersion, error) {
	versions := make([]sheetVersion, len(losses))
	for index, loss := range losses {
		content := stored.Content
		if loss.isIncoming {
			content = rebuildAuthorsContent(stored.Content, edit)
		}
		encoded, err := json.Marshal(&content)
		if err != nil {
			return nil, err
		}
		versions[index] = sheetVersion{
			ID:           uuid.New(),
			SheetID:      stored.ID,
			AuthorID:     loss.authorID,
			Fields:       loss.fields,
			Content:      encoded,
			StorageBytes: countStorageBytes(encoded),
			EditedAt:     loss.editedAt,
			ExpiresAt:    s.Now().Add(retentionPeriod),
		}
	}
	return versions, nil
}

// rebuildAuthorsContent returns the edit's sheet, with the stored music if the
// edit did not have to carry any.
func rebuildAuthorsContent(stored Content, edit Edit) Content {
	if edit.changesMusic() {
		return edit.Sheet.Content
	}
	return FieldBars.copyValue(edit.Sheet.Content, stored)
}

// keepVersion stores the version and leaves a notice for its author.
func (s *Service) keepVersion(ctx context.Context, version sheetVersion) error {
	if err := s.DB.Query(ctx).Create(&version).Error; err != nil {
		return fmt.Errorf("keep a version of sheet %s: %w", version.SheetID, err)
	}
	authorEntry := s.selectReaders(ctx, version.SheetID).Where("user_id = ?", version.AuthorID)
	return s.updateEntries(ctx, authorEntry, columns{"lost_version_id": version.ID})
}

func (s *Service) findEditor(ctx context.Context, userID, sheetID uuid.UUID) (*access, error) {
	caller, err := s.findAccess(ctx, userID, sheetID)
	if err != nil {
		return nil, err
	}
	return caller, caller.checkEditable()
}

func (s *Service) selectVersions(ctx context.Context, caller *access) *gorm.DB {
	return s.DB.Query(ctx).Table("sheet_versions").Where("sheet_id = ? AND expires_at > ?", caller.sheetID, s.Now())
}
