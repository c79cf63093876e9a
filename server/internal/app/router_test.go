package app_test

import (
	"bufio"
	"bytes"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
)

const allowedOrigin = "https://preview.example.com"

func allowOrigin(settings *config.Config) {
	settings.AllowedOrigins = []string{allowedOrigin}
}

// sendOutsideContract sends a request that has no operation to validate against.
func sendOutsideContract(t *testing.T, method, url string, header http.Header) (*http.Response, string) {
	request, err := http.NewRequest(method, url, nil)
	require.NoError(t, err)
	request.Header, request.Close = header, true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response, string(body)
}

func TestForeignOriginIsRefusedBeforeTheHandlerRuns(t *testing.T) {
	server := apitest.Start(t, allowOrigin)
	client := server.NewClient().WithHeader("Origin", "https://other.example.com")

	client.Post("/auth/signup", object{"handle": "rider", "password": apitest.Password}).RequireError(403, "origin_not_allowed")
	client.Get("/events").RequireError(403, "origin_not_allowed")

	assert.Zero(t, server.CountRows("accounts"))
}

func TestAllowedOriginCanReadErrors(t *testing.T) {
	client := apitest.Start(t, allowOrigin).NewClient().WithHeader("Origin", allowedOrigin)

	response := client.Get("/account").RequireStatus(401)

	assert.Equal(t, allowedOrigin, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestAllowedOriginPassesThePreflight(t *testing.T) {
	response, _ := sendOutsideContract(t, http.MethodOptions, apitest.Start(t, allowOrigin).URL+"/friendships/1", http.Header{
		"Origin": {allowedOrigin}, "Access-Control-Request-Method": {"PATCH"}, "Access-Control-Request-Headers": {"authorization"},
	})

	assert.Equal(t, allowedOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, response.Header.Get("Access-Control-Allow-Methods"), "PATCH")
	assert.Contains(t, response.Header.Get("Access-Control-Allow-Headers"), "authorization")
}

func TestUnknownPathHasTheErrorShape(t *testing.T) {
	response, body := sendOutsideContract(t, http.MethodGet, apitest.Start(t).URL+"/unknown", http.Header{})

	assert.Equal(t, 404, response.StatusCode)
	assert.Contains(t, body, `"code":"not_found"`)
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	client := apitest.Start(t).NewClient()

	for _, body := range []string{"", "{", "null", "[]", `{"handle":"rider","password":"12345678"} {}`, strings.Repeat("[", 16_000)} {
		client.Post("/auth/signup", []byte(body)).RequireError(400, "invalid_request")
	}
}

func TestOnlyUploadsMayExceed16KiB(t *testing.T) {
	rider := apitest.Start(t).SignUp("rider")
	body := bytes.Repeat([]byte(" "), 16<<10+1)

	rider.Post("/shared-rides", body).RequireStatus(400)
	rider.Post("/auth/signin", body).RequireError(413, "too_large")
}

func TestUploadWithoutAValidTokenIsRefusedBeforeItsBodyArrives(t *testing.T) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(apitest.Start(t).URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	_, err = io.WriteString(connection, "POST /shared-rides HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer invalid\r\nContent-Length: 1000000\r\n\r\n")
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	assert.Equal(t, 401, response.StatusCode)
}

func TestLogsHoldNoTokenPasswordHandleOrCoordinate(t *testing.T) {
	server := apitest.Start(t)
	rider, friend := server.SignUp("private_handle"), server.SignUp("other")
	rider.CreateFriendship(friend)
	friend.Get("/shared-rides/" + rider.ShareRide(friend)).RequireStatus(200)
	friend.Get("/users?handle=private_handle").RequireStatus(200)
	rider.SubscribeToEvents()
	// PostgreSQL reports a violated constraint with the whole row as detail.
	require.NoError(t, server.DB.Exec("ALTER TABLE shared_rides ADD CHECK (false) NOT VALID").Error)
	rider.Post("/shared-rides", apitest.BuildUpload(friend)).RequireError(500, "internal_error")

	logs := server.ReadLogs()

	assert.Contains(t, logs, `"route":"/shared-rides","status":500`)
	for _, privateValue := range []string{rider.Token, apitest.Password, "private_handle", "46.528", "10.453", "yrnzG"} {
		assert.NotContains(t, logs, privateValue)
	}
}
