package api

import (
	"context"
	"strings"

	"github.com/labstack/echo/v5"

	"leadline/server/internal/account"
)

// TokenAuthenticator is the Authenticator for session tokens and device tokens.
type TokenAuthenticator struct {
	Accounts *account.Service
	// ResolveDeviceToken, when set, receives every token that is not a session token.
	ResolveDeviceToken func(ctx context.Context, token string) (Principal, error)
}

// Authenticate implements Authenticator.
func (a *TokenAuthenticator) Authenticate(ctx context.Context, token string) (Principal, error) {
	if sessionID, isSessionToken := a.Accounts.ParseToken(token); isSessionToken {
		userID, err := a.Accounts.UseSession(ctx, sessionID)
		return Principal{UserID: userID, SessionID: sessionID}, err
	}
	if a.ResolveDeviceToken == nil {
		return Principal{}, account.ErrInvalidToken
	}
	return a.ResolveDeviceToken(ctx, token)
}

// AccountHandlers serves the account operations.
type AccountHandlers struct {
	Accounts *account.Service
}

// LogIn implements POST /auth/login.
func (h AccountHandlers) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	signIn, err := h.Accounts.LogIn(ctx, getEchoContext(ctx).RealIP(), request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return LogIn200JSONResponse{describeSignIn(signIn)}, nil
}

// SendSignInLink implements POST /auth/link.
func (h AccountHandlers) SendSignInLink(ctx context.Context, request SendSignInLinkRequestObject) (SendSignInLinkResponseObject, error) {
	return SendSignInLink204Response{}, h.Accounts.SendLink(ctx, getEchoContext(ctx).RealIP(), request.Body.Email)
}

// OpenSignInLink implements GET /auth/open.
func (h AccountHandlers) OpenSignInLink(ctx context.Context, request OpenSignInLinkRequestObject) (OpenSignInLinkResponseObject, error) {
	page, err := h.Accounts.RenderLinkPage(request.Params.Email, request.Params.Token)
	if err != nil {
		return nil, err
	}
	getEchoContext(ctx).Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return OpenSignInLink200TextHTMLResponse{Body: strings.NewReader(page)}, nil
}

// VerifySignIn implements POST /auth/verify.
func (h AccountHandlers) VerifySignIn(ctx context.Context, request VerifySignInRequestObject) (VerifySignInResponseObject, error) {
	signIn, err := h.Accounts.VerifyCode(ctx, getEchoContext(ctx).RealIP(), request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return VerifySignIn200JSONResponse{describeSignIn(signIn)}, nil
}

// LogOut implements POST /auth/logout.
func (h AccountHandlers) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Accounts.RevokeSession(ctx, getPrincipal(ctx).SessionID)
}

// GetAccount implements GET /account.
func (h AccountHandlers) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	current, err := h.Accounts.GetAccount(ctx, getPrincipal(ctx).SessionID)
	if err != nil {
		return nil, err
	}
	return GetAccount200JSONResponse(describeAccount(current)), nil
}

// DeleteAccount implements DELETE /account.
func (h AccountHandlers) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx).UserID)
}

// ChangePassword implements PUT /account/password.
func (h AccountHandlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	var currentPassword string
	if request.Body.CurrentPassword != nil {
		currentPassword = *request.Body.CurrentPassword
	}
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx).SessionID, currentPassword, request.Body.NewPassword)
}

func describeSignIn(signIn account.SignIn) SignedInJSONResponse {
	return SignedInJSONResponse{
		Token:              signIn.Token,
		Account:            describeAccount(signIn.Account),
		IsNewAccount:       signIn.IsNewAccount,
		WasPasswordRevoked: signIn.WasPasswordRevoked,
	}
}

func describeAccount(current account.Account) Account {
	return Account{
		ID:                   current.ID,
		Email:                current.Email,
		CreatedAt:            current.CreatedAt,
		HasPassword:          current.HasPassword,
		NeedsCurrentPassword: current.NeedsCurrentPassword,
	}
}
