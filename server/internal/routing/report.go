package routing

import (
	"slices"

	"github.com/paulmach/orb"

	"leadline/server/internal/routing/vector"
)

const (
	// maxDetailedScale is the smallest scale of NOAA's approach charts.
	maxDetailedScale = 150_000
	maxSampleCount   = 500
)

// UnsafeReason says why a stretch is unsafe.
type UnsafeReason string

// The reasons for an UnsafeStretch.
const (
	UnsafeLand      UnsafeReason = "land"
	UnsafeShallow   UnsafeReason = "shallow"
	UnsafeHazard    UnsafeReason = "hazard"
	UnsafeUncharted UnsafeReason = "uncharted"
	UnsafeLowSpan   UnsafeReason = "low_span"
)

// UnknownDepthM stands for the depth of land, of uncharted water, and of a hazard without a sounding.
const UnknownDepthM = vector.UnknownDepthM

// Report describes what a route crosses. Distances are from its first point.
type Report struct {
	LengthM float64
	// DepthProfile is a step function. Its last sample is at LengthM.
	DepthProfile []DepthSample
	// ShallowestM is the least known depth, or UnknownDepthM when none is known.
	ShallowestM     float64
	Spans           []SpanCrossing
	UnsafeStretches []UnsafeStretch
	// CoarseChartLengthM is the length that is charted only at a scale smaller than maxDetailedScale.
	CoarseChartLengthM float64
}

// DepthSample is the least depth from DistanceM to the next sample.
type DepthSample struct{ DistanceM, DepthM float64 }

// SpanCrossing is the point at which a route passes under a span.
type SpanCrossing struct {
	vector.Span
	Position  orb.Point
	DistanceM float64

	endDistanceM float64
}

// UnsafeStretch is a part of one leg that is unsafe for one reason.
type UnsafeStretch struct {
	LegIndex                     int
	From, To                     orb.Point
	StartDistanceM, EndDistanceM float64
	Reason                       UnsafeReason
	LeastDepthM                  float64
}

// classifyStretch returns the most serious reason for which stretch is unsafe, or "" when it is safe.
func classifyStretch(stretch vector.Stretch, limits Limits) UnsafeReason {
	switch {
	case stretch.IsLand:
		return UnsafeLand
	case stretch.HazardDepthM < limits.SafetyM:
		return UnsafeHazard
	case stretch.WaterDepthM == UnknownDepthM:
		return UnsafeUncharted
	case stretch.WaterDepthM < limits.SafetyM:
		return UnsafeShallow
	case slices.ContainsFunc(stretch.Spans, limits.IsTooLow):
		return UnsafeLowSpan
	}
	return ""
}

func (v *view) buildReport(positions []orb.Point) Report {
	report := Report{ShallowestM: UnknownDepthM}
	points := projectPoints(positions)
	for legIndex := range len(points) - 1 {
		from, to := points[legIndex], points[legIndex+1]
		legLengthM := measureDistanceM(positions[legIndex], positions[legIndex+1])
		for _, stretch := range v.traceLine(from, to) {
			startM, endM := report.LengthM+stretch.Start*legLengthM, report.LengthM+stretch.End*legLengthM
			report.addDepth(startM, stretch.GetDepthM())
			if stretch.Scale > maxDetailedScale {
				report.CoarseChartLengthM += endM - startM
			}
			for _, span := range stretch.Spans {
				report.addSpan(SpanCrossing{*span, toPosition(from.Interpolate(to, stretch.Start)), startM, endM})
			}
			if reason := classifyStretch(stretch, v.limits); reason != "" {
				start, end := toPosition(from.Interpolate(to, stretch.Start)), toPosition(from.Interpolate(to, stretch.End))
				report.addUnsafeStretch(UnsafeStretch{legIndex, start, end, startM, endM, reason, stretch.GetDepthM()})
			}
		}
		report.LengthM += legLengthM
	}
	profile := reduceProfile(report.DepthProfile)
	report.DepthProfile = append(profile, DepthSample{report.LengthM, profile[len(profile)-1].DepthM})
	return report
}

func (r *Report) addDepth(distanceM, depthM float64) {
	if count := len(r.DepthProfile); count == 0 || r.DepthProfile[count-1].DepthM != depthM {
		r.DepthProfile = append(r.DepthProfile, DepthSample{distanceM, depthM})
	}
	if depthM != UnknownDepthM && (r.ShallowestM == UnknownDepthM || depthM < r.ShallowestM) {
		r.ShallowestM = depthM
	}
}

// continuityToleranceM is the gap up to which two stretches are one.
const continuityToleranceM = 0.01

// addSpan extends the crossing that added continues, as where a span lies over two depth areas or tiles.
func (r *Report) addSpan(added SpanCrossing) {
	for index, crossing := range slices.Backward(r.Spans) {
		if crossing.Span == added.Span && added.DistanceM-crossing.endDistanceM < continuityToleranceM {
			r.Spans[index].endDistanceM = added.endDistanceM
			return
		}
	}
	r.Spans = append(r.Spans, added)
}

func (r *Report) addUnsafeStretch(added UnsafeStretch) {
	if count := len(r.UnsafeStretches); count > 0 {
		last := &r.UnsafeStretches[count-1]
		if last.LegIndex == added.LegIndex && last.Reason == added.Reason && added.StartDistanceM-last.EndDistanceM < continuityToleranceM {
			last.To, last.EndDistanceM, last.LeastDepthM = added.To, added.EndDistanceM, min(last.LeastDepthM, added.LeastDepthM)
			return
		}
	}
	r.UnsafeStretches = append(r.UnsafeStretches, added)
}

// reduceProfile merges neighbouring samples, keeping the least depth, until one more fits within maxSampleCount.
func reduceProfile(profile []DepthSample) []DepthSample {
	var reduced []DepthSample
	for group := range slices.Chunk(profile, (len(profile)-1)/(maxSampleCount-1)+1) {
		merged := group[0]
		for _, sample := range group {
			merged.DepthM = min(merged.DepthM, sample.DepthM)
		}
		reduced = append(reduced, merged)
	}
	return reduced
}
