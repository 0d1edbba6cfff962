export const welcomeTexts = {
  headline: 'Get scouted.\nStay anonymous.',
  lead: 'Companies find your skills. You decide who learns your name.',
  promises: {
    hidden: 'Name hidden until you accept',
    chat: 'Chat before you decide',
    free: 'Free for job seekers',
  },
  continueWith: (provider: string) => `Continue with ${provider}`,
  scanQr: 'Scan QR',
  noProviders: 'No way to sign in has been set up yet. Ask the people who run this service.',
  qrPending: 'Your code is valid. Sign in, and its link will be in your Inbox.',
  qrLapsed: 'You can sign in without it, or scan another.',
  personalAccount: 'Job hunting? Don’t use a work account: its administrator can see this sign-in.',
  agreement: 'By continuing you accept the terms.',
  failures: {
    cancelled: 'Sign-in was cancelled. Choose a button to try again.',
    failed: 'Sign-in did not go through. Choose a button to try again.',
  },
};
