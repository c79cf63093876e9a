package friendship_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
)

func startWithRequest(t *testing.T) (sender, recipient apitest.Client, requestID string) {
	server := apitest.Start(t)
	sender, recipient = server.CreateRider("sender"), server.CreateRider("recipient")
	return sender, recipient, sender.CreateFriendRequest(recipient)
}

func startWithDeclinedRequest(t *testing.T) (sender, recipient apitest.Client, requestID string) {
	sender, recipient, requestID = startWithRequest(t)
	recipient.AnswerFriendRequest(requestID, "declined").RequireStatus(200)
	return sender, recipient, requestID
}

func listRelations(client apitest.Client) []string {
	return client.Get("/friendships").RequireStatus(200).GetStrings("items.#.relation")
}

func TestRequestIsOutgoingForItsSenderAndIncomingForItsRecipient(t *testing.T) {
	sender, recipient, _ := startWithRequest(t)

	assert.Equal(t, []string{"outgoing"}, listRelations(sender))
	assert.Equal(t, []string{"incoming"}, listRelations(recipient))
}

func TestAcceptingMakesBothRidersFriends(t *testing.T) {
	sender, recipient, requestID := startWithRequest(t)

	response := recipient.AnswerFriendRequest(requestID, "accepted").RequireStatus(200)

	assert.Equal(t, "accepted", response.Get("state").Str)
	assert.Equal(t, "sender", response.Get("user.handle").Str)
	assert.Equal(t, []string{"friend"}, listRelations(sender))
	assert.Equal(t, []string{"friend"}, listRelations(recipient))
}

func TestSenderCannotAnswer(t *testing.T) {
	sender, _, requestID := startWithRequest(t)

	sender.AnswerFriendRequest(requestID, "accepted").RequireError(403, "not_recipient")
}

func TestAnswerCanBeRepeatedButNotChanged(t *testing.T) {
	_, recipient, requestID := startWithDeclinedRequest(t)

	recipient.AnswerFriendRequest(requestID, "declined").RequireStatus(200)
	recipient.AnswerFriendRequest(requestID, "accepted").RequireError(409, "already_answered")
}

func TestUnknownAnswerIsRefused(t *testing.T) {
	_, recipient, requestID := startWithRequest(t)

	recipient.AnswerFriendRequest(requestID, "pending").RequireError(400, "invalid_request")
}

func TestRequestNeedsAnotherExistingRider(t *testing.T) {
	rider := apitest.Start(t).CreateRider("rider")

	rider.SendFriendRequest(rider).RequireError(400, "self_request")
	rider.SendFriendRequest(apitest.Client{ID: uuid.NewString()}).RequireError(404, "not_found")
	rider.SendFriendRequest(apitest.Client{ID: "not-a-uuid"}).RequireError(400, "invalid_request")
}

func TestDuplicateRequestIsRefused(t *testing.T) {
	sender, recipient, _ := startWithRequest(t)

	sender.SendFriendRequest(recipient).RequireError(409, "already_requested")
}

func TestRequestToAFriendIsRefused(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()

	friend.SendFriendRequest(owner).RequireError(409, "already_friends")
}

func TestConcurrentCrossingRequestsEndAsOneFriendship(t *testing.T) {
	server := apitest.Start(t)
	for index := range 20 {
		first, second := server.CreateRider(fmt.Sprintf("first%d", index)), server.CreateRider(fmt.Sprintf("second%d", index))

		statuses := apitest.SendConcurrently(
			func() apitest.Response { return first.SendFriendRequest(second) },
			func() apitest.Response { return second.SendFriendRequest(first) },
		)

		assert.ElementsMatch(t, []int{201, 200}, statuses)
		assert.Equal(t, []string{"friend"}, listRelations(first))
	}
}

func TestDeclinedRequestIsNotListed(t *testing.T) {
	sender, recipient, _ := startWithDeclinedRequest(t)

	assert.Empty(t, listRelations(sender))
	assert.Empty(t, listRelations(recipient))
}

func TestDeclinedSenderCannotDeleteTheRequestAndAskAgain(t *testing.T) {
	sender, recipient, requestID := startWithDeclinedRequest(t)

	sender.Delete("/friendships/" + requestID).RequireStatus(404)

	sender.SendFriendRequest(recipient).RequireError(409, "request_declined")
}

func TestRiderWhoDeclinedCanAskLater(t *testing.T) {
	sender, recipient, _ := startWithDeclinedRequest(t)

	recipient.SendFriendRequest(sender).RequireStatus(201)

	assert.Equal(t, []string{"incoming"}, listRelations(sender))
}

func TestDeletingAnIncomingRequestDeclinesIt(t *testing.T) {
	sender, recipient, requestID := startWithRequest(t)

	recipient.Delete("/friendships/" + requestID).RequireStatus(204)

	sender.SendFriendRequest(recipient).RequireError(409, "request_declined")
}

func TestSenderCanWithdrawARequest(t *testing.T) {
	sender, recipient, requestID := startWithRequest(t)

	sender.Delete("/friendships/" + requestID).RequireStatus(204)

	assert.Empty(t, listRelations(recipient))
}

func TestListFiltersByRelation(t *testing.T) {
	server := apitest.Start(t)
	owner, _, _ := server.CreateOwnerAndFriend()
	owner.CreateFriendRequest(server.CreateRider("outgoing"))
	server.CreateRider("incoming").CreateFriendRequest(owner)
	server.CreateRider("stranger").CreateFriendship(server.CreateRider("other"))

	for _, relation := range []string{"friend", "incoming", "outgoing"} {
		assert.Equal(t, []string{relation}, owner.Get("/friendships?relation="+relation).GetStrings("items.#.user.handle"))
	}
}

func TestPagesCoverRowsWithEqualTimesExactlyOnce(t *testing.T) {
	server := apitest.Start(t)
	rider := server.CreateRider("rider")
	var expectedIDs []string
	for index := range 5 {
		expectedIDs = append(expectedIDs, rider.CreateFriendship(server.CreateRider(fmt.Sprintf("friend%d", index))))
	}
	require.NoError(t, server.DB.Exec("UPDATE friendships SET created_at = now()").Error)
	slices.Sort(expectedIDs)
	slices.Reverse(expectedIDs)

	assert.Equal(t, expectedIDs, rider.CollectPages("/friendships?limit=2"))
}

func TestInvalidListParametersAreRefused(t *testing.T) {
	rider := apitest.Start(t).CreateRider("rider")

	for _, query := range []string{"limit=0", "limit=101", "limit=ten", "cursor=abc", "cursor=f_______________________________", "relation=declined"} {
		rider.Get("/friendships?"+query).RequireError(400, "invalid_request")
	}
}

func TestFriendLimitCountsFriendsAndSentRequestsOnly(t *testing.T) {
	server := apitest.Start(t, func(settings *config.Config) { settings.MaxFriendCount = 1 })
	rider := server.CreateRider("rider")
	incomingID := server.CreateRider("incoming").CreateFriendRequest(rider)

	rider.SendFriendRequest(server.CreateRider("first")).RequireStatus(201)

	rider.SendFriendRequest(server.CreateRider("second")).RequireError(409, "friend_limit_reached")
	rider.AnswerFriendRequest(incomingID, "accepted").RequireError(409, "friend_limit_reached")
}
