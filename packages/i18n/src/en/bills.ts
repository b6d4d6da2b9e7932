export const bills = {
  category: {
    media: 'Media',
    software: 'Software',
    housing: 'Housing',
    utilities: 'Utilities',
    insurance: 'Insurance',
    telecom: 'Telecom',
    fitness: 'Fitness',
    other: 'Other',
  },
}
