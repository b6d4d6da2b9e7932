import { ScrollView } from 'react-native'
import type { FormScrollProps } from './form-scroll'

/** A browser scrolls the focused field into view by itself. */
export function FormScroll({ footer, children }: FormScrollProps) {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        {children}
      </ScrollView>
      {footer}
    </>
  )
}
