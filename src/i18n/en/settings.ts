// English text for Settings and its pages.

export const SETTINGS_TEXT = {
  settings: {
    sensitivity: 'Check-in sensitivity',
    standard: 'Standard',
    relaxed: 'Relaxed',
    sensitivityDetail:
      'Asks after {{stationaryMinutes}} min still, or {{progressMinutes}} min without getting closer.',
    language: 'Language',
    es: 'Español',
    en: 'English',
    practiceDetail: 'Nobody is called',
    historyDetail: 'Calls to your contact and 112',
    galleryDetail: 'Your photos and videos',
    privacyDetail: 'What stays on this phone',
    duringWalk: 'Finish your walk first.',
  },
  setup: {
    title: 'Phone setup',
    ready: 'Ready for a locked screen',
    problems_one: '{{count}} thing to fix',
    problems_other: '{{count}} things to fix',
    moreProblems_one: '{{count}} more setting affects check-ins',
    moreProblems_other: '{{count}} more settings affect check-ins',
    review: 'Review',
    itemReady: 'Ready',
    manufacturerAdvice:
      "Some phones (Samsung, Xiaomi, Huawei, OnePlus) also close apps to save battery. In Tuvera's app settings, set battery use to unrestricted and allow auto-start. With two SIM cards, choose a default one for calls.",
    iphoneAdvice:
      "On iPhone, a call always needs your tap. Keep the volume up, airplane mode off and Time Sensitive notifications on, and don't swipe Tuvera away during a walk.",
    item: {
      location: {
        title: 'Location access',
        warning: 'Walks need access to your location',
        detail: 'Follows your walk',
      },
      preciseLocation: {
        title: 'Precise location',
        warning: 'Walks need precise location, not approximate',
        detail: 'Notices when you stop',
      },
      locationServices: {
        title: 'Location switched on',
        warning: "Your phone's location is switched off",
        detail: 'GPS is available',
      },
      contact: {
        title: 'Emergency contact',
        warning: 'No emergency contact set',
        detail: 'Someone to call',
      },
      airplaneMode: {
        title: 'Airplane mode off',
        warning: "Airplane mode is on, so calls can't go out",
        detail: 'Calls can go out',
      },
      phone: {
        title: 'Phone calls',
        warning: "Tuvera can't call your contact without a tap",
        detail: 'Calls your contact with no tap',
      },
      notifications: {
        title: 'Notifications',
        warning: "Notifications are off: check-ins won't show on a locked screen",
        detail: 'Check-ins show when locked',
      },
      backgroundLocation: {
        title: '“Always” location',
        warning: 'Check-ins may pause when the screen is locked',
        detail: 'Keeps going in your pocket',
      },
      batterySaver: {
        title: 'Battery Saver off',
        warning: 'Battery Saver can switch GPS off when the screen is locked',
        detail: 'GPS stays on when locked',
      },
      fullScreenAlerts: {
        title: 'Full-screen alerts',
        warning: "Check-ins can't fill the locked screen",
        detail: 'Check-ins wake the screen',
      },
      batteryOptimization: {
        title: 'No battery restrictions',
        warning: 'Battery restrictions may stop check-ins',
        detail: 'Tuvera keeps running',
      },
    },
  },
  practice: {
    title: 'Practise a check-in',
    badge: 'Practice: nobody is called',
    message: 'See and hear the real prompt. It is loud, calls nobody and records nothing.',
    start: 'Start practice',
    result: {
      ok: "That's it. On a real walk you would carry on.",
      contact: 'On a real walk, that button calls your contact.',
      timeout: 'Time ran out. Nobody was called, because this was a practice.',
    },
    testCallTitle: 'Test call',
    testCallMessage: 'A real call, so that you both know it works. Tell them first.',
    briefingTitle: 'What to tell your contact',
    briefing: {
      meaning: 'If I call and say nothing, I may not have answered a check-in on my walk.',
      listen: 'Listen for a moment, then call me back.',
      act: "If I don't pick up or something sounds wrong, call 112.",
    },
  },
  history: {
    title: 'Incident history',
    emptyTitle: 'No incidents',
    emptyMessage: 'Calls to your contact and to 112 will be listed here.',
    type: {
      panic_112: 'Call to 112',
      contact_call: 'Call to your contact',
    },
  },
  privacy: {
    title: 'Privacy and data',
    localTitle: 'Stays on this phone',
    localDetail:
      'Your contact, walks, routes, photos, videos and history. No account, no analytics and no cloud backup.',
    mapTitle: 'Goes to Google Maps',
    mapDetail: 'Requests for the part of the map that you are looking at.',
    searchTitle: 'Goes to the search server',
    searchDetail: 'The text that you search for, with your approximate area.',
    server: 'Search server',
    serverHint: 'A Nominatim server. Leave it empty for the default.',
    saveServer: 'Save server',
    serverSaved: 'Search server saved',
    serverError: {
      not_https: 'The address must start with https://',
      invalid: "That isn't a web address. Example: https://search.example.org",
    },
    deleteAll: 'Delete all my data',
    deleteTitle: 'Delete all your data?',
    deleteMessage:
      "Your contact, routes, photos, videos, history and settings are removed from this phone. This can't be undone.",
    deleteConfirm: 'Delete everything',
  },
};
