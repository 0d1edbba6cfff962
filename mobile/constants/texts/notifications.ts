export const notificationTexts = {
  channel: 'Notices and reminders',
  withTime: (title: string, time: string) => `${title} (${time})`,
  /** For a lock screen. None names a company or an event, or says that it is about a job. */
  discreet: {
    message: 'You have a new message',
    notice: 'You have a new notice',
    expiry: 'Something needs your answer within two days',
    inADay: 'You have an appointment within 24 hours',
    inAnHour: 'You have an appointment within an hour',
  },
  details: {
    title: 'Show details',
    subtitle: 'Name companies and events on this phone’s lock screen, where others can read them',
  },
};
