package api

import (
	"context"
	"net/http"
	"strconv"
	"strings"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/pack"
)

// ChartHandlers serves the description of the chart pack and its base tiles.
type ChartHandlers struct {
	Packs     *pack.Store
	BaseTiles *basemap.Tiles
}

// viewWithoutCharts shows the coasts of the United States on the world overview.
var viewWithoutCharts = pack.View{Center: [2]float64{-85, 34}, Zoom: 2.5}

// GetCharts implements GET /charts.
func (h ChartHandlers) GetCharts(context.Context, GetChartsRequestObject) (GetChartsResponseObject, error) {
	current, err := h.Packs.GetCurrent()
	if err != nil {
		return nil, err
	}
	summary := GetCharts200JSONResponse{
		PackID: current.ID, IsSample: current.IsSample, Attribution: current.Attribution,
		MaxZoom: basemap.MaxZoom, DetailedBounds: [][]float64{},
	}
	view := current.InitialView
	if current.ID == "" {
		view, summary.Attribution = viewWithoutCharts, "World overview, not a chart"
	}
	summary.InitialView.Center, summary.InitialView.Zoom = Position{Lat: view.Center.Lat(), Lon: view.Center.Lon()}, view.Zoom
	for _, cell := range current.Cells {
		if cell.Scale <= basemap.MaxDetailedScale {
			summary.DetailedBounds = append(summary.DetailedBounds, cell.Bounds[:])
		}
	}
	return summary, nil
}

// GetBaseTile implements GET /tiles/base/{z}/{x}/{y}.
func (h ChartHandlers) GetBaseTile(ctx context.Context, request GetBaseTileRequestObject) (GetBaseTileResponseObject, error) {
	if request.Z < 0 || request.Z > basemap.MaxZoom {
		return nil, apperror.NewInvalidField("z", "must be from 0 to %d", basemap.MaxZoom)
	}
	if tileCount := 1 << request.Z; min(request.X, request.Y) < 0 || max(request.X, request.Y) >= tileCount {
		return nil, apperror.New(apperror.Invalid, "invalid_input", "x and y must be from 0 to %d at zoom %d", tileCount-1, request.Z)
	}
	current, err := h.Packs.GetCurrent()
	if err != nil {
		return nil, err
	}
	content, err := h.BaseTiles.ReadTile(current, maptile.New(uint32(request.X), uint32(request.Y), maptile.Zoom(request.Z)))
	if err != nil {
		return nil, err
	}
	c := getEchoContext(ctx)
	header, entityTag := c.Response().Header(), `"`+current.ID+`"`
	header.Set("Etag", entityTag)
	header.Set("Cache-Control", "public, no-cache")
	if packID := request.Params.Pack; packID != nil && *packID == current.ID && current.ID != "" {
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	if strings.Contains(c.Request().Header.Get("If-None-Match"), entityTag) {
		return nil, c.NoContent(http.StatusNotModified)
	}
	header.Set("Content-Encoding", "gzip")
	header.Set("Content-Length", strconv.Itoa(len(content)))
	return nil, c.Blob(http.StatusOK, "application/vnd.mapbox-vector-tile", content)
}
