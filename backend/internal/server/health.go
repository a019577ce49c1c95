package server

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"kinstay/internal/api"
	"kinstay/internal/apperror"
	"kinstay/internal/realtime"
)

type healthHandler struct {
	db  *gorm.DB
	hub *realtime.Hub
}

func (h *healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	err := gorm.G[any](h.db).Exec(ctx, "SELECT 1")
	if err == nil && !h.hub.IsListening() {
		err = errors.New("realtime listener is not connected")
	}
	if err != nil {
		return nil, apperror.Unavailable("Kinstay can’t reach its database.", err)
	}
	return api.GetHealth204Response{}, nil
}
