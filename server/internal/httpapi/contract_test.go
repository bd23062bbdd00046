package httpapi

import (
	"maps"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/api"
)

func loadSchemas(t *testing.T) openapi3.Schemas {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	return document.Components.Schemas
}

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	var codes []any
	for code := range statusByCode {
		codes = append(codes, string(code))
	}
	assert.ElementsMatch(t, loadSchemas(t)["ErrorCode"].Value.Enum, codes)
}

// A property that the Go type lacked would be dropped from users' sheets in silence.
func TestScoreTypesHaveThePropertiesOfTheirSchemas(t *testing.T) {
	schemas := loadSchemas(t)
	for name, value := range map[string]any{"Sheet": Sheet{}, "Bar": Bar{}, "Part": Part{}, "Note": Note{}, "Key": Key{}, "KeyCandidate": KeyCandidate{}} {
		var jsonNames []string
		for _, field := range reflect.VisibleFields(reflect.TypeOf(value)) {
			if jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ","); jsonName != "" {
				jsonNames = append(jsonNames, jsonName)
			}
		}
		assert.ElementsMatch(t, listProperties(schemas[name].Value), jsonNames, name)
	}
}

func listProperties(schema *openapi3.Schema) []string {
	names := slices.Collect(maps.Keys(schema.Properties))
	for _, part := range schema.AllOf {
		names = append(names, listProperties(part.Value)...)
	}
	return names
}
