package database

import (
	"context"
	"reflect"

	"github.com/goccy/go-json"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer is GORM's with a faster decoder. With encoding/json, decoding a
// sheet is half the cost of downloading it.
type jsonSerializer struct {
	schema.JSONSerializer
}

// Scan implements schema.SerializerInterface.
func (jsonSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, stored any) error {
	value := field.ReflectValueOf(ctx, row)
	value.SetZero()
	if stored == nil {
		return nil
	}
	encoded, _ := stored.([]byte) // Any other type fails as empty input.
	return json.Unmarshal(encoded, value.Addr().Interface())
}
