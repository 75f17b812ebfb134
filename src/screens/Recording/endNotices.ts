export const END_NOTICES = {
  timedOut: {
    title: 'Recording stopped after 12 hours',
    message: 'Your path so far is saved.',
  },
  accessLost: {
    title: 'Recording stopped',
    message: 'Wendlog can no longer see your location. Your path so far is saved.',
  },
};
