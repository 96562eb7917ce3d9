import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

const HANDLER_NAME_PATTERN =
  /^on(Press|LongPress|Click|ResponderRelease|TouchEnd|Change|ChangeText|ValueChange)$/;

/**
 * These convert `aria-*` props to `accessibility*` props in JavaScript that Jest replaces with a
 * mock. Any other host element is a native view, and on iOS a native view ignores `aria-*` props.
 */
const ARIA_CONVERTING_TYPES = ['View', 'Text', 'TextInput'];

/** UIKit gives these views their role, and reads their state from `valueProp`. */
const UIKIT_CONTROLS = {
  RCTSwitch: { role: 'switch', valueProp: 'value' },
  RNCPicker: { role: 'picker', valueProp: 'selectedIndex' },
  TextInput: { role: 'textField', valueProp: 'value' },
};

function isHostElement(element) {
  return typeof element.type === 'string';
}

function hasHandler({ props }) {
  return Object.keys(props).some((name) => HANDLER_NAME_PATTERN.test(name) && props[name]);
}

function getAriaProp({ type, props }, name: string) {
  return ARIA_CONVERTING_TYPES.includes(type) ? props[`aria-${name}`] : undefined;
}

function getState(element, name: 'checked' | 'disabled' | 'selected') {
  return getAriaProp(element, name) ?? element.props.accessibilityState?.[name];
}

/** VoiceOver treats an accessible view as one element and does not enter it. */
function hasAccessibleAncestor({ parent }) {
  if (parent === null) {
    return false;
  }
  return (isHostElement(parent) && parent.props.accessible) || hasAccessibleAncestor(parent);
}

function describeControl(element) {
  const { type, props } = element;
  const uiKitControl = UIKIT_CONTROLS[type];
  const isAccessible = props.accessible ?? type !== 'View';
  return {
    role: uiKitControl?.role ?? props.role ?? props.accessibilityRole,
    label: getAriaProp(element, 'label') ?? props.accessibilityLabel,
    value: uiKitControl && props[uiKitControl.valueProp],
    isChecked: getState(element, 'checked'),
    isSelected: getState(element, 'selected') ?? false,
    isDisabled: getState(element, 'disabled') ?? false,
    isFocusable: isAccessible && !hasAccessibleAncestor(element),
    ignoresTouches: props.onStartShouldSetResponder?.() === false,
  };
}

/** Describes each mounted view that has a touch, gesture or change handler, as iOS receives it. */
export function listControls() {
  const root = screen.UNSAFE_root;
  return [
    ...root.findAll((element) => isHostElement(element) && hasHandler(element)),
    ...root.findAllByType(GestureDetector).map((detector) => detector.find(isHostElement)),
  ].map(describeControl);
}

export function findControl(label: string | RegExp) {
  return listControls().find((control) =>
    typeof label === 'string' ? control.label === label : label.test(control.label),
  );
}
