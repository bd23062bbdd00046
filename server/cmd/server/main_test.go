package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.NotRegexp(t, `dohray/server/(dev|internal/testing)`, string(packages))
}
