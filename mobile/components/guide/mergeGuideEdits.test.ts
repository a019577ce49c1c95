import type { GuideFormValues } from './guideFormValues';
import { mergeGuideEdits } from './mergeGuideEdits';

/** Each word is a step's text, whose first letter is its ID. `+key` gives it a photo. */
function buildValues(description: string): GuideFormValues {
  const steps = description.split(' ').map((word) => {
    const [text, photoKey = ''] = word.split('+');
    return { id: text[0], text, photoKey };
  });
  return { kind: 'checkin', title: 'Check-in', steps };
}

function mergeSteps(base: string, local: string, remote: string) {
  return mergeGuideEdits({
    base: buildValues(base),
    local: buildValues(local),
    remote: buildValues(remote),
  }).steps;
}

test.each([
  ['edits of different steps', 'a b', 'a1 b', 'a b2', 'a1 b2'],
  ['the same edit on both sides', 'a', 'a1 b', 'a1 b', 'a1 b'],
  ['different edits of one step', 'a b', 'a1 b', 'a2 b', 'a2 a1 b'],
  ['additions on both sides', 'a b', 'x a y b', 'a b z', 'x a y b z'],
  ['deletions on both sides', 'a b c', 'b c', 'a b', 'b'],
  ['a local edit of a remotely deleted step', 'a b c', 'a b1 c', 'a c', 'a b1 c'],
  ['a remote edit of a locally deleted step', 'a b c', 'a c', 'a b2 c', 'a b2 c'],
  ['a local move and a remote edit', 'a b c', 'c a b', 'a2 b x c', 'c a2 b x'],
  ['a remote move and a local edit', 'a b c', 'a1 b c', 'c b a', 'c b a1'],
  ['a photo that the remote side deleted', 'a b+old', 'a b1+old', 'a', 'a b1'],
  ['a photo on a step that both sides edited', 'a+old', 'a1+old', 'a2+old', 'a2+old a1'],
  ['a new local photo on a remotely edited step', 'a', 'a+new', 'a2', 'a2 a+new'],
])('merges %s', (_name, base, local, remote, expected) => {
  const actual = mergeSteps(base, local, remote).map(({ text, photoKey }) =>
    photoKey ? `${text}+${photoKey}` : text,
  );

  expect(actual.join(' ')).toBe(expected);
});

test('both versions of a step have their own ID', () => {
  const [remoteStep, localStep] = mergeSteps('a', 'a1', 'a2');

  expect(remoteStep.id).toBe('a');
  expect(localStep.id).not.toBe('a');
});

test('the title and the kind each come from the side that changed them', () => {
  const base = buildValues('a');

  const actual = mergeGuideEdits({
    base,
    local: { ...base, kind: 'open' },
    remote: { ...base, title: 'Arriving' },
  });

  expect(actual).toEqual({ ...base, kind: 'open', title: 'Arriving' });
});
