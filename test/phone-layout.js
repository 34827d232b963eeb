import { StyleSheet } from 'react-native';

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const isRow = ({ flexDirection }) => flexDirection === 'row';
const grows = ({ flex, flexGrow = flex }) => flexGrow > 0;
const elementsIn = (nodes) => [nodes].flat().filter((node) => node?.props);
const wordsIn = (node) => (node.props ? (node.children ?? []).map(wordsIn).join(' ') : node);

function isSizedByContent(style, parent) {
  if (style.width !== undefined || style.position === 'absolute') return false;
  if (isRow(parent.style)) return !(style.flex > 0) && style.flexBasis === undefined;
  return (
    parent.byContent || (style.alignSelf ?? parent.style.alignItems ?? 'stretch') !== 'stretch'
  );
}

/**
 * The words of each rendered row that is sized by its content and has a growing child. A browser
 * keeps such a row narrow, and a phone gives it all the room there is, squeezing its neighbours.
 */
export function greedyRows(nodes, parent = { style: {} }) {
  return elementsIn(nodes).flatMap((node) => {
    const style = styleOf(node);
    const byContent = node.type !== 'Modal' && isSizedByContent(style, parent);
    const isGreedy =
      byContent && isRow(style) && elementsIn(node.children).map(styleOf).some(grows);
    return isGreedy ? wordsIn(node) : greedyRows(node.children, { style, byContent });
  });
}
