export default {
  loading: {
    label: 'Opening your shot log',
    slow: 'Still opening your shot log. Nothing is lost; if this goes on, restart the app.',
  },
  loadError: {
    unreadable: {
      title: "Couldn't read your shot log",
      text: 'Storage did not answer. Your log has not been touched. Retry, or close the app fully and open it again.',
    },
    damaged: {
      title: "Couldn't read part of your shot log",
      text: 'It may be damaged, or storage may be busy. Nothing has been touched. Retry, or carry on with the rest.',
    },
    newer: {
      title: 'Your shot log is from a newer version',
      text: 'Update the app to open it. It has not been touched.',
    },
    shots: {
      exactly_one: '{{count}} shot is missing.',
      exactly_other: '{{count}} shots are missing.',
      upTo: 'Up to {{count}} shots are missing.',
      some: 'Some shots are missing, and the app cannot tell how many.',
    },
    dates: {
      on: 'The date is {{first}}.',
      between: 'The dates are {{first}} to {{last}}.',
      from: 'The dates are {{first}} or later.',
      until: 'The dates are {{last}} or earlier.',
    },
    records:
      'Your settings, lesson marks and milestones are missing, and so may be the shots of a session that was still open. You will be asked for your settings again, and milestones will be worked out from your shots.',
    details: 'No shots are missing, but some sessions have lost the name of their drill.',
    carryOn: 'Carry on with the rest',
    carryOnText:
      'The missing part stays on this device. The app tries it at every start, and brings it back if it reads.',
    confirm: 'Carry on',
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen could not be shown. Every shot that you logged is safe.',
    action: 'Back to Home',
  },
};
