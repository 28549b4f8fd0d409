import { openTab, pressKeys, runSteps } from '../support/steps';

const TYPICAL = { scenario: 'typical' };
const EMPTY = { scenario: 'week20' };
const INTERRUPTED = { scenario: 'interruptedLogs' };

const openFromMe = (...keys) => runSteps(openTab('Me'), pressKeys(...keys));
const enterWeight = (text) =>
  runSteps(
    openFromMe('me.weight.title', 'me.weight.add'),
    (app) => app.fill(app.t('me.weight.value'), text),
    pressKeys('common.save'),
  );
const startSession = openFromMe(
  'me.movements.title',
  'me.movements.start',
  'me.movements.tap',
  'me.movements.tap',
);
const pressRecord = openFromMe('me.voices.title', 'me.voices.record');
const waitForAudio = (app) =>
  app.page
    .getByRole('timer')
    .filter({ hasText: /0:(0[3-9]|[1-5])/ })
    .waitFor();
const waitForNameForm = (app) => app.getText(app.t('me.voices.form.newTitle')).waitFor();
const recordVoice = runSteps(pressRecord, waitForAudio, pressKeys('me.voices.stop'), waitForNameForm);
const openStory = runSteps(openFromMe('me.stories.title'), (app) =>
  app.press(app.getRecord('stories', 'stork-finds-a-home').title),
);

async function nameAndPlayRecording(app) {
  await app.fill(app.t('me.voices.form.name'), 'Gute Nacht');
  await app.fill(app.t('me.voices.form.speaker'), 'Mama');
  await app.press(app.t('common.save'));
  await app.press(app.t('me.voices.play', { name: 'Gute Nacht' }));
}

export const ME_SCREENS = [
  { name: 'me', options: TYPICAL, open: openTab('Me') },
  { name: 'me-empty', options: EMPTY, open: openTab('Me') },

  { name: 'weight', options: TYPICAL, open: openFromMe('me.weight.title') },
  { name: 'weight-empty', options: EMPTY, open: openFromMe('me.weight.title') },
  { name: 'weight-single', options: EMPTY, open: enterWeight('68.4') },
  { name: 'weight-form-error', options: EMPTY, open: enterWeight('251') },

  { name: 'movements', options: TYPICAL, open: openFromMe('me.movements.title') },
  { name: 'movements-empty', options: EMPTY, open: openFromMe('me.movements.title') },
  { name: 'movements-session', options: EMPTY, open: startSession },
  {
    name: 'movements-discard',
    options: EMPTY,
    open: runSteps(startSession, pressKeys('me.movements.discard.action')),
  },
  {
    name: 'movements-idle',
    options: INTERRUPTED,
    open: openFromMe('me.movements.title', 'me.movements.continue'),
  },

  { name: 'voices-empty', options: EMPTY, open: openFromMe('me.voices.title') },
  { name: 'voices-denied', options: { ...EMPTY, fault: 'microphoneDenied' }, open: pressRecord },
  { name: 'voices-recording', options: EMPTY, open: runSteps(pressRecord, waitForAudio) },
  {
    name: 'voices-storage-full',
    options: { ...EMPTY, fault: 'storageFull' },
    open: runSteps(pressRecord, waitForNameForm),
  },
  { name: 'voices-playing', options: INTERRUPTED, open: runSteps(recordVoice, nameAndPlayRecording) },

  { name: 'stories', options: EMPTY, open: openFromMe('me.stories.title') },
  { name: 'story', options: EMPTY, open: openStory },
  { name: 'story-no-voice', options: EMPTY, open: runSteps(openStory, pressKeys('me.stories.readToMe')) },
  {
    name: 'story-microphone-denied',
    options: { ...EMPTY, fault: 'microphoneDenied' },
    open: runSteps(openStory, pressKeys('me.stories.record')),
  },
  {
    name: 'story-recording',
    options: EMPTY,
    open: runSteps(openStory, pressKeys('me.stories.record'), waitForAudio),
  },
];
