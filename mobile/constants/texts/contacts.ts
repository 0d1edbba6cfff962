export const contactTexts = {
  email: { open: (address: string) => `Write to ${address}`, copy: 'Copy e-mail' },
  phone: { open: (number: string) => `Call ${number}`, copy: 'Copy phone' },
  removed: 'This person has removed their e-mail and phone from their profile.',
};
