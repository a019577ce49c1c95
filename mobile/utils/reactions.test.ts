import { applyReactionChange } from './reactions';

const emoji = '👍';

test('adding to an existing emoji raises its count', () => {
  const actual = applyReactionChange([{ emoji, count: 2, hasReacted: false }], {
    emoji,
    hasReacted: true,
  });

  expect(actual).toEqual([{ emoji, count: 3, hasReacted: true }]);
});

test('removing the only reaction drops its emoji', () => {
  const actual = applyReactionChange([{ emoji, count: 1, hasReacted: true }], {
    emoji,
    hasReacted: false,
  });

  expect(actual).toEqual([]);
});

test('a change that the server has already counted is not counted twice', () => {
  const actual = applyReactionChange([{ emoji, count: 3, hasReacted: true }], {
    emoji,
    hasReacted: true,
  });

  expect(actual).toEqual([{ emoji, count: 3, hasReacted: true }]);
});
