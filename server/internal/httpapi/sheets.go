package httpapi

import (
	"context"

	"dohray/server/internal/sheet"
)

// ListSheets implements GET /sheets.
func (s *Server) ListSheets(ctx context.Context, request ListSheetsRequestObject) (ListSheetsResponseObject, error) {
	page, err := s.Sheets.ListChanges(ctx, getUserID(ctx), request.Params.Cursor)
	return ListSheets200JSONResponse(page), err
}

// SaveSheet implements PUT /sheets.
func (s *Server) SaveSheet(ctx context.Context, request SaveSheetRequestObject) (SaveSheetResponseObject, error) {
	document, err := s.Sheets.Save(ctx, getUserID(ctx), *request.Body)
	return SaveSheet200JSONResponse(document), err
}

// GetSheet implements GET /sheets/{sheetId}.
func (s *Server) GetSheet(ctx context.Context, request GetSheetRequestObject) (GetSheetResponseObject, error) {
	document, err := s.Sheets.Download(ctx, getUserID(ctx), request.SheetID)
	return GetSheet200JSONResponse(document), err
}

// DeleteSheet implements DELETE /sheets/{sheetId}.
func (s *Server) DeleteSheet(ctx context.Context, request DeleteSheetRequestObject) (DeleteSheetResponseObject, error) {
	return DeleteSheet204Response{}, s.Sheets.Delete(ctx, getUserID(ctx), sheet.Deletion{
		SheetID:  request.SheetID,
		DeviceID: request.Params.DeviceID,
		Sequence: request.Params.Sequence,
		AgeMs:    request.Params.AgeMs,
	})
}

// GetSheetRecording implements GET /sheets/{sheetId}/recording.
func (s *Server) GetSheetRecording(ctx context.Context, request GetSheetRecordingRequestObject) (GetSheetRecordingResponseObject, error) {
	recording, err := s.Sheets.OpenRecording(ctx, getUserID(ctx), request.SheetID)
	if err != nil {
		return nil, err
	}
	return GetSheetRecording200AudioMpegResponse{Body: recording, ContentLength: recording.Size()}, nil
}

// ShareSheet implements PUT /sheets/{sheetId}/share.
func (s *Server) ShareSheet(ctx context.Context, request ShareSheetRequestObject) (ShareSheetResponseObject, error) {
	return ShareSheet204Response{}, s.Sheets.Share(ctx, getUserID(ctx), request.SheetID)
}

// UnshareSheet implements DELETE /sheets/{sheetId}/share.
func (s *Server) UnshareSheet(ctx context.Context, request UnshareSheetRequestObject) (UnshareSheetResponseObject, error) {
	return UnshareSheet204Response{}, s.Sheets.Unshare(ctx, getUserID(ctx), request.SheetID)
}

// ListSheetVersions implements GET /sheets/{sheetId}/versions.
func (s *Server) ListSheetVersions(ctx context.Context, request ListSheetVersionsRequestObject) (ListSheetVersionsResponseObject, error) {
	versions, err := s.Sheets.ListVersions(ctx, getUserID(ctx), request.SheetID)
	return ListSheetVersions200JSONResponse{Versions: versions}, err
}

// GetSheetVersion implements GET /sheets/{sheetId}/versions/{versionId}.
func (s *Server) GetSheetVersion(ctx context.Context, request GetSheetVersionRequestObject) (GetSheetVersionResponseObject, error) {
	version, err := s.Sheets.GetVersion(ctx, getUserID(ctx), request.SheetID, request.VersionID)
	return GetSheetVersion200JSONResponse(version), err
}

// DismissLostEditNotice implements DELETE /sheets/{sheetId}/lost-edit-notice.
func (s *Server) DismissLostEditNotice(ctx context.Context, request DismissLostEditNoticeRequestObject) (DismissLostEditNoticeResponseObject, error) {
	return DismissLostEditNotice204Response{}, s.Sheets.DismissLostEditNotice(ctx, getUserID(ctx), request.SheetID)
}
