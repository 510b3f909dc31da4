/** The text of PRIVACY.md. A test keeps the two equal. */
export const PRIVACY_SECTIONS = [
  {
    title: 'In short',
    paragraphs: [
      'Evenstep uses your records only to run the app for you. It shows no ads, does not track you across apps, and never sells your data.',
    ],
  },
  {
    title: 'In your account',
    paragraphs: [
      'Our server keeps your email address, your profile and goals, and what you log: medications, doses, weights, side effects, meals, workouts and notes. It also keeps your milestones, the dates of your reports, your purchases and referrals, and your Apple identifier if you sign in with Apple.',
      'Records are encrypted on their way to the server. They are not end-to-end encrypted, so the people who run the server could read them.',
      'The server’s logs hold no health data, email address or IP address. To limit abuse, it counts requests for a short time under a coded form of your email and IP address.',
    ],
  },
  {
    title: 'On your phone',
    paragraphs: [
      'Your phone keeps a copy of your records, so the app works offline. Meal photos are stored only there. Both are left out of iCloud and Google backups.',
      'Reminders, provider reports and exports are made on your phone. A file leaves it only when you share it.',
    ],
  },
  {
    title: 'Apple Health and Health Connect',
    paragraphs: [
      'If you allow it, Evenstep reads steps, sleep, heart rate variability, resting heart rate and weight, and saves daily values to your account. It writes nothing back, and never sends these values to an AI service. You can withdraw access in your phone’s health settings.',
    ],
  },
  {
    title: 'AI features',
    paragraphs: [
      'Only after you agree, a meal photo, meal description or your workout preferences go through our server to a third-party AI service, which makes a draft. Your name, email, doses, weight and health data are not sent.',
      'Location and camera details are removed from a photo first, and our server does not keep it. You can turn AI features off in the Menu.',
    ],
  },
  {
    title: 'Other services',
    paragraphs: [
      'An email provider delivers your sign-in code. Apple or Google handles payment, and we never see your card. A barcode is looked up on our own server. On Android, Google’s barcode reader runs on your phone and may send Google performance data, but no pictures.',
      'When the app fails, Google’s Firebase Crashlytics receives the type of error, where in the code it happened, technical details such as the phone model and app version, and a random installation number. Evenstep removes the error’s text and attaches nothing about you or your health.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      'You can edit or delete what you log, and export all your records from the Menu for free.',
      'Signing out erases your records, meal photos and reports from that phone.',
      'Deleting your account erases it from our server and from that phone at once, and from our backups within 30 days. Any other phone is signed out and keeps its copy until you remove the app. Deleting does not cancel a store subscription.',
    ],
  },
];
