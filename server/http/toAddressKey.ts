import ipaddr from 'ipaddr.js';

import { hashText } from '../hashText';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** The rate limit key of an address. One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function toAddressKey(address: string): string {
  // A proxy can forward any text as the address.
  if (!ipaddr.isValid(address)) return hashText(address);
  return hashText(ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.'));
}
