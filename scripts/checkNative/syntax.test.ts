/** @jest-environment node */
import { checkSyntax } from './syntax';

test.each([
  ['A.kt', 'class A {\n  fun run() {}\n}\n'],
  ['A.swift', 'struct A {\n  func run() {}\n}\n'],
  ['AndroidManifest.xml', '<manifest><application /></manifest>'],
  ['Info.plist', '<plist><dict><key>A</key><true/></dict></plist>'],
  ['project.pbxproj', '{ objects = { }; }'],
])('accepts a valid %s', (filePath, text) => {
  expect(checkSyntax(new Map([[filePath, text]]))).toEqual([]);
});

test.each([
  ['A.kt', 'an unclosed brace', 'class A {\n  fun run() {\n}\n'],
  ['A.swift', 'an unclosed brace', 'struct A {\n  func run() {\n}\n'],
  ['A.swift', 'an unclosed parenthesis', 'func run() {\n  print(abs(1)\n}\n'],
  ['AndroidManifest.xml', 'an unclosed element', '<manifest><application></manifest>'],
  ['Info.plist', 'an unclosed element', '<plist><dict><key>A</key><true/></plist>'],
  ['Info.plist', 'a value without a key', '<plist><dict><true/></dict></plist>'],
  ['project.pbxproj', 'a missing semicolon', '{ objects = { } }'],
])('rejects %s with %s', (filePath, _defect, text) => {
  expect(checkSyntax(new Map([[filePath, text]]))).toEqual([expect.stringContaining(filePath)]);
});

test('reports the line of a syntax error', () => {
  const files = new Map([['A.swift', 'let first = 1\nlet second = = 2\n']]);

  expect(checkSyntax(files)).toEqual(['A.swift: syntax error on line 2']);
});
