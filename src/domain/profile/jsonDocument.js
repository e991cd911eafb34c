import { evaluate, parse, tokenize } from '@humanwhocodes/momoa';

// JSON5 accepts what editors leave behind: a BOM, comments and trailing commas.
const PARSER_OPTIONS = { mode: 'json5' };

// The parser recurses per level and per comment, so the tokens are checked first.
const MAX_DEPTH = 32;
const MAX_COMMENT_COUNT = 500;
const DEPTH_CHANGES = { LBrace: 1, LBracket: 1, RBrace: -1, RBracket: -1 };

function exceedsMaxDepth(tokens) {
  let depth = 0;
  for (const { type } of tokens) {
    depth += DEPTH_CHANGES[type] ?? 0;
    if (depth > MAX_DEPTH) {
      return true;
    }
  }
  return false;
}

/** Returns `{rootNode}`, or `{errorMessage}` if `text` cannot be parsed. */
export function parseJsonDocument(text) {
  try {
    const tokens = tokenize(text, PARSER_OPTIONS);
    if (exceedsMaxDepth(tokens)) {
      return {
        errorMessage: `It is nested more than ${MAX_DEPTH} levels deep`,
      };
    }
    const comments = tokens.filter(({ type }) => type.endsWith('Comment'));
    if (comments.length > MAX_COMMENT_COUNT) {
      return { errorMessage: `It has more than ${MAX_COMMENT_COUNT} comments` };
    }
    return { rootNode: parse(text, PARSER_OPTIONS).body };
  } catch (error) {
    if (error.line === undefined) {
      throw error;
    }
    return {
      errorMessage: `The JSON is broken at line ${error.line}, column ${error.column}`,
    };
  }
}

/** Returns an object node's value nodes by key, and the keys that repeat. */
export function readMembers(objectNode) {
  const nodesByKey = new Map();
  const duplicateKeys = new Set();
  for (const { name, value } of objectNode.members) {
    const key = evaluate(name);
    if (nodesByKey.has(key)) {
      duplicateKeys.add(key);
    }
    nodesByKey.set(key, value);
  }
  return { nodesByKey, duplicateKeys: [...duplicateKeys] };
}

// An object with a "toString" or "valueOf" member would throw when coerced.
function evaluateScalar(node) {
  return ['Object', 'Array'].includes(node.type) ? {} : evaluate(node);
}

/** Evaluates those of `keys` that are present. An object or array gives `{}`. */
export function evaluateMembers(nodesByKey, keys) {
  return Object.fromEntries(
    keys
      .filter(key => nodesByKey.has(key))
      .map(key => [key, evaluateScalar(nodesByKey.get(key))]),
  );
}
