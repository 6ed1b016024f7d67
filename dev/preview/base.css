html,
body,
#root {
  height: 100%;
  margin: 0;
}

body.app {
  overflow: hidden;
}

body.app #root {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scroll bars nor a focus ring around a text input. */
body.app * {
  scrollbar-width: none;
}

body.app :is(input, textarea) {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that reads it. */
body.framed > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

body.framed .system-banners {
  top: 47px;
}

/* A phone's multiline input grows with its text. */
body.app textarea {
  field-sizing: content;
}
