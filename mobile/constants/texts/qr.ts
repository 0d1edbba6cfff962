export const qrTexts = {
  aim: 'Point the camera at a registration QR code. No picture is kept.',
  foreign: 'This is not a Job Scouting code. Try another one.',
  deniedTitle: 'Allow the camera to scan',
  denied: 'The camera only reads the QR code, and no picture is kept. Turn it on for this app in Settings.',
  deniedInBrowser:
    'The camera is blocked or missing. Allow it in the site settings, beside your browser’s address bar.',
  openSettings: 'Open settings',
  brokenTitle: 'The camera did not start',
  broken: 'Another app may be using it.',
  code: 'Or type the code',
  codeHint: 'Look under the QR code, or paste its link.',
  notACode: 'Enter the code’s letters and digits, or its whole link',
  submit: 'Continue',
  invalid: 'It may have expired or been withdrawn. Ask for a new one where you found it.',
  tryAnother: 'Try another code',
  delivered: 'The link is in your Inbox.',
  saved: 'Code accepted. Its link is saved to your account.',
};
