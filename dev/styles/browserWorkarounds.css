/* A page cannot set env(safe-area-inset-*), which react-native-safe-area-context reads from the
   padding of this element. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The stack navigator hides a covered screen with display: none. A FlashList inside then measures every
   row as 0 high and mounts them all, which freezes the page. Keep the screen laid out instead. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The tab navigator leaves inactive tabs behind the active one, where they can take focus. */
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A phone draws no focus ring around a field or a dialog, no scroll bar and no text selection on a drag. */
input:not([type='checkbox']),
textarea {
  min-width: 0;
  outline: none;
}

[tabindex='-1'] {
  outline: none;
}

* {
  scrollbar-width: none;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* React Native's default, which react-native-svg's web build does not apply. */
#app svg {
  flex-shrink: 0;
}
