import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { renderComponent } from '@/test/renderComponent';

import { ActionSheet, type SheetAction } from './ActionSheet';

const action: SheetAction = { label: 'Report', icon: 'flag', onPress: jest.fn() };
const props = { title: 'Post', actions: [action], onClose: jest.fn() };

test('the selected action runs only after the sheet is dismissed', async () => {
  renderComponent(<ActionSheet isOpen {...props} />);
  await pressButton('Report');
  expect(action.onPress).not.toHaveBeenCalled();

  screen.rerender(<ActionSheet isOpen={false} {...props} />);

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('closing the sheet runs no action', async () => {
  renderComponent(<ActionSheet isOpen {...props} />);
  await pressButton('Close');

  screen.rerender(<ActionSheet isOpen={false} {...props} />);

  expect(action.onPress).not.toHaveBeenCalled();
});
