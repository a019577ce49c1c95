package server

import (
	"context"

	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/realtime"
)

type healthHandler struct {
	db  *gorm.DB
	hub *realtime.Hub
}

func (h *healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	// The listener is checked first, because a query to an unresponsive database would block.
	if !h.hub.IsListening() {
		return nil, newDatabaseUnavailableError(realtime.ErrNotListening)
	}
	if err := gorm.G[any](h.db).Exec(ctx, "SELECT 1"); err != nil {
		return nil, newDatabaseUnavailableError(err)
	}
	return api.GetHealth204Response{}, nil
}
