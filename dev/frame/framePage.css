.frame-page {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 5vw, 72px);
  padding-inline: 16px;
  background: radial-gradient(circle at 38% 50%, var(--primarySubtle), var(--background) 70%);
  color: var(--textPrimary);
  font: 15px/22px Manrope_500Medium;
}
