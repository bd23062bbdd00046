package httpapi

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"dohray/server/internal/apierror"
	"dohray/server/internal/jsonschema"
)

// checkRequests enforces each operation's security, limits and schemas, in that
// order, so that the body of an unauthenticated request is never read.
func (s *Server) checkRequests(routes map[routeKey]route) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		route, isKnown := routes[routeKey{method: c.Request.Method, path: c.FullPath()}]
		if !isKnown {
			WriteError(c, apierror.New(apierror.NotFound, "the API has no such operation"))
		} else if err := s.authenticateRequest(c, route.Operation); err != nil {
			WriteError(c, err)
		} else if err := s.applyRateLimits(c, route.Operation.OperationID); err != nil {
			WriteError(c, err)
		} else if err := validateRequest(c, route); err != nil {
			writeInvalidRequest(c, err)
		}
	}
}

func (s *Server) authenticateRequest(c *gin.Context, operation *openapi3.Operation) error {
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return nil
	}
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	caller, err := s.Sessions.Authenticate(c.Request.Context(), token)
	if err == nil {
		c.Set(callerKey, caller)
	}
	return err
}

func validateRequest(c *gin.Context, route route) error {
	maxBytes := getMaxBodyBytes(route.Operation.OperationID)
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)

	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	options := &openapi3filter.Options{ExcludeRequestBody: route.bodySchema != nil, SkipSettingDefaults: true}
	options.WithCustomSchemaErrorFunc(describeSchemaError)
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      route.Route,
		Options:    options,
	})
	if err != nil || route.bodySchema == nil {
		return err
	}
	return filterJSONBody(c, route.bodySchema)
}

// filterJSONBody replaces the request's body with what the schema has validated.
func filterJSONBody(c *gin.Context, schema *jsonschema.Schema) error {
	if !strings.EqualFold(c.ContentType(), gin.MIMEJSON) {
		return fmt.Errorf("header Content-Type must be %s", gin.MIMEJSON)
	}
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return err
	}
	body, err = schema.Filter(body)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return err
}

// describeSchemaError omits the offending value, which may be a user's whole sheet.
func describeSchemaError(err *openapi3.SchemaError) string {
	if err.Origin != nil {
		return err.Origin.Error()
	}
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
