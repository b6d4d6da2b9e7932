export const deletion = {}
