package events

import (
	"context"
	"encoding/json"
	"errors"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 5 * time.Second
	closeTimeout          = time.Second
	pingInterval          = 30 * time.Second
	maxMessageBytes       = 2048
	closeUnauthorized     = 4401
)

var (
	errNotSubscribed    = errors.New("hub is not delivering notifications")
	errPeerDisconnected = errors.New("peer closed the connection or missed a ping")
)

// socket is one websocket. Only discardMessages reads from it after authentication.
type socket struct {
	connection     *websocket.Conn
	isAwaitingPong atomic.Bool
}

// RegisterRoutes adds GET /events.
func (h *Hub) RegisterRoutes(router fiber.Router) {
	router.Get("/events", websocket.New(h.serveSocket))
}

func (h *Hub) serveSocket(connection *websocket.Conn) {
	client := &socket{connection: connection}
	current, err := h.authenticateSocket(connection)
	if err != nil {
		client.writeClose(err)
		return
	}
	subscription, isSubscribed := h.subscribe(current.AccountID.String())
	if !isSubscribed {
		client.writeClose(errNotSubscribed)
		return
	}
	defer h.unsubscribe(current.AccountID.String(), subscription)

	readerDone := make(chan struct{})
	go client.discardMessages(readerDone)
	client.writeClose(h.forwardEvents(client, current, subscription, readerDone))

	// Fiber reuses the connection's buffers after this function, so the reader must end first.
	// Setting the deadline fails only on a closed connection, which ends the reader too.
	_ = connection.SetReadDeadline(time.Now().Add(closeTimeout))
	<-readerDone
}

func (h *Hub) authenticateSocket(connection *websocket.Conn) (session.Session, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return session.Session{}, err
	}
	_, data, err := connection.ReadMessage()
	if err != nil {
		return session.Session{}, err
	}
	var message struct{ Type, Token string }
	if json.Unmarshal(data, &message) != nil || message.Type != "authenticate" {
		return session.Session{}, api.ErrUnauthorized
	}
	if err := connection.SetReadDeadline(time.Time{}); err != nil {
		return session.Session{}, err
	}
	return h.sessions.ParseToken(message.Token)
}

// forwardEvents returns the reason to close the websocket.
func (h *Hub) forwardEvents(client *socket, current session.Session, subscription <-chan Type, readerDone <-chan struct{}) error {
	// The check follows the subscription, so no revocation can fall between them.
	err := h.checkSession(current)
	if err == nil {
		err = client.writeEvent(subscriptionReady)
	}
	pings := time.Tick(pingInterval)
	expiry := time.After(time.Until(current.ExpiresAt))
	for err == nil {
		select {
		case eventType, isOpen := <-subscription:
			switch {
			case !isOpen:
				err = errNotSubscribed
			case eventType == SessionsRevoked:
				err = h.checkSession(current)
			default:
				err = client.writeEvent(eventType)
			}
		case <-pings:
			err = client.writePing()
		case <-expiry:
			err = api.ErrUnauthorized
		case <-readerDone:
			err = errPeerDisconnected
		}
	}
	return err
}

func (h *Hub) checkSession(current session.Session) error {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	return h.sessions.CheckActive(ctx, current)
}

// discardMessages reads until the connection fails; reading is what processes control frames.
func (s *socket) discardMessages(done chan<- struct{}) {
	defer close(done)
	s.connection.SetPongHandler(func(string) error {
		s.isAwaitingPong.Store(false)
		return nil
	})
	for {
		if _, _, err := s.connection.NextReader(); err != nil {
			return
		}
	}
}

func (s *socket) writeEvent(eventType Type) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(fiber.Map{"type": eventType})
}

func (s *socket) writePing() error {
	if s.isAwaitingPong.Swap(true) {
		return errPeerDisconnected
	}
	return s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

func (s *socket) writeClose(reason error) {
	code := websocket.CloseTryAgainLater
	if errors.Is(reason, api.ErrUnauthorized) {
		code = closeUnauthorized
	}
	// The write fails when the peer has disconnected, and the connection is closed either way.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
}
