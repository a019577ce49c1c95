package contracttest

var calendarFeedRequestBuilders = map[string]requestBuilder{
	"getCalendarFeed":        buildGroupRequest,
	"listCalendarEvents":     buildGroupRequest,
	"regenerateCalendarFeed": buildGroupRequest,
}
