package apitest

import (
	"cmp"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var defaultPorts = map[string]string{"postgres": "5432", "postgresql": "5432", "redis": "6379"}

// Proxy forwards TCP connections to a service, so that a test can simulate its restart.
type Proxy struct {
	// URL is the service's URL with the proxy's address.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy listens on loopback and forwards to the host of serviceURL.
func StartProxy(t testing.TB, serviceURL string) *Proxy {
	parsed, err := url.Parse(serviceURL)
	require.NoError(t, err)
	target := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), defaultPorts[parsed.Scheme]))
	listener := listenOnLoopback(t)
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
	t.Cleanup(func() {
		listener.Close()
		proxy.Disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, target)
		}
	}()
	return proxy
}

// Disconnect closes the open connections, and new ones until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) forwardConnection(client net.Conn, target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		client.Close()
		return
	}
	service, err := net.Dial("tcp", target)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, service)
	go copyUntilClosed(client, service)
	go copyUntilClosed(service, client)
}

func copyUntilClosed(destination, source net.Conn) {
	defer destination.Close()
	io.Copy(destination, source)
}
