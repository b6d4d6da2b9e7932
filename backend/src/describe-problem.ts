/** One line for an operator. */
export function describeProblem(problem: unknown): string {
  // A host with several addresses fails once for each, under an error with no message of its own.
  if (problem instanceof AggregateError) return describeProblem(problem.errors.at(-1))
  return problem instanceof Error ? problem.message : String(problem)
}
