package money_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"kinstay/internal/apperror"
	"kinstay/internal/money"
)

func FuzzAmountIsRefusedOrKeptExactly(f *testing.F) {
	f.Add(uint64(1250), uint8(2))
	f.Add(uint64(8000000), uint8(3))
	f.Add(uint64(1), uint8(9))
	f.Fuzz(func(t *testing.T, coefficient uint64, scale uint8) {
		fractionDigitCount := int32(scale % 10)
		expected := decimal.NewFromUint64(coefficient).Shift(-fractionDigitCount)
		for _, currencyCode := range []string{"JPY", "USD", "KWD"} {
			amount, err := money.ParseAmount("amount", expected.StringFixed(fractionDigitCount), currencyCode)
			if err != nil {
				require.ErrorAs(t, err, new(*apperror.Error))
				continue
			}

			actual := decimal.RequireFromString(money.FormatAmount(amount, currencyCode))
			require.Equal(t, expected.String(), actual.String(), currencyCode)
		}
	})
}
