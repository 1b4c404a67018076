import {fireEvent, screen} from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {Modal} from 'react-native';

import {renderScreen} from '../../test/renderScreen';
import {pressButton, runAction} from '../../test/userActions';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Menu} from './Menu';
import {showBanner} from './showBanner';

function MenuWithDialog() {
  const [overlay, setOverlay] = useState<'menu' | 'dialog' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const item = {
    icon: Trash,
    label: 'Remove',
    onPress: () => setOverlay('dialog'),
  };
  return (
    <>
      <Button label="More" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <Menu title="Actions" items={[item]} onClose={closeOverlay} />
      )}
      {overlay === 'dialog' && (
        <Dialog
          title="Remove it?"
          confirmLabel="Yes"
          onConfirm={closeOverlay}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}

async function renderOpenMenu() {
  const rendered = await renderScreen(<MenuWithDialog />);
  await pressButton('More');
  return rendered;
}

test('replaces a menu with a dialog without presenting a native modal', async () => {
  await renderOpenMenu();

  await pressButton('Remove');

  expect(screen.getByText('Remove it?')).toBeOnTheScreen();
  expect(screen.queryByText('Actions')).toBeNull();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('hides the screen behind an overlay from screen readers', async () => {
  await renderOpenMenu();

  expect(screen.queryByRole('button', {name: 'More'})).toBeNull();
});

test('closes the overlay on the back button', async () => {
  const {device} = await renderOpenMenu();

  await runAction(() => device.backButton.pressBack());

  expect(screen.getByRole('button', {name: 'More'})).toBeOnTheScreen();
});

test('closes the overlay on the escape gesture of VoiceOver', async () => {
  await renderOpenMenu();

  fireEvent(screen.getByLabelText('Actions'), 'accessibilityEscape');

  expect(screen.getByRole('button', {name: 'More'})).toBeOnTheScreen();
});

test('shows a banner while an overlay is open', async () => {
  await renderOpenMenu();

  await runAction(() => showBanner({tone: 'failed', message: 'Upload failed'}));

  expect(screen.getByText('Upload failed')).toBeOnTheScreen();
});
