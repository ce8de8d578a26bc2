import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { getErrorMessage } from '../../src/utils/errors';
import { filterFiles, type FileMap } from './files';

registerDynamicLanguage({ kotlin, swift });

/** tree-sitter recovers from a missing token by inserting a zero-width node, with no ERROR. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  const isInvalid = node.kind() === 'ERROR' || start.index === end.index;
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function parseSource(language: string, text: string): void {
  const [invalidNode] = findInvalidNodes(parse(language, text).root());
  if (invalidNode) {
    throw new Error(`syntax error on line ${invalidNode.range().start.line + 1}`);
  }
}

function parseXml(text: string): void {
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`syntax error on line ${result.err.line}: ${result.err.msg}`);
  }
}

function parsePropertyList(text: string): void {
  // plist accepts malformed XML.
  parseXml(text);
  plist.parse(text);
}

/** Each parser throws on invalid text. */
const PARSERS: [RegExp, (text: string) => void][] = [
  [/\.kt$/, text => parseSource('kotlin', text)],
  [/\.swift$/, text => parseSource('swift', text)],
  [/\.(xml|xcscheme)$/, parseXml],
  [/(Info\.plist|\.entitlements|\.xcprivacy)$/, parsePropertyList],
  [/\.pbxproj$/, parseXcodeProject],
  [/\.json$/, JSON.parse],
];

export function checkSyntax(files: FileMap): string[] {
  const errors: string[] = [];
  for (const [pathPattern, parseText] of PARSERS) {
    for (const [filePath, text] of filterFiles(files, pathPattern)) {
      try {
        parseText(text);
      } catch (error) {
        errors.push(`${filePath}: ${getErrorMessage(error)}`);
      }
    }
  }
  return errors;
}
