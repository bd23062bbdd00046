// Package googleauth authenticates Google's API clients as a service account.
package googleauth

import (
	"context"
	"net/http"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/option"
)

const requestTimeout = 20 * time.Second

// CreateOption returns a client option that uses the JSON key and nothing else:
// neither the machine's default credentials nor its metadata server.
func CreateOption(credentialsJSON []byte, scope string) (option.ClientOption, error) {
	account, err := google.JWTConfigFromJSON(credentialsJSON, scope)
	if err != nil {
		return nil, err
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return option.WithHTTPClient(account.Client(ctx)), nil
}
