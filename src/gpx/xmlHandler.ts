/** Names and values in turn: `["lat", "42.3", "lon", "-70.9"]`. */
export type XmlAttributes = readonly string[];

/** The root has depth 0. An element with neither a container nor a field is checked but not reported. */
export type XmlHandler<Container, Field> = {
  /** Says how elements with this name are reported. The answer is cached, and the root is asked about first. */
  classifyName(localName: string, namespace: string): { container?: Container; field?: Field };
  openContainer(container: Container, attributes: XmlAttributes, depth: number): void;
  closeContainer(depth: number): void;
  /** `text` is all text in the element; markup inside it, such as HTML in a description, is dropped. */
  setField(field: Field, text: string, depth: number): void;
};

export function getAttribute(attributes: XmlAttributes, name: string): string | undefined {
  for (let index = 0; index < attributes.length; index += 2) {
    if (attributes[index] === name) return attributes[index + 1];
  }
  return undefined;
}
