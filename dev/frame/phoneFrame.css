.phone {
  position: relative;
  border-radius: 60px;
  background: #070908;
  box-shadow:
    inset 0 0 0 1px #6d7873,
    inset 0 0 0 4px #2c3431,
    0 28px 64px -20px #00000073;
  transform-origin: top left;
}

/* The volume and power buttons. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  width: 3px;
  border-radius: 2px;
  background: #3a4440;
}

.phone::before {
  top: 170px;
  left: -3px;
  height: 62px;
  box-shadow: 0 78px #3a4440;
}

.phone::after {
  top: 200px;
  right: -3px;
  height: 96px;
}

.phone-screen {
  position: relative;
  overflow: hidden;
  border-radius: 47px;
  /* Covers the antialiased edge of a scaled screen. */
  outline: 2px solid #070908;
  outline-offset: -1px;
  background: var(--background);
}

.phone-screen iframe {
  display: block;
  border: 0;
}

.phone-system-bars {
  position: absolute;
  inset: 0;
  fill: var(--textPrimary);
  font: 16px Manrope_700Bold;
  pointer-events: none;
}

/* The stand-in for setAppearance sets this attribute. */
iframe[data-appearance='light'] + .phone-system-bars {
  fill: black;
}

iframe[data-appearance='dark'] + .phone-system-bars {
  fill: white;
}

.phone-notch {
  fill: #070908;
}
