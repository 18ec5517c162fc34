package ais_test

import (
	"fmt"
	"math"
	"strings"
	"testing"

	"github.com/adrianmo/go-nmea"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/ais"
	"leadline/server/internal/ais/aistest"
)

// Sentences from gpsd's AIVDM documentation and test suite. The expected values are those of gpsdecode.
const (
	positionSentence = "!AIVDM,1,1,,B,177KQJ5000G?tO`K>RA1wUbN0TKH,0*5C"
	voyageFragment1  = "!AIVDM,2,1,1,A,55?MbV02;H;s<HtKR20EHE:0@T4@Dn2222222216L961O5Gf0NSQEp6ClRp8,0*1C"
	voyageFragment2  = "!AIVDM,2,2,1,A,88888888880,2*25"
)

func decodeLines(lines ...string) (reports []ais.Report, errorCount int) {
	var decoder ais.Decoder
	for _, line := range lines {
		report, err := decoder.DecodeLine(line)
		if err != nil {
			errorCount++
		} else if report != nil {
			reports = append(reports, *report)
		}
	}
	return reports, errorCount
}

func addChecksum(body string) string { return fmt.Sprintf("!%s*%s", body, nmea.Checksum(body)) }

func TestDecodesPositionReportInEveryLineFormat(t *testing.T) {
	expected := []ais.Report{{MMSI: 477553000, Motion: &ais.Motion{
		Lat: 47.582833, Lon: -122.345833, SpeedKn: new(0.0), CourseDeg: new(51.0), HeadingDeg: new(181),
	}}}
	for name, line := range map[string]string{
		"bare":            positionSentence,
		"carriage return": positionSentence + "\r",
		"timestamp":       "1550303566167726840 " + positionSentence,
		"tag block":       `\s:2573135,c:1671620143*0B\` + positionSentence,
		"suffix":          positionSentence + ",d-100",
	} {
		t.Run(name, func(t *testing.T) {
			reports, _ := decodeLines(line)
			require.Equal(t, expected, reports)
		})
	}
}

func TestAssemblesFragmentsAroundAnotherSentence(t *testing.T) {
	reports, _ := decodeLines(voyageFragment1, positionSentence, voyageFragment2)

	require.Len(t, reports, 2)
	expected := ais.Identity{Name: "EVER DIADEM", CallSign: "3FOF8", Destination: "NEW YORK", ShipType: 70, LengthM: 295}
	require.Equal(t, ais.Report{MMSI: 351759000, Identity: expected}, reports[1])
}

func TestRejectsMalformedSentences(t *testing.T) {
	for name, line := range map[string]string{
		"wrong checksum":        strings.Replace(positionSentence, "*5C", "*5D", 1),
		"no checksum":           strings.TrimSuffix(positionSentence, "*5C"),
		"short payload":         addChecksum("AIVDM,1,1,,B,177KQJ5000G,0"),
		"fragment out of range": addChecksum("AIVDM,2,3,1,A,88888888880,2"),
		"missing first part":    voyageFragment2,
	} {
		t.Run(name, func(t *testing.T) {
			reports, errorCount := decodeLines(line)
			require.Empty(t, reports)
			require.Equal(t, 1, errorCount)
		})
	}
}

func TestIgnoresLinesWithoutAIS(t *testing.T) {
	reports, errorCount := decodeLines("", "$GPGLL,4916.45,N,12311.12,W,225444,A,*1D")

	require.Empty(t, reports)
	require.Zero(t, errorCount)
}

func TestOmitsPositionThatIsNotAvailable(t *testing.T) {
	reports, _ := decodeLines(aistest.EncodePosition(aistest.Vessel{MMSI: 366000001, Lat: 91, Lon: 181}))

	require.Equal(t, []ais.Report{{MMSI: 366000001}}, reports)
}

// FuzzDecodeLine computes each checksum, so that mutations reach the payload decoder.
func FuzzDecodeLine(f *testing.F) {
	trim := func(sentence string) string { return sentence[1:strings.IndexByte(sentence, '*')] }
	f.Add(trim(voyageFragment1), trim(voyageFragment2))
	f.Add(trim(positionSentence), trim(aistest.EncodeExtendedReport(aistest.Vessel{MMSI: 1, Name: "Sea Star"})))
	f.Add("AIVDM,1,1,,A,H42O55i18tMET00000000000000,2", "AIVDM,1,1,,A,H42O55lti4hhhilD3nink000?050,0")
	f.Fuzz(func(t *testing.T, firstBody, secondBody string) {
		reports, _ := decodeLines(addChecksum(firstBody), addChecksum(secondBody), firstBody)
		for _, report := range reports {
			require.LessOrEqual(t, len(report.Identity.Name), 20)
			if report.Motion != nil {
				require.LessOrEqual(t, math.Abs(report.Motion.Lat), 90.0)
				require.LessOrEqual(t, math.Abs(report.Motion.Lon), 180.0)
			}
		}
	})
}
