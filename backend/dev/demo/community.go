package demo

import (
	"net/http"

	"kinstay/internal/api"
)

// seedCommunity creates the Hallett family, links it to the demo family and returns its ID.
func (s *seeder) seedCommunity() api.ID {
	s.signIn(ruth)
	s.signIn(tom)
	var linkedGroup api.Group
	s.sendJSON(ruth, http.MethodPost, "/groups", api.GroupInput{Name: "Hallett family"}, &linkedGroup)
	linkedGroupPath := "/groups/" + linkedGroup.ID.String()
	var invite api.Invite
	s.sendJSON(ruth, http.MethodPost, linkedGroupPath+"/invites", api.InviteInput{Kind: api.InviteKindLink}, &invite)
	s.sendJSON(tom, http.MethodPost, "/invite-tokens/"+invite.Token+"/accept", nil, nil)

	var communityInvite api.CommunityInvite
	s.sendJSON(maja, http.MethodPost, s.buildGroupPath("community"), api.CommunityInput{Name: "Loon Cove neighbours"}, nil)
	s.sendJSON(maja, http.MethodPut, s.buildGroupPath("community/invite"), nil, &communityInvite)
	s.sendJSON(ruth, http.MethodPut, linkedGroupPath+"/community", api.JoinCommunityJSONBody{Token: communityInvite.Token}, nil)
	return linkedGroup.ID
}
