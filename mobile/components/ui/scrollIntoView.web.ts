/** A ref callback that scrolls just enough to show `node` when it mounts. */
export function scrollIntoView(node: unknown): void {
  if (node instanceof Element) node.scrollIntoView({ block: 'nearest' });
}
