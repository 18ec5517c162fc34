// Package server embeds the API contract.
package server

import _ "embed"

// OpenAPISpecification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPISpecification []byte
