package cost

import (
	"bytes"
	"context"
	"encoding/csv"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"kinstay/internal/money"
	"kinstay/internal/property"
	"kinstay/internal/text"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

var (
	exportHeader = []string{"Date", "Member", "Property", "Stay", "Note", "Charge", "Payment", "Currency"}
	formulaStart = regexp.MustCompile(`^[=+\-@]`)
	// numericText matches a bank reference or "1/2", which a spreadsheet reads as a number or a date.
	numericText = regexp.MustCompile(`^\d[\d .,:/-]*$`)
)

// ListLedgerYears returns the years in which a group has entries, latest first.
func (s *Service) ListLedgerYears(ctx context.Context, callerID, groupID uuid.UUID) ([]int, error) {
	if err := requireFinancialAdmin(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	years := []int{}
	err := gorm.G[LedgerEntry](s.db).
		Select("DISTINCT date_part('year', date)::integer AS year").
		Where("group_id = ?", groupID).
		Order("year DESC").
		Scan(ctx, &years)
	return years, err
}

// ExportLedger returns a year of a group's entries as CSV. With usesDecimalComma, amounts have a
// decimal comma and fields are separated by semicolons.
func (s *Service) ExportLedger(ctx context.Context, callerID, groupID uuid.UUID, year int, usesDecimalComma bool) (*bytes.Buffer, error) {
	if err := requireFinancialAdmin(ctx, s.db, callerID, groupID); err != nil {
		return nil, err
	}
	entries, err := queryEntries(s.db).
		Where("group_id = ? AND date BETWEEN make_date(?, 1, 1) AND make_date(?, 12, 31)", groupID, year, year).
		Order("date, sort_order").
		Find(ctx)
	if err != nil {
		return nil, err
	}
	properties, err := gorm.G[property.Property](s.db).Where("group_id = ?", groupID).Find(ctx)
	if err != nil {
		return nil, err
	}
	propertyNames := lo.SliceToMap(properties, func(p property.Property) (uuid.UUID, string) { return p.ID, p.Name })

	file := bytes.NewBufferString(byteOrderMark)
	writer, decimalSeparator := csv.NewWriter(file), "."
	writer.UseCRLF = true
	if usesDecimalComma {
		writer.Comma, decimalSeparator = ';', ","
	}
	records := [][]string{exportHeader}
	for _, entry := range entries {
		records = append(records, buildRecord(entry, propertyNames, decimalSeparator))
	}
	return file, writer.WriteAll(records)
}

func buildRecord(entry LedgerEntry, propertyNames map[uuid.UUID]string, decimalSeparator string) []string {
	var propertyName, bookingDates string
	if entry.BookingID != nil {
		propertyName, bookingDates = propertyNames[*entry.PropertyID], text.FormatDateRange(entry.Date, *entry.CheckOut)
	}
	amount := strings.Replace(money.FormatAmount(entry.Amount, entry.Currency), ".", decimalSeparator, 1)
	charge, payment := amount, ""
	if entry.Type == TypePayment {
		charge, payment = "", amount
	}
	return []string{
		entry.Date.String(),
		escapeText(entry.UserDisplayName),
		escapeText(propertyName),
		bookingDates,
		escapeText(entry.Note),
		charge,
		payment,
		entry.Currency,
	}
}

// escapeText prefixes an apostrophe to trimmed text that a spreadsheet would evaluate or convert.
func escapeText(value string) string {
	if formulaStart.MatchString(value) || numericText.MatchString(value) {
		return "'" + value
	}
	return value
}
