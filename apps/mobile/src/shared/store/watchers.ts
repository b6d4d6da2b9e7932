import NetInfo from '@react-native-community/netinfo'

// Left alone, NetInfo probes a Google address. Whether the backend answers is for sync to find.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  let wasConnected = true
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return
    wasConnected = isConnected
    onChange(isConnected)
  })
}

/** A phone runs one copy of the app. */
export function watchOtherTabs(_userId: string, _onEdit: () => void): () => void {
  return () => {}
}
