package demo

import (
	"net/http"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"kinstay/internal/api"
)

const (
	demoCurrency        = "USD"
	paymentDelayDays    = 13
	paymentInstructions = "Transfer to the house account, 0042 1187 93, within two weeks of your stay. Put your name in the memo."
)

// seedRates runs before seedBookings, because a booking is priced when it is made.
func (s *seeder) seedRates() {
	s.createRate(s.lakeHouse, "100",
		api.ExtraInput{Name: "Cleaning", Price: "50", Unit: api.ExtraUnitPerStay},
		api.ExtraInput{Name: "Motorboat", Price: "15", Unit: api.ExtraUnitPerNight})
	s.createRate(s.skiCabin, "140",
		api.ExtraInput{Name: "Firewood", Price: "7.50", Unit: api.ExtraUnitPerNight})
	s.sendJSON(elin, http.MethodPut, s.buildGroupPath("payment-info"), api.PaymentInfo{Instructions: paymentInstructions}, nil)
}

func (s *seeder) createRate(property api.Property, nightly string, extras ...api.ExtraInput) {
	propertyPath := "/properties/" + property.ID.String()
	s.sendJSON(elin, http.MethodPut, propertyPath+"/rate", api.RateInput{Nightly: nightly, Currency: demoCurrency}, nil)
	for _, input := range extras {
		var extra api.Extra
		s.sendJSON(elin, http.MethodPost, propertyPath+"/extras", input, &extra)
		s.extraIDs[property.ID] = append(s.extraIDs[property.ID], extra.ID)
	}
}

// selectExtras gives a booking for four or more guests the property's first extra.
func (s *seeder) selectExtras(property api.Property, guests int) *api.ExtraSelection {
	if guests < 4 {
		return nil
	}
	return &api.ExtraSelection{{ExtraID: s.extraIDs[property.ID][0], Qty: 1}}
}

// seedLedger pays for each booking that ended long enough ago, and adds a manual charge.
func (s *seeder) seedLedger() {
	var charges api.LedgerPage
	s.sendJSON(elin, http.MethodGet, s.buildGroupPath("ledger-entries"), nil, &charges)
	for _, charge := range charges.Items {
		if date := charge.Booking.CheckOut.AddDays(paymentDelayDays); date.Before(s.today) {
			s.createLedgerEntry(charge.UserID, api.LedgerEntryTypePayment, charge.Amount, date, "Bank transfer")
		}
	}
	s.createLedgerEntry(s.getUserID(jonas), api.LedgerEntryTypeCharge, "64.90", s.today.AddDays(-20), "New canoe paddle")
	s.createLedgerEntry(s.getUserID(amara), api.LedgerEntryTypePayment, "1800", s.today.AddDays(-6), "Paid ahead for the year")
}

func (s *seeder) createLedgerEntry(userID api.ID, entryType api.LedgerEntryType, amount string, date civil.Date, note string) {
	input := api.LedgerEntryInput{UserID: userID, Type: entryType, Amount: amount, Currency: demoCurrency, Date: date, Note: &note}
	s.sendJSON(elin, http.MethodPost, s.buildGroupPath("ledger-entries"), api.LedgerEntryCreation{ID: uuid.New(), LedgerEntryInput: input}, nil)
}
