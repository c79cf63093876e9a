package events

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tornante.app/server/internal/session"
)

const (
	reconnectDelay      = time.Second
	databaseTimeout     = 5 * time.Second
	keepAliveInterval   = 15 * time.Second
	subscriptionBacklog = 64
)

// Hub forwards notifications to this instance's websockets. A websocket that may have missed a
// notification is closed, because that notification could have been a revocation.
type Hub struct {
	databaseURL string
	sessions    *session.Manager
	logger      *slog.Logger
	sockets     sync.WaitGroup

	mutex       sync.Mutex
	isListening bool
	// subscriptions is keyed by account id.
	subscriptions map[string]map[chan Type]struct{}
}

// NewHub returns a Hub that accepts subscriptions once Run has connected.
func NewHub(databaseURL string, sessions *session.Manager, logger *slog.Logger) *Hub {
	return &Hub{databaseURL: databaseURL, sessions: sessions, logger: logger, subscriptions: map[string]map[chan Type]struct{}{}}
}

// Run listens and reconnects until ctx ends, then waits for the websockets to close.
func (h *Hub) Run(ctx context.Context) {
	defer h.sockets.Wait()
	for {
		err := h.forwardNotifications(ctx)
		h.stopListening()
		if ctx.Err() != nil {
			return
		}
		h.logger.Warn("event listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) forwardNotifications(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, h.databaseURL)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectCtx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	h.startListening()
	for {
		if err := h.forwardNextNotification(ctx, connection); err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
	}
}

// forwardNextNotification pings an idle connection, since a dead one is also silent.
func (h *Hub) forwardNextNotification(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, keepAliveInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, databaseTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	accountID, eventType, _ := strings.Cut(notification.Payload, " ")
	h.dispatchEvent(accountID, Type(eventType))
	return nil
}

func (h *Hub) dispatchEvent(accountID string, eventType Type) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions[accountID] {
		select {
		case subscription <- eventType:
		default:
			close(subscription)
			delete(h.subscriptions[accountID], subscription)
		}
	}
}

func (h *Hub) startListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

func (h *Hub) stopListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, accountSubscriptions := range h.subscriptions {
		for subscription := range accountSubscriptions {
			close(subscription)
		}
	}
	clear(h.subscriptions)
}

// subscribe returns false while the hub is not listening. Otherwise the caller must unsubscribe.
func (h *Hub) subscribe(accountID string) (chan Type, bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, false
	}
	if h.subscriptions[accountID] == nil {
		h.subscriptions[accountID] = map[chan Type]struct{}{}
	}
	subscription := make(chan Type, subscriptionBacklog)
	h.subscriptions[accountID][subscription] = struct{}{}
	h.sockets.Add(1)
	return subscription, true
}

func (h *Hub) unsubscribe(accountID string, subscription chan Type) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions[accountID], subscription)
	if len(h.subscriptions[accountID]) == 0 {
		delete(h.subscriptions, accountID)
	}
	h.sockets.Done()
}
