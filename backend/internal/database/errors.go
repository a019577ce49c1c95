package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsConnectionError reports whether err means that a connection to PostgreSQL failed or was lost.
func IsConnectionError(err error) bool {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		// PostgreSQL ends the session after an error of this severity, as it does when shutting down.
		return pgErr.SeverityUnlocalized == "FATAL"
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn)
}
