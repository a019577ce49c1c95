package property

import (
	"database/sql/driver"
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host having a zone database.
)

// Timezone is an IANA time zone, stored by name.
type Timezone struct {
	*time.Location
}

var (
	// zoneName excludes the host-specific names that time.LoadLocation also accepts, such as "",
	// "Local", "localtime" and "posix/UTC".
	zoneName = regexp.MustCompile(`^(UTC|GMT|[A-Z][A-Za-z]+(/[A-Z][\w+-]*){1,2})$`)
	// locationsByName exists because time.LoadLocation parses a file on every call.
	locationsByName sync.Map
)

// LoadTimezone returns the time zone with the IANA name.
func LoadTimezone(name string) (Timezone, error) {
	if location, ok := locationsByName.Load(name); ok {
		return Timezone{location.(*time.Location)}, nil
	}
	if !zoneName.MatchString(name) {
		return Timezone{}, fmt.Errorf("%q is not an IANA time zone name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return Timezone{}, err
	}
	locationsByName.Store(name, location)
	return Timezone{location}, nil
}

// Scan implements sql.Scanner.
func (z *Timezone) Scan(source any) error {
	name, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan Timezone: source is %T, expected string", source)
	}
	var err error
	*z, err = LoadTimezone(name)
	return err
}

// Value implements driver.Valuer.
func (z Timezone) Value() (driver.Value, error) {
	return z.String(), nil
}
