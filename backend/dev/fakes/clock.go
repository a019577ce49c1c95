package fakes

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock is a running clock that can be moved to another time.
type OffsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

// NewOffsetClock returns a clock that starts at the system time.
func NewOffsetClock() *OffsetClock {
	return &OffsetClock{Clock: clockwork.NewRealClock()}
}

// SetNow moves the clock to now, from where it keeps running.
func (c *OffsetClock) SetNow(now time.Time) {
	c.offset.Store(int64(c.Clock.Until(now)))
}

// Now implements clockwork.Clock.
func (c *OffsetClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since implements clockwork.Clock.
func (c *OffsetClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until implements clockwork.Clock.
func (c *OffsetClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}
