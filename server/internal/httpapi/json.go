package httpapi

import (
	"io"

	ginjson "github.com/gin-gonic/gin/codec/json"
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// With encoding/json, a sheet's JSON would be most of the cost of its request.
func init() {
	ginjson.API = requestCodec{ginjson.API}
	runtime.SetJSONCodec(responseCodec{})
}

// requestCodec decodes the bodies that the generated handlers bind through Gin.
type requestCodec struct {
	ginjson.Core
}

func (requestCodec) NewDecoder(reader io.Reader) ginjson.Decoder {
	return json.NewDecoder(reader)
}

// responseCodec encodes the responses of the generated handlers.
type responseCodec struct {
	runtime.StdJSONCodec
}

func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}
