package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tornante.app/server/internal/apitest"
)

func TestDeletingAnAccountRemovesAllThatItOwns(t *testing.T) {
	server, mailbox := startWithMail(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	owner.ShareRide(friend)
	setEmail(owner, "owner@example.com").RequireStatus(200)
	mailbox.ReceiveMessage()

	owner.Delete("/account").RequireStatus(204)

	for table, expectedCount := range map[string]int{
		"accounts": 1, "sessions": 1, "verification_codes": 0, "friendships": 0,
		"shared_rides": 0, "shared_ride_contents": 0, "shared_ride_grants": 0,
	} {
		assert.Equal(t, expectedCount, server.CountRows(table), table)
	}
}

func TestDeletingAnAccountRevokesEverySession(t *testing.T) {
	server := apitest.Start(t)
	first := server.CreateRider("rider")
	second := server.SignIn("rider")

	first.Delete("/account").RequireStatus(204)

	second.Get("/account").RequireError(401, "unauthorized")
}

func TestDeletingARecipientKeepsTheOwnersShare(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	rideID := owner.ShareRide(friend)

	friend.Delete("/account").RequireStatus(204)

	assert.Equal(t, "[]", owner.Get("/shared-rides/"+rideID).RequireStatus(200).Get("recipients").Raw)
}
