// Package apitest runs the real server on loopback for integration tests, each on a database schema
// of its own, and validates every response against the contract.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tornante.app/server/internal/app"
	"tornante.app/server/internal/config"
	"tornante.app/server/internal/database"
)

// Secret is the JWT_SECRET of every test server.
const Secret = "secret-that-only-the-tests-ever-use"

// Option changes the configuration before the server starts.
type Option func(*config.Config)

// Server is a running instance.
type Server struct {
	URL      string
	App      *app.App
	DB       *gorm.DB
	Settings config.Config
	// QueryCount counts the SELECT statements that GORM has run.
	QueryCount atomic.Int64
	// Stop shuts the server down gracefully. The test's cleanup also calls it.
	Stop func()

	t    testing.TB
	logs logBuffer
}

// Start runs a server on a new schema.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := config.Load(map[string]string{"DATABASE_URL": createSchema(t), "JWT_SECRET": Secret})
	require.NoError(t, err)
	settings.BcryptCost = bcrypt.MinCost
	for _, option := range options {
		option(&settings)
	}
	return startInstance(t, settings)
}

// StartSecondInstance runs another server on the same schema.
func (s *Server) StartSecondInstance() *Server {
	return startInstance(s.t, s.Settings)
}

// ReadLogs returns all that the server has logged.
func (s *Server) ReadLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

func startInstance(t testing.TB, settings config.Config) *Server {
	db, pool, err := database.Open(t.Context(), settings.DatabaseURL, settings.DatabasePoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	migrateSchema(t, pool)

	listener := listenOnLoopback(t)
	server := &Server{URL: "http://" + listener.Addr().String(), DB: db, Settings: settings, t: t}
	require.NoError(t, db.Callback().Query().After("gorm:query").Register("count", func(*gorm.DB) { server.QueryCount.Add(1) }))
	server.App, err = app.New(settings, db, slog.New(slog.NewJSONHandler(&server.logs, &slog.HandlerOptions{Level: settings.LogLevel})))
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.App.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(server.Stop)
	server.NewClient().Get("/health").RequireStatus(200)
	return server
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
