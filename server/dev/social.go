package main

import (
	"context"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"golang.org/x/oauth2"

	"dohray/server/internal/httpapi"
	"dohray/server/internal/social"
)

// issueSocialCode takes the system browser's steps for the preview, which cannot
// follow the final redirect to the app's URL scheme.
func (d *devRoutes) issueSocialCode(c *gin.Context) {
	var request struct{ Provider, Email string }
	if c.BindJSON(&request) != nil {
		return // BindJSON has responded.
	}
	verifier := oauth2.GenerateVerifier()
	code, err := d.authorise(c.Request.Context(), request.Provider, request.Email, verifier)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code, "codeVerifier": verifier})
}

func (d *devRoutes) authorise(ctx context.Context, provider, email, verifier string) (code string, err error) {
	broker := d.server.API.Social
	consentURL, err := broker.StartFlow(ctx, provider, social.Flow{CodeChallenge: oauth2.S256ChallengeFromVerifier(verifier)})
	if err != nil {
		return "", err
	}
	state, err := getQueryParameter(consentURL, "state")
	if err != nil {
		return "", err
	}
	appURL, err := broker.ReceiveCallback(ctx, provider, social.Callback{State: state, Code: email})
	if err != nil {
		return "", err
	}
	return getQueryParameter(appURL, "code")
}

func getQueryParameter(rawURL, name string) (string, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return "", err
	}
	return parsed.Query().Get(name), nil
}
