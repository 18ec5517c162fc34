import type { XmlHandler } from "@/gpx/xmlHandler";

export type XmlName<Container, Field> = {
  qualified: string;
  /** The end tag without its angle brackets. */
  endTag: string;
  container: Container | undefined;
  field: Field | undefined;
  /** The name that followed this one last time. Comparing with it is cheaper than hashing a tag. */
  successor: XmlName<Container, Field> | undefined;
};

/** Resolves element names under the namespace declarations that are in scope. */
export class XmlNameTable<Container, Field> {
  /** The names resolved so far, by qualified name. A change of scope clears it. */
  readonly namesByText = new Map<string, XmlName<Container, Field>>();
  /** The declarations that open elements hide, innermost last. */
  readonly hiddenNamespaces: { depth: number; prefix: string; namespace: string }[] = [];
  private readonly namespaces = new Map<string, string>();

  constructor(private readonly handler: XmlHandler<Container, Field>) {}

  resolveName(qualified: string): XmlName<Container, Field> {
    let name = this.namesByText.get(qualified);
    if (!name) {
      const colonIndex = qualified.indexOf(":");
      const prefix = qualified.slice(0, Math.max(colonIndex, 0));
      const namespace = this.namespaces.get(prefix) ?? prefix;
      const { container, field } = this.handler.classifyName(qualified.slice(colonIndex + 1), namespace);
      name = { qualified, endTag: `/${qualified}`, container, field, successor: undefined };
      this.namesByText.set(qualified, name);
    }
    return name;
  }

  /** Applies a declaration of the element that opens at `depth`. */
  declareNamespace(prefix: string, namespace: string, depth: number): void {
    const previous = this.namespaces.get(prefix);
    if (previous === namespace) return;
    // An undeclared prefix is no error here, so only the default namespace needs its absence restored.
    if (depth > 0 && (previous || !prefix)) this.hiddenNamespaces.push({ depth, prefix, namespace: previous ?? "" });
    this.namespaces.set(prefix, namespace);
    this.namesByText.clear();
  }

  /** Restores the declarations that the element at `depth` has hidden. */
  closeScope(depth: number): void {
    const { hiddenNamespaces } = this;
    for (let hidden = hiddenNamespaces.at(-1); hidden?.depth === depth; hidden = hiddenNamespaces.at(-1)) {
      hiddenNamespaces.pop();
      this.namespaces.set(hidden.prefix, hidden.namespace);
      this.namesByText.clear();
    }
  }
}
