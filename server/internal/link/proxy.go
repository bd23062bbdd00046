package link

import (
	"context"
	"errors"
	"io"
	"log"
	"net"
	"net/http"
	"net/url"
	"sync/atomic"
	"time"

	"code.dny.dev/ssrf"
	"github.com/elazarl/goproxy"
)

const dialTimeout = 10 * time.Second

var errTooLarge = errors.New("the download exceeds the size limit")

// startGuardProxy serves a loopback HTTP proxy until ctx ends, and returns its URL.
// The guardian checks the resolved address of every connection, so neither a
// redirect nor a DNS answer leads to a private one. The proxy calls abort when it
// has received more than maxBytes.
func startGuardProxy(ctx context.Context, guardian *ssrf.Guardian, maxBytes int64, abort func(error)) (*url.URL, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	var remainingBytes atomic.Int64
	remainingBytes.Store(maxBytes)
	dialer := net.Dialer{Timeout: dialTimeout, Control: guardian.Safe}

	proxy := goproxy.NewProxyHttpServer()
	proxy.Logger = log.New(io.Discard, "", 0)
	// The defaults would follow HTTPS_PROXY, and so bypass the dialer.
	proxy.ConnectDial = nil
	proxy.Tr = &http.Transport{
		DisableCompression: true,
		DialContext: func(_ context.Context, network, address string) (net.Conn, error) {
			connection, err := dialer.DialContext(ctx, network, address)
			if err != nil {
				return nil, err
			}
			context.AfterFunc(ctx, func() { connection.Close() })
			return &meteredConnection{Conn: connection, remainingBytes: &remainingBytes, abort: abort}, nil
		},
	}
	server := &http.Server{Handler: proxy, ReadHeaderTimeout: dialTimeout}
	go func() { abort(server.Serve(listener)) }()
	context.AfterFunc(ctx, func() { server.Close() })
	return &url.URL{Scheme: "http", Host: listener.Addr().String()}, nil
}

type meteredConnection struct {
	net.Conn
	remainingBytes *atomic.Int64
	abort          func(error)
}

func (c *meteredConnection) Read(buffer []byte) (int, error) {
	count, err := c.Conn.Read(buffer)
	if c.remainingBytes.Add(-int64(count)) < 0 {
		c.abort(errTooLarge)
		return 0, errTooLarge
	}
	return count, err
}
