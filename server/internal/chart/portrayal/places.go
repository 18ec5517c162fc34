package portrayal

import (
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/vectortile"
)

// PortrayPlaces returns the features of the layers "names" and "pois".
func PortrayPlaces(places []place.Place) []vectortile.Feature {
	var features []vectortile.Feature
	for _, current := range places {
		layer, properties := "names", vectortile.Properties{"kind": string(current.Kind), "name": current.Name, "rank": current.MinZoom}
		if current.Kind.IsPOI() {
			layer, properties = "pois", vectortile.Properties{
				"id": current.ID, "kind": string(current.Kind), "name": current.Name,
				"lat": current.Position.Lat(), "lon": current.Position.Lon(),
				"info": current.Info, "phone": current.Phone, "hours": current.Hours, "website": current.Website,
			}
		}
		features = append(features, buildFeatures(layer, current.MinZoom, current.Position, properties)...)
	}
	return features
}
