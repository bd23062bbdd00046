package jsonschema

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// partSchema uses every supported keyword.
const partSchema = `{"allOf": [
	{"type": "object", "required": ["name"], "properties": {
		"name": {"type": "string", "enum": ["S", "A"]},
		"title": {"type": "string", "minLength": 1, "maxLength": 3},
		"language": {"type": "string", "pattern": "^[a-z]+$"},
		"editedAt": {"type": "string", "format": "date-time"}}},
	{"type": "object", "properties": {
		"notes": {"type": "array", "maxItems": 2, "items": {"type": "object", "required": ["pitch", "tie"], "properties": {
			"pitch": {"type": "integer", "nullable": true, "minimum": 0, "maximum": 127},
			"tie": {"type": "boolean"},
			"length": {"type": "number", "minimum": 0, "exclusiveMinimum": true}}}}}}
]}`

func parseSchema(t testing.TB, text string) *openapi3.Schema {
	var source openapi3.Schema
	require.NoError(t, json.Unmarshal([]byte(text), &source))
	return &source
}

func compilePartSchema(t testing.TB) *Schema {
	compiled, err := Compile(parseSchema(t, partSchema))
	require.NoError(t, err)
	return compiled
}

func FuzzFilterAcceptsWhatKinOpenAPIAccepts(f *testing.F) {
	for _, document := range []string{`{"name": "S"}`, ` { "n\u0061me" : "A" } `, `{"name": "T"}`, `{"name": null}`, `{"Name": "S"}`, `{}`, `[]`, `null`} {
		f.Add(document)
	}
	for _, member := range []string{
		`"title": ""`, `"title": "ẹọṣ"`, `"title": "abcd"`, `"title": "\ud83d"`, `"title": 1`, `"language": "yo"`, `"language": "Y"`,
		`"editedAt": "2027-01-08T09:00:00.000Z"`, `"editedAt": "today"`, `"other": [{"name": 1}]`, `"notes": {}`, `"notes": null`,
	} {
		f.Add(`{"name": "S", ` + member + `}`)
	}
	for _, pitch := range []string{"0", "127", "128", "-1", "60.5", "6e1", "null", `"60"`, `1, "length": 0`, `1, "length": 1e-9`} {
		f.Add(`{"name": "S", "notes": [{"tie": true, "pitch": ` + pitch + `}]}`)
	}
	const note = `{"pitch": 60, "tie": false}`
	for _, notes := range []string{"", note + "," + note, note + "," + note + "," + note, `{"pitch": 60}`, `{"tie": true}`, `{"pitch": 60, "tie": 0}`} {
		f.Add(`{"name": "S", "notes": [` + notes + `]}`)
	}
	schema := compilePartSchema(f)

	f.Fuzz(func(t *testing.T, document string) {
		var value any
		if json.Unmarshal([]byte(document), &value) != nil {
			t.Skip()
		}
		// Encoding again removes repeated properties, of which kin-openapi sees only the last.
		canonical, err := json.Marshal(value)
		require.NoError(t, err)

		_, err = schema.Filter(canonical)

		assert.Equal(t, schema.source.IsMatching(value), err == nil, "%s: %v", document, err)
	})
}

func TestValidDocumentKeepsItsValues(t *testing.T) {
	const document = ` { "n\u0061me": "S", "title": "\"ẹ\u0000", "notes": [ {"pitch": null, "tie": true, "length": 0.3333333333333333 } ] }`

	filtered, err := compilePartSchema(t).Filter([]byte(document))

	require.NoError(t, err)
	assert.JSONEq(t, document, string(filtered))
}

func TestUndeclaredPropertiesAreRemoved(t *testing.T) {
	filtered, err := compilePartSchema(t).Filter([]byte(`{"other": {}, "name": "S", "NAME": "unchecked"}`))

	require.NoError(t, err)
	assert.JSONEq(t, `{"name": "S"}`, string(filtered))
}

func TestEachOccurrenceOfAPropertyIsValidated(t *testing.T) {
	_, err := compilePartSchema(t).Filter([]byte(`{"name": "T", "name": "S"}`))

	assert.ErrorContains(t, err, "/name")
}

func TestErrorHasThePointerOfTheValue(t *testing.T) {
	_, err := compilePartSchema(t).Filter([]byte(`{"notes": [{"pitch": 60, "tie": true}, {"pitch": 128}]}`))

	assert.ErrorContains(t, err, "/notes/1/pitch: the number must be from 0 to 127")
}

func TestMalformedDocumentIsRefused(t *testing.T) {
	for _, document := range []string{
		"", `{"name": "S"`, `{"name": "S",}`, `{"name": "S", "notes": [{"pitch": 06, "tie": true}]}`,
		`{"name": "S", "other": ` + strings.Repeat("[", 100_000),
	} {
		_, err := compilePartSchema(t).Filter([]byte(document))

		assert.Error(t, err, "%.60s", document)
	}
}

func TestSchemaWithAnUnenforcedKeywordDoesNotCompile(t *testing.T) {
	for keyword, text := range map[string]string{
		"uniqueItems":          `{"type": "array", "uniqueItems": true, "items": {"type": "boolean"}}`,
		"enum":                 `{"type": "object", "properties": {"count": {"type": "integer", "enum": [1]}}}`,
		"additionalProperties": `{"allOf": [{"type": "object", "additionalProperties": false}]}`,
	} {
		_, err := Compile(parseSchema(t, text))

		assert.ErrorContains(t, err, keyword)
	}
}
