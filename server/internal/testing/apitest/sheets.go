package apitest

import (
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"dohray/server/dev/standin"
	"dohray/server/internal/sheet"
	"dohray/server/internal/sheet/format"
)

var lastSequence atomic.Int64

// NewDocument returns an unsaved sheet in four parts.
func NewDocument(title string) sheet.Document {
	content := sheet.Content{Score: standin.CreateScore(true), FormatVersion: format.Version, Title: title, Source: "import"}
	return sheet.Document{Sheet: sheet.Sheet{ID: uuid.New(), Content: content}}
}

// BuildEdit returns the device's next edit, which changed the fields age ago.
func (c *Client) BuildEdit(document sheet.Document, age time.Duration, fields ...sheet.Field) sheet.Edit {
	changes := make([]sheet.Change, len(fields))
	for index, field := range fields {
		changes[index] = sheet.Change{Field: field, AgeMs: age.Milliseconds()}
	}
	return sheet.Edit{
		DeviceID:     c.DeviceID,
		Sequence:     lastSequence.Add(1),
		BaseRevision: document.Revision,
		Changes:      changes,
		Sheet:        document.Sheet,
	}
}

// SendEdit saves the edit and returns the merged sheet.
func (c *Client) SendEdit(edit sheet.Edit) sheet.Document {
	c.t.Helper()
	return Call[sheet.Document](c, "PUT /sheets", edit)
}

// SaveSheet saves fields that have just changed.
func (c *Client) SaveSheet(document sheet.Document, fields ...sheet.Field) sheet.Document {
	c.t.Helper()
	return c.SendEdit(c.BuildEdit(document, 0, fields...))
}

// RenameSheet saves a title that was typed age ago.
func (c *Client) RenameSheet(document sheet.Document, title string, age time.Duration) sheet.Document {
	c.t.Helper()
	document.Sheet.Title = title
	return c.SendEdit(c.BuildEdit(document, age, sheet.FieldTitle))
}

// CreateSheet saves a new sheet.
func (c *Client) CreateSheet(title string) sheet.Document {
	c.t.Helper()
	return c.SaveSheet(NewDocument(title))
}

// GetSheet downloads a sheet.
func (c *Client) GetSheet(sheetID uuid.UUID) sheet.Document {
	c.t.Helper()
	return Call[sheet.Document](c, "GET /sheets/"+sheetID.String(), nil)
}

// BuildDeletionRoute returns the device's next request, for a deletion made age ago.
func (c *Client) BuildDeletionRoute(sheetID uuid.UUID, age time.Duration) string {
	return fmt.Sprintf("DELETE /sheets/%s?deviceId=%s&sequence=%d&ageMs=%d", sheetID, c.DeviceID, lastSequence.Add(1), age.Milliseconds())
}

// DeleteSheet deletes a sheet now.
func (c *Client) DeleteSheet(sheetID uuid.UUID) {
	c.t.Helper()
	c.Require(c.BuildDeletionRoute(sheetID, 0), nil)
}

// ListSheets returns the page of changes after cursor.
func (c *Client) ListSheets(cursor int64) sheet.Page {
	c.t.Helper()
	return Call[sheet.Page](c, fmt.Sprintf("GET /sheets?cursor=%d", cursor), nil)
}

// ListTitles returns the titles on the library's first page.
func (c *Client) ListTitles() []string {
	c.t.Helper()
	var titles []string
	for _, summary := range c.ListSheets(0).Sheets {
		titles = append(titles, summary.Title)
	}
	return titles
}
