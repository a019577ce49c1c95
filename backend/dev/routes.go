package main

import (
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kinstay/dev/fakes"
	"kinstay/internal/server"
)

// addDevRoutes puts the /dev/ routes, which inspect and drive the fakes, in front of app's own.
func addDevRoutes(app *server.Server, clock *fakes.OffsetClock, services *fakes.Services) {
	router := gin.New()
	router.Use(requireLoopback)
	router.GET("/dev/mail", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": services.Mailer.ListMessages(strings.ToLower(c.Query("to")))})
	})
	router.GET("/dev/push", func(c *gin.Context) {
		userID, err := uuid.Parse(c.Query("userId"))
		if err != nil {
			c.String(http.StatusUnprocessableEntity, "userId must be a UUID: %v", err)
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": services.PushSender.ListMessages(userID)})
	})
	router.PUT("/dev/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			c.String(http.StatusUnprocessableEntity, "now must be an RFC 3339 time: %v", err)
			return
		}
		clock.SetNow(body.Now)
		if err := app.RunJobs(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", app.Handler)
	app.Handler = mux
}

// requireLoopback hides the sign-in codes in /dev/mail from the rest of the network.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}
