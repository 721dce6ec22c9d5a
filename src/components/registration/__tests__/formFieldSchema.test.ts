import { formFieldSchema } from '../formFieldSchema';

const VALUES = { kind: 'select', label: { en: 'Meal', ar: '' }, options: 'Fish', required: false };

function listErrorPaths(values: object) {
  return formFieldSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.'));
}

it('reads one trimmed option from each non-blank line', () => {
  const { options } = formFieldSchema.parse({ ...VALUES, options: ' Lamb \n\nFish\n' });

  expect(options).toEqual(['Lamb', 'Fish']);
});

it('drops typed options when the kind is not select', () => {
  expect(formFieldSchema.parse({ ...VALUES, kind: 'text' }).options).toEqual([]);
});

it('refuses a select without options', () => {
  expect(listErrorPaths({ ...VALUES, options: '\n' })).toEqual(['options']);
});

it('refuses a label that is blank in both languages', () => {
  expect(listErrorPaths({ ...VALUES, label: { en: ' ', ar: '' } })).toEqual(['label.en']);
});
