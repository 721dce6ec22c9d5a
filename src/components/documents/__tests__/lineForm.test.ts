import { initializeI18n } from '../../../locales';
import { createLineSchema, OUT_OF_SCOPE_CODE, type LineFormValues } from '../lineForm';

function parseLine(values: Partial<LineFormValues>, country = 'SA') {
  return createLineSchema(country, 'SAR').safeParse({
    description: 'Stage production',
    qty: '2',
    unitPrice: '1,000',
    vatPercent: '15',
    exemptionCode: '',
    exemptionReason: '',
    ...values,
  });
}

function listInvalidFields(values: Partial<LineFormValues>) {
  return parseLine(values).error?.issues.map((issue) => issue.path.join('.'));
}

beforeAll(() => initializeI18n('en'));

it('converts the VAT percentage to a fraction', () => {
  expect(parseLine({ vatPercent: '7.25' }).data?.vatRate).toBe('0.0725');
});

it('reads a price in Arabic-Indic digits', () => {
  expect(Number(parseLine({ unitPrice: '١٢٥٠٫٥٠' }).data?.unitPrice)).toBe(1250.5);
});

it('requires an exemption on a 0% line in Saudi Arabia', () => {
  expect(listInvalidFields({ vatPercent: '0' })).toEqual(['exemptionCode']);
});

it("requires the seller's own reason on an out-of-scope line", () => {
  expect(listInvalidFields({ vatPercent: '0', exemptionCode: OUT_OF_SCOPE_CODE })).toEqual([
    'exemptionReason',
  ]);
});

it('requires no exemption outside Saudi Arabia', () => {
  expect(parseLine({ vatPercent: '0' }, 'KW').data?.exemptionCode).toBeNull();
});

it('drops the exemption once the line has VAT', () => {
  expect(parseLine({ exemptionCode: 'VATEX-SA-33' }).data?.exemptionCode).toBeNull();
});
