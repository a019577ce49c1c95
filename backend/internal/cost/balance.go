package cost

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/group"
)

// Balance sums the entries in one currency. UserID is uuid.Nil in a total over several members.
type Balance struct {
	UserID   uuid.UUID
	Currency string
	Charged  decimal.Decimal
	Paid     decimal.Decimal
}

// MemberBalances is a membership, with its User, and a Balance for each currency in their ledger.
type MemberBalances struct {
	Member   group.Membership
	Balances []Balance
}

// ListBalances returns the balances of members by name, and their totals by currency. A former member
// is listed while a balance remains, or when userID names them. userID is as for authorizeLedgerRead.
func (s *Service) ListBalances(ctx context.Context, callerID, groupID, userID uuid.UUID) ([]MemberBalances, []Balance, error) {
	scope, err := s.authorizeLedgerRead(ctx, callerID, groupID, userID)
	if err != nil {
		return nil, nil, err
	}
	members, err := gorm.G[group.Membership](s.db).
		Joins(clause.InnerJoin.Association("User"), nil).
		Where(scope).
		Order(`lower("User".display_name), user_id`).
		Find(ctx)
	if err != nil {
		return nil, nil, err
	}
	balances, err := sumEntries(ctx, s.db, scope)
	if err != nil {
		return nil, nil, err
	}

	balancesByUserID := lo.GroupBy(balances, func(balance Balance) uuid.UUID { return balance.UserID })
	items := lo.FilterMap(members, func(member group.Membership, _ int) (MemberBalances, bool) {
		item := MemberBalances{Member: member, Balances: balancesByUserID[member.UserID]}
		isSettled := lo.EveryBy(item.Balances, func(balance Balance) bool { return balance.Charged.Equal(balance.Paid) })
		return item, member.Status == group.StatusActive || !isSettled || member.UserID == userID
	})
	return items, sumByCurrency(balances), nil
}

func sumEntries(ctx context.Context, db *gorm.DB, scope map[string]any) ([]Balance, error) {
	var balances []Balance
	err := gorm.G[LedgerEntry](db).
		Select(`user_id, currency,
			coalesce(sum(amount) FILTER (WHERE type = ?), 0) AS charged,
			coalesce(sum(amount) FILTER (WHERE type = ?), 0) AS paid`, TypeCharge, TypePayment).
		Where(scope).
		Group("user_id, currency").
		Order("currency").
		Scan(ctx, &balances)
	return balances, err
}

func sumByCurrency(balances []Balance) []Balance {
	var totals []Balance
	for _, partition := range lo.PartitionBy(balances, func(balance Balance) string { return balance.Currency }) {
		total := Balance{Currency: partition[0].Currency}
		for _, balance := range partition {
			total.Charged = total.Charged.Add(balance.Charged)
			total.Paid = total.Paid.Add(balance.Paid)
		}
		totals = append(totals, total)
	}
	return totals
}
