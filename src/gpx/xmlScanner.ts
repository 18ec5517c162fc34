import { throwSyntaxError } from "@/gpx/errors";
import { getAttribute, type XmlAttributes, type XmlHandler } from "@/gpx/xmlHandler";
import { type XmlName, XmlNameTable } from "@/gpx/xmlNames";
import { readReference, resolveAttributeValue } from "@/gpx/xmlReferences";
import type { Task } from "@/utils/task";

const MAX_NESTING_DEPTH = 64;
const MAX_ATTRIBUTE_COUNT = 100;
const TOKENS_PER_STEP = 400;

const NAME = "[A-Za-z_:\\u00C0-\\uFFFD][\\w.:\\u00B7-\\uFFFD-]*";
const ELEMENT_NAME = new RegExp(NAME, "y");
const ATTRIBUTE = new RegExp(`\\s+(${NAME})\\s*=\\s*(?:"([^"<]*)"|'([^'<]*)')`, "y");
const TAG_END = /\s*\/?>/y;
/** The usual form of a point's tag, matched in one step. */
const POSITION_TAG = /^([a-z]+) (lat|lon)="([^"<&]*)" (?!\2)(lat|lon)="([^"<&]*)" ?\/?$/;
// Memory cards pad files with NUL, and DOS tools end them with Ctrl-Z.
const PADDING = /[\s\0\x1a]*/y;
const SPACE = 32;
const NO_ATTRIBUTES: XmlAttributes = [];
const TRUNCATED = "the file is cut short. Copy or export it again.";

/** Checks that `source` is well-formed XML and reports its elements to `handler`. Entity declarations are rejected. */
export function* scanXml<Container, Field>(source: string, handler: XmlHandler<Container, Field>): Task<void> {
  const scanner = new XmlScanner(source, handler);
  while (scanner.scanTokens(TOKENS_PER_STEP)) yield scanner.index / source.length;
}

class XmlScanner<Container, Field> {
  index = 0;
  private readonly openNames: XmlName<Container, Field>[] = [];
  private readonly nameTable: XmlNameTable<Container, Field>;
  private hasRoot = false;
  /** The text so far of the open field at `textDepth`; undefined outside a field. */
  private text: string | undefined;
  private textDepth = -1;
  private nextTagIndex = -1;
  private nextReferenceIndex = -1;

  constructor(
    private readonly source: string,
    private readonly handler: XmlHandler<Container, Field>,
  ) {
    this.nameTable = new XmlNameTable(handler);
  }

  /** Scans up to `tokenCount` tags and references. Returns false at the end of the document. */
  scanTokens(tokenCount: number): boolean {
    for (let count = 0; count < tokenCount; count++) {
      if (this.openNames.length === 0) {
        if (!this.skipPadding()) return false;
      } else if (this.text === undefined && this.nameTable.hiddenNamespaces.length === 0) {
        count += this.scanPlainTags(tokenCount);
      }
      this.scanToken();
    }
    return true;
  }

  /**
   * Scans a run of the tags that make up nearly all of a file, and returns their count. It stops before anything
   * else, which is left to `scanToken`. A phone interprets this loop, so it uses local variables and few calls.
   */
  private scanPlainTags(maxCount: number): number {
    const { source, openNames, handler, nextReferenceIndex } = this;
    const { namesByText } = this.nameTable;
    let { index } = this;
    let depth = openNames.length;
    let count = 0;
    let previousName: XmlName<Container, Field> | undefined;
    // The last token stopped at a reference; searching for the next tag after each one would take quadratic time.
    if (this.nextTagIndex > index) return 0;
    for (; count < maxCount && depth < MAX_NESTING_DEPTH; count++) {
      const tagIndex = source.indexOf("<", index);
      const closeIndex = source.indexOf(">", tagIndex);
      if (tagIndex < 0 || closeIndex < 0 || closeIndex > nextReferenceIndex) break;
      const tag = source.slice(tagIndex + 1, closeIndex);
      const parent = openNames[depth - 1] as XmlName<Container, Field>;
      if (tag === parent.endTag) {
        if (depth === 1) break;
        openNames.pop();
        depth--;
        if (parent.container !== undefined) handler.closeContainer(depth);
        index = closeIndex + 1;
        continue;
      }

      const lastCharacter = source[closeIndex - 1];
      const match = lastCharacter === '"' || lastCharacter === "/" ? POSITION_TAG.exec(tag) : null;
      const qualified = match ? (match[1] as string) : tag;
      let name: XmlName<Container, Field> | undefined = previousName?.successor;
      if (name?.qualified !== qualified) {
        name = namesByText.get(qualified);
        if (name === undefined) break;
        if (previousName) previousName.successor = name;
      }
      previousName = name;

      if (match) {
        if (name.container === undefined) break;
        handler.openContainer(name.container, match.slice(2), depth);
        if (lastCharacter === "/") handler.closeContainer(depth);
        else depth = openNames.push(name);
        index = closeIndex + 1;
        continue;
      }
      // An element that holds only text is taken whole.
      if (name.container === undefined && (name.field !== undefined || source.charCodeAt(closeIndex + 1) > SPACE)) {
        const textEndIndex = source.indexOf("<", closeIndex);
        const endIndex = textEndIndex + name.endTag.length + 1;
        const isPlainText = textEndIndex < nextReferenceIndex && source[endIndex] === ">";
        if (isPlainText && source.slice(textEndIndex + 1, endIndex) === name.endTag) {
          if (name.field !== undefined) handler.setField(name.field, source.slice(closeIndex + 1, textEndIndex), depth);
          index = endIndex + 1;
          continue;
        }
        if (name.field !== undefined) break;
      }
      if (name.container !== undefined) handler.openContainer(name.container, NO_ATTRIBUTES, depth);
      depth = openNames.push(name);
      index = closeIndex + 1;
    }
    this.index = index;
    return count;
  }

  private scanToken(): void {
    const { source, index } = this;
    if (this.nextTagIndex < index) this.nextTagIndex = source.indexOf("<", index);
    const tagIndex = this.nextTagIndex;
    if (tagIndex < 0) this.rejectAt(source.length, TRUNCATED);
    if (this.nextReferenceIndex < index) {
      const referenceIndex = source.indexOf("&", index);
      this.nextReferenceIndex = referenceIndex < 0 ? source.length : referenceIndex;
    }
    if (this.nextReferenceIndex < tagIndex) return this.scanTextReference(this.nextReferenceIndex);
    if (this.text !== undefined) this.text += source.slice(index, tagIndex);
    const marker = source[tagIndex + 1];
    if (marker === "/") this.scanEndTag(tagIndex);
    else if (marker === "!") this.scanDeclaration(tagIndex);
    else if (marker === "?") this.index = this.findDelimiter("?>", tagIndex + 2) + 2;
    else this.scanStartTag(tagIndex);
  }

  /** Moves to the next tag outside the root element. Returns false when there is none. */
  private skipPadding(): boolean {
    PADDING.lastIndex = this.index;
    PADDING.test(this.source);
    this.index = PADDING.lastIndex;
    if (this.index < this.source.length) {
      return this.source[this.index] === "<" || this.rejectAt(this.index, "there is text outside <gpx>.");
    }
    return this.hasRoot ? false : this.rejectAt(this.index, "there is no <gpx> element.");
  }

  private scanStartTag(tagIndex: number): void {
    const { source, openNames } = this;
    const depth = openNames.length;
    if (depth >= MAX_NESTING_DEPTH) this.rejectAt(tagIndex, `elements are nested more than ${MAX_NESTING_DEPTH} deep.`);
    if (depth === 0) {
      if (this.hasRoot) this.rejectAt(tagIndex, "a second document follows the first. Import each as its own file.");
      this.hasRoot = true;
    }

    this.findDelimiter(">", tagIndex);
    ELEMENT_NAME.lastIndex = tagIndex + 1;
    const qualified =
      ELEMENT_NAME.exec(source)?.[0] ?? this.rejectAt(tagIndex, 'a "<" in text must be written as "&lt;".');
    const attributes = this.scanAttributes(qualified, ELEMENT_NAME.lastIndex);
    const name = this.nameTable.resolveName(qualified);
    openNames.push(name);
    if (this.text === undefined && name.field !== undefined) {
      this.text = "";
      this.textDepth = depth;
    } else if (this.text === undefined && name.container !== undefined) {
      this.handler.openContainer(name.container, attributes, depth);
    }
    if (source[this.index - 2] === "/") this.closeElement(name);
  }

  /** Scans from `index` to the end of the start tag, and notes its namespace declarations. */
  private scanAttributes(elementName: string, index: number): XmlAttributes {
    const attributes: string[] = [];
    ATTRIBUTE.lastIndex = index;
    for (let match = ATTRIBUTE.exec(this.source); match; match = ATTRIBUTE.exec(this.source)) {
      const name = match[1] as string;
      const rawValue = match[2] ?? (match[3] as string);
      if (getAttribute(attributes, name) !== undefined) this.rejectAt(index, `<${elementName}> has "${name}" twice.`);
      index = ATTRIBUTE.lastIndex;
      const value = this.nextReferenceIndex < index ? resolveAttributeValue(rawValue, this.source, index) : rawValue;
      if (attributes.push(name, value) > 2 * MAX_ATTRIBUTE_COUNT)
        this.rejectAt(index, "a tag has too many attributes.");
      if (name.startsWith("xmlns"))
        this.nameTable.declareNamespace(name.slice("xmlns:".length), value, this.openNames.length);
    }
    TAG_END.lastIndex = index;
    if (!TAG_END.test(this.source)) this.rejectAt(index, `the tag <${elementName}> is damaged.`);
    this.index = TAG_END.lastIndex;
    return attributes;
  }

  private scanEndTag(tagIndex: number): void {
    this.index = this.findDelimiter(">", tagIndex) + 1;
    const name = this.openNames.at(-1) ?? this.rejectAt(tagIndex, "there is a closing tag outside <gpx>.");
    const endTag = this.source.slice(tagIndex + 1, this.index - 1).trimEnd();
    if (endTag !== name.endTag) this.rejectAt(tagIndex, `<${name.qualified}> is never closed.`);
    this.closeElement(name);
  }

  private closeElement({ container, field }: XmlName<Container, Field>): void {
    this.openNames.pop();
    const depth = this.openNames.length;
    const { text } = this;
    this.nameTable.closeScope(depth);
    if (text === undefined) {
      if (container !== undefined) this.handler.closeContainer(depth);
    } else if (depth === this.textDepth && field !== undefined) {
      this.text = undefined;
      this.handler.setField(field, text, depth);
    }
  }

  private scanDeclaration(tagIndex: number): void {
    const { source } = this;
    if (source.startsWith("<!--", tagIndex)) {
      this.index = this.findDelimiter("-->", tagIndex + 4) + 3;
    } else if (source.startsWith("<![CDATA[", tagIndex) && this.openNames.length > 0) {
      const endIndex = this.findDelimiter("]]>", tagIndex);
      if (this.text !== undefined) this.text += source.slice(tagIndex + 9, endIndex);
      this.index = endIndex + 3;
    } else if (source.startsWith("<!DOCTYPE", tagIndex) && !this.hasRoot) {
      this.index = this.findDelimiter(">", tagIndex) + 1;
      if (source.slice(tagIndex, this.index).includes("["))
        this.rejectAt(tagIndex, "entity declarations are not allowed.");
    } else {
      this.rejectAt(tagIndex, 'the text after "<!" is damaged.');
    }
  }

  private scanTextReference(referenceIndex: number): void {
    const { character, endIndex } = readReference(this.source, referenceIndex);
    if (this.text !== undefined) this.text += this.source.slice(this.index, referenceIndex) + character;
    this.index = endIndex;
  }

  private findDelimiter(delimiter: string, startIndex: number): number {
    const index = this.source.indexOf(delimiter, startIndex);
    return index >= 0 ? index : this.rejectAt(this.source.length, TRUNCATED);
  }

  private rejectAt(index: number, reason: string): never {
    return throwSyntaxError(this.source, index, reason);
  }
}
