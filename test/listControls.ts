import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const isHost = (element: ReactTestInstance) => typeof element.type === 'string';
const isInput = (element: ReactTestInstance) => String(element.type) === 'TextInput';

/** A screen reader treats an accessible view as one element, and cannot reach a control inside. */
function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join(' ').trim();
}

/** Describes each pressable and input on screen as a screen reader finds it. */
export function listControls() {
  return screen.UNSAFE_root.findAll(
    (element) => isHost(element) && (isInput(element) || 'onClick' in element.props),
  )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({
      role: isInput(element) ? 'textbox' : element.props.role,
      name: element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element),
      isNested: hasAccessibleAncestor(element),
    }));
}
