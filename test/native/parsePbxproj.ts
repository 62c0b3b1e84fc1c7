// A quoted string, a comment, an unquoted string, or one other character.
const TOKEN_PATTERN = /"(?:\\.|[^"\\])*"|\/\*.*?\*\/|\/\/.*|[\w./$]+|\S/g;
const COMMENT_PATTERN = /^\/[*/]/;
const STRING_PATTERN = /^(".*"|[\w./$]+)$/;

/** Parses the OpenStep property list format of project.pbxproj. */
export function parsePbxproj(source: string): unknown {
  const tokens = (source.match(TOKEN_PATTERN) ?? []).filter(
    token => !COMMENT_PATTERN.test(token),
  );

  function consumeToken(expected: string) {
    const token = tokens.shift();
    if (token !== expected) {
      throw new SyntaxError(`Expected ${expected}, received ${token}`);
    }
  }

  function parseString() {
    const token = tokens.shift();
    if (token === undefined || !STRING_PATTERN.test(token)) {
      throw new SyntaxError(`Expected a string, received ${token}`);
    }
    return token.startsWith('"') ? token.slice(1, -1) : token;
  }

  function parseArray() {
    const values: unknown[] = [];
    consumeToken('(');
    while (tokens[0] !== ')') {
      values.push(parseValue());
      consumeToken(',');
    }
    consumeToken(')');
    return values;
  }

  function parseDictionary() {
    const dictionary: Record<string, unknown> = {};
    consumeToken('{');
    while (tokens[0] !== '}') {
      const key = parseString();
      consumeToken('=');
      dictionary[key] = parseValue();
      consumeToken(';');
    }
    consumeToken('}');
    return dictionary;
  }

  function parseValue(): unknown {
    if (tokens[0] === '{') {
      return parseDictionary();
    }
    return tokens[0] === '(' ? parseArray() : parseString();
  }

  const root = parseDictionary();
  if (tokens.length > 0) {
    throw new SyntaxError(`Expected the end of input, received ${tokens[0]}`);
  }
  return root;
}
