package api

import (
	"context"

	"leadline/server/internal/traffic"
)

// TrafficHandlers serves the traffic operations.
type TrafficHandlers struct {
	Fleet    *traffic.Fleet
	IsSample bool
	// Access repeats the checks of the handshake while a stream is open.
	Access Options
	// Lifetime ends the open streams at shutdown.
	Lifetime context.Context
}

// StreamTraffic implements GET /traffic.
func (h TrafficHandlers) StreamTraffic(ctx context.Context, _ StreamTrafficRequestObject) (StreamTrafficResponseObject, error) {
	token := getBearerToken(getEchoContext(ctx).Request())
	connection, err := upgradeToWebSocket(ctx)
	if err != nil {
		return nil, err
	}
	h.Fleet.Stream(h.Lifetime, traffic.Client{
		Connection: connection,
		UserID:     getPrincipal(ctx).UserID,
		IsSample:   h.IsSample,
		CheckAccess: func(ctx context.Context) error {
			principal, err := h.Access.Authenticator.Authenticate(ctx, token)
			if err != nil {
				return err
			}
			return h.Access.PremiumGate.RequirePremium(ctx, principal.UserID)
		},
	})
	return nil, nil
}
