package importer

import (
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/forecast"
)

func TestByteRangesCoverSharedMessageOnceAndPreferInstantaneousRate(t *testing.T) {
	entries, err := parseIndex(`1:0:d=2027060506:PRATE:surface:0-3 hour ave fcst:
2.1:100:d=2027060506:UGRD:10 m above ground:3 hour fcst:
2.2:100:d=2027060506:VGRD:10 m above ground:3 hour fcst:
3:300:d=2027060506:TMP:surface:3 hour fcst:
4:400:d=2027060506:PRATE:surface:3 hour fcst:
`)
	require.NoError(t, err)

	byteRanges, err := selectByteRanges(entries, forecast.Atmosphere)

	require.NoError(t, err)
	require.Equal(t, []string{"bytes=100-299", "bytes=400-"}, byteRanges)
}
