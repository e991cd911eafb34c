import { parseSync, traverse } from '@babel/core';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
// SignalStrength builds these names from its bar count.
const COMPUTED_NAMES = [1, 2, 3].map(barCount => `signal-cellular-${barCount}`);

/** The string literals that the expression `node` can evaluate to, or holds. */
function listStrings(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'JSXExpressionContainer':
      return listStrings(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStrings);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listStrings);
    case 'ObjectExpression':
      return node.properties.flatMap(({ value }) => listStrings(value));
    default:
      return [];
  }
}

/** The strings of each prop, property and variable with "icon" in its name. */
function listIconNames(relativePath) {
  const source = readFileSync(
    path.join(SOURCE_DIRECTORY, relativePath),
    'utf8',
  );
  const iconNames = [];
  function collectNames({ name }, valueNode) {
    if (/icon/i.test(name)) {
      iconNames.push(...listStrings(valueNode));
    }
  }

  traverse(
    parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }),
    {
      JSXAttribute: ({ node }) => collectNames(node.name, node.value),
      ObjectProperty: ({ node }) => collectNames(node.key, node.value),
      VariableDeclarator: ({ node }) => collectNames(node.id, node.init),
    },
  );
  return iconNames;
}

const usedNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(relativePath => /\.jsx?$/.test(relativePath))
  .flatMap(listIconNames);

test('the search finds names in props, properties, conditions and tables', () => {
  expect(usedNames).toEqual(
    expect.arrayContaining([
      'arrow-left',
      'history',
      'close-circle',
      'scale-balance',
    ]),
  );
});

test('the icon font has a glyph for every name that the app uses', () => {
  expect(
    [...usedNames, ...COMPUTED_NAMES].filter(name => !(name in glyphMap)),
  ).toEqual([]);
});
