import type { FormScrollProps } from './form-scroll'
import { Scroll } from './scroll'

/** A browser scrolls the focused field into view by itself. */
export function FormScroll({ footer, children }: FormScrollProps) {
  return (
    <>
      <Scroll tabIndex={0} contentContainerClassName="grow">
        {children}
      </Scroll>
      {footer}
    </>
  )
}
