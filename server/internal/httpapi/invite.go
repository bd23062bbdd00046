package httpapi

import (
	"bytes"
	"context"
	_ "embed" // for go:embed
	"html/template"
	"strings"
)

var (
	//go:embed invite.html
	invitePageSource string
	invitePage       = template.Must(template.New("invite").Parse(invitePageSource))
)

// GetInvitePage implements GET /join/{inviteCode}. It does not look the code up,
// so the page cannot be used to guess codes.
func (s *Server) GetInvitePage(_ context.Context, request GetInvitePageRequestObject) (GetInvitePageResponseObject, error) {
	var page bytes.Buffer
	err := invitePage.Execute(&page, strings.ToUpper(request.InviteCode))
	return GetInvitePage200TextHTMLResponse{Body: &page}, err
}
