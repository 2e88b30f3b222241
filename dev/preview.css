/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone's scroll indicator takes no space. */
* {
  scrollbar-width: none;
}

/* A browser would scroll a sheet's container to a field that takes focus while the sheet slides in. */
[role='dialog'] > div > div {
  overflow: clip !important;
}
