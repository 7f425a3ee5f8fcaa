import type { LiveFix } from '@flight-logger/contract';
import { formatAge, formatCoordinates } from '@flight-logger/core';

/** Mobile networks route it to the local emergency services in most countries. */
export const EMERGENCY_NUMBER = '112';

/** The "(0)" in "+41 (0)79 123 45 67" is dialled only without the country code. */
function normalizePhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^((?:\+|00)\d+[ .-]*)\(0\)/, '$1').replace(/[^+\d]/g, '');
}

export function getCallUrl(phoneNumber: string): string {
  return `tel:${normalizePhoneNumber(phoneNumber)}`;
}

/** With an empty phoneNumber, the pilot chooses the recipient. */
export function getSmsUrl(phoneNumber: string, body: string, platform: string): string {
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${normalizePhoneNumber(phoneNumber)}${separator}body=${encodeURIComponent(body)}`;
}

/** Stays within one SMS of 160 ASCII characters, which needs only a moment of signal. */
export function formatSosMessage(fix: LiveFix | undefined, nowMs: number): string {
  if (!fix) {
    return 'SOS. I need help. My phone has no GPS position.';
  }
  const coordinates = formatCoordinates(fix);
  const age = formatAge(nowMs - Date.parse(fix.t));
  const mapUrl = `https://maps.google.com/?q=${formatCoordinates(fix, ',')}`;
  return `SOS. I need help. My position ${age}: ${coordinates} ${mapUrl}`;
}
