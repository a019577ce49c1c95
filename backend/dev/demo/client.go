package demo

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"regexp"

	"github.com/samber/lo"

	"kinstay/internal/api"
)

var linkTokenPattern = regexp.MustCompile(`token=(\w+)`)

// signIn creates the account for login and keeps its session.
func (s *seeder) signIn(login Login) {
	s.sendJSON(login, http.MethodPost, "/auth/request", api.RequestSignInJSONBody{Email: login.Email}, nil)
	if s.err != nil {
		return
	}
	linkToken := linkTokenPattern.FindStringSubmatch(lo.LastOrEmpty(s.services.Mailer.ListMessages(login.Email)).Text)[1]
	var session api.SignInResult
	s.sendJSON(login, http.MethodPost, "/auth/verify", api.VerifySignInJSONBody{Token: &linkToken}, &session)
	s.sessions[login] = session
	s.sendJSON(login, http.MethodPatch, "/me", api.UpdateCurrentUserJSONBody{DisplayName: login.DisplayName}, nil)
}

func (s *seeder) getUserID(login Login) api.ID {
	return s.sessions[login].User.ID
}

func (s *seeder) buildGroupPath(collection string) string {
	return fmt.Sprintf("/groups/%s/%s", s.groupID, collection)
}

// sendJSON calls the API as login and decodes the response into result, unless result is nil.
func (s *seeder) sendJSON(login Login, method, path string, body, result any) {
	request := httptest.NewRequest(method, path, bytes.NewReader(lo.Must(json.Marshal(body))))
	request.Header.Set("Content-Type", "application/json")
	s.sendRequest(login, request, result)
}

func (s *seeder) sendRequest(login Login, request *http.Request, result any) {
	if s.err != nil {
		return
	}
	request.Header.Set("Authorization", "Bearer "+s.sessions[login].Token)
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)
	if response.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s returned %d: %s", request.Method, request.URL.Path, response.Code, response.Body)
	} else if result != nil {
		s.err = json.Unmarshal(response.Body.Bytes(), result)
	}
}
