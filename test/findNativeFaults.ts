import { screen } from '@testing-library/react-native';
import { Modal, ScrollView, StyleSheet, VirtualizedList } from 'react-native';

const isHost = node => typeof node.type === 'string';

/** Returns the ancestors of `node`, nearest first, up to the Modal or the root that contains it. */
function listAncestors(node) {
  const { parent } = node;
  return parent && parent.type !== Modal
    ? [parent, ...listAncestors(parent)]
    : [];
}

function hasAncestor(node, predicate) {
  return listAncestors(node).some(predicate);
}

const FAULT_PREDICATES = {
  'text outside <Text>': node =>
    node.children.some(child => typeof child === 'string' && child !== '') &&
    [node, ...listAncestors(node)].find(isHost).type !== 'Text',

  'virtualized list inside a scroll view of the same direction': node =>
    node.type === VirtualizedList &&
    hasAncestor(
      node,
      ({ type, props }) =>
        type === ScrollView && !props.horizontal === !node.props.horizontal,
    ),

  'fontWeight, which makes Android drop a custom font': node =>
    isHost(node) &&
    StyleSheet.flatten(node.props.style)?.fontWeight !== undefined,

  'control inside an accessible view, which hides it from VoiceOver': node =>
    isHost(node) &&
    (node.type === 'TextInput' || !!node.props.onClick) &&
    hasAncestor(node, parent => isHost(parent) && parent.props.accessible),

  'role "slider", which VoiceOver cannot adjust': node =>
    isHost(node) && node.props.role === 'slider',
};

/** Describes each rendered element that works in a browser and fails on a phone. */
export function findNativeFaults() {
  return Object.entries(FAULT_PREDICATES).flatMap(([description, predicate]) =>
    screen.UNSAFE_root.findAll(predicate).map(node => {
      const componentNames = listAncestors(node).flatMap(
        ({ type }) => type.name ?? [],
      );
      return `${description}: ${componentNames.slice(0, 8).join(' < ')}`;
    }),
  );
}
