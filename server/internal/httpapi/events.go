package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"dohray/server/internal/apierror"
	"dohray/server/internal/event"
)

const (
	// CloseUnauthenticated is the WebSocket close code for a refused token.
	CloseUnauthenticated = 4401

	maxClientMessageBytes = 2048
	subscriptionTimeout   = 20 * time.Second
	eventWriteTimeout     = 20 * time.Second
	heartbeatInterval     = 25 * time.Second
)

// Any origin may connect, because the token is a message rather than a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// eventStream is one client's WebSocket.
type eventStream struct {
	server     *Server
	connection *websocket.Conn
	token      string
}

// streamEvents implements GET /events.
func (s *Server) streamEvents(c *gin.Context) {
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has responded.
	}
	defer connection.Close()

	stream := eventStream{server: s, connection: connection}
	closeCode := websocket.CloseGoingAway
	if err := stream.serve(c.Request.Context()); apierror.HasCode(err, apierror.Unauthenticated) {
		closeCode = CloseUnauthenticated
	}
	// The client may already have gone.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

func (e *eventStream) serve(ctx context.Context) error {
	if err := e.readToken(); err != nil {
		return err
	}
	caller, err := e.server.Sessions.Authenticate(ctx, e.token)
	if err != nil {
		return err
	}
	events, unsubscribe := e.server.Events.Subscribe(caller.UserID)
	defer unsubscribe()
	go func() {
		e.waitUntilClosed()
		unsubscribe()
	}()

	heartbeats := time.Tick(heartbeatInterval)
	for next, isOpen := (event.Event{Type: event.Ready}), true; isOpen; {
		if err := e.sendEvent(ctx, next); err != nil {
			return err
		}
		select {
		case next, isOpen = <-events:
		case <-heartbeats:
			next = event.Event{Type: event.Heartbeat}
		}
	}
	return nil
}

func (e *eventStream) readToken() error {
	e.connection.SetReadLimit(maxClientMessageBytes)
	if err := e.connection.SetReadDeadline(time.Now().Add(subscriptionTimeout)); err != nil {
		return err
	}
	var subscription EventSubscription
	if err := e.connection.ReadJSON(&subscription); err != nil {
		return err
	}
	e.token = subscription.Token
	return e.connection.SetReadDeadline(time.Time{})
}

// waitUntilClosed discards the client's messages, and answers its pings.
func (e *eventStream) waitUntilClosed() {
	for {
		if _, _, err := e.connection.NextReader(); err != nil {
			return
		}
	}
}

// sendEvent checks the token each time, so that nothing follows the end of a session.
func (e *eventStream) sendEvent(ctx context.Context, next event.Event) error {
	caller, err := e.server.Sessions.Authenticate(ctx, e.token)
	if err != nil {
		return err
	}
	message := ServerEvent{Type: next.Type}
	if next.Type == event.Job {
		current, err := e.server.Jobs.Get(ctx, caller.UserID, next.JobID)
		if err != nil {
			return err
		}
		message.Job = convertJob(current)
	}
	if err := e.connection.SetWriteDeadline(time.Now().Add(eventWriteTimeout)); err != nil {
		return err
	}
	return e.connection.WriteJSON(message)
}
