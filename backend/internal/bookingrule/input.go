package bookingrule

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/internal/apperror"
	"kinstay/internal/property"
	"kinstay/internal/text"
)

// Input holds the editable details of a rule. Its times are LocalDateTime values.
type Input struct {
	Name               string
	SeasonStart        civil.Date
	SeasonEnd          civil.Date
	MaxNightsPerPerson *int
	OpenAllAt          *string
	PickingGroups      []PickingGroupInput
}

// PickingGroupInput replaces the rule's picking group with ID, or adds one when there is none.
type PickingGroupInput struct {
	ID          uuid.UUID
	Name        string
	MemberIDs   []uuid.UUID
	WindowStart string
	WindowEnd   string
}

// applyTo returns the next version of previous, whose Property must be set.
func (input Input) applyTo(previous BookingRule) (BookingRule, error) {
	next := BookingRule{
		ID:                 previous.ID,
		PropertyID:         previous.Property.ID,
		Property:           previous.Property,
		Name:               text.NormalizeLine(input.Name),
		SeasonStart:        input.SeasonStart,
		SeasonEnd:          input.SeasonEnd,
		MaxNightsPerPerson: input.MaxNightsPerPerson,
		Version:            previous.Version + 1,
	}
	for index, groupInput := range input.PickingGroups {
		pickingGroup, err := groupInput.buildPickingGroup(previous, index)
		if err != nil {
			return BookingRule{}, err
		}
		next.PickingGroups = append(next.PickingGroups, pickingGroup)
	}
	if input.OpenAllAt != nil {
		openAllAt, err := parseTime(previous.Property.Timezone, "openAllAt", *input.OpenAllAt)
		if err != nil {
			return BookingRule{}, err
		}
		next.OpenAllAt = &openAllAt
	}
	return next, nil
}

func (input PickingGroupInput) buildPickingGroup(previous BookingRule, index int) (PickingGroup, error) {
	timezone := previous.Property.Timezone
	windowStart, err := parseTime(timezone, buildGroupField(index, "windowStart"), input.WindowStart)
	if err != nil {
		return PickingGroup{}, err
	}
	windowEnd, err := parseTime(timezone, buildGroupField(index, "windowEnd"), input.WindowEnd)
	if err != nil {
		return PickingGroup{}, err
	}
	id := input.ID
	if !slices.ContainsFunc(previous.PickingGroups, func(stored PickingGroup) bool { return stored.ID == id }) {
		id = uuid.New()
	}
	return PickingGroup{
		ID:          id,
		RuleID:      previous.ID,
		Name:        text.NormalizeLine(input.Name),
		Order:       index + 1,
		MemberIDs:   lo.Uniq(input.MemberIDs),
		WindowStart: windowStart,
		WindowEnd:   windowEnd,
	}, nil
}

func parseTime(timezone property.Timezone, field, value string) (time.Time, error) {
	instant, err := timezone.ParseLocalDateTime(value)
	if err != nil {
		return time.Time{}, apperror.InvalidField(field, "That date or time doesn’t exist.")
	}
	return instant, nil
}
