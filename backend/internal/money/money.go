// Package money parses and formats exact amounts by their currency's minor unit.
package money

import (
	"fmt"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"

	"kinstay/internal/apperror"
)

// ListCurrencies returns the ISO 4217 codes that ParseAmount accepts, the ten major ones first.
func ListCurrencies() []string {
	return currency.GetCurrencyCodes()
}

// ParseAmount parses the value of a request field as an amount of currencyCode. It never rounds.
func ParseAmount(field, value, currencyCode string) (decimal.Decimal, error) {
	digitCount, isKnown := currency.GetDigits(currencyCode)
	amount, err := decimal.NewFromString(value)
	switch {
	case err != nil:
		return amount, fmt.Errorf("parse %s %q: %w", field, value, err)
	case !isKnown:
		return amount, apperror.InvalidField("currency", "Choose a currency from the list.")
	case FitsCurrency(amount, currencyCode):
		return amount, nil
	case digitCount == 0:
		return amount, apperror.InvalidField(field, fmt.Sprintf("An amount in %s has no decimals.", currencyCode))
	default:
		return amount, apperror.InvalidField(field, fmt.Sprintf("An amount in %s has at most %d decimals.", currencyCode, digitCount))
	}
}

// FitsCurrency reports whether amount is a whole number of the minor unit of currencyCode.
func FitsCurrency(amount decimal.Decimal, currencyCode string) bool {
	return amount.Shift(getDigitCount(currencyCode)).IsInteger()
}

// FormatAmount returns amount with the fraction digits of currencyCode: "450.00" for USD, "450" for JPY.
func FormatAmount(amount decimal.Decimal, currencyCode string) string {
	return amount.StringFixed(getDigitCount(currencyCode))
}

func getDigitCount(currencyCode string) int32 {
	if digitCount, isKnown := currency.GetDigits(currencyCode); isKnown {
		return int32(digitCount)
	}
	// Stored amounts outlive a currency that ISO 4217 withdraws.
	return 2
}
