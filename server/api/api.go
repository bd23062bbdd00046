// Package api embeds the OpenAPI document that the server implements.
package api

import _ "embed" // for go:embed

// Document is openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
