// The router's own navigators load headers and animations that a browser never shows, and hide a
// screen with `display: none`, so that coming back to it lays it out anew.
import { Navigator, TabRouter } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import type { TabsProps } from './navigators'

export function Stack() {
  return (
    <Navigator>
      <Frame>
        <StackScenes />
      </Frame>
    </Navigator>
  )
}

export function Tabs(props: TabsProps) {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      <Frame>
        <TabScenes {...props} />
      </Frame>
    </Navigator>
  )
}

function Frame({ children }: { children: ReactNode }) {
  const { NavigationContent } = Navigator.useContext()
  return (
    <NavigationContent>
      <div className="scenes">{children}</div>
    </NavigationContent>
  )
}

function StackScenes() {
  const { state, descriptors } = Navigator.useContext()
  return state.routes.map(({ key }, index) => (
    <Scene key={key} shown={index === state.index}>
      {descriptors[key]?.render()}
    </Scene>
  ))
}

function TabScenes({ renderBar }: TabsProps) {
  const { state, descriptors, navigation } = Navigator.useContext()
  const activeRoute = state.routes[state.index]?.name
  const [drawn, setDrawn] = useState([activeRoute])
  const draw = useCallback(
    (route?: string) =>
      setDrawn((before) => (before.includes(route) ? before : [...before, route])),
    [],
  )
  if (!drawn.includes(activeRoute)) draw(activeRoute)

  return (
    <>
      {state.routes.map(
        ({ key, name }) =>
          drawn.includes(name) && (
            <Scene key={key} shown={name === activeRoute}>
              {descriptors[key]?.render()}
            </Scene>
          ),
      )}
      {renderBar({ activeRoute, onPrepare: draw, onSelect: navigation.navigate })}
    </>
  )
}

function Scene({ shown, children }: { shown: boolean; children: ReactNode }) {
  return (
    <div className="scene" aria-hidden={!shown}>
      {children}
    </div>
  )
}
