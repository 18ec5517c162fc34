package api

import (
	"bytes"
	"context"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/relief"
)

// ReliefHandlers serves the Premium depth surface.
type ReliefHandlers struct {
	DepthTiles *pack.Store
}

// GetDepthTile implements GET /tiles/depth/{z}/{x}/{y}.
func (h ReliefHandlers) GetDepthTile(ctx context.Context, request GetDepthTileRequestObject) (GetDepthTileResponseObject, error) {
	current, err := h.DepthTiles.GetCurrent()
	if err != nil {
		return nil, err
	}
	content, err := current.ReadTile(relief.TileSetName, maptile.New(uint32(request.X), uint32(request.Y), maptile.Zoom(request.Z)))
	if err != nil {
		return nil, err
	}
	// A shared cache must not hand a Premium tile to another client.
	header := getEchoContext(ctx).Response().Header()
	header.Set("Cache-Control", "private, max-age=3600")
	header.Add("Vary", "Authorization")
	if content == nil {
		return GetDepthTile204Response{}, nil
	}
	return GetDepthTile200ApplicationOctetStreamResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}
