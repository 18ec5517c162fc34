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
)

func describePack(cells *quilt.Quilt, options ImportOptions) (pack.Description, error) {
	description := pack.Description{IsSample: options.IsSample, Attribution: noaaAttribution, SourceFingerprint: options.SourceFingerprint}
	if options.IsSample {
		description.Attribution = "Sample data, not a real chart"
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

// findInitialView centres on the busiest water of the most detailed charts: the densest group of channel buoys.
func findInitialView(cells []*quilt.Cell) (pack.View, error) {
	const maxCellCount, maxZoom, viewRadiusPx = 12, 12.5, 250.0
	mostDetailed := cells[0]
	view := pack.View{Center: overlay.FindLabelPoint(mostDetailed.Visible)}
	view.Zoom = min(maxZoom, math.Round(vectortile.GetScaleZoom(mostDetailed.Scale, view.Center.Lat())))
	radius := viewRadiusPx / vectortile.TileSizePx / math.Exp2(view.Zoom)
	mostNeighbors := 0
	for _, cell := range cells[:min(maxCellCount, len(cells))] {
		if cell.Scale > mostDetailed.Scale {
			break
		}
		buoys, err := findBuoys(cell)
		if err != nil {
			return pack.View{}, err
		}
		for _, buoy := range buoys {
			neighbors := slices.DeleteFunc(slices.Clone(buoys), func(other orb.Point) bool {
				return planar.Distance(vectortile.Project(buoy), vectortile.Project(other)) > radius
			})
			if len(neighbors) > mostNeighbors {
				mostNeighbors = len(neighbors)
				view.Center, _ = planar.CentroidArea(neighbors)
			}
		}
	}
	return view, nil
}

func findBuoys(cell *quilt.Cell) (orb.MultiPoint, error) {
	features, err := cell.LoadFeatures()
	var buoys orb.MultiPoint
	for _, feature := range features {
		if position, isPoint := feature.Geometry.(orb.Point); isPoint && feature.Class == "BOYLAT" && cell.IsVisibleAt(position) {
			buoys = append(buoys, position)
		}
	}
	return buoys, err
}
