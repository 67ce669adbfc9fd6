import { find } from 'linkifyjs';

const WEB_PROTOCOL = /^https?:\/\//i;

/** Without one of these, "thanks.love you" would count as a domain name. */
const LINK_MARKER = /\/|www\./i;

/**
 * Finds the http and https links in `body`. Other schemes stay text.
 *
 * @returns {Array<import('./textRanges').TextRange & { href: string }>}
 */
export function findWebLinks(body) {
  // Most texts have no link, and linkify's first call builds a large parser.
  if (!LINK_MARKER.test(body)) {
    return [];
  }
  return find(body, 'url', { defaultProtocol: 'https' })
    .filter(link => WEB_PROTOCOL.test(link.href))
    .filter(link => LINK_MARKER.test(link.value))
    .map(({ start, end, href }) => ({ start, end, href }));
}
