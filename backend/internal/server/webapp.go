package server

import (
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-gonic/gin"

	"kinstay/internal/apperror"
)

// React Native Web writes its styles inline, and photos are shown from blob: URLs.
const webAppPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; " +
	"connect-src 'self' blob: data:; object-src 'none'; base-uri 'none'; frame-ancestors 'none'"

// registerWebApp serves the web export in webDirectory under /app/.
func registerWebApp(router gin.IRouter, webDirectory string) {
	files := os.DirFS(webDirectory)
	router.GET("/", func(c *gin.Context) { c.Redirect(http.StatusFound, "/app/") })
	router.GET("/app/*path", func(c *gin.Context) {
		name := strings.TrimPrefix(c.Param("path"), "/")
		info, err := fs.Stat(files, name)
		isFile := err == nil && !info.IsDir()
		// Expo puts a content hash in every file name under these two directories.
		isHashed := strings.HasPrefix(name, "_expo/") || strings.HasPrefix(name, "assets/")

		switch {
		case isHashed && !isFile:
			abortWithError(c, apperror.NotFound())
			return
		case isHashed:
			c.Header("Cache-Control", "public, max-age=31536000, immutable")
		default:
			c.Header("Cache-Control", "no-cache")
			// After a rollback the cached page is newer than the file, and its script no longer exists.
			c.Request.Header.Del("If-Modified-Since")
		}
		if !isFile {
			// Any other path is one of the app's own routes.
			name = "index.html"
		}
		c.Header("Content-Security-Policy", webAppPolicy)
		http.ServeFileFS(c.Writer, c.Request, files, name)
	})
}
