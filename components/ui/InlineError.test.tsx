import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {InlineError} from './InlineError';

test('announces an error to the screen reader', () => {
  render(<InlineError message="At least one photo required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'At least one photo required',
  );
});
