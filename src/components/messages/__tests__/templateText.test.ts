import { insertVariable, renamePlaceholders, splitTemplateText } from '../templateText';

const VALUES = { guestName: 'Layla', eventName: 'Summit', qrLink: 'https://tarhab.example/t/a' };

function fillText(text: string, values = VALUES) {
  return splitTemplateText(text, values)
    .map((part) => part.text)
    .join('');
}

describe('splitTemplateText', () => {
  it('fills the three variables', () => {
    expect(fillText('{{guest_name}}, {{ event_name }}: {{qr_link}}')).toBe(
      'Layla, Summit: https://tarhab.example/t/a',
    );
  });

  it('leaves template syntax in a value as text', () => {
    expect(fillText('{{guest_name}}', { ...VALUES, guestName: '{{qr_link}} $&' })).toBe(
      '{{qr_link}} $&',
    );
  });

  it('marks a placeholder that is not a variable', () => {
    expect(splitTemplateText('Hi {{1}}', VALUES)).toContainEqual({ text: '{{1}}', kind: 'blank' });
  });
});

describe('renamePlaceholders', () => {
  it('renames each placeholder once', () => {
    expect(renamePlaceholders('{{1}} {{2}}', (name) => (name === '1' ? '2' : '1'))).toBe(
      '{{2}} {{1}}',
    );
  });
});

describe('insertVariable', () => {
  it('replaces the selection and moves the cursor after the variable', () => {
    expect(insertVariable('Hi you!', 'guest_name', { start: 3, end: 6 })).toEqual({
      text: 'Hi {{guest_name}}!',
      cursorIndex: 17,
    });
  });

  it('appends when there is no cursor', () => {
    expect(insertVariable('Ticket: ', 'qr_link').text).toBe('Ticket: {{qr_link}}');
  });
});
