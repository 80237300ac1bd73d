// Gestures need no root in browsers, and loading one would start Reanimated before the first screen.
export { View as GestureRoot } from 'react-native';
