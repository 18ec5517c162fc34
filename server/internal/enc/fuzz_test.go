package enc_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc"
)

func FuzzFindCellsWithCatalog(f *testing.F) {
	f.Add([]byte("CD0000000001US5TEST1\\US5TEST1.000\x1fCD0000000002US5TEST1\\US5TEST1.001\x1f"))
	f.Fuzz(func(t *testing.T, catalog []byte) {
		cells, err := enc.FindCells(fstest.MapFS{"CATALOG.031": {Data: catalog}, "US5TEST1/US5TEST1.000": {}})
		if err != nil {
			require.ErrorContains(t, err, "CATALOG.031 lists it")
		} else {
			require.Len(t, cells, 1)
		}
	})
}
