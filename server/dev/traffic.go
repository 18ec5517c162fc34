package main

import (
	"context"
	"io"
	"math"
	"time"

	"leadline/server/internal/ais/aistest"
	"leadline/server/internal/app"
)

const (
	sampleReportInterval = 2 * time.Second
	nauticalMilesPerDeg  = 60
)

// sampleVoyage shuttles a vessel between its own position and (toLat, toLon).
type sampleVoyage struct {
	aistest.Vessel
	toLat, toLon float64
}

var sampleVoyages = []sampleVoyage{
	// Boston Harbor
	{aistest.Vessel{MMSI: 999000001, Name: "Sample Ferry", ShipType: 60, LengthM: 34, SpeedKn: 18, Lat: 42.3355, Lon: -70.9980}, 42.3370, -70.9520},
	{aistest.Vessel{MMSI: 999000002, Name: "Sample Tanker", ShipType: 80, LengthM: 183, SpeedKn: 10, Lat: 42.3380, Lon: -70.9460}, 42.3700, -70.9170},
	{aistest.Vessel{MMSI: 999000003, Name: "Sample Tug", ShipType: 52, LengthM: 28, SpeedKn: 7, Lat: 42.3570, Lon: -71.0420}, 42.3440, -71.0170},
	{aistest.Vessel{MMSI: 999000004, Name: "Sample Lobster Boat", ShipType: 30, LengthM: 12, SpeedKn: 5, Lat: 42.3160, Lon: -70.9200}, 42.3200, -70.8700},
	{aistest.Vessel{MMSI: 999000005, Name: "Sample Sloop", ShipType: 36, LengthM: 11, SpeedKn: 4.5, Lat: 42.3030, Lon: -70.9520}, 42.3140, -70.9260},
	{aistest.Vessel{MMSI: 999000006, Name: "Sample Barge", ShipType: 70, LengthM: 95, Lat: 42.3410, Lon: -70.9720}, 42.3410, -70.9720},
	// The sample bay
	{aistest.Vessel{MMSI: 999000007, Name: "Sample Freighter", ShipType: 70, LengthM: 140, SpeedKn: 12, Lat: 42.3750, Lon: -70.4600}, 42.4250, -70.4600},
	{aistest.Vessel{MMSI: 999000008, Name: "Sample Trawler", ShipType: 30, LengthM: 22, SpeedKn: 4, Lat: 42.4000, Lon: -70.4950}, 42.3950, -70.4650},
	{aistest.Vessel{MMSI: 999000009, Name: "Sample Cruiser", ShipType: 37, LengthM: 13, SpeedKn: 15, Lat: 42.3900, Lon: -70.5000}, 42.4100, -70.4700},
	{aistest.Vessel{MMSI: 999000010, Name: "Sample Dredger", ShipType: 33, LengthM: 45, Lat: 42.3980, Lon: -70.4920}, 42.3980, -70.4920},
}

func (d *devServer) newTrafficStandIns() (app.TrafficDependencies, error) {
	if d.config.Traffic.FeedAddress != "" {
		return app.NewTrafficDependencies(d.config)
	}
	return app.TrafficDependencies{Feed: sampleFeed{}, IsSample: true}, nil
}

// sampleFeed sends sampleVoyages as NMEA sentences, so that the real decoder runs.
type sampleFeed struct{}

func (sampleFeed) Open(ctx context.Context) (io.ReadCloser, error) {
	reader, writer := io.Pipe()
	go func() {
		ticker := time.NewTicker(sampleReportInterval)
		defer ticker.Stop()
		for now := time.Now(); ; {
			for _, voyage := range sampleVoyages {
				if _, err := io.WriteString(writer, aistest.EncodeExtendedReport(voyage.locateVessel(now))); err != nil {
					return
				}
			}
			select {
			case now = <-ticker.C:
			case <-ctx.Done():
				return
			}
		}
	}()
	return reader, nil
}

func (v sampleVoyage) locateVessel(now time.Time) aistest.Vessel {
	vessel := v.Vessel
	if v.SpeedKn == 0 {
		return vessel
	}
	northNM := (v.toLat - v.Lat) * nauticalMilesPerDeg
	eastNM := (v.toLon - v.Lon) * nauticalMilesPerDeg * math.Cos(v.Lat*math.Pi/180)
	fraction := math.Mod(now.Sub(time.Unix(0, 0)).Hours()*v.SpeedKn/math.Hypot(northNM, eastNM), 2)
	courseDeg := math.Atan2(eastNM, northNM) * 180 / math.Pi
	if isReturning := fraction > 1; isReturning {
		fraction, courseDeg = 2-fraction, courseDeg+180
	}
	vessel.Lat += (v.toLat - v.Lat) * fraction
	vessel.Lon += (v.toLon - v.Lon) * fraction
	vessel.CourseDeg = math.Mod(courseDeg+360, 360)
	return vessel
}
