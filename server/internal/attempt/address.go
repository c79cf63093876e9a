package attempt

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// One IPv6 subscriber holds a whole /64.
const ipv6SubscriberBits = 64

// getClientNetwork returns the client's IPv4 address or IPv6 /64. It reads X-Forwarded-For from
// the right, and only while the hop is a trusted proxy. Fiber's c.IP takes the leftmost entry,
// which the client controls.
func getClientNetwork(c *fiber.Ctx, trustedProxies []netip.Prefix) string {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	header := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, entry := range slices.Backward(strings.Split(string(header), ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded, err := parseForwardedAddress(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

// parseForwardedAddress also accepts address:port, which some proxies write.
func parseForwardedAddress(entry string) (netip.Addr, error) {
	if addressAndPort, err := netip.ParseAddrPort(entry); err == nil {
		return addressAndPort.Addr(), nil
	}
	return netip.ParseAddr(entry)
}
