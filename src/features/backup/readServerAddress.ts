import type { Locale } from '@/core/i18n/locale';
import type { Reading } from '@/core/numbers/readNumber';

const THIS_DEVICE = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/i;

/** The origin of a server, from its bare name or from any address on it. */
export function readServerAddress(typed: string, { t }: Locale): Reading<string> {
  const words = t.backup.address;
  const text = typed.trim();
  const assumed = THIS_DEVICE.test(text) ? 'http://' : 'https://';
  try {
    const { protocol, host, origin, username } = new URL(
      text.includes('://') ? text : assumed + text,
    );
    if (username || /\s/.test(text)) return { error: words.malformed };
    const safe = protocol === 'https:' || (protocol === 'http:' && THIS_DEVICE.test(host));
    return safe ? { value: origin } : { error: words.insecure };
  } catch {
    return { error: words.malformed };
  }
}
