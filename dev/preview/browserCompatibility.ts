// Gives the browser two behaviours of a phone that the app's libraries rely on.
import { TextInput } from 'react-native';

const MAX_CLICK_DISTANCE = 10;

// The bottom sheet's text input calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// A swipe cancels a press on a phone, but a browser fires a click at the end of a mouse drag.
let pointerDownX = 0;
window.addEventListener(
  'pointerdown',
  event => (pointerDownX = event.clientX),
  true,
);
window.addEventListener(
  'click',
  event => {
    if (
      event.detail > 0 &&
      Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  },
  true,
);
