import type { PayerColumns } from '../../repository/billing/subscription-updates'
import type { UserRow } from '../../repository/tables/accounts'

/** Letter case and accents are folded here, since the two databases would each do it their own way. */
export function foldForSearch(text: string): string {
  return text.toUpperCase().normalize('NFKD').replace(/\p{M}/gu, '')
}

export function payerColumns({ id, email, displayName }: UserRow): PayerColumns {
  const searchText = foldForSearch(`${displayName} ${email}`)
  return { payerUserId: id, payerEmail: email, payerName: displayName, searchText }
}
