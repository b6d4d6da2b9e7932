/** On a phone every way out of a screen passes through the navigator. */
export function holdBrowserExits(_onBack: () => boolean): () => void {
  return () => {}
}
