package database

import (
	"github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgtype/zeronull"
)

// DecodeIDInto returns a scan target that decodes a column into id, and NULL as uuid.Nil.
func DecodeIDInto(id *uuid.UUID) pgtype.UUIDScanner {
	return (*zeronull.UUID)(id)
}

// DecodeJSONInto returns a scan target that decodes a column into value. NULL leaves
// value unchanged.
func DecodeJSONInto(value any) pgtype.BytesScanner {
	return &jsonTarget{value}
}

type jsonTarget struct {
	value any
}

func (t *jsonTarget) ScanBytes(column []byte) error {
	if column == nil {
		return nil
	}
	return json.Unmarshal(column, t.value)
}
