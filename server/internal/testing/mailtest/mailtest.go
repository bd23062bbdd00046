// Package mailtest is a loopback SMTP server that collects sign-in codes.
package mailtest

import (
	"crypto/tls"
	"io"
	"net"
	"net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Inbox keeps the last code that each address received.
type Inbox struct {
	// Port stays the same across restarts.
	Port string

	t                testing.TB
	tlsConfig        *tls.Config
	listener         net.Listener
	codesByRecipient sync.Map
}

// StartInbox starts a server that stops when the test ends. It offers STARTTLS
// unless tlsConfig is nil.
func StartInbox(t testing.TB, tlsConfig *tls.Config) *Inbox {
	inbox := &Inbox{t: t, Port: "0", tlsConfig: tlsConfig}
	inbox.Start()
	t.Cleanup(inbox.Stop)
	return inbox
}

// Start accepts connections.
func (i *Inbox) Start() {
	listener, err := net.Listen("tcp", net.JoinHostPort("127.0.0.1", i.Port))
	require.NoError(i.t, err)
	i.listener = listener
	_, i.Port, err = net.SplitHostPort(listener.Addr().String())
	require.NoError(i.t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: i}, nil }))
	server.TLSConfig = i.tlsConfig
	go func() { _ = server.Serve(listener) }() // It fails once Stop has closed the listener.
}

// Stop refuses connections.
func (i *Inbox) Stop() {
	i.listener.Close()
}

// GetCode returns the last code mailed to the address.
func (i *Inbox) GetCode(email string) string {
	code, hasMail := i.codesByRecipient.Load(email)
	require.True(i.t, hasMail, "no mail for %s", email)
	return code.(string)
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	s.inbox.codesByRecipient.Store(s.recipient, string(codePattern.Find(body)))
	return err
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Logout() error                        { return nil }
func (*session) Reset()                               {}
