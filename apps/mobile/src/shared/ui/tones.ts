export const TONES = {
  neutral: { ground: 'bg-subtle', text: 'text-muted', color: 'muted' },
  primary: { ground: 'bg-tint', text: 'text-on-tint', color: 'on-tint' },
  success: { ground: 'bg-success-tint', text: 'text-success', color: 'success' },
  warning: { ground: 'bg-warning-tint', text: 'text-warning', color: 'warning' },
  danger: { ground: 'bg-danger-tint', text: 'text-danger', color: 'danger' },
} as const

export type Tone = keyof typeof TONES
