// Package friendship implements friend requests and friend lists. A pair of accounts has at most
// one row. A declined row stays, so that its sender cannot ask again.
package friendship

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tornante.app/server/internal/account"
	"tornante.app/server/internal/api"
	"tornante.app/server/internal/events"
)

const (
	statePending  = "pending"
	stateAccepted = "accepted"
	stateDeclined = "declined"
)

// A relation is a state as one of the two accounts sees it.
const (
	relationFriend   = "friend"
	relationIncoming = "incoming"
	relationOutgoing = "outgoing"
	relationDeclined = "declined"
)

// Friendship is a row of friendships.
type Friendship struct {
	ID         uuid.UUID
	FromUserID uuid.UUID
	ToUserID   uuid.UUID
	State      string
	CreatedAt  time.Time
	// CounterpartHandle is joined by selectForCaller.
	CounterpartHandle string `gorm:"->"`
}

type friendshipResponse struct {
	ID         uuid.UUID    `json:"id"`
	FromUserID uuid.UUID    `json:"fromUserId"`
	ToUserID   uuid.UUID    `json:"toUserId"`
	State      string       `json:"state"`
	Relation   string       `json:"relation"`
	User       account.User `json:"user"`
	CreatedAt  int64        `json:"createdAt"`
}

// LockAccepted returns the accepted friendships between callerID and counterpartIDs, and keeps
// them from being deleted until tx ends.
func LockAccepted(tx *gorm.DB, callerID uuid.UUID, counterpartIDs []uuid.UUID) ([]Friendship, error) {
	var friendships []Friendship
	err := selectForCaller(tx, callerID).Clauses(buildRowLock("KEY SHARE")).
		Where("state = ? AND counterpart.id IN ?", stateAccepted, counterpartIDs).Find(&friendships).Error
	if err != nil {
		return nil, fmt.Errorf("lock accepted friendships: %w", err)
	}
	return friendships, nil
}

// GetCounterpart returns the rider who is not callerID.
func (f Friendship) GetCounterpart(callerID uuid.UUID) account.User {
	if f.FromUserID == callerID {
		return account.User{ID: f.ToUserID, Handle: f.CounterpartHandle}
	}
	return account.User{ID: f.FromUserID, Handle: f.CounterpartHandle}
}

// Cursor returns the row's sort key.
func (f Friendship) Cursor() api.Cursor {
	return api.Cursor{CreatedAt: f.CreatedAt, ID: f.ID}
}

func (f Friendship) getRelation(callerID uuid.UUID) string {
	switch {
	case f.State == stateAccepted:
		return relationFriend
	case f.State == stateDeclined:
		return relationDeclined
	case f.ToUserID == callerID:
		return relationIncoming
	default:
		return relationOutgoing
	}
}

func (f Friendship) toResponse(callerID uuid.UUID) friendshipResponse {
	return friendshipResponse{
		ID: f.ID, FromUserID: f.FromUserID, ToUserID: f.ToUserID, State: f.State,
		Relation: f.getRelation(callerID), User: f.GetCounterpart(callerID), CreatedAt: f.CreatedAt.UnixMilli(),
	}
}

func (f Friendship) publishEvents(tx *gorm.DB, eventTypes ...events.Type) error {
	return events.Publish(tx, []uuid.UUID{f.FromUserID, f.ToUserID}, eventTypes...)
}

func (f *Friendship) updateState(tx *gorm.DB, state string) error {
	if err := tx.Model(f).Update("state", state).Error; err != nil {
		return fmt.Errorf("set friendship state to %s: %w", state, err)
	}
	return f.publishEvents(tx, events.FriendshipsChanged)
}

// selectForCaller selects the rows that callerID is part of, with the other account as counterpart.
func selectForCaller(db *gorm.DB, callerID uuid.UUID) *gorm.DB {
	return db.Model(&Friendship{}).
		Select("friendships.*, counterpart.handle AS counterpart_handle").
		Joins("JOIN accounts counterpart ON counterpart.id = CASE WHEN from_user_id = ? THEN to_user_id ELSE from_user_id END", callerID).
		Where("from_user_id = ? OR to_user_id = ?", callerID, callerID)
}

// lockForCaller returns the caller's row that matches condition, or api.ErrNotFound.
func lockForCaller(tx *gorm.DB, callerID uuid.UUID, condition string, id uuid.UUID) (Friendship, error) {
	var found Friendship
	result := selectForCaller(tx, callerID).Clauses(buildRowLock(clause.LockingStrengthUpdate)).Where(condition, id).Find(&found)
	if result.Error != nil {
		return Friendship{}, fmt.Errorf("lock friendship: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Friendship{}, api.ErrNotFound
	}
	return found, nil
}

func buildRowLock(strength string) clause.Locking {
	return clause.Locking{Strength: strength, Table: clause.Table{Name: clause.CurrentTable}}
}
