/** The web app's screens have their addresses under `/app/`, where the API has no route. Mail links to these. */
export const APP_PATHS = {
  history: '/app/history',
  wallet: '/app/wallet',
  settings: '/app/settings',
  review: (id: string): string => `/app/review/${id}`,
  submission: (kind: string, id: string): string => `/app/${kind}/${id}`,
};
