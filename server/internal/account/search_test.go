package account_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tornante.app/server/internal/apitest"
)

func searchHandles(client apitest.Client, input string) []string {
	return client.Get("/users?handle=" + url.QueryEscape(input)).RequireStatus(200).GetStrings("items.#.handle")
}

func TestSearchMatchesPrefixesOfOtherRidersInAnyCase(t *testing.T) {
	server := apitest.Start(t)
	caller := server.CreateRider("apex_caller")
	for _, handle := range []string{"apexz", "Apex", "apey", "the_apex"} {
		server.CreateRider(handle)
	}

	assert.Equal(t, []string{"Apex", "apexz"}, searchHandles(caller, " @APEX "))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	server := apitest.Start(t)
	caller := server.CreateRider("caller")
	server.CreateRider("a_c")
	server.CreateRider("abc")

	assert.Equal(t, []string{"a_c"}, searchHandles(caller, "a_"))
	for _, input := range []string{"%", "a%", "_", `\`, "'", "a\x00", "a\xff"} {
		assert.Empty(t, searchHandles(caller, input), "input %q", input)
	}
}

func TestSearchReturnsAtMost20Riders(t *testing.T) {
	server := apitest.Start(t)
	for index := range 21 {
		server.CreateRider(fmt.Sprintf("rider%d", index))
	}

	assert.Len(t, searchHandles(server.CreateRider("caller"), "rider"), 20)
}

func TestSearchRefusesEmptyAndOversizedInput(t *testing.T) {
	caller := apitest.Start(t).CreateRider("caller")

	caller.Get("/users").RequireError(400, "invalid_request")
	caller.Get("/users?handle="+strings.Repeat("a", 101)).RequireError(400, "invalid_request")
}
