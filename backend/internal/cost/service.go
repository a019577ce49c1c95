package cost

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/property"
	"kinstay/internal/realtime"
)

// Service manages rates, extras, ledgers and payment instructions.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// changeRate runs write for a financial admin, with the property's rate and extras or nil. It holds
// the property's row lock, so no booking is priced from a rate and extras in different currencies.
func (s *Service) changeRate(ctx context.Context, callerID, propertyID uuid.UUID, write func(tx *gorm.DB, current *Rate) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, membership, err := property.RequireMember(ctx, tx, callerID, propertyID, database.RowLock)
		if err != nil {
			return err
		}
		if err := membership.RequireFinancialAdmin(); err != nil {
			return err
		}
		current, err := database.FindRow(ctx, queryRatesWithExtras(tx).Where("property_id = ?", propertyID))
		if err != nil {
			return err
		}
		if err := write(tx, current); err != nil {
			return err
		}
		return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeRateUpdated, GroupID: membership.GroupID})
	})
}

// changeLedger runs write for a financial admin. Its event reaches the whole group, so it names
// neither a member nor an entry.
func (s *Service) changeLedger(ctx context.Context, callerID, groupID uuid.UUID, write func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireFinancialAdmin(ctx, tx, callerID, groupID); err != nil {
			return err
		}
		if err := write(tx); err != nil {
			return err
		}
		return realtime.Publish(ctx, tx, api.RealtimeEvent{Type: api.RealtimeEventTypeLedgerUpdated, GroupID: groupID})
	})
}

// authorizeLedgerRead returns the condition on group_id and user_id that selects the ledger of
// userID, or with uuid.Nil every ledger that callerID may read.
func (s *Service) authorizeLedgerRead(ctx context.Context, callerID, groupID, userID uuid.UUID) (map[string]any, error) {
	membership, err := group.RequireMembership(ctx, s.db, callerID, groupID)
	if err != nil {
		return nil, err
	}
	if userID == uuid.Nil {
		if membership.HasRole(group.RoleFinancialAdmin) {
			return map[string]any{"group_id": groupID}, nil
		}
		userID = callerID
	}
	if userID != callerID {
		if err := membership.RequireFinancialAdmin(); err != nil {
			return nil, err
		}
	}
	return map[string]any{"group_id": groupID, "user_id": userID}, nil
}

func requireFinancialAdmin(ctx context.Context, db *gorm.DB, userID, groupID uuid.UUID) error {
	membership, err := group.RequireMembership(ctx, db, userID, groupID)
	if err != nil {
		return err
	}
	return membership.RequireFinancialAdmin()
}
