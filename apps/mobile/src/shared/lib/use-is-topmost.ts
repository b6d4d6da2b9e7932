import { useEffect, useState } from 'react'

const layers: ((isTopmost: boolean) => void)[] = []

/** True in the most recently mounted of the components that call it. */
export function useIsTopmost() {
  const [isTopmost, setIsTopmost] = useState(true)
  useEffect(() => {
    layers.at(-1)?.(false)
    layers.push(setIsTopmost)
    return () => {
      layers.splice(layers.indexOf(setIsTopmost), 1)
      layers.at(-1)?.(true)
    }
  }, [])
  return isTopmost
}
