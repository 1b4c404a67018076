export const auth = {
  tagline: 'Jede Schweißung dokumentiert,\nbevor der Graben zu ist.',
  title: 'Anmelden oder registrieren',
  intro: 'Sie erhalten einen Code per E-Mail. Ein Passwort brauchen Sie nicht.',
  inviteIntro:
    'Geben Sie die Adresse ein, an die Ihre Einladung ging. Sie erhalten einen Code per E-Mail.',
  sendCode: 'Code senden',
  codeTitle: 'Code eingeben',
  codeSent: 'Wir haben 6 Ziffern an {{email}} gesendet.',
  codeLabel: 'Anmeldecode',
  codeIncomplete: 'Geben Sie alle 6 Ziffern aus der E-Mail ein.',
  codeResent: 'Ein neuer Code ist unterwegs.',
  signIn: 'Anmelden',
  changeEmail: 'E-Mail ändern',
  resendCode: 'Neuen Code senden',
  welcomeTitle: 'Willkommen',
  welcomeMessage:
    'Sie sind als {{email}} angemeldet. Stellen Sie sich Ihrem Team vor.',
  name: 'Ihr Name',
  nameHint: 'Er steht bei Ihren Schweißungen und in den Protokollen.',
  nameRequired: 'Geben Sie Ihren Namen ein.',
  company: 'Firma (optional)',
  managesProjects: 'Ich leite Projekte',
  managesProjectsHint:
    'Damit können Sie Projekte anlegen und ein Team einladen.',
  continue: 'Weiter',
  useAnotherEmail: 'Andere E-Mail verwenden',
};
