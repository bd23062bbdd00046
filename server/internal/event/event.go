// Package event delivers change notifications to users' connections in every
// API process, through one Redis channel.
package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"dohray/server/internal/database"
)

const (
	subscriberBufferSize = 64
	publishTimeout       = time.Second
)

// Type says what changed.
type Type string

// The event types. Ready means that events may have been missed.
const (
	Ready     Type = "ready"
	Heartbeat Type = "heartbeat"
	Job       Type = "job"
	Sheets    Type = "sheets"
	Account   Type = "account"
	Choir     Type = "choir"
)

// Event names a change. It carries no data: receivers read the current state.
type Event struct {
	Type  Type      `json:"type"`
	JobID uuid.UUID `json:"jobId,omitzero"`
}

type envelope struct {
	Event   Event       `json:"event"`
	UserIDs []uuid.UUID `json:"userIds"`
}

// MarshalBinary is the encoding that the Redis client sends.
func (e envelope) MarshalBinary() ([]byte, error) {
	return json.Marshal(e)
}

// Bus publishes events and distributes them to this process's subscribers.
type Bus struct {
	redis   *redis.Client
	channel string

	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan Event
}

// NewBus returns a Bus on the namespace's channel.
func NewBus(client *redis.Client, namespace string) *Bus {
	return &Bus{redis: client, channel: namespace + ":events", subscribers: map[uuid.UUID][]chan Event{}}
}

// Publish sends the event to the users once the transaction of ctx commits.
// A transaction sends equal events once, however many sheets it changes.
func (b *Bus) Publish(ctx context.Context, event Event, userIDs ...uuid.UUID) {
	message := envelope{Event: event, UserIDs: slices.SortedFunc(slices.Values(userIDs), compareIDs)}
	database.RunAfterCommit(ctx, fmt.Sprint(message), func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, publishTimeout)
		defer cancel()
		if err := b.redis.Publish(ctx, b.channel, message).Err(); err != nil {
			slog.WarnContext(ctx, "event was not published", "type", event.Type, "error", err)
		}
	})
}

func compareIDs(first, second uuid.UUID) int {
	return slices.Compare(first[:], second[:])
}

// Subscribe returns the user's events. The channel is closed when the subscriber
// falls behind or the Bus stops.
func (b *Bus) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriberBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = append(b.subscribers[userID], subscriber)
	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.removeSubscriber(userID, subscriber)
	}
}

// Run distributes events until ctx is cancelled.
func (b *Bus) Run(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { subscription.Close() })
	for message := range subscription.ChannelWithSubscriptions() {
		b.distributeMessage(message)
	}

	b.mutex.Lock()
	defer b.mutex.Unlock()
	for userID, subscribers := range b.subscribers {
		for _, subscriber := range slices.Clone(subscribers) {
			b.removeSubscriber(userID, subscriber)
		}
	}
}

func (b *Bus) distributeMessage(message any) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	switch message := message.(type) {
	case *redis.Subscription: // The connection to Redis was established or restored.
		for userID := range b.subscribers {
			b.deliverEvent(userID, Event{Type: Ready})
		}
	case *redis.Message:
		var received envelope
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			slog.Warn("event is malformed", "error", err)
			return
		}
		for _, userID := range received.UserIDs {
			b.deliverEvent(userID, received.Event)
		}
	}
}

// deliverEvent requires the mutex.
func (b *Bus) deliverEvent(userID uuid.UUID, event Event) {
	for _, subscriber := range slices.Clone(b.subscribers[userID]) {
		select {
		case subscriber <- event:
		default:
			b.removeSubscriber(userID, subscriber)
		}
	}
}

// removeSubscriber requires the mutex.
func (b *Bus) removeSubscriber(userID uuid.UUID, subscriber chan Event) {
	index := slices.Index(b.subscribers[userID], subscriber)
	if index < 0 {
		return
	}
	close(subscriber)
	b.subscribers[userID] = slices.Delete(b.subscribers[userID], index, index+1)
	if len(b.subscribers[userID]) == 0 {
		delete(b.subscribers, userID)
	}
}
