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
      'Our server keeps your email address, your profile and goals, and what you log: medications, doses, weights, side effects, meals, workouts and notes. It also keeps your milestones, the dates of your reports, your purchases and referrals, and whether you allow AI features. If you sign in with Apple, it keeps your Apple identifier and a token that ends that link when you delete your account.',
      'Records are encrypted on their way to the server. They are not end-to-end encrypted, so the people who run the server could read them.',
      'The server’s logs hold no health data, email address or IP address. To limit abuse, it counts requests by account, email address and IP address for a short time, and saves those counts only under a coded name.',
    ],
  },
  {
    title: 'On your phone',
    paragraphs: [
      'Your phone keeps a copy of your records, so the app works offline. Meal photos and unfinished workouts are stored only there. All of it is left out of iCloud and Google backups.',
      'Reminders, provider reports and exports are made on your phone. Reminders never name your medication, and a file leaves your phone only when you share it.',
    ],
  },
  {
    title: 'Apple Health and Health Connect',
    paragraphs: [
      'If you allow it, Evenstep reads the last 30 days of steps, sleep, heart rate variability, resting heart rate and weight each time you open it. It saves the daily values to your account, with or without Pro. It writes nothing back, and never sends these values to an AI service. You can disconnect in the Menu or withdraw access in your phone’s health settings. What was already imported stays in your account.',
    ],
  },
  {
    title: 'AI features',
    paragraphs: [
      'Only after you agree, a meal photo, a meal description, or your fitness level, equipment and where you work out go through our server to a third-party AI service, which makes a draft. Your name, email, medication, doses, weight and health data are not sent.',
      'Location and camera details are removed from a photo first, and our server does not keep it. You can turn AI features off in the Menu.',
    ],
  },
  {
    title: 'Other services',
    paragraphs: [
      'An email provider delivers your sign-in code. Apple or Google handles payment and receives a random number that ties the purchase to your account. We never see your card. A barcode is looked up on our own server. On Android, Google’s barcode reader runs on your phone and may send Google performance data, but no pictures.',
      'When the app fails, Google’s Firebase Crashlytics receives the type of error, where in the code it happened, technical details such as the phone model and app version, and a random installation number. Evenstep removes the error’s text and attaches nothing about you or your health.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      'You can edit or delete what you log, and export all your records from the Menu for free.',
      'Signing out erases your records, meal photos, unfinished workouts, reports and exports from that phone. Files you saved or shared elsewhere are not erased.',
      'Deleting your account erases it from our server and from that phone at once, and from our backups within 30 days. Any other phone is signed out and keeps its copy until you remove the app. Deleting does not cancel a store subscription.',
    ],
  },
];
