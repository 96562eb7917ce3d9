import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import path from 'node:path';

import { listFiles, readPlist, readText } from './project';
import { TRENDS } from '../../src/domain/trend';
import { createWidgetSnapshot } from '../../src/domain/widgetSnapshot';

// The parser finds syntax errors only. Type errors need Xcode.
registerDynamicLanguage({ swift });

/** Returns the 1-based lines that have an unexpected or a missing token. */
function findSyntaxErrorLines(source: string) {
  // The parser represents a missing token as an empty node.
  const rule = { any: [{ kind: 'ERROR' }, { regex: '^$' }] };
  const nodes = parse('swift', source).root().findAll({ rule });
  return nodes.map((node) => node.range().start.line + 1);
}

function findWidgetNodes(fileName: string, rule) {
  return parse('swift', readText(`targets/widget/${fileName}`))
    .root()
    .findAll({ rule });
}

/** Returns the string literal that `$VALUE` stands for in each match of `pattern`. */
function findWidgetStrings(fileName: string, pattern: string) {
  return findWidgetNodes(fileName, { pattern }).map((node) =>
    JSON.parse(node.getMatch('VALUE').text()),
  );
}

describe('syntax', () => {
  test.each([...listFiles('targets', '.swift'), ...listFiles('modules', '.swift')])(
    '%s has no error',
    (filePath) => {
      expect(findSyntaxErrorLines(readText(filePath))).toEqual([]);
    },
  );

  test.each(['let = 1', 'struct Value { let count: Int', 'let count = max(1, 2'])(
    'the check rejects "%s"',
    (source) => {
      expect(findSyntaxErrorLines(source)).toContain(1);
    },
  );
});

describe('the widget', () => {
  test('decodes the fields that the app writes, with matching types', () => {
    const reading = { takenAt: '2027-01-09T09:41:00.000Z', hPa: 1013.2 };
    const expectedDeclarations = Object.entries(createWidgetSnapshot(reading, 'steady', 'hPa')).map(
      ([name, value]) => {
        const typeName = { number: 'Double', string: 'String' }[typeof value];
        return `let ${name}: ${name === 'trend' ? 'Trend' : typeName}`;
      },
    );

    const declarations = findWidgetNodes('WidgetSnapshot.swift', {
      kind: 'property_declaration',
      inside: { kind: 'class_body', inside: { regex: '^struct WidgetSnapshot' } },
    });

    expect(declarations.map((node) => node.text())).toEqual(expectedDeclarations);
  });

  test('has a case for each trend', () => {
    const cases = findWidgetNodes('WidgetSnapshot.swift', {
      kind: 'simple_identifier',
      inside: { kind: 'enum_entry' },
    });

    expect(cases.map((node) => node.text())).toEqual(TRENDS);
  });

  test('reads the key that the app writes', () => {
    const [key] = findWidgetStrings(
      'WidgetSnapshot.swift',
      'private static let storageKey = $VALUE',
    );

    expect(readText('src/gateways/ios/widget.ts')).toContain(`STORAGE_KEY = '${key}'`);
  });

  test('opens a URL whose scheme the app registers', () => {
    const [url] = findWidgetStrings('PressureWidget.swift', 'URL(string: $VALUE)');
    const [urlType] = readPlist('ios/Stillair/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toContain(url.split(':')[0]);
  });

  test('names exactly the colors of its asset catalog', () => {
    const assetNames = listFiles('targets/widget', '.colorset').map(
      (assetPath) => path.parse(assetPath).name,
    );

    expect(findWidgetStrings('Palette.swift', 'Color($VALUE)').sort()).toEqual(assetNames.sort());
  });
});
