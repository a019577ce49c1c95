package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func TestDevRoutesAnswerOnlyOnLoopback(t *testing.T) {
	t.Parallel()
	router := gin.New()
	router.GET("/dev/mail", requireLoopback)
	cases := map[string]int{"127.0.0.1:5000": http.StatusOK, "[::1]:5000": http.StatusOK, "192.0.2.1:5000": http.StatusNotFound}

	for remoteAddress, expected := range cases {
		request, response := httptest.NewRequest(http.MethodGet, "/dev/mail", nil), httptest.NewRecorder()
		request.RemoteAddr = remoteAddress
		request.Header.Set("X-Forwarded-For", "127.0.0.1")
		router.ServeHTTP(response, request)
		assert.Equal(t, expected, response.Code, remoteAddress)
	}
}
