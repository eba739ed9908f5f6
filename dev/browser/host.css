@font-face {
  font-family: 'Inter-Regular';
  src: url('../../packages/app/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../packages/app/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../packages/app/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Newsreader-Regular';
  src: url('../../packages/app/assets/fonts/Newsreader-Regular.ttf');
}
@font-face {
  font-family: 'Newsreader-Medium';
  src: url('../../packages/app/assets/fonts/Newsreader-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

/* With a cold cache, Vite takes a while to compile the app. */
#root:empty::before {
  content: 'Starting Foreword… The first start takes longest.';
  margin: auto;
  font: 15px system-ui;
}

/* Dragging across a phone's control selects no text. */
.phone :is(button, [role='radio'], [role='tab']) {
  -webkit-user-select: none;
  user-select: none;
}

/* A phone has no scroll bars, and its fields show focus in their own border. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
  caret-color: #f2b04b;
}
/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
}
:focus-visible:not(input, textarea) {
  outline: 2px solid #f2b04b;
  outline-offset: -2px;
}
::selection {
  background: #f2b04b55;
}

/* A list on a covered screen would otherwise measure as nothing, and mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
