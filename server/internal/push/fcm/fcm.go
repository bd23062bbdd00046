// Package fcm is a push.Sender for Firebase Cloud Messaging.
package fcm

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"

	"google.golang.org/api/fcm/v1"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"

	"dohray/server/internal/googleauth"
	"dohray/server/internal/push"
)

// Sender sends data messages, which the app displays itself.
type Sender struct {
	messages  *fcm.ProjectsMessagesService
	projectID string
}

// New returns a Sender for the project of a service account's JSON key.
func New(ctx context.Context, credentialsJSON []byte, options ...option.ClientOption) (*Sender, error) {
	var credentials struct {
		ProjectID string `json:"project_id"`
	}
	if err := json.Unmarshal(credentialsJSON, &credentials); err != nil {
		return nil, fmt.Errorf("FCM_CREDENTIALS_FILE: %w", err)
	}
	authentication, err := googleauth.CreateOption(credentialsJSON, fcm.FirebaseMessagingScope)
	if err != nil {
		return nil, fmt.Errorf("FCM_CREDENTIALS_FILE: %w", err)
	}
	service, err := fcm.NewService(ctx, append(options, authentication)...)
	if err != nil {
		return nil, err
	}
	return &Sender{messages: service.Projects.Messages, projectID: credentials.ProjectID}, nil
}

// SendNotice implements push.Sender.
func (s *Sender) SendNotice(ctx context.Context, deviceToken string, notice push.Notice) error {
	data := map[string]string{"title": notice.Title, "body": notice.Body}
	maps.Copy(data, notice.Data)
	message := &fcm.Message{Token: deviceToken, Data: data, Android: &fcm.AndroidConfig{Priority: "HIGH"}}
	_, err := s.messages.Send("projects/"+s.projectID, &fcm.SendMessageRequest{Message: message}).Context(ctx).Do()
	if isUnregistered(err) {
		return push.ErrUnregistered
	}
	return err
}

func isUnregistered(err error) bool {
	response, ok := errors.AsType[*googleapi.Error](err)
	return ok && slices.ContainsFunc(response.Details, func(detail any) bool {
		fields, _ := detail.(map[string]any)
		return fields["errorCode"] == "UNREGISTERED"
	})
}
