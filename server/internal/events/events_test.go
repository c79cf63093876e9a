package events_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tornante.app/server/internal/apitest"
)

func TestFriendRequestAndAnswerNotifyTheOtherRider(t *testing.T) {
	server := apitest.Start(t)
	sender, recipient := server.CreateRider("sender"), server.CreateRider("recipient")

	recipientSocket := recipient.SubscribeToEvents()
	requestID := sender.CreateFriendRequest(recipient)
	assert.Equal(t, "friendships_changed", recipientSocket.ReadEvent())

	senderSocket := sender.SubscribeToEvents()
	recipient.AnswerFriendRequest(requestID, "accepted").RequireStatus(200)
	assert.Equal(t, "friendships_changed", senderSocket.ReadEvent())
}

func TestSharingAndUnsharingNotifyARecipientOnAnotherInstance(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	socket := friend.WithServer(server.StartSecondInstance()).SubscribeToEvents()

	rideID := owner.ShareRide(friend)
	assert.Equal(t, "shared_rides_changed", socket.ReadEvent())

	owner.Delete("/shared-rides/" + rideID).RequireStatus(204)
	assert.Equal(t, "shared_rides_changed", socket.ReadEvent())
}

func TestAccountDeletionNotifiesFriends(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	// A new instance cannot deliver a late event of the set-up.
	socket := friend.WithServer(server.StartSecondInstance()).SubscribeToEvents()

	owner.Delete("/account").RequireStatus(204)

	assert.Equal(t, []string{"friendships_changed", "shared_rides_changed"}, []string{socket.ReadEvent(), socket.ReadEvent()})
}

func TestStrangerReceivesNoEvents(t *testing.T) {
	server := apitest.Start(t)
	stranger := server.CreateRider("stranger")
	socket := stranger.SubscribeToEvents()

	owner, friend, _ := server.CreateOwnerAndFriend()
	owner.ShareRide(friend)

	// Notifications arrive in commit order, so any event would precede this close.
	stranger.Post("/auth/signout", nil).RequireStatus(204)
	assert.Equal(t, apitest.CloseUnauthorized, socket.ReadCloseCode())
}

func TestSignOutClosesOnlyThatSessionsWebsocketOnAnyInstance(t *testing.T) {
	server := apitest.Start(t)
	first := server.CreateRider("rider")
	firstSocket := first.WithServer(server.StartSecondInstance()).SubscribeToEvents()
	secondSocket := server.SignIn("rider").SubscribeToEvents()

	first.Post("/auth/signout", nil).RequireStatus(204)
	server.CreateRider("sender").CreateFriendRequest(first)

	assert.Equal(t, apitest.CloseUnauthorized, firstSocket.ReadCloseCode())
	assert.Equal(t, "friendships_changed", secondSocket.ReadEvent())
}

func TestAccountDeletionClosesItsWebsockets(t *testing.T) {
	rider := apitest.Start(t).CreateRider("rider")
	socket := rider.SubscribeToEvents()

	rider.Delete("/account").RequireStatus(204)

	assert.Equal(t, apitest.CloseUnauthorized, socket.ReadCloseCode())
}

func TestMissingAndRevokedTokensAreRefused(t *testing.T) {
	server := apitest.Start(t)
	rider := server.CreateRider("rider")
	rider.SubscribeToEvents()
	rider.Post("/auth/signout", nil).RequireStatus(204)

	assert.Equal(t, apitest.CloseUnauthorized, server.NewClient().DialEvents().ReadCloseCode())
	assert.Equal(t, apitest.CloseUnauthorized, rider.DialEvents().ReadCloseCode())
}

func TestAcceptsTheOriginThatReactNativeSends(t *testing.T) {
	server := apitest.Start(t)
	rider := server.CreateRider("rider")
	rider.SubscribeToEvents()

	assert.Equal(t, "ready", rider.WithHeader("Origin", server.URL).DialEvents().ReadEvent())
}
