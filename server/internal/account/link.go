package account

import (
	"embed"
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"leadline/server/internal/mail"
)

const signInMailText = `Your Leadline sign-in code is %s.

Or open this link on your phone:
%s

The code and the link work once, for %d minutes. If you did not ask to sign in, you can ignore this e-mail.
`

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

// RenderLinkPage returns the page that passes email and token on to the app.
// The mail links to this page because mail clients do not open custom URL schemes.
func (s *Service) RenderLinkPage(email, token string) (string, error) {
	// The query is encoded and the rest is the operator's setting, so the custom scheme is safe.
	return renderTemplate("open.html", template.URL(s.settings.AppLinkURL+encodeLinkQuery(email, token)))
}

func (s *Service) composeSignInMail(email, code, token string) (mail.Message, error) {
	link := strings.TrimSuffix(s.settings.PublicURL, "/") + "/auth/open" + encodeLinkQuery(email, token)
	lifetimeMinutes := int(codeLifetime.Minutes())
	html, err := renderTemplate("mail.html", map[string]any{"Code": code, "Link": link, "LifetimeMinutes": lifetimeMinutes})
	return mail.Message{
		To:      email,
		Subject: code + " is your Leadline sign-in code",
		Text:    fmt.Sprintf(signInMailText, code, link, lifetimeMinutes),
		HTML:    html,
	}, err
}

func encodeLinkQuery(email, token string) string {
	return "?" + url.Values{"email": {email}, "token": {token}}.Encode()
}

func renderTemplate(name string, data any) (string, error) {
	var output strings.Builder
	err := templates.ExecuteTemplate(&output, name, data)
	return output.String(), err
}
