import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { Banner } from './Banner';
import { TextField } from './TextField';

test('the error of a banner is announced', () => {
  renderComponent(<Banner tone="danger" title="Needs connection" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Needs connection');
});

test('the error of a field is announced', () => {
  renderComponent(<TextField label="Name" error="This can’t be empty." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('This can’t be empty.');
});
