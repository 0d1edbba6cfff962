export const searchTexts = {
  title: 'Talent search',
  subtitle: 'People who are open to scouts.',
  skill: 'Search by skill',
  addSkill: (skill: string) => `Add skill ${skill}`,
  filters: { jobType: 'Job type', area: 'Area', gradYear: 'Graduation year' },
  everySkill: 'A card must have every skill that you add.',
  clear: 'Clear filters',
  noMatch: { title: 'Nobody matches', text: 'Remove a filter to see more people.' },
  nobody: {
    title: 'No seekers yet',
    text: 'People appear here once their profile is visible. Check back soon.',
  },
};
