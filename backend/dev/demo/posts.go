package demo

import (
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kinstay/dev/demo/landscape"
	"kinstay/internal/api"
)

type demoPost struct {
	author    Login
	audience  api.Audience
	ageHours  int
	body      string
	scenes    []landscape.Scene
	reactions map[api.Emoji][]Login
	// threads each hold a comment followed by its replies.
	threads [][]demoComment
	// reportReason is the reason with which Jonas reports the post, if he does.
	reportReason string
}

type demoComment struct {
	author Login
	body   string
}

// demoPosts is ordered oldest first.
var demoPosts = []demoPost{
	{
		author: maja, audience: api.AudienceFamily, ageHours: 500,
		body:      "Welcome, everyone! Stays go in the calendar, and everything else goes here. No more searching through old emails.",
		reactions: map[api.Emoji][]Login{api.EmojiParty: {per, elin, jonas, amara}},
	},
	{
		author: maja, audience: api.AudienceCommunity, ageHours: 220,
		body: "Can anyone recommend someone to service a well pump? Ours has started to hum.",
		threads: [][]demoComment{{
			{ruth, "We use Lakes Region Pump. They came the same day."},
			{maja, "Thank you, Ruth. I’ll call them on Monday."},
		}},
	},
	{
		author: per, audience: api.AudienceFamily, ageHours: 120,
		body:         "Someone left the grill greasy again. I think we all know who, Jonas.",
		reportReason: "It wasn’t me, and he could have just called.",
	},
	{
		author: amara, audience: api.AudienceFamily, ageHours: 78,
		body:      "Found these on the old camera. I miss those evenings already.",
		scenes:    []landscape.Scene{landscape.Cabin, landscape.Night, landscape.Dawn},
		reactions: map[api.Emoji][]Login{api.EmojiHeart: {maja, elin, per}},
	},
	{
		author: tom, audience: api.AudienceCommunity, ageHours: 52,
		body:      "A tree is down across the shore road just past the bridge. The town says it will be cleared by Friday, so take the upper road until then.",
		reactions: map[api.Emoji][]Login{api.EmojiThumbsUp: {per, maja}},
	},
	{
		author: jonas, audience: api.AudienceFamily, ageHours: 26,
		body:      "Who can come for the next work weekend? The shed roof needs two more hands.",
		reactions: map[api.Emoji][]Login{api.EmojiThumbsUp: {per, amara}},
		threads: [][]demoComment{
			{{per, "Count me in. I’ll bring the long ladder."}, {jonas, "Perfect, I have the shingles."}},
			{{amara, "I can do Saturday, and I’ll cook for the crew."}},
		},
	},
	{
		author: ruth, audience: api.AudienceCommunity, ageHours: 6,
		body:      "Potluck at our boathouse on Saturday from five. Bring a dish and a chair!",
		scenes:    []landscape.Scene{landscape.Sunset},
		reactions: map[api.Emoji][]Login{api.EmojiParty: {tom, elin, jonas}},
		threads:   [][]demoComment{{{elin, "We’ll bring cinnamon buns."}, {tom, "Best news all week."}}},
	},
	{
		author: elin, audience: api.AudienceFamily, ageHours: 2,
		body:      "The dock has new boards and no longer wobbles. Life jackets are in the boathouse.",
		scenes:    []landscape.Scene{landscape.Lake, landscape.Sunset},
		reactions: map[api.Emoji][]Login{api.EmojiThumbsUp: {maja, per, jonas, amara}, api.EmojiHeart: {amara}},
		threads: [][]demoComment{
			{{maja, "Thank you! Did you find the small life jackets too?"}, {elin, "Yes, they’re on the top shelf."}},
			{{per, "That looks so much better."}},
		},
	},
}

// seedPosts writes the posts of the demo family and of linkedGroupID.
func (s *seeder) seedPosts(linkedGroupID api.ID) {
	defer s.clock.SetNow(s.now)
	for _, post := range demoPosts {
		s.clock.SetNow(s.now.Add(-time.Duration(post.ageHours) * time.Hour))
		s.createPost(lo.Ternary(post.author == ruth || post.author == tom, linkedGroupID, s.groupID), post)
	}
}

func (s *seeder) createPost(groupID api.ID, post demoPost) {
	input := api.PostInput{Body: post.body, PhotoKeys: new(s.uploadPictures(post.author, post.scenes...))}
	creation := api.PostCreation{ID: uuid.New(), Audience: post.audience, PostInput: input}
	s.sendJSON(post.author, http.MethodPost, fmt.Sprintf("/groups/%s/posts", groupID), creation, nil)

	targetPath := "/content/post/" + creation.ID.String()
	s.addReactions(targetPath, post.reactions)
	for _, thread := range post.threads {
		s.createThread(targetPath, thread)
	}
	if post.reportReason != "" {
		s.sendJSON(jonas, http.MethodPost, targetPath+"/reports", api.ReportInput{Reason: post.reportReason}, nil)
	}
}

func (s *seeder) addReactions(targetPath string, reactions map[api.Emoji][]Login) {
	for emoji, logins := range reactions {
		for _, login := range logins {
			s.sendJSON(login, http.MethodPut, targetPath+"/reactions/"+url.PathEscape(string(emoji)), nil, nil)
		}
	}
}

func (s *seeder) createThread(targetPath string, thread []demoComment) {
	var parentID *api.ID
	for _, comment := range thread {
		s.clock.SetNow(s.clock.Now().Add(23 * time.Minute))
		creation := api.CommentCreation{ID: uuid.New(), ParentID: parentID, CommentInput: api.CommentInput{Body: comment.body}}
		s.sendJSON(comment.author, http.MethodPost, targetPath+"/comments", creation, nil)
		parentID = &creation.ID
	}
}
