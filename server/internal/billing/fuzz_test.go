package billing_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/billing/appstore"
	"leadline/server/internal/billing/billingtest"
)

// FuzzAppleSignedPayload checks that no header or payload is accepted under the signature of another payload.
func FuzzAppleSignedPayload(f *testing.F) {
	signer, err := billingtest.NewAppleSigner()
	require.NoError(f, err)
	signed, err := signer.SignPayload(map[string]any{"signedDate": 1_812_196_800_000, "nonce": "signed"})
	require.NoError(f, err)
	encoding, parts := base64.RawURLEncoding, strings.Split(signed, ".")
	header, err := encoding.DecodeString(parts[0])
	require.NoError(f, err)
	f.Add(header, []byte(`{"signedDate": 1812196800000, "data": {"signedTransactionInfo": ""}}`))
	f.Add(header, []byte("null"))
	store := appstore.Store{Root: signer.Root, BundleID: billingtest.ApplicationID}
	f.Fuzz(func(t *testing.T, header, payload []byte) {
		forged := encoding.EncodeToString(header) + "." + encoding.EncodeToString(payload) + "." + parts[2]
		_, err := store.VerifyReceipt(t.Context(), forged)
		require.ErrorContains(t, err, "signed transaction: token")
		_, err = store.VerifyNotification(t.Context(), []byte(forged), "")
		require.ErrorContains(t, err, "signedPayload")
	})
}
