package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"dohray/server/api"
	"dohray/server/internal/apierror"
)

// routeKey is a method and a Gin path pattern.
type routeKey struct {
	method string
	path   string
}

func loadRoutes() (map[routeKey]*routers.Route, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err == nil {
		err = document.Validate(context.Background())
	}
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	routes := map[routeKey]*routers.Route{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation}
			routes[routeKey{method: method, path: ginSyntax.Replace(path)}] = route
		}
	}
	return routes, nil
}

// checkRequests enforces each operation's security, limits and schemas, in that
// order, so that the body of an unauthenticated request is never read.
func (s *Server) checkRequests(routes map[routeKey]*routers.Route) gin.HandlerFunc {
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

func validateRequest(c *gin.Context, route *routers.Route) error {
	maxBytes := getMaxBodyBytes(route.Operation.OperationID)
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)

	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	// KeepValidatedValue makes handlers receive what was validated. A second,
	// case-insensitive decoding would let "Title" bypass the limits of "title".
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		KeepValidatedValue:  true,
		SkipSettingDefaults: true,
	}
	options.WithCustomSchemaErrorFunc(describeSchemaError)
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      route,
		Options:    options,
	})
}

// describeSchemaError omits the offending value, which may be a user's whole sheet.
func describeSchemaError(err *openapi3.SchemaError) string {
	if err.Origin != nil {
		return err.Origin.Error()
	}
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
