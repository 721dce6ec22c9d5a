import { renderBadgesHtml } from '../badgeHtml';
import { calculateBadgeLayout, type BadgeContent } from '../badgeLayout';
import { A4_PAGE, BADGE_SIZES, calculateGrid, resolveBadgeSizeName } from '../badgeSizes';

const FONTS = { regular: 'cmVndWxhcg==', semibold: 'c2VtaWJvbGQ=' };

function createLayout(overrides: Partial<BadgeContent> = {}, size = BADGE_SIZES.standard) {
  const content = {
    name: 'Hessa Al-Mutairi',
    company: 'Najm Capital',
    ticketTypeName: 'VIP',
    qrToken: 'q2sVh0cQyY3l8m9xWb1c_A',
    eventName: 'Riyadh Fintech Summit',
    eventDates: '11–12 Jan 2027',
  };
  return calculateBadgeLayout({ ...content, ...overrides }, size);
}

test.each(Object.entries(BADGE_SIZES))(
  'no text box overlaps the QR code in size %s',
  (_name, size) => {
    const { qrCode, eventName, eventDates, holder, band } = createLayout({}, size);
    const tolerance = 0.01;

    const overlappingBoxes = [eventName, eventDates, holder, band].filter(
      (box) =>
        box &&
        box.start + tolerance < qrCode.start + qrCode.width &&
        qrCode.start + tolerance < box.start + box.width &&
        box.top + tolerance < qrCode.top + qrCode.height &&
        qrCode.top + tolerance < box.top + box.height,
    );

    expect(overlappingBoxes).toEqual([]);
  },
);

test('a longer name gets a smaller font', () => {
  const { holder } = createLayout({ name: 'عبدالرحمن بن عبدالعزيز بن محمد بن إبراهيم الشمري' });

  expect(holder.name.fontSize).toBeLessThan(createLayout({ name: 'أمل' }).holder.name.fontSize);
});

test.each([
  ['نورة العتيبي', true],
  ['(د.) نورة', true],
  ['Noura العتيبي', false],
])('the badge of %s has isRtl %s', (name, isRtl) => {
  expect(createLayout({ name }).isRtl).toBe(isRtl);
});

test('markup in a name is printed as text', () => {
  const layout = createLayout({ name: '<img src=x onerror=alert(1)>' });

  const html = renderBadgesHtml([layout], layout.size, layout.size, FONTS);

  expect(html).toContain('&#60;img src=x onerror=alert(1)&#62;');
});

test('an A4 sheet holds 6, 8, 10 or 4 badges', () => {
  const counts = Object.values(BADGE_SIZES).map((size) => calculateGrid(size, A4_PAGE).badgeCount);

  expect(counts).toEqual([6, 8, 10, 4]);
});

test('an unknown saved size is the standard one', () => {
  expect(resolveBadgeSizeName('removed')).toBe('standard');
});
