package content

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/api"
	"kinstay/internal/media"
)

// Author is all that a viewer from a linked group learns about the user who wrote an item.
type Author struct {
	ID          uuid.UUID  `json:"id"`
	DisplayName string     `json:"displayName"`
	AvatarKey   *uuid.UUID `json:"avatarKey"`
	GroupName   string     `json:"groupName"`
}

// BuildAuthorColumn selects an Author as JSON, from the author_id and group_id of tableName.
func BuildAuthorColumn(tableName string) clause.Expression {
	return gorm.Expr(`(
		SELECT json_build_object('id', users.id, 'displayName', display_name, 'avatarKey', avatar_key, 'groupName', groups.name)
		FROM users, groups WHERE users.id = ? AND groups.id = ?)`,
		clause.Column{Table: tableName, Name: "author_id"}, clause.Column{Table: tableName, Name: "group_id"})
}

// ToAPI returns the response form of a.
func (a Author) ToAPI() api.Author {
	return api.Author{ID: a.ID, DisplayName: a.DisplayName, AvatarURL: media.BuildAvatarURL(a.AvatarKey), GroupName: a.GroupName}
}
