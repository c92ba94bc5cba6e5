import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/support/renderApp';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { pressControl, typeText } from '@/test/support/userEvents';

describe('a phrase card', () => {
  const url = '/help/phrases/where-toilet';
  const JAPANESE = 'トイレはどこですか。';

  test('shows the English, the Japanese and the romaji', async () => {
    await renderApp({ url });
    for (const text of ['Where is the toilet?', JAPANESE, 'Toire wa doko desu ka.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('removes a star', async () => {
    const { readSavedData } = await renderApp({ url, savedData: { starredPhraseIds: ['where-toilet'] } });
    await pressControl('Remove star');
    expect((await readSavedData()).starredPhraseIds).toEqual([]);
  });

  test('copies the Japanese', async () => {
    const { services } = await renderApp({ url });
    await pressControl('Copy Japanese');
    expect(services.copyText).toHaveBeenCalledWith(JAPANESE);
  });

  test('reports a failed copy', async () => {
    await renderApp({ url, services: { copyText: () => Promise.reject(new Error('Denied')) } });
    await pressControl('Copy Japanese');
    expect(await screen.findByText('The phrase could not be copied')).toBeOnTheScreen();
  });

  test('speaks the Japanese', async () => {
    const { services } = await renderApp({ url });
    await pressControl('Play aloud');
    expect(services.speech.speakJapanese).toHaveBeenCalledWith(JAPANESE);
  });

  test('says why it cannot speak without a Japanese voice', async () => {
    const { services } = await renderApp({ url, services: { speech: { hasJapaneseVoice: async () => false } } });
    await pressControl('Play aloud');
    expect(screen.getByRole('alert')).toHaveTextContent(/This device has no Japanese voice/);
    expect(services.speech.speakJapanese).not.toHaveBeenCalled();
  });

  test('speaks once a Japanese voice has been installed', async () => {
    const hasJapaneseVoice = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const { services } = await renderApp({ url, services: { speech: { hasJapaneseVoice } } });
    await pressControl('Play aloud');
    await pressControl('Play aloud');
    expect(services.speech.speakJapanese).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the screen awake only while it is shown to staff', async () => {
    const releaseScreen = jest.fn();
    await renderApp({ url, services: { keepScreenAwake: () => releaseScreen } });
    await pressControl('Show to staff');
    expect(releaseScreen).not.toHaveBeenCalled();
    await pressControl('Close');
    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });

  test('highlights the answer that staff touch', async () => {
    await renderApp({ url });
    await pressControl('Show to staff');
    await pressControl(/左です/, 'radio');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/To the left/);
  });
});

describe('a question from staff', () => {
  async function openQuestion(phraseId, question) {
    await renderApp({ url: `/help/phrases/${phraseId}` });
    await pressControl('Show to staff');
    await pressControl(question, 'radio');
  }

  test('is answered with a fixed response', async () => {
    await openQuestion('feel-ill', /Can you walk/);
    await pressControl('No, I cannot walk.');
    expect(screen.getByText('いいえ、歩けません。')).toBeOnTheScreen();
  });

  test('is answered with a typed value', async () => {
    await openQuestion('left-on-train', /Which car was it/);
    await pressControl('Car ____.');
    await typeText('Car number', '7');
    await pressControl('Continue');
    expect(screen.getByText('7号車です。')).toBeOnTheScreen();
  });

  test('leads back to the other replies', async () => {
    await openQuestion('feel-ill', /Can you walk/);
    await pressControl('Back to the replies');
    expect(screen.getByRole('radio', { name: /Please rest here/ })).toBeOnTheScreen();
  });
});

describe('"I got on at ____"', () => {
  async function searchStations(text) {
    await renderApp({ url: '/help/categories/gate-problem' });
    await pressControl('Show to staff: I got on at ____.');
    await typeText('Search stations', text);
  }

  test('shows staff the typed name', async () => {
    await searchStations(' Inuboh ');
    await pressControl(/^Use “Inuboh”/);
    expect(screen.getByText('Inubohから乗りました。')).toBeOnTheScreen();
  });

  test('offers Susukino itself, and not Sapporo', async () => {
    await searchStations('Susukino');
    expect(await screen.findAllByText('すすきの')).not.toHaveLength(0);
    expect(screen.queryByText('札幌')).toBeNull();
  });

  test('does not offer the station that serves a sight', async () => {
    await searchStations('Maihama');
    expect(await screen.findByText('舞浜')).toBeOnTheScreen();
    await typeText('Search stations', 'Disneyland');
    expect(screen.queryByText('舞浜')).toBeNull();
  });
});

describe('a phrase with a station slot', () => {
  const url = '/help/phrases/train-stops-at';

  const buildLegOn = (date, fromStationId, toStationId) =>
    buildOwnFareLeg({
      date,
      from: { stationId: fromStationId, name: 'From' },
      to: { stationId: toStationId, name: 'To' },
    });
  const savedData = {
    trips: [buildTrip({ startDate: '2027-01-14' })],
    legs: [
      buildLegOn('2027-01-14', 'shinjuku', 'tokyo'),
      buildLegOn('2027-01-15', 'tokyo', 'kyoto'),
      buildLegOn('2027-01-16', 'kyoto', 'nara'),
    ],
  };

  test('cannot be shown, copied or spoken until a station is chosen', async () => {
    await renderApp({ url });
    expect(screen.getByRole('button', { name: 'Choose a station' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Show to staff|Copy Japanese|Play aloud/ })).toBeNull();
  });

  test('offers the stations of today’s legs, then later ones, then earlier ones', async () => {
    await renderApp({ url, savedData });
    const chips = await screen.findAllByRole('radio');
    ['Kyoto', 'Tokyo', 'Nara', 'Shinjuku'].forEach((name, index) => expect(chips[index]).toHaveTextContent(name));
  });

  test('is filled from a station of the traveller’s own leg', async () => {
    await renderApp({ url, savedData });
    await pressControl('Kyoto', 'radio');
    expect(screen.getByText('この電車は京都に止まりますか。')).toBeOnTheScreen();
  });
});
