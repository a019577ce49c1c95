import escapeHtml from 'escape-html';
import { create as createQrCode } from 'qrcode';

import { printColors } from '@/theme';

export type DoorSign = { propertyName: string; guideTitle: string; url: string };

const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_LARGE_NAME_LENGTH = 40;

// Without a page margin, browsers print no header or footer. The height fits both Letter and A4,
// and the code shrinks to make room for a title of several lines.
const STYLE = `<style>
  @page { size: portrait; margin: 0; }
  .sign { display: flex; flex-direction: column; align-items: center; box-sizing: border-box; height: 255mm; padding: 25mm 20mm 0; color: ${printColors.ink}; font: 15pt/1.35 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; text-align: center; overflow-wrap: anywhere; }
  .sign * { margin: 0; }
  .sign .property { color: ${printColors.accent}; font-size: 22pt; font-weight: 600; }
  .sign h1 { font-size: 54pt; line-height: 1.15; letter-spacing: -0.02em; }
  .sign.compact .property { font-size: 15pt; }
  .sign.compact h1 { font-size: 26pt; }
  .sign svg { box-sizing: border-box; height: 120mm; min-height: 0; aspect-ratio: 1; margin: 10mm 0; padding: 12mm; border: 1mm solid ${printColors.accent}; border-radius: 10mm; }
  .sign h2 { font-size: 24pt; }
  .sign .url { margin-top: 8mm; color: ${printColors.inkMuted}; font-size: 11pt; }
</style>`;

/** Returns the one-page sign for the door as an HTML fragment. */
export function buildDoorSignHtml({ propertyName, guideTitle, url }: DoorSign): string {
  const isCompact =
    guideTitle.length > MAX_LARGE_TITLE_LENGTH || propertyName.length > MAX_LARGE_NAME_LENGTH;
  return `${STYLE}
    <div class="${isCompact ? 'sign compact' : 'sign'}">
      <p class="property">${escapeHtml(propertyName)}</p>
      <h1>${escapeHtml(guideTitle)}</h1>
      ${buildQrCodeSvg(url)}
      <h2>Scan to see the steps</h2>
      <p>Point your phone’s camera at the code.<br>No app or account needed.</p>
      <p class="url">${escapeHtml(url)}</p>
    </div>`;
}

/** The library's own SVG renderer is asynchronous, and the sign is built during a render. */
function buildQrCodeSvg(url: string): string {
  const { size, data } = createQrCode(url).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${squares.join('')}"/></svg>`;
}
