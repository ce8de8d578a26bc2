import { parsePastedList } from './pastedList';

function listTitles(text) {
  return parsePastedList(text).items.map(item => item.title);
}

test.each([
  ['LF', 'Milk\nEggs'],
  ['CRLF', 'Milk\r\nEggs\r\n'],
  ['CR', 'Milk\rEggs'],
  ['U+2028', 'Milk\u2028Eggs'],
  ['a manual line break from Word', 'Milk\vEggs'],
  ['a byte-order mark', '\ufeff- Milk\n- Eggs'],
  ['blank lines', '\nMilk\n \t\n\u200b\n\nEggs'],
  ['empty markers', '- Milk\n-\n- [ ]\n3.\n- Eggs'],
  ['a horizontal rule', 'Milk\n---\nEggs'],
  ['empty spreadsheet cells', '\tMilk\t\t\n\t\t\t\n\tEggs\t\t'],
])('reads the same items from a list with %s', (_, text) => {
  expect(listTitles(text)).toEqual(['Milk', 'Eggs']);
});

test.each([
  '- Milk',
  '* Milk',
  '+ Milk',
  '– Milk',
  '-Milk',
  '*Milk',
  '•Milk',
  '\t◦\tMilk',
  '\uf0b7\tMilk',
  'o\tMilk',
  '\u00a0\u00a0-\u00a0Milk',
  '\u200e- Milk',
  '1. Milk',
  '12) Milk',
  '(3) Milk',
  '1.Milk',
  '1.2. Milk',
  'a) Milk',
  'b. Milk',
  'iv. Milk',
  'A.\tMilk',
  '[ ] Milk',
  '[] Milk',
  '  - [ ] Milk',
  '1. [ ] Milk',
  '☐ Milk',
  '⬜️ Milk',
  'FALSE\tMilk',
  'Milk\tFALSE',
])('reads %j as an open item', line => {
  expect(parsePastedList(line)).toEqual({ items: [{ title: 'Milk', note: '', done: false }] });
});

test.each([
  '[x] Milk',
  '[X]Milk',
  '- [x] Milk',
  '2. [x] Milk',
  '☑ Milk',
  '☑️ Milk',
  '☒ Milk',
  '✓ Milk',
  '\t✓\tMilk',
  '✅ Milk',
  '- Milk ✅',
  'TRUE\tMilk',
  'Milk\tTRUE',
])('reads %j as a done item', line => {
  expect(parsePastedList(line)).toEqual({ items: [{ title: 'Milk', note: '', done: true }] });
});

test.each([
  '1.5 kg flour',
  '-5 degrees wash',
  '2 eggs',
  '2 - 3 onions',
  '10:30 dentist',
  '3.2.2027 dentist',
  '+44 20 7946 0958',
  '(020) 7946 0958',
  '*urgent* call',
  'J. Smith',
  'e.g. apples',
  'x ray',
  '[draft] Report',
  '[x](notes.md)',
  '"Dune", 100% <b>new</b>',
  '👨‍👩‍👧 photo',
  'اشتر الحليب',
])('keeps %j whole', line => {
  expect(listTitles(line)).toEqual([line]);
});

test.each([
  ['- 1.5 kg flour', '1.5 kg flour'],
  ['1. 2 eggs', '2 eggs'],
  ['- -5 degrees wash', '-5 degrees wash'],
  ['2\teggs', '2 eggs'],
])('keeps the quantity of %j', (line, expectedTitle) => {
  expect(listTitles(line)).toEqual([expectedTitle]);
});

test('keeps repeated lines, in order', () => {
  expect(listTitles('Milk\nEggs\nMilk')).toEqual(['Milk', 'Eggs', 'Milk']);
});

test('continues a line over 200 characters in the note', () => {
  const title = '🍎'.repeat(200);
  const note = '🍐'.repeat(1000);

  expect(parsePastedList(`- ${title} ${note}`)).toEqual({ items: [{ title, note, done: false }] });
});

test('names the line that is too long for a title and a note', () => {
  const result = parsePastedList(`Milk\r\n\r\n${'a'.repeat(1201)}`);

  expect(result).toEqual({ error: 'line-too-long', lineNumber: 3 });
});

test('accepts 500 lines, not counting blank ones', () => {
  expect(listTitles('Milk\n\n'.repeat(500))).toHaveLength(500);
});

test('refuses 501 lines', () => {
  expect(parsePastedList('Milk\n'.repeat(501))).toEqual({
    error: 'too-many-lines',
    lineCount: 501,
  });
});
