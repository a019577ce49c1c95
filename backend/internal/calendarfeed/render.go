package calendarfeed

import (
	"bytes"
	"context"
	"slices"
	"time"

	ics "github.com/arran4/golang-ical"
	"gorm.io/gorm"

	"kinstay/internal/database"
	"kinstay/internal/group"
)

const (
	// refreshInterval is the polling interval suggested to calendar apps, as an iCalendar duration.
	refreshInterval = "PT1H"
	// eventPropertyCount is the capacity that addEvent reserves, to avoid reallocation.
	eventPropertyCount = 8
)

// RenderFeed returns the iCalendar text of the feed with secret, while its user is a member.
func (s *Service) RenderFeed(ctx context.Context, secret string) (*bytes.Buffer, error) {
	feed, err := database.RequireRow(ctx, gorm.G[CalendarFeed](s.db).Preload("Group", nil).Where("secret = ?", secret))
	if err != nil {
		return nil, err
	}
	if _, err := group.RequireMembership(ctx, s.db, feed.UserID, feed.GroupID); err != nil {
		return nil, err
	}
	events, err := listEvents(s.queryBookings(ctx, feed.GroupID))
	if err != nil {
		return nil, err
	}

	calendar := newCalendar(removeControlCharacters(feed.Group.Name))
	for _, event := range events {
		addEvent(calendar, event, s.appURL+"/bookings/"+event.BookingID.String()+"?groupId="+feed.GroupID.String())
	}
	var body bytes.Buffer
	return &body, calendar.SerializeTo(&body, ics.WithNewLineWindows)
}

func newCalendar(name string) *ics.Calendar {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Kinstay//Calendar feed//EN")
	calendar.SetName(name)
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)

	// RFC 5545 requires at least one component, and a group may have no bookings.
	observance := calendar.AddTimezone("UTC").AddStandard()
	observance.SetProperty(ics.ComponentPropertyDtStart, "19700101T000000")
	observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetfrom), "+0000")
	observance.SetProperty(ics.ComponentProperty(ics.PropertyTzoffsetto), "+0000")
	return calendar
}

func addEvent(calendar *ics.Calendar, event Event, bookingURL string) {
	component := calendar.AddEvent(event.BookingID.String())
	component.Properties = slices.Grow(component.Properties, eventPropertyCount)
	component.SetDtStampTime(event.UpdatedAt)
	component.SetSequence(event.Sequence)
	component.SetAllDayStartAt(event.StartDate.In(time.UTC))
	component.SetAllDayEndAt(event.EndDate.In(time.UTC))
	component.SetSummary(event.Title)
	if event.Description != "" {
		component.SetDescription(event.Description)
	}
	component.SetURL(bookingURL)
	// Other members' bookings must not mark the subscriber as busy.
	component.SetTimeTransparency(ics.TransparencyTransparent)
}
