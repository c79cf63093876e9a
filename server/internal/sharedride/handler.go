package sharedride

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
)

// UploadPath is the only path that takes a large body.
const UploadPath = "/shared-rides"

// Handler serves the shared-ride routes.
type Handler struct {
	DB              *gorm.DB
	Sessions        *session.Manager
	MaxShareCount   int64
	MaxStorageBytes int64
}

// RegisterRoutes adds the feed and the /shared-rides routes.
func (h *Handler) RegisterRoutes(router fiber.Router) {
	router.Get("/friends/rides", h.Sessions.Require, h.listFriendRides)
	router.Get("/shared-rides", h.Sessions.Require, h.listOwnRides)
	router.Post(UploadPath, h.Sessions.Require, h.createRide)
	router.Get("/shared-rides/:id", h.Sessions.Require, h.getRide)
	router.Delete("/shared-rides/:id", h.Sessions.Require, h.deleteRide)
}

func (h *Handler) listFriendRides(c *fiber.Ctx) error {
	pageRequest, err := api.ParsePageRequest(c)
	if err != nil {
		return err
	}
	var rides []sharedRide
	err = selectRides(h.DB.WithContext(c.UserContext())).
		Joins("JOIN shared_ride_grants grants ON grants.shared_ride_id = shared_rides.id").
		Where("grants.recipient_id = ?", session.GetCurrent(c).AccountID).
		Scopes(pageRequest.BuildScope("grants.created_at", "grants.shared_ride_id")).Find(&rides).Error
	if err != nil {
		return fmt.Errorf("list friends' rides: %w", err)
	}
	return c.JSON(api.NewPage(pageRequest, rides, sharedRide.toResponse))
}

func (h *Handler) listOwnRides(c *fiber.Ctx) error {
	pageRequest, err := api.ParsePageRequest(c)
	if err != nil {
		return err
	}
	db := h.DB.WithContext(c.UserContext())
	var rides []sharedRide
	err = selectRides(db).Where("owner_id = ?", session.GetCurrent(c).AccountID).
		Scopes(pageRequest.BuildScope("shared_rides.created_at", "shared_rides.id")).Find(&rides).Error
	if err != nil {
		return fmt.Errorf("list own rides: %w", err)
	}
	page := api.NewPage(pageRequest, rides, sharedRide.toResponse)
	if err := addRecipients(db, page.Items); err != nil {
		return err
	}
	return c.JSON(page)
}

func (h *Handler) createRide(c *fiber.Ctx) error {
	input, err := parseUpload(c)
	if err != nil {
		return err
	}
	encoded, err := input.encodeForStorage()
	if err != nil {
		return err
	}
	var response rideResponse
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		ride, isNew, err := h.storeUpload(tx, session.GetCurrent(c).AccountID, encoded)
		if err != nil {
			return err
		}
		if isNew {
			c.Status(fiber.StatusCreated)
		}
		response, err = buildOwnerResponse(tx, ride)
		return err
	})
	if err != nil {
		return fmt.Errorf("share ride: %w", err)
	}
	return c.JSON(response)
}

func (h *Handler) getRide(c *fiber.Ctx) error {
	id, err := api.ParsePathID(c)
	if err != nil {
		return err
	}
	response, err := readRide(h.DB.WithContext(c.UserContext()), session.GetCurrent(c).AccountID, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("read shared ride: %w", err)
	}
	return c.JSON(response)
}

// readRide returns gorm.ErrRecordNotFound unless callerID owns the ride or holds a grant for it.
func readRide(db *gorm.DB, callerID, id uuid.UUID) (rideResponse, error) {
	grant := db.Model(&sharedRideGrant{}).Where("shared_ride_id = ? AND recipient_id = ?", id, callerID)
	var ride sharedRide
	err := selectRides(db).Where("shared_rides.id = ?", id).Where("owner_id = ? OR EXISTS (?)", callerID, grant).Take(&ride).Error
	if err != nil {
		return rideResponse{}, err
	}
	var content sharedRideContent
	if err := db.Take(&content, "shared_ride_id = ?", id).Error; err != nil {
		return rideResponse{}, err
	}
	response := ride.toResponse()
	if ride.OwnerID == callerID {
		response, err = buildOwnerResponse(db, ride)
	}
	response.Track, response.Corners = content.Track, content.Corners
	return response, err
}

func (h *Handler) deleteRide(c *fiber.Ctx) error {
	id, err := api.ParsePathID(c)
	if err != nil {
		return err
	}
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		return removeRide(tx, session.GetCurrent(c).AccountID, id)
	})
	if err != nil {
		return fmt.Errorf("delete shared ride: %w", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}
