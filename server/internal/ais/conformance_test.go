package ais_test

import (
	"bytes"
	"encoding/json"
	"math"
	"os"
	"os/exec"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/ais"
	"leadline/server/internal/ais/aistest"
	"leadline/server/internal/conformance"
)

// oracleMessage is a line of `gpsdecode --unscaled --split24`.
type oracleMessage struct {
	Type, MMSI, Speed, Course, Heading, ShipType int
	Lat, Lon                                     *int
	Part, ShipName, CallSign, Destination        string
	ToBow                                        int `json:"to_bow"`
	ToStern                                      int `json:"to_stern"`
}

func (m oracleMessage) convertToReport(t *testing.T) ais.Report {
	// gpsdecode repeats the name of a type 24 part A in its part B.
	if m.Type == 24 && m.Part != "A" {
		m.ShipName = ""
	}
	report := ais.Report{MMSI: m.MMSI, Identity: ais.Identity{
		Name:        strings.TrimSpace(m.ShipName),
		CallSign:    strings.TrimSpace(m.CallSign),
		Destination: strings.TrimSpace(m.Destination),
		ShipType:    m.ShipType,
		LengthM:     m.ToBow + m.ToStern,
	}}
	if m.Lat == nil || math.Abs(float64(*m.Lat)) > 90*600_000 || math.Abs(float64(*m.Lon)) > 180*600_000 {
		return report
	}
	convertToDegrees := func(units int) float64 {
		degrees, err := strconv.ParseFloat(strconv.FormatFloat(float64(units)/600_000, 'f', 6, 64), 64)
		require.NoError(t, err)
		return degrees
	}
	report.Motion = &ais.Motion{Lat: convertToDegrees(*m.Lat), Lon: convertToDegrees(*m.Lon)}
	if m.Speed != 1023 {
		report.Motion.SpeedKn = new(float64(m.Speed) / 10)
	}
	if m.Course < 3600 {
		report.Motion.CourseDeg = new(float64(m.Course) / 10)
	}
	if m.Heading < 360 {
		report.Motion.HeadingDeg = &m.Heading
	}
	return report
}

var sentencePattern = regexp.MustCompile(`!..VD[MO],[^!$*\n]*\*..`)

func runGpsdecode(t *testing.T, log string) (reports []ais.Report) {
	command := exec.CommandContext(t.Context(), conformance.FindProgram(t, "gpsdecode"), "--unscaled", "--split24")
	command.Stdin = strings.NewReader(strings.Join(sentencePattern.FindAllString(log, -1), "\r\n") + "\r\n")
	output, err := command.Output()
	require.NoError(t, err)
	for line := range bytes.Lines(output) {
		var header struct{ Type int }
		require.NoError(t, json.Unmarshal(line, &header))
		if slices.Contains([]int{1, 2, 3, 5, 18, 19, 24}, header.Type) {
			var message oracleMessage
			require.NoError(t, json.Unmarshal(line, &message))
			reports = append(reports, message.convertToReport(t))
		}
	}
	return reports
}

func TestRealLogsDecodeAsInGpsdecode(t *testing.T) {
	for _, fileName := range []string{"us_coasts_20070425.nmea", "worldwide_timestamped.nmea"} {
		t.Run(fileName, func(t *testing.T) {
			log, err := os.ReadFile(conformance.GetDataPath(t, "ais", fileName))
			require.NoError(t, err)
			expected := runGpsdecode(t, string(log))

			reports, _ := decodeLines(strings.Split(string(log), "\n")...)

			require.Greater(t, len(expected), 600)
			for index := range min(len(expected), len(reports)) {
				require.Equal(t, expected[index], reports[index], "report %d", index)
			}
			require.Equal(t, len(expected), len(reports))
			t.Logf("%d reports are identical", len(reports))
		})
	}
}

func TestExtendedClassBReportDecodesAsInGpsdecode(t *testing.T) {
	sentence := aistest.EncodeExtendedReport(aistest.Vessel{
		MMSI: 338000001, Name: "Sea Star 2", ShipType: 37, LengthM: 11, Lat: -17.5, Lon: 179.99, SpeedKn: 6.4, CourseDeg: 271.5,
	})
	expected := runGpsdecode(t, sentence)

	reports, _ := decodeLines(sentence)

	require.Equal(t, "SEA STAR 2", expected[0].Identity.Name)
	require.Equal(t, expected, reports)
}
