export const splits = {}
