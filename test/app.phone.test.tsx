import { readFileSync } from 'node:fs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';
import { decodeRecording } from '@/storage/wav';
import { clipOf } from '../tools/e2e/clips';
import { phone, resetPhone } from './fakes/audio-api';
import { engine, resetEngine } from './fakes/speech';

// The router's test library swaps in a mock of it, which lacks much.
jest.dontMock('react-native-reanimated');

const pass = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launch(route: string) {
  renderRouter('src/app', { initialUrl: route });
  await pass(2000);
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(1000);
}

/** Holds the record button, and says the word half a second later. */
async function holdAndSay(wordId: string) {
  const word = decodeRecording(readFileSync(clipOf(wordId)));
  const beginsS = Date.now() / 1000 + 0.5;
  phone.inputRateHz = 16_000;
  phone.room = (timeS) => (word[Math.round((timeS - beginsS) * 16_000)] ?? 0) + 2e-4 * Math.sin(timeS * 1e4);
  fireEvent(screen.getByTestId('record'), 'pressIn', { timeStamp: Date.now() });
  await pass(400);
  await pass(1000);
}

async function release() {
  fireEvent(screen.getByTestId('record'), 'pressOut', { timeStamp: Date.now() });
  await pass(1000);
}

beforeEach(() => {
  resetPhone();
  resetEngine();
  phone.os = Platform.OS as 'ios' | 'android';
  // React reports bad props, keys and stray text here. On a phone, stray text is a crash.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const errors = jest.mocked(console.error).mock.calls.splice(0);
  expect(errors.map((call) => call.join(' ').slice(0, 600))).toEqual([]);
});

test('a learner hears a word, says it, gets a score and replays it from the history', async () => {
  await launch('/');
  await press(/^English/);
  await press(/^short i/);
  await press('Play ship');
  expect(engine.heard).toMatchObject([{ text: 'ship', voice: 'en-us-x-sfg-local' }]);

  await press('Practise ship');
  await holdAndSay('en.ship');
  expect(screen.getByText('Speak now')).toBeOnTheScreen();
  await release();
  expect(screen.getByTestId('total-score')).toHaveTextContent(/^\d+$/);
  expect(screen.getByText('First try at this word')).toBeOnTheScreen();
  expect(phone).toMatchObject({ isRecording: false, category: 'playback' });

  await launch('/progress');
  await press('Play my ship');
  expect(phone.played).toMatchObject([{ rateHz: 16_000 }]);
});

test('a minimal-pair take is told what it sounded like', async () => {
  await launch('/practice/en.ih.ship');
  await holdAndSay('en.sheep');
  await release();
  expect(screen.getAllByTestId('tip')[0]).toHaveTextContent(/closer to \/i\//);
});

test('going to the background discards the take', async () => {
  await launch('/practice/en.ih.ship');
  await holdAndSay('en.ship');
  const [, onChange] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([name]) => name === 'change')!;
  act(() => onChange('background'));
  await release();
  expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
  expect(phone.isRecording).toBe(false);
});

test('a denied microphone leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.permission = 'denied-for-good';
  await launch('/practice/en.ih.ship');
  await press('Record');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a language with only a network voice cannot be played', async () => {
  await launch('/symbol/de.ich');
  expect(screen.getByRole('button', { name: 'Listen to the sound' })).toBeDisabled();
  expect(screen.getByText('No offline voice installed')).toBeOnTheScreen();
});

test('a starred symbol is listed in Favourites', async () => {
  await launch('/symbol/fr.y');
  await press('Favourite');
  await launch('/favourites');
  expect(screen.getByTestId('favourite-fr.y')).toBeOnTheScreen();
});

test.each([
  ['/language/en', 'Consonants', 'Chart'],
  ['/language/fr', 'Vowels', 'Chart'],
  ['/language/ja', 'Vowels', 'Kana'],
])('%s draws its %s as a %s', async (route, group, view) => {
  await launch(route);
  await press(group, 'tab');
  await press(view, 'tab');
  expect(screen.getByRole('tab', { name: view })).toBeSelected();
});

test.each([
  ['/settings', /Speech rate/],
  ['/credits', /Charis SIL/],
  ['/search?language=en', /Search/],
  ['/symbol/ja.k', /umbrella/],
  ['/practice/ja.k.kasa', /Melody/],
  ['/pairs/en', /Minimal pairs/],
  ['/drill/en.ih-ee', /sheep/],
  ['/drill/en.ih-ee?mode=listening', /hear/],
  ['/drill/en.ih-ee?mode=speaking', /Hold to record/],
  ['/quiz/de?mode=read', /Which word/],
  ['/quiz/de?mode=write', /Check/],
  ['/check/fr', /Sound check/],
  ['/today/ja', /Today/],
  ['/symbol/none', /no such page/],
])('%s renders', async (route, words) => {
  await launch(route);
  expect(screen.queryAllByText(new RegExp(words, 'i'))).not.toEqual([]);
});
