type NavigateEvent = Event & { navigationType?: string }

/**
 * The navigator cannot stop a reload or the browser's Back. The browser asks about the first
 * itself; the second is held if `onBack` says so. Returns the function that ends this.
 */
export function holdBrowserExits(onBack: () => boolean): () => void {
  const listening = new AbortController()
  const { navigation } = window as { navigation?: EventTarget }

  function handleNavigate(event: NavigateEvent) {
    if (event.navigationType === 'traverse' && event.cancelable && onBack()) event.preventDefault()
  }

  navigation?.addEventListener('navigate', handleNavigate, listening)
  window.addEventListener('beforeunload', (event) => event.preventDefault(), listening)
  return () => listening.abort()
}
