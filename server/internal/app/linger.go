package app

import (
	"io"
	"net"
	"sync/atomic"
	"time"
)

const lingerTimeout = 5 * time.Second

// lingeringListener lets a client read the refusal of a body that it is still sending. Closing a
// socket with unread input resets the connection, and the client then sees only a network error.
type lingeringListener struct{ net.Listener }

type lingeringConn struct {
	net.Conn
	hasUnreadBody atomic.Bool
}

func (l lingeringListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &lingeringConn{Conn: connection}, nil
}

func (c *lingeringConn) Close() error {
	if c.hasUnreadBody.Swap(false) && c.SetReadDeadline(time.Now().Add(lingerTimeout)) == nil {
		// The copy ends when the client closes or at the deadline; neither is a failure.
		_, _ = io.Copy(io.Discard, c.Conn)
	}
	return c.Conn.Close()
}

func enableLingering(connection net.Conn) {
	if lingering, isLingering := connection.(*lingeringConn); isLingering {
		lingering.hasUnreadBody.Store(true)
	}
}
