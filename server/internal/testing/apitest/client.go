// Package apitest is a client of the API for tests. It checks every response
// against the OpenAPI document.
package apitest

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/api"
	"dohray/server/internal/apierror"
	"dohray/server/internal/httpapi"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

var httpClient = &http.Client{
	Timeout:       waitTimeout,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// LoadDocument returns the parsed OpenAPI document.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Document)
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client is one device. It is signed out if its Token is empty.
type Client struct {
	BaseURL  string
	Token    string
	UserID   uuid.UUID
	DeviceID uuid.UUID

	t testing.TB
}

// Response is a complete response. Code is empty unless it is an error.
type Response struct {
	Status      int
	Header      http.Header
	Body        []byte
	Code        apierror.Code
	OperationID string
}

// NewClient returns a new device with the session.
func NewClient(t testing.TB, baseURL string, session httpapi.Session) *Client {
	return &Client{BaseURL: baseURL, Token: session.Token, UserID: session.Account.ID, DeviceID: uuid.New(), t: t}
}

// Send makes a request such as "GET /account". A []byte body is sent as it is,
// and any other as JSON. It may be called from several goroutines.
func (c *Client) Send(route string, body any) Response {
	c.t.Helper()
	return c.SendRequest(c.BuildRequest(route, body))
}

// BuildRequest returns the request that Send would make.
func (c *Client) BuildRequest(route string, body any) *http.Request {
	c.t.Helper()
	data, isBinary := body.([]byte)
	contentType := "application/octet-stream"
	if !isBinary && body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		data, contentType = encoded, "application/json"
	}
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequest(method, c.BaseURL+path, bytes.NewReader(data))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// BuildCompressedRequest is like BuildRequest, with the body in gzip as a phone sends a sheet.
func (c *Client) BuildCompressedRequest(route string, body any) *http.Request {
	c.t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	require.NoError(c.t, json.NewEncoder(writer).Encode(body))
	require.NoError(c.t, writer.Close())
	request := c.BuildRequest(route, compressed.Bytes())
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Content-Encoding", "gzip")
	return request
}

// SendRequest makes the request without following redirects.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	received, err := httpClient.Do(request)
	if !assert.NoError(c.t, err) {
		return Response{Code: apierror.Unavailable}
	}
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header}
	response.Body, err = io.ReadAll(received.Body)
	assert.NoError(c.t, err)
	if response.Status >= http.StatusBadRequest {
		var failure httpapi.APIError
		assert.NoError(c.t, json.Unmarshal(response.Body, &failure))
		response.Code = failure.Code
	}
	response.OperationID = c.checkAgainstDocument(request, response)
	return response
}

// Require is like Send, and ends the test unless the request succeeds.
func (c *Client) Require(route string, body any) Response {
	c.t.Helper()
	response := c.Send(route, body)
	require.Empty(c.t, response.Code, "%s: %s", route, response.Body)
	return response
}

// Call is like Require, and decodes the response.
func Call[Result any](c *Client, route string, body any) Result {
	c.t.Helper()
	var result Result
	require.NoError(c.t, json.Unmarshal(c.Require(route, body).Body, &result))
	return result
}

// WaitUntil polls the condition in the calling goroutine.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

func (c *Client) checkAgainstDocument(request *http.Request, response Response) (operationID string) {
	c.t.Helper()
	router, err := loadRouter()
	require.NoError(c.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return ""
	}
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isPlainJSON},
	}
	assert.NoError(c.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body)))
	return route.Operation.OperationID
}
