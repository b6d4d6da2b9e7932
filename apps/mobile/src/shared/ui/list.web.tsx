import { Fragment, startTransition, useEffect, useEffectEvent, useRef, useState } from 'react'
import type { ListProps } from './list'
import { useTabBarInset } from './tab-screen'

/** They fill a phone's screen. */
const FIRST_ROWS = 10
const MORE_ROWS = 10

/**
 * Adds rows as its end comes near. FlashList measures its rows a few at a time, and a browser lays
 * the page out again for each measurement.
 */
export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderRow, view } = props
  const scroller = useRef<HTMLDivElement>(null)
  const end = useRef<HTMLDivElement>(null)
  const [grown, setGrown] = useState({ view, count: FIRST_ROWS })
  if (grown.view !== view) setGrown({ view, count: FIRST_ROWS })
  const { count } = grown

  const handleEndNear = useEffectEvent(() => {
    if (count >= items.length) props.onEndReached?.()
    else startTransition(() => setGrown({ view, count: count + MORE_ROWS }))
  })

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1)?.isIntersecting && handleEndNear(),
      { root: scroller.current, rootMargin: '100%' },
    )
    if (end.current) observer.observe(end.current)
    return () => observer.disconnect()
  }, [grown, items.length])

  // Scrolling forces a layout, so a list that has not moved is left alone.
  const hasScrolled = useRef(false)
  useEffect(() => {
    if (hasScrolled.current) scroller.current?.scrollTo(0, 0)
  }, [view])

  return (
    <div
      ref={scroller}
      tabIndex={0}
      data-testid={props.testID}
      className="list"
      style={{ paddingBottom: useTabBarInset() }}
      onScroll={({ currentTarget }) => (hasScrolled.current = currentTarget.scrollTop > 0)}
    >
      {props.header}
      {items.length === 0 && props.empty}
      {items.slice(0, count).map((item) => (
        <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
      ))}
      {count >= items.length && props.footer}
      <div ref={end} />
    </div>
  )
}
