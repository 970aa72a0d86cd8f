import ipaddr from "ipaddr.js";

const IPV6_PREFIX_PART_COUNT = 4;
const UNKNOWN_ADDRESS = "0.0.0.0";

/**
 * Returns the caller's IPv4 address, or the /64 prefix of their IPv6 address,
 * within which one subscriber can pick any address.
 *
 * Google's front end writes the last X-Forwarded-For entry. The earlier ones,
 * and so Express's `request.ip`, are whatever the caller sent.
 */
export function getIpAddress(headers) {
  const addressList = headers["x-forwarded-for"] ?? UNKNOWN_ADDRESS;
  const address = ipaddr.process(addressList.split(",").at(-1).trim());
  return address.kind() === "ipv6"
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(":")
    : address.toString();
}
