export const blockTexts = {
  block: 'Block',
  blocking: (company: string) => ({
    title: `Block ${company}?`,
    text: 'It can no longer find you, or see your profile, name or contacts. Its open scout is declined, your chats with it close and its favorite is removed.',
    confirm: 'Block',
    done: `${company} is blocked`,
  }),
  lasting:
    'The company is not told. On any scout it sent, you appear as “Deleted user”. Unblocking brings back no chat, name or favorite.',
};
