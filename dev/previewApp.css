/* A phone shows no permanent scrollbar. */
* {
  scrollbar-width: none;
}

/* The app's fields draw their own focus border, and a focused title has none on a phone. */
:is(input, textarea, [tabindex='-1']):focus {
  outline: none;
}

/* A phone's multi-line input grows with its text, between its minimum and maximum heights. */
textarea {
  field-sizing: content;
}

/* On a phone, text in a row can shrink below the width of its longest word. */
:where([dir]) {
  min-width: 0;
}

input[type='date']:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

/*
 * A page cannot set env(safe-area-inset-*) for an iframe. SafeAreaProvider reads the insets from
 * the padding of a hidden element that uses those variables, so the frame sets that padding.
 */
.in-phone-frame > [style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}
