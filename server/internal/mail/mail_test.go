package mail_test

import (
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/config"
	"leadline/server/internal/mail"
)

// smtpSession records the one message that a test sends.
type smtpSession struct {
	from, to, subject, body string
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error { s.from = from; return nil }
func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error   { s.to = to; return nil }
func (s *smtpSession) Reset()                                      {}
func (s *smtpSession) Logout() error                               { return nil }

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	s.subject, s.body = message.Header.Get("Subject"), string(body)
	return err
}

// sendThroughLocalServer sends one message to an SMTP server on loopback that offers no TLS.
func sendThroughLocalServer(t *testing.T, security string) (*smtpSession, error) {
	session := &smtpSession{}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	sender, err := mail.NewSMTPSender(config.Accounts{
		MailFrom: "Leadline <hello@example.com>", SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, SMTPSecurity: security,
	})
	require.NoError(t, err)
	return session, sender.Send(t.Context(), mail.Message{To: "o'neil+bass@example.com", Subject: "Your code", Text: "plain 123456", HTML: "<b>123456</b>"})
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	session, err := sendThroughLocalServer(t, "none")

	require.NoError(t, err)
	require.Equal(t, []string{"hello@example.com", "o'neil+bass@example.com", "Your code"}, []string{session.from, session.to, session.subject})
	require.Contains(t, session.body, "plain 123456")
	require.Contains(t, session.body, "<b>123456</b>")
}

func TestSendRefusesAServerWithoutSTARTTLS(t *testing.T) {
	session, err := sendThroughLocalServer(t, "starttls")

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, session.body)
}
