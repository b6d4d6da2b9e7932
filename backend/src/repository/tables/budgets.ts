export interface BudgetTables {}
