// Package sharedride stores the trimmed rides that riders share, and decides who may read them.
package sharedride

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tornante.app/server/internal/account"
	"tornante.app/server/internal/api"
)

// formatVersion is the version of the stored summary, track and corners JSON.
const formatVersion = 1

type sharedRide struct {
	ID            uuid.UUID
	OwnerID       uuid.UUID
	FormatVersion int
	Summary       []byte
	SizeBytes     int64
	CreatedAt     time.Time
	// OwnerHandle is joined by selectRides.
	OwnerHandle string `gorm:"->"`
}

type sharedRideContent struct {
	SharedRideID uuid.UUID
	UploadHash   []byte
	Track        []byte
	Corners      []byte
}

// sharedRideGrant lets one recipient read one ride for as long as the friendship row exists.
type sharedRideGrant struct {
	SharedRideID uuid.UUID
	RecipientID  uuid.UUID
	FriendshipID uuid.UUID
	CreatedAt    time.Time
}

type storedSummary struct {
	rideSummary
	CornerCount int `json:"cornerCount"`
}

// rideResponse omits the fields that are nil: Recipients is for the owner, and lists carry no content.
type rideResponse struct {
	ID         uuid.UUID       `json:"id"`
	Owner      account.User    `json:"owner"`
	Summary    json.RawMessage `json:"summary"`
	CreatedAt  int64           `json:"createdAt"`
	Recipients []account.User  `json:"recipients,omitzero"`
	Track      json.RawMessage `json:"track,omitzero"`
	Corners    json.RawMessage `json:"corners,omitzero"`
}

// Cursor returns the row's sort key.
func (r sharedRide) Cursor() api.Cursor {
	return api.Cursor{CreatedAt: r.CreatedAt, ID: r.ID}
}

func (r sharedRide) toResponse() rideResponse {
	return rideResponse{
		ID:        r.ID,
		Owner:     account.User{ID: r.OwnerID, Handle: r.OwnerHandle},
		Summary:   r.Summary,
		CreatedAt: r.CreatedAt.UnixMilli(),
	}
}

func selectRides(db *gorm.DB) *gorm.DB {
	return db.Model(&sharedRide{}).
		Select("shared_rides.id, owner_id, summary, shared_rides.created_at, owners.handle AS owner_handle").
		Joins("JOIN accounts owners ON owners.id = shared_rides.owner_id")
}

// addRecipients sets Recipients on all of rides with one query.
func addRecipients(db *gorm.DB, rides []rideResponse) error {
	ridesByID := make(map[uuid.UUID]*rideResponse, len(rides))
	rideIDs := make([]uuid.UUID, len(rides))
	for index := range rides {
		ride := &rides[index]
		ride.Recipients = []account.User{}
		ridesByID[ride.ID], rideIDs[index] = ride, ride.ID
	}
	var rows []struct {
		SharedRideID uuid.UUID
		account.User
	}
	err := db.Model(&sharedRideGrant{}).
		Select("shared_ride_id, accounts.id, accounts.handle").
		Joins("JOIN accounts ON accounts.id = recipient_id").
		Where("shared_ride_id IN ?", rideIDs).Order("accounts.handle_key").Find(&rows).Error
	if err != nil {
		return fmt.Errorf("select recipients: %w", err)
	}
	for _, row := range rows {
		ride := ridesByID[row.SharedRideID]
		ride.Recipients = append(ride.Recipients, row.User)
	}
	return nil
}

func buildOwnerResponse(db *gorm.DB, ride sharedRide) (rideResponse, error) {
	responses := []rideResponse{ride.toResponse()}
	err := addRecipients(db, responses)
	return responses[0], err
}
