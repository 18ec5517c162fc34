// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"leadline/server/internal/config"
)

// smtpTimeout is below the app's request timeout, so that the user sees the actual failure.
const smtpTimeout = 8 * time.Second

// Message is an e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message on its own SMTP connection.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates the mail settings. It does not connect.
func NewSMTPSender(settings config.Accounts) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(settings.MailFrom); err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address", settings.MailFrom)
	}
	options := []gomail.Option{gomail.WithPort(settings.SMTPPort), gomail.WithTimeout(smtpTimeout)}
	switch settings.SMTPSecurity {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", settings.SMTPSecurity)
	}
	if settings.SMTPUsername != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.SMTPUsername), gomail.WithPassword(settings.SMTPPassword))
	}
	client, err := gomail.NewClient(settings.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST %q and SMTP_PORT %d: %w", settings.SMTPHost, settings.SMTPPort, err)
	}
	return &SMTPSender{client: client, from: settings.MailFrom}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)
	envelope.AddAlternativeString(gomail.TypeTextHTML, message.HTML)
	return s.client.DialAndSendWithContext(ctx, envelope)
}
