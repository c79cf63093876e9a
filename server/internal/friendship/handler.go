package friendship

import (
	"fmt"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
)

// Handler serves the friendship routes.
type Handler struct {
	DB             *gorm.DB
	Sessions       *session.Manager
	MaxFriendCount int64
}

// RegisterRoutes adds the /friendships routes.
func (h *Handler) RegisterRoutes(router fiber.Router) {
	router.Get("/friendships", h.Sessions.Require, h.listFriendships)
	router.Post("/friendships", h.Sessions.Require, h.createFriendship)
	router.Patch("/friendships/:id", h.Sessions.Require, h.answerFriendship)
	router.Delete("/friendships/:id", h.Sessions.Require, h.deleteFriendship)
}

func (h *Handler) listFriendships(c *fiber.Ctx) error {
	pageRequest, err := api.ParsePageRequest(c)
	if err != nil {
		return err
	}
	callerID := session.GetCurrent(c).AccountID
	query := selectForCaller(h.DB.WithContext(c.UserContext()), callerID)
	switch c.Query("relation") {
	case "":
		query = query.Where("state <> ?", stateDeclined)
	case relationFriend:
		query = query.Where("state = ?", stateAccepted)
	case relationIncoming:
		query = query.Where("state = ? AND to_user_id = ?", statePending, callerID)
	case relationOutgoing:
		query = query.Where("state = ? AND from_user_id = ?", statePending, callerID)
	default:
		return api.NewInvalidError("relation", api.UnreadableMessage)
	}
	var rows []Friendship
	if err := query.Scopes(pageRequest.BuildScope("friendships.created_at", "friendships.id")).Find(&rows).Error; err != nil {
		return fmt.Errorf("list friendships: %w", err)
	}
	return c.JSON(api.NewPage(pageRequest, rows, func(row Friendship) friendshipResponse { return row.toResponse(callerID) }))
}

func (h *Handler) createFriendship(c *fiber.Ctx) error {
	var request struct {
		ToUserID string `json:"toUserId"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	recipientID, err := api.ParseFieldID(request.ToUserID, "toUserId")
	if err != nil {
		return err
	}
	callerID := session.GetCurrent(c).AccountID
	if recipientID == callerID {
		return errSelfRequest
	}
	var result Friendship
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		result, err = h.sendRequest(tx, callerID, recipientID)
		return err
	})
	if err != nil {
		return fmt.Errorf("send friend request: %w", err)
	}
	if result.State == statePending {
		c.Status(fiber.StatusCreated)
	}
	return c.JSON(result.toResponse(callerID))
}

func (h *Handler) answerFriendship(c *fiber.Ctx) error {
	id, err := api.ParsePathID(c)
	if err != nil {
		return err
	}
	var request struct {
		State string `json:"state"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	if request.State != stateAccepted && request.State != stateDeclined {
		return api.NewInvalidError("state", "Accept or decline the request.")
	}
	callerID := session.GetCurrent(c).AccountID
	var result Friendship
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		result, err = h.answerRequest(tx, callerID, id, request.State)
		return err
	})
	if err != nil {
		return fmt.Errorf("answer friend request: %w", err)
	}
	return c.JSON(result.toResponse(callerID))
}

func (h *Handler) deleteFriendship(c *fiber.Ctx) error {
	id, err := api.ParsePathID(c)
	if err != nil {
		return err
	}
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		return removeFriendship(tx, session.GetCurrent(c).AccountID, id)
	})
	if err != nil {
		return fmt.Errorf("remove friendship: %w", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}
