package cost

import (
	"context"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/caller"
	"kinstay/internal/group"
	"kinstay/internal/money"
)

func (h *Handler) ListBalances(ctx context.Context, request api.ListBalancesRequestObject) (api.ListBalancesResponseObject, error) {
	members, totals, err := h.service.ListBalances(ctx, caller.GetUserID(ctx), request.GroupID, lo.FromPtr(request.Params.UserID))
	if err != nil {
		return nil, err
	}
	items := lo.Map(members, func(item MemberBalances, _ int) api.MemberBalances {
		return api.MemberBalances{
			UserID:         item.Member.UserID,
			DisplayName:    item.Member.User.DisplayName,
			IsFormerMember: item.Member.Status == group.StatusRemoved,
			Balances:       toAPIBalances(item.Balances),
		}
	})
	return api.ListBalances200JSONResponse{Items: items, Totals: toAPIBalances(totals)}, nil
}

func (h *Handler) ListLedgerEntries(ctx context.Context, request api.ListLedgerEntriesRequestObject) (api.ListLedgerEntriesResponseObject, error) {
	userID, cursor := lo.FromPtr(request.Params.UserID), lo.FromPtr(request.Params.Cursor)
	entries, nextCursor, err := h.service.ListEntries(ctx, caller.GetUserID(ctx), request.GroupID, userID, cursor)
	if err != nil {
		return nil, err
	}
	items := lo.Map(entries, func(entry LedgerEntry, _ int) api.LedgerEntry { return toAPIEntry(entry) })
	return api.ListLedgerEntries200JSONResponse{Items: items, NextCursor: lo.EmptyableToPtr(nextCursor)}, nil
}

func (h *Handler) CreateLedgerEntry(ctx context.Context, request api.CreateLedgerEntryRequestObject) (api.CreateLedgerEntryResponseObject, error) {
	entry, err := h.service.CreateEntry(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.ID, toEntryInput(request.Body.LedgerEntryInput))
	if err != nil {
		return nil, err
	}
	return api.CreateLedgerEntry201JSONResponse(toAPIEntry(entry)), nil
}

func (h *Handler) UpdateLedgerEntry(ctx context.Context, request api.UpdateLedgerEntryRequestObject) (api.UpdateLedgerEntryResponseObject, error) {
	entry, err := h.service.UpdateEntry(ctx, caller.GetUserID(ctx), request.EntryID, request.Body.Version, toEntryInput(request.Body.LedgerEntryInput))
	if err != nil {
		return nil, err
	}
	return api.UpdateLedgerEntry200JSONResponse(toAPIEntry(entry)), nil
}

func (h *Handler) DeleteLedgerEntry(ctx context.Context, request api.DeleteLedgerEntryRequestObject) (api.DeleteLedgerEntryResponseObject, error) {
	return api.DeleteLedgerEntry204Response{}, h.service.DeleteEntry(ctx, caller.GetUserID(ctx), request.EntryID)
}

func (h *Handler) ListLedgerYears(ctx context.Context, request api.ListLedgerYearsRequestObject) (api.ListLedgerYearsResponseObject, error) {
	years, err := h.service.ListLedgerYears(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.ListLedgerYears200JSONResponse{Items: years}, err
}

func (h *Handler) ExportLedger(ctx context.Context, request api.ExportLedgerRequestObject) (api.ExportLedgerResponseObject, error) {
	file, err := h.service.ExportLedger(ctx, caller.GetUserID(ctx), request.GroupID, request.Params.Year, lo.FromPtr(request.Params.DecimalComma))
	return api.ExportLedger200TextCsvResponse{Body: file}, err
}

func (h *Handler) GetPaymentInfo(ctx context.Context, request api.GetPaymentInfoRequestObject) (api.GetPaymentInfoResponseObject, error) {
	instructions, err := h.service.GetPaymentInstructions(ctx, caller.GetUserID(ctx), request.GroupID)
	return api.GetPaymentInfo200JSONResponse{Instructions: instructions}, err
}

func (h *Handler) SetPaymentInfo(ctx context.Context, request api.SetPaymentInfoRequestObject) (api.SetPaymentInfoResponseObject, error) {
	return api.SetPaymentInfo204Response{}, h.service.SetPaymentInstructions(ctx, caller.GetUserID(ctx), request.GroupID, request.Body.Instructions)
}

func toEntryInput(body api.LedgerEntryInput) EntryInput {
	return EntryInput{
		UserID:   body.UserID,
		Type:     string(body.Type),
		Amount:   body.Amount,
		Currency: body.Currency,
		Date:     body.Date,
		Note:     lo.FromPtr(body.Note),
	}
}

func toAPIEntry(entry LedgerEntry) api.LedgerEntry {
	result := api.LedgerEntry{
		ID:              entry.ID,
		UserID:          entry.UserID,
		UserDisplayName: entry.UserDisplayName,
		Type:            api.LedgerEntryType(entry.Type),
		Amount:          money.FormatAmount(entry.Amount, entry.Currency),
		Currency:        entry.Currency,
		Date:            entry.Date,
		Note:            entry.Note,
		Version:         entry.Version,
	}
	if entry.BookingID != nil {
		result.Booking = &api.ChargedBooking{ID: *entry.BookingID, PropertyID: *entry.PropertyID, CheckIn: entry.Date, CheckOut: *entry.CheckOut}
	}
	return result
}

func toAPIBalances(balances []Balance) []api.Balance {
	return lo.Map(balances, func(balance Balance, _ int) api.Balance {
		return api.Balance{
			Currency: balance.Currency,
			Amount:   money.FormatAmount(balance.Charged.Sub(balance.Paid), balance.Currency),
			Charged:  money.FormatAmount(balance.Charged, balance.Currency),
			Paid:     money.FormatAmount(balance.Paid, balance.Currency),
		}
	})
}
