package cost

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kinstay/internal/database"
	"kinstay/internal/group"
	"kinstay/internal/text"
)

// GetPaymentInstructions returns a group's payment instructions, which are empty until they are set.
func (s *Service) GetPaymentInstructions(ctx context.Context, callerID, groupID uuid.UUID) (string, error) {
	if _, err := group.RequireMembership(ctx, s.db, callerID, groupID); err != nil {
		return "", err
	}
	info, err := database.FindRow(ctx, gorm.G[PaymentInfo](s.db).Where("group_id = ?", groupID))
	return lo.FromPtr(info).Instructions, err
}

// SetPaymentInstructions replaces a group's payment instructions.
func (s *Service) SetPaymentInstructions(ctx context.Context, callerID, groupID uuid.UUID, instructions string) error {
	return s.changeLedger(ctx, callerID, groupID, func(tx *gorm.DB) error {
		info := PaymentInfo{GroupID: groupID, Instructions: text.NormalizeMultiline(instructions)}
		return gorm.G[PaymentInfo](tx, clause.OnConflict{UpdateAll: true}).Create(ctx, &info)
	})
}
