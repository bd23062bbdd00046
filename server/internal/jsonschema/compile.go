// Package jsonschema validates JSON text against an OpenAPI schema in one pass.
// kin-openapi first builds a map for every object, which for a sheet's notes costs
// more than the rest of the request, and applies maxItems only afterwards.
package jsonschema

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-faster/jx"
)

// maxRequiredCount is the number of bits in the set of an object's required properties.
const maxRequiredCount = 64

var (
	commonKeywords = []string{"type", "nullable", "description", "x-go-type"}
	// The format of a number only selects its Go type, whose decoder checks the range.
	numberKeywords = []string{"minimum", "exclusiveMinimum", "maximum", "format"}

	supportedTypes = map[string]struct {
		tokenType jx.Type
		keywords  []string
	}{
		openapi3.TypeObject:  {jx.Object, []string{"properties", "required", "allOf"}},
		openapi3.TypeArray:   {jx.Array, []string{"items", "maxItems"}},
		openapi3.TypeString:  {jx.String, []string{"minLength", "maxLength", "pattern", "format", "enum"}},
		openapi3.TypeNumber:  {jx.Number, numberKeywords},
		openapi3.TypeInteger: {jx.Number, numberKeywords},
		openapi3.TypeBoolean: {jx.Bool, nil},
	}
)

// Schema is a compiled schema.
type Schema struct {
	source    *openapi3.Schema
	typeName  string
	tokenType jx.Type

	minimum, maximum float64
	items            *Schema
	properties       map[string]property
	requiredNames    []string
}

type property struct {
	name   string
	schema *Schema
	// requiredBit has the bit of the name's index in requiredNames, if it is there.
	requiredBit uint64
}

// Compile fails on a keyword that Filter does not enforce, so no rule of the schema
// is ever ignored. The schema must not be recursive.
func Compile(source *openapi3.Schema) (*Schema, error) {
	typeName, err := getTypeName(source)
	if err != nil {
		return nil, err
	}
	if err := checkKeywords(source, typeName); err != nil {
		return nil, err
	}
	compiled := &Schema{
		source:     source,
		typeName:   typeName,
		tokenType:  supportedTypes[typeName].tokenType,
		minimum:    getBound(source.Min, -math.MaxFloat64),
		maximum:    getBound(source.Max, math.MaxFloat64),
		properties: map[string]property{},
	}
	if source.ExclusiveMin.IsTrue() {
		compiled.minimum = math.Nextafter(compiled.minimum, math.MaxFloat64)
	}
	if typeName == openapi3.TypeArray {
		compiled.items, err = Compile(source.Items.Value)
		return compiled, err
	}
	return compiled, compiled.addProperties(source)
}

func getTypeName(source *openapi3.Schema) (string, error) {
	switch typeNames := source.Type.Slice(); {
	case len(typeNames) == 1:
		return typeNames[0], nil
	case len(typeNames) == 0 && len(source.AllOf) > 0:
		return openapi3.TypeObject, nil
	default:
		return "", fmt.Errorf("the schema has types %v, expected one", typeNames)
	}
}

func checkKeywords(source *openapi3.Schema, typeName string) error {
	keywords, err := source.MarshalYAML()
	if err != nil {
		return err
	}
	for keyword := range keywords.(map[string]any) {
		if !slices.Contains(commonKeywords, keyword) && !slices.Contains(supportedTypes[typeName].keywords, keyword) {
			return fmt.Errorf("keyword %q is not supported for type %s", keyword, typeName)
		}
	}
	return nil
}

func getBound(bound *float64, defaultBound float64) float64 {
	if bound == nil {
		return defaultBound
	}
	return *bound
}

// addProperties adds those of source and of the members of its allOf.
func (s *Schema) addProperties(source *openapi3.Schema) error {
	for _, member := range source.AllOf {
		if err := errors.Join(checkKeywords(member.Value, openapi3.TypeObject), s.addProperties(member.Value)); err != nil {
			return err
		}
	}
	for name, reference := range source.Properties {
		if _, isDeclared := s.properties[name]; isDeclared {
			return fmt.Errorf("property %q is declared twice", name)
		}
		schema, err := Compile(reference.Value)
		if err != nil {
			return fmt.Errorf("%s: %w", name, err)
		}
		s.properties[name] = property{name: name, schema: schema}
	}
	for _, name := range source.Required {
		required, isDeclared := s.properties[name]
		if !isDeclared || len(s.requiredNames) == maxRequiredCount {
			return fmt.Errorf("required property %q is undeclared, or follows %d others", name, maxRequiredCount)
		}
		required.requiredBit |= 1 << len(s.requiredNames)
		s.properties[name], s.requiredNames = required, append(s.requiredNames, name)
	}
	return nil
}
