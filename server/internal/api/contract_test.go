package api_test

import (
	"bufio"
	"bytes"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
)

// assertRefusal checks the status, and that the body is a short Error.
func assertRefusal(t *testing.T, response apitest.Response, expectedStatus int, input string) {
	t.Helper()
	var body api.Error
	assert.Equal(t, expectedStatus, response.Status, "input: %.60q, body: %.200s", input, response.Body)
	assert.NoError(t, json.Unmarshal(response.Body, &body), "input: %.60q", input)
	assert.NotEmpty(t, body.Code, "input: %.60q", input)
	assert.Less(t, len(response.Body), 2048, "input: %.60q", input)
}

func assertNoServerError(t *testing.T, response apitest.Response, input string) {
	t.Helper()
	assert.NotEqual(t, http.StatusInternalServerError, response.Status, "input: %.200q", input)
}

func TestEveryProtectedOperationRefusesAnInvalidToken(t *testing.T) {
	claims := jwt.RegisteredClaims{Issuer: "leadline", ID: uuid.NewString()}
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another server's secret"))
	require.NoError(t, err)

	walkOperations(t, contractRequest.needsToken, func(t *testing.T, request contractRequest) {
		truncatedToken := request.token[:len(request.token)-2]
		for _, request.token = range []string{"", "undefined", "\xff\xfe", truncatedToken, foreignToken, strings.Repeat("a", 8000)} {
			assertRefusal(t, request.send(t), http.StatusUnauthorized, request.token)
		}
	})
}

// sendHeadersOnly returns the status of the reply to a request that announces a body and never sends it.
func sendHeadersOnly(t *testing.T, request contractRequest, contentLength int) int {
	connection, err := net.Dial("tcp", strings.TrimPrefix(request.serverURL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(refusalTimeout)))
	_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nExpect: 100-continue\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\n\r\n", request.method, request.getTarget(), request.token, contentLength)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestEveryOperationRefusesAnOversizedBodyBeforeItArrives(t *testing.T) {
	walkOperations(t, contractRequest.hasBody, func(t *testing.T, request contractRequest) {
		require.Equal(t, http.StatusRequestEntityTooLarge, sendHeadersOnly(t, request, 1<<30))
	})
}

func TestEveryProtectedOperationRefusesAnInvalidTokenBeforeTheBodyArrives(t *testing.T) {
	isSelected := func(request contractRequest) bool { return request.hasBody() && request.needsToken() }
	walkOperations(t, isSelected, func(t *testing.T, request contractRequest) {
		request.token = "invalid"
		require.Equal(t, http.StatusUnauthorized, sendHeadersOnly(t, request, 1000))
	})
}

func TestEveryOperationRefusesAChunkedBodyPastItsLimit(t *testing.T) {
	walkOperations(t, contractRequest.hasBody, func(t *testing.T, request contractRequest) {
		limitBytes, isSet := request.operation.Extensions["x-max-body-bytes"].(float64)
		if !isSet {
			limitBytes = 64 << 10
		}
		request.body = append(request.body, bytes.Repeat([]byte(" "), int(limitBytes)+1-len(request.body))...)
		request.isChunked = true

		assertRefusal(t, request.send(t), http.StatusRequestEntityTooLarge, "one byte past the limit")
	})
}

func TestEveryOperationRefusesMalformedJSON(t *testing.T) {
	walkOperations(t, contractRequest.hasBody, func(t *testing.T, request contractRequest) {
		valid := string(request.body)
		for _, body := range []string{
			"", "null", "[]", "{}", `"text"`, "NaN", "\x00", "\xff\xfe{}", valid[:len(valid)-1], valid + valid,
			strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000),
			strings.Repeat(`{"a":`, 9000) + "1" + strings.Repeat("}", 9000),
		} {
			request.body = []byte(body)
			assertRefusal(t, request.send(t), http.StatusBadRequest, body)
		}
	})
}

func TestEveryOperationRefusesAnotherContentType(t *testing.T) {
	walkOperations(t, contractRequest.hasBody, func(t *testing.T, request contractRequest) {
		for _, request.contentType = range []string{"", "text/plain", "application/xml", "application/x-www-form-urlencoded", "multipart/form-data; boundary=x"} {
			assertRefusal(t, request.send(t), http.StatusUnsupportedMediaType, request.contentType)
		}
	})
}

func TestNoValueInABodyCausesAServerError(t *testing.T) {
	replacements := []any{
		nil, true, -1, 0, 1e308, json.RawMessage("1e999"), json.RawMessage(`"\ud800"`), json.RawMessage("\"\xff\""),
		"", "a\x00b@example.com", strings.Repeat("é", 10_000), []any{}, []any{nil}, map[string]any{},
	}
	walkOperations(t, contractRequest.hasBody, func(t *testing.T, request contractRequest) {
		partCount := 0
		createExample(request.getBodySchema(), func(value any) any { partCount++; return value })
		for replacedIndex := range partCount {
			for _, replacement := range replacements {
				partIndex := -1
				changed := request.withJSON(t, createExample(request.getBodySchema(), func(value any) any {
					if partIndex++; partIndex == replacedIndex {
						return replacement
					}
					return value
				}))
				assertNoServerError(t, changed.send(t), string(changed.body))
			}
		}
	})
}

func TestEveryOperationRefusesAParameterThatIsNotAFiniteNumber(t *testing.T) {
	walkOperations(t, contractRequest.hasParameters, func(t *testing.T, request contractRequest) {
		for _, parameter := range request.parameters {
			name, schema := parameter.Value.Name, parameter.Value.Schema.Value
			if schema.Type.Is("string") {
				continue
			}
			for _, number := range []string{"NaN", "Inf", "-Infinity", "1e999", "abc", "1\x00", strings.Repeat("9", 5000)} {
				value := strings.Join(slices.Repeat([]string{number}, max(1, int(schema.MinItems))), ",")
				assertRefusal(t, request.withParameter(name, value).send(t), http.StatusBadRequest, name+"="+value)
			}
		}
	})
}

func TestNoParameterCausesAServerError(t *testing.T) {
	walkOperations(t, contractRequest.hasParameters, func(t *testing.T, request contractRequest) {
		for name := range request.values {
			for _, value := range []string{
				"", " ", "\x00", "\xff", "%", "..", "-1", "0", "0x2", "90", "-180", "4194303", "9223372036854775807", strings.Repeat("a", 5000),
				",", ",,,", "1,2,3", "1,2,3,", "1,2,3,4,5", "-180,-90,180,90", "180,90,-180,-90", "179,-1,-179,1", "0,-180,0,180",
			} {
				assertNoServerError(t, request.withParameter(name, value).send(t), name+"="+value)
			}
		}
	})
}

func TestValidationErrorNamesTheField(t *testing.T) {
	server := apitest.Start(t)

	inQuery := server.Send(t, http.MethodGet, "/weather?lat=91&lon=0", "", nil)
	inBody := server.Send(t, http.MethodPost, "/weather/route", "", []byte(`{"positions": [{"lat": 0, "lon": 181}]}`))

	for expectedField, response := range map[string]apitest.Response{"lat": inQuery, "positions.0.lon": inBody} {
		refusal := apitest.Decode[api.Error](t, response, http.StatusBadRequest)
		assert.Equal(t, "invalid_input", refusal.Code)
		assert.Equal(t, &expectedField, refusal.Field)
	}
}
