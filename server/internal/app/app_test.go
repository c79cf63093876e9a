package app_test

import (
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
	"tornante.app/server/internal/database"
)

func startBehindDatabaseProxy(t *testing.T) (*apitest.Server, *apitest.Proxy) {
	var proxy *apitest.Proxy
	server := apitest.Start(t, func(settings *config.Config) {
		proxy = apitest.StartProxy(t, settings.DatabaseURL)
		settings.DatabaseURL = proxy.URL
	})
	return server, proxy
}

func TestDatabaseRestartGives503AndThenRecovery(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	owner, friend, _ := server.CreateOwnerAndFriend()

	proxy.Disconnect()
	owner.Get("/account").RequireError(503, "unavailable")
	owner.Post("/shared-rides", apitest.BuildUpload(friend)).RequireError(503, "unavailable")
	owner.SendSignIn("owner", apitest.Password).RequireError(503, "unavailable")
	owner.Get("/health").RequireError(503, "unavailable")

	proxy.Reconnect()
	owner.Get("/health").RequireStatus(200)
	owner.Post("/shared-rides", apitest.BuildUpload(friend)).RequireStatus(201)
}

func TestWebsocketsCloseOnADatabaseRestartAndWorkAfterIt(t *testing.T) {
	server, proxy := startBehindDatabaseProxy(t)
	rider := server.CreateRider("rider")
	socket := rider.SubscribeToEvents()

	proxy.Disconnect()
	assert.Equal(t, apitest.CloseTryAgainLater, socket.ReadCloseCode())
	assert.Equal(t, apitest.CloseTryAgainLater, rider.DialEvents().ReadCloseCode())

	proxy.Reconnect()
	socket = rider.SubscribeToEvents()
	server.CreateRider("sender").CreateFriendRequest(rider)
	assert.Equal(t, "friendships_changed", socket.ReadEvent())
}

// blockFriendList returns once GET /friendships waits for a table lock.
func blockFriendList(server *apitest.Server) (releaseLock func(), responses <-chan apitest.Response) {
	rider := server.CreateRider("rider")
	releaseLock = server.LockTable("friendships")
	return releaseLock, server.StartBlockedRequest(func() apitest.Response { return rider.Get("/friendships") })
}

func TestQueryEndedByADatabaseShutdownGives503(t *testing.T) {
	server := apitest.Start(t)
	_, responses := blockFriendList(server)

	server.TerminateBlockedQueries()

	(<-responses).RequireError(503, "unavailable")
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	server := apitest.Start(t)
	releaseLock, responses := blockFriendList(server)

	go server.Stop()
	apitest.WaitUntil(t, "the listener is closed", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		if err == nil {
			connection.Close()
		}
		return err != nil
	})
	releaseLock()

	(<-responses).RequireStatus(200)
}

func TestShutdownTellsWebsocketsToReconnect(t *testing.T) {
	server := apitest.Start(t)
	socket := server.CreateRider("rider").SubscribeToEvents()

	server.Stop()

	assert.Equal(t, apitest.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := apitest.Start(t)
	server.SignUp("rider")
	server.ExpireRows("sessions")
	current := server.CreateRider("other")
	server.ExpireRows("attempt_counters")

	require.NoError(t, database.DeleteExpiredRows(t.Context(), server.DB))

	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Zero(t, server.CountRows("attempt_counters"))
	current.Get("/account").RequireStatus(200)
}
