import { classifyTextChange } from './textChange';

test('treats a lone line break as Enter, wherever the cursor is', () => {
  expect(classifyTextChange('Buy milk', 'Buy\n milk')).toEqual({ type: 'submit' });
});

test('keeps one pasted line in the field, without its line break', () => {
  expect(classifyTextChange('Buy ', 'Buy milk\r\n')).toEqual({ type: 'edit', text: 'Buy milk' });
});

test.each([
  ['after', 'BreadButter\nEggs'],
  ['before', 'Butter\nEggsBread'],
  ['over', 'Butter\nEggs'],
])('finds a list that was pasted %s the typed text', (_position, text) => {
  expect(classifyTextChange('Bread', text)).toMatchObject({
    list: { items: [{ title: 'Butter' }, { title: 'Eggs' }] },
  });
});
