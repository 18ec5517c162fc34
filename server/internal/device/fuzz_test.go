package device

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseVersion(f *testing.F) {
	for _, text := range []string{"20.1", "v19,9", "NOS 23.3-64.1", "latest"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		components, isValid := parseVersion(text)
		require.Equal(t, isValid && components[0] >= 20, isVersionSupported(text))
	})
}
