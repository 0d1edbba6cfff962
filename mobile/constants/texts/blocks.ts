export const blockTexts = {
  title: (company: string) => `Block ${company}?`,
  text: 'It can no longer find you, or see your profile, name or contacts. Its open scout is declined, your chats with it close and its favorite is removed.',
  lasting:
    'The company is not told. On any scout it sent, you appear as "Deleted user". Unblocking brings back no chat, name or favorite.',
  confirm: 'Block',
  done: (company: string) => `${company} is blocked`,
};
