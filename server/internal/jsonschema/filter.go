package jsonschema

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"math/bits"
	"slices"
	"strconv"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-faster/jx"
)

// Filter validates the document and returns it without undeclared properties. A
// case-insensitive decoder would otherwise let "Title" bypass the limits of "title".
// An error has the JSON pointer of the invalid value, and never the value.
func (s *Schema) Filter(document []byte) ([]byte, error) {
	var output jx.Encoder
	output.Grow(len(document))
	if err := s.copyValue(jx.DecodeBytes(document), &output); err != nil {
		return nil, err
	}
	return output.Bytes(), nil
}

func (s *Schema) copyValue(input *jx.Decoder, output *jx.Encoder) error {
	switch tokenType := input.Next(); {
	case tokenType == jx.Null && s.source.Nullable:
		output.Null()
		return input.Null()
	case tokenType != s.tokenType:
		return fmt.Errorf("the value must have type %s", s.typeName)
	case tokenType == jx.Object:
		return s.copyObject(input, output)
	case tokenType == jx.Array:
		return s.copyArray(input, output)
	case tokenType == jx.String:
		return s.copyString(input, output)
	case tokenType == jx.Number:
		return s.copyNumber(input, output)
	default:
		value, err := input.Bool()
		output.Bool(value)
		return err
	}
}

func (s *Schema) copyObject(input *jx.Decoder, output *jx.Encoder) error {
	var presentBits uint64
	output.ObjStart()
	err := input.ObjBytes(func(input *jx.Decoder, name []byte) error {
		declared, isDeclared := s.properties[string(name)]
		if !isDeclared {
			return input.Skip()
		}
		presentBits |= declared.requiredBit
		output.FieldStart(declared.name)
		if err := declared.schema.copyValue(input, output); err != nil {
			return prependToPointer(declared.name, err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	if missingIndex := bits.TrailingZeros64(^presentBits); missingIndex < len(s.requiredNames) {
		return fmt.Errorf("property %q is missing", s.requiredNames[missingIndex])
	}
	output.ObjEnd()
	return nil
}

func (s *Schema) copyArray(input *jx.Decoder, output *jx.Encoder) error {
	var index uint64
	output.ArrStart()
	err := input.Arr(func(input *jx.Decoder) error {
		if maxCount := s.source.MaxItems; maxCount != nil && index == *maxCount {
			return fmt.Errorf("the array must have at most %d items", *maxCount)
		}
		if err := s.items.copyValue(input, output); err != nil {
			return prependToPointer(strconv.FormatUint(index, 10), err)
		}
		index++
		return nil
	})
	if err != nil {
		return err
	}
	output.ArrEnd()
	return nil
}

func (s *Schema) copyString(input *jx.Decoder, output *jx.Encoder) error {
	value, err := input.Str()
	if err != nil {
		return err
	}
	output.Str(value)
	switch rules, length := s.source, uint64(utf8.RuneCountInString(value)); {
	case length < rules.MinLength:
		return fmt.Errorf("the string must have at least %d characters", rules.MinLength)
	case rules.MaxLength != nil && length > *rules.MaxLength:
		return fmt.Errorf("the string must have at most %d characters", *rules.MaxLength)
	case rules.Enum != nil && !slices.Contains(rules.Enum, any(value)):
		return fmt.Errorf("the string must be one of %v", rules.Enum)
	case (rules.Pattern != "" || rules.Format != "") && !rules.IsMatching(value):
		return fmt.Errorf("the string must match %q", cmp.Or(rules.Pattern, rules.Format))
	default:
		return nil
	}
}

func (s *Schema) copyNumber(input *jx.Decoder, output *jx.Encoder) error {
	literal, err := input.Raw()
	if err != nil {
		return err
	}
	output.Raw(literal)
	value, err := strconv.ParseFloat(string(literal), 64)
	switch {
	case err != nil || value < s.minimum || value > s.maximum:
		return fmt.Errorf("the number must be from %g to %g", s.minimum, s.maximum)
	case s.typeName == openapi3.TypeInteger && value != math.Trunc(value):
		return errors.New("the number must be an integer")
	default:
		return nil
	}
}

// nestedError is an error in the value at a JSON pointer.
type nestedError struct {
	pointer string
	cause   error
}

func (e *nestedError) Error() string {
	return e.pointer + ": " + e.cause.Error()
}

func prependToPointer(segment string, err error) error {
	if nested, ok := errors.AsType[*nestedError](err); ok {
		return &nestedError{pointer: "/" + segment + nested.pointer, cause: nested.cause}
	}
	return &nestedError{pointer: "/" + segment, cause: err}
}
