// Package events tells signed-in apps over a websocket that their data changed. PostgreSQL's
// LISTEN/NOTIFY carries each event to every instance.
package events

import (
	"fmt"

	"gorm.io/gorm"
)

const channelName = "tornante_events"

// Type is the type field of a websocket message.
type Type string

const (
	FriendshipsChanged Type = "friendships_changed"
	SharedRidesChanged Type = "shared_rides_changed"
	// SessionsRevoked is not forwarded: it makes the account's websockets recheck their sessions.
	SessionsRevoked Type = "sessions_revoked"

	subscriptionReady Type = "ready"
)

// Publish notifies accounts when tx commits. accountIDs is a UUID, a slice of them or a subquery.
func Publish(tx *gorm.DB, accountIDs any, eventTypes ...Type) error {
	for _, eventType := range eventTypes {
		err := tx.Exec("SELECT pg_notify(?, id::text || ' ' || ?) FROM accounts WHERE id IN (?)",
			channelName, string(eventType), accountIDs).Error
		if err != nil {
			return fmt.Errorf("publish %s: %w", eventType, err)
		}
	}
	return nil
}
