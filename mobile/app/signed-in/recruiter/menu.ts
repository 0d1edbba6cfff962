/** Offered by both the account menu and the dashboard. */
export const COMPANY_MENU = [
  { screen: 'CompanyEditor', icon: 'business-outline' },
  { screen: 'Positions', icon: 'briefcase-outline' },
  { screen: 'CompanyEvents', icon: 'calendar-outline' },
  { screen: 'Colleagues', icon: 'people-outline' },
] as const;
