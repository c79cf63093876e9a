package sharedride_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
)

type object = apitest.Object

func encodeJSON(t *testing.T, value any) string {
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return string(data)
}

func listFeedIDs(client apitest.Client) []string {
	return client.Get("/friends/rides").RequireStatus(200).GetStrings("items.#.id")
}

func TestRecipientReadsExactlyWhatWasUploaded(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	owner.Post("/shared-rides", upload).RequireStatus(201)

	ride := friend.Get("/shared-rides/" + upload["id"].(string)).RequireStatus(200)

	upload["summary"].(object)["cornerCount"] = 1
	for _, field := range []string{"summary", "track", "corners"} {
		assert.JSONEq(t, encodeJSON(t, upload[field]), ride.Get(field).Raw, field)
	}
}

func TestFeedCarriesTheOwnerAndSummaryButNoTrack(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	owner.ShareRide(friend)

	item := friend.Get("/friends/rides").RequireStatus(200).Get("items.0")

	assert.Equal(t, "owner", item.Get("owner.handle").Str)
	assert.EqualValues(t, 1, item.Get("summary.cornerCount").Int())
	assert.False(t, item.Get("track").Exists())
}

func TestOnlyTheOwnerSeesTheRecipients(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	another := server.CreateRider("another")
	another.CreateFriendship(owner)
	rideID := owner.ShareRide(friend, another)

	assert.Equal(t, []string{"another", "friend"}, owner.Get("/shared-rides").GetStrings("items.0.recipients.#.handle"))
	assert.Equal(t, []string{another.ID, friend.ID}, owner.Get("/shared-rides/"+rideID).GetStrings("recipients.#.id"))
	assert.False(t, friend.Get("/shared-rides/"+rideID).RequireStatus(200).Get("recipients").Exists())
}

func TestFriendWhoWasNotChosenHasNoAccess(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	another := server.CreateRider("another")
	owner.CreateFriendship(another)

	rideID := owner.ShareRide(friend)

	another.Get("/shared-rides/"+rideID).RequireError(404, "not_found")
	assert.Empty(t, listFeedIDs(another))
}

func TestEveryRecipientMustBeAnAcceptedFriend(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	pending := server.CreateRider("pending")
	owner.CreateFriendRequest(pending)

	for _, recipient := range []apitest.Client{pending, server.CreateRider("stranger"), owner} {
		owner.Post("/shared-rides", apitest.BuildUpload(friend, recipient)).RequireError(403, "recipient_not_friend")
	}

	assert.Zero(t, server.CountRows("shared_rides"))
}

func TestRemovingAFriendEndsAccessBothWaysPermanently(t *testing.T) {
	owner, friend, friendshipID := apitest.Start(t).CreateOwnerAndFriend()
	ownerRideID, friendRideID := owner.ShareRide(friend), friend.ShareRide(owner)

	friend.Delete("/friendships/" + friendshipID).RequireStatus(204)
	owner.CreateFriendship(friend)

	friend.Get("/shared-rides/" + ownerRideID).RequireStatus(404)
	owner.Get("/shared-rides/" + friendRideID).RequireStatus(404)
	assert.Empty(t, listFeedIDs(owner))
	assert.Empty(t, listFeedIDs(friend))
}

// sendDuringUpload sends a request while the upload's transaction is open and has passed its
// friendship check, and returns both statuses.
func sendDuringUpload(server *apitest.Server, owner apitest.Client, upload object, sendRequest func() apitest.Response) []int {
	releaseLock := server.LockTable("shared_ride_contents")
	uploadResponses := server.StartBlockedRequest(func() apitest.Response { return owner.Post("/shared-rides", upload) })
	otherResponses := server.StartBlockedRequest(sendRequest)
	releaseLock()
	return []int{(<-uploadResponses).Status, (<-otherResponses).Status}
}

func TestRemovingAFriendDuringAnUploadLeavesNoAccess(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, friendshipID := server.CreateOwnerAndFriend()

	statuses := sendDuringUpload(server, owner, apitest.BuildUpload(friend), func() apitest.Response {
		return friend.Delete("/friendships/" + friendshipID)
	})

	assert.Equal(t, []int{201, 204}, statuses)
	assert.Empty(t, listFeedIDs(friend))
}

func TestDeletingAShareDuringItsUploadLeavesNoShare(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)

	statuses := sendDuringUpload(server, owner, upload, func() apitest.Response {
		return owner.Delete("/shared-rides/" + upload["id"].(string))
	})

	assert.Equal(t, []int{201, 204}, statuses)
	assert.Empty(t, listFeedIDs(friend))
}

func TestDeletingTheOwnerDuringAnUploadLeavesNoShare(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()

	statuses := sendDuringUpload(server, owner, apitest.BuildUpload(friend), func() apitest.Response { return owner.Delete("/account") })

	assert.Equal(t, []int{201, 204}, statuses)
	assert.Zero(t, server.CountRows("shared_rides"))
}

func TestDeletingTheRecipientDuringAnUploadLeavesNoGrant(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()

	statuses := sendDuringUpload(server, owner, apitest.BuildUpload(friend), func() apitest.Response { return friend.Delete("/account") })

	assert.Equal(t, []int{201, 204}, statuses)
	assert.Zero(t, server.CountRows("shared_ride_grants"))
}

func TestConcurrentRetriesCreateOneShare(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	sendUpload := func() apitest.Response { return owner.Post("/shared-rides", upload) }

	assert.ElementsMatch(t, []int{201, 200, 200}, apitest.SendConcurrently(sendUpload, sendUpload, sendUpload))
	assert.Len(t, listFeedIDs(friend), 1)
}

func TestRetryAfterBefriendingAgainDoesNotRestoreAccess(t *testing.T) {
	owner, friend, friendshipID := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	owner.Post("/shared-rides", upload).RequireStatus(201)
	owner.Delete("/friendships/" + friendshipID).RequireStatus(204)
	owner.CreateFriendship(friend)

	owner.Post("/shared-rides", upload).RequireStatus(200)

	assert.Empty(t, listFeedIDs(friend))
}

func TestDifferentUploadWithAUsedIDIsRefused(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	owner.Post("/shared-rides", upload).RequireStatus(201)

	upload["corners"] = []object{}

	owner.Post("/shared-rides", upload).RequireError(409, "share_id_conflict")
}

func TestAnotherAccountCannotOverwriteAShare(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(owner)

	upload["id"] = owner.ShareRide(friend)

	friend.Post("/shared-rides", upload).RequireError(409, "share_id_conflict")
}

func TestDeletingAShareRemovesItForTheRecipient(t *testing.T) {
	server := apitest.Start(t)
	owner, friend, _ := server.CreateOwnerAndFriend()
	rideID := owner.ShareRide(friend)

	owner.Delete("/shared-rides/" + rideID).RequireStatus(204)

	assert.Empty(t, listFeedIDs(friend))
	assert.Zero(t, server.CountRows("shared_ride_contents"))
}

func TestMalformedIDIsNotFound(t *testing.T) {
	apitest.Start(t).CreateRider("rider").Get("/shared-rides/not-a-uuid").RequireError(404, "not_found")
}

func TestListsPageNewestFirst(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	var expectedIDs []string
	for range 5 {
		expectedIDs = append([]string{owner.ShareRide(friend)}, expectedIDs...)
	}

	assert.Equal(t, expectedIDs, friend.CollectPages("/friends/rides?limit=2"))
	assert.Equal(t, expectedIDs, owner.CollectPages("/shared-rides?limit=2"))
}

func TestNewShareDoesNotShiftTheNextPage(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	oldestID := owner.ShareRide(friend)
	owner.ShareRide(friend)
	cursor := friend.Get("/friends/rides?limit=1").Get("nextCursor").Str

	owner.ShareRide(friend)

	assert.Equal(t, []string{oldestID}, friend.Get("/friends/rides?cursor="+cursor).GetStrings("items.#.id"))
}

func TestQueryCountDoesNotGrowWithThePage(t *testing.T) {
	server := apitest.Start(t)
	rider := server.CreateRider("rider")
	for index := range 5 {
		friend := server.CreateRider(fmt.Sprintf("friend%d", index))
		rider.CreateFriendship(friend)
		rider.ShareRide(friend)
		friend.ShareRide(rider)
	}

	// One query checks the session and one reads the page. Own shares need one more for recipients.
	for path, expectedCount := range map[string]int64{"/friends/rides": 2, "/friendships": 2, "/users?handle=friend": 2, "/shared-rides": 3} {
		server.QueryCount.Store(0)

		assert.Len(t, rider.Get(path).GetStrings("items.#.id"), 5, path)
		assert.Equal(t, expectedCount, server.QueryCount.Load(), path)
	}
}

func TestStorageLimitsRefuseAShareUntilAnotherIsDeleted(t *testing.T) {
	for name, option := range map[string]apitest.Option{
		"count": func(settings *config.Config) { settings.MaxShareCount = 1 },
		// The track and corners of BuildUpload take about 270 bytes.
		"bytes": func(settings *config.Config) { settings.MaxStorageBytes = 400 },
	} {
		t.Run(name, func(t *testing.T) {
			owner, friend, _ := apitest.Start(t, option).CreateOwnerAndFriend()
			rideID := owner.ShareRide(friend)

			owner.Post("/shared-rides", apitest.BuildUpload(friend)).RequireError(409, "storage_limit_reached")

			owner.Delete("/shared-rides/" + rideID).RequireStatus(204)
			owner.Post("/shared-rides", apitest.BuildUpload(friend)).RequireStatus(201)
		})
	}
}
