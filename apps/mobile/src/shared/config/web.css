html,
body {
  height: 100%;
  overflow: hidden;
  background: var(--color-page);
}

/* A phone-width column in the middle of a wide window. */
#root {
  display: flex;
  height: 100%;
  max-width: 30rem;
  margin-inline: auto;
  box-shadow: 0 0 0 1px var(--color-subtle);
}

/* Scripts that Outfit lacks fall back to the system's face, not to a serif. */
:root {
  --font-sans: Outfit, system-ui, sans-serif;
}

/* The browser's font size then scales text alone, as a phone's text size does. */
:root {
  --spacing: 4px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 1px;
}

/* A field shows its focus on the frame around the input. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: no-preference) {
  .slide-in {
    animation: slide-in 200ms ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(3rem);
  }
}
