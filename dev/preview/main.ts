// The top window draws the phone, whose iframe loads this page again to run the
// app. The iframe confines modals and window dimensions to the phone's screen.
async function startPreview() {
  if (window.parent === window) {
    const {renderHost} = await import('./host');
    renderHost();
  } else {
    const {startPhone} = await import('./phone');
    await startPhone();
  }
}

void startPreview();
