package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
)

// listContractRoutes returns "METHOD /path" for every operation.
func listContractRoutes(t *testing.T) []string {
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	var routes []string
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			routes = append(routes, method+" "+path)
		}
	}
	return routes
}

func TestRoutesMatchTheContract(t *testing.T) {
	var actualRoutes []string
	for _, route := range apitest.Start(t).App.Router.GetRoutes(true) {
		// Fiber adds a HEAD route for every GET route.
		if route.Method != http.MethodHead {
			actualRoutes = append(actualRoutes, route.Method+" "+strings.ReplaceAll(route.Path, ":id", "{id}"))
		}
	}

	assert.ElementsMatch(t, listContractRoutes(t), actualRoutes)
}
