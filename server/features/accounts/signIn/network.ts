import ipaddr from 'ipaddr.js';
import { sha256 } from '../../../platform/hash';

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Tells apart the networks that act on one e-mail address, and links none of them to another. */
export function networkHashOf(email: string, ip: string): string {
  return sha256(`${email} ${networkOf(ip)}`).slice(0, 16);
}
