package standin

import (
	"context"
	"log/slog"

	"dohray/server/internal/push"
)

// PushLog is a push.Sender that writes notices to the log.
type PushLog struct{}

// SendNotice implements push.Sender.
func (PushLog) SendNotice(ctx context.Context, deviceToken string, notice push.Notice) error {
	slog.InfoContext(ctx, "push notice", "deviceToken", deviceToken, "title", notice.Title, "body", notice.Body)
	return nil
}
