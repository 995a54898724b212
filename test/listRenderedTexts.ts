import { screen } from '@testing-library/react-native';

const listTextNodes = () => screen.root.findAll((node) => String(node.type) === 'Text');

/** Runs `action`, and returns the texts that it mounted or re-rendered, in tree order. */
export async function listRenderedTexts(action: () => unknown): Promise<string[]> {
  // React keeps the props object of a node whose parent skipped the render.
  const previousProps = new Set(listTextNodes().map((node) => node.props));
  await action();
  return listTextNodes()
    .filter((node) => !previousProps.has(node.props))
    .map((node) => node.children.filter((child) => typeof child === 'string').join(''));
}
