package bookingnotification

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/booking"
	"kinstay/internal/notification"
	"kinstay/internal/text"
)

// buildOwnerMessages addresses the previous and the next owner, whether or not they follow the property.
func (c resolvedChange) buildOwnerMessages() []notification.Message {
	isSameOwner := c.previous != nil && c.next != nil && c.previous.owner.ID == c.next.owner.ID
	var messages []notification.Message
	if c.previous != nil && !isSameOwner {
		messages = append(messages, c.buildFormerOwnerMessage())
	}
	if c.next != nil && c.current != nil {
		messages = append(messages, c.buildNextOwnerMessage(isSameOwner))
	}
	return messages
}

func (c resolvedChange) buildFormerOwnerMessage() notification.Message {
	message := c.buildMessage(c.previous, c.previous.owner.ID)
	if c.next == nil {
		message.Title = fmt.Sprintf("%s cancelled your stay at %s", c.actorName, c.previous.property.Name)
	} else {
		message.Title = fmt.Sprintf("%s gave your stay at %s to %s", c.actorName, c.previous.property.Name, c.next.owner.DisplayName)
	}
	return message
}

func (c resolvedChange) buildNextOwnerMessage(isSameOwner bool) notification.Message {
	message := c.buildMessage(c.next, c.next.owner.ID)
	message.Details = []string{quoteNote(c.current.Note)}
	if !isSameOwner {
		message.Title = fmt.Sprintf("%s booked %s for you", c.actorName, c.next.property.Name)
		return message
	}
	message.Title = fmt.Sprintf("%s changed your stay at %s", c.actorName, c.previous.property.Name)
	if c.next.nights != c.previous.nights || c.isNewAtProperty() {
		message.Body = fmt.Sprintf("It is now %s at %s. It was %s.", formatDates(c.next.nights), c.next.property.Name, formatDates(c.previous.nights))
	}
	return message
}

func (c resolvedChange) buildFollowerMessages() []notification.Message {
	var messages []notification.Message
	if len(c.freedNights) > 0 && !c.previous.property.Archived {
		messages = append(messages, c.buildFreedNightsMessage())
	}
	if c.isNewAtProperty() && !c.isAnnouncementStale() {
		message := c.buildMessage(c.next, c.next.followerIDs...)
		message.Title = fmt.Sprintf("%s booked %s", c.next.owner.DisplayName, c.next.property.Name)
		message.Details = []string{quoteNote(c.current.Note)}
		messages = append(messages, message)
	}
	return messages
}

func (c resolvedChange) buildFreedNightsMessage() notification.Message {
	action := "cancelled"
	if c.next != nil {
		action = fmt.Sprintf("now %s at %s", formatDates(c.next.nights), c.next.property.Name)
	}
	dates := lo.Map(c.freedNights, func(nights booking.NightRange, _ int) string { return formatDates(nights) })
	firstNight := c.freedNights[0].Start
	return notification.Message{
		GroupID:       c.previous.property.GroupID,
		UserIDs:       c.previous.followerIDs,
		SubjectUserID: c.previous.owner.ID,
		Title:         fmt.Sprintf("%s is free again %s", c.previous.property.Name, strings.Join(dates, " and ")),
		Body:          fmt.Sprintf("%s’s stay is %s.", c.previous.owner.DisplayName, action),
		Path:          fmt.Sprintf("/calendar?month=%d-%02d", firstNight.Year, firstNight.Month),
		ButtonLabel:   "Open the calendar",
	}
}

// isNewAtProperty reports whether the change created the booking or moved it from another property.
func (c resolvedChange) isNewAtProperty() bool {
	return c.next != nil && (c.previous == nil || c.previous.property.ID != c.next.property.ID)
}

// isAnnouncementStale reports whether the booking is cancelled, has ended, or has begun while its
// notification waited past the day of the change.
func (c resolvedChange) isAnnouncementStale() bool {
	today := c.next.today
	hasBegun, hasEnded := !today.Before(c.next.nights.Start), !today.Before(c.next.nights.End)
	return c.current == nil || hasEnded || (hasBegun && today.After(c.date))
}

func (c resolvedChange) buildMessage(subject *revision, userIDs ...uuid.UUID) notification.Message {
	message := buildBookingMessage(subject.property.GroupID, c.bookingID, subject.nights, userIDs...)
	// Not the actor: an owner who has blocked an admin must still learn that their booking changed.
	message.SubjectUserID = subject.owner.ID
	return message
}

// buildBookingMessage returns an untitled message that states nights and links to the booking.
func buildBookingMessage(groupID, bookingID uuid.UUID, nights booking.NightRange, userIDs ...uuid.UUID) notification.Message {
	return notification.Message{
		GroupID:     groupID,
		UserIDs:     userIDs,
		Body:        formatDates(nights) + " · " + text.FormatCount(nights.Count(), "night"),
		Path:        "/bookings/" + bookingID.String(),
		ButtonLabel: "View the stay",
	}
}

func formatDates(nights booking.NightRange) string {
	return text.FormatDateRange(nights.Start, nights.End)
}

func quoteNote(note string) string {
	if note == "" {
		return ""
	}
	return "“" + note + "”"
}
