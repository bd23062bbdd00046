package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"dohray/server/api"
	"dohray/server/internal/jsonschema"
)

// route is an operation of the OpenAPI document.
type route struct {
	*routers.Route
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *jsonschema.Schema
}

// routeKey is a method and a Gin path pattern.
type routeKey struct {
	method string
	path   string
}

func loadRoutes() (map[routeKey]route, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err == nil {
		err = document.Validate(context.Background())
	}
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// authenticateRequest enforces it, and openapi3filter would buffer each body to do so again.
	document.Security = nil
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	routes := map[routeKey]route{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			bodySchema, err := compileBodySchema(operation.RequestBody)
			if err != nil {
				return nil, fmt.Errorf("compile the body schema of %s: %w", operation.OperationID, err)
			}
			routes[routeKey{method: method, path: ginSyntax.Replace(path)}] = route{
				Route:      &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation},
				bodySchema: bodySchema,
			}
		}
	}
	return routes, nil
}

func compileBodySchema(body *openapi3.RequestBodyRef) (*jsonschema.Schema, error) {
	if body == nil || body.Value.Content[gin.MIMEJSON] == nil {
		return nil, nil
	}
	return jsonschema.Compile(body.Value.Content[gin.MIMEJSON].Schema.Value)
}
