import {createFakeBackButton} from '../../../test/fakes/fakeBackButton';

/** The Escape key stands in for Android's back button. */
export const backButton = createFakeBackButton();

document.addEventListener('keyup', event => {
  if (event.key === 'Escape') {
    backButton.pressBack();
  }
});
