import { Pressable } from 'react-native';

const TOGGLES = ['radio', 'checkbox', 'switch', 'tab'];

/** Anything that can be pressed, and shows it. */
export function Tap({ role = 'button', label, style, ...props }) {
  // In a browser only buttons answer to the space bar by themselves.
  function onKeyDown(event) {
    if (event.key !== ' ' || !TOGGLES.includes(role) || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={onKeyDown}
      {...props}
      style={({ pressed, hovered }) => [style, hovered && { opacity: 0.92 }, pressed && { opacity: 0.6 }]}
    />
  );
}
