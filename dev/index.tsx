import { registerRootComponent } from 'expo';

import { previewControls } from './controls/previewControls';
import { FramePage } from './frame/FramePage';
import { PHONE_FRAME_NAME } from './frame/PhoneFrame';
import { PreviewApp } from './PreviewApp';
import { getSimulation, isAppRunning } from './stand-ins/simulation';

// A wide window shows the frame, whose iframe loads this entry point again at phone width.
const wideWindowQuery = matchMedia('(min-width: 760px) and (min-height: 500px)');
wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  registerRootComponent(FramePage);
} else {
  document.body.classList.toggle('in-phone-frame', window.name === PHONE_FRAME_NAME);
  window.preview = previewControls;
  isAppRunning.setSnapshot(!getSimulation().isLaunchDeferred);
  registerRootComponent(PreviewApp);
}
