package api_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
)

func registerDevice(t *testing.T, server *apitest.Server, user apitest.User, serial, model, version string) api.Device {
	t.Helper()
	registration := api.DeviceRegistration{Serial: serial, Model: model, SoftwareVersion: version}
	return apitest.Decode[api.Device](t, server.Send(t, http.MethodPost, "/devices", user.Token, registration), http.StatusOK)
}

func listDevices(t *testing.T, server *apitest.Server, user apitest.User) []api.Device {
	t.Helper()
	response := server.Send(t, http.MethodGet, "/devices", user.Token, nil)
	return apitest.Decode[api.ListDevices200JSONResponse](t, response, http.StatusOK).Devices
}

func TestDeviceCompatibility(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	for _, testCase := range []struct {
		model, version string
		isCompatible   bool
	}{
		{"HDS-9 Live", "20.0", true},
		{"HDS-9 Live", "20", true},
		{"HDS-9 Live", "20.1.3", true},
		{"HDS-9 Live", "100.0", true},
		{"HDS-9 Live", " v20,1 ", true},
		{"HDS-9 Live", "21.1-65.1.83", true},
		{"HDS-9 Live", "19.5", false},
		{"HDS-9 Live", "19.99", false},
		{"HDS-9 Live", "3.0", false},
		{"B&G Zeus³ 12", "20.0", true},
		{"simrad nss12 EVO3S", "20.0", true},
		{"Simrad NSS evo2", "20.0", false},
		{"Garmin GPSMAP 7612", "25.0", false},
		{"Unknown 5000", "25.0", false},
	} {
		device := registerDevice(t, server, user, "A1", testCase.model, testCase.version)
		assert.Equal(t, testCase.isCompatible, device.Compatible, "%s %s", testCase.model, testCase.version)
	}
}

func TestDeviceFamilyNamesAreTheirOwnModels(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	response := server.Send(t, http.MethodGet, "/device-families", "", nil)
	families := apitest.Decode[api.ListDeviceFamilies200JSONResponse](t, response, http.StatusOK).Families
	require.NotEmpty(t, families)
	for _, family := range families {
		device := registerDevice(t, server, user, "A1", family.Name, "20.0")
		assert.Equal(t, family.SupportsSync, device.Compatible, family.Name)
		assert.Equal(t, family.GpxLimits, device.GpxLimits, family.Name)
	}
}

func TestDeviceFamiliesComeFromTheConfiguredFile(t *testing.T) {
	limits := `{"waypointNameLength":8,"routeNameLength":8,"trackNameLength":8,"routePointCount":30,"trackPointCount":99}`
	path := filepath.Join(t.TempDir(), "families.json")
	content := fmt.Sprintf(`{"formatVersion":1,"defaultGpxLimits":%s,
		"families":[{"name":"Acme","modelPattern":"acme","supportsSync":true,"gpxLimits":%s}]}`, limits, limits)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	server := apitest.Start(t, func(options *apitest.Options) { options.Config.Devices.FamiliesFile = path })

	device := registerDevice(t, server, server.SignIn(t), "A1", "ACME 7", "20.0")

	assert.True(t, device.Compatible)
	assert.Equal(t, 30, device.GpxLimits.RoutePointCount)
}

func TestDeviceWithOldSoftwareIsStoredButCannotSync(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)

	device := registerDevice(t, server, user, "A1", "HDS-9 Live", "19.5")

	require.Len(t, listDevices(t, server, user), 1)
	refusal := apitest.Decode[api.Error](t, server.Send(t, http.MethodGet, "/sync", *device.Token, nil), http.StatusForbidden)
	assert.Equal(t, "device_incompatible", refusal.Code)
}

func TestDeviceRegisteredAgainIsUpdatedAndKeepsItsToken(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	first := registerDevice(t, server, user, "ab12", "HDS-9 Live", "19.5")

	second := registerDevice(t, server, user, " AB12 ", "HDS-9 Live", "20.1")

	assert.Equal(t, first.ID, second.ID)
	assert.Nil(t, second.Token)
	assert.Equal(t, []api.Device{second}, listDevices(t, server, user))
	assert.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync", *first.Token, nil).Status)
}

func TestDeviceRegistrationNamesTheInvalidField(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	for field, registration := range map[string]api.DeviceRegistration{
		"serial":          {Serial: "  ", Model: "HDS Live", SoftwareVersion: "20"},
		"model":           {Serial: "A1", Model: "HDS\x00", SoftwareVersion: "20"},
		"softwareVersion": {Serial: "A1", Model: "HDS Live", SoftwareVersion: "latest"},
	} {
		response := server.Send(t, http.MethodPost, "/devices", user.Token, registration)
		assert.Equal(t, &field, apitest.Decode[api.Error](t, response, http.StatusBadRequest).Field)
	}
}

func TestDeviceCountIsLimited(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	for index := range 20 {
		registerDevice(t, server, user, fmt.Sprint(index), "HDS Live", "20")
	}
	registration := api.DeviceRegistration{Serial: "21st", Model: "HDS Live", SoftwareVersion: "20"}
	assert.Equal(t, http.StatusConflict, server.Send(t, http.MethodPost, "/devices", user.Token, registration).Status)
}

func TestDeviceTokenIsLimitedToSync(t *testing.T) {
	server := apitest.Start(t)
	token := *registerDevice(t, server, server.SignIn(t), "A1", "HDS Live", "20").Token

	assert.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync", token, nil).Status)
	for _, path := range []string{"/devices", "/entitlement"} {
		assert.Equal(t, http.StatusForbidden, server.Send(t, http.MethodGet, path, token, nil).Status, path)
	}
}

func TestDeviceLastSyncFollowsBothPaths(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	device := registerDevice(t, server, user, "A1", "HDS Live", "20")
	require.Nil(t, device.LastSyncAt)

	server.Send(t, http.MethodGet, "/sync", *device.Token, nil)
	assert.Equal(t, new(server.Clock.Now()), listDevices(t, server, user)[0].LastSyncAt)

	server.Clock.Advance(time.Hour)
	server.Send(t, http.MethodPost, "/devices/"+device.ID.String()+"/syncs", user.Token, nil)
	assert.Equal(t, new(server.Clock.Now()), listDevices(t, server, user)[0].LastSyncAt)
}

func TestDeviceTokenIsRevokedByReplacementAndRemoval(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	device := registerDevice(t, server, user, "A1", "HDS Live", "20")
	path := "/devices/" + device.ID.String()

	replaced := apitest.Decode[api.Device](t, server.Send(t, http.MethodPost, path+"/token", user.Token, nil), http.StatusOK)
	assert.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, "/sync", *device.Token, nil).Status)
	assert.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync", *replaced.Token, nil).Status)

	require.Equal(t, http.StatusNoContent, server.Send(t, http.MethodDelete, path, user.Token, nil).Status)
	assert.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, "/sync", *replaced.Token, nil).Status)
	assert.Empty(t, listDevices(t, server, user))
}

func TestDeviceOfAnotherUserIsNeitherReadNorChanged(t *testing.T) {
	server := apitest.Start(t)
	owner, otherUser := server.SignIn(t), server.SignIn(t)
	device := registerDevice(t, server, owner, "A1", "HDS Live", "20")
	expected := listDevices(t, server, owner)
	path := "/devices/" + device.ID.String()

	assert.Empty(t, listDevices(t, server, otherUser))
	assert.Equal(t, http.StatusNotFound, server.Send(t, http.MethodDelete, path, otherUser.Token, nil).Status)
	assert.Equal(t, http.StatusNotFound, server.Send(t, http.MethodPost, path+"/token", otherUser.Token, nil).Status)
	assert.Equal(t, http.StatusNotFound, server.Send(t, http.MethodPost, path+"/syncs", otherUser.Token, nil).Status)
	assert.NotEqual(t, device.ID, registerDevice(t, server, otherUser, "A1", "Garmin", "1").ID)

	assert.Equal(t, expected, listDevices(t, server, owner))
	assert.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync", *device.Token, nil).Status)
}
