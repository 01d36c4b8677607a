/* The stand-ins for the alert and the date picker. */
dialog {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  font: 15px/1.4 system-ui;
  white-space: pre-line;
}
dialog::backdrop {
  background: #0006;
}
dialog h2 {
  margin: 0;
  font-size: 17px;
}
dialog :is(button, input) {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  font: inherit;
}

/* The app marks the field that has the keyboard itself, and a backdrop needs no ring. */
:is(input, textarea, [tabindex='-1']):not(dialog *) {
  outline: none;
}
