import { act, renderHook } from '@testing-library/react-native';
import { useDraftText } from './use-draft-text';

async function renderClearedDraft(submittedText: string) {
  const { result } = await renderHook(useDraftText);
  await act(() => {
    result.current.receiveText(submittedText);
    result.current.clearText();
  });
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [['milke'], 'e'],
  [['milke', 'milkeg'], 'eg'],
  [['milke', 'eg'], 'eg'],
  [['milkshake'], 'milkshake'],
])('after "milk" is cleared, native texts %j give %j', async (nativeTexts, expectedText) => {
  const draft = await renderClearedDraft('milk');
  await act(() => nativeTexts.forEach((text) => draft.current.receiveText(text)));
  expect(draft.current.text).toBe(expectedText);
});

test('keeps a text that arrives long after the clear', async () => {
  const draft = await renderClearedDraft('egg');
  jest.advanceTimersByTime(1_000);
  await act(() => void draft.current.receiveText('eggs'));
  expect(draft.current.text).toBe('eggs');
});

test('restoreText keeps what was typed since', async () => {
  const draft = await renderClearedDraft('milk');
  await act(() => {
    draft.current.receiveText('eg');
    draft.current.restoreText('milk');
  });
  expect(draft.current.text).toBe('milk\neg');
});
