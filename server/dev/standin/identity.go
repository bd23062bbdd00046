package standin

import (
	"context"
	"html/template"
	"net/http"
	"net/url"

	"dohray/server/internal/social"
)

// ConsentPath is where the server must serve ServeConsentPage.
const ConsentPath = "/dev/consent"

var consentPage = template.Must(template.New("consent").Parse(`<!DOCTYPE html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test sign-in</title>
<h1>Test sign-in for {{.Get "provider"}}</h1>
<form method="post" action="/auth/social/{{.Get "provider"}}/callback">
  <input type="hidden" name="state" value="{{.Get "state"}}">
  <label>Email <input type="email" name="code"></label>
  <button>Continue</button>
  <p>Leave the email empty to decline.</p>
</form>`))

// IdentityProvider is a social.Provider whose authorisation code is the user's email.
type IdentityProvider struct {
	Name string
}

// BuildAuthorizationURL implements social.Provider.
func (p IdentityProvider) BuildAuthorizationURL(state, _ string) string {
	return ConsentPath + "?" + url.Values{"provider": {p.Name}, "state": {state}}.Encode()
}

// ExchangeCode implements social.Provider.
func (IdentityProvider) ExchangeCode(_ context.Context, code, _ string) (social.Identity, error) {
	return social.Identity{Subject: code, Email: code}, nil
}

// RevokeToken implements social.Provider.
func (IdentityProvider) RevokeToken(context.Context, string) error {
	return nil
}

// ServeConsentPage asks which email to sign in with.
func ServeConsentPage(writer http.ResponseWriter, request *http.Request) {
	if err := consentPage.Execute(writer, request.URL.Query()); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
