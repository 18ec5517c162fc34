package api_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	contract "leadline/server"
	"leadline/server/internal/apitest"
)

// refusalTimeout is the app's request timeout.
const refusalTimeout = 10 * time.Second

// contractRequest is a request for one operation of openapi.yaml. It starts out valid against the schema.
type contractRequest struct {
	operation          *openapi3.Operation
	serverURL          string
	method, path       string
	parameters         openapi3.Parameters
	values             map[string]string
	token, contentType string
	body               []byte
	isChunked          bool
}

// walkOperations calls check in a subtest for each operation that isSelected accepts, as a user on trial.
func walkOperations(t *testing.T, isSelected func(contractRequest) bool, check func(*testing.T, contractRequest)) {
	specification, err := openapi3.NewLoader().LoadFromData(contract.OpenAPISpecification)
	require.NoError(t, err)
	server := apitest.Start(t, func(options *apitest.Options) {
		options.Config.Routing.RequestsPerMinute = 0
	})
	selectedCount := 0
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			request := contractRequest{
				operation: operation, serverURL: server.URL, method: method, path: path,
				parameters: slices.Concat(pathItem.Parameters, operation.Parameters), values: map[string]string{},
			}
			if !isSelected(request) {
				continue
			}
			selectedCount++
			t.Run(operation.OperationID, func(t *testing.T) {
				request.token = server.SignInOnTrial(t).Token
				check(t, request.withExamples(t))
			})
		}
	}
	require.NotZero(t, selectedCount)
}

func (r contractRequest) hasBody() bool       { return r.operation.RequestBody != nil }
func (r contractRequest) hasParameters() bool { return len(r.parameters) > 0 }
func (r contractRequest) needsToken() bool    { return r.operation.Security != nil }

func (r contractRequest) getBodySchema() *openapi3.Schema {
	return r.operation.RequestBody.Value.Content.Get("application/json").Schema.Value
}

func (r contractRequest) withExamples(t *testing.T) contractRequest {
	for _, parameter := range r.parameters {
		text := fmt.Sprint(createExample(parameter.Value.Schema.Value, nil))
		r.values[parameter.Value.Name] = strings.ReplaceAll(strings.Trim(text, "[]"), " ", ",")
	}
	if !r.hasBody() {
		return r
	}
	r.contentType = "application/json"
	return r.withJSON(t, createExample(r.getBodySchema(), nil))
}

func (r contractRequest) withJSON(t *testing.T, value any) contractRequest {
	var err error
	r.body, err = json.Marshal(value)
	require.NoError(t, err)
	return r
}

func (r contractRequest) withParameter(name, value string) contractRequest {
	r.values = maps.Clone(r.values)
	r.values[name] = value
	return r
}

// createExample returns a value of schema. replaceValue, if it is set, may replace the value and each of its parts.
func createExample(schema *openapi3.Schema, replaceValue func(any) any) (value any) {
	switch {
	case schema.Example != nil:
		value = schema.Example
	case len(schema.Enum) > 0:
		value = schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			object[name] = createExample(schema.Properties[name].Value, replaceValue)
		}
		value = object
	case schema.Type.Is("array"):
		value = slices.Repeat([]any{createExample(schema.Items.Value, replaceValue)}, max(1, int(schema.MinItems)))
	case schema.Type.Is("boolean"):
		value = false
	case schema.Type.Is("string"):
		value = createExampleString(schema)
	default:
		value = 2
	}
	if replaceValue == nil {
		return value
	}
	return replaceValue(value)
}

func createExampleString(schema *openapi3.Schema) string {
	switch {
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date-time":
		return "2027-06-05T12:00:00Z"
	case schema.Pattern != "":
		return strings.Repeat("0", 64)
	}
	return "angler@example.com"
}

func (r contractRequest) getTarget() string {
	path, query := r.path, url.Values{}
	for _, parameter := range r.parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(r.values[name]), 1)
		} else {
			query.Set(name, r.values[name])
		}
	}
	return path + "?" + query.Encode()
}

func (r contractRequest) send(t *testing.T) apitest.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), r.method, r.serverURL+r.getTarget(), bytes.NewReader(r.body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", r.contentType)
	if r.token != "" {
		request.Header.Set("Authorization", "Bearer "+r.token)
	}
	if r.isChunked {
		request.ContentLength = -1
	}
	response, err := (&http.Client{Timeout: refusalTimeout}).Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return apitest.Response{Status: response.StatusCode, Header: response.Header, Body: body}
}
