package auth

import (
	"context"
	"fmt"

	"github.com/wneessen/go-mail"

	"dohray/server/internal/config"
)

const codeMailBody = `Your Dohray sign-in code is %s.

It works once, for the next %.0f minutes.
If you didn't ask for it, you can ignore this email.
`

// SMTPMailer sends codes through an SMTP server.
type SMTPMailer struct {
	client *mail.Client
	from   string
}

// NewSMTPMailer returns a mailer that requires TLS unless overrides say otherwise.
func NewSMTPMailer(settings config.SMTP, overrides ...mail.Option) (*SMTPMailer, error) {
	options := []mail.Option{mail.WithPort(settings.Port)}
	if settings.Port == mail.DefaultPortSSL {
		options = append(options, mail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, append(options, overrides...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendCode implements Mailer.
func (m *SMTPMailer) SendCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg()
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("SMTP_FROM: %w", err)
	}
	if err := message.To(email); err != nil {
		return err
	}
	message.Subject(code + " is your Dohray code")
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(codeMailBody, code, CodeLifetime.Minutes()))
	return m.client.DialAndSendWithContext(ctx, message)
}
