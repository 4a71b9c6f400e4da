import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { selectFiles } from './projectFiles';

registerDynamicLanguage({ swift: swiftLanguage });

/** The parser recovers by wrapping text in an ERROR node, or by inserting an empty token. */
function findInvalidNodes(node) {
  if (node.kind() === 'ERROR' || (!node.isNamed() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}

function findSwiftProblems({ filePath, text }) {
  return findInvalidNodes(parse('swift', text).root()).map(
    node => `${filePath}:${node.range().start.line + 1}: invalid Swift syntax`,
  );
}

function findXmlProblems({ filePath, text }) {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    parser.parseFromString(text, 'text/xml');
    return [];
  } catch (error) {
    return [`${filePath}: invalid XML: ${error.message}`];
  }
}

/** Lists the syntax errors of the Swift and XML files. ktlint checks Kotlin. */
export function findSyntaxProblems(files) {
  return [
    ...selectFiles(files, /\.swift$/).flatMap(findSwiftProblems),
    ...selectFiles(
      files,
      /^(android|ios)\/.*\.(plist|storyboard|xcprivacy|xml)$/,
    ).flatMap(findXmlProblems),
  ];
}
