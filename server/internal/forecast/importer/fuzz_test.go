package importer

import (
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/forecast"
)

func FuzzParseIndex(f *testing.F) {
	f.Add("1:0:d=2027060506:UGRD:10 m above ground:3 hour fcst:\n2:100:d=2027060506:VGRD:10 m above ground:0-3 hour ave fcst:\n")
	f.Fuzz(func(t *testing.T, content string) {
		entries, err := parseIndex(content)
		if err != nil {
			return
		}
		byteRanges, _ := selectByteRanges(entries, forecast.Atmosphere)
		for _, byteRange := range byteRanges {
			require.Regexp(t, `^bytes=\d+-\d*$`, byteRange)
		}
	})
}
