package guide

import (
	"cmp"
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
)

const guestPagePolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed guest.html
var guestPageSource string

var guestPage = template.Must(template.New("guest").Parse(guestPageSource))

// GetGuestPage answers with a guide as HTML, or with a page that explains an unknown token.
func (h *Handler) GetGuestPage(c *gin.Context) error {
	guide, err := h.service.FindGuestGuide(c.Request.Context(), c.Param("publicToken"))
	if err != nil {
		return err
	}
	status := http.StatusOK
	if guide == nil {
		status = http.StatusNotFound
	}
	c.Header("Content-Security-Policy", guestPagePolicy)
	c.Render(status, render.HTML{Template: guestPage, Data: guide})
	return nil
}

// GetGuestPhoto answers with a step's photo or its thumbnail.
func (h *Handler) GetGuestPhoto(c *gin.Context) error {
	storageKey, err := uuid.Parse(c.Param("key"))
	if err != nil {
		return apperror.NotFound()
	}
	if err := h.service.RequireGuestPhoto(c.Request.Context(), c.Param("publicToken"), storageKey); err != nil {
		return err
	}
	// With no-cache the browser revalidates, so a regenerated token also ends its cached copies.
	return h.files.ServeFile(c, storageKey, cmp.Or(api.MediaSize(c.Query("size")), api.MediaSizeFull), "private, no-cache")
}
