// English text for shared words, storage messages and Home.

export const COMMON_TEXT = {
  common: {
    appName: 'Tuvera',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    dismiss: 'Dismiss',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading…',
    allow: 'Allow',
    openSettings: 'Open settings',
    noPosition: 'No position',
    discardTitle: 'Discard your changes?',
    discardMessage: "What you typed hasn't been saved.",
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  storage: {
    saveFailed: "Couldn't save. Free up space on your phone and try again.",
    deleteFailed: "Couldn't delete. Try again.",
    writeFailure: "Your phone isn't saving data. Check-ins and calls still work.",
    readFailedTitle: "Couldn't open your data",
    readFailedMessage: 'Nothing has been deleted. Try again, or restart your phone.',
    readProblem: {
      corrupt: 'A saved item was damaged and has been set aside. The rest is intact.',
      newer_version: 'Some data is from a newer Tuvera. Update the app to see it.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. If you're on a walk, check-ins carry on.",
  },
  home: {
    settings: 'Settings',
    gps: {
      good: 'GPS good',
      weak: 'GPS weak',
      off: 'GPS off',
    },
    takeMeTo: 'Take me to',
    takeMeToDetail: 'Walk to a place',
    start: 'Start',
    startDetail: 'Walk or jog freely',
    routesDetail: 'Repeat a walk',
    cameraDetail: 'Photo or video',
    walkHome: 'Walk home',
    homeDistance: '{{distance}} away',
  },
};
