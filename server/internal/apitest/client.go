package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"tornante.app/server"
)

// Timeouts only end a test that would otherwise hang.
const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{}}

// LoadContract parses openapi.yaml.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.Contract)
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// Object is a JSON object.
type Object = map[string]any

// Client sends requests, with Token if it is set.
type Client struct {
	ID     string
	Handle string
	Token  string
	header http.Header
	server *Server
}

// Response has passed validation against the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client without a session.
func (s *Server) NewClient() Client {
	return Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithServer returns a copy of the client that calls another instance.
func (c Client) WithServer(server *Server) Client {
	c.server = server
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a []byte body unchanged and any other body as JSON.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	data, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		data, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequest(method, c.server.URL+path, bytes.NewReader(data))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response.validateAgainstContract(request)
	return response
}

// Get returns the body's value at a gjson path such as "items.0.id".
func (r Response) Get(path string) gjson.Result {
	return gjson.GetBytes(r.Body, path)
}

// GetStrings returns the body's values at a gjson path such as "items.#.id".
func (r Response) GetStrings(path string) []string {
	values := []string{}
	for _, value := range r.Get(path).Array() {
		values = append(values, value.String())
	}
	return values
}

// RequireStatus fails the test on another status.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test on another status or error code.
func (r Response) RequireError(expectedStatus int, expectedCode string) Response {
	r.t.Helper()
	require.Equal(r.t, expectedCode, r.RequireStatus(expectedStatus).Get("code").String())
	return r
}

func (r Response) validateAgainstContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(r.t, err, "%s %s is not in the contract", request.Method, request.URL.Path)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body)),
		"%s %s answered %d", request.Method, request.URL.Path, r.Status)
}

// WaitUntil polls condition on the test's goroutine and fails the test on timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}

// SendConcurrently runs requests at the same time and returns their statuses.
func SendConcurrently(requests ...func() Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	return statuses
}
