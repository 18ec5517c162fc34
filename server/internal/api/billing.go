package api

import (
	"context"

	"leadline/server/internal/billing"
)

// BillingHandlers serves the billing operations.
type BillingHandlers struct {
	Billing    *billing.Service
	TermsURL   string
	PrivacyURL string
}

// ListProducts implements GET /billing/products.
func (h BillingHandlers) ListProducts(_ context.Context, request ListProductsRequestObject) (ListProductsResponseObject, error) {
	if _, err := h.Billing.GetStore(billing.StoreID(request.Params.Store)); err != nil {
		return nil, err
	}
	return ListProducts200JSONResponse{ProductIds: h.Billing.ProductIDs, TermsURL: h.TermsURL, PrivacyURL: h.PrivacyURL}, nil
}

// SubmitPurchase implements POST /billing/purchases.
func (h BillingHandlers) SubmitPurchase(ctx context.Context, request SubmitPurchaseRequestObject) (SubmitPurchaseResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	if err := h.Billing.SubmitPurchase(ctx, userID, billing.StoreID(request.Body.Store), request.Body.Receipt); err != nil {
		return nil, err
	}
	current, err := h.Billing.Entitlements.GetEntitlement(ctx, userID)
	if err != nil {
		return nil, err
	}
	return SubmitPurchase200JSONResponse(describeEntitlement(current)), nil
}

// ReceiveAppleNotification implements POST /billing/notifications/apple.
func (h BillingHandlers) ReceiveAppleNotification(ctx context.Context, request ReceiveAppleNotificationRequestObject) (ReceiveAppleNotificationResponseObject, error) {
	return ReceiveAppleNotification200Response{}, h.Billing.ReceiveNotification(ctx, billing.Apple, []byte(request.Body.SignedPayload), "")
}

// ReceiveGoogleNotification implements POST /billing/notifications/google.
func (h BillingHandlers) ReceiveGoogleNotification(ctx context.Context, request ReceiveGoogleNotificationRequestObject) (ReceiveGoogleNotificationResponseObject, error) {
	bearerToken := getBearerToken(getEchoContext(ctx).Request())
	return ReceiveGoogleNotification200Response{}, h.Billing.ReceiveNotification(ctx, billing.Google, request.Body.Message.Data, bearerToken)
}
