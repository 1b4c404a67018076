export const SAMPLE_ACCOUNTS = {
  manager: {
    email: 'manager@example.com',
    displayName: 'Katrin Vogel',
    company: 'Vogel Rohrbau',
    canCreateProjects: true,
  },
  welder: {
    email: 'welder@example.com',
    displayName: 'Jonas Weber',
    company: 'Vogel Rohrbau',
    canCreateProjects: false,
  },
  secondWelder: {
    email: 'marta.nowak@example.com',
    displayName: 'Marta Nowak',
    company: 'Vogel Rohrbau',
    canCreateProjects: false,
  },
  viewer: {
    email: 'viewer@example.com',
    displayName: 'Henrik Albers',
    company: 'Neckartal Water Works',
    canCreateProjects: false,
  },
};

export type SampleAccountName = keyof typeof SAMPLE_ACCOUNTS;
