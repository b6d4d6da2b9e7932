import { DefaultTheme, type Theme } from 'expo-router'
import { useMemo } from 'react'
import { useColors } from './use-colors'

/** The navigator paints behind and between screens, so it needs the page's colour too. */
export function useNavigationTheme(): Theme {
  const { page } = useColors()
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  )
}
