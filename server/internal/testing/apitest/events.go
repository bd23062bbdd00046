package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
)

// Stream is a connection to /events.
type Stream struct {
	t          testing.TB
	connection *websocket.Conn
}

// ConnectStream connects and sends the client's token.
func (c *Client) ConnectStream() *Stream {
	c.t.Helper()
	// Browsers send this header with the handshake too.
	header := map[string][]string{"Accept-Encoding": {"gzip"}}
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.BaseURL, "http", "ws", 1)+"/events", header)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.WriteJSON(httpapi.EventSubscription{Token: c.Token}))
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return &Stream{t: c.t, connection: connection}
}

// OpenStream connects and waits until the stream is ready.
func (c *Client) OpenStream() *Stream {
	c.t.Helper()
	stream := c.ConnectStream()
	stream.WaitForEvent(event.Ready)
	return stream
}

// ReadEvent returns the next event.
func (s *Stream) ReadEvent() httpapi.ServerEvent {
	s.t.Helper()
	var received httpapi.ServerEvent
	require.NoError(s.t, s.connection.ReadJSON(&received))
	return received
}

// WaitForEvent returns the next event of the type.
func (s *Stream) WaitForEvent(eventType event.Type) httpapi.ServerEvent {
	s.t.Helper()
	for {
		if received := s.ReadEvent(); received.Type == eventType {
			return received
		}
	}
}

// WaitForJobState returns the next job that is reported in the state.
func (s *Stream) WaitForJobState(state job.State) httpapi.Job {
	s.t.Helper()
	for {
		if reported := s.WaitForEvent(event.Job).Job; reported.State == state {
			return reported
		}
	}
}

// WaitForClose returns the code with which the server closes the stream.
func (s *Stream) WaitForClose() int {
	s.t.Helper()
	for {
		if _, _, err := s.connection.NextReader(); err != nil {
			var closure *websocket.CloseError
			require.ErrorAs(s.t, err, &closure)
			return closure.Code
		}
	}
}
