package httpapi

import (
	"context"
	"io"

	"dohray/server/internal/media"
)

// CreateUpload implements POST /media.
func (s *Server) CreateUpload(ctx context.Context, request CreateUploadRequestObject) (CreateUploadResponseObject, error) {
	upload, err := s.Media.StartUpload(ctx, getUserID(ctx), request.Body.MediaKey, request.Body.SizeBytes)
	return CreateUpload200JSONResponse(convertUpload(upload)), err
}

// UploadChunk implements PUT /media/{mediaKey}/chunks/{chunkIndex}.
func (s *Server) UploadChunk(ctx context.Context, request UploadChunkRequestObject) (UploadChunkResponseObject, error) {
	data, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	upload, err := s.Media.WriteChunk(ctx, getUserID(ctx), request.MediaKey, request.ChunkIndex, data)
	return UploadChunk200JSONResponse(convertUpload(upload)), err
}

// DeleteUpload implements DELETE /media/{mediaKey}.
func (s *Server) DeleteUpload(ctx context.Context, request DeleteUploadRequestObject) (DeleteUploadResponseObject, error) {
	return DeleteUpload204Response{}, s.Media.DeleteUpload(ctx, getUserID(ctx), request.MediaKey)
}

func convertUpload(upload media.Upload) Upload {
	return Upload{
		MediaKey:           upload.Key,
		SizeBytes:          upload.SizeBytes,
		ChunkSizeBytes:     media.ChunkSizeBytes,
		ChunkCount:         upload.CountChunks(),
		ReceivedChunkCount: upload.ReceivedChunkCount,
	}
}
