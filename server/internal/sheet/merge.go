package sheet

import (
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
)

const maxEditAge = 365 * 24 * time.Hour

// Change names a field that a device edited, and how long ago.
type Change struct {
	Field Field `json:"field"`
	AgeMs int64 `json:"ageMs"`
}

// Edit is a device's copy of a sheet with its unacknowledged changes.
type Edit struct {
	DeviceID     uuid.UUID `json:"deviceId"`
	Sequence     int64     `json:"sequence"`
	BaseRevision int64     `json:"baseRevision"`
	Changes      []Change  `json:"changes"`
	Sheet        Sheet     `json:"sheet"`
}

// stamp describes the last write of a field.
type stamp struct {
	Revision int64     `json:"revision"`
	AuthorID uuid.UUID `json:"authorId"`
	DeviceID uuid.UUID `json:"deviceId"`
	EditedAt time.Time `json:"editedAt"`
}

// lostEdit is one author's work that a merge did not keep.
type lostEdit struct {
	authorID uuid.UUID
	// isIncoming distinguishes the edit's content from the stored content.
	isIncoming bool
	fields     []Field
	editedAt   time.Time
}

// merger applies one edit: for each field, the later write wins.
type merger struct {
	edit     Edit
	authorID uuid.UUID
	revision int64
	now      time.Time

	content   Content
	stamps    map[Field]stamp
	lostEdits []lostEdit
}

// convertAgeToTime places an edit on the server's clock. No age can place it in
// the future, so a device's wrong clock cannot defeat later edits.
func convertAgeToTime(ageMs int64, now time.Time) time.Time {
	ageMs = min(max(ageMs, 0), maxEditAge.Milliseconds())
	return now.Add(-time.Duration(ageMs) * time.Millisecond)
}

func getLaterTime(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}

func (e Edit) changesMusic() bool {
	return slices.ContainsFunc(e.Changes, func(change Change) bool { return change.Field.isMusic() })
}

// getLatestTime returns the zero time for an edit without changes.
func (e Edit) getLatestTime(now time.Time) time.Time {
	var latest time.Time
	for _, change := range e.Changes {
		latest = getLaterTime(latest, convertAgeToTime(change.AgeMs, now))
	}
	return latest
}

func (m *merger) mergeEdit() {
	writes := m.planWrites()
	for _, field := range slices.Sorted(maps.Keys(writes)) {
		m.mergeField(field, writes[field])
	}
}

// planWrites returns the time of each field to write. Music is written part by
// part when both copies have the same structure, and as a whole otherwise.
func (m *merger) planWrites() map[Field]time.Time {
	canMergeParts := haveSameStructure(m.content.Score, m.edit.Sheet.Score)
	writes := map[Field]time.Time{}
	for _, change := range m.edit.Changes {
		addWrite := func(field Field) {
			writes[field] = getLaterTime(writes[field], convertAgeToTime(change.AgeMs, m.now))
		}
		switch {
		case change.Field.isMusic() && !canMergeParts:
			addWrite(FieldBars)
		case change.Field == FieldBars:
			for _, part := range m.content.Parts {
				addWrite(Field(part.Name))
			}
		default:
			addWrite(change.Field)
		}
	}
	return writes
}

func (m *merger) mergeField(field Field, editedAt time.Time) {
	merged := field.copyValue(m.content, m.edit.Sheet.Content)
	if reflect.DeepEqual(merged, m.content) {
		return
	}
	unseenWrites := m.listUnseenWrites(field)
	if slices.ContainsFunc(unseenWrites, func(write stamp) bool { return write.EditedAt.After(editedAt) }) {
		m.recordLoss(lostEdit{authorID: m.authorID, isIncoming: true, editedAt: editedAt}, field)
		return
	}
	for _, write := range unseenWrites {
		m.recordLoss(lostEdit{authorID: write.AuthorID, editedAt: write.EditedAt}, field)
	}
	m.content = merged
	for _, covered := range field.listCoveredFields() {
		m.stamps[covered] = stamp{
			Revision: m.revision,
			AuthorID: m.authorID,
			DeviceID: m.edit.DeviceID,
			EditedAt: getLaterTime(m.stamps[covered].EditedAt, editedAt),
		}
	}
}

// listUnseenWrites returns the writes that the device would replace without having seen them.
func (m *merger) listUnseenWrites(field Field) []stamp {
	var unseen []stamp
	for _, covered := range field.listCoveredFields() {
		if write := m.stamps[covered]; write.Revision > m.edit.BaseRevision && write.DeviceID != m.edit.DeviceID {
			unseen = append(unseen, write)
		}
	}
	return unseen
}

// recordLoss keeps one lostEdit for each author and side.
func (m *merger) recordLoss(loss lostEdit, field Field) {
	index := slices.IndexFunc(m.lostEdits, func(other lostEdit) bool {
		return other.authorID == loss.authorID && other.isIncoming == loss.isIncoming
	})
	if index < 0 {
		index = len(m.lostEdits)
		m.lostEdits = append(m.lostEdits, loss)
	}
	recorded := &m.lostEdits[index]
	recorded.editedAt = getLaterTime(recorded.editedAt, loss.editedAt)
	if !slices.Contains(recorded.fields, field) {
		recorded.fields = append(recorded.fields, field)
	}
}
