package sharedride

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tornante.app/server/internal/account"
	"tornante.app/server/internal/api"
	"tornante.app/server/internal/events"
	"tornante.app/server/internal/friendship"
)

var (
	errIDConflict = api.NewFieldError(fiber.StatusConflict, "share_id_conflict", "id",
		"An earlier attempt was already shared with different details. Check your shared rides, then share it again.")
	errRecipientNotFriend = api.NewFieldError(fiber.StatusForbidden, "recipient_not_friend", "recipientIds",
		"You can share only with friends, and someone you chose is not on your friend list.")
	errStorageLimit = api.NewError(fiber.StatusConflict, "storage_limit_reached",
		"You have no room left for shared rides. Withdraw some older shares, then try again.")
)

// encodedUpload is an upload in its stored form.
type encodedUpload struct {
	recipientIDs []uuid.UUID
	summary      []byte
	content      sharedRideContent
}

// encodeForStorage re-encodes the validated values, so that nothing else from the request is stored.
func (u upload) encodeForStorage() (encodedUpload, error) {
	summary, summaryErr := json.Marshal(storedSummary{rideSummary: u.Summary, CornerCount: len(u.Corners)})
	track, trackErr := json.Marshal(u.Track)
	corners, cornersErr := json.Marshal(u.Corners)
	if err := errors.Join(summaryErr, trackErr, cornersErr); err != nil {
		return encodedUpload{}, fmt.Errorf("encode upload: %w", err)
	}
	digest := sha256.New()
	fmt.Fprintf(digest, "%s%s%s%s", u.RecipientIDs, summary, track, corners)
	content := sharedRideContent{SharedRideID: u.ID, UploadHash: digest.Sum(nil), Track: track, Corners: corners}
	return encodedUpload{recipientIDs: u.RecipientIDs, summary: summary, content: content}, nil
}

// storeUpload returns the stored ride, and false if the same upload was stored before.
func (h *Handler) storeUpload(tx *gorm.DB, ownerID uuid.UUID, input encodedUpload) (sharedRide, bool, error) {
	// The lock makes concurrent retries and the storage check run one at a time.
	owner, err := account.LockCaller(tx, ownerID)
	if err != nil {
		return sharedRide{}, false, err
	}
	existing, err := findSameUpload(tx, ownerID, input.content)
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return existing, false, err
	}

	friendships, err := friendship.LockAccepted(tx, ownerID, input.recipientIDs)
	if err != nil {
		return sharedRide{}, false, err
	}
	if len(friendships) != len(input.recipientIDs) {
		return sharedRide{}, false, errRecipientNotFriend
	}
	ride := sharedRide{
		ID: input.content.SharedRideID, OwnerID: ownerID, OwnerHandle: owner.Handle, CreatedAt: tx.NowFunc(),
		FormatVersion: formatVersion, Summary: input.summary, SizeBytes: int64(len(input.content.Track) + len(input.content.Corners)),
	}
	if err := h.checkStorageLimit(tx, ride); err != nil {
		return sharedRide{}, false, err
	}
	if err := insertRide(tx, ride, input.content, friendships); err != nil {
		return sharedRide{}, false, err
	}
	return ride, true, events.Publish(tx, append([]uuid.UUID{ownerID}, input.recipientIDs...), events.SharedRidesChanged)
}

// findSameUpload returns gorm.ErrRecordNotFound if the owner has no ride with this id.
func findSameUpload(tx *gorm.DB, ownerID uuid.UUID, content sharedRideContent) (sharedRide, error) {
	var ride sharedRide
	if err := selectRides(tx).Take(&ride, "shared_rides.id = ? AND owner_id = ?", content.SharedRideID, ownerID).Error; err != nil {
		return sharedRide{}, err
	}
	var stored sharedRideContent
	if err := tx.Select("upload_hash").Take(&stored, "shared_ride_id = ?", ride.ID).Error; err != nil {
		return sharedRide{}, err
	}
	if !bytes.Equal(stored.UploadHash, content.UploadHash) {
		return sharedRide{}, errIDConflict
	}
	return ride, nil
}

func (h *Handler) checkStorageLimit(tx *gorm.DB, ride sharedRide) error {
	var usage struct{ ShareCount, UsedBytes int64 }
	err := tx.Model(&sharedRide{}).Select("count(*) AS share_count, coalesce(sum(size_bytes), 0) AS used_bytes").
		Where("owner_id = ?", ride.OwnerID).Find(&usage).Error
	if err != nil {
		return fmt.Errorf("sum storage: %w", err)
	}
	if usage.ShareCount >= h.MaxShareCount || usage.UsedBytes+ride.SizeBytes > h.MaxStorageBytes {
		return errStorageLimit
	}
	return nil
}

func insertRide(tx *gorm.DB, ride sharedRide, content sharedRideContent, friendships []friendship.Friendship) error {
	err := tx.Create(&ride).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errIDConflict
	}
	if err != nil {
		return fmt.Errorf("insert ride: %w", err)
	}
	if err := tx.Create(&content).Error; err != nil {
		return fmt.Errorf("insert content: %w", err)
	}
	grants := make([]sharedRideGrant, len(friendships))
	for index, accepted := range friendships {
		grants[index] = sharedRideGrant{
			SharedRideID: ride.ID, RecipientID: accepted.GetCounterpart(ride.OwnerID).ID, FriendshipID: accepted.ID, CreatedAt: ride.CreatedAt,
		}
	}
	if err := tx.Create(&grants).Error; err != nil {
		return fmt.Errorf("insert grants: %w", err)
	}
	return nil
}

func removeRide(tx *gorm.DB, ownerID, id uuid.UUID) error {
	// Without the lock, a deletion would miss an uncommitted upload of the same id.
	if _, err := account.LockCaller(tx, ownerID); err != nil {
		return err
	}
	var recipientIDs []uuid.UUID
	if err := tx.Model(&sharedRideGrant{}).Where("shared_ride_id = ?", id).Pluck("recipient_id", &recipientIDs).Error; err != nil {
		return err
	}
	result := tx.Delete(&sharedRide{}, "id = ? AND owner_id = ?", id, ownerID)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return api.ErrNotFound
	}
	return events.Publish(tx, append(recipientIDs, ownerID), events.SharedRidesChanged)
}
