/** URLs that open the phone, WhatsApp and mail apps. */
import { getDialNumber } from '@marmar/domain/phone';

export function createCallUrl(phone) {
  return `tel:${getDialNumber(phone)}`;
}

/** wa.me takes the international number without its plus sign. */
export function createWhatsAppUrl(phone, text) {
  const url = `https://wa.me/${getDialNumber(phone).replace('+', '')}`;
  return text ? `${url}?text=${encodeURIComponent(text)}` : url;
}

/** RFC 6068 requires CRLF line breaks in `body`. */
export function createEmailUrl(email, subject, body) {
  const url = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  const query = Object.entries({ subject, body: body?.replace(/\r?\n/g, '\r\n') })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${url}?${query}` : url;
}
