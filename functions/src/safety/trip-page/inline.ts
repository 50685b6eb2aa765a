// The page's only style and script. Both are inline, so that it is one request on a weak connection.
import { createHash } from 'node:crypto';

import { MIN_TOUCH, RADIUS, SPACE } from '@/constants/layout';
import { COLOR, tint, type Tone, TONE } from '@/constants/palette';
import { TYPE } from '@/constants/typography';
import { PING_INTERVAL_MS } from '@/domain/ping';

function tinted(tone: Tone): string {
  const { backgroundColor, borderColor } = tint(tone);
  return `.card.${tone} { background: ${backgroundColor}; border-color: ${borderColor} } .${tone} { color: ${TONE[tone]} }`;
}

export const STYLE = `
* { box-sizing: border-box; margin: 0 }
body { max-width: 480px; margin: auto; padding: ${SPACE.gap}px ${SPACE.gutter}px ${SPACE.section}px; background: ${COLOR.page}; color: ${COLOR.text}; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
main, dl { display: grid; gap: ${SPACE.wide}px }
nav { display: flex; align-items: center; justify-content: space-between }
h1 { font-size: ${TYPE.title.size}px }
h2, dd { font-size: ${TYPE.header.size}px; font-weight: bold }
ol { padding-left: ${SPACE.section}px; list-style: disc }
dt, .muted { color: ${COLOR.muted}; font-size: ${TYPE.body.size}px }
a { display: inline-flex; align-items: center; min-width: ${MIN_TOUCH}px; min-height: ${MIN_TOUCH}px; color: ${COLOR.accentPale}; font-weight: bold }
.card { padding: ${SPACE.gutter}px; border: 1px solid ${COLOR.outline}; border-radius: ${RADIUS.card}px; background: ${COLOR.card} }
svg.card { width: 100%; padding: 0; font-size: ${TYPE.label.size}px }
.sos { border: 0; background: ${COLOR.sos}; color: ${COLOR.onSos} }
.sos a { display: flex; justify-content: center; margin-top: ${SPACE.wide}px; border-radius: ${RADIUS.row}px; background: ${COLOR.onSos}; color: ${COLOR.sos}; text-decoration: none }
#offline { position: sticky; top: ${SPACE.gap}px; background: ${COLOR.raised} }
#offline:not([hidden]) + main #age { display: none }
${tinted('good')}
${tinted('waiting')}
${tinted('info')}
`;

/**
 * A plain reload that fails would leave the browser's error page. This keeps the last position with
 * its clock time, hides its age, which has stopped counting, and says that the page is stuck.
 */
export const SCRIPT = `
async function refresh() {
  if (document.hidden || !document.querySelector('main[data-live]')) return;
  const warning = document.getElementById('offline');
  const request = new AbortController();
  setTimeout(() => request.abort(), ${PING_INTERVAL_MS});
  try {
    const response = await fetch(location.href, { signal: request.signal });
    if (!response.ok) throw new Error(response.statusText);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const [shown, fresh] = [document, page].map((root) => root.querySelector('main'));
    if (!shown.isEqualNode(fresh)) shown.replaceWith(fresh);
    warning.hidden = true;
  } catch (error) {
    warning.hidden = false;
  }
}
setInterval(refresh, ${PING_INTERVAL_MS});
document.addEventListener('visibilitychange', refresh);
`;

function hashSource(inline: string): string {
  return `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${hashSource(STYLE)}`,
  `script-src ${hashSource(SCRIPT)}`,
  "connect-src 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');
