package app_test

import (
	"crypto/rand"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tornante.app/server/internal/apitest"
)

type object = apitest.Object

var roles = [5]string{"owner", "friend", "ex-friend", "stranger", "no token"}

// scenario is a ride that the owner shared with the friend and the ex-friend, who was then removed.
type scenario struct {
	clients      [5]apitest.Client
	friendshipID string
	rideID       string
}

type authorizationCase struct {
	// expectedStatuses is in the order of roles.
	expectedStatuses [5]int
	buildBody        func(scenario) object
}

func useBody(body object) func(scenario) object {
	return func(scenario) object { return body }
}

var authorizationCases = map[string]authorizationCase{
	"POST /auth/signup": {[5]int{201, 201, 201, 201, 201}, func(scenario) object {
		return object{"handle": createHandle(), "password": apitest.Password}
	}},
	"POST /auth/signin": {[5]int{200, 200, 200, 200, 200}, func(s scenario) object {
		return object{"handle": s.clients[0].Handle, "password": apitest.Password}
	}},
	"POST /auth/signout":        {[5]int{204, 204, 204, 204, 401}, nil},
	"POST /auth/password-reset": {[5]int{202, 202, 202, 202, 202}, useBody(object{"handle": "nobody"})},
	"POST /auth/password-reset/confirmation": {[5]int{400, 400, 400, 400, 400}, func(s scenario) object {
		return object{"handle": s.clients[0].Handle, "code": "AAAAA-AAAAA", "password": apitest.Password}
	}},
	"GET /account":                     {[5]int{200, 200, 200, 200, 401}, nil},
	"DELETE /account":                  {[5]int{204, 204, 204, 204, 401}, nil},
	"PUT /account/email":               {[5]int{200, 200, 200, 200, 401}, useBody(object{"email": "a@example.com", "password": apitest.Password})},
	"POST /account/email/confirmation": {[5]int{400, 400, 400, 400, 401}, useBody(object{"code": "AAAAA-AAAAA"})},
	"GET /users":                       {[5]int{200, 200, 200, 200, 401}, nil},
	"GET /friendships":                 {[5]int{200, 200, 200, 200, 401}, nil},
	"POST /friendships":                {[5]int{400, 409, 201, 201, 401}, func(s scenario) object { return object{"toUserId": s.clients[0].ID} }},
	"PATCH /friendships/{id}":          {[5]int{403, 200, 404, 404, 401}, useBody(object{"state": "accepted"})},
	"DELETE /friendships/{id}":         {[5]int{204, 204, 404, 404, 401}, nil},
	"GET /friends/rides":               {[5]int{200, 200, 200, 200, 401}, nil},
	"GET /shared-rides":                {[5]int{200, 200, 200, 200, 401}, nil},
	"POST /shared-rides":               {[5]int{403, 201, 403, 403, 401}, func(s scenario) object { return apitest.BuildUpload(s.clients[0]) }},
	"GET /shared-rides/{id}":           {[5]int{200, 200, 404, 404, 401}, nil},
	"DELETE /shared-rides/{id}":        {[5]int{204, 404, 404, 404, 401}, nil},
	"GET /events":                      {[5]int{426, 426, 426, 426, 426}, nil},
	"GET /health":                      {[5]int{200, 200, 200, 200, 200}, nil},
	"GET /privacy":                     {[5]int{200, 200, 200, 200, 200}, nil},
	"GET /openapi.yaml":                {[5]int{200, 200, 200, 200, 200}, nil},
}

func createHandle() string {
	return rand.Text()[:16]
}

func createScenario(server *apitest.Server) scenario {
	owner, friend, exFriend := server.CreateRider(createHandle()), server.CreateRider(createHandle()), server.CreateRider(createHandle())
	created := scenario{
		clients:      [5]apitest.Client{owner, friend, exFriend, server.CreateRider(createHandle()), server.NewClient()},
		friendshipID: owner.CreateFriendship(friend),
	}
	endedFriendshipID := owner.CreateFriendship(exFriend)
	created.rideID = owner.ShareRide(friend, exFriend)
	owner.Delete("/friendships/" + endedFriendshipID).RequireStatus(204)
	return created
}

func (s scenario) sendRequest(roleIndex int, route string, buildBody func(scenario) object) apitest.Response {
	method, path, _ := strings.Cut(route, " ")
	path = strings.NewReplacer(
		"/friendships/{id}", "/friendships/"+s.friendshipID,
		"/shared-rides/{id}", "/shared-rides/"+s.rideID,
		"/users", "/users?handle=a",
	).Replace(path)
	if buildBody == nil {
		return s.clients[roleIndex].Send(method, path, nil)
	}
	return s.clients[roleIndex].Send(method, path, buildBody(s))
}

func TestAuthorizationTableCoversEveryRoute(t *testing.T) {
	assert.ElementsMatch(t, listContractRoutes(t), slices.Collect(maps.Keys(authorizationCases)))
}

func TestEveryRouteAgainstEveryRole(t *testing.T) {
	server := apitest.Start(t, apitest.StartMailbox(t).Configure)
	for route, testCase := range authorizationCases {
		created := createScenario(server)
		for roleIndex, role := range roles {
			// A successful deletion by one role would change the next role's result.
			if strings.HasPrefix(route, "DELETE ") {
				created = createScenario(server)
			}

			response := created.sendRequest(roleIndex, route, testCase.buildBody)

			assert.Equal(t, testCase.expectedStatuses[roleIndex], response.Status, "%s as %s", route, role)
		}
	}
}

func TestListsShowTheShareOnlyToItsOwnerAndRecipient(t *testing.T) {
	created := createScenario(apitest.Start(t))

	for path, expectedCounts := range map[string][5]int{"/shared-rides": {1, 0, 0, 0, 0}, "/friends/rides": {0, 1, 0, 0, 0}} {
		for roleIndex, client := range created.clients {
			assert.Len(t, client.Get(path).GetStrings("items.#.id"), expectedCounts[roleIndex], "%s as %s", path, roles[roleIndex])
		}
	}
}
