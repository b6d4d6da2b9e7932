import { useWindowDimensions } from 'react-native'

/** Whether the screen holds fewer letters a line than one `width` wide does at the usual text size. */
export function useIsNarrowerThan(width: number): boolean {
  const window = useWindowDimensions()
  return window.width / window.fontScale < width
}
