// Yours to fill (insights).
export interface Budget {
  id: string
}
