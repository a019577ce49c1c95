// Package mail renders the product's emails and sends them by SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

// Mailer delivers a rendered email.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is a rendered email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Content is the plain text that fills the one email layout. Empty fields are left out.
type Content struct {
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is shown large, for copying.
	Code       string
	Button     Link
	Footer     string
	FooterLink Link
}

// Link is a labelled URL.
type Link struct {
	Label string
	URL   string
}

var (
	//go:embed layout.html layout.txt
	layoutFiles embed.FS
	htmlLayout  = htmltemplate.Must(htmltemplate.ParseFS(layoutFiles, "layout.html"))
	textLayout  = texttemplate.Must(texttemplate.ParseFS(layoutFiles, "layout.txt"))
)

// SendContent renders content as HTML and text, and sends it to the address to.
func SendContent(ctx context.Context, mailer Mailer, to string, content Content) error {
	var text, html strings.Builder
	if err := textLayout.Execute(&text, content); err != nil {
		return fmt.Errorf("render layout.txt: %w", err)
	}
	if err := htmlLayout.Execute(&html, content); err != nil {
		return fmt.Errorf("render layout.html: %w", err)
	}
	return mailer.Send(ctx, Message{To: to, Subject: content.Subject, Text: text.String(), HTML: html.String()})
}
