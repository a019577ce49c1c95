package demo

// Login is a demo account.
type Login struct {
	Email       string
	DisplayName string
	Description string
}

var (
	maja  = Login{"maja@example.com", "Maja Berg", "admin"}
	per   = Login{"per@example.com", "Per Lindqvist", "property admin of the Ski Cabin"}
	elin  = Login{"elin@example.com", "Elin Lindqvist", "financial admin"}
	jonas = Login{"jonas@example.com", "Jonas Lindqvist", "member"}
	amara = Login{"amara@example.com", "Amara Okoye", "member"}
	ruth  = Login{"ruth@example.com", "Ruth Hallett", "admin of the neighbouring family"}
	tom   = Login{"tom@example.com", "Tom Hallett", "member of the neighbouring family"}
)

// Logins lists the accounts that the dev server prints at start.
var Logins = []Login{maja, per, elin, jonas, amara, ruth, tom}
