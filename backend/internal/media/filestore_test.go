package media_test

import (
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/media"
)

func TestCheckWritableCreatesAnEmptyDirectory(t *testing.T) {
	t.Parallel()
	rootDirectory := filepath.Join(t.TempDir(), "media")

	require.NoError(t, media.NewFileStore(rootDirectory).CheckWritable())

	entries, err := os.ReadDir(rootDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestCheckWritableFailsForARegularFile(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "media")
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	assert.ErrorIs(t, media.NewFileStore(path).CheckWritable(), syscall.ENOTDIR)
}
