export const payer = {}
