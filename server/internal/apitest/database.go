package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tornante.app/server/internal/database"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"

// blockedQueries selects the connections of one test that wait for a lock.
const blockedQueries = `SELECT pid FROM pg_stat_activity
	WHERE application_name = current_setting('application_name') AND wait_event_type = 'Lock'`

var (
	// packageDatabaseURL is set by RunTests.
	packageDatabaseURL url.URL
	// goose's advisory lock covers the whole database, and goose polls it only every 5 s.
	migrationMutex sync.Mutex
)

// RunTests is the body of TestMain. It runs the package's tests in a new database and then drops
// it. Tests get schemas, not databases, because DROP DATABASE forces a checkpoint.
func RunTests(m *testing.M) {
	if err := runWithDatabase(func() { m.Run() }); err != nil {
		log.Fatal(err)
	}
}

func runWithDatabase(run func()) error {
	adminURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || adminURL.Host == "" || strings.Contains(adminURL.Path, "@") {
		return errors.New("DATABASE_URL must be postgres://user[:password]@host[:port]/database, with the password percent-encoded")
	}
	adminURL.Path = "/postgres"
	name := createUniqueName()
	if err := executeStatement(*adminURL, "CREATE DATABASE "+name); err != nil {
		return fmt.Errorf("the tests cannot create a database at %s. Start PostgreSQL, or set "+
			"DATABASE_URL=postgres://user:password@host:port/database with a user that can create databases: %w", adminURL.Host, err)
	}
	packageDatabaseURL = *adminURL
	packageDatabaseURL.Path = "/" + name
	run()
	return executeStatement(*adminURL, "DROP DATABASE "+name+" WITH (FORCE)")
}

// createSchema returns a database URL whose connections see only a new schema.
func createSchema(t testing.TB) string {
	require.NotEmpty(t, packageDatabaseURL.Host, "TestMain must call apitest.RunTests")
	name := createUniqueName()
	require.NoError(t, executeStatement(packageDatabaseURL, "CREATE SCHEMA "+name))
	schemaURL := packageDatabaseURL
	parameters := schemaURL.Query()
	parameters.Set("search_path", name)
	parameters.Set("application_name", name)
	parameters.Set("synchronous_commit", "off")
	schemaURL.RawQuery = parameters.Encode()
	return schemaURL.String()
}

func migrateSchema(t testing.TB, pool *sql.DB) {
	migrationMutex.Lock()
	defer migrationMutex.Unlock()
	require.NoError(t, database.Migrate(t.Context(), pool))
}

func createUniqueName() string {
	return "tornante_test_" + strings.ToLower(rand.Text())
}

func executeStatement(databaseURL url.URL, statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ExpireRows moves the expiry of every row in table into the past.
func (s *Server) ExpireRows(table string) {
	require.NoError(s.t, s.DB.Table(table).Where("true").Update("expires_at", gorm.Expr("now() - interval '1 minute'")).Error)
}

// LockTable blocks every query of table until releaseLock is called or the test ends.
func (s *Server) LockTable(table string) (releaseLock func()) {
	tx := s.DB.Begin()
	releaseLock = func() { tx.Rollback() }
	s.t.Cleanup(releaseLock)
	require.NoError(s.t, tx.Exec("LOCK TABLE "+table).Error)
	return releaseLock
}

// StartBlockedRequest returns once the request waits for a database lock, or has completed without one.
func (s *Server) StartBlockedRequest(sendRequest func() Response) <-chan Response {
	countBlockedQueries := func() int { return s.CountRows("(" + blockedQueries + ") blocked") }
	initialCount := countBlockedQueries()
	responses := make(chan Response, 1)
	go func() {
		defer close(responses)
		responses <- sendRequest()
	}()
	WaitUntil(s.t, "the request is blocked", func() bool { return len(responses) > 0 || countBlockedQueries() > initialCount })
	return responses
}

// TerminateBlockedQueries ends their connections with SQLSTATE 57P01, as a database shutdown does.
func (s *Server) TerminateBlockedQueries() {
	require.NoError(s.t, s.DB.Exec("SELECT pg_terminate_backend(pid) FROM ("+blockedQueries+") blocked").Error)
}
