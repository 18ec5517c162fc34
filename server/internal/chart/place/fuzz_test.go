package place_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzReadOSMFacilities(f *testing.F) {
	f.Add(`<osm><node id="1" lat="42" lon="-70"><tag k="shop" v="fishing"/><tag k="website" v="example.com"/></node>
		<node id="2" lat="42.1" lon="-70"/><node id="3" lat="42" lon="-70.1"/>
		<way id="4"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="1"/><tag k="leisure" v="marina"/></way>
		<relation id="5"><member type="way" ref="4" role="outer"/><tag k="natural" v="beach"/></relation></osm>`)
	f.Fuzz(func(t *testing.T, content string) {
		facilities, _ := readExtract(t, "extract.osm", content)
		for _, facility := range facilities {
			require.Regexp(t, `^$|^(?i:https?)://`, facility.Website)
		}
	})
}
