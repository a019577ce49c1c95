package bookingnotification

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/booking"
	"kinstay/internal/notification"
	"kinstay/internal/property"
)

// reminderHour is when a reminder comes due, in the property's time on the day before check-in.
const reminderHour = 9

// reminderPayload names the owner and check-in, so that a change of either makes a new reminder.
type reminderPayload struct {
	BookingID uuid.UUID  `json:"bookingId"`
	UserID    uuid.UUID  `json:"userId"`
	CheckIn   civil.Date `json:"checkIn"`
}

// EnqueueReminders enqueues the dayBefore notifications that are due. It reads them from the
// bookings, so no change to a booking or a time zone has anything to reschedule.
func (s *Service) EnqueueReminders(ctx context.Context) error {
	timezonesByCheckIn, err := s.groupTimezonesByDueCheckIn(ctx)
	if err != nil {
		return err
	}
	for checkIn, timezones := range timezonesByCheckIn {
		bookings, err := gorm.G[booking.Booking](s.db).
			Select("id, user_id, check_in").
			Where("status = ? AND check_in = ?", booking.StatusConfirmed, checkIn).
			Where("property_id IN (SELECT id FROM properties WHERE timezone IN ?)", timezones).
			// Two instances that insert the same keys in different orders would deadlock.
			Order("id").
			Find(ctx)
		if err != nil {
			return err
		}
		if err := notification.Enqueue(ctx, s.db, lo.Map(bookings, buildReminder)...); err != nil {
			return err
		}
	}
	return nil
}

// ResolveReminder is the notification.Resolver of dayBefore.
func (s *Service) ResolveReminder(ctx context.Context, db *gorm.DB, payload reminderPayload) ([]notification.Message, error) {
	current, err := findConfirmedBooking(ctx, db, payload.BookingID)
	if err != nil || current == nil || buildReminderPayload(*current) != payload {
		return nil, err
	}
	target, err := findProperty(ctx, db, current.PropertyID)
	if err != nil || target == nil || !target.GetLocalDate(s.clock.Now()).Before(current.CheckIn) {
		return nil, err
	}
	message := buildBookingMessage(target.GroupID, current.ID, current.GetNights(), current.UserID)
	message.Title = fmt.Sprintf("Your stay at %s starts tomorrow", target.Name)
	message.Details = []string{quoteNote(current.Note)}
	return []notification.Message{message}, nil
}

// groupTimezonesByDueCheckIn returns the zones in use where reminderHour has passed, by tomorrow's date there.
func (s *Service) groupTimezonesByDueCheckIn(ctx context.Context) (map[civil.Date][]string, error) {
	properties, err := gorm.G[property.Property](s.db).Distinct("timezone").Find(ctx)
	if err != nil {
		return nil, err
	}
	timezonesByCheckIn := map[civil.Date][]string{}
	for _, current := range properties {
		if localTime := s.clock.Now().In(current.Timezone.Location); localTime.Hour() >= reminderHour {
			tomorrow := civil.DateOf(localTime).AddDays(1)
			timezonesByCheckIn[tomorrow] = append(timezonesByCheckIn[tomorrow], current.Timezone.String())
		}
	}
	return timezonesByCheckIn, nil
}

func buildReminder(subject booking.Booking, _ int) notification.Notification {
	return notification.Notification{
		Event:            notification.EventDayBefore,
		DeduplicationKey: fmt.Sprintf("%s/%s/%s", subject.ID, subject.UserID, subject.CheckIn),
		Payload:          buildReminderPayload(subject),
	}
}

func buildReminderPayload(subject booking.Booking) reminderPayload {
	return reminderPayload{BookingID: subject.ID, UserID: subject.UserID, CheckIn: subject.CheckIn}
}
