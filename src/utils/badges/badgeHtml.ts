import type { PageSize } from '../../services/Printer';
import { splitIntoChunks } from '../chunks';
import { BADGE_COLORS, type BadgeLayout } from './badgeLayout';
import { calculateGrid } from './badgeSizes';
import { LINE_HEIGHT } from './fitText';

/** Base64-encoded TrueType files. iOS cannot load a local file from printed HTML. */
export interface BadgeFonts {
  regular: string;
  semibold: string;
}

type Box = Pick<BadgeLayout['qrCode'], 'start' | 'top' | 'width' | 'height'>;
type TextBlock = BadgeLayout['holder']['name'];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPoints(value: number): string {
  return `${value.toFixed(2)}pt`;
}

function renderBox(className: string, box: Box, content: string): string {
  const [start, top, width, height] = [box.start, box.top, box.width, box.height].map(formatPoints);
  const style = `margin-inline-start:${start};top:${top};width:${width};height:${height}`;
  return `<div class="box ${className}" style="${style}">${content}</div>`;
}

/** A hyphenated word is a span, so that a line never breaks inside "Al-Mutairi". */
function renderText(className: string, { text, fontSize }: TextBlock): string {
  const words = escapeHtml(text).replace(/\S*-\S*/g, '<span>$&</span>');
  return `<p class="${className}" style="font-size:${fontSize}pt"><bdi>${words}</bdi></p>`;
}

function renderBadge(layout: BadgeLayout): string {
  const { eventName, eventDates, holder, qrCode, band } = layout;
  const viewBox = `0 0 ${qrCode.moduleCount} ${qrCode.moduleCount}`;
  const companyHtml = holder.company ? renderText('secondary', holder.company) : '';
  const boxes = [
    renderBox('event', eventName, renderText('strong', eventName)),
    renderBox('dates', eventDates, renderText('secondary', eventDates)),
    renderBox('holder', holder, renderText('strong', holder.name) + companyHtml),
    renderBox('code', qrCode, `<svg viewBox="${viewBox}"><path d="${qrCode.path}"/></svg>`),
    band ? renderBox('band', band, renderText('strong', band)) : '',
  ];
  const className = layout.isCentered ? 'badge centered' : 'badge';
  return `<article class="${className}" dir="${layout.isRtl ? 'rtl' : 'ltr'}">${boxes.join('')}</article>`;
}

function renderStyles(size: PageSize, page: PageSize, fonts: BadgeFonts): string {
  const { columnCount, rowCount, badgeCount } = calculateGrid(size, page);
  return `
@font-face { font-family: Badge; font-weight: 400; src: url(data:font/ttf;base64,${fonts.regular}); }
@font-face { font-family: Badge; font-weight: 600; src: url(data:font/ttf;base64,${fonts.semibold}); }
@page { size: ${page.width}pt ${page.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: Badge, sans-serif; color: ${BADGE_COLORS.text}; -webkit-text-size-adjust: none; }
.page {
  display: grid;
  grid-template-columns: repeat(${columnCount}, ${size.width}pt);
  padding-top: ${formatPoints((page.height - rowCount * size.height) / 2)};
  padding-left: ${formatPoints((page.width - columnCount * size.width) / 2)};
}
.page + .page { page-break-before: always; }
.badge {
  position: relative;
  /* Just under the paper's height, so that rounding never starts a blank page. */
  height: ${formatPoints(size.height - 0.5)};
  overflow: hidden;
  outline: ${badgeCount > 1 ? `0.25pt dashed ${BADGE_COLORS.cutLine}` : 'none'};
}
.box { position: absolute; display: flex; flex-direction: column; justify-content: center; }
p { line-height: ${LINE_HEIGHT}; overflow-wrap: break-word; }
span { display: inline-block; max-width: 100%; }
.strong { font-weight: 600; }
.secondary { color: ${BADGE_COLORS.secondaryText}; }
.dates { text-align: end; }
.centered .box, .band { text-align: center; }
.band { padding: 0 7%; color: ${BADGE_COLORS.paper}; background: ${BADGE_COLORS.band}; }
svg { shape-rendering: crispEdges; }`;
}

/** Lays out `layouts`, which all have the size `size`, on as many pages of `page` as they need. */
export function renderBadgesHtml(
  layouts: readonly BadgeLayout[],
  size: PageSize,
  page: PageSize,
  fonts: BadgeFonts,
): string {
  const pages = splitIntoChunks(layouts, calculateGrid(size, page).badgeCount).map(
    (pageLayouts) => `<section class="page">${pageLayouts.map(renderBadge).join('')}</section>`,
  );
  return `<!doctype html>
<html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${renderStyles(size, page, fonts)}</style>
</head><body>${pages.join('')}</body></html>`;
}
