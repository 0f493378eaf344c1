html {
  --page-color: #ffffff;
  --accent-color: #0b6fb0;

  background: var(--page-color);
  accent-color: var(--accent-color);
  -webkit-font-smoothing: antialiased;
}

html[data-scheme='dark'] {
  --page-color: #000000;
  --accent-color: #1da1f2;

  color-scheme: dark;
}

/* Before the app has rendered. */
@media (prefers-color-scheme: dark) {
  html:not([data-scheme]) {
    --page-color: #000000;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* BrowserFocusScope's element. Containment keeps a change in one screen from laying out the rest. */
.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  contain: strict;
}

/* A covered screen keeps its layout, but is neither painted nor focusable. */
.screen[data-active='false'] {
  content-visibility: hidden;

  @supports not (content-visibility: hidden) {
    display: none;
  }
}

/* The tab bar is outside every .screen, and must not be focusable either while it is covered. */
[aria-hidden='true'] #tab-bar {
  visibility: hidden;
}

/* Inset, so that no scroll view clips it; two colours, so that it shows on an accent button. */
html :focus-visible:not(input, textarea, h1) {
  outline: 2px solid var(--accent-color);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--page-color);
}

/* A screen's heading takes the focus on navigation, but is not a control. */
h1:focus {
  outline: none;
}

/* The chat's inverted list has the newest message first in the DOM. This restores the visual order. */
[role='log'] > div {
  reading-flow: source-order;
}

[role='log'] > div > div {
  reading-order: calc(-1 * sibling-index());
}

/* InputBox, which always sets aria-invalid, draws its own focus outline. */
:is(input, textarea)[aria-invalid] {
  outline: none;
}

input:placeholder-shown {
  text-overflow: ellipsis;
}

input:autofill {
  background-clip: text;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Safari on iOS zooms the page when an input with smaller text takes the focus. */
@supports (-webkit-touch-callout: none) {
  html :is(input, textarea)[aria-invalid] {
    font-size: 16px;
  }
}
