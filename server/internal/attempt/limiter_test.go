package attempt_test

import (
	"fmt"
	"net/netip"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
)

const (
	attemptsPerAccount = 2
	attemptsPerAddress = 5
)

func lowerLimits(settings *config.Config) {
	settings.AttemptsPerAccount, settings.AttemptsPerAddress = attemptsPerAccount, attemptsPerAddress
}

func trustLoopback(settings *config.Config) {
	settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

func newForwardedClient(server *apitest.Server, forwardedFor string) apitest.Client {
	return server.NewClient().WithHeader("X-Forwarded-For", forwardedFor)
}

func exhaustAttempts(client apitest.Client) {
	for range attemptsPerAccount {
		client.SendSignIn("rider", "wrong password").RequireStatus(401)
	}
}

func TestEvenTheRightPasswordIsRefusedPastTheLimit(t *testing.T) {
	rider := apitest.Start(t, lowerLimits).SignUp("rider")
	exhaustAttempts(rider)

	response := rider.SendSignIn("RIDER", apitest.Password).RequireError(429, "too_many_attempts")

	retryAfterS, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Positive(t, retryAfterS)
}

func TestAttemptsFromOneAddressDoNotLockTheRiderOut(t *testing.T) {
	server := apitest.Start(t, lowerLimits, trustLoopback)
	server.SignUp("rider")
	exhaustAttempts(newForwardedClient(server, "192.0.2.1"))

	newForwardedClient(server, "192.0.2.2").SendSignIn("rider", apitest.Password).RequireStatus(200)
}

func TestOneAddressIsLimitedAcrossHandles(t *testing.T) {
	client := apitest.Start(t, lowerLimits).NewClient()
	for index := range attemptsPerAddress {
		client.SendSignIn(fmt.Sprintf("rider%d", index), "wrong password").RequireStatus(401)
	}

	client.SendSignIn("another", "wrong password").RequireStatus(429)
}

func TestSignUpsAreLimitedPerAddress(t *testing.T) {
	server := apitest.Start(t, lowerLimits)
	for index := range attemptsPerAddress {
		server.SignUp(fmt.Sprintf("rider%d", index))
	}

	server.NewClient().Post("/auth/signup", apitest.Object{"handle": "another", "password": apitest.Password}).RequireStatus(429)
}

func TestSuccessfulSignInsDoNotCountAgainstTheAccount(t *testing.T) {
	rider := apitest.Start(t, lowerLimits).SignUp("rider")

	for range attemptsPerAccount + 1 {
		rider.SendSignIn("rider", apitest.Password).RequireStatus(200)
	}
}

func TestLimitEndsWithItsWindow(t *testing.T) {
	server := apitest.Start(t, lowerLimits)
	rider := server.SignUp("rider")
	exhaustAttempts(rider)

	server.ExpireRows("attempt_counters")

	rider.SendSignIn("rider", apitest.Password).RequireStatus(200)
}

func TestConcurrentAttemptsCannotExceedTheLimit(t *testing.T) {
	client := apitest.Start(t, lowerLimits).NewClient()
	sendAttempt := func() apitest.Response { return client.SendSignIn("rider", "wrong password") }

	statuses := apitest.SendConcurrently(slices.Repeat([]func() apitest.Response{sendAttempt}, 4)...)

	assert.ElementsMatch(t, []int{401, 401, 429, 429}, statuses)
}

func TestInstancesShareTheCounters(t *testing.T) {
	server := apitest.Start(t, lowerLimits)
	exhaustAttempts(server.NewClient())

	server.StartSecondInstance().NewClient().SendSignIn("rider", "wrong password").RequireStatus(429)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := apitest.Start(t, lowerLimits)
	exhaustAttempts(newForwardedClient(server, "192.0.2.1"))

	newForwardedClient(server, "192.0.2.2").SendSignIn("rider", "wrong password").RequireStatus(429)
}

func TestOnlyTheEntryThatTheProxyAppendedCounts(t *testing.T) {
	server := apitest.Start(t, lowerLimits, trustLoopback)
	exhaustAttempts(newForwardedClient(server, "198.51.100.1, 192.0.2.1"))

	newForwardedClient(server, "198.51.100.2, 192.0.2.1").SendSignIn("rider", "wrong password").RequireStatus(429)
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	server := apitest.Start(t, lowerLimits, trustLoopback)
	exhaustAttempts(newForwardedClient(server, "2001:db8::1"))

	newForwardedClient(server, "2001:db8::2").SendSignIn("rider", "wrong password").RequireStatus(429)
}

func TestForwardedAddressMayHaveAPort(t *testing.T) {
	server := apitest.Start(t, lowerLimits, trustLoopback)
	exhaustAttempts(newForwardedClient(server, "192.0.2.1:50001"))

	newForwardedClient(server, "192.0.2.1:50002").SendSignIn("rider", "wrong password").RequireStatus(429)
	newForwardedClient(server, "192.0.2.2:50001").SendSignIn("rider", "wrong password").RequireStatus(401)
}

func TestSignUpsWithOneEmailAddressAreLimited(t *testing.T) {
	client := apitest.Start(t, lowerLimits).NewClient()
	signUp := func(handle, email string) apitest.Response {
		return client.Post("/auth/signup", apitest.Object{"handle": handle, "password": apitest.Password, "email": email})
	}
	for index := range attemptsPerAccount {
		signUp(fmt.Sprintf("rider%d", index), "rider@example.com").RequireStatus(201)
	}

	signUp("another", "RIDER@example.com").RequireStatus(429)
	signUp("another", "another@example.com").RequireStatus(201)
}
