import { screen } from 'expo-router/testing-library';

/** Returns the headings of every mounted screen and overlay, hidden ones included. */
export function getMountedHeadings() {
  return screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .filter((heading) => heading.props['aria-level'] === 1 || heading.type === 'View')
    .map((heading) => heading.findByType('Text').props.children);
}

/** Returns the text and the props of every native view, hidden ones included. */
export function serializeTree() {
  // A React element in a prop refers to its owner, which is the whole fiber tree.
  return JSON.stringify(screen.toJSON(), (key, value) => (key === '_owner' ? undefined : value));
}
