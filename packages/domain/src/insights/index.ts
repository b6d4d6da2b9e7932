// Yours to fill (insights).
export const CHART_MONTHS = 12
