package testutil

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// DatabaseProxy forwards TCP connections to a test's database, so that the test can interrupt them.
type DatabaseProxy struct {
	// URL is the database's URL through the proxy.
	URL string

	listener         net.Listener
	closeConnections context.CancelFunc
	isDropping       atomic.Bool
}

// StartDatabaseProxy starts a proxy on loopback for databaseURL, and closes it when the test ends.
func StartDatabaseProxy(t testing.TB, databaseURL string) *DatabaseProxy {
	t.Helper()
	targetURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL := *targetURL
	proxyURL.Host = listener.Addr().String()

	ctx, cancel := context.WithCancel(t.Context())
	proxy := &DatabaseProxy{URL: proxyURL.String(), listener: listener, closeConnections: cancel}
	t.Cleanup(proxy.Close)
	go proxy.acceptConnections(ctx, targetURL.Host)
	return proxy
}

// Close ends the open connections and refuses new ones, as a stopped database does.
func (p *DatabaseProxy) Close() {
	p.listener.Close()
	p.closeConnections()
}

// DropResponses discards all that the database sends from now on, and keeps the connections open.
func (p *DatabaseProxy) DropResponses() {
	p.isDropping.Store(true)
}

func (p *DatabaseProxy) acceptConnections(ctx context.Context, targetAddress string) {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(ctx, client, targetAddress)
	}
}

func (p *DatabaseProxy) forwardConnection(ctx context.Context, client net.Conn, targetAddress string) {
	defer client.Close()
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	context.AfterFunc(ctx, func() { target.Close() })
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()

	buffer := make([]byte, 4096)
	for err == nil {
		var byteCount int
		byteCount, err = target.Read(buffer)
		if err == nil && ctx.Err() == nil && !p.isDropping.Load() {
			_, err = client.Write(buffer[:byteCount])
		}
	}
}

// StartProxiedInstance is StartSecondInstance with a DatabaseProxy in front of the database.
func (s *Server) StartProxiedInstance() (*Server, *DatabaseProxy) {
	s.t.Helper()
	proxy := StartDatabaseProxy(s.t, s.Config.DatabaseURL)
	second := *s
	second.startInstance(proxy.URL, s.Config.MediaDirectory, nil)
	return &second, proxy
}
