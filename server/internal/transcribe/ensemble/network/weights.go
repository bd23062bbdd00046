package network

import (
	"bytes"
	"compress/gzip"
	_ "embed" // for the weight files
	"encoding/json"
	"fmt"
	"sync"
)

var (
	//go:embed parts.json.gz
	partsWeights []byte
	//go:embed melody.json.gz
	melodyWeights []byte
)

// LoadParts returns the network whose lines are soprano, alto, tenor and bass.
var LoadParts = sync.OnceValue(func() *Network { return mustDecode[Network](partsWeights) })

// LoadMelody returns the network whose lines are the sung melody and the played melody.
var LoadMelody = sync.OnceValue(func() *Network { return mustDecode[Network](melodyWeights) })

// mustDecode reads the gzip-compressed JSON that training writes, and panics if it is corrupt.
func mustDecode[Document any](data []byte) *Document {
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		panic(fmt.Sprintf("open weight file: %v", err))
	}
	var document Document
	if err := json.NewDecoder(reader).Decode(&document); err != nil {
		panic(fmt.Sprintf("decode weight file: %v", err))
	}
	return &document
}
