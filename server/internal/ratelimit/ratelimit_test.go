package ratelimit_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/ratelimit"
)

func TestClientSubjectGroupsAnIPv6Network(t *testing.T) {
	require.Equal(t, ratelimit.GetClientSubject("2001:db8:0:1::1"), ratelimit.GetClientSubject("2001:db8:0:1::2"))
	require.NotEqual(t, ratelimit.GetClientSubject("2001:db8:0:1::1"), ratelimit.GetClientSubject("2001:db8:0:2::1"))
}

func TestClientSubjectSeparatesMappedIPv4Addresses(t *testing.T) {
	require.NotEqual(t, ratelimit.GetClientSubject("::ffff:192.0.2.1"), ratelimit.GetClientSubject("::ffff:192.0.2.2"))
}
