// Package mailtest keeps sent e-mail in memory, for tests and the development server.
package mailtest

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"sync"

	"leadline/server/internal/mail"
)

var (
	codePattern = regexp.MustCompile(`\b\d{6}\b`)
	linkPattern = regexp.MustCompile(`https?://\S+`)
)

// Delivery is a received message, with the code and the link that its text contains.
type Delivery struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	Code    string `json:"code"`
	Link    string `json:"link"`
}

// Inbox is a mail.Sender that delivers nothing.
type Inbox struct {
	mutex      sync.Mutex
	deliveries []Delivery
}

// Send implements mail.Sender.
func (i *Inbox) Send(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.deliveries = append(i.deliveries, Delivery{
		To:      message.To,
		Subject: message.Subject,
		Text:    message.Text,
		Code:    codePattern.FindString(message.Text),
		Link:    linkPattern.FindString(message.Text),
	})
	return nil
}

// List returns the deliveries to recipient, newest first. An empty recipient matches all.
func (i *Inbox) List(recipient string) []Delivery {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Delivery{}
	for _, delivery := range slices.Backward(i.deliveries) {
		if recipient == "" || strings.EqualFold(delivery.To, recipient) {
			matches = append(matches, delivery)
		}
	}
	return matches
}
