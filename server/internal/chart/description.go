package chart

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

func describePack(cells *quilt.Quilt, options ImportOptions) (pack.Description, error) {
	description := pack.Description{IsSample: options.IsSample, Attribution: noaaAttribution, SourceFingerprint: options.SourceFingerprint}
	if options.IsSample {
		description.Attribution = "Sample data, not a real chart"
	}
	if options.OSMPath != "" {
		description.Attribution += ", © OpenStreetMap contributors"
	}
	for _, cell := range cells.GetCells() {
		description.Cells = append(description.Cells, pack.CellSummary{
			Name: cell.Name, Scale: cell.Scale, Edition: cell.Edition, Update: cell.Update, IssuedAt: cell.IssuedAt,
			Bounds: pack.NewBounds(cell.Bounds),
		})
	}
	var err error
	description.InitialView, err = findInitialView(cells.GetCells())
	return description, err
}

// findInitialView centres on the densest group of channel buoys in the most detailed cell.
func findInitialView(cells []*quilt.Cell) (pack.View, error) {
	const maxZoom, viewRadiusPx = 12.5, 250.0
	cell, features, err := findMostDetailedCell(cells)
	if err != nil {
		return pack.View{}, err
	}
	view := pack.View{Center: overlay.FindLabelPoint(cell.Visible)}
	view.Zoom = min(maxZoom, math.Round(vectortile.GetScaleZoom(cell.Scale, view.Center.Lat())))
	var buoys orb.MultiPoint
	for _, feature := range features {
		if position, isPoint := feature.Geometry.(orb.Point); isPoint && feature.Class == "BOYLAT" && cell.IsVisibleAt(position) {
			buoys = append(buoys, position)
		}
	}
	radius, largestGroupSize := viewRadiusPx/vectortile.TileSizePx/math.Exp2(view.Zoom), 0
	for _, buoy := range buoys {
		group := slices.DeleteFunc(slices.Clone(buoys), func(other orb.Point) bool {
			return planar.Distance(vectortile.Project(buoy), vectortile.Project(other)) > radius
		})
		if len(group) > largestGroupSize {
			largestGroupSize = len(group)
			view.Center, _ = planar.CentroidArea(group)
		}
	}
	return view, nil
}

// findMostDetailedCell returns, of the cells with the largest scale, the one with the most features.
func findMostDetailedCell(cells []*quilt.Cell) (found *quilt.Cell, foundFeatures []enc.Feature, err error) {
	for _, cell := range cells {
		if cell.Scale > cells[0].Scale {
			break
		}
		features, err := cell.LoadFeatures()
		if err != nil {
			return nil, nil, err
		}
		if len(features) > len(foundFeatures) {
			found, foundFeatures = cell, features
		}
	}
	return found, foundFeatures, nil
}
