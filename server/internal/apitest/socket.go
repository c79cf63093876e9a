package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

// Close codes of GET /events.
const (
	CloseUnauthorized  = 4401
	CloseTryAgainLater = websocket.CloseTryAgainLater
)

// Socket is a client of GET /events.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialEvents opens the websocket and sends the client's token.
func (c Client) DialEvents() Socket {
	t := c.server.t
	connection, _, err := new(websocket.Dialer).Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/events", c.header)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.WriteJSON(Object{"type": "authenticate", "token": c.Token}))
	return Socket{connection: connection, t: t}
}

// SubscribeToEvents reconnects as the app does, until it receives "ready".
func (c Client) SubscribeToEvents() Socket {
	var socket Socket
	WaitUntil(c.server.t, "the websocket is ready", func() bool {
		socket = c.DialEvents()
		eventType, _ := socket.readMessage()
		return eventType == "ready"
	})
	return socket
}

// ReadEvent returns the type of the next message.
func (s Socket) ReadEvent() string {
	s.t.Helper()
	eventType, closeCode := s.readMessage()
	require.Zero(s.t, closeCode, "the websocket closed")
	return eventType
}

// ReadCloseCode expects the websocket to close before any other message.
func (s Socket) ReadCloseCode() int {
	s.t.Helper()
	eventType, closeCode := s.readMessage()
	require.Empty(s.t, eventType, "the websocket is still open")
	return closeCode
}

func (s Socket) readMessage() (eventType string, closeCode int) {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	var message Object
	err := s.connection.ReadJSON(&message)
	if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
		return "", closeError.Code
	}
	require.NoError(s.t, err)
	contract, err := LoadContract()
	require.NoError(s.t, err)
	require.NoError(s.t, contract.Components.Schemas["EventMessage"].Value.VisitJSON(message))
	return message["type"].(string), 0
}
