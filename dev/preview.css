/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone's scroll indicator takes no space. */
* {
  scrollbar-width: none;
}
