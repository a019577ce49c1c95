package demo

import (
	"net/http"

	"kinstay/internal/api"
)

type demoContact struct {
	name, trade, phone, notes string
	visits                    []demoVisit
}

type demoVisit struct {
	author  Login
	daysAgo int
	note    string
}

// The numbers 555-0100 through 555-0199 are reserved for fiction.
var lakeHouseContacts = []demoContact{
	{"Dana Whitfield", "Plumber", "(603) 555-0142", "Knows the pump and the crawl space. Text first, she rarely answers on a job.", []demoVisit{
		{maja, 410, "Replaced the water heater’s lower element. $185, paid from the house account."},
		{jonas, 49, "New pressure switch on the pump. She says the tank has two or three years left."},
	}},
	{"Ray Okafor", "Caretaker", "(603) 555-0117", "Lives two houses up the road and has a spare key. Looks in once a month and after every storm.", []demoVisit{
		{elin, 68, "Cleared the gutters and reset the mouse traps."},
		{maja, 37, "Monthly check. Nothing to report."},
		{amara, 6, "Cut up the birch that fell across the driveway. The wood is stacked behind the shed."},
	}},
	{"North Shore Electric", "Electrician", "(603) 555-0168 ext. 2", "Ask for Luis, who put in the new panel.", nil},
}

var skiCabinContacts = []demoContact{
	{"Notch Road Plowing", "Snow removal", "(802) 555-0131", "Comes without a call after four inches. Leave the turnaround clear.", nil},
	{"Tess Marchand", "Chimney sweep", "(802) 555-0175", "The insurer wants her certificate every year.", []demoVisit{
		{per, 95, "Swept the flue and replaced the stove’s door gasket."},
	}},
}

func (s *seeder) seedContacts() {
	s.createContacts(s.lakeHouse, lakeHouseContacts)
	s.createContacts(s.skiCabin, skiCabinContacts)
}

func (s *seeder) createContacts(target api.Property, contacts []demoContact) {
	for _, contact := range contacts {
		var created api.Contact
		input := api.ContactInput{Name: contact.name, Trade: contact.trade, Phone: contact.phone, Notes: contact.notes}
		s.sendJSON(maja, http.MethodPost, "/properties/"+target.ID.String()+"/contacts", input, &created)
		for _, visit := range contact.visits {
			visitInput := api.VisitInput{Date: s.today.AddDays(-visit.daysAgo), Note: visit.note}
			s.sendJSON(visit.author, http.MethodPost, "/contacts/"+created.ID.String()+"/visits", visitInput, nil)
		}
	}
}
