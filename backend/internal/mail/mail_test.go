package mail_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/dev/fakes"
	"kinstay/internal/mail"
)

func renderContent(t *testing.T, content mail.Content) mail.Message {
	t.Helper()
	mailer := fakes.NewFakeMailer(io.Discard)
	require.NoError(t, mail.SendContent(t.Context(), mailer, "maja@example.com", content))
	return mailer.ListMessages("maja@example.com")[0]
}

func TestBothFormatsHoldEveryField(t *testing.T) {
	t.Parallel()

	actual := renderContent(t, mail.Content{
		Heading:    "The heading",
		Paragraphs: []string{"First paragraph", "Second paragraph"},
		Code:       "1234 5678",
		Button:     mail.Link{Label: "The button", URL: "https://example.com/button"},
		Footer:     "The footer",
		FooterLink: mail.Link{Label: "The settings", URL: "https://example.com/settings"},
	})

	for _, expected := range []string{
		"The heading", "First paragraph", "Second paragraph", "1234 5678", "The button",
		"https://example.com/button", "The footer", "The settings", "https://example.com/settings",
	} {
		assert.Contains(t, actual.Text, expected)
		assert.Contains(t, actual.HTML, expected)
	}
}

func TestEmptyFieldsAreOmitted(t *testing.T) {
	t.Parallel()

	actual := renderContent(t, mail.Content{Heading: "The heading"})

	assert.Equal(t, "The heading\n\nKinstay · One calendar for the family place\n", actual.Text)
	assert.NotContains(t, actual.HTML, "<a ")
}

func TestMarkupIsEscapedOnlyInHTML(t *testing.T) {
	t.Parallel()
	const name = "Sjøhytta <b>"

	actual := renderContent(t, mail.Content{Subject: name, Heading: name, Paragraphs: []string{name}, Footer: name})

	assert.Equal(t, name, actual.Subject)
	assert.Contains(t, actual.Text, name)
	assert.Contains(t, actual.HTML, "Sjøhytta &lt;b&gt;")
	assert.NotContains(t, actual.HTML, "<b>")
}
