package friendship

import (
	"errors"
	"fmt"
	"slices"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tornante.app/server/internal/account"
	"tornante.app/server/internal/api"
	"tornante.app/server/internal/events"
)

var (
	errSelfRequest      = api.NewFieldError(fiber.StatusBadRequest, "self_request", "toUserId", "You cannot add yourself as a friend.")
	errUnknownRider     = api.NewFieldError(fiber.StatusNotFound, "not_found", "toUserId", "That rider no longer has an account.")
	errAlreadyFriends   = api.NewError(fiber.StatusConflict, "already_friends", "You are already friends.")
	errAlreadyRequested = api.NewError(fiber.StatusConflict, "already_requested", "You have already sent this rider a request.")
	errRequestDeclined  = api.NewError(fiber.StatusConflict, "request_declined", "You cannot send this rider another request. They can still send you one.")
	errNotRecipient     = api.NewError(fiber.StatusForbidden, "not_recipient", "Only the rider you asked can answer this request.")
	errAlreadyAnswered  = api.NewError(fiber.StatusConflict, "already_answered", "You have already answered this request.")
)

// sendRequest creates a pending request, or accepts the one that the recipient has already sent.
func (h *Handler) sendRequest(tx *gorm.DB, callerID, recipientID uuid.UUID) (Friendship, error) {
	recipient, err := lockPair(tx, callerID, recipientID)
	if err != nil {
		return Friendship{}, err
	}
	existing, err := lockForCaller(tx, callerID, "counterpart.id = ?", recipientID)
	switch {
	case errors.Is(err, api.ErrNotFound):
		return h.insertRequest(tx, callerID, recipient)
	case err != nil:
		return Friendship{}, err
	}

	switch existing.getRelation(callerID) {
	case relationFriend:
		return Friendship{}, errAlreadyFriends
	case relationOutgoing:
		return Friendship{}, errAlreadyRequested
	case relationIncoming:
		return h.acceptRequest(tx, existing)
	}
	if existing.FromUserID == callerID {
		return Friendship{}, errRequestDeclined
	}
	// The caller declined earlier and now asks, which replaces the declined row.
	if err := tx.Delete(&existing).Error; err != nil {
		return Friendship{}, err
	}
	return h.insertRequest(tx, callerID, recipient)
}

// lockPair serialises crossing requests, and returns the recipient. The order prevents a deadlock.
func lockPair(tx *gorm.DB, callerID, recipientID uuid.UUID) (account.Account, error) {
	var accounts []account.Account
	if err := tx.Scopes(account.LockRows).Order("id").Find(&accounts, "id IN ?", []uuid.UUID{callerID, recipientID}).Error; err != nil {
		return account.Account{}, fmt.Errorf("lock accounts: %w", err)
	}
	recipientIndex := slices.IndexFunc(accounts, func(locked account.Account) bool { return locked.ID == recipientID })
	if recipientIndex < 0 {
		return account.Account{}, errUnknownRider
	}
	if len(accounts) < 2 {
		return account.Account{}, api.ErrUnauthorized
	}
	return accounts[recipientIndex], nil
}

func (h *Handler) insertRequest(tx *gorm.DB, callerID uuid.UUID, recipient account.Account) (Friendship, error) {
	if err := h.checkFriendLimit(tx, callerID); err != nil {
		return Friendship{}, err
	}
	created := Friendship{ID: uuid.New(), FromUserID: callerID, ToUserID: recipient.ID, State: statePending, CounterpartHandle: recipient.Handle}
	if err := tx.Create(&created).Error; err != nil {
		return Friendship{}, err
	}
	return created, created.publishEvents(tx, events.FriendshipsChanged)
}

func (h *Handler) answerRequest(tx *gorm.DB, callerID, id uuid.UUID, state string) (Friendship, error) {
	if _, err := account.LockCaller(tx, callerID); err != nil {
		return Friendship{}, err
	}
	request, err := lockForCaller(tx, callerID, "friendships.id = ?", id)
	switch {
	case err != nil:
		return Friendship{}, err
	case request.ToUserID != callerID:
		return Friendship{}, errNotRecipient
	case request.State == state:
		return request, nil
	case request.State != statePending:
		return Friendship{}, errAlreadyAnswered
	case state == stateAccepted:
		return h.acceptRequest(tx, request)
	}
	err = request.updateState(tx, stateDeclined)
	return request, err
}

func (h *Handler) acceptRequest(tx *gorm.DB, request Friendship) (Friendship, error) {
	if err := h.checkFriendLimit(tx, request.ToUserID); err != nil {
		return Friendship{}, err
	}
	err := request.updateState(tx, stateAccepted)
	return request, err
}

func removeFriendship(tx *gorm.DB, callerID, id uuid.UUID) error {
	found, err := lockForCaller(tx, callerID, "friendships.id = ?", id)
	if err != nil {
		return err
	}
	switch found.getRelation(callerID) {
	case relationDeclined:
		return api.ErrNotFound
	case relationIncoming:
		return found.updateState(tx, stateDeclined)
	}
	// The foreign key of shared_ride_grants cascades, which ends access in both directions.
	if err := tx.Delete(&found).Error; err != nil {
		return err
	}
	return found.publishEvents(tx, events.FriendshipsChanged, events.SharedRidesChanged)
}

// checkFriendLimit ignores incoming requests, so that strangers cannot use up an account's limit.
func (h *Handler) checkFriendLimit(tx *gorm.DB, accountID uuid.UUID) error {
	var friendCount int64
	err := tx.Model(&Friendship{}).
		Where("from_user_id = ? AND state <> ?", accountID, stateDeclined).
		Or("to_user_id = ? AND state = ?", accountID, stateAccepted).
		Count(&friendCount).Error
	if err != nil {
		return fmt.Errorf("count friendships: %w", err)
	}
	if friendCount >= h.MaxFriendCount {
		return api.NewError(fiber.StatusConflict, "friend_limit_reached",
			fmt.Sprintf("You can have up to %d friends and sent requests. Remove one first.", h.MaxFriendCount))
	}
	return nil
}
