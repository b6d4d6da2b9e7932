// Yours to fill.
export interface BillingTables {}
