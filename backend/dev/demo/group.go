package demo

import (
	"net/http"

	"kinstay/internal/api"
)

func (s *seeder) seedGroup() {
	s.signIn(maja)
	var group api.Group
	s.sendJSON(maja, http.MethodPost, "/groups", api.GroupInput{Name: "Lindqvist family"}, &group)
	s.groupID = group.ID

	s.sendJSON(maja, http.MethodPost, s.buildGroupPath("properties"), api.PropertyInput{
		Name: "Lake House", Color: "#2563eb", Timezone: "America/New_York", Latitude: new(43.61), Longitude: new(-71.34),
	}, &s.lakeHouse)
	s.sendJSON(maja, http.MethodPost, s.buildGroupPath("properties"), api.PropertyInput{
		Name: "Ski Cabin", Color: "#047857", Timezone: "America/New_York", Latitude: new(44.53), Longitude: new(-72.78),
	}, &s.skiCabin)

	var invite api.Invite
	s.sendJSON(maja, http.MethodPost, s.buildGroupPath("invites"), api.InviteInput{Kind: api.InviteKindLink}, &invite)
	for _, login := range []Login{per, elin, jonas, amara} {
		s.signIn(login)
		s.sendJSON(login, http.MethodPost, "/invite-tokens/"+invite.Token+"/accept", nil, nil)
	}
	s.setRole(per, api.RolePropertyAdmin)
	s.setRole(elin, api.RoleFinancialAdmin)
}

func (s *seeder) setRole(login Login, role api.Role) {
	roles := api.MemberRoles{Roles: []api.Role{role}, PropertyAdminOf: []api.ID{s.skiCabin.ID}}
	s.sendJSON(maja, http.MethodPut, s.buildGroupPath("members/"+s.getUserID(login).String()+"/roles"), roles, nil)
}
