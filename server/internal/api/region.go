package api

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"os"
	"path/filepath"

	"github.com/labstack/echo/v5"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/region"
	"leadline/server/internal/structure"
)

// RegionHandlers serves the files of offline regions.
type RegionHandlers struct {
	RegionPacks      *pack.Store
	RegionPlaces     PlaceHandlers
	RegionStructures *pack.Derived[*structure.Catalog]
}

// GetRegionManifest implements GET /regions/manifest.
func (h RegionHandlers) GetRegionManifest(ctx context.Context, request GetRegionManifestRequestObject) (GetRegionManifestResponseObject, error) {
	manifest, _, err := h.buildRegion(ctx, request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	forbidCaching(ctx)
	return GetRegionManifest200JSONResponse(manifest), nil
}

// GetRegionCatalog implements GET /regions/catalog.
func (h RegionHandlers) GetRegionCatalog(ctx context.Context, request GetRegionCatalogRequestObject) (GetRegionCatalogResponseObject, error) {
	_, catalog, err := h.buildRegion(ctx, request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	forbidCaching(ctx)
	return encodedCatalog(catalog), nil
}

// GetRegionBlock implements GET /regions/blocks/{sha256}. The contract's pattern keeps the hash from being a path.
func (h RegionHandlers) GetRegionBlock(ctx context.Context, request GetRegionBlockRequestObject) (GetRegionBlockResponseObject, error) {
	current, err := h.RegionPacks.GetCurrent()
	if err != nil {
		return nil, err
	}
	directory, name := filepath.Split(current.GetObjectPath(pack.Object{SHA256: request.Sha256}))
	forbidCaching(ctx)
	err = getEchoContext(ctx).FileFS(name, os.DirFS(directory))
	if errors.Is(err, echo.ErrNotFound) {
		return nil, apperror.New(apperror.NotFound, "block_not_found", "block %s is not in the chart pack", request.Sha256)
	}
	return nil, err
}

func (h RegionHandlers) buildRegion(ctx context.Context, bbox RegionBounds) (manifest region.Manifest, catalog []byte, err error) {
	current, err := h.RegionPacks.GetCurrent()
	if err != nil {
		return manifest, nil, err
	}
	if manifest, err = region.NewManifest(current, pack.Bounds(bbox).ToBound()); err != nil {
		return manifest, nil, err
	}
	if catalog, err = h.encodeCatalog(ctx, bbox); err != nil {
		return manifest, nil, err
	}
	manifest.AddCatalog(catalog)
	return manifest, catalog, nil
}

// encodeCatalog returns the same bytes for the same pack and bbox. The place search also validates bbox.
func (h RegionHandlers) encodeCatalog(ctx context.Context, bbox RegionBounds) ([]byte, error) {
	noLimit := math.MaxInt
	found, err := h.RegionPlaces.FindPlaces(ctx, FindPlacesRequestObject{Params: FindPlacesParams{Bbox: &bbox, Limit: &noLimit}})
	if err != nil {
		return nil, err
	}
	allStructures, err := h.RegionStructures.Get()
	if err != nil {
		return nil, err
	}
	structures, _ := allStructures.ListStructures(structure.Query{Bound: pack.Bounds(bbox).ToBound(), Limit: noLimit})
	return json.Marshal(RegionCatalog{Places: found.(FindPlaces200JSONResponse).Places, Structures: structures})
}

// encodedCatalog is sent byte for byte, because the client checks it against the manifest's hash.
type encodedCatalog []byte

// VisitGetRegionCatalogResponse implements GetRegionCatalogResponseObject.
func (c encodedCatalog) VisitGetRegionCatalogResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(c)
	return err
}

// forbidCaching keeps Premium and user data out of shared caches, and a second copy out of the phone's HTTP cache.
func forbidCaching(ctx context.Context) {
	getEchoContext(ctx).Response().Header().Set("Cache-Control", "no-store")
}
