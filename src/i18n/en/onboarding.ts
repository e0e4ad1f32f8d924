// English text for onboarding and the contact form.

export const ONBOARDING_TEXT = {
  onboarding: {
    title: 'By your side,\non every walk',
    walkTitle: 'You walk',
    walkDetail: 'Tuvera follows your progress',
    askTitle: "It asks if you're okay",
    askDetail: 'When you stop, stray or lose GPS',
    callTitle: 'No answer in 30 s?',
    callDetail: 'Your phone calls your contact',
    callDetailTap:
      "An alarm sounds. On iPhone the call to your contact needs your tap: if you can't tap, nobody is called.",
    privacy: 'No account. Your walks stay on this phone.',
    step: 'Step {{step}} of {{total}}',
    notNow: 'Not now',
    permission: {
      location: {
        title: 'Let Tuvera follow your walk',
        message:
          'Your location tells it when you stop or stray. Choose “Precise” and “While using the app”.',
        action: 'Allow location',
      },
      backgroundLocation: {
        title: 'Keep going in your pocket',
        message:
          'Choose “Always” so that check-ins continue with the screen locked. In the background, Tuvera uses your location only during a walk.',
        action: 'Allow always',
      },
      notifications: {
        title: 'See check-ins on a locked phone',
        message: '“Are you okay?” arrives as a notification that you can answer without unlocking.',
        action: 'Allow notifications',
      },
      phone: {
        title: 'Let your phone make the call',
        message:
          "If you don't answer a check-in, Tuvera calls your contact with no tap. It never calls 112 by itself.",
        action: 'Allow calls',
      },
    },
  },
  contact: {
    setupTitle: 'Who should we call?',
    title: 'Emergency contact',
    message: "They get an ordinary call from your phone. They don't need the app.",
    name: 'Name',
    phone: 'Phone number',
    relation: 'Relation',
    optional: 'optional',
    defaultCountry: 'ES +34',
    phoneHint: 'Outside Spain? Start with + and the country code.',
    save: 'Save contact',
    skip: 'Skip for now',
    add: 'Add',
    addContact: 'Add a contact',
    call: 'Call',
    callName: 'Call {{name}}',
    shortLabel: 'Contact',
    genericName: 'your contact',
    delete: 'Delete contact',
    deleteTitle: 'Delete this contact?',
    deleteMessage: "Without a contact, nobody is called when you don't answer.",
    error: {
      name: {
        empty: 'Enter a name.',
        too_long: 'Use 50 characters or fewer.',
      },
      relation: {
        too_long: 'That is too long. A word or two is enough.',
      },
      phone: {
        empty: 'Enter a phone number.',
        emergency_number:
          "112 can't be your contact: it would be dialled without your confirmation. Use the 112 button.",
        short_code: "Short service numbers can't be your contact. Enter a person's full number.",
        premium_rate: "That is a premium-rate number. Enter a person's mobile or landline.",
        too_short: 'That number is too short.',
        too_long: 'That number is too long. Enter one number only.',
        invalid: "That isn't a valid number. Check the digits and the country code.",
      },
    },
  },
};
