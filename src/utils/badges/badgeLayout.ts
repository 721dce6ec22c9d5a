import { create as createQrCode } from 'qrcode';

import type { PageSize } from '../../services/Printer';
import { fitFontSize } from './fitText';

export interface BadgeContent {
  name: string;
  company: string | null;
  ticketTypeName: string | null;
  qrToken: string;
  eventName: string;
  eventDates: string;
}

interface Box {
  /** From the badge's start edge, which is the right one in a right-to-left badge. */
  start: number;
  top: number;
  width: number;
  height: number;
}

interface TextBlock {
  text: string;
  fontSize: number;
}

/** Everything in points. The printed HTML and the on-screen preview both draw this. */
export interface BadgeLayout {
  size: PageSize;
  isRtl: boolean;
  isCentered: boolean;
  eventName: Box & TextBlock;
  eventDates: Box & TextBlock;
  holder: Box & { name: TextBlock; company: TextBlock | null };
  qrCode: Box & { moduleCount: number; path: string };
  band: (Box & TextBlock) | null;
}

export const BADGE_COLORS = {
  paper: '#FFFFFF',
  text: '#17171C',
  secondaryText: '#5C5C66',
  band: '#293856',
  cutLine: '#B8B3AB',
};

const QUIET_ZONE_MODULES = 4;
const ARABIC_NAME_PATTERN = /^\P{L}*[\u0600-\u06ff]/u;

/** Returns an SVG path of the dark modules, drawn inside the quiet zone that scanners need. */
function traceQrCode(text: string) {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    const cells = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const { index, 0: run } of cells.matchAll(/1+/g)) {
      const position = `${index + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}`;
      path += `M${position}h${run.length}v1h-${run.length}z`;
    }
  }
  return { moduleCount: modules.size + 2 * QUIET_ZONE_MODULES, path };
}

function fitBlock(text: string, width: number, height: number, maxFontSize: number): TextBlock {
  return { text, fontSize: fitFontSize(text, { width, height, maxFontSize }) };
}

function placeText(text: string, box: Box, maxFontSize: number) {
  return { ...box, ...fitBlock(text, box.width, box.height, maxFontSize) };
}

/** A wide badge has the QR code beside the name, and a tall one has it underneath. */
function calculateBoxes({ width, height }: PageSize) {
  const isTall = height > width;
  const margin = Math.min(width, height) * 0.07;
  const innerWidth = width - 2 * margin;
  const bandHeight = height * (isTall ? 0.11 : 0.165);
  const band = { start: 0, top: height - bandHeight, width, height: bandHeight };
  const header = { start: margin, top: margin / 2, width: innerWidth };
  const headerHeight = height * (isTall ? 0.11 : 0.17);
  const datesWidth = isTall ? innerWidth : 78;
  const datesHeight = isTall ? height * 0.04 : headerHeight;
  const bodyTop = header.top + headerHeight + (isTall ? datesHeight : 0);
  const bodyHeight = band.top - bodyTop - margin / 3;
  const qrSize = isTall ? width * 0.44 : Math.min(bodyHeight, width * 0.32);
  const qrBox = { width: qrSize, height: qrSize };
  const body = { start: margin, top: bodyTop };

  if (isTall) {
    return {
      band,
      eventName: { ...header, height: headerHeight },
      eventDates: { ...header, top: header.top + headerHeight, height: datesHeight },
      holder: { ...body, width: innerWidth, height: bodyHeight - qrSize },
      qrCode: { ...qrBox, start: (width - qrSize) / 2, top: bodyTop + bodyHeight - qrSize },
    };
  }
  const qrStart = width - qrSize - margin / 2;
  const datesStart = width - margin - datesWidth;
  return {
    band,
    eventName: { ...header, width: datesStart - margin * 1.5, height: headerHeight },
    eventDates: { ...header, start: datesStart, width: datesWidth, height: datesHeight },
    holder: { ...body, width: qrStart - margin, height: bodyHeight },
    qrCode: { ...qrBox, start: qrStart, top: bodyTop + (bodyHeight - qrSize) / 2 },
  };
}

/** The badge reads in the direction of its holder's name, whatever the app's language is. */
export function calculateBadgeLayout(content: BadgeContent, size: PageSize): BadgeLayout {
  const { band, eventName, eventDates, holder, qrCode } = calculateBoxes(size);
  const isTall = size.height > size.width;
  const unit = Math.min(size.width, size.height) / 100;
  const companyHeight = content.company ? holder.height * 0.26 : 0;
  const bandTextWidth = band.width * 0.86;

  return {
    size,
    isRtl: ARABIC_NAME_PATTERN.test(content.name),
    isCentered: isTall,
    eventName: placeText(content.eventName, eventName, isTall ? 15 : 10),
    eventDates: placeText(content.eventDates, eventDates, isTall ? 12 : 9),
    holder: {
      ...holder,
      name: fitBlock(content.name, holder.width, holder.height - companyHeight, unit * 13),
      company: content.company
        ? fitBlock(content.company, holder.width, companyHeight, unit * 6)
        : null,
    },
    qrCode: { ...qrCode, ...traceQrCode(content.qrToken) },
    band: content.ticketTypeName
      ? { ...band, ...fitBlock(content.ticketTypeName, bandTextWidth, band.height, unit * 6.5) }
      : null,
  };
}
