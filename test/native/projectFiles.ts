import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PROJECT_ROOT = join(__dirname, '../..');
const PNG_COLOR_TYPE_RGBA = 6;

interface XmlElement {
  tagName: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

type OrderedNode = Record<string, unknown>;

export function readText(path: string) {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

/** Returns sorted paths relative to the project root. */
export function listPaths(directory: string, pattern: RegExp) {
  return readdirSync(join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(path => `${directory}/${path.replaceAll(sep, '/')}`)
    .filter(path => pattern.test(path))
    .sort();
}

export function readPngHeader(path: string) {
  const bytes = readFileSync(join(PROJECT_ROOT, path));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes.readUInt8(25) === PNG_COLOR_TYPE_RGBA,
  };
}

/** Returns the root element. Throws if the file is not well-formed. */
export function readXml(path: string) {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    ignoreDeclaration: true,
    parseTagValue: false,
    preserveOrder: true,
  });
  const [rootNode] = parser.parse(readText(path), true);
  return convertNode(rootNode);
}

export function findElements(
  parent: XmlElement,
  tagName: string,
): XmlElement[] {
  return parent.children.flatMap(child =>
    child.tagName === tagName ? [child] : findElements(child, tagName),
  );
}

export function readPlist(path: string) {
  return convertPlistDictionary(readXml(path).children[0]);
}

function convertNode({
  ':@': attributes = {},
  ...content
}: OrderedNode): XmlElement {
  const [tagName, nodes] = Object.entries(content)[0] as [
    string,
    OrderedNode[],
  ];
  return {
    tagName,
    attributes: attributes as Record<string, string>,
    children: nodes.filter(node => !('#text' in node)).map(convertNode),
    text: nodes.map(node => node['#text'] ?? '').join(''),
  };
}

function convertPlistDictionary({ children }: XmlElement) {
  const dictionary: Record<string, unknown> = {};
  for (let index = 0; index < children.length; index += 2) {
    dictionary[children[index].text] = convertPlistValue(children[index + 1]);
  }
  return dictionary;
}

function convertPlistValue(element: XmlElement): unknown {
  switch (element.tagName) {
    case 'dict':
      return convertPlistDictionary(element);
    case 'array':
      return element.children.map(convertPlistValue);
    case 'true':
      return true;
    case 'false':
      return false;
    default:
      return element.text;
  }
}
