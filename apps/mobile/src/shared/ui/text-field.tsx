import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { cn } from '@/shared/lib/cn'
import { useColors } from '@/shared/lib/use-colors'
import { Field, frameClasses, type FieldProps } from './field'
import { Box } from './primitives'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'> & {
    onChange: (text: string) => void
    onBlur?: () => void
    /** Drawn inside the box, after the text. */
    trailing?: ReactNode
    ref?: Ref<TextInput>
  }

export function TextField(props: TextFieldProps) {
  const { label, error, hint, className, trailing, onChange, onBlur, ...input } = props
  const [focused, setFocused] = useState(false)
  const colors = useColors()

  function handleBlur() {
    setFocused(false)
    onBlur?.()
  }

  return (
    <Field label={label} error={error} hint={hint} className={className} testID={input.testID}>
      <Box className={frameClasses({ error, focused })}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          // No line height: with one, iOS draws a single line off centre.
          className={cn(
            'min-w-0 flex-1 self-stretch px-3.5 py-3 font-sans text-[1rem] text-ink',
            input.multiline && 'min-h-24',
            input.editable === false && 'text-muted',
          )}
          {...input}
        />
        {trailing}
      </Box>
    </Field>
  )
}
