import { useIsNarrowerThan } from './text-room'

/** With text this large for the screen, things stand under each other and decoration gives way. */
export const useIsCramped = () => useIsNarrowerThan(300)
