// Yours to fill.
export interface SplitTables {}
